import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { AppContext } from '../context.js';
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

export function startWorker(context: AppContext, handlers: JobHandler[]): Promise<Runner> {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...buildWorkerOptions(context, handlers),
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: parseCronItems(cronItems),
  });
}
