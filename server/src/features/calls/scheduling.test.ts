import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createBookedSlot, createOpenSlot } from '../../../dev/call-factories.js';
import { listNotificationTypes } from '../../../test/inbox.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { blocks } from '../../db/schema/blocks.js';
import { addScheduleEntries } from '../schedule/service.js';

const server = await startTestServer();
let star: TestUser;
let fan: TestUser;

beforeEach(async () => {
  vi.setSystemTime('2027-03-10T12:00:00Z');
  star = await createStar(server);
  fan = await createFan(server);
});

const createBatch = (overrides: object = {}, batchId = randomUUID()) =>
  star.api.put(`/studio/call-batches/${batchId}`).send({
    timeZone: 'UTC',
    firstDate: '2027-03-13',
    lastDate: '2027-03-13',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime: '09:00',
    slotsPerDay: 1,
    lengthMin: 10,
    gapMin: 2,
    priceCents: 4999,
    ...overrides,
  });

const getOffer = () => fan.api.get(`/stars/${star.id}/call-offer`);
const setPaused = (isPaused: boolean) =>
  star.api.put('/studio/call-settings').send({ isPaused, excludedTopics: [] }).expect(200);

async function listStartTimes(): Promise<string[]> {
  return (await getOffer()).body.slots.map((slot: { startAt: string }) => slot.startAt);
}

async function listHostIds(): Promise<string[]> {
  const response = await fan.api.get('/call-hosts?limit=50').expect(200);
  return response.body.items.map((host: { id: string }) => host.id);
}

describe('creating call slots', () => {
  it('keeps 09:00 in New York across the daylight saving change', async () => {
    await createBatch({ timeZone: 'America/New_York', lastDate: '2027-03-15' }).expect(200);

    expect(await listStartTimes()).toEqual([
      '2027-03-13T14:00:00.000Z',
      '2027-03-14T13:00:00.000Z',
      '2027-03-15T13:00:00.000Z',
    ]);
  });

  it('spaces the slots of a day by their length and gap, on the chosen weekdays', async () => {
    await createBatch({ lastDate: '2027-03-16', weekdays: [1], slotsPerDay: 2, gapMin: 5 });

    expect(await listStartTimes()).toEqual([
      '2027-03-15T09:00:00.000Z',
      '2027-03-15T09:15:00.000Z',
    ]);
  });

  it('creates a repeated batch once', async () => {
    const batchId = randomUUID();

    await Promise.all([createBatch({}, batchId).expect(200), createBatch({}, batchId).expect(200)]);

    expect(await listStartTimes()).toHaveLength(1);
  });

  it.each([
    ['09:11', 409],
    ['08:49', 409],
    ['09:12', 200],
    ['08:48', 200],
  ])('answers a slot at %s beside one at 09:00 with %i', async (startTime, expectedStatus) => {
    await createBatch().expect(200);

    await createBatch({ startTime }).expect(expectedStatus);
  });

  it('creates no slot of a batch that overlaps a learning session', async () => {
    const startAt = new Date('2027-03-14T08:30:00Z');
    const endAt = new Date('2027-03-14T09:30:00Z');
    await addScheduleEntries(server.context, [
      { id: randomUUID(), starId: star.id, kind: 'session', startAt, endAt },
    ]);

    const response = await createBatch({ lastDate: '2027-03-15' });

    expect(response.body.code).toBe('schedule_conflict');
    expect(await listStartTimes()).toEqual([]);
  });

  it.each([
    [{ lengthMin: 31 }, 'invalid_request'],
    [{ gapMin: 1 }, 'invalid_request'],
    [{ priceCents: 4900 }, 'invalid_request'],
    [{ timeZone: 'Mars/Olympus' }, 'invalid_request'],
    [{ firstDate: '2027-03-10' }, 'slot_in_past'],
    [{ lastDate: '2028-03-13' }, 'slot_too_far_ahead'],
    [{ weekdays: [1] }, 'slot_batch_empty'],
    [{ lastDate: '2027-04-13', slotsPerDay: 40 }, 'too_many_slots'],
  ])('refuses %j with %s', async (overrides, expectedCode) => {
    expect((await createBatch(overrides).expect(400)).body.code).toBe(expectedCode);
  });
});

