import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTurnServers } from './turn-credentials.js';

describe('createTurnServers', () => {
  it('signs the expiry and user id as coturn expects', () => {
    vi.useFakeTimers({ now: 1_800_000_000_000 });
    onTestFinished(() => void vi.useRealTimers());
    const config = { TURN_URLS: ['turn:turn.example.com'], TURN_SECRET: 'example-turn-secret' };

    // printf 1800003600:user | openssl dgst -sha1 -hmac example-turn-secret -binary | base64
    expect(createTurnServers(config, 'user')).toEqual([
      {
        urls: config.TURN_URLS,
        username: '1800003600:user',
        credential: 'n7PN5iGouKeyOwXDrYYLguxUy/A=',
      },
    ]);
  });

  it('returns no server when TURN is not configured', () => {
    expect(createTurnServers({}, 'user')).toEqual([]);
  });
});
