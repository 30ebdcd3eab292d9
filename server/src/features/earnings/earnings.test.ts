import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createBookedSlot, createOpenSlot } from '../../../dev/call-factories.js';
import { createLearningSession } from '../../../dev/event-factories.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, createStar, type TestUser } from '../../../test/users.js';
import { earnings, purchases } from '../../db/schema/ledger.js';
import { reverseEarnings, splitEarning } from '../ledger/earnings.js';

const server = await startTestServer();
const buyer = await createFan(server);
const WEEK = { period: 'week', timeZone: 'America/New_York' };

beforeEach(() => void vi.setSystemTime('2027-03-16T15:00:00Z'));

/** Sales of $100.00, each of which nets $56.00. Returns the first purchase's id. */
async function createSales(
  star: TestUser,
  overrides: Partial<typeof purchases.$inferInsert> = {},
  saleCount = 1,
) {
  const sales = Array.from({ length: saleCount }, () => ({
    id: randomUUID(),
    buyerId: buyer.id,
    sellerIds: [star.id],
    productKind: 'call' as const,
    itemId: randomUUID(),
    title: 'Call',
    path: '/',
    amountCents: 10_000,
    status: 'delivered' as const,
    provider: 'google_play' as const,
    createdAt: new Date(),
    ...overrides,
  }));
  await server.db.insert(purchases).values(sales);
  const amounts = splitEarning(10_000, 0.3, 0.2);
  await server.db.insert(earnings).values(
    sales.map(({ id, createdAt }) => ({
      ...amounts,
      purchaseId: id,
      starId: star.id,
      createdAt,
    })),
  );
  return sales[0]?.id ?? '';
}

const getSummary = async (star: TestUser, query = {}) =>
  (
    await star.api
      .get('/studio/earnings/summary')
      .query({ ...WEEK, ...query })
      .expect(200)
  ).body;

async function exportRecords(star: TestUser): Promise<Record<string, string>[]> {
  const response = await star.api.get('/studio/earnings/export').query(WEEK).expect(200);
  return parse<Record<string, string>>(response.text, { bom: true, columns: true });
}

const recordPayout = (staff: TestUser, star: TestUser, amountCents: number, id = randomUUID()) =>
  staff.api.put(`/staff/payouts/${id}`).send({ starId: star.id, amountCents, reference: 'WIRE-1' });

describe('the earnings summary', () => {
  it('totals the star’s own earnings', async () => {
    const star = await createStar(server);
    await createSales(star, {}, 2);
    await createSales(await createStar(server));

    expect(await getSummary(star)).toMatchObject({
      grossCents: 20_000,
      feeCents: 6000,
      commissionCents: 2800,
      netCents: 11_200,
    });
  });

  it('assigns a sale to its local day across a clock change', async () => {
    const star = await createStar(server);
    await createSales(star, { createdAt: new Date('2027-03-14T04:59:00Z') });
    await createSales(star, { createdAt: new Date('2027-03-15T04:00:00Z') });

    const { buckets, firstDate, lastDate } = await getSummary(star);

    expect([firstDate, lastDate]).toEqual(['2027-03-10', '2027-03-16']);
    expect(buckets.filter((bucket: { netCents: number }) => bucket.netCents > 0)).toEqual([
      { date: '2027-03-13', netCents: 5600 },
      { date: '2027-03-15', netCents: 5600 },
    ]);
  });

  it('reports the previous period for comparison and on request', async () => {
    const star = await createStar(server);
    await createSales(star, { createdAt: new Date('2027-03-09T15:00:00Z') });

    expect(await getSummary(star)).toMatchObject({ netCents: 0, previousNetCents: 5600 });
    expect(await getSummary(star, { periodOffset: 1 })).toMatchObject({ netCents: 5600 });
  });

  it('groups a year by month', async () => {
    const star = await createStar(server);
    await createSales(star, { createdAt: new Date('2026-04-20T15:00:00Z') });

    const { buckets } = await getSummary(star, { period: 'year' });

    expect(buckets).toHaveLength(12);
    expect(buckets[0]).toEqual({ date: '2026-04-01', netCents: 5600 });
  });

  it('filters by source and still lists every source', async () => {
    const star = await createStar(server);
    await createSales(star, {}, 2);
    await createSales(star, { productKind: 'greeting' });

    expect(await getSummary(star, { source: 'greeting' })).toMatchObject({
      netCents: 5600,
      sources: [
        { source: 'call', saleCount: 2 },
        { source: 'greeting', saleCount: 1 },
      ],
    });
  });

  it('leaves a reversed earning out of the total and in the list', async () => {
    const star = await createStar(server);
    await reverseEarnings(server.context, await createSales(star));

    expect((await getSummary(star)).netCents).toBe(0);
    const lines = await star.api.get('/studio/earnings').query(WEEK).expect(200);
    expect(lines.body.items).toMatchObject([{ netCents: 5600, reversedAt: expect.any(String) }]);
  });

  it('refuses an unknown time zone', async () => {
    const star = await createStar(server);

    await star.api
      .get('/studio/earnings/summary')
      .query({ ...WEEK, timeZone: 'Mars/Olympus' })
      .expect(400);
  });
});

