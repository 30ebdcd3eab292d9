import type pg from 'pg';
import type { Logger } from 'pino';
import type { Adapters } from './adapters/types.js';
import type { Config } from './config.js';
import type { Database } from './db/client.js';
import type { EventBus } from './realtime/event-bus.js';

export interface AppContext {
  config: Config;
  logger: Logger;
  adapters: Adapters;
  pool: pg.Pool;
  /** Inside `runTransaction` this is the transaction. */
  db: Database;
  /** Inside `runTransaction` published messages are deferred until the commit. */
  eventBus: EventBus;
}
