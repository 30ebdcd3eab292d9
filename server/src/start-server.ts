import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Router } from 'express';
import type { Adapters } from './adapters/types.js';
import type { Config } from './config.js';
import type { AppContext } from './context.js';
import { createDatabase, createPool } from './db/client.js';
import { features, jobHandlers } from './features.js';
import { createApp } from './http/app.js';
import { startWorker } from './jobs/worker.js';
import { getListeningPort } from './lib/listening-port.js';
import { createLogger } from './logger.js';
import { createEventBus } from './realtime/event-bus.js';
import { startGateway } from './realtime/gateway.js';

/** Long enough for a 500 MB video on a slow connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop: () => Promise<void>;
}

export async function createContext(config: Config, adapters: Adapters): Promise<AppContext> {
  const logger = createLogger(config);
  const pool = createPool(config, logger);
  const eventBus = await createEventBus(config.DATABASE_URL, logger);
  return { config, logger, adapters, pool, db: createDatabase(pool), eventBus };
}

/** `extraRouter` is mounted before the API's operations. */
export async function startServer(
  context: AppContext,
  extraRouter?: Router,
): Promise<RunningServer> {
  const featureList = Object.values(features);
  const featureStoppers = await Promise.all(
    featureList.flatMap((feature) => feature.start?.(context) ?? []),
  );
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    createApp(context, features, extraRouter),
  );
  await once(httpServer.listen(context.config.PORT), 'listening');
  const stopGateway = startGateway(context, httpServer, featureList);
  const stopWorker = context.config.RUN_JOB_WORKER
    ? await startWorker(context, jobHandlers)
    : undefined;

  return {
    port: getListeningPort(httpServer),
    async stop() {
      const httpClosed = once(httpServer.close(), 'close');
      await Promise.all(featureStoppers.map((stopFeature) => stopFeature()));
      stopGateway();
      await Promise.all([httpClosed, stopWorker?.()]);
      await context.adapters.mediaAnalyzer.close();
      await context.eventBus.close();
      await context.pool.end();
    },
  };
}
