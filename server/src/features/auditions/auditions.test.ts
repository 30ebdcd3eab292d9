import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { approveMedia, createMedia } from '../../../test/media.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, type TestUser } from '../../../test/users.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';

const ROUND_DURATION_MS = 3 * DAY_MS;

const server = await startTestServer();
const staff = await createStaff(server);

async function openAudition(roundCount = 2) {
  const path = `/auditions/${randomUUID()}`;
  const input = {
    field: 'music',
    title: 'Open the show',
    brief: 'One singer opens the summer tour.',
    coverMediaId: await createMedia(server, staff.id, 'cover'),
    opensAt: new Date(),
    rounds: Array.from({ length: roundCount }, (_, index) => ({
      task: 'Sing one song.',
      closesAt: addMilliseconds(new Date(), (index + 1) * ROUND_DURATION_MS),
    })),
  };
  await staff.api.put(`/staff${path}`).send(input).expect(200);
  return { path, input };
}

async function submitVideo(
  path: string,
  fan: TestUser,
  status: 'approved' | 'pending_review' = 'approved',
) {
  const videoMediaId = await createMedia(server, fan.id, 'audition', { kind: 'video', status });
  const response = await fan.api.put(`${path}/video`).send({ videoMediaId });
  return { videoMediaId, status: response.status, code: response.body.code };
}

const getAudition = async (path: string, viewer: TestUser) =>
  (await viewer.api.get(path).expect(200)).body;

const listSubmissions = async (path: string, decision = 'undecided') =>
  (await staff.api.get(`/staff${path}/submissions`).query({ decision }).expect(200)).body.items;

const putDecision = (path: string, id: string, body: object) =>
  staff.api.put(`/staff${path}/submissions/${id}/decision`).send({ feedback: '', ...body });

/** Submits a video for a new or the given fan and records a decision on it. */
async function submitJudgedVideo(path: string, decision: string, entrant?: TestUser) {
  const fan = entrant ?? (await createFan(server));
  const { videoMediaId } = await submitVideo(path, fan);
  const [{ id }] = await listSubmissions(path);
  await putDecision(path, id, { videoMediaId, decision, feedback: 'Lovely tone.' }).expect(204);
  return fan;
}

const publishRound = (path: string, round: number) =>
  staff.api.put(`/staff${path}/rounds/${round}/results`);

async function closeAndPublishRound(path: string, round: number) {
  await server.advanceTime(ROUND_DURATION_MS);
  await publishRound(path, round).expect(204);
}

describe('entering', () => {
  it('keeps one entry when the video is replaced, and discards the earlier decision', async () => {
    const { path } = await openAudition();
    const fan = await submitJudgedVideo(path, 'eliminate');
    const { videoMediaId } = await submitVideo(path, fan);

    expect((await getAudition(path, fan)).entrantCount).toBe(1);
    expect(await listSubmissions(path)).toMatchObject([{ video: { id: videoMediaId } }]);
  });

  it('refuses a video after the round closes', async () => {
    const { path } = await openAudition();
    await server.advanceTime(ROUND_DURATION_MS);

    expect((await submitVideo(path, await createFan(server))).code).toBe('audition_closed');
  });

  it('refuses an entrant under 18', async () => {
    const { path } = await openAudition();
    const minor = await createFan(server, { birthDate: `${new Date().getFullYear() - 15}-01-01` });

    expect((await submitVideo(path, minor)).code).toBe('adults_only');
  });

  it("refuses another user's video and creates no entry", async () => {
    const { path } = await openAudition();
    const [owner, fan] = [await createFan(server), await createFan(server)];
    const videoMediaId = await createMedia(server, owner.id, 'audition', { kind: 'video' });

    await fan.api.put(`${path}/video`).send({ videoMediaId }).expect(400);
    expect((await getAudition(path, fan)).entry).toBeNull();
  });

  it("shows no entrant's video to another user", async () => {
    const { path } = await openAudition();
    const { videoMediaId } = await submitVideo(path, await createFan(server));

    const audition = await getAudition(path, await createFan(server));
    expect(JSON.stringify(audition)).not.toContain(videoMediaId);
  });

  it('lists an audition in the scope entered for its entrants only', async () => {
    const { path } = await openAudition();
    const [entrant, fan] = [await createFan(server), await createFan(server)];
    await submitVideo(path, entrant);

    expect((await entrant.api.get('/auditions?scope=entered')).body.items).toMatchObject([
      { status: 'open', roundCount: 2, entrantCount: 1, entry: { status: 'submitted' } },
    ]);
    expect((await fan.api.get('/auditions?scope=entered')).body.items).toEqual([]);
  });
});

describe('judging', () => {
  it('sends judges nothing that identifies the entrant', async () => {
    const { path } = await openAudition();
    const fan = await createFan(server, { displayName: 'Niamh Carter' });
    await submitVideo(path, fan);
    const submissions = await listSubmissions(path);

    expect(submissions).toHaveLength(1);
    expect(JSON.stringify(submissions)).not.toMatch(new RegExp(`Niamh|${fan.id}`));
  });

  it('lists a video for judging once its upload is approved', async () => {
    const { path } = await openAudition();
    const { videoMediaId } = await submitVideo(path, await createFan(server), 'pending_review');
    expect(await listSubmissions(path)).toEqual([]);

    await approveMedia(server, [videoMediaId]);
    expect(await listSubmissions(path)).toHaveLength(1);
  });

  it('counts a video in the queue until it has a decision', async () => {
    const { path } = await openAudition();
    const getCount = async () =>
      (await staff.api.get('/staff/auditions/queue')).body.undecidedCount;
    const initialCount = await getCount();
    await submitJudgedVideo(path, 'shortlist');
    await submitVideo(path, await createFan(server));

    expect(await getCount()).toBe(initialCount + 1);
  });

  it('refuses a decision on a video that has been replaced', async () => {
    const { path } = await openAudition();
    const fan = await createFan(server);
    const { videoMediaId } = await submitVideo(path, fan);
    const [{ id }] = await listSubmissions(path);
    await submitVideo(path, fan);

    await putDecision(path, id, { videoMediaId, decision: 'eliminate' }).expect(409);
  });

  it('reveals neither decision nor feedback before publication', async () => {
    const { path } = await openAudition();
    const audition = await getAudition(path, await submitJudgedVideo(path, 'eliminate'));

    expect(audition.entry.status).toBe('submitted');
    expect(JSON.stringify(audition)).not.toMatch(/Lovely|eliminate/);
  });
});

