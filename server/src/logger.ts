import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, stdSerializers, type Logger } from 'pino';
import type { Config } from './config.js';

/** Database errors embed query parameters and row values, which can be tokens or user text. */
export function serializeError(error: Error): object {
  if (error instanceof DrizzleQueryError) {
    return {
      type: 'DrizzleQueryError',
      query: error.query,
      cause: error.cause && serializeError(error.cause),
    };
  }
  if (error instanceof pg.DatabaseError) {
    return {
      type: 'DatabaseError',
      code: error.code,
      constraint: error.constraint,
      routine: error.routine,
    };
  }
  return stdSerializers.err(error);
}

export function createLogger(config: Config): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: serializeError } });
}
