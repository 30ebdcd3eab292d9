import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../context.js';
import { AppError } from './errors.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export const MESSAGE_RATE_LIMIT: RateLimit = { name: 'messages', maxCount: 30, windowSeconds: 60 };

/** Counts one request for `key`. Call it outside a transaction: it takes its own connection. */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new AppError(
      429,
      'rate_limited',
      `Limit ${limit.name} allows ${limit.maxCount} per ${limit.windowSeconds} seconds`,
      {
        limit: limit.name,
        retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
      },
    );
  }
}
