import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createOpenQuiz, SOURCE } from '../../../test/quizzes.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff } from '../../../test/users.js';
import { users } from '../../db/schema/users.js';
import { AppError, requireFound } from '../../http/errors.js';
import { saveAnswer } from './answers.js';
import { resolveBoard } from './leaderboards/board.js';
import { listEntries } from './leaderboards/entries.js';
import { getRecord } from './record.js';
import { scoreQuiz } from './scoring.js';
import { correctQuiz, settleQuiz, voidQuiz } from './staff/results.js';

const server = await startTestServer();
const { context } = server;
const staff = await createStaff(server);
const playerIds = (await Promise.all([1, 2, 3, 4, 5].map(() => createFan(server)))).map(
  ({ id }) => id,
);

const START_AT = new Date('2031-03-01T00:00:00Z');
const END_AT = new Date('2031-05-01T00:00:00Z');
/** The week of Monday 31 March 2031 spans two seasons. */
const SCHEDULE = [
  { closesAt: '2031-03-28T18:00:00.000Z', week: 1, season: 1, all_time: 1 },
  { closesAt: '2031-03-30T23:59:59.999Z', week: 1, season: 1, all_time: 1 },
  { closesAt: '2031-03-31T00:00:00.000Z', week: 2, season: 1, all_time: 1 },
  { closesAt: '2031-04-01T00:00:00.000Z', week: 2, season: 2, all_time: 1 },
  { closesAt: '2031-04-08T12:00:00.000Z', week: 3, season: 2, all_time: 1 },
];

/** The reference model: only answers and results, from which everything is recomputed. */
interface ModelQuiz {
  id: string;
  schedule: (typeof SCHEDULE)[number];
  choices: Map<string, number>;
  /** `undefined` before a decision, `null` when void. */
  result?: number | null;
}

interface Model {
  quizzes: ModelQuiz[];
  bannedIds: Set<string>;
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    { arbitrary: fc.constant('answer'), weight: 5 },
    { arbitrary: fc.constantFrom('settle', 'correct'), weight: 4 },
    { arbitrary: fc.constantFrom('void', 'toggleBan', 'runJobs', 'scoreOnePeriod'), weight: 3 },
  ),
  quizIndex: fc.nat(SCHEDULE.length - 1),
  playerId: fc.constantFrom(...playerIds),
  choice: fc.nat(2),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const initialChoicesArbitrary = fc.array(fc.option(fc.nat(2)), {
  minLength: SCHEDULE.length * playerIds.length,
  maxLength: SCHEDULE.length * playerIds.length,
});

/** The model applies its own rules, so a wrongly accepted or refused step shows as a mismatch. */
async function ignoreRefusal(operation: Promise<void>): Promise<void> {
  await operation.catch((error: unknown) => {
    if (!(error instanceof AppError)) throw error;
  });
}

async function applyAnswer(quiz: ModelQuiz, playerId: string, choice: number) {
  const resumeAt = new Date();
  vi.setSystemTime(START_AT);
  const player = { id: playerId, role: 'fan' } as const;
  await ignoreRefusal(saveAnswer(context, player, quiz.id, { choice, revision: 1 }));
  if (quiz.result === undefined) quiz.choices.set(playerId, choice);
  vi.setSystemTime(resumeAt);
}

async function toggleBan({ bannedIds }: Model, playerId: string) {
  if (!bannedIds.delete(playerId)) bannedIds.add(playerId);
  const accountStatus = bannedIds.has(playerId) ? 'banned' : 'active';
  await server.db.update(users).set({ accountStatus }).where(eq(users.id, playerId));
}

async function applyStep(model: Model, { action, quizIndex, playerId, choice }: Step) {
  const quiz = requireFound(model.quizzes[quizIndex], `Quiz ${quizIndex}`);
  const input = { ...SOURCE, correctIndex: choice, reason: 'Amended.' };
  switch (action) {
    case 'answer':
      return applyAnswer(quiz, playerId, choice);
    case 'settle':
      if (quiz.result === undefined) quiz.result = choice;
      return ignoreRefusal(settleQuiz(context, staff.id, quiz.id, input));
    case 'correct':
      if (quiz.result !== undefined) quiz.result = choice;
      return ignoreRefusal(correctQuiz(context, staff.id, quiz.id, input));
    case 'void':
      quiz.result = null;
      return voidQuiz(context, staff.id, quiz.id, input.reason);
    case 'toggleBan':
      return toggleBan(model, playerId);
    case 'scoreOnePeriod':
      return scoreQuiz(context, { quizId: quiz.id, periodKey: 'all_time' });
    case 'runJobs':
      return server.runJobs();
  }
}

