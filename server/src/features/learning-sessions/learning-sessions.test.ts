import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildSessionInput } from '../../../dev/event-factories.js';
import {
  createAttendee,
  createBookedSession,
  createOpenSession,
  enterLobby,
} from '../../../test/events.js';
import { approveMedia, createMedia } from '../../../test/media.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { updateEvent } from '../seats/records.js';
import { learningSessionContentHandlers } from './content.js';
import type { LearningSessionInput } from './schemas.js';

const server = await startTestServer();

const saveSession = (star: TestUser, id: string, overrides?: Partial<LearningSessionInput>) =>
  star.api.put(`/studio/sessions/${id}`).send(buildSessionInput(overrides));

async function listIds(user: TestUser, path: string) {
  const response = await user.api.get(path).expect(200);
  return response.body.items.map((item: { id: string }) => item.id);
}

describe('saving a session', () => {
  it('lists it once after a retried request', async () => {
    const star = await createStar(server);
    const id = randomUUID();

    await saveSession(star, id).expect(200);
    await saveSession(star, id).expect(200);

    expect(await listIds(await createFan(server), `/events?starId=${star.id}`)).toEqual([id]);
  });

  it('lists it only after its cover is approved', async () => {
    const [star, fan] = [await createStar(server), await createFan(server)];
    const coverMediaId = await createMedia(server, star.id, 'cover', { status: 'pending_review' });
    const { body } = await saveSession(star, randomUUID(), { coverMediaId }).expect(200);
    expect(await listIds(fan, `/events?starId=${star.id}`)).toEqual([]);

    await approveMedia(server, [coverMediaId]);

    expect(await listIds(fan, `/events?starId=${star.id}`)).toEqual([body.id]);
  });

  it('refuses an overlap with another entry of the star', async () => {
    const { star } = await createOpenSession(server);

    expect((await saveSession(star, randomUUID())).body.code).toBe('schedule_conflict');
  });

  it('refuses a start in the past', async () => {
    const response = await saveSession(await createStar(server), randomUUID(), {
      startAt: '2020-01-01T10:00:00Z',
    });

    expect(response.body.code).toBe('event_start_out_of_range');
  });

  it('refuses more than 100 seats', async () => {
    await saveSession(await createStar(server), randomUUID(), { capacity: 101 }).expect(400);
  });

  it('allows new wording but no new price after a sale', async () => {
    const { star, event } = await createBookedSession(server);
    const startAt = event.startAt.toISOString();

    await saveSession(star, event.id, { startAt, title: 'Fresh pasta' }).expect(200);
    const response = await saveSession(star, event.id, { startAt, priceCents: 999 });

    expect(response.body.code).toBe('event_has_bookings');
  });

  it('refuses a capacity below the sold seats', async () => {
    const { star, event } = await createBookedSession(server);
    await createAttendee(server, event);

    const response = await saveSession(star, event.id, {
      startAt: event.startAt.toISOString(),
      capacity: 1,
    });

    expect(response.body).toMatchObject({
      code: 'capacity_below_bookings',
      details: { takenCount: 2 },
    });
  });

  it('refuses an edit by another star', async () => {
    const { event } = await createOpenSession(server);

    await saveSession(await createStar(server), event.id).expect(404);
  });
});

describe('a session that reports have hidden', () => {
  it('stays readable for seat holders only', async () => {
    const { event, fan } = await createBookedSession(server);

    await updateEvent(server.context, event.id, { visibility: 'hidden' });

    expect(await listIds(fan, '/events?scope=booked')).toEqual([event.id]);
    await (await createFan(server)).api.get(`/sessions/${event.id}`).expect(404);
  });
});

describe('questions', () => {
  async function createQuestion() {
    const { event, star, fan } = await createBookedSession(server);
    const { fan: classmate } = await createAttendee(server, event);
    await enterLobby(event, [fan, classmate]);
    const id = randomUUID();
    const path = `/sessions/${event.id}/questions`;
    await fan.api.put(`${path}/${id}`).send({ text: 'Can I use plain flour?' }).expect(204);
    return { id, path, star, fan, classmate };
  }

  it('reach the star and no other learner', async () => {
    const { id, path, star, fan, classmate } = await createQuestion();

    expect(await listIds(star, path)).toEqual([id]);
    expect(await listIds(fan, path)).toEqual([id]);
    expect(await listIds(classmate, path)).toEqual([]);
  });

  it('are refused without a seat', async () => {
    const { path } = await createQuestion();
    const outsider = await createFan(server);

    await outsider.api.put(`${path}/${randomUUID()}`).send({ text: 'Hello' }).expect(404);
  });

  it('are marked answered by their star only', async () => {
    const { id, path, star, fan } = await createQuestion();
    const markAnswered = (user: TestUser) =>
      user.api.put(`/studio/session-questions/${id}/answered`).send({ isAnswered: true });

    await markAnswered(await createStar(server)).expect(404);
    await markAnswered(star).expect(204);

    expect((await fan.api.get(path)).body.items).toMatchObject([{ isAnswered: true }]);
  });

  it('can be reported by their star only', async () => {
    const { id, star, fan, classmate } = await createQuestion();
    const { findContent } = learningSessionContentHandlers.session_question;

    expect(await findContent(server.context, id, star.id)).toMatchObject({ authorId: fan.id });
    expect(await findContent(server.context, id, classmate.id)).toBeUndefined();
  });
});
