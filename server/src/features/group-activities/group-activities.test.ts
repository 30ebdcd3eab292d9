import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createGroup, createMember } from '../../../test/fan-groups.js';
import { listNotificationTypes } from '../../../test/inbox.js';
import { approveMedia, createMedia } from '../../../test/media.js';
import { startTestServer } from '../../../test/server.js';
import { connectSocket } from '../../../test/socket.js';
import { createFan, createStaff, type TestUser } from '../../../test/users.js';
import { blocks } from '../../db/schema/blocks.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../lib/time.js';

const server = await startTestServer();
const staff = await createStaff(server);

/** The debate starts in one minute and lasts an hour. */
async function scheduleDebate() {
  const starA = await createGroup(server);
  const starB = await createGroup(server);
  const id = randomUUID();
  const startAt = addMilliseconds(new Date(), MINUTE_MS);
  const input = {
    type: 'debate',
    title: 'The words or the riff?',
    description: '',
    groupAId: starA.id,
    groupBId: starB.id,
    stanceA: 'The words',
    stanceB: 'The riff',
    startAt,
    endAt: addMilliseconds(startAt, HOUR_MS),
  };
  const path = `/group-activities/${id}`;
  const saveDebate = (changes: object = {}) =>
    staff.api.put(`/staff${path}`).send({ ...input, ...changes });
  await saveDebate().expect(200);
  return {
    id,
    path,
    starA,
    starB,
    fanA: await createMember(server, starA.id),
    fanB: await createMember(server, starB.id),
    saveDebate,
    castVote: (user: TestUser, groupId: string) => user.api.put(`${path}/vote`).send({ groupId }),
    postEntry: (user: TestUser, groupId: string, body: object = {}) =>
      user.api
        .put(`${path}/entries/${randomUUID()}`)
        .send({ groupId, text: 'Lyrics last forever.', mediaIds: [], ...body }),
    listEntries: async (user: TestUser, order = 'top') =>
      (await user.api.get(`${path}/entries`).query({ order }).expect(200)).body.items,
  };
}

async function startDebate() {
  const debate = await scheduleDebate();
  await server.advanceTime(MINUTE_MS);
  return debate;
}

const getRecord = async (groupId: string) =>
  (await staff.api.get(`/groups/${groupId}/record`)).body;

describe('scheduling', () => {
  it('refuses the same group on both sides', async () => {
    const { saveDebate, starA } = await scheduleDebate();

    await saveDebate({ groupBId: starA.id }).expect(400);
  });

  it('refuses a change of stance after the start', async () => {
    const { saveDebate } = await startDebate();

    await saveDebate({ stanceA: 'The drums' }).expect(409);
    await saveDebate({ title: 'Words or riffs?' }).expect(200);
  });

  it('announces the start to members once, also after an edit', async () => {
    const { saveDebate, fanA } = await startDebate();
    await saveDebate({ title: 'Words or riffs?' }).expect(200);
    await server.runJobs();

    expect(await listNotificationTypes(fanA)).toEqual(['groupActivities.started']);
  });

  it('leaves a cancelled activity out of the record', async () => {
    const { path, castVote, fanA, starA } = await startDebate();
    await castVote(fanA, starA.id).expect(200);
    await staff.api.delete(`/staff${path}`).expect(204);
    await server.advanceTime(HOUR_MS);

    expect(await getRecord(starA.id)).toEqual({ winCount: 0, drawCount: 0, lossCount: 0 });
    expect(await listNotificationTypes(fanA)).toContain('groupActivities.cancelled');
  });

  it("moves an activity from the group's current list to its past list at the end", async () => {
    const { id, fanA, starA } = await startDebate();
    const listActivities = async (period: string) =>
      (await fanA.api.get('/group-activities').query({ period, groupId: starA.id })).body.items;
    expect(await listActivities('current')).toMatchObject([{ id, status: 'live' }]);

    await server.advanceTime(HOUR_MS);
    expect(await listActivities('current')).toEqual([]);
    expect(await listActivities('past')).toMatchObject([{ id, status: 'ended' }]);
  });
});

