import { describe, expect, it } from 'vitest';
import {
  advanceToMinute,
  createAttendee,
  createBookedMeetup,
  createBookedSession,
  enterLobby,
  enterRoom,
  findRoomMember,
  listStoredNotificationTypes,
  recordPresence,
  setClockToMinute,
} from '../../../test/events.js';
import { listEarnings, listRefunds } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { endRoom } from '../rooms/service.js';
import { getEvent } from './records.js';

const server = await startTestServer();

async function createSessionInLobby() {
  const booking = await createBookedSession(server);
  await enterLobby(booking.event, [booking.star, booking.fan]);
  return booking;
}

const setHandRaised = (fan: TestUser, sessionId: string, isRequested: boolean) =>
  fan.api.put(`/sessions/${sessionId}/publish-request`).send({ isRequested });

const moderate = (host: TestUser, eventId: string, fan: TestUser, changes: object) =>
  host.api.patch(`/studio/events/${eventId}/participants/${fan.id}`).send(changes);

describe('entering the room', () => {
  it('admits the star as a publisher and a learner as a viewer', async () => {
    const { event, star, fan } = await createSessionInLobby();

    expect(await findRoomMember(server, event, star)).toMatchObject({ role: 'publisher' });
    expect(await findRoomMember(server, event, fan)).toMatchObject({ role: 'viewer' });
  });

  it('admits a meetup attendee as a publisher', async () => {
    const { event, fan } = await createBookedMeetup(server, 'online');

    await enterLobby(event, [fan]);

    expect(await findRoomMember(server, event, fan)).toMatchObject({ role: 'publisher' });
  });

  it('is refused earlier than 10 minutes before the start', async () => {
    const { event, fan } = await createBookedSession(server);
    setClockToMinute(event, -11);

    expect((await enterRoom(fan, event)).body.code).toBe('event_room_not_open');
  });

  it('is refused without a seat', async () => {
    const { event } = await createSessionInLobby();

    await enterRoom(await createFan(server), event).expect(404);
  });

  it('is refused to a star who is 15 minutes late, before the job has run', async () => {
    const { event, star } = await createBookedSession(server);
    setClockToMinute(event, 15);

    expect((await enterRoom(star, event)).body.code).toBe('event_finished');
  });
});

describe('starting and ending', () => {
  it('cancels and refunds a session that has not started 15 minutes late', async () => {
    const { event, fan, purchaseId } = await createBookedSession(server);
    await advanceToMinute(server, event, 14);
    expect(await listRefunds(server, purchaseId)).toEqual([]);

    await advanceToMinute(server, event, 15);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ reason: 'not_delivered' }]);
    expect(await listStoredNotificationTypes(server, fan)).toContain('events.notStarted');
  });

  it('does not count a visit to the lobby as the start', async () => {
    const { event, star } = await createSessionInLobby();
    await recordPresence(server, event, star, [[-5, -1]]);

    await advanceToMinute(server, event, 15);

    expect(await getEvent(server.context, event.id)).toMatchObject({
      cancellationCause: 'not_started',
    });
  });

  it('gives a late start its full length', async () => {
    const { event, star } = await createSessionInLobby();
    await recordPresence(server, event, star, [[10]]);

    await advanceToMinute(server, event, 69);
    expect((await getEvent(server.context, event.id)).status).toBe('live');
    await advanceToMinute(server, event, 70);
    expect((await getEvent(server.context, event.id)).status).toBe('ended');
  });

  it('pays the star for a session that ran for 80% of its length', async () => {
    const { event, star, purchaseId } = await createSessionInLobby();
    await recordPresence(server, event, star, [[0]]);
    setClockToMinute(event, 48);

    await star.api.post(`/studio/events/${event.id}/end`).expect(204);

    expect(await listEarnings(server, purchaseId)).toHaveLength(1);
    expect(await listRefunds(server, purchaseId)).toEqual([]);
  });

  it('refunds a session that the star ends at 79%', async () => {
    const { event, star, purchaseId } = await createSessionInLobby();
    await recordPresence(server, event, star, [[-5]]);
    setClockToMinute(event, 47.4);

    await star.api.post(`/studio/events/${event.id}/end`).expect(204);

    expect(await listRefunds(server, purchaseId)).toHaveLength(1);
    expect(await listEarnings(server, purchaseId)).toEqual([]);
  });

  it('refunds a session whose star left and never ended it', async () => {
    const { event, star } = await createSessionInLobby();
    await recordPresence(server, event, star, [[0, 20]]);

    await advanceToMinute(server, event, 60);

    expect(await getEvent(server.context, event.id)).toMatchObject({
      cancellationCause: 'too_short',
    });
  });

  it('refunds a session whose room staff ended', async () => {
    const { event, purchaseId } = await createSessionInLobby();

    await endRoom(server.context, event.id, { isEndedByStaff: true });
    await server.runJobs();

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ reason: 'cancelled_by_staff' }]);
  });

  it('pays the star of an offline meetup at its end', async () => {
    const { event, purchaseId } = await createBookedMeetup(server, 'offline');
    await advanceToMinute(server, event, 59);
    expect(await listEarnings(server, purchaseId)).toEqual([]);

    await advanceToMinute(server, event, 60);

    expect(await listEarnings(server, purchaseId)).toMatchObject([{ grossCents: 4500 }]);
  });
});

