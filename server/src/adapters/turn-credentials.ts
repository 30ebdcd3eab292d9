import { createHmac } from 'node:crypto';
import type { Config } from '../config.js';
import type { IceServer } from './media-server.js';

/** Every join issues new credentials, and their expiry does not end a running allocation. */
const LIFETIME_SECONDS = 3600;

/** Credentials for coturn's `use-auth-secret` mode. */
export function createTurnServers(
  { TURN_URLS, TURN_SECRET }: Pick<Config, 'TURN_URLS' | 'TURN_SECRET'>,
  userId: string,
): IceServer[] {
  if (!TURN_URLS || !TURN_SECRET) return [];
  const username = `${Math.floor(Date.now() / 1000) + LIFETIME_SECONDS}:${userId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URLS, username, credential }];
}
