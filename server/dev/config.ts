import { fileURLToPath } from 'node:url';
import { config as loadEnvironmentFile } from 'dotenv';

const DATA_DIRECTORY = new URL('../.data/', import.meta.url);

loadEnvironmentFile({ path: new URL('../.env', import.meta.url), quiet: true });

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/footlight';

/** The settings of development, tests and benchmarks, before `process.env` is applied. */
export function buildDevEnvironment(databaseUrl: string) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 4000}`,
    SIGNING_SECRET: 'development-only-signing-secret-value',
    MEDIA_DIRECTORY: fileURLToPath(new URL(databaseName, DATA_DIRECTORY)),
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Footlight <hello@footlight.test>',
    CONTACT_EMAIL: 'safety@footlight.test',
    SIGN_IN_CODES_PER_IP_PER_HOUR: '100000',
    LOG_LEVEL: 'warn',
  };
}
