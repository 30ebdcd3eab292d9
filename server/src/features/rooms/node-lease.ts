import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { AppContext } from '../../context.js';

const HEARTBEAT_INTERVAL_MS = 1000;
/** PostgreSQL releases the lock of a node that vanished without closing its connection. */
const IDLE_TIMEOUT = '20s';

export interface NodeLease {
  nodeId: string;
  release: () => Promise<void>;
}

/**
 * Holds an advisory lock on its own connection for as long as this node owns media sessions.
 * The lock tells other nodes whether this one runs, and `lastSeenAt` tells them when it stopped.
 */
export async function acquireNodeLease(
  context: AppContext,
  onLost: () => void,
): Promise<NodeLease> {
  const nodeId = randomUUID();
  const client = new pg.Client({
    connectionString: context.config.DATABASE_URL,
    options: `-c idle_session_timeout=${IDLE_TIMEOUT}`,
  });
  const logError = (error: unknown) => context.logger.warn({ err: error }, 'Node lease failed');
  const writeHeartbeat = () =>
    client.query(
      `insert into room_nodes (id, last_seen_at) values ($1, $2)
       on conflict (id) do update set last_seen_at = $2`,
      [nodeId, new Date()],
    );

  await client.on('error', logError).connect();
  await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [nodeId]);
  await writeHeartbeat();
  const timer = setInterval(() => void writeHeartbeat().catch(logError), HEARTBEAT_INTERVAL_MS);
  client.once('end', () => clearInterval(timer)).once('end', onLost);

  return {
    nodeId,
    async release() {
      clearInterval(timer);
      await client.off('end', onLost).end();
    },
  };
}