describe('the CSV export', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'])('marks the title %j as text', async (title) => {
    const star = await createStar(server);
    await createSales(star, { title });

    expect(await exportRecords(star)).toMatchObject([{ Item: `'${title}`, Net: '56.00' }]);
  });

  it('keeps commas, quotes, line breaks and accents in one cell', async () => {
    const star = await createStar(server);
    const title = 'Julián, "live"\nencore';
    await createSales(star, { title });

    expect(await exportRecords(star)).toMatchObject([{ Item: title, Date: '2027-03-16 11:00' }]);
  });

  it('shows a reversed earning as refunded, with no net amount', async () => {
    const star = await createStar(server);
    await reverseEarnings(server.context, await createSales(star));

    expect(await exportRecords(star)).toMatchObject([{ Refunded: '56.00', Net: '0.00' }]);
  });

  it('holds every line of a period that spans several batches', async () => {
    const star = await createStar(server);
    await createSales(star, {}, 1001);

    expect(await exportRecords(star)).toHaveLength(1001);
  });
});

describe('payouts', () => {
  async function createStarWithBalance(displayName?: string) {
    const star = await createStar(server, displayName ? { displayName } : {});
    await createSales(star);
    return { star, staff: await createStaff(server) };
  }

  it('lower the balance once when the request is retried', async () => {
    const { star, staff } = await createStarWithBalance();
    const id = randomUUID();

    await recordPayout(staff, star, 2000, id).expect(200);
    await recordPayout(staff, star, 2000, id).expect(200);

    expect((await star.api.get('/studio/balance')).body).toMatchObject({
      paidOutCents: 2000,
      balanceCents: 3600,
    });
  });

  it('never exceed the balance, also when recorded at once', async () => {
    const { star, staff } = await createStarWithBalance();

    const responses = await Promise.all([
      recordPayout(staff, star, 5600),
      recordPayout(staff, star, 5600),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('are listed for their own star only', async () => {
    const { star, staff } = await createStarWithBalance();
    await recordPayout(staff, star, 2000).expect(200);

    expect((await star.api.get('/studio/payouts')).body.items).toMatchObject([
      { reference: 'WIRE-1' },
    ]);
    expect((await (await createStar(server)).api.get('/studio/payouts')).body.items).toEqual([]);
  });

  it('start from a list of balances that staff search by name, largest first', async () => {
    const { star, staff } = await createStarWithBalance('Zoë Quill');
    const { star: paidStar } = await createStarWithBalance('Zoe Quinn');
    await recordPayout(staff, paidStar, 100).expect(200);
    const listBalances = async (cursor?: string) =>
      (
        await staff.api
          .get('/staff/balances')
          .query({ search: 'ZOE', limit: 1, cursor })
          .expect(200)
      ).body;

    const firstPage = await listBalances();

    expect(firstPage.items).toMatchObject([{ id: star.id, balanceCents: 5600 }]);
    expect((await listBalances(firstPage.nextCursor)).items).toMatchObject([{ id: paidStar.id }]);
  });
});

describe('today’s schedule', () => {
  it('lists the booked calls and the events of the star’s local day', async () => {
    const { id: starId, api } = await createStar(server);
    const { context } = server;
    await createOpenSlot(context, { starId, startAt: new Date('2027-03-16T17:00:00Z') });
    await createBookedSlot(context, {
      starId,
      fanId: buyer.id,
      startAt: new Date('2027-03-16T18:00:00Z'),
    });
    await createLearningSession(context, starId, {
      title: 'Tonight',
      startAt: '2027-03-17T02:00:00Z',
    });
    await createLearningSession(context, starId, {
      title: 'Tomorrow',
      startAt: '2027-03-17T04:00:00Z',
    });

    const response = await api
      .get('/studio/schedule')
      .query({ timeZone: WEEK.timeZone })
      .expect(200);

    expect(response.body).toMatchObject([
      { kind: 'call', fan: { id: buyer.id } },
      { kind: 'session', title: 'Tonight', seatCount: 0 },
    ]);
  });
});
