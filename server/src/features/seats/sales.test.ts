import { describe, expect, it } from 'vitest';
import {
  createAttendee,
  createBookedSession,
  createOpenMeetup,
  createOpenSession,
  enterRoom,
  listStoredNotificationTypes,
  setClockToMinute,
} from '../../../test/events.js';
import {
  buyItem,
  listEarnings,
  listRefunds,
  payIntent,
  requestIntent,
} from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { connectSocket } from '../../../test/socket.js';
import { createFan, createStaff, createStar, type TestUser } from '../../../test/users.js';
import { MINUTE_MS } from '../../lib/time.js';
import { cancelPurchases } from '../checkout/cancellations.js';
import { contentHandlers } from '../review/content-handlers.js';

const server = await startTestServer();

async function getSession(user: TestUser, sessionId: string) {
  return (await user.api.get(`/sessions/${sessionId}`).expect(200)).body;
}

describe('buying a seat', () => {
  it('gives the fan a seat and lowers the available count', async () => {
    const { event, fan } = await createBookedSession(server);

    expect(await getSession(fan, event.id)).toMatchObject({ hasSeat: true, availableCount: 39 });
  });

  it('schedules a reminder for the day before and for the opening of the room', async () => {
    const { fan } = await createBookedSession(server);

    expect(await listStoredNotificationTypes(server, fan)).toEqual([
      'events.startsTomorrow',
      'events.roomOpen',
    ]);
  });

  it('tells a viewer of the event that its seat count changed', async () => {
    const { event } = await createOpenSession(server);
    const socket = await connectSocket(server, await createFan(server));
    await socket.joinChannel(`event:${event.id}`);

    await createAttendee(server, event);

    expect(await socket.waitForEvent('hosted_event_changed')).toMatchObject({ eventId: event.id });
  });

  it.each(['session', 'meetup'] as const)(
    'sells the last seat of a %s to one of ten simultaneous buyers',
    async (kind) => {
      const { event } = await (kind === 'session'
        ? createOpenSession(server, { capacity: 1 })
        : createOpenMeetup(server, 'offline', { capacity: 1 }));
      const fans = await Promise.all(Array.from({ length: 10 }, () => createFan(server)));

      const responses = await Promise.all(fans.map((fan) => requestIntent(fan, kind, event.id)));

      expect(responses.filter(({ status }) => status === 201)).toHaveLength(1);
      expect(responses.filter(({ body }) => body.code === 'event_sold_out')).toHaveLength(9);
    },
  );

  it('shows the last seat as available only to the fan who reserved it', async () => {
    const { event, star } = await createOpenSession(server, { capacity: 1 });
    const fan = await createFan(server);

    await requestIntent(fan, 'session', event.id).expect(201);

    expect((await getSession(fan, event.id)).availableCount).toBe(1);
    expect((await getSession(star, event.id)).availableCount).toBe(0);
  });

  it('refunds a receipt once when its reservation expired and the seat was resold', async () => {
    const { event, star } = await createOpenSession(server, { capacity: 1 });
    const lateFan = await createFan(server);
    const intent = await requestIntent(lateFan, 'session', event.id).expect(201);
    await server.advanceTime(11 * MINUTE_MS);
    const { fan } = await createAttendee(server, event);

    const payment = await payIntent(server, lateFan, intent.body).expect(200);

    expect(payment.body.status).toBe('refunded');
    expect(await listRefunds(server, payment.body.purchaseId)).toHaveLength(1);
    const attendees = await star.api.get(`/events/${event.id}/attendees`).expect(200);
    expect(attendees.body.items).toMatchObject([{ user: { id: fan.id } }]);
  });

  it('refuses a second seat for one fan', async () => {
    const { event, fan } = await createBookedSession(server);

    expect((await requestIntent(fan, 'session', event.id)).body.code).toBe('seat_already_booked');
  });

  it('closes sales at the start', async () => {
    const { event } = await createOpenSession(server);
    setClockToMinute(event, 0);

    const response = await requestIntent(await createFan(server), 'session', event.id);

    expect(response.body.code).toBe('event_sales_closed');
  });

  it('does not sell a meetup as a session, which has no age limit', async () => {
    const { event } = await createOpenMeetup(server, 'online');

    await requestIntent(await createFan(server), 'session', event.id).expect(404);
  });
});

