import { rm } from 'node:fs/promises';
import pg from 'pg';
import { buildDevEnvironment, DATABASE_URL } from './config.js';

const getDatabaseName = (databaseUrl: string) =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** A database beside the development one, named with `suffix`. */
export function getSiblingDatabaseUrl(suffix: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.href;
}

async function runAdminQuery(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  const client = new pg.Client(url.href);
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if (
    (await runAdminQuery(databaseUrl, 'select from pg_database where datname = $1', [name]))
      .rowCount
  )
    return;
  const template = templateUrl
    ? pg.escapeIdentifier(getDatabaseName(templateUrl))
    : "template0 encoding 'UTF8'";
  await runAdminQuery(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${template}`,
  );
}

/** Also deletes the database's default media directory. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
  await rm(buildDevEnvironment(databaseUrl).MEDIA_DIRECTORY, { recursive: true, force: true });
}
