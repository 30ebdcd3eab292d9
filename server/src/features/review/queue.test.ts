import { beforeEach, describe, expect, it } from 'vitest';
import {
  APPROVAL,
  closeCase,
  createReportedActivity,
  REMOVAL,
  reportItem,
  sendDecision,
  sendReport,
  getLatestCase,
} from '../../../test/moderation.js';
import { createActivity } from '../../../test/posts.js';
import { startTestServer } from '../../../test/server.js';
import { createStaff, createStar, type TestUser } from '../../../test/users.js';
import { cases } from '../../db/schema/cases.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time.js';

const server = await startTestServer();
const staff = await createStaff(server);
const colleague = await createStaff(server);

beforeEach(async () => {
  await server.db.update(cases).set({ status: 'closed' });
});

async function listCaseIds(query = {}): Promise<string[]> {
  const response = await staff.api.get('/staff/cases').query(query).expect(200);
  return response.body.items.map((item: { id: string }) => item.id);
}

const claimNextCase = async (user: TestUser): Promise<string | null> =>
  (await user.api.post('/staff/case-claims').send({ queue: 'reports' }).expect(200)).body.caseId;

describe('the queue', () => {
  it('orders by severity before age', async () => {
    const normal = await createReportedActivity(server, { category: 'other' });
    const high = await createReportedActivity(server, { category: 'scam' });
    const urgent = await createReportedActivity(server, { category: 'violence' });
    expect(await listCaseIds()).toEqual([urgent.caseId, high.caseId, normal.caseId]);
  });

  it('puts a wide reach before a slightly older case, and a much older case before both', async () => {
    const oldest = await createReportedActivity(server);
    await server.advanceTime(5 * HOUR_MS);
    const older = await createReportedActivity(server);
    await server.advanceTime(HOUR_MS);
    const famousStar = await createStar(server, { star: { followerCount: 1_000_000 } });
    const widest = await reportItem(server, await createActivity(server, famousStar.id));
    expect(await listCaseIds()).toEqual([oldest.caseId, widest.caseId, older.caseId]);
  });

  it('continues on the next page', async () => {
    await createReportedActivity(server, { category: 'violence' });
    const { caseId } = await createReportedActivity(server, { category: 'other' });
    const firstPage = await staff.api.get('/staff/cases').query({ limit: 1 });
    expect(await listCaseIds({ cursor: firstPage.body.nextCursor })).toEqual([caseId]);
  });

  it('filters by severity', async () => {
    await createReportedActivity(server, { category: 'violence' });
    const { caseId } = await createReportedActivity(server, { category: 'other' });
    expect(await listCaseIds({ severity: 'normal' })).toEqual([caseId]);
  });

  it.each([
    { category: 'violence', expectedMs: HOUR_MS },
    { category: 'scam', expectedMs: DAY_MS },
  ] as const)(
    'gives a $category report a deadline of $expectedMs ms',
    async ({ category, expectedMs }) => {
      const { activityId } = await createReportedActivity(server, { category });
      const { dueAt, createdAt } = await getLatestCase(server, activityId);
      expect(dueAt.getTime() - createdAt.getTime()).toBe(expectedMs);
    },
  );

  it('counts the waiting cases', async () => {
    await createReportedActivity(server, { category: 'violence' });
    await createReportedActivity(server);
    expect((await staff.api.get('/staff/cases/summary')).body).toMatchObject({
      waitingCount: 2,
      urgentCount: 1,
      reportCount: 2,
      heldCount: 0,
      appealCount: 0,
    });
  });
});

describe('claims', () => {
  it('gives two staff members different cases', async () => {
    const first = await createReportedActivity(server);
    const second = await createReportedActivity(server);
    const caseIds = await Promise.all([claimNextCase(staff), claimNextCase(colleague)]);
    expect(new Set(caseIds)).toEqual(new Set([first.caseId, second.caseId]));
  });

  it('refuses a decision on a case that a colleague holds', async () => {
    const { caseId } = await createReportedActivity(server);
    await colleague.api.put(`/staff/cases/${caseId}/claim`).expect(204);
    expect((await sendDecision(staff, caseId, APPROVAL)).body.code).toBe('case_claimed');
  });

  it('accepts one of two simultaneous decisions', async () => {
    const { caseId } = await createReportedActivity(server);
    const responses = await Promise.all([
      sendDecision(staff, caseId, APPROVAL),
      sendDecision(colleague, caseId, REMOVAL),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('frees an abandoned case after ten minutes', async () => {
    const { caseId } = await createReportedActivity(server);
    await claimNextCase(colleague);
    expect(await claimNextCase(staff)).toBeNull();
    await server.advanceTime(10 * MINUTE_MS + 1);
    expect(await claimNextCase(staff)).toBe(caseId);
  });

  it('lets only the holder release a claim', async () => {
    const { caseId } = await createReportedActivity(server);
    await claimNextCase(colleague);
    await staff.api.delete(`/staff/cases/${caseId}/claim`).expect(204);
    expect(await claimNextCase(staff)).toBeNull();
    await colleague.api.delete(`/staff/cases/${caseId}/claim`).expect(204);
    expect(await claimNextCase(staff)).toBe(caseId);
  });

  it('claims the next case with a decision', async () => {
    const first = await createReportedActivity(server);
    const second = await createReportedActivity(server);
    expect((await sendDecision(staff, first.caseId, APPROVAL)).body.nextCaseId).toBe(second.caseId);
    expect(await claimNextCase(colleague)).toBeNull();
  });

  it('keeps a staff member from deciding a report about themselves', async () => {
    const { caseId } = await reportItem(server, staff.id, { targetType: 'profile' });
    expect((await sendDecision(staff, caseId, APPROVAL)).body.code).toBe('reviewer_conflict');
  });
});

describe('a case', () => {
  it('shows each reporter’s accuracy and the author’s history', async () => {
    const { star, reporter, caseId } = await createReportedActivity(server);
    await closeCase(server, staff, caseId, REMOVAL);
    const activityId = await createActivity(server, star.id);
    await sendReport(reporter, activityId).expect(204);

    const response = await staff.api
      .get(`/staff/cases/${(await getLatestCase(server, activityId)).id}`)
      .expect(200);

    expect(response.body.reports).toMatchObject([
      { reporter: { id: reporter.id }, upheldCount: 1, dismissedCount: 0 },
    ]);
    expect(response.body.author).toMatchObject({
      removalCount: 1,
      restrictions: { violationCount: 1 },
      suggestedSanction: { kind: 'mute' },
    });
  });

  it('warns of three reports from new accounts within a minute', async () => {
    const { caseId } = await createReportedActivity(server, { reportCount: 3 });
    expect((await staff.api.get(`/staff/cases/${caseId}`)).body.coordinationSignals).toEqual([
      'new_accounts',
      'one_minute',
    ]);
  });
});
