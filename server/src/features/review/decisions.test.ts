import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { approveMedia, createMedia, uploadImage } from '../../../test/media.js';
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
  reportItem,
  sendDecision,
} from '../../../test/moderation.js';
import { createActivity, createPaidPost } from '../../../test/posts.js';
import { buyItem, listRefunds } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, createStar } from '../../../test/users.js';
import { purgeModerationData } from '../cases/legal-hold.js';
import { UNDO_WINDOW_MS } from './decide.js';

const server = await startTestServer();
const staff = await createStaff(server);
const colleague = await createStaff(server);
const viewer = await createFan(server);

const undoDecision = (caseId: string, user = staff) =>
  user.api.delete(`/staff/cases/${caseId}/decision`);

async function createHeldActivity(mediaStatus?: 'pending_review') {
  const star = await createStar(server);
  const activityId = randomUUID();
  const mediaIds = mediaStatus
    ? [await createMedia(server, star.id, 'activity', { status: mediaStatus })]
    : [];
  await star.api
    .put(`/activities/${activityId}`)
    .send({ text: 'you are a fucking idiot', mediaIds, sendAnyway: true })
    .expect(200);
  return { star, activityId, caseId: (await getLatestCase(server, activityId)).id };
}

async function createReportedPurchase() {
  const postId = await createPaidPost(server, (await createStar(server)).id);
  const purchaseId = await buyItem(server, await createFan(server), 'post', postId);
  return { purchaseId, ...(await reportItem(server, postId, { targetType: 'paid_post' })) };
}

describe('a case of held text', () => {
  it('shows the signals of the text check', async () => {
    const { caseId } = await createHeldActivity();
    const { queue, signals } = (await staff.api.get(`/staff/cases/${caseId}`)).body;
    expect(queue).toBe('held');
    expect(signals).toMatchObject({ hasRuleMatch: true, nudityScore: null });
    expect(signals.abuseScore).toBeGreaterThan(0.5);
  });
});

describe('a removal', () => {
  it('needs a rule', async () => {
    const { caseId } = await createReportedActivity(server);
    expect((await sendDecision(staff, caseId, { outcome: 'removed' })).body.code).toBe(
      'rule_required',
    );
  });

  it('hides the item at once', async () => {
    const { activityId, caseId } = await createReportedActivity(server);
    await sendDecision(staff, caseId, REMOVAL).expect(200);
    expect(await canSeeActivity(viewer, activityId)).toBe(false);
  });

  it('states the content, the rule, the duration and the part of automation', async () => {
    const { star, caseId } = await createReportedActivity(server, { reportCount: 3 });
    await closeCase(server, staff, caseId, {
      ...REMOVAL,
      sanction: { kind: 'mute', durationHours: 24 },
      note: 'Please keep it kind.',
    });
    expect(await getLatestDecision(star)).toMatchObject({
      text: 'Hello from the studio',
      rule: 'harassment',
      note: 'Please keep it kind.',
      sanction: 'mute',
      sanctionEndsAt: expect.any(String),
      isAutomatic: false,
      isAutoHidden: true,
      canAppeal: true,
    });
  });

  it('is no violation without a sanction', async () => {
    const { star, caseId } = await createReportedActivity(server);
    await closeCase(server, staff, caseId, { outcome: 'removed', rule: 'violence' });
    expect((await getRestrictions(star)).violationCount).toBe(0);
  });

  it('refunds the buyers of a paid post', async () => {
    const { purchaseId, caseId } = await createReportedPurchase();
    await closeCase(server, staff, caseId, REMOVAL);
    expect(await listRefunds(server, purchaseId)).toMatchObject([{ reason: 'content_removed' }]);
  });

  it('stops serving the item’s image', async () => {
    const star = await createStar(server);
    const mediaId = await uploadImage(server, star, 'activity');
    await approveMedia(server, [mediaId]);
    const { caseId } = await reportItem(
      server,
      await createActivity(server, star.id, { mediaIds: [mediaId] }),
    );
    await server.api.get(`/media/${mediaId}/small.webp`).expect(200);
    await closeCase(server, staff, caseId, REMOVAL);
    await server.api.get(`/media/${mediaId}/small.webp`).expect(403);
  });

  it('takes down the avatar of a reported profile', async () => {
    const fan = await createFan(server);
    await fan.api
      .put('/me/profile')
      .send({ displayName: 'Rex', avatarMediaId: await createMedia(server, fan.id, 'avatar') })
      .expect(200);
    const { caseId } = await reportItem(server, fan.id, { targetType: 'profile' });
    await closeCase(server, staff, caseId, REMOVAL);
    expect((await fan.api.get('/me')).body.avatarUrl).toBeNull();
  });
});