describe('moderating the room', () => {
  it('lists a raised hand for the star', async () => {
    const { event, star, fan } = await createSessionInLobby();

    await setHandRaised(fan, event.id, true).expect(204);

    const roster = await star.api.get(`/studio/events/${event.id}/roster`).expect(200);
    expect(roster.body.participants).toMatchObject([
      { user: { id: fan.id }, publishRequestedAt: expect.any(String) },
    ]);
  });

  it('does not turn on the camera of a learner who did not ask', async () => {
    const { event, star, fan } = await createSessionInLobby();

    const response = await moderate(star, event.id, fan, { role: 'publisher' });

    expect(response.body.code).toBe('publish_not_requested');
  });

  it('keeps one learner publishing at a time', async () => {
    const { event, star, fan } = await createBookedSession(server);
    const { fan: nextFan } = await createAttendee(server, event);
    await enterLobby(event, [star, fan, nextFan]);

    for (const learner of [fan, nextFan]) {
      await setHandRaised(learner, event.id, true).expect(204);
      await moderate(star, event.id, learner, { role: 'publisher' }).expect(204);
    }

    expect(await findRoomMember(server, event, fan)).toMatchObject({ role: 'viewer' });
    expect(await findRoomMember(server, event, nextFan)).toMatchObject({ role: 'publisher' });
    expect(await findRoomMember(server, event, star)).toMatchObject({ role: 'publisher' });
  });

  it('refuses a publish request from a minor', async () => {
    const { event } = await createSessionInLobby();
    const minor = await createFan(server, { birthDate: `${new Date().getFullYear() - 15}-01-01` });

    expect((await setHandRaised(minor, event.id, true)).body.code).toBe('adults_only');
  });

  it('keeps a removed learner out', async () => {
    const { event, star, fan } = await createSessionInLobby();

    await moderate(star, event.id, fan, { isRemoved: true }).expect(204);

    expect((await enterRoom(fan, event)).body.code).toBe('room_member_removed');
    await setHandRaised(fan, event.id, true).expect(404);
  });

  it('keeps the controls from another star', async () => {
    const { event, fan } = await createSessionInLobby();
    const otherStar = await createStar(server);

    await moderate(otherStar, event.id, fan, { isMutedByHost: true }).expect(404);
    await otherStar.api.get(`/studio/events/${event.id}/roster`).expect(404);
    await otherStar.api.post(`/studio/events/${event.id}/end`).expect(404);
  });
});
