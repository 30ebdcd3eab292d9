import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMedia } from '../../../../test/media.js';
import {
  createLockedQuiz,
  createOpenQuiz,
  fetchQuiz,
  listNotificationTypes,
  sendAnswer,
  sendClose,
} from '../../../../test/quizzes.js';
import { startTestServer } from '../../../../test/server.js';
import { createFan, createStaff, createStar } from '../../../../test/users.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../../lib/time.js';
import type { QuizInput } from './schemas.js';

const server = await startTestServer();
const staff = await createStaff(server);
const fan = await createFan(server);

const getTimeIn = (durationMs: number) => addMilliseconds(new Date(), durationMs).toISOString();
const DEFAULT_INPUT: QuizInput = {
  field: 'music',
  question: 'Which song opens the tour?',
  options: ['Night Drive', 'Paper Moon'],
  resolutionCriteria: 'The official set list.',
  featuredStarId: null,
  coverMediaId: null,
  opensAt: null,
  closesAt: getTimeIn(DAY_MS),
  isDraft: false,
};

const sendQuiz = (quizId: string, overrides: Partial<QuizInput> = {}) =>
  staff.api.put(`/staff/quizzes/${quizId}`).send({ ...DEFAULT_INPUT, ...overrides });

async function saveNewQuiz(overrides?: Partial<QuizInput>) {
  const quizId = randomUUID();
  await sendQuiz(quizId, overrides).expect(204);
  return quizId;
}

describe('editing a quiz', () => {
  it('opens a scheduled quiz at opensAt', async () => {
    const quizId = await saveNewQuiz({ opensAt: getTimeIn(HOUR_MS) });
    await fan.api.get(`/quizzes/${quizId}`).expect(404);

    await server.advanceTime(HOUR_MS);

    expect((await fetchQuiz(fan, quizId)).status).toBe('open');
  });

  it.each([
    ['one option', { options: ['Yes'] }],
    ['seven options', { options: [...'ABCDEFG'] }],
    ['options that differ only in case and spaces', { options: ['Night Drive', ' night  drive'] }],
    ['a closesAt in the past', { closesAt: getTimeIn(-HOUR_MS) }],
    ['an opensAt after closesAt', { opensAt: getTimeIn(2 * DAY_MS) }],
    ['a featured user who is not a star', { featuredStarId: fan.id }],
  ])('refuses %s', async (_description, overrides) => {
    await sendQuiz(randomUUID(), overrides).expect(400);
  });

  it('increments the revision when the wording changes before the first answer', async () => {
    const quizId = await saveNewQuiz();

    await sendQuiz(quizId, { question: 'Which song closes the tour?' }).expect(204);

    expect((await fetchQuiz(fan, quizId)).revision).toBe(2);
  });

  it.each([
    ['question', { question: 'Which song closes the tour?' }],
    ['options', { options: ['Paper Moon', 'Night Drive'] }],
    ['resolution criteria', { resolutionCriteria: 'A fan recording.' }],
  ])('refuses an edit of the %s after the first answer', async (_description, overrides) => {
    const quizId = await saveNewQuiz();
    await sendAnswer(fan, quizId, 0).expect(204);

    const response = await sendQuiz(quizId, overrides).expect(409);

    expect(response.body.code).toBe('quiz_wording_frozen');
  });

  it('records a new closesAt of an open quiz in its history', async () => {
    const quizId = await saveNewQuiz();
    await sendAnswer(fan, quizId, 0).expect(204);
    const closesAt = getTimeIn(2 * DAY_MS);

    await sendQuiz(quizId, { closesAt }).expect(204);

    expect((await fetchQuiz(fan, quizId)).history).toMatchObject([
      { kind: 'rescheduled', closesAt },
    ]);
  });

  it('refuses to reopen a locked quiz', async () => {
    await sendQuiz(await createLockedQuiz(server)).expect(409);
  });

  it('notifies the featured star once', async () => {
    const star = await createStar(server);
    const quizId = await saveNewQuiz({ featuredStarId: star.id });

    await sendQuiz(quizId, { featuredStarId: star.id }).expect(204);

    expect(await listNotificationTypes(star)).toEqual(['quizzes.featured']);
  });

  it('withholds a cover that has not passed the automated check', async () => {
    const coverMediaId = await createMedia(server, staff.id, 'cover', { status: 'processing' });

    expect((await fetchQuiz(fan, await saveNewQuiz({ coverMediaId }))).cover).toBeNull();
  });

  it('duplicates a quiz as an unanswered draft with the same cover', async () => {
    const coverMediaId = await createMedia(server, staff.id, 'cover');
    const sourceId = await saveNewQuiz({ coverMediaId });
    await sendAnswer(fan, sourceId, 0).expect(204);
    const id = randomUUID();

    await staff.api.post(`/staff/quizzes/${sourceId}/duplicates`).send({ id }).expect(204);

    expect(await fetchQuiz(staff, id)).toMatchObject({
      status: 'draft',
      options: DEFAULT_INPUT.options,
      cover: { id: coverMediaId },
      answerCount: 0,
    });
  });

  it('deletes a draft but not an open quiz', async () => {
    await staff.api.delete(`/staff/quizzes/${await saveNewQuiz({ isDraft: true })}`).expect(204);
    await staff.api.delete(`/staff/quizzes/${await saveNewQuiz()}`).expect(409);
  });
});

