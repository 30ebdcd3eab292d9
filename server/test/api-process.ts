import { startApiProcess } from '../bench/support/process.js';
import type { TestServer } from './server.js';
import { createApiClient, type TestUser } from './users.js';

export type ApiNode = Awaited<ReturnType<typeof startApiNode>>;

/** A separate process with its own job worker and the real clock, on the database of `server`. */
export async function startApiNode(server: TestServer, environment: Record<string, string> = {}) {
  const { url, stop } = await startApiProcess(server.context.config.DATABASE_URL, {
    LOG_LEVEL: 'silent',
    DATABASE_POOL_SIZE: '10',
    ...environment,
  });
  const node = { ...server, url };
  return {
    ...node,
    kill: stop,
    routeUser: <User extends TestUser>(user: User): User => ({
      ...user,
      api: createApiClient(node, user.token),
    }),
  };
}