describe('results', () => {
  it('refuses to publish an open round', async () => {
    const { path } = await openAudition();

    expect((await publishRound(path, 1)).body.code).toBe('audition_round_open');
  });

  it.each(['approved', 'pending_review'] as const)(
    'refuses to publish while a video that is %s has no decision',
    async (status) => {
      const { path } = await openAudition();
      await submitVideo(path, await createFan(server), status);
      await server.advanceTime(ROUND_DURATION_MS);

      expect((await publishRound(path, 1)).body.code).toBe('audition_judging_incomplete');
    },
  );

  it('refuses to publish when the next round would last under a day', async () => {
    const { path } = await openAudition();
    await submitJudgedVideo(path, 'shortlist');
    await server.advanceTime(2 * ROUND_DURATION_MS - DAY_MS);

    expect((await publishRound(path, 1)).body.code).toBe('audition_next_round_too_soon');
  });

  it('publishes all statuses and feedback together, and once', async () => {
    const { path } = await openAudition();
    const shortlisted = await submitJudgedVideo(path, 'shortlist');
    const eliminated = await submitJudgedVideo(path, 'eliminate');
    await closeAndPublishRound(path, 1);
    await publishRound(path, 1).expect(204);

    expect(await getAudition(path, shortlisted)).toMatchObject({
      currentRound: 2,
      entry: { status: 'shortlisted', round: 2 },
    });
    expect(await getAudition(path, eliminated)).toMatchObject({
      entry: { status: 'eliminated', round: 1 },
      rounds: [{ submission: { feedback: 'Lovely tone.' } }, { submission: null }],
    });
    expect((await eliminated.api.get('/notifications')).body.items).toHaveLength(1);
  });

  it('opens the next round to shortlisted entrants only, for a new video', async () => {
    const { path } = await openAudition();
    const shortlisted = await submitJudgedVideo(path, 'shortlist');
    const eliminated = await submitJudgedVideo(path, 'eliminate');
    await closeAndPublishRound(path, 1);
    const videoMediaId = (await getAudition(path, shortlisted)).rounds[0].submission.video.id;

    expect((await submitVideo(path, eliminated)).status).toBe(403);
    expect((await submitVideo(path, await createFan(server))).status).toBe(403);
    await shortlisted.api.put(`${path}/video`).send({ videoMediaId }).expect(400);
    expect((await submitVideo(path, shortlisted)).status).toBe(200);
  });

  it('eliminates a shortlisted entrant who sends no new video', async () => {
    const { path } = await openAudition();
    const absent = await submitJudgedVideo(path, 'shortlist');
    const winner = await submitJudgedVideo(path, 'shortlist');
    await closeAndPublishRound(path, 1);
    await submitJudgedVideo(path, 'shortlist', winner);
    await closeAndPublishRound(path, 2);

    expect((await getAudition(path, absent)).entry.status).toBe('eliminated');
    expect(await getAudition(path, winner)).toMatchObject({
      status: 'completed',
      entry: { status: 'winner' },
    });
  });

  it('shows a winner only after they agree', async () => {
    const { path } = await openAudition(1);
    const winner = await submitJudgedVideo(path, 'shortlist');
    const viewer = await submitJudgedVideo(path, 'eliminate');
    await closeAndPublishRound(path, 1);
    expect(await getAudition(path, viewer)).toMatchObject({ winnerCount: 1, showcasedWinners: [] });

    await viewer.api.put(`${path}/showcase`).send({ isShowcased: true }).expect(404);
    await winner.api.put(`${path}/showcase`).send({ isShowcased: true }).expect(200);
    expect((await getAudition(path, viewer)).showcasedWinners).toMatchObject([
      { user: { id: winner.id } },
    ]);
  });
});

describe('management', () => {
  it('refuses rounds that close out of order', async () => {
    const { path, input } = await openAudition();

    await staff.api
      .put(`/staff${path}`)
      .send({ ...input, rounds: input.rounds.toReversed() })
      .expect(400);
  });

  it('refuses to shorten a running round', async () => {
    const { path, input } = await openAudition(1);
    const rounds = [{ task: 'Sing.', closesAt: addMilliseconds(new Date(), DAY_MS) }];

    await staff.api
      .put(`/staff${path}`)
      .send({ ...input, rounds })
      .expect(409);
  });

  it('tells the entrants when an audition is cancelled', async () => {
    const { path } = await openAudition();
    const fan = await submitJudgedVideo(path, 'shortlist');
    await staff.api.delete(`/staff${path}`).expect(204);

    await fan.api.get(path).expect(404);
    expect((await fan.api.get('/notifications')).body.items).toMatchObject([
      { type: 'auditions.cancelled' },
    ]);
  });
});
