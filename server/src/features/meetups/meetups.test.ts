import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { buildMeetupInput } from '../../../dev/event-factories.js';
import {
  advanceToMinute,
  createBookedMeetup,
  createOpenMeetup,
  setClockToMinute,
} from '../../../test/events.js';
import { listRefunds, requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, createStar, type TestUser } from '../../../test/users.js';

const server = await startTestServer();

async function saveMeetup(mode: 'online' | 'offline', terms: object) {
  const input = buildMeetupInput(mode);
  const star = await createStar(server);
  return star.api
    .put(`/studio/meetups/${randomUUID()}`)
    .send({ ...input, terms: { ...input.terms, ...terms } });
}

async function createTicket() {
  const booking = await createBookedMeetup(server, 'offline');
  const meetup = await booking.fan.api.get(`/meetups/${booking.event.id}`).expect(200);
  const code: string = meetup.body.ticket.code;
  return { ...booking, code };
}

const checkIn = (user: TestUser, meetupId: string, code: string) =>
  user.api.post(`/meetups/${meetupId}/check-ins`).send({ code });

describe('saving a meetup', () => {
  it('reads an offline start in the time zone of the venue', async () => {
    vi.setSystemTime('2027-03-01T12:00:00Z');

    const { body } = await saveMeetup('offline', { localStartAt: '2027-03-14T18:30' });

    expect(body).toMatchObject({
      startAt: '2027-03-14T23:30:00.000Z',
      venue: { localStartAt: '2027-03-14T18:30' },
    });
  });

  it.each(['2027-03-14T02:30', '2027-02-30T10:00'])(
    'refuses the nonexistent time %s',
    async (localStartAt) => {
      expect((await saveMeetup('offline', { localStartAt })).body.code).toBe('venue_time_invalid');
    },
  );

  it.each([{ capacity: 13 }, { priceCents: 2000 }])(
    'refuses an online meetup with %o',
    async (terms) => {
      expect((await saveMeetup('online', terms)).status).toBe(400);
    },
  );

  it('refuses a new venue after a sale', async () => {
    const { event, star } = await createBookedMeetup(server, 'offline');
    const input = buildMeetupInput('offline', { startAt: event.startAt });
    const venue = { name: 'Pier 9', address: '9 Lake Drive, Chicago', timeZone: 'America/Chicago' };
    await star.api.put(`/studio/meetups/${event.id}`).send(input).expect(200);

    const response = await star.api
      .put(`/studio/meetups/${event.id}`)
      .send({ ...input, terms: { ...input.terms, venue } });

    expect(response.body.code).toBe('event_has_bookings');
  });
});

describe('booking a meetup', () => {
  it.each([
    ['online', 'store'],
    ['offline', 'card'],
  ] as const)('sells an %s meetup by %s', async (mode, expectedMethod) => {
    const { event } = await createOpenMeetup(server, mode);

    const intent = await requestIntent(await createFan(server), 'meetup', event.id).expect(201);

    expect(intent.body.paymentMethod).toBe(expectedMethod);
  });

  it('is refused to a minor', async () => {
    const { event } = await createOpenMeetup(server, 'offline');
    const minor = await createFan(server, { birthDate: `${new Date().getFullYear() - 16}-01-01` });

    expect((await requestIntent(minor, 'meetup', event.id)).body.code).toBe('adults_only');
  });

  it('shows the ticket to its holder only', async () => {
    const { event, star, code } = await createTicket();

    expect(code).toMatch(/^\w{4}-\w{4}$/);
    expect((await star.api.get(`/meetups/${event.id}`)).body.ticket).toBeNull();
  });

  it('cancels an unpaid order when the meetup is cancelled', async () => {
    const { event, star } = await createOpenMeetup(server, 'offline');
    const fan = await createFan(server);
    await requestIntent(fan, 'meetup', event.id).expect(201);

    await star.api.post(`/events/${event.id}/cancellation`).expect(204);
    await server.runJobs();

    expect((await fan.api.get('/purchases')).body.items).toMatchObject([{ status: 'cancelled' }]);
  });

  it('refunds an online meetup whose star never came', async () => {
    const { event, purchaseId } = await createBookedMeetup(server, 'online');

    await advanceToMinute(server, event, 15);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ reason: 'not_delivered' }]);
  });
});

describe('checking in', () => {
  it('accepts a code in lower case, with spaces and with letters for digits', async () => {
    const { event, star, fan, code } = await createTicket();
    const typedCode = ` ${code.toLowerCase().replace('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')}`;

    const response = await checkIn(star, event.id, typedCode).expect(200);

    expect(response.body.attendee.id).toBe(fan.id);
    expect((await star.api.get(`/meetups/${event.id}/check-ins`)).body).toEqual({
      checkedInCount: 1,
      ticketCount: 1,
    });
  });

  it('refuses a second check-in and gives the time of the first', async () => {
    const { event, star, code } = await createTicket();
    const { checkedInAt } = (await checkIn(star, event.id, code).expect(200)).body;

    expect((await checkIn(star, event.id, code)).body).toMatchObject({
      code: 'ticket_used',
      details: { checkedInAt },
    });
  });

  it('admits one of two simultaneous scans by the star and staff', async () => {
    const { event, star, code } = await createTicket();
    const users = [star, await createStaff(server)];

    const responses = await Promise.all(users.map((user) => checkIn(user, event.id, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses the ticket of another meetup', async () => {
    const { code } = await createTicket();
    const { event, star } = await createOpenMeetup(server, 'offline');

    expect((await checkIn(star, event.id, code)).body.code).toBe('ticket_unknown');
  });

  it('refuses a ticket that was cancelled and refunded to the card', async () => {
    const { event, star, fan, code, purchaseId } = await createTicket();

    await fan.api.delete(`/events/${event.id}/seat`).expect(204);

    expect(await listRefunds(server, purchaseId)).toMatchObject([
      { method: 'money', amountCents: 4500 },
    ]);
    expect((await checkIn(star, event.id, code)).body.code).toBe('ticket_unknown');
  });

  it('makes the ticket impossible to cancel', async () => {
    const { event, star, fan, code } = await createTicket();
    await checkIn(star, event.id, code).expect(200);

    await fan.api.delete(`/events/${event.id}/seat`).expect(409);
  });

  it('closes at the end of the meetup', async () => {
    const { event, star, code } = await createTicket();
    setClockToMinute(event, 60);

    expect((await checkIn(star, event.id, code)).body.code).toBe('event_finished');
  });

  it('is refused to the ticket holder and to another star', async () => {
    const { event, fan, code } = await createTicket();

    for (const user of [fan, await createStar(server)]) {
      expect((await checkIn(user, event.id, code)).body.code).toBe('not_found');
    }
  });
});