describe('cancelling a seat', () => {
  it('refunds a fan with 24 hours of notice and puts the seat back on sale', async () => {
    const { event, fan, purchaseId } = await createBookedSession(server);
    setClockToMinute(event, -24 * 60 - 1);

    await fan.api.delete(`/events/${event.id}/seat`).expect(204);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ reason: 'cancelled_by_buyer' }]);
    expect(await getSession(fan, event.id)).toMatchObject({ hasSeat: false, availableCount: 40 });
    expect(await listStoredNotificationTypes(server, fan)).toEqual(['payments.refunded']);
  });

  it('pays the star when the notice is shorter', async () => {
    const { event, fan, purchaseId } = await createBookedSession(server);
    setClockToMinute(event, -24 * 60 + 1);

    await fan.api.delete(`/events/${event.id}/seat`).expect(204);

    expect(await listRefunds(server, purchaseId)).toEqual([]);
    expect(await listEarnings(server, purchaseId)).toHaveLength(1);
  });

  it('is refused once the room is open', async () => {
    const { event, fan } = await createBookedSession(server);
    setClockToMinute(event, -9);

    expect((await fan.api.delete(`/events/${event.id}/seat`)).body.code).toBe(
      'seat_not_cancellable',
    );
  });

  it('frees the seat and closes the room to a fan whose purchase a block cancelled', async () => {
    const { event, star, fan } = await createBookedSession(server);

    await cancelPurchases(
      server.context,
      { buyerId: fan.id, sellerId: star.id },
      'cancelled_by_seller',
    );

    setClockToMinute(event, -5);
    await enterRoom(fan, event).expect(404);
    expect((await getSession(star, event.id)).availableCount).toBe(40);
  });
});

describe('cancelling an event', () => {
  it('refunds and notifies each buyer once, in the way that they paid', async () => {
    const { event, star, fan, purchaseId } = await createBookedSession(server);
    const applePurchaseId = await buyItem(
      server,
      await createFan(server),
      'session',
      event.id,
      'app_store',
    );

    await star.api.post(`/events/${event.id}/cancellation`).expect(204);
    await star.api.post(`/events/${event.id}/cancellation`).expect(204);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ method: 'money' }]);
    expect(await listRefunds(server, applePurchaseId)).toMatchObject([{ method: 'credit' }]);
    expect((await listStoredNotificationTypes(server, fan)).sort()).toEqual([
      'events.cancelled',
      'payments.refunded',
    ]);
  });

  it('lets staff cancel, and tells the star', async () => {
    const { event, star, purchaseId } = await createBookedSession(server);

    await (await createStaff(server)).api.post(`/events/${event.id}/cancellation`).expect(204);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ reason: 'cancelled_by_staff' }]);
    expect(await listStoredNotificationTypes(server, star)).toContain('events.cancelled');
  });

  it('refunds a payment that arrives afterwards', async () => {
    const { event, star } = await createOpenSession(server);
    const fan = await createFan(server);
    const intent = await requestIntent(fan, 'session', event.id).expect(201);
    await star.api.post(`/events/${event.id}/cancellation`).expect(204);

    expect((await payIntent(server, fan, intent.body)).body.status).toBe('refunded');
  });

  it('follows from the removal of the event by staff', async () => {
    const { event, purchaseId } = await createBookedSession(server);

    await contentHandlers.learning_session.setVisibility?.(server.context, event.id, 'removed');

    expect(await listRefunds(server, purchaseId)).toHaveLength(1);
  });

  it('keeps cancellation and the attendee list from other stars and from attendees', async () => {
    const { event, fan } = await createBookedSession(server);

    for (const user of [fan, await createStar(server)]) {
      await user.api.post(`/events/${event.id}/cancellation`).expect(404);
      await user.api.get(`/events/${event.id}/attendees`).expect(404);
    }
  });
});
