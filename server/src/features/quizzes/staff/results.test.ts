import { describe, expect, it } from 'vitest';
import {
  createLockedQuiz,
  createOpenQuiz,
  createSettledQuiz,
  fetchQuiz,
  fetchStanding,
  joinQuizzesChannel,
  listNotificationTypes,
  sendAnswer,
  sendCorrection,
  sendSettlement,
  sendVoid,
  SOURCE,
} from '../../../../test/quizzes.js';
import { startTestServer } from '../../../../test/server.js';
import { createFan, createStaff, type TestUser } from '../../../../test/users.js';
import { DAY_MS, SECOND_MS } from '../../../lib/time.js';

const server = await startTestServer();
const staff = await createStaff(server);

/** A settled quiz with one player on each of its three options. */
async function createRound() {
  const winner = await createFan(server);
  const loser = await createFan(server);
  const bystander = await createFan(server);
  const quizId = await createSettledQuiz(server, staff, [
    [winner, 0],
    [loser, 1],
    [bystander, 2],
  ]);
  await server.advanceTime(SECOND_MS);
  return { quizId, winner, loser, bystander };
}

const sendDispute = (player: TestUser, quizId: string) =>
  player.api.put(`/quizzes/${quizId}/dispute`).send({ reason: 'The report says it was a draw.' });

async function listAttentionIds(): Promise<string[]> {
  const response = await staff.api.get('/staff/quizzes?queue=attention&limit=50').expect(200);
  return response.body.items.map((quiz: { id: string }) => quiz.id);
}

describe('settling a quiz', () => {
  it('gives one answer and 10 points for five submissions and two settlements', async () => {
    const fan = await createFan(server);
    const quizId = await createOpenQuiz(server);
    await Promise.all([1, 2, 3, 4, 5].map(() => sendAnswer(fan, quizId, 1).expect(204)));
    await server.advanceTime(DAY_MS);

    await Promise.all([1, 2].map(() => sendSettlement(staff, quizId, 1).expect(204)));
    await server.runJobs();

    expect(await fetchQuiz(fan, quizId)).toMatchObject({ answerCount: 1, myPoints: 10 });
    expect((await fetchStanding(fan)).me.points).toBe(10);
    expect(await listNotificationTypes(fan)).toEqual(['quizzes.won']);
  });

  it('broadcasts the result before any job has run', async () => {
    const fan = await createFan(server);
    const quizId = await createLockedQuiz(server, [[fan, 2]]);
    const socket = await joinQuizzesChannel(server, fan);

    await sendSettlement(staff, quizId, 2).expect(204);

    expect(await socket.waitForEvent('quiz_settled')).toMatchObject({
      quizId,
      answerDistribution: [0, 0, 1],
      result: { correctIndex: 2, ...SOURCE },
    });
  });

  it('refuses a second settlement with another option', async () => {
    const { quizId } = await createRound();

    expect((await sendSettlement(staff, quizId, 1)).body.code).toBe('quiz_already_settled');
  });

  it('refuses to settle an open quiz', async () => {
    await sendSettlement(staff, await createOpenQuiz(server), 0).expect(409);
  });

  it.each([
    ['a blank source', { correctIndex: 0, sourceName: '  ' }],
    ['a link that is not HTTP', { correctIndex: 0, ...SOURCE, sourceUrl: 'javascript:alert(1)' }],
    ['an option that does not exist', { correctIndex: 3, ...SOURCE }],
  ])('refuses %s', async (_description, body) => {
    const quizId = await createLockedQuiz(server);

    await staff.api.post(`/staff/quizzes/${quizId}/settle`).send(body).expect(400);
  });

  it('sends a neutral notification to a player who hides results', async () => {
    const fan = await createFan(server);
    await fan.api.put('/quiz-preferences').send({ hideQuizResults: true, remindersEnabled: false });

    await createSettledQuiz(server, staff, [[fan, 0]]);

    expect(await listNotificationTypes(fan)).toEqual(['quizzes.resultHidden']);
  });

  it('flags a locked quiz for staff until it is settled', async () => {
    const quizId = await createLockedQuiz(server);
    expect(await listAttentionIds()).toContain(quizId);

    await sendSettlement(staff, quizId, 0).expect(204);

    expect(await listAttentionIds()).not.toContain(quizId);
  });
});

describe('correcting and voiding', () => {
  it('tells only the players who gain or lose points by a correction', async () => {
    const { quizId, winner, loser, bystander } = await createRound();

    await sendCorrection(staff, quizId, 1).expect(204);
    await server.runJobs();

    expect(await Promise.all([winner, loser, bystander].map(listNotificationTypes))).toEqual([
      ['quizzes.won', 'quizzes.correctionLost'],
      ['quizzes.lost', 'quizzes.correctionWon'],
      ['quizzes.lost'],
    ]);
  });

  it('keeps a correction and its reason in the public history', async () => {
    const { quizId } = await createRound();

    await sendCorrection(staff, quizId, 1).expect(204);

    expect((await fetchQuiz(await createFan(server), quizId)).history).toMatchObject([
      { kind: 'settled', correctIndex: 0 },
      { kind: 'corrected', previousIndex: 0, correctIndex: 1, reason: 'The report was amended.' },
    ]);
  });

  it('takes back the points of a voided quiz', async () => {
    const { quizId, winner } = await createRound();

    await sendVoid(staff, quizId).expect(204);
    await server.runJobs();

    expect((await fetchStanding(winner)).me).toBeNull();
  });

  it('closes an open quiz that is voided, and tells its players', async () => {
    const fan = await createFan(server);
    const quizId = await createOpenQuiz(server);
    await sendAnswer(fan, quizId, 0).expect(204);

    await sendVoid(staff, quizId).expect(204);
    await server.runJobs();

    await sendAnswer(fan, quizId, 1).expect(409);
    expect(await listNotificationTypes(fan)).toEqual(['quizzes.voided']);
  });
});

describe('disputes', () => {
  it('reaches the staff queue once when sent twice', async () => {
    const { quizId, loser } = await createRound();

    await sendDispute(loser, quizId).expect(204);
    await sendDispute(loser, quizId).expect(204);

    const { items } = (await staff.api.get(`/staff/quizzes/${quizId}/disputes`)).body;
    expect(items).toMatchObject([{ user: { id: loser.id }, choice: 1 }]);
    expect(await listAttentionIds()).toContain(quizId);
  });

  it('is not shown to another player', async () => {
    const { quizId, loser, bystander } = await createRound();

    await sendDispute(loser, quizId).expect(204);

    expect((await fetchQuiz(bystander, quizId)).myDispute).toBeNull();
  });

  it('is refused from someone who did not answer', async () => {
    const { quizId } = await createRound();

    await sendDispute(await createFan(server), quizId).expect(403);
  });

  it('is accepted by a correction', async () => {
    const { quizId, loser } = await createRound();
    await sendDispute(loser, quizId).expect(204);

    await sendCorrection(staff, quizId, 1).expect(204);

    expect(await listNotificationTypes(loser)).toContain('quizzes.disputeAccepted');
    expect(await listAttentionIds()).not.toContain(quizId);
  });

  it('shows the player the reply to a dismissed dispute', async () => {
    const { quizId, loser } = await createRound();
    await sendDispute(loser, quizId).expect(204);
    const reply = 'Extra time does not count.';

    await staff.api.post(`/staff/quizzes/${quizId}/disputes/dismiss`).send({ reply }).expect(204);

    expect((await fetchQuiz(loser, quizId)).myDispute).toEqual({ status: 'dismissed', reply });
  });
});
