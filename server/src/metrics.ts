import { once } from 'node:events';
import type { Server } from 'node:http';
import express from 'express';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';
import type { AppContext } from './context.js';

export const requestDurations = new Histogram({
  name: 'footlight_request_duration_seconds',
  help: 'Duration of API requests',
  labelNames: ['operation', 'status'],
  buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
});

/** Serves `/metrics` on its own address, so that the public port never exposes it. */
export async function startMetricsServer(
  { config, pool }: AppContext,
  port: number,
): Promise<Server> {
  collectDefaultMetrics();
  const waitingQueries = new Gauge({
    name: 'footlight_database_waiting_queries',
    help: 'Queries that wait for a pool connection',
  });
  const server = express()
    .get('/metrics', async (_request, response) => {
      waitingQueries.set(pool.waitingCount);
      response.type(register.contentType).send(await register.metrics());
    })
    .listen(port, config.METRICS_HOST);
  await once(server, 'listening');
  return server;
}