describe('closing a quiz', () => {
  /** Three fans answer around `startedAt`: one before it, one on both sides, one after it. */
  async function createQuizWithLateAnswers() {
    const quizId = await createOpenQuiz(server);
    const early = await createFan(server);
    const changing = await createFan(server);
    const late = await createFan(server);
    await sendAnswer(early, quizId, 0).expect(204);
    await sendAnswer(changing, quizId, 0).expect(204);
    await sendAnswer(changing, quizId, 1).expect(204);
    const startedAt = addMilliseconds(new Date(), MINUTE_MS);
    await server.advanceTime(2 * MINUTE_MS);
    await sendAnswer(changing, quizId, 0).expect(204);
    await sendAnswer(changing, quizId, 2).expect(204);
    await sendAnswer(late, quizId, 2).expect(204);
    return { quizId, startedAt, early, changing, late };
  }

  it('refuses answers after an early close', async () => {
    const quizId = await createOpenQuiz(server);

    await sendClose(staff, quizId).expect(204);

    await sendAnswer(fan, quizId, 0).expect(409);
  });

  it('previews how many answers a retroactive close reverts and removes', async () => {
    const { quizId, startedAt } = await createQuizWithLateAnswers();

    const response = await staff.api
      .get(`/staff/quizzes/${quizId}/close-impact`)
      .query({ closesAt: startedAt.toISOString() });

    expect(response.body).toEqual({ revertedCount: 1, removedCount: 1 });
  });

  it('counts the answers that were in force at a retroactive closesAt', async () => {
    const { quizId, startedAt, changing } = await createQuizWithLateAnswers();
    await server.advanceTime(DAY_MS);

    await sendClose(staff, quizId, startedAt).expect(204);
    await server.runJobs();

    expect(await fetchQuiz(changing, quizId)).toMatchObject({
      myChoice: 1,
      answerDistribution: [1, 1, 0],
      history: [{ kind: 'closed_retroactively', reason: 'Play began early.' }],
    });
  });

  it('notifies only the players whose answer a retroactive close changed', async () => {
    const { quizId, startedAt, early, changing, late } = await createQuizWithLateAnswers();

    await sendClose(staff, quizId, startedAt).expect(204);
    await server.runJobs();

    expect(await Promise.all([early, changing, late].map(listNotificationTypes))).toEqual([
      [],
      ['quizzes.answerReverted'],
      ['quizzes.answerRemoved'],
    ]);
  });

  it('refuses a retroactive closesAt in the future', async () => {
    const closesAt = addMilliseconds(new Date(), HOUR_MS);

    await sendClose(staff, await createOpenQuiz(server), closesAt).expect(400);
  });
});
