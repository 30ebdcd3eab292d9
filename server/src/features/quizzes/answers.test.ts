import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  createLockedQuiz,
  createOpenQuiz,
  fetchQuiz,
  joinQuizzesChannel,
  sendAnswer,
  sendClose,
} from '../../../test/quizzes.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, createStar, type TestUser } from '../../../test/users.js';
import { quizAnswers } from '../../db/schema/quizzes.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time.js';
import { MAX_ANSWER_CHANGE_COUNT, writeAnswer } from './answer-writer.js';
import { finalizeAnswers } from './lock.js';
import { runQuizTransaction } from './rows.js';

const server = await startTestServer();
const staff = await createStaff(server);
const fan = await createFan(server);
const otherFan = await createFan(server);

const countAnswers = (quizId: string) =>
  server.db.$count(quizAnswers, eq(quizAnswers.quizId, quizId));

const sendStarAnswer = (star: TestUser, quizId: string, comment = 'Trust the left foot.') =>
  star.api.put(`/studio/quizzes/${quizId}/answer`).send({ choice: 2, revision: 1, comment });

describe('answering', () => {
  it('keeps the last choice', async () => {
    const quizId = await createOpenQuiz(server);

    await sendAnswer(fan, quizId, 0).expect(204);
    await sendAnswer(fan, quizId, 2).expect(204);

    expect(await fetchQuiz(fan, quizId)).toMatchObject({ myChoice: 2, answerCount: 1 });
  });

  it('applies concurrent answers in order, and refuses only the invalid one', async () => {
    const quizId = await createOpenQuiz(server);
    const writeChoice = (player: TestUser, choice: number) =>
      writeAnswer(server.db, quizId, {
        userId: player.id,
        choice,
        revision: 1,
        answeredAt: new Date(),
      });

    const results = await Promise.all([
      writeChoice(fan, 0),
      writeChoice(fan, 1),
      writeChoice(otherFan, 5),
      writeChoice(fan, 2),
    ]);

    expect(results.map(Boolean)).toEqual([true, true, false, true]);
    expect(await fetchQuiz(fan, quizId)).toMatchObject({ myChoice: 2, answerCount: 1 });
  });

  it("does not show a player another player's choice", async () => {
    const quizId = await createOpenQuiz(server);
    await sendAnswer(fan, quizId, 1).expect(204);

    expect((await fetchQuiz(otherFan, quizId)).myChoice).toBeNull();
  });

  it('refuses an answer at closesAt, before the lock job has run', async () => {
    const closesAt = addMilliseconds(new Date(), HOUR_MS);
    const quizId = await createOpenQuiz(server, { closesAt });
    vi.setSystemTime(closesAt);

    const response = await sendAnswer(fan, quizId, 0).expect(409);

    expect(response.body.code).toBe('quiz_locked');
  });

  it('confirms a retry after the lock of an answer that was stored', async () => {
    const quizId = await createLockedQuiz(server, [[fan, 1]]);

    await sendAnswer(fan, quizId, 1).expect(204);
    await sendAnswer(fan, quizId, 2).expect(409);
  });

  it('refuses a choice that is not an option', async () => {
    await sendAnswer(fan, await createOpenQuiz(server), 3).expect(400);
  });

  it('refuses an answer to wording that has since changed', async () => {
    const quizId = await createOpenQuiz(server, { revision: 2 });

    expect((await sendAnswer(fan, quizId, 0).expect(409)).body.code).toBe('quiz_changed');
  });

  it.each([
    ['draft', { state: 'draft' }],
    ['scheduled', { opensAt: addMilliseconds(new Date(), HOUR_MS) }],
  ] as const)('treats a %s quiz as missing', async (_status, overrides) => {
    const quizId = await createOpenQuiz(server, overrides);

    await sendAnswer(fan, quizId, 0).expect(404);
    await fan.api.get(`/quizzes/${quizId}`).expect(404);
  });

  it('refuses staff and the featured star', async () => {
    const star = await createStar(server);
    const quizId = await createOpenQuiz(server, { featuredStarId: star.id });

    await sendAnswer(staff, quizId, 0).expect(403);
    await sendAnswer(star, quizId, 0).expect(403);
  });

  it('limits how often an answer changes', async () => {
    const quizId = await createOpenQuiz(server);
    const entry = { choice: 1, answeredAt: new Date().toISOString() };
    const previousAnswers = Array.from({ length: MAX_ANSWER_CHANGE_COUNT }, () => entry);
    await server.db
      .insert(quizAnswers)
      .values({ quizId, userId: fan.id, choice: 0, previousAnswers });

    expect((await sendAnswer(fan, quizId, 1).expect(429)).body.code).toBe('quiz_change_limit');
  });

  it('points to the unanswered quiz that closes first', async () => {
    const player = await createFan(server);
    const [firstId = '', secondId = '', thirdId] = await Promise.all(
      [10, 11, 12].map((minutes) =>
        createOpenQuiz(server, { closesAt: addMilliseconds(new Date(), minutes * 60_000) }),
      ),
    );
    await sendAnswer(player, secondId, 0).expect(204);

    expect((await fetchQuiz(player, firstId)).nextQuizId).toBe(thirdId);
  });

  it('lists the open quizzes of a field, the next to close first', async () => {
    const createCookingQuiz = (durationMs: number) =>
      createOpenQuiz(server, {
        field: 'cooking',
        closesAt: addMilliseconds(new Date(), durationMs),
      });
    const laterId = await createCookingQuiz(2 * HOUR_MS);
    const soonerId = await createCookingQuiz(HOUR_MS);
    await createCookingQuiz(-HOUR_MS);

    const { items } = (await fan.api.get('/quizzes?status=open&field=cooking').expect(200)).body;

    expect(items).toMatchObject([{ id: soonerId }, { id: laterId }]);
  });
});

