import { EventEmitter } from 'node:events';
import {
  Logger,
  parseCronItems,
  run,
  type WorkerEvents,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { AppContext } from '../context.js';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockAbandonedJobs } from './heartbeat.js';
import type { JobHandler } from './job.js';

const CONCURRENCY = 6;
const POLL_INTERVAL_MS = 100;

function createTask(context: AppContext, handler: JobHandler): Task {
  return async (payload) => {
    try {
      await handler.runJob(context, payload);
    } catch (error) {
      context.logger.error({ err: error, jobName: handler.name }, 'Job failed');
      // The worker stores the thrown message, and the original one can contain query parameters.
      throw new Error(`Job ${handler.name} failed`, { cause: error });
    }
  };
}

export function buildWorkerOptions(context: AppContext, handlers: JobHandler[]): RunnerOptions {
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => context.logger.debug(message)),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.name, createTask(context, handler)]),
    ),
    preset: { worker: { useNodeTime: true } },
  };
}

/** Returns the function that stops the worker after its running jobs. */
export async function startWorker(
  context: AppContext,
  handlers: JobHandler[],
): Promise<() => Promise<void>> {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const events: WorkerEvents = new EventEmitter();
  const poolId = new Promise<string>((resolve) =>
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id)),
  );
  const runner = await run({
    ...buildWorkerOptions(context, handlers),
    events,
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: parseCronItems(cronItems),
  });

  async function reportLiveness() {
    try {
      await recordHeartbeat(context, await poolId);
      await unlockAbandonedJobs(context);
    } catch (error) {
      context.logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }
  await reportLiveness();
  const heartbeatTimer = setInterval(() => void reportLiveness(), HEARTBEAT_INTERVAL_MS);
  return () => runner.stop().finally(() => clearInterval(heartbeatTimer));
}
