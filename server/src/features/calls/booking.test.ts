import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createBookedSlot, createOpenSlot } from '../../../dev/call-factories.js';
import { listNotificationTypes } from '../../../test/inbox.js';
import {
  buyItem,
  listEarnings,
  listRefunds,
  payIntent,
  requestIntent,
} from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { callSlots } from '../../db/schema/calls.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time.js';
import { cancelPurchases } from '../checkout/cancellations.js';

const server = await startTestServer();
let star: TestUser;
let fan: TestUser;

async function createCaller(overrides?: Parameters<typeof createFan>[1]): Promise<TestUser> {
  const caller = await createFan(server, overrides);
  await caller.api.put('/call-rules/acceptance').expect(204);
  return caller;
}

beforeEach(async () => {
  star = await createStar(server);
  fan = await createCaller();
});

const getStartAt = (noticeMs: number) => new Date(Date.now() + noticeMs);
const createSlot = (noticeMs = 2 * DAY_MS) =>
  createOpenSlot(server.context, { starId: star.id, startAt: getStartAt(noticeMs) });
const createBooking = (noticeMs = 2 * DAY_MS) =>
  createBookedSlot(server.context, {
    starId: star.id,
    fanId: fan.id,
    startAt: getStartAt(noticeMs),
  });
const cancelCall = (user: TestUser, slotId: string) =>
  user.api.post(`/calls/${slotId}/cancellation`);
const listOfferedSlots = async () => (await fan.api.get(`/stars/${star.id}/call-offer`)).body.slots;

