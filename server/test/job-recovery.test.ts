import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { HEARTBEAT_TIMEOUT_MS, unlockAbandonedJobs } from '../src/jobs/heartbeat.js';
import { defineJob, enqueueJob, handleJob } from '../src/jobs/job.js';
import { startWorker } from '../src/jobs/worker.js';
import { startTestServer } from './server.js';

const server = await startTestServer();

/** Starts a worker whose job blocks until the test ends. Returns the job's handler. */
async function startBlockedJob(name: string) {
  const job = defineJob(name, z.object({}));
  const controller = new AbortController();
  const handler = vi.fn(() => once(controller.signal, 'abort'));
  const stopWorker = await startWorker(server.context, [handleJob(job, handler)]);
  onTestFinished(() => {
    controller.abort();
    return stopWorker();
  });
  await enqueueJob(server.context, job, {});
  await expect.poll(() => handler.mock.calls).toHaveLength(1);
  return handler;
}

describe('jobs of a stopped process', () => {
  it('run again once its heartbeat has timed out', async () => {
    const handler = await startBlockedJob('abandoned_job');

    await server.context.pool.query(
      `update worker_heartbeats set reported_at = reported_at - $1 * interval '1 ms'`,
      [2 * HEARTBEAT_TIMEOUT_MS],
    );
    await unlockAbandonedJobs(server.context);

    await expect.poll(() => handler.mock.calls).toHaveLength(2);
  });

  it('stay locked while its heartbeat is recent', async () => {
    await startBlockedJob('running_job');

    await unlockAbandonedJobs(server.context);

    const { rows } = await server.context.pool.query(
      `select attempts, locked_by from graphile_worker.jobs where task_identifier = 'running_job'`,
    );
    expect(rows).toEqual([{ attempts: 1, locked_by: expect.any(String) }]);
  });
});
