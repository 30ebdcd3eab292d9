import { parseArgs } from 'node:util';
import { parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/client.js';
import { createContext, startServer } from '../src/start-server.js';
import { createDevAdapters } from './adapters.js';
import { buildDevEnvironment, DATABASE_URL } from './config.js';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from './databases.js';
import { startFakeProviders } from './fakes/providers.js';
import { createDevRouter } from './routes/index.js';
import { seedDatabase } from './seed/index.js';
import { TEST_LOGINS } from './seed/people.js';

const { values: options } = parseArgs({
  options: { reset: { type: 'boolean' }, 'database-suffix': { type: 'string' } },
});
const databaseSuffix = options['database-suffix'];
const databaseUrl = databaseSuffix ? getSiblingDatabaseUrl(databaseSuffix) : DATABASE_URL;

try {
  if (options.reset) await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  const reason = error instanceof AggregateError ? String(error.errors[0]) : String(error);
  console.error(
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${reason}). Start it, or set DATABASE_URL in server/.env.`,
  );
  process.exit(1);
}
await migrateDatabase(databaseUrl);

const providers = await startFakeProviders(({ recipient, body }) =>
  console.log(`To ${recipient}: ${body}`),
);
const config = parseConfig({
  ...buildDevEnvironment(databaseUrl),
  SMTP_URL: providers.outbox.smtpUrl,
  ...process.env,
  DATABASE_URL: databaseUrl,
});
const context = await createContext(config, createDevAdapters(config, providers));
await seedDatabase(context);
const server = await startServer(context, createDevRouter(context, providers));

console.log(`API: http://localhost:${server.port}`);
console.log('Preview, once the app has started: http://localhost:8081');
console.log(`Test logins: ${TEST_LOGINS.join(', ')}`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(
    signal,
    () => void Promise.all([server.stop(), providers.outbox.close()]).finally(() => process.exit()),
  );
}