describe('votes', () => {
  it('publishes the counts after a vote', async () => {
    const { id, castVote, fanA, fanB, starA } = await startDebate();
    const socket = await connectSocket(server, fanB);
    await socket.joinChannel(`group_activity:${id}`);
    await castVote(fanA, starA.id).expect(200);

    expect(await socket.waitForEvent('group_votes')).toMatchObject({ votesA: 1, votesB: 0 });
  });

  it('counts one vote for a member of both groups who votes in parallel', async () => {
    const { path, castVote, fanA, starA, starB } = await startDebate();
    await fanA.api.put(`/groups/${starB.id}/membership`).expect(204);
    const responses = await Promise.all(
      [starA, starB, starA, starB].map(({ id }) => castVote(fanA, id)),
    );

    const { sideA, sideB } = (await fanA.api.get(path)).body;
    expect(sideA.voteCount + sideB.voteCount).toBe(1);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409]);
  });

  it('refuses the vote of someone in neither group', async () => {
    const visitor = await createFan(server);
    const { castVote, starA } = await startDebate();

    expect((await castVote(visitor, starA.id)).body.code).toBe('not_group_member');
  });

  it('refuses the vote of an account created after the start', async () => {
    const { castVote, starA } = await startDebate();
    const newMember = await createMember(server, starA.id);

    expect((await castVote(newMember, starA.id)).body.code).toBe('account_too_new');
  });

  it('refuses a vote before the start and after the end', async () => {
    const { path, castVote, fanA, starA } = await scheduleDebate();
    await castVote(fanA, starA.id).expect(409);

    await server.advanceTime(MINUTE_MS + HOUR_MS);
    await castVote(fanA, starA.id).expect(409);
    expect((await fanA.api.get(path)).body).toMatchObject({
      sideA: { voteCount: 0 },
      votedGroupId: null,
    });
  });

  it('records a win and a loss for the most votes, and tells the voters', async () => {
    const { path, castVote, fanA, starA, starB } = await startDebate();
    await castVote(fanA, starB.id).expect(200);
    await server.advanceTime(HOUR_MS);

    expect((await fanA.api.get(path)).body.winnerGroupId).toBe(starB.id);
    expect(await getRecord(starA.id)).toEqual({ winCount: 0, drawCount: 0, lossCount: 1 });
    expect(await getRecord(starB.id)).toEqual({ winCount: 1, drawCount: 0, lossCount: 0 });
    expect(await listNotificationTypes(fanA)).toContain('groupActivities.ended');
  });

  it('records a draw for equal votes', async () => {
    const { path, castVote, fanA, fanB, starA, starB } = await startDebate();
    await castVote(fanA, starA.id).expect(200);
    await castVote(fanB, starB.id).expect(200);
    await server.advanceTime(HOUR_MS);

    expect((await fanA.api.get(path)).body).toMatchObject({ status: 'ended', winnerGroupId: null });
    expect(await getRecord(starA.id)).toEqual({ winCount: 0, drawCount: 1, lossCount: 0 });
  });
});

describe('entries', () => {
  it("refuses an entry for the other group's side", async () => {
    const { postEntry, fanA, starB } = await startDebate();

    await postEntry(fanA, starB.id).expect(403);
  });

  it('orders entries by likes and counts a repeated like once', async () => {
    const { path, postEntry, listEntries, fanA, fanB, starA, starB } = await startDebate();
    const likedId = (await postEntry(fanA, starA.id).expect(200)).body.id;
    await postEntry(fanB, starB.id, { text: 'Four notes fill a stadium.' }).expect(200);
    const likeEntry = () => fanB.api.put(`${path}/entries/${likedId}/like`).send({ isLiked: true });
    await Promise.all([likeEntry(), likeEntry()]);

    expect(await listEntries(fanB)).toMatchObject([
      { id: likedId, likeCount: 1, isLiked: true },
      { likeCount: 0, isLiked: false },
    ]);
  });

  it("applies the group's mute", async () => {
    const { postEntry, fanA, starA } = await startDebate();
    await starA.api.put(`/groups/${starA.id}/mutes/${fanA.id}`).send({ durationMinutes: 60 });

    expect((await postEntry(fanA, starA.id)).body.code).toBe('group_muted');
  });

  it('shows an entry with a photo to others only after approval', async () => {
    const { postEntry, listEntries, fanA, fanB, starA } = await startDebate();
    const mediaId = await createMedia(server, fanA.id, 'group_entry', { status: 'pending_review' });
    await postEntry(fanA, starA.id, { mediaIds: [mediaId] }).expect(200);
    expect(await listEntries(fanB)).toEqual([]);

    await approveMedia(server, [mediaId]);
    expect(await listEntries(fanB)).toMatchObject([{ media: [{ id: mediaId }] }]);
  });

  it("omits a blocked person's entry", async () => {
    const { postEntry, listEntries, fanA, fanB, starA } = await startDebate();
    await postEntry(fanA, starA.id).expect(200);
    await server.db.insert(blocks).values({ blockerId: fanB.id, blockedId: fanA.id });

    expect(await listEntries(fanB, 'newest')).toEqual([]);
  });

  it("lets only the author's own star remove an entry", async () => {
    const { path, postEntry, listEntries, fanA, fanB, starA, starB } = await startDebate();
    const entryPath = `${path}/entries/${(await postEntry(fanA, starA.id)).body.id}`;

    await fanB.api.delete(entryPath).expect(403);
    await starB.api.delete(entryPath).expect(403);
    await starA.api.delete(entryPath).expect(204);
    expect(await listEntries(fanB)).toEqual([]);
  });
});
