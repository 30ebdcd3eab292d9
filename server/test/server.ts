import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import { createDevAdapters } from '../dev/adapters.js';
import { buildDevEnvironment } from '../dev/config.js';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../dev/databases.js';
import { startFakeProviders } from '../dev/fakes/providers.js';
import type { Adapters } from '../src/adapters/types.js';
import { parseConfig } from '../src/config.js';
import { jobHandlers } from '../src/features.js';
import { buildWorkerOptions } from '../src/jobs/worker.js';
import { createContext, startServer } from '../src/start-server.js';
import { TEMPLATE_DATABASE_URL } from './global-setup.js';
import { createFakeMediaAnalyzer } from './media-analyzer.js';

export type TestServer = Awaited<ReturnType<typeof startTestNode>>;

interface NodeOptions {
  adapters?: Partial<Adapters>;
  environment?: Record<string, string>;
}

/** One API node on `databaseUrl`. The caller stops it. */
export async function startTestNode(databaseUrl: string, options: NodeOptions = {}) {
  const providers = await startFakeProviders();
  const config = parseConfig({
    ...buildDevEnvironment(databaseUrl),
    PORT: '0',
    SMTP_URL: providers.outbox.smtpUrl,
    RUN_JOB_WORKER: 'false',
    DATABASE_POOL_SIZE: '10',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...options.environment,
  });
  const adapters = {
    ...createDevAdapters(config, providers),
    mediaAnalyzer: createFakeMediaAnalyzer(),
    ...options.adapters,
  };
  const context = await createContext(config, adapters);
  const server = await startServer(context);
  const url = `http://127.0.0.1:${server.port}`;
  const runJobs = () => runOnce(buildWorkerOptions(context, jobHandlers));

  return {
    ...providers,
    context,
    db: context.db,
    url,
    /** An anonymous client. */
    api: supertest.agent(url),
    /** Runs every job that is due, including those that it enqueues. */
    runJobs,
    /** Moves the clock forward and runs the jobs that became due. */
    async advanceTime(durationMs: number) {
      vi.setSystemTime(Date.now() + durationMs);
      await runJobs();
    },
    async stop() {
      await server.stop();
      await providers.outbox.close();
    },
  };
}

/** Call once at the top of a test file: a real server on its own database, with a movable clock. */
export async function startTestServer(options?: NodeOptions): Promise<TestServer> {
  const databaseUrl = getSiblingDatabaseUrl(`test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl, TEMPLATE_DATABASE_URL);
  const server = await startTestNode(databaseUrl, options);

  beforeEach(
    () => void vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, advanceTimeDelta: 1 }),
  );
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  return server;
}
