import { and, eq, ne } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMedia } from '../../../test/media.js';
import { listNotificationTypes } from '../../../test/inbox.js';
import {
  APPROVAL,
  canSeeActivity,
  closeCase,
  createReportedActivity,
  getLatestCase,
  getLatestDecision,
  getRestrictions,
  REMOVAL,
  sanctionUser,
  sendDecision,
} from '../../../test/moderation.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, type TestUser } from '../../../test/users.js';
import { users } from '../../db/schema/users.js';
import { DAY_MS } from '../../lib/time.js';
import { recordUploadRejection } from '../cases/decisions.js';

const server = await startTestServer();
const staff = await createStaff(server);
const colleague = await createStaff(server);
const viewer = await createFan(server);

function sendAppeal(
  user: TestUser,
  decisionId: string,
  statement = 'It was a quote from the song.',
) {
  return user.api.put(`/me/decisions/${decisionId}/appeal`).send({ statement });
}

async function appealLatestDecision(user: TestUser, targetId: string) {
  const decisionId: string = (await getLatestDecision(user)).id;
  await sendAppeal(user, decisionId).expect(204);
  return { decisionId, appealCaseId: (await getLatestCase(server, targetId)).id };
}

async function createAppealedRemoval() {
  const { star, activityId, caseId } = await createReportedActivity(server);
  await closeCase(server, staff, caseId, REMOVAL);
  return { star, activityId, ...(await appealLatestDecision(star, activityId)) };
}

describe('an appeal', () => {
  it('shows the reviewer the original, its reports and the earlier decision', async () => {
    const { appealCaseId } = await createAppealedRemoval();
    expect((await colleague.api.get(`/staff/cases/${appealCaseId}`)).body).toMatchObject({
      queue: 'appeals',
      text: 'Hello from the studio',
      reports: [{ category: 'harassment' }],
      appeal: {
        statement: 'It was a quote from the song.',
        decision: { rule: 'harassment', staff: { id: staff.id } },
      },
    });
  });

  it('restores the content and removes the violation when granted', async () => {
    const { star, activityId, appealCaseId } = await createAppealedRemoval();
    await closeCase(server, colleague, appealCaseId, APPROVAL);
    expect(await canSeeActivity(viewer, activityId)).toBe(true);
    expect((await getRestrictions(star)).violationCount).toBe(0);
    expect(await getLatestDecision(star)).toMatchObject({
      isReversed: true,
      appeal: { status: 'granted' },
    });
    expect(await listNotificationTypes(star)).toContain('sanctions.appealGranted');
  });

  it('changes nothing and gives the reviewer’s reply when denied', async () => {
    const { star, activityId, appealCaseId } = await createAppealedRemoval();
    await closeCase(server, colleague, appealCaseId, {
      ...REMOVAL,
      note: 'It was aimed at a fan.',
    });
    expect(await canSeeActivity(viewer, activityId)).toBe(false);
    expect((await getRestrictions(star)).violationCount).toBe(1);
    expect(await getLatestDecision(star)).toMatchObject({
      canAppeal: false,
      appeal: { status: 'denied', reply: 'It was aimed at a fan.' },
    });
  });

  it('is not decided by the staff member who made the decision', async () => {
    const { appealCaseId } = await createAppealedRemoval();
    expect((await sendDecision(staff, appealCaseId, APPROVAL)).body.code).toBe('reviewer_conflict');
    expect(
      (await staff.api.post('/staff/case-claims').send({ queue: 'appeals' })).body.caseId,
    ).toBeNull();
  });

  it('is decided by the same staff member when there is no other', async () => {
    const { appealCaseId } = await createAppealedRemoval();
    await server.db
      .update(users)
      .set({ role: 'fan' })
      .where(and(eq(users.role, 'staff'), ne(users.id, staff.id)));
    onTestFinished(async () => {
      await server.db.update(users).set({ role: 'staff' }).where(eq(users.id, colleague.id));
    });
    await sendDecision(staff, appealCaseId, APPROVAL).expect(200);
  });

  it('is possible once, although the request can be repeated', async () => {
    const { star, decisionId } = await createAppealedRemoval();
    await sendAppeal(star, decisionId).expect(204);
    expect((await sendAppeal(star, decisionId, 'Another try')).body.code).toBe('already_appealed');
  });

  it('is refused for another user’s decision', async () => {
    const decisionId = await sanctionUser(staff, (await createFan(server)).id, { kind: 'warning' });
    await sendAppeal(viewer, decisionId).expect(404);
    expect(await getLatestDecision(viewer)).toBeUndefined();
  });

  it('is refused after 14 days, except against a ban', async () => {
    const fan = await createFan(server);
    const warningId = await sanctionUser(staff, fan.id, { kind: 'warning' });
    const banId = await sanctionUser(staff, fan.id, { kind: 'ban' });
    await server.advanceTime(14 * DAY_MS + 1);
    expect((await sendAppeal(fan, warningId)).body.code).toBe('appeal_period_ended');
    await sendAppeal(fan, banId).expect(204);
  });

  it('ends a suspension when granted', async () => {
    const fan = await createFan(server);
    await sanctionUser(staff, fan.id, { kind: 'suspension', durationHours: 168 });
    await closeCase(
      server,
      colleague,
      (await appealLatestDecision(fan, fan.id)).appealCaseId,
      APPROVAL,
    );
    await fan.api.get('/feed').expect(200);
  });

  it('approves an upload that the automated check rejected', async () => {
    const fan = await createFan(server);
    const mediaId = await createMedia(server, fan.id, 'avatar', {
      status: 'rejected',
      rejectionReason: 'nudity',
    });
    await recordUploadRejection(server.context, { mediaId, ownerId: fan.id, rule: 'sexual' });
    expect(await getLatestDecision(fan)).toMatchObject({ isAutomatic: true, sanction: null });

    await closeCase(
      server,
      staff,
      (await appealLatestDecision(fan, mediaId)).appealCaseId,
      APPROVAL,
    );

    expect((await fan.api.get(`/media/${mediaId}`)).body.status).toBe('approved');
  });
});
