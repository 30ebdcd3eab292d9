import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../context.js';

export interface Job<Payload extends z.ZodType> {
  name: string;
  payloadSchema: Payload;
}

export interface JobHandler {
  name: string;
  /** A crontab pattern, for a job that recurs with an empty payload. */
  schedule?: string;
  runJob: (context: AppContext, payload: unknown) => Promise<unknown>;
}

/** A job is declared apart from its handler, so that a lower layer can enqueue it. */
export function defineJob<Payload extends z.ZodType>(
  name: string,
  payloadSchema: Payload,
): Job<Payload> {
  return { name, payloadSchema };
}

/** A failed job is retried with backoff, so `handler` must be idempotent. */
export function handleJob<Payload extends z.ZodType>(
  job: Job<Payload>,
  handler: (context: AppContext, payload: z.output<Payload>) => Promise<unknown>,
): JobHandler {
  return {
    name: job.name,
    runJob: (context, payload) => handler(context, job.payloadSchema.parse(payload)),
  };
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces the waiting job of the same name and key. */
  key?: string;
  /** Jobs of one queue run one at a time. */
  queueName?: string;
}

/** Enqueues in the transaction of `context`, if it has one. */
export async function enqueueJob<Payload extends z.ZodType>(
  context: AppContext,
  job: Job<Payload>,
  payload: z.input<Payload>,
  { runAt = new Date(), key, queueName }: EnqueueOptions = {},
): Promise<void> {
  await context.db.execute(sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      queue_name := ${queueName ?? null},
      run_at := ${runAt},
      job_key := ${key === undefined ? null : `${job.name}:${key}`}
    )`);
}