describe('booking a call', () => {
  it('books the slot for the fan who pays, and tells the star', async () => {
    const slot = await createSlot();

    await buyItem(server, fan, 'call', slot.id);

    const response = await fan.api.get('/calls').expect(200);
    expect(response.body.items).toMatchObject([{ id: slot.id, status: 'booked' }]);
    expect(await listNotificationTypes(star)).toEqual(['calls.booked']);
  });

  it('gives a slot to one of ten fans who reserve it at once', async () => {
    const slot = await createSlot();
    const fans = await Promise.all(Array.from({ length: 10 }, () => createCaller()));

    const responses = await Promise.all(fans.map((each) => requestIntent(each, 'call', slot.id)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  });

  it('puts an abandoned slot on sale again after 10 minutes', async () => {
    const slot = await createSlot();
    await requestIntent(await createCaller(), 'call', slot.id).expect(201);

    await server.advanceTime(10 * MINUTE_MS + 1);

    await requestIntent(fan, 'call', slot.id).expect(201);
  });

  it('refunds a payment that arrives after the slot was resold', async () => {
    const slot = await createSlot();
    const intent = await requestIntent(fan, 'call', slot.id);
    await server.advanceTime(11 * MINUTE_MS);
    await buyItem(server, await createCaller(), 'call', slot.id);

    const payment = await payIntent(server, fan, intent.body);

    expect(payment.body.status).toBe('refunded');
    await fan.api.get(`/calls/${slot.id}`).expect(404);
  });

  it('requires the call rules to be accepted', async () => {
    const response = await requestIntent(await createFan(server), 'call', (await createSlot()).id);

    expect(response.body.code).toBe('call_rules_required');
  });

  it('refuses a fan under 18', async () => {
    const minor = await createCaller({ birthDate: `${new Date().getFullYear() - 15}-01-01` });

    const response = await requestIntent(minor, 'call', (await createSlot()).id);

    expect(response.body.code).toBe('adults_only');
  });

  it("refuses a call during another of the fan's calls", async () => {
    const { startAt } = await createBooking();
    const otherStar = await createStar(server);
    const slot = await createOpenSlot(server.context, { starId: otherStar.id, startAt });

    expect((await requestIntent(fan, 'call', slot.id)).body.code).toBe('call_overlap');
  });

  it('refuses a slot that has started', async () => {
    const slot = await createSlot(MINUTE_MS);

    await server.advanceTime(MINUTE_MS);

    expect((await requestIntent(fan, 'call', slot.id)).body.code).toBe('slot_unavailable');
  });

  it('reminds the fan 24 hours and 10 minutes before', async () => {
    await createBooking();

    await server.advanceTime(DAY_MS);
    expect(await listNotificationTypes(fan)).toEqual(['calls.dayReminder']);

    await server.advanceTime(DAY_MS - 10 * MINUTE_MS);
    expect(await listNotificationTypes(fan)).toEqual(['calls.lobbyReminder', 'calls.dayReminder']);
  });
});

describe("the fan's note", () => {
  const note = { namePronunciation: 'NEEV', note: 'How did you write “Paper Moons”?' };

  it('reaches the star', async () => {
    const slot = await createBooking();

    await fan.api.put(`/calls/${slot.id}/note`).send(note).expect(204);

    expect((await star.api.get(`/calls/${slot.id}`)).body).toMatchObject(note);
  });

  it('passes the text check', async () => {
    const slot = await createBooking();

    await fan.api
      .put(`/calls/${slot.id}/note`)
      .send({ ...note, note: 'you are a fucking idiot' })
      .expect(422);
  });

  it('cannot be read, changed or cancelled by a third user', async () => {
    const slot = await createBooking();
    const stranger = await createStar(server);

    await stranger.api.get(`/calls/${slot.id}`).expect(404);
    await stranger.api.put(`/calls/${slot.id}/note`).send(note).expect(404);
    await stranger.api.put(`/calls/${slot.id}/rating`).send({ score: 1, tags: [] }).expect(404);
    await cancelCall(stranger, slot.id).expect(404);
  });
});

describe('cancelling a call', () => {
  it('refunds a fan once with 24 hours of notice, and puts the time on sale again', async () => {
    const slot = await createBooking(DAY_MS + MINUTE_MS);

    await Promise.all([cancelCall(fan, slot.id).expect(204), cancelCall(fan, slot.id).expect(204)]);

    expect(await listRefunds(server, slot.purchaseId)).toHaveLength(1);
    expect(await listOfferedSlots()).toMatchObject([
      { startAt: slot.startAt.toISOString(), availability: 'available' },
    ]);
  });

  it('pays the star when the fan cancels later', async () => {
    const slot = await createBooking(DAY_MS - MINUTE_MS);

    await cancelCall(fan, slot.id).expect(204);

    expect(await listRefunds(server, slot.purchaseId)).toEqual([]);
    expect(await listEarnings(server, slot.purchaseId)).toHaveLength(1);
  });

  it('refunds and notifies the fan when the star cancels', async () => {
    const slot = await createBooking(HOUR_MS);

    await cancelCall(star, slot.id).expect(204);

    expect(await listRefunds(server, slot.purchaseId)).toMatchObject([
      { reason: 'cancelled_by_seller' },
    ]);
    expect(await listNotificationTypes(fan)).toContain('calls.cancelledByStar');
    expect(await listOfferedSlots()).toEqual([]);
  });

  it('sends no reminder afterwards', async () => {
    await cancelCall(fan, (await createBooking()).id);

    await server.advanceTime(2 * DAY_MS);

    expect(await listNotificationTypes(fan)).toEqual(['payments.refunded']);
  });

  it('is refused once the call has started', async () => {
    const slot = await createBooking(MINUTE_MS);

    vi.setSystemTime(slot.startAt);

    expect((await cancelCall(fan, slot.id)).body.code).toBe('call_started');
  });

  it('refunds a payment for a slot that the star withdrew meanwhile', async () => {
    const slot = await createSlot();
    const intent = await requestIntent(fan, 'call', slot.id);

    await cancelCall(star, slot.id).expect(204);

    expect((await payIntent(server, fan, intent.body)).body.status).toBe('refunded');
  });

  it('ends the booking when checkout cancels its purchase', async () => {
    const slot = await createBooking();

    await cancelPurchases(server.context, { buyerId: fan.id }, 'cancelled_by_staff');

    const response = await fan.api.get(`/calls/${slot.id}`);
    expect(response.body).toMatchObject({ status: 'cancelled', refundMethod: 'money' });
  });
});

describe('rating a call', () => {
  async function createRatedCall(score: number, index = 0) {
    const slot = await createBooking((index + 1) * HOUR_MS);
    await server.db.update(callSlots).set({ status: 'done' }).where(eq(callSlots.id, slot.id));
    await fan.api
      .put(`/calls/${slot.id}/rating`)
      .send({ score, tags: ['warm'] })
      .expect(204);
    return slot;
  }

  it('shows a rating only to its author', async () => {
    const slot = await createRatedCall(4);

    expect((await fan.api.get(`/calls/${slot.id}`)).body.rating).toEqual({
      score: 4,
      tags: ['warm'],
    });
    expect((await star.api.get(`/calls/${slot.id}`)).body.rating).toBeNull();
  });

  it('is refused before the call', async () => {
    const slot = await createBooking();

    await fan.api.put(`/calls/${slot.id}/rating`).send({ score: 5, tags: [] }).expect(409);
  });

  it('gives the star an average of whole groups of five ratings', async () => {
    for (const [index, score] of [5, 5, 4, 4, 5, 1].entries()) await createRatedCall(score, index);

    const response = await star.api.get('/studio/call-rating').expect(200);

    expect(response.body).toEqual({ ratingCount: 5, averageScore: 4.6 });
  });
});
