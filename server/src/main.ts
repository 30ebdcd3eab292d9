import { createProductionAdapters } from './adapters/production.js';
import { parseConfig } from './config.js';
import { startMetricsServer } from './metrics.js';
import { createContext, startServer } from './start-server.js';

const config = parseConfig(process.env);
const context = await createContext(config, createProductionAdapters(config));
const server = await startServer(context);
const metricsServer =
  config.METRICS_PORT === undefined
    ? undefined
    : await startMetricsServer(context, config.METRICS_PORT);
context.logger.info({ port: server.port }, 'Server started');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop().finally(() => metricsServer?.close()));
}