describe('the lock', () => {
  it('withholds the distribution and the star answer from players and staff', async () => {
    const star = await createStar(server);
    const quizId = await createOpenQuiz(server, { featuredStarId: star.id });
    await sendAnswer(fan, quizId, 0).expect(204);
    await sendStarAnswer(star, quizId).expect(204);

    const withheld = { answerDistribution: null, starAnswer: null };
    expect(await fetchQuiz(fan, quizId)).toMatchObject(withheld);
    expect((await staff.api.get(`/staff/quizzes/${quizId}`)).body).toMatchObject(withheld);
  });

  it('broadcasts the distribution at closesAt', async () => {
    const quizId = await createOpenQuiz(server);
    await sendAnswer(fan, quizId, 0).expect(204);
    await sendAnswer(otherFan, quizId, 2).expect(204);
    const socket = await joinQuizzesChannel(server, fan);

    await server.advanceTime(DAY_MS);

    const event = await socket.waitForEvent((event) => event.quizId === quizId);
    expect(event).toMatchObject({ type: 'quiz_locked', answerDistribution: [1, 0, 1] });
  });

  it('reveals the star answer without counting it', async () => {
    const star = await createStar(server);
    const quizId = await createOpenQuiz(server, { featuredStarId: star.id });
    await sendStarAnswer(star, quizId).expect(204);

    await server.advanceTime(DAY_MS);

    expect(await fetchQuiz(fan, quizId)).toMatchObject({
      starAnswer: { choice: 2, comment: 'Trust the left foot.' },
      answerDistribution: [0, 0, 0],
    });
  });

  it('hides a reported star comment from the reporter only', async () => {
    const star = await createStar(server);
    const quizId = await createOpenQuiz(server, { featuredStarId: star.id });
    await sendStarAnswer(star, quizId).expect(204);
    await server.advanceTime(DAY_MS);
    const targetId = (await fetchQuiz(fan, quizId)).starAnswer.id;

    const report = { targetType: 'quiz', targetId, category: 'other' };
    expect((await fan.api.post('/reports').send(report)).ok).toBe(true);

    expect((await fetchQuiz(fan, quizId)).starAnswer.comment).toBe('');
    expect((await fetchQuiz(otherFan, quizId)).starAnswer.comment).not.toBe('');
  });

  it('refuses a star answer from a star who is not featured', async () => {
    const quizId = await createOpenQuiz(server, { featuredStarId: (await createStar(server)).id });

    await sendStarAnswer(await createStar(server), quizId).expect(404);
  });

  it('refuses a star answer after closesAt', async () => {
    const star = await createStar(server);
    const quizId = await createLockedQuiz(server, [], { featuredStarId: star.id });

    await sendStarAnswer(star, quizId).expect(409);
  });

  it('refuses an answer that passed the time check while the lock was being taken', async () => {
    const quizId = await createOpenQuiz(server);
    const waitingLocks = sql`select from pg_locks where locktype = 'advisory' and not granted
      and database = (select oid from pg_database where datname = current_database())`;

    const { pendingStatus } = await runQuizTransaction(
      server.context,
      quizId,
      async (context, quiz) => {
        const pendingStatus = sendAnswer(fan, quizId, 0).then((response) => response.status);
        await expect.poll(async () => (await server.db.execute(waitingLocks)).rowCount).toBe(1);
        await finalizeAnswers(context, quiz);
        return { pendingStatus };
      },
    );

    expect(await pendingStatus).toBe(409);
    expect(await countAnswers(quizId)).toBe(0);
  });

  it('counts exactly the accepted answers when many race the lock', async () => {
    const players = await Promise.all(Array.from({ length: 40 }, () => createFan(server)));
    const quizId = await createOpenQuiz(server);
    const sendStatus = async (player: TestUser) => (await sendAnswer(player, quizId, 1)).status;

    const earlyStatuses = players.slice(0, 20).map(sendStatus);
    await Promise.race(earlyStatuses);
    const locking = sendClose(staff, quizId).then(() => server.runJobs());
    const statuses = await Promise.all([...earlyStatuses, ...players.slice(20).map(sendStatus)]);
    await locking;

    const acceptedCount = statuses.filter((status) => status === 204).length;
    expect(statuses.filter((status) => status !== 204 && status !== 409)).toEqual([]);
    expect((await fetchQuiz(fan, quizId)).answerDistribution).toEqual([0, acceptedCount, 0]);
    expect(await countAnswers(quizId)).toBe(acceptedCount);
  });
});