describe('the call offer', () => {
  it('shows that a slot is taken, without saying by whom', async () => {
    const otherFan = await createFan(server);
    const startAt = new Date('2027-03-13T09:00:00Z');
    await createBookedSlot(server.context, { starId: star.id, fanId: otherFan.id, startAt });

    const response = await getOffer();

    expect(response.body.slots).toMatchObject([{ availability: 'taken' }]);
    expect(response.text).not.toContain(otherFan.id);
  });

  it('lists the topics that are off limits', async () => {
    const settings = { isPaused: false, excludedTopics: [' Family ', 'Family', 'Dating'] };
    await star.api.put('/studio/call-settings').send(settings).expect(200);

    expect((await getOffer()).body.excludedTopics).toEqual(['Family', 'Dating']);
  });

  it('offers nothing while sales are paused', async () => {
    await createBatch();

    await setPaused(true);

    expect(await listStartTimes()).toEqual([]);
    expect(await listHostIds()).not.toContain(star.id);
  });

  it('is closed to a fan whom the star blocks', async () => {
    await createBatch();

    await server.db.insert(blocks).values({ blockerId: star.id, blockedId: fan.id });

    await getOffer().expect(404);
    expect(await listHostIds()).not.toContain(star.id);
  });

  it('lists a star among the hosts only with a slot in the next 7 days', async () => {
    await createBatch({ firstDate: '2027-03-18', lastDate: '2027-03-18' });
    expect(await listHostIds()).not.toContain(star.id);

    await createBatch();
    expect(await listHostIds()).toContain(star.id);
  });

  it('pages through the hosts without repeating one', async () => {
    const otherStar = await createStar(server);
    const startAt = new Date('2027-03-10T13:00:00Z');
    for (const { id } of [star, otherStar]) {
      await createOpenSlot(server.context, { starId: id, startAt });
    }

    const first = await fan.api.get('/call-hosts?limit=1');
    const second = await fan.api
      .get('/call-hosts')
      .query({ limit: 1, cursor: first.body.nextCursor });

    expect([first.body.items[0].id, second.body.items[0].id]).toEqual(
      [star.id, otherStar.id].sort(),
    );
  });
});

describe('slot alerts', () => {
  const enableAlert = () =>
    fan.api.put(`/stars/${star.id}/call-alert`).send({ isEnabled: true }).expect(204);

  it('notifies a waiting fan once', async () => {
    await enableAlert();

    await createBatch();
    await createBatch({ startTime: '15:00' });
    await server.runJobs();

    expect(await listNotificationTypes(fan)).toEqual(['calls.slotsOpened']);
    expect((await getOffer()).body.hasAlert).toBe(false);
  });

  it('waits until paused sales resume', async () => {
    await enableAlert();
    await setPaused(true);
    await createBatch();
    await server.runJobs();
    expect(await listNotificationTypes(fan)).toEqual([]);

    await setPaused(false);
    await server.runJobs();

    expect(await listNotificationTypes(fan)).toEqual(['calls.slotsOpened']);
  });
});

describe("the star's agenda", () => {
  it("lists the bookings of the star's own day in order", async () => {
    for (const time of ['2027-03-10T17:30:00Z', '2027-03-10T14:00:00Z', '2027-03-10T18:30:00Z']) {
      const startAt = new Date(time);
      await createBookedSlot(server.context, { starId: star.id, fanId: fan.id, startAt });
    }

    const response = await star.api.get('/studio/call-agenda?timeZone=Asia/Dhaka').expect(200);

    expect(response.body).toMatchObject([
      { startAt: '2027-03-10T14:00:00.000Z', fan: { id: fan.id } },
      { startAt: '2027-03-10T17:30:00.000Z' },
    ]);
  });
});
