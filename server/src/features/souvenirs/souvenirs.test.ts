import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { SAMPLE_ADDRESS } from '../../../dev/shop-factories.js';
import { createMedia } from '../../../test/media.js';
import { buyItem, listEarnings, listRefunds } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createBuyer, fetchBody, listIds } from '../../../test/shop.js';
import { createStaff, createStar } from '../../../test/users.js';
import { cancelPurchases } from '../checkout/cancellations.js';

const server = await startTestServer();
const staff = await createStaff(server, { displayName: 'Jo Whitfield' });
const STATUSES_TO_STAR = ['picked_up', 'inspected', 'at_star'];

async function sendRequest(isAccepting = true) {
  const [star, fan, id] = [await createStar(server), await createBuyer(server), randomUUID()];
  await star.api.put('/studio/souvenir-settings').send({ signingFeeCents: 4000, isAccepting });
  const response = await fan.api.put(`/souvenirs/${id}`).send({
    starId: star.id,
    title: 'Old bat',
    description: 'Please sign the blade',
    mediaIds: [await createMedia(server, fan.id, 'souvenir', { status: 'pending_review' })],
    addressId: fan.addressId,
  });
  return { star, fan, id, response };
}

const setStatus = (id: string, status: string, values = {}) =>
  staff.api.put(`/staff/souvenirs/${id}/status`).send({ status, ...values });

async function createRequest(statuses: string[] = []) {
  const request = await sendRequest();
  const purchaseId = await buyItem(server, request.fan, 'souvenir', request.id);
  for (const status of statuses) await setStatus(request.id, status, { note: 'Noted' }).expect(204);
  return { ...request, purchaseId };
}

describe('souvenirs', () => {
  it('refuses a request to a star who does not accept items', async () => {
    expect((await sendRequest(false)).response.body.code).toBe('souvenirs_not_accepted');
  });

  it('reaches the pickup queue only when it is paid', async () => {
    const { fan, id } = await sendRequest();
    expect(await listIds(staff, '/staff/souvenirs?queue=pickup')).not.toContain(id);

    await buyItem(server, fan, 'souvenir', id);

    expect(await listIds(staff, '/staff/souvenirs?queue=pickup')).toContain(id);
  });

  it("shows each step and the rejection's note on the fan's timeline", async () => {
    const { fan, id } = await createRequest();

    await setStatus(id, 'picked_up').expect(204);
    await setStatus(id, 'rejected', { note: 'The handle is cracked' }).expect(204);

    expect((await fetchBody(fan, `/souvenirs/${id}`)).events).toMatchObject([
      { status: 'requested' },
      { status: 'picked_up', note: null },
      { status: 'rejected', note: 'The handle is cracked', staffName: 'Jo' },
    ]);
  });

  it("shows a step's photo on the timeline", async () => {
    const { fan, id } = await createRequest();
    const mediaId = await createMedia(server, staff.id, 'souvenir');

    await setStatus(id, 'picked_up', { mediaId }).expect(204);

    expect((await fetchBody(fan, `/souvenirs/${id}`)).events[1].photo.id).toBe(mediaId);
  });

  it('refuses a transition that skips a step', async () => {
    const { id } = await createRequest();

    expect((await setStatus(id, 'signed')).body.code).toBe('souvenir_status_conflict');
  });

  it('requires a note for a rejection', async () => {
    const { id } = await createRequest(['picked_up']);

    expect((await setStatus(id, 'rejected').expect(400)).body.details.fields).toEqual(['note']);
  });

  it('records a repeated change once', async () => {
    const { fan, id } = await createRequest(['picked_up', 'picked_up']);

    expect((await fetchBody(fan, `/souvenirs/${id}`)).events).toHaveLength(2);
  });

  it('refunds the signing fee of a rejected item and tracks its return', async () => {
    const statuses = ['picked_up', 'rejected', 'out_for_delivery', 'delivered'];

    const { fan, id, purchaseId } = await createRequest(statuses);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ amountCents: 4000 }]);
    expect(await listEarnings(server, purchaseId)).toEqual([]);
    expect(await fetchBody(fan, `/souvenirs/${id}`)).toMatchObject({
      status: 'delivered',
      isRejected: true,
    });
  });

  it('refunds the courier fee too when it is cancelled before the pickup', async () => {
    const { purchaseId } = await createRequest(['cancelled']);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ amountCents: 5600 }]);
  });

  it('pays the star the signing fee on delivery', async () => {
    const statuses = [...STATUSES_TO_STAR, 'signed', 'out_for_delivery', 'delivered'];

    const { purchaseId } = await createRequest(statuses);

    expect(await listEarnings(server, purchaseId)).toMatchObject([{ grossCents: 4000 }]);
  });

  it('shows the star neither the address nor an unreviewed photo', async () => {
    const { star, id } = await createRequest(STATUSES_TO_STAR);

    const queue = await fetchBody(star, '/studio/souvenirs');

    expect(queue.items).toMatchObject([{ id, media: [] }]);
    expect(JSON.stringify(queue)).not.toContain(SAMPLE_ADDRESS.line);
    await star.api.get(`/souvenirs/${id}`).expect(404);
  });

  it('leaves the status to staff when the star reports the signing', async () => {
    const { star, id } = await createRequest(STATUSES_TO_STAR);

    await star.api.post(`/studio/souvenirs/${id}/signing`).expect(204);

    expect(await fetchBody(staff, `/staff/souvenirs/${id}`)).toMatchObject({
      status: 'at_star',
      signingReportedAt: expect.any(String),
    });
  });

  it("counts an item in the star's queue until they report the signing", async () => {
    const { star, id } = await createRequest(STATUSES_TO_STAR);
    expect(await fetchBody(star, '/studio/signing-summary')).toEqual({ waitingCount: 1 });

    await star.api.post(`/studio/souvenirs/${id}/signing`).expect(204);

    expect(await fetchBody(star, '/studio/signing-summary')).toEqual({ waitingCount: 0 });
  });

  it('is closed to other fans and other stars', async () => {
    const { id } = await createRequest(STATUSES_TO_STAR);
    const { fan, star } = await sendRequest();

    expect((await fan.api.get(`/souvenirs/${id}`)).status).toBe(404);
    expect((await star.api.post(`/studio/souvenirs/${id}/signing`)).status).toBe(404);
  });

  it('returns a collected item when a block cancels the purchase', async () => {
    const { fan, star, id } = await createRequest(['picked_up']);

    const parties = { buyerId: fan.id, sellerId: star.id };
    await cancelPurchases(server.context, parties, 'cancelled_by_seller');

    expect(await listIds(staff, '/staff/souvenirs?queue=return')).toContain(id);
  });
});
