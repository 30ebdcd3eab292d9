import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createLockedQuiz,
  createSettledQuiz,
  fetchRecord,
  fetchStanding,
  sendCorrection,
  type PlayerChoices,
} from '../../../../test/quizzes.js';
import { startTestServer } from '../../../../test/server.js';
import { createFan, createStaff, createStar, type TestUser } from '../../../../test/users.js';
import { blocks } from '../../../db/schema/blocks.js';
import { fanGroups, groupMembers } from '../../../db/schema/fan-groups.js';
import { users } from '../../../db/schema/users.js';
import { DAY_MS } from '../../../lib/time.js';
import { MIN_RANKED_ANSWER_COUNT } from './groups.js';

const server = await startTestServer();
const staff = await createStaff(server);

const WEDNESDAY = new Date('2031-04-09T12:00:00Z');

beforeEach(async () => {
  vi.setSystemTime(WEDNESDAY);
  await server.db.execute(sql`truncate quizzes, quiz_scores, quiz_score_buckets cascade`);
});

/** Settles quizzes until each new player has the given number of correct answers. */
async function createPlayers<const Counts extends number[]>(
  ...correctCounts: Counts
): Promise<{ [Index in keyof Counts]: TestUser }>;
async function createPlayers(...correctCounts: number[]): Promise<TestUser[]> {
  const entries = await Promise.all(
    correctCounts.map(async (correctCount) => ({ player: await createFan(server), correctCount })),
  );
  for (let round = 0; round < Math.max(...correctCounts); round++) {
    const choices: PlayerChoices = entries.map(({ player, correctCount }) => [
      player,
      round < correctCount ? 0 : 1,
    ]);
    await createSettledQuiz(server, staff, choices);
  }
  return entries.map(({ player }) => player);
}

async function fetchBoard(viewer: TestUser, query: object = {}) {
  return (await viewer.api.get('/quiz-leaderboard').query(query).expect(200)).body;
}

async function createGroup(members: TestUser[]) {
  const { id } = await createStar(server);
  await server.db.insert(fanGroups).values({ id }).onConflictDoNothing();
  await server.db
    .insert(groupMembers)
    .values(members.map((fan) => ({ groupId: id, userId: fan.id })));
  return id;
}

async function updateUser(user: TestUser, values: Partial<typeof users.$inferInsert>) {
  await server.db.update(users).set(values).where(eq(users.id, user.id));
  await server.runJobs();
}

