import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { listNotificationTypes } from '../../../test/inbox.js';
import { approveMedia, createMedia } from '../../../test/media.js';
import { buyItem, listEarnings, listRefunds, requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { DAY_MS, MINUTE_MS } from '../../lib/time.js';
import { cancelPurchases } from '../checkout/cancellations.js';
import { decideMedia } from '../media/attachments.js';
import { greetingContentHandlers } from './content.js';
import { deleteStaleDrafts } from './drafts.js';

const server = await startTestServer();
let star: TestUser;
let fan: TestUser;

const saveSettings = (overrides: object = {}) =>
  star.api
    .put('/studio/greeting-settings')
    .send({ isEnabled: true, priceCents: 3999, maxOpenOrders: null, ...overrides })
    .expect(200);

beforeEach(async () => {
  vi.setSystemTime('2027-03-01T06:00:00Z');
  star = await createStar(server);
  fan = await createFan(server);
  await saveSettings();
});

const saveDraft = (orderId: string, overrides: object = {}, buyer = fan) =>
  buyer.api.put(`/greetings/${orderId}`).send({
    starId: star.id,
    recipient: 'Rosa',
    occasion: 'birthday',
    occasionDate: '2027-03-04',
    timeZone: 'Asia/Dhaka',
    note: 'My mom turns 60.',
    ...overrides,
  });

async function createDraft(overrides?: object, buyer = fan): Promise<string> {
  const orderId = randomUUID();
  await saveDraft(orderId, overrides, buyer).expect(204);
  return orderId;
}

async function createOrder(overrides?: object) {
  const id = await createDraft(overrides);
  return { id, purchaseId: await buyItem(server, fan, 'greeting', id) };
}

const createVideo = () =>
  createMedia(server, star.id, 'greeting', { kind: 'video', status: 'pending_review' });
const putVideo = (orderId: string, mediaId: string, user = star) =>
  user.api.put(`/studio/greetings/${orderId}/video`).send({ mediaId });
const declineOrder = (orderId: string, user = star) =>
  user.api.post(`/studio/greetings/${orderId}/decline`).send({ reason: 'no_time' });
const getOrder = async (orderId: string, user = fan) =>
  (await user.api.get(`/greetings/${orderId}`).expect(200)).body;
const reportContent = (user: TestUser, targetId: string) =>
  user.api.post('/reports').send({ targetType: 'greeting', targetId, category: 'other', note: '' });

async function submitVideo(orderId: string): Promise<string> {
  const mediaId = await createVideo();
  await putVideo(orderId, mediaId).expect(204);
  return mediaId;
}

async function createDeliveredOrder() {
  const order = await createOrder();
  const mediaId = await submitVideo(order.id);
  await approveMedia(server, [mediaId]);
  return { ...order, mediaId };
}

describe('ordering a greeting', () => {
  it('stores 21 February, picked at 00:30 in Dhaka, as 2027-02-21', async () => {
    vi.setSystemTime('2027-02-17T18:30:00Z');

    const order = await createOrder({ occasionDate: '2027-02-21' });

    expect((await getOrder(order.id)).occasionDate).toBe('2027-02-21');
  });

  it('is due on 4 March at 18:00 UTC when paid on 1 March for 4 March in Dhaka', async () => {
    expect((await getOrder((await createOrder()).id)).dueAt).toBe('2027-03-04T18:00:00.000Z');
  });

  it('is due 7 days after payment for a later occasion', async () => {
    const orderId = await createDraft({ occasionDate: '2027-06-01' });
    await server.advanceTime(DAY_MS);

    await buyItem(server, fan, 'greeting', orderId);

    expect((await getOrder(orderId)).dueAt).toMatch(/^2027-03-09T06:00/);
  });

  it('refuses a date that ends in less than 24 hours', async () => {
    const response = await saveDraft(randomUUID(), { occasionDate: '2027-03-01' });

    expect(response.body.code).toBe('greeting_date_too_soon');
  });

  it('refuses payment once the date of a saved draft is too near', async () => {
    const orderId = await createDraft();

    await server.advanceTime(3 * DAY_MS);

    expect((await requestIntent(fan, 'greeting', orderId)).body.code).toBe(
      'greeting_date_too_soon',
    );
  });

  it('refuses payment while the star takes no orders', async () => {
    await saveSettings({ isEnabled: false });

    await requestIntent(fan, 'greeting', await createDraft()).expect(409);
  });

  it('sells the last order under the cap once', async () => {
    await saveSettings({ maxOpenOrders: 1 });
    const otherFan = await createFan(server);
    const [firstId, secondId] = [await createDraft(), await createDraft({}, otherFan)];

    const responses = await Promise.all([
      requestIntent(fan, 'greeting', firstId),
      requestIntent(otherFan, 'greeting', secondId),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('refuses an edit after payment', async () => {
    await saveDraft((await createOrder()).id, { note: 'Changed' }).expect(409);
  });

  it('keeps an unpaid draft from the star', async () => {
    await star.api.get(`/greetings/${await createDraft()}`).expect(404);
  });

  it('deletes an unpaid draft after 30 days', async () => {
    const orderId = await createDraft();
    await server.advanceTime(31 * DAY_MS);

    await deleteStaleDrafts(server.context);

    await fan.api.get(`/greetings/${orderId}`).expect(404);
  });

  it('keeps an order from other users', async () => {
    const stranger = await createStar(server);
    const [draftId, order] = [await createDraft(), await createOrder()];

    await saveDraft(draftId, {}, stranger).expect(409);
    await requestIntent(stranger, 'greeting', draftId).expect(404);
    await stranger.api.get(`/greetings/${order.id}`).expect(404);
    await putVideo(order.id, await createVideo(), stranger).expect(404);
    await declineOrder(order.id, stranger).expect(404);
    await reportContent(stranger, order.id).expect(404);
  });
});

describe('delivering a greeting', () => {
  it("sorts the star's queue by deadline", async () => {
    const later = await createOrder({ occasionDate: '2027-03-06' });
    const sooner = await createOrder();

    const response = await star.api.get('/studio/greetings?state=open').expect(200);

    expect(response.body.items).toMatchObject([{ id: sooner.id }, { id: later.id }]);
  });

  it('keeps a video in review from the fan', async () => {
    const order = await createOrder();

    await submitVideo(order.id);

    expect(await getOrder(order.id)).toMatchObject({ status: 'paid', video: null });
    expect((await star.api.get('/studio/greeting-summary')).body.waitingCount).toBe(0);
  });

  it('delivers on approval, notifies the fan and pays the star', async () => {
    const order = await createDeliveredOrder();

    expect((await getOrder(order.id)).video.url).toContain('signature=');
    expect(await listNotificationTypes(fan)).toEqual(['greetings.delivered']);
    expect(await listEarnings(server, order.purchaseId)).toHaveLength(1);
  });

  it('lets the star redo a rejected video', async () => {
    const order = await createOrder();
    const rejection = { status: 'rejected', rejectionReason: 'other' } as const;
    await decideMedia(server.context, [await submitVideo(order.id)], rejection);
    await server.runJobs();
    expect((await getOrder(order.id, star)).videoVisibility).toBe('rejected');

    await approveMedia(server, [await submitVideo(order.id)]);

    expect((await getOrder(order.id)).status).toBe('delivered');
  });

  it('refuses a video that belongs to another order', async () => {
    const { mediaId } = await createDeliveredOrder();

    await putVideo((await createOrder()).id, mediaId).expect(400);
  });

  it('refuses a video after the deadline, before the refund job has run', async () => {
    const order = await createOrder();

    vi.setSystemTime('2027-03-04T18:00:01Z');

    expect((await putVideo(order.id, await createVideo())).body.code).toBe('greeting_closed');
  });

  it('delivers a video approved in time whose job runs late', async () => {
    const order = await createOrder();
    const mediaId = await submitVideo(order.id);
    vi.setSystemTime('2027-03-04T17:59:30Z');
    await decideMedia(server.context, [mediaId], { status: 'approved' });

    await server.advanceTime(MINUTE_MS);

    expect((await getOrder(order.id)).status).toBe('delivered');
    expect(await listRefunds(server, order.purchaseId)).toEqual([]);
  });

  it('hides a video from the fan who reports it', async () => {
    const order = await createDeliveredOrder();

    await reportContent(fan, order.mediaId).expect(204);

    expect((await getOrder(order.id)).video).toBeNull();
  });

  it('hides a request from the star who reports it', async () => {
    const order = await createOrder();

    await reportContent(star, order.id).expect(204);

    expect((await getOrder(order.id, star)).request).toBeNull();
  });
});

describe('refunding a greeting', () => {
  const removeContent = (id: string) =>
    greetingContentHandlers.greeting.setVisibility?.(server.context, id, 'removed');

  it('refunds a declined order once', async () => {
    const order = await createOrder();

    await Promise.all([declineOrder(order.id).expect(204), declineOrder(order.id).expect(204)]);
    await server.advanceTime(8 * DAY_MS);

    expect((await getOrder(order.id)).status).toBe('declined');
    expect(await listRefunds(server, order.purchaseId)).toMatchObject([
      { reason: 'cancelled_by_seller' },
    ]);
  });

  it('refunds an order whose video is still in review at the deadline', async () => {
    const order = await createOrder();
    const mediaId = await submitVideo(order.id);

    await server.advanceTime(4 * DAY_MS);
    await approveMedia(server, [mediaId]);

    expect(await getOrder(order.id)).toMatchObject({ status: 'overdue', video: null });
    expect(await listRefunds(server, order.purchaseId)).toMatchObject([
      { reason: 'not_delivered' },
    ]);
    expect(await listEarnings(server, order.purchaseId)).toEqual([]);
  });

  it('refunds a delivered video that staff remove', async () => {
    const order = await createDeliveredOrder();

    await removeContent(order.mediaId);

    expect(await getOrder(order.id)).toMatchObject({ status: 'refunded', video: null });
    expect(await listRefunds(server, order.purchaseId)).toHaveLength(1);
  });

  it('refunds an open order whose request staff remove', async () => {
    const order = await createOrder();

    await removeContent(order.id);

    expect(await listRefunds(server, order.purchaseId)).toMatchObject([
      { reason: 'content_removed' },
    ]);
  });

  it('closes the order when checkout cancels its purchase', async () => {
    const order = await createOrder();

    await cancelPurchases(server.context, { sellerId: star.id }, 'cancelled_by_staff');

    expect((await getOrder(order.id)).status).toBe('refunded');
    expect(await listRefunds(server, order.purchaseId)).toHaveLength(1);
  });
});
