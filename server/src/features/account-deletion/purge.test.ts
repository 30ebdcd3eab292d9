import { existsSync } from 'node:fs';
import { eq, inArray } from 'drizzle-orm';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { seedDatabase } from '../../../dev/seed/index.js';
import { startTestServer } from '../../../test/server.js';
import { addresses } from '../../db/schema/addresses.js';
import { cases } from '../../db/schema/cases.js';
import { groupMessages } from '../../db/schema/fan-groups.js';
import { purchases } from '../../db/schema/ledger.js';
import { media } from '../../db/schema/media.js';
import { shipments } from '../../db/schema/shipments.js';
import { souvenirs } from '../../db/schema/souvenirs.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import { DAY_MS } from '../../lib/time.js';
import { openCase } from '../cases/service.js';
import { exportPersonalData } from './export.js';
import { FAN_DATA_SETS } from './fan-data.js';
import { requestDeletion } from './requests.js';
import { STAR_DATA_SETS } from './star-data.js';

const server = await startTestServer();
const { db, context } = server;

// The seeded fan and star have used every feature.
await seedDatabase(context);
const setPhone = async (email: string, phone: string) =>
  requireFound(
    (await db.update(users).set({ phone }).where(eq(users.email, email)).returning())[0],
    email,
  );
const fan = await setPhone('fan@footlight.test', '+13125550147');
const star = await setPhone('star@footlight.test', '+13125550148');
const userIds = [fan.id, star.id];
const addressLines = (await db.select().from(addresses).where(eq(addresses.userId, fan.id))).map(
  (row) => row.address.line,
);
const personalValues = [fan, star]
  .flatMap(({ displayName, email, phone }) => [displayName, email, phone])
  .concat(addressLines, 'Niamh', 'NEEV')
  .map(String);

const HELD_TEXT = 'Evidence under a legal hold';

async function findTablesContaining(value: string): Promise<string[]> {
  const { rows } = await context.pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const matches = [];
  for (const { name } of rows) {
    const { rowCount } = await context.pool.query(
      `select from ${name} record where strpos(lower(record::text), lower($1)) > 0`,
      [value],
    );
    if (rowCount) matches.push(name);
  }
  return matches;
}

async function listStoredMediaIds(): Promise<string[]> {
  const rows = await db.select().from(media).where(inArray(media.ownerId, userIds));
  return rows
    .map(({ id }) => id)
    .filter((id) => existsSync(context.adapters.mediaStorage.getFilePath(id, '')));
}

async function holdMessage() {
  const [message] = await db
    .insert(groupMessages)
    .values({ groupId: star.id, senderId: fan.id, text: HELD_TEXT, visibility: 'removed' })
    .returning();
  const targetId = requireFound(message, 'Inserted message').id;
  const snapshot = { text: HELD_TEXT, mediaIds: [] };
  const caseId = await openCase(context, {
    source: 'report',
    targetType: 'group_message',
    targetId,
    authorId: fan.id,
    snapshot,
  });
  await db.update(cases).set({ legalHoldAt: new Date() }).where(eq(cases.id, caseId));
}

describe('before the purge', () => {
  it.each(personalValues)('finds %s', async (value) => {
    expect(await findTablesContaining(value)).not.toEqual([]);
  });

  it('finds stored files', async () => {
    expect(await listStoredMediaIds()).not.toEqual([]);
  });

  it.each([fan.email, ...addressLines])('exports %s', async (value) => {
    expect(JSON.stringify(await exportPersonalData(context, fan.id))).toContain(value);
  });

  it('exports no contact detail of a fan to the star', async () => {
    expect(JSON.stringify(await exportPersonalData(context, star.id))).not.toMatch(
      new RegExp([fan.email, ...addressLines].join('|')),
    );
  });

  it('has a data set for every table that refers to a user', async () => {
    const { rows } = await context.pool.query(
      `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
    );
    const coveredTables = [...FAN_DATA_SETS, ...STAR_DATA_SETS].map(({ name }) => name);

    expect(
      rows
        .map(({ name }) => name)
        .filter((name) => !coveredTables.includes(name))
        .sort(),
    ).toEqual([
      // These hold the user's id only, are written by staff, or have their own purge step.
      'ads',
      'auction_offers',
      'audit_entries',
      'auditions',
      'banned_identifiers',
      'cases',
      'live_calls',
      'media',
      'qa_offers',
      'qa_threads',
      'quizzes',
      'text_terms',
    ]);
  });
});

describe('after the purge', () => {
  let tablesWithAddressInTransit: string[];

  beforeAll(async () => {
    vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true });
    await holdMessage();
    for (const userId of userIds) await requestDeletion(context, userId);
    await server.advanceTime(30 * DAY_MS + 60_000);
    tablesWithAddressInTransit = (await Promise.all(addressLines.map(findTablesContaining))).flat();

    await db.update(shipments).set({ status: 'delivered' }).where(eq(shipments.status, 'shipped'));
    await db.update(souvenirs).set({ status: 'delivered' }).where(eq(souvenirs.fanId, fan.id));
    await server.advanceTime(DAY_MS + 60_000);
    vi.useRealTimers();
  });

  it('kept the address only on goods in transit', () => {
    expect(tablesWithAddressInTransit.sort()).toEqual(['public.shipments', 'public.souvenirs']);
  });

  it.each(personalValues.filter((value) => value !== star.displayName))(
    'finds %s in no table',
    async (value) => {
      expect(await findTablesContaining(value)).toEqual([]);
    },
  );

  it('finds the name of the star only in text that other people wrote', async () => {
    // In the seed these are an audition brief, a quiz option, and an impersonator and their case.
    expect((await findTablesContaining(star.displayName)).sort()).toEqual([
      'public.auditions',
      'public.cases',
      'public.quizzes',
      'public.users',
    ]);
  });

  it('finds no stored file', async () => {
    expect(await listStoredMediaIds()).toEqual([]);
  });

  it('keeps order records', async () => {
    expect(await db.$count(purchases, eq(purchases.buyerId, fan.id))).toBeGreaterThan(0);
  });

  it('keeps content under a legal hold', async () => {
    expect((await findTablesContaining(HELD_TEXT)).sort()).toEqual([
      'public.cases',
      'public.group_messages',
    ]);
  });
});