describe('leaderboards', () => {
  it('gives tied players one rank and skips the next', async () => {
    const [viewer] = await createPlayers(3, 2, 2, 1);

    expect((await fetchBoard(viewer)).items).toMatchObject([
      { rank: 1, points: 30, correctCount: 3, answeredCount: 3 },
      { rank: 2, points: 20 },
      { rank: 2, points: 20 },
      { rank: 4, points: 10, correctCount: 1, answeredCount: 3 },
    ]);
  });

  it('returns tied players exactly once across pages', async () => {
    const players = await createPlayers(1, 1, 1);

    const firstPage = await fetchBoard(players[0], { limit: 2 });
    const secondPage = await fetchBoard(players[0], { limit: 2, cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...secondPage.items].map((entry) => entry.id);
    expect(ids.sort()).toEqual(players.map(({ id }) => id).sort());
  });

  it('gives a player their neighbors and the distance to the next rank', async () => {
    const [first, viewer, last] = await createPlayers(4, 2, 1);

    expect(await fetchStanding(viewer)).toMatchObject({
      playerCount: 3,
      me: { rank: 2, points: 20 },
      above: { user: { id: first.id }, rank: 1 },
      below: { user: { id: last.id }, rank: 3 },
      nextRank: { rank: 1, missingPoints: 20 },
    });
  });

  it.each([
    ['week', '2031-04-06T23:59:59.999Z', '2031-04-07T00:00:00.000Z'],
    ['season', '2031-03-31T23:59:59.999Z', '2031-04-01T00:00:00.000Z'],
  ])('counts a quiz in the %s of its closesAt', async (period, lastTime, firstTime) => {
    const fan = await createFan(server);
    for (const time of [lastTime, lastTime, firstTime]) {
      await createSettledQuiz(server, staff, [[fan, 0]], { closesAt: new Date(time) });
    }

    expect((await fetchStanding(fan, { period })).me.points).toBe(10);
    expect((await fetchStanding(fan, { period, at: lastTime })).me.points).toBe(20);
  });

  it('links to the nearest earlier week that has a result', async () => {
    const closesAt = new Date('2031-03-12T18:00:00Z');
    await createSettledQuiz(server, staff, [], { closesAt });

    expect((await staff.api.get('/quiz-leaderboard/period')).body).toEqual({
      startAt: '2031-04-07T00:00:00.000Z',
      endAt: '2031-04-14T00:00:00.000Z',
      previousAt: closesAt.toISOString(),
      nextAt: null,
    });
  });

  it('ranks the correct players of one quiz together', async () => {
    const [first, second, third] = await createPlayers(0, 0, 0);
    const quizId = await createSettledQuiz(server, staff, [
      [first, 0],
      [second, 0],
      [third, 1],
    ]);

    expect((await fetchBoard(third, { quizId })).items).toMatchObject([{ rank: 1 }, { rank: 1 }]);
    expect(await fetchStanding(first, { quizId })).toMatchObject({
      playerCount: 2,
      me: { rank: 1 },
    });
  });

  it('lists nobody for a quiz without a result', async () => {
    const fan = await createFan(server);
    const quizId = await createLockedQuiz(server, [[fan, 0]]);

    expect((await fetchBoard(fan, { quizId })).items).toEqual([]);
  });

  it.each([
    ['banned', { accountStatus: 'banned' }],
    ['deleted', { deletionRequestedAt: WEDNESDAY }],
    ['promoted to staff', { role: 'staff' }],
  ] as const)('drops a player who is %s', async (_description, values) => {
    const [leader, viewer] = await createPlayers(2, 1);

    await updateUser(leader, values);

    expect((await fetchBoard(viewer)).items).toMatchObject([{ id: viewer.id, rank: 1 }]);
  });

  it('restores a player whose ban is lifted', async () => {
    const [leader] = await createPlayers(2, 1);
    await updateUser(leader, { accountStatus: 'banned' });

    await updateUser(leader, { accountStatus: 'active' });

    expect((await fetchStanding(leader)).me).toMatchObject({ rank: 1, points: 20 });
  });

  it('omits a blocked player without changing ranks', async () => {
    const [leader, viewer] = await createPlayers(2, 1);
    await server.db.insert(blocks).values({ blockerId: viewer.id, blockedId: leader.id });

    expect((await fetchBoard(viewer)).items).toMatchObject([{ id: viewer.id, rank: 2 }]);
    expect((await fetchStanding(viewer)).above).toBeNull();
  });
});

describe('group leaderboards', () => {
  it('ranks the members of a group among themselves', async () => {
    const [, second, third] = await createPlayers(3, 2, 1);
    const groupId = await createGroup([second, third]);

    expect((await fetchBoard(third, { groupId })).items).toMatchObject([
      { id: second.id, rank: 1 },
      { id: third.id, rank: 2 },
    ]);
    expect((await fetchStanding(third, { groupId })).me.rank).toBe(2);
  });

  it('refuses someone who is not a member', async () => {
    const [member, outsider] = await createPlayers(0, 0);
    const groupId = await createGroup([member]);

    await outsider.api.get('/quiz-leaderboard').query({ groupId }).expect(403);
  });

  it('ranks groups by accuracy, once they have enough answers', async () => {
    const createFans = (length: number) =>
      Promise.all(Array.from({ length }, () => createFan(server)));
    const winners = await createFans(MIN_RANKED_ANSWER_COUNT);
    const losers = await createFans(2);
    const mixedGroupId = await createGroup([...winners, ...losers]);
    const accurateGroupId = await createGroup(winners);
    const smallGroupId = await createGroup(winners.slice(0, 1));
    await createSettledQuiz(server, staff, [
      ...winners.map((fan): PlayerChoices[number] => [fan, 0]),
      ...losers.map((fan): PlayerChoices[number] => [fan, 1]),
    ]);

    expect((await staff.api.get('/quiz-leaderboard/groups')).body.items).toMatchObject([
      { id: accurateGroupId, rank: 1 },
      { id: mixedGroupId, rank: 2, correctCount: 10, answeredCount: 12 },
      { id: smallGroupId, rank: null },
    ]);
  });
});

describe('badges', () => {
  it('awards a streak badge for three correct answers in a row', async () => {
    const [player] = await createPlayers(3);

    expect((await fetchRecord(player)).streakBadges.slice(0, 2)).toEqual([
      { length: 3, isEarned: true },
      { length: 5, isEarned: false },
    ]);
  });

  it('awards a period win only after the period has ended', async () => {
    const [winner] = await createPlayers(2, 1);
    expect((await fetchRecord(winner)).periodWins).toEqual([]);

    await server.advanceTime(7 * DAY_MS);

    expect((await fetchRecord(winner)).periodWins).toEqual([
      { period: 'week', startAt: '2031-04-07T00:00:00.000Z' },
    ]);
  });

  it('withholds a period win while a quiz of that period awaits its result', async () => {
    const [winner] = await createPlayers(1);
    await createLockedQuiz(server);

    await server.advanceTime(7 * DAY_MS);

    expect((await fetchRecord(winner)).periodWins).toEqual([]);
  });

  it('moves a period win when a correction changes the winner', async () => {
    const [first, second] = await createPlayers(0, 0);
    const quizId = await createSettledQuiz(server, staff, [
      [first, 0],
      [second, 1],
    ]);
    await server.advanceTime(7 * DAY_MS);

    await sendCorrection(staff, quizId, 1).expect(204);
    await server.runJobs();

    expect((await fetchRecord(first)).periodWins).toEqual([]);
    expect((await fetchRecord(second)).periodWins).toHaveLength(1);
  });
});
