import { createHash, randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { fanGroups, groupMembers } from '../../src/db/schema/fan-groups.js';
import { quizAnswers, quizEvents, quizStarAnswers } from '../../src/db/schema/quizzes.js';
import { users } from '../../src/db/schema/users.js';
import { createDispute } from '../../src/features/quizzes/disputes.js';
import { finalizeAnswers } from '../../src/features/quizzes/lock.js';
import { getPeriod } from '../../src/features/quizzes/periods.js';
import { getQuizRow, updateQuizRow } from '../../src/features/quizzes/rows.js';
import { scheduleScoring } from '../../src/features/quizzes/scoring.js';
import { toSearchName } from '../../src/features/users/search-name.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import { createQuiz, type QuizOverrides } from '../quiz-factories.js';
import { createArtworkMedia } from './artwork.js';
import type { People } from './people.js';
import {
  DRAFT_QUIZ,
  EARLIER_QUIZZES,
  PRESENT_WEEK_QUIZZES,
  UNDECIDED_QUIZZES,
  type DemoQuiz,
} from './quiz-content.js';
import type { SeedStep } from './types.js';

const FIRST_NAMES = 'Hana Omar Lucy Mateo Priya Jonas Aiko Femi Clara Yusuf Elin Marco'.split(' ');
const LAST_NAMES = 'Sato Bakr Wells Ortiz Nair Falk Moreau Adeyemi'.split(' ');

/** One character per settled quiz, oldest first: 1 is a correct answer, 0 a wrong one. */
const FAN_OUTCOMES: Record<keyof People['fans'], string> = {
  niamh: '0111111001001111',
  ruth: '1011010111111111',
  tomas: '1101100111101111',
  kofi: '0110101011111110',
  ines: '1001110011011101',
  rex: '0101001111110110',
};

interface Seeder {
  context: AppContext;
  people: People;
  playerIds: string[];
}

/** A stable number in [0, 1), so that every seeded database has the same standings. */
const hashToFraction = (key: string) =>
  createHash('sha256').update(key).digest().readUInt16BE() / 65_536;

async function seedPlayers({ db }: AppContext, people: People): Promise<string[]> {
  const players = LAST_NAMES.flatMap((_, offset) =>
    FIRST_NAMES.map((firstName, index) => {
      const displayName = `${firstName} ${LAST_NAMES[(index + offset) % LAST_NAMES.length]}`;
      return { id: randomUUID(), displayName, searchName: toSearchName(displayName) };
    }),
  );
  const createdAt = addMilliseconds(new Date(), -90 * DAY_MS);
  await db
    .insert(users)
    .values(players.map((player) => ({ ...player, birthDate: '1996-03-02', createdAt })));

  const groupIds = Object.values(people.stars).slice(0, 6);
  for (const [groupIndex, groupId] of groupIds.entries()) {
    const members = players.filter((_, index) => index % groupIds.length === groupIndex);
    await db.insert(fanGroups).values({ id: groupId }).onConflictDoNothing();
    await db
      .insert(groupMembers)
      .values(members.map(({ id }) => ({ groupId, userId: id, joinedAt: createdAt })));
    await db
      .update(fanGroups)
      .set({ memberCount: sql`${fanGroups.memberCount} + ${members.length}` })
      .where(eq(fanGroups.id, groupId));
  }
  return players.map(({ id }) => id);
}

async function seedQuiz({ context, people }: Seeder, demo: DemoQuiz, overrides: QuizOverrides) {
  const id = randomUUID();
  const { field, question, options, star } = demo;
  await createQuiz(context, {
    id,
    field,
    question,
    options,
    resolutionCriteria: `We go by this source: ${demo.source}. If the event is called off, the quiz is void.`,
    featuredStarId: star && people.stars[star.name],
    coverMediaId: await createArtworkMedia(context, demo.artwork, {
      ownerId: people.staff.jo,
      purpose: 'cover',
      targetType: 'quiz',
      targetId: id,
    }),
    ...overrides,
  });
  const quiz = await getQuizRow(context, id);
  if (star?.choice !== undefined) {
    await context.db.insert(quizStarAnswers).values({
      quizId: id,
      starId: people.stars[star.name],
      choice: star.choice,
      comment: star.comment ?? '',
      visibility: 'visible',
      answeredAt: quiz.opensAt,
    });
  }
  return quiz;
}

async function seedAnswers(
  { context, playerIds }: Seeder,
  quiz: Awaited<ReturnType<typeof seedQuiz>>,
  fanChoices: { userId: string; choice: number }[],
) {
  const playerChoices = playerIds.flatMap((userId, index) => {
    const drawFraction = (salt: string) => hashToFraction(`${quiz.question}:${index}:${salt}`);
    // The mean of two draws favors the middle options, as a crowd does.
    const fraction = (drawFraction('first') + drawFraction('second')) / 2;
    return drawFraction('plays') < 0.8
      ? [{ userId, choice: Math.floor(fraction * quiz.options.length) }]
      : [];
  });
  const answeredAt = addMilliseconds(quiz.opensAt, HOUR_MS);
  await context.db
    .insert(quizAnswers)
    .values(
      [...fanChoices, ...playerChoices].map((row) => ({ ...row, quizId: quiz.id, answeredAt })),
    );
}

async function seedSettledQuiz(seeder: Seeder, demo: DemoQuiz, quizIndex: number, closesAt: Date) {
  const { context, people } = seeder;
  const { correctIndex = 0, resultSummary = null, source: sourceName } = demo;
  const quiz = await seedQuiz(seeder, demo, { closesAt });
  const outcomes = new Map(Object.entries(FAN_OUTCOMES));
  const fanChoices = Object.entries(people.fans).map(([name, userId]) => {
    const isCorrect = outcomes.get(name)?.[quizIndex] === '1';
    return { userId, choice: isCorrect ? correctIndex : (correctIndex + 1) % demo.options.length };
  });
  await seedAnswers(seeder, quiz, fanChoices);
  await finalizeAnswers(context, quiz);
  const result = { correctIndex, sourceName };
  await updateQuizRow(context, quiz.id, {
    ...result,
    state: 'settled',
    resultSummary,
    sourceUrl: 'https://results.example/latest',
  });
  await context.db
    .insert(quizEvents)
    .values({ ...result, quizId: quiz.id, kind: 'settled', createdAt: closesAt });
  await scheduleScoring(context, quiz);
  return quiz.id;
}

/** Returns the id of the latest one. */
async function seedSettledQuizzes(seeder: Seeder): Promise<string> {
  const now = new Date();
  const weekStartAt = getPeriod('week', now).startAt ?? now;
  const intervalMs = (now.getTime() - weekStartAt.getTime()) / (PRESENT_WEEK_QUIZZES.length + 1);
  let quizId = '';
  for (const [index, demo] of [...EARLIER_QUIZZES, ...PRESENT_WEEK_QUIZZES].entries()) {
    const position = index - EARLIER_QUIZZES.length;
    const offsetMs = position < 0 ? position * 30 * HOUR_MS : (position + 1) * intervalMs;
    quizId = await seedSettledQuiz(seeder, demo, index, addMilliseconds(weekStartAt, offsetMs));
  }
  return quizId;
}

export const seedQuizzes: SeedStep = async (context, people) => {
  const seeder = { context, people, playerIds: await seedPlayers(context, people) };
  const latestQuizId = await seedSettledQuizzes(seeder);
  const reason = 'Nina’s shot went in off a defender. Shouldn’t that count as an own goal?';
  await createDispute(context, people.fans.rex, latestQuizId, reason);

  for (const demo of UNDECIDED_QUIZZES) {
    const closesAt = addMilliseconds(new Date(), demo.closesInHours * HOUR_MS);
    const quiz = await seedQuiz(seeder, demo, { closesAt });
    const fanIds = demo.closesInHours < 0 ? Object.values(people.fans) : [];
    await seedAnswers(
      seeder,
      quiz,
      fanIds.map((userId) => ({ userId, choice: 0 })),
    );
  }
  await seedQuiz(seeder, DRAFT_QUIZ, { state: 'draft' });
};
