import { createQuiz, type QuizOverrides } from '../dev/quiz-factories.js';
import { quizAnswers } from '../src/db/schema/quizzes.js';
import { QUIZZES_CHANNEL_ID } from '../src/features/quizzes/events.js';
import { addMilliseconds, MINUTE_MS } from '../src/lib/time.js';
import type { TestServer } from './server.js';
import { connectSocket } from './socket.js';
import type { TestUser } from './users.js';

export const SOURCE = { sourceName: 'Official match report' };

export type PlayerChoices = [player: { id: string }, choice: number][];

export const createOpenQuiz = (server: TestServer, overrides?: QuizOverrides) =>
  createQuiz(server.context, overrides);

/** A quiz that is past `closesAt`, with answers from before that time. */
export async function createLockedQuiz(
  server: TestServer,
  choices: PlayerChoices = [],
  { closesAt = addMilliseconds(new Date(), -1), ...overrides }: QuizOverrides = {},
) {
  const quizId = await createQuiz(server.context, { ...overrides, closesAt });
  const answeredAt = addMilliseconds(closesAt, -MINUTE_MS);
  const rows = choices.map(([player, choice]) => ({
    quizId,
    userId: player.id,
    choice,
    answeredAt,
  }));
  if (rows.length > 0) await server.db.insert(quizAnswers).values(rows);
  await server.runJobs();
  return quizId;
}

/** A fully scored quiz whose correct option is 0. */
export async function createSettledQuiz(
  server: TestServer,
  staff: TestUser,
  choices: PlayerChoices,
  overrides?: QuizOverrides,
) {
  const quizId = await createLockedQuiz(server, choices, overrides);
  await sendSettlement(staff, quizId, 0).expect(204);
  await server.runJobs();
  return quizId;
}

export const sendAnswer = (player: TestUser, quizId: string, choice: number) =>
  player.api.put(`/quizzes/${quizId}/answer`).send({ choice, revision: 1 });

export const sendSettlement = (staff: TestUser, quizId: string, correctIndex: number) =>
  staff.api.post(`/staff/quizzes/${quizId}/settle`).send({ ...SOURCE, correctIndex });

export const sendCorrection = (staff: TestUser, quizId: string, correctIndex: number) =>
  staff.api
    .post(`/staff/quizzes/${quizId}/correct`)
    .send({ ...SOURCE, correctIndex, reason: 'The report was amended.' });

export const sendVoid = (staff: TestUser, quizId: string) =>
  staff.api.post(`/staff/quizzes/${quizId}/void`).send({ reason: 'The match was abandoned.' });

export const sendClose = (staff: TestUser, quizId: string, closesAt?: Date) =>
  staff.api.post(`/staff/quizzes/${quizId}/close`).send({ closesAt, reason: 'Play began early.' });

export async function fetchQuiz(viewer: TestUser, quizId: string) {
  return (await viewer.api.get(`/quizzes/${quizId}`).expect(200)).body;
}

export async function fetchRecord(player: TestUser) {
  return (await player.api.get('/quiz-record').expect(200)).body;
}

export async function fetchStanding(player: TestUser, query: object = { period: 'all_time' }) {
  return (await player.api.get('/quiz-leaderboard/standing').query(query).expect(200)).body;
}

/** Oldest first. */
export async function listNotificationTypes(user: TestUser): Promise<string[]> {
  const { items } = (await user.api.get('/notifications').expect(200)).body;
  return items.map((item: { type: string }) => item.type).reverse();
}

export async function joinQuizzesChannel(server: TestServer, user: TestUser) {
  const socket = await connectSocket(server, user);
  await socket.joinChannel(`quizzes:${QUIZZES_CHANNEL_ID}`);
  return socket;
}
