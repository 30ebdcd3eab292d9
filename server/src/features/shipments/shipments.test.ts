import { describe, expect, it } from 'vitest';
import { createAddress, createMarketItem, SAMPLE_ADDRESS } from '../../../dev/shop-factories.js';
import { listNotificationTypes } from '../../../test/inbox.js';
import { listEarnings, listRefunds } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createPaidOrder, fetchBody, listIds } from '../../../test/shop.js';
import { createFan, createStaff, createStar } from '../../../test/users.js';

const server = await startTestServer();
const staff = await createStaff(server);
const star = await createStar(server);
const TRACKING = { carrier: 'UPS', trackingNumber: '1Z999AA10123456784' };

async function createShipment() {
  return createPaidOrder(server, { [await createMarketItem(server.context, star.id)]: 1 });
}

const ship = (id: string) => staff.api.put(`/staff/shipments/${id}/tracking`).send(TRACKING);
const deliver = (id: string) => staff.api.post(`/staff/shipments/${id}/delivery`);

describe('shipments', () => {
  it('keeps its copy of the address when the saved address is deleted', async () => {
    const { buyer, orderId } = await createShipment();

    await buyer.api.delete(`/addresses/${buyer.addressId}`).expect(204);

    expect((await fetchBody(buyer, `/shipments/${orderId}`)).address).toEqual(SAMPLE_ADDRESS);
  });

  it('is readable by neither the star nor another fan', async () => {
    const { orderId } = await createShipment();

    expect((await star.api.get(`/shipments/${orderId}`)).status).toBe(404);
    expect((await (await createFan(server)).api.get(`/shipments/${orderId}`)).status).toBe(404);
  });

  it('gives the buyer the tracking details and one notification', async () => {
    const { buyer, orderId, purchaseId } = await createShipment();

    await ship(orderId).expect(204);
    await ship(orderId).expect(204);

    expect(await fetchBody(buyer, `/shipments/${orderId}`)).toMatchObject(TRACKING);
    expect((await fetchBody(buyer, `/purchases/${purchaseId}`)).status).toBe('shipped');
    expect(await listNotificationTypes(buyer)).toEqual(['shipments.shipped']);
  });

  it('moves between the staff queues', async () => {
    const { orderId } = await createShipment();

    await ship(orderId).expect(204);

    expect(await listIds(staff, '/staff/shipments?status=paid')).not.toContain(orderId);
    expect(await listIds(staff, '/staff/shipments?status=shipped')).toContain(orderId);
  });

  it('refuses a delivery before shipping', async () => {
    const { orderId } = await createShipment();

    expect((await deliver(orderId).expect(409)).body.code).toBe('shipment_status_conflict');
  });

  it('accepts a new address until it ships', async () => {
    const { buyer, orderId } = await createShipment();
    const addressId = await createAddress(server.context, buyer.id, { city: 'Evanston' });
    const changeAddress = () => buyer.api.put(`/shipments/${orderId}/address`).send({ addressId });

    await changeAddress().expect(204);
    await ship(orderId).expect(204);

    expect((await changeAddress()).status).toBe(409);
    expect((await fetchBody(buyer, `/shipments/${orderId}`)).address.city).toBe('Evanston');
  });

  it('pays each star for their own lines on delivery, without the delivery fee', async () => {
    const otherStar = await createStar(server);
    const { orderId, purchaseId } = await createPaidOrder(server, {
      [await createMarketItem(server.context, star.id)]: 2,
      [await createMarketItem(server.context, otherStar.id, { priceCents: 4200 })]: 1,
    });

    await ship(orderId).expect(204);
    await deliver(orderId).expect(204);

    const earnings = await listEarnings(server, purchaseId);
    expect(Object.fromEntries(earnings.map((row) => [row.starId, row.grossCents]))).toEqual({
      [star.id]: 13_000,
      [otherStar.id]: 4200,
    });
  });

  it('is either shipped or refunded when a cancellation races the shipping', async () => {
    const { buyer, orderId, purchaseId } = await createShipment();

    const [shipping, cancellation] = await Promise.all([
      ship(orderId),
      buyer.api.post(`/market/orders/${orderId}/cancellation`),
    ]);

    expect([shipping.status, cancellation.status].sort()).toEqual([204, 409]);
    expect(await listRefunds(server, purchaseId)).toHaveLength(shipping.ok ? 0 : 1);
  });

  it('is refunded once by staff, with a note for the buyer', async () => {
    const { buyer, orderId, purchaseId } = await createShipment();
    const refund = () =>
      staff.api.post(`/staff/market-orders/${orderId}/cancellation`).send({ note: 'Lost parcel' });
    await ship(orderId).expect(204);

    await refund().expect(204);
    await refund().expect(204);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ amountCents: 7300 }]);
    expect(await fetchBody(buyer, `/shipments/${orderId}`)).toMatchObject({
      status: 'cancelled',
      cancellationNote: 'Lost parcel',
    });
  });
});