async function createModel(initialChoices: (number | null)[]): Promise<Model> {
  await server.db.execute(sql`update users set account_status = 'active'`);
  await server.db.execute(sql`truncate quizzes, quiz_scores, quiz_score_buckets cascade`);
  const quizzes: ModelQuiz[] = [];
  for (const [quizIndex, schedule] of SCHEDULE.entries()) {
    const closesAt = new Date(schedule.closesAt);
    const id = await createOpenQuiz(server, { opensAt: START_AT, closesAt });
    const quiz: ModelQuiz = { id, schedule, choices: new Map() };
    for (const [playerIndex, playerId] of playerIds.entries()) {
      const choice = initialChoices[quizIndex * playerIds.length + playerIndex];
      if (typeof choice === 'number') await applyAnswer(quiz, playerId, choice);
    }
    quizzes.push(quiz);
  }
  // Without its lock job a quiz accepts answers until a decision locks it.
  await server.db.execute(sql`delete from graphile_worker._private_jobs`);
  vi.setSystemTime(END_AT);
  return { quizzes, bannedIds: new Set() };
}

function listOutcomes(quizzes: ModelQuiz[], playerId: string): boolean[] {
  return quizzes
    .filter((quiz) => typeof quiz.result === 'number' && quiz.choices.has(playerId))
    .map((quiz) => quiz.choices.get(playerId) === quiz.result);
}

function computeBoard(quizzes: ModelQuiz[], bannedIds: Set<string>) {
  const scores = playerIds
    .filter((id) => !bannedIds.has(id))
    .map((id) => ({ id, outcomes: listOutcomes(quizzes, id) }))
    .map(({ id, outcomes }) => ({
      id,
      points: outcomes.filter(Boolean).length * 10,
      answeredCount: outcomes.length,
    }))
    .filter(({ points }) => points > 0);
  return scores
    .map((score) => ({
      ...score,
      rank: scores.filter(({ points }) => points > score.points).length + 1,
    }))
    .sort((left, right) => right.points - left.points || (left.id < right.id ? 1 : -1));
}

async function assertBoardsMatch({ quizzes, bannedIds }: Model) {
  for (const period of ['week', 'season', 'all_time'] as const) {
    for (const [periodNumber, at] of new Map(SCHEDULE.map((row) => [row[period], row.closesAt]))) {
      const board = await resolveBoard(context, staff.id, { period, at });
      const { items } = await listEntries(context, staff.id, board, { limit: 50 });
      const periodQuizzes = quizzes.filter((quiz) => quiz.schedule[period] === periodNumber);
      expect(items).toMatchObject(computeBoard(periodQuizzes, bannedIds));
    }
  }
}

async function assertRecordsMatch({ quizzes }: Model) {
  for (const playerId of playerIds) {
    const outcomes = listOutcomes(quizzes, playerId);
    const runLengths = outcomes
      .map(Number)
      .join('')
      .split('0')
      .map((run) => run.length);
    expect(await getRecord(context, playerId)).toMatchObject({
      points: outcomes.filter(Boolean).length * 10,
      streak: { current: runLengths.at(-1), best: Math.max(...runLengths) },
    });
  }
}

it('keeps every score, rank and streak equal to a recomputation from the answers', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 50, size: 'max' });
  await fc.assert(
    fc.asyncProperty(initialChoicesArbitrary, stepsArbitrary, async (initialChoices, steps) => {
      const model = await createModel(initialChoices);
      for (const step of steps) await applyStep(model, step);
      await server.runJobs();

      await assertBoardsMatch(model);
      await assertRecordsMatch(model);
    }),
    { seed: 20270111, numRuns: 25 },
  );
}, 300_000);