describe('an approval', () => {
  it('shows a hidden item again', async () => {
    const { activityId, caseId } = await createReportedActivity(server, { reportCount: 3 });
    await closeCase(server, staff, caseId, APPROVAL);
    expect(await canSeeActivity(viewer, activityId)).toBe(true);
  });

  it('does not bring back an item that its author deleted', async () => {
    const { star, activityId, caseId } = await createReportedActivity(server, { reportCount: 3 });
    await star.api.delete(`/activities/${activityId}`).expect(204);
    await closeCase(server, staff, caseId, APPROVAL);
    expect(await canSeeActivity(viewer, activityId)).toBe(false);
  });

  it('publishes held text', async () => {
    const { activityId, caseId } = await createHeldActivity();
    await closeCase(server, staff, caseId, APPROVAL);
    expect(await canSeeActivity(viewer, activityId)).toBe(true);
  });

  it('leaves held text pending while its upload is undecided', async () => {
    const { star, activityId, caseId } = await createHeldActivity('pending_review');
    await closeCase(server, staff, caseId, APPROVAL);
    expect((await star.api.get(`/activities/${activityId}`)).body.visibility).toBe('pending');
  });

  it('is withdrawn by a report that arrives before it is final', async () => {
    const { activityId, caseId } = await createReportedActivity(server);
    await sendDecision(staff, caseId, APPROVAL).expect(200);
    await reportItem(server, activityId);
    await server.advanceTime(UNDO_WINDOW_MS + 1);
    expect(await getLatestCase(server, activityId)).toMatchObject({
      id: caseId,
      status: 'open',
      reportCount: 2,
    });
  });
});

describe('undo', () => {
  it('leaves no trace for the author, the reporter or other viewers', async () => {
    const { star, reporter, activityId, caseId } = await createReportedActivity(server);
    await sendDecision(staff, caseId, { ...REMOVAL, sanction: { kind: 'ban' } }).expect(200);
    await undoDecision(caseId).expect(204);
    await server.advanceTime(UNDO_WINDOW_MS + 1);

    expect(await canSeeActivity(viewer, activityId)).toBe(true);
    expect(await getRestrictions(star)).toMatchObject({
      accountStatus: 'active',
      violationCount: 0,
    });
    expect([
      ...(await listNotificationTypes(star)),
      ...(await listNotificationTypes(reporter)),
    ]).toEqual([]);
  });

  it('refunds nobody', async () => {
    const { purchaseId, caseId } = await createReportedPurchase();
    await sendDecision(staff, caseId, REMOVAL).expect(200);
    await undoDecision(caseId).expect(204);
    await server.advanceTime(UNDO_WINDOW_MS + 1);
    expect(await listRefunds(server, purchaseId)).toEqual([]);
  });

  it('keeps an item hidden that reports had hidden', async () => {
    const { activityId, caseId } = await createReportedActivity(server, { reportCount: 3 });
    await sendDecision(staff, caseId, REMOVAL).expect(200);
    await undoDecision(caseId).expect(204);
    expect(await canSeeActivity(viewer, activityId)).toBe(false);
  });

  it('is refused to a colleague', async () => {
    const { caseId } = await createReportedActivity(server);
    await sendDecision(staff, caseId, REMOVAL).expect(200);
    await undoDecision(caseId, colleague).expect(409);
  });

  it('is refused once the decision is final', async () => {
    const { caseId } = await createReportedActivity(server);
    await closeCase(server, staff, caseId, REMOVAL);
    expect((await undoDecision(caseId)).body.code).toBe('undo_expired');
  });
});

describe('suspected child abuse', () => {
  const CHILD_SAFETY_REMOVAL = {
    outcome: 'removed',
    rule: 'child_safety',
    sanction: { kind: 'ban' },
  };

  it('is quarantined by one report and escalated to staff, without alerting the author', async () => {
    const { star, activityId } = await createReportedActivity(server, { category: 'child_safety' });
    expect(await canSeeActivity(viewer, activityId)).toBe(false);
    expect(await listNotificationTypes(colleague)).toContain('review.escalated');
    expect(await listNotificationTypes(star)).toEqual([]);
  });

  it('is quarantined when staff escalate a case', async () => {
    const { activityId, caseId } = await createReportedActivity(server, { category: 'other' });
    await staff.api.put(`/staff/cases/${caseId}/escalation`).expect(204);
    expect(await canSeeActivity(viewer, activityId)).toBe(false);
    expect(await getLatestCase(server, activityId)).toMatchObject({
      severity: 'urgent',
      legalHoldAt: expect.any(Date),
    });
  });

  it('is not shown back to its author', async () => {
    const { star, caseId } = await createReportedActivity(server, { category: 'child_safety' });
    await closeCase(server, staff, caseId, CHILD_SAFETY_REMOVAL);
    expect(await getLatestDecision(star)).toMatchObject({
      rule: 'child_safety',
      text: '',
      previewUrls: [],
    });
  });

  it('survives the purge that erases the author’s other cases', async () => {
    const star = await createStar(server);
    const mediaIds = [await createMedia(server, star.id, 'activity')];
    const heldId = await createActivity(server, star.id, { text: 'Evidence', mediaIds });
    const otherId = await createActivity(server, star.id);
    await reportItem(server, otherId);
    await closeCase(server, staff, (await reportItem(server, heldId)).caseId, CHILD_SAFETY_REMOVAL);

    expect(await purgeModerationData(server.context, star.id)).toEqual({
      targetIds: [heldId],
      mediaIds,
    });
    expect((await getLatestCase(server, heldId)).snapshot.text).toBe('Evidence');
    expect((await getLatestCase(server, otherId)).snapshot.text).toBe('');
  });

  it('is released by an approval, and not quarantined again by one more report', async () => {
    const { activityId, caseId } = await createReportedActivity(server, {
      category: 'child_safety',
    });
    await closeCase(server, staff, caseId, APPROVAL);
    expect((await getLatestCase(server, activityId)).legalHoldAt).toBeNull();
    await reportItem(server, activityId, { category: 'child_safety' });
    expect(await canSeeActivity(viewer, activityId)).toBe(true);
  });
});
