import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listNotificationTypes } from '../../../test/inbox.js';
import {
  APPROVAL,
  canSeeActivity,
  closeCase,
  createReportedActivity,
  getLatestCase,
  getRestrictions,
  REMOVAL,
  reportItem,
  sanctionUser,
  sendReport,
} from '../../../test/moderation.js';
import { createActivity } from '../../../test/posts.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, createStar } from '../../../test/users.js';
import { DAY_MS } from '../../lib/time.js';

const server = await startTestServer();
const staff = await createStaff(server);
const viewer = await createFan(server);

describe('a report', () => {
  it('hides the item for the reporter only', async () => {
    const { reporter, activityId } = await createReportedActivity(server);
    expect(await canSeeActivity(reporter, activityId)).toBe(false);
    expect(await canSeeActivity(viewer, activityId)).toBe(true);
  });

  it('counts once when one person sends it five times at once', async () => {
    const activityId = await createActivity(server, (await createStar(server)).id);
    const reporter = await createFan(server);
    await Promise.all(
      Array.from({ length: 5 }, () => sendReport(reporter, activityId).expect(204)),
    );
    expect((await getLatestCase(server, activityId)).reportCount).toBe(1);
  });

  it('is refused for the reporter’s own item', async () => {
    const star = await createStar(server);
    const response = await sendReport(star, await createActivity(server, star.id));
    expect(response.body.code).toBe('own_item');
  });

  it('is refused for an item that the reporter could not see', async () => {
    const activityId = await createActivity(server, (await createStar(server)).id, {
      visibility: 'held',
    });
    await sendReport(viewer, activityId).expect(404);
  });

  it('is accepted with a snapshot after the author deleted the item', async () => {
    const star = await createStar(server);
    const activityId = await createActivity(server, star.id, { text: 'Soon deleted' });
    await star.api.delete(`/activities/${activityId}`).expect(204);
    const { caseId } = await reportItem(server, activityId);
    expect((await staff.api.get(`/staff/cases/${caseId}`)).body).toMatchObject({
      text: 'Soon deleted',
      visibility: 'deleted',
    });
  });

  it('keeps the reported text beside a later edit', async () => {
    const { star, activityId, caseId } = await createReportedActivity(server);
    await star.api
      .put(`/activities/${activityId}`)
      .send({ text: 'All friendly now', mediaIds: [] })
      .expect(200);
    expect((await staff.api.get(`/staff/cases/${caseId}`)).body).toMatchObject({
      text: 'Hello from the studio',
      currentText: 'All friendly now',
    });
  });

  it.each([
    { decision: REMOVAL, type: 'review.reportUpheld' },
    { decision: APPROVAL, type: 'review.reportDismissed' },
  ])('tells the reporter $type', async ({ decision, type }) => {
    const { reporter, caseId } = await createReportedActivity(server);
    await closeCase(server, staff, caseId, decision);
    expect(await listNotificationTypes(reporter)).toEqual([type]);
  });

  it('is upheld without a second case or violation once the item is removed', async () => {
    const { star, activityId, caseId } = await createReportedActivity(server);
    await closeCase(server, staff, caseId, REMOVAL);
    const lateReport = await reportItem(server, activityId);
    expect(lateReport.caseId).toBe(caseId);
    expect(await listNotificationTypes(lateReport.reporter)).toEqual(['review.reportUpheld']);
    expect((await getRestrictions(star)).violationCount).toBe(1);
  });
});

describe('automatic hiding', () => {
  it('leaves an item with two reports visible', async () => {
    const { activityId } = await createReportedActivity(server, { reportCount: 2 });
    expect(await canSeeActivity(viewer, activityId)).toBe(true);
  });

  it('hides an item with three reports and tells its author once', async () => {
    const { star, activityId } = await createReportedActivity(server, { reportCount: 4 });
    expect(await canSeeActivity(viewer, activityId)).toBe(false);
    expect(await listNotificationTypes(star)).toEqual(['review.hidden']);
  });

  it('counts three simultaneous reports in one case', async () => {
    const activityId = await createActivity(server, (await createStar(server)).id);
    await Promise.all([1, 2, 3].map(() => reportItem(server, activityId)));
    expect(await getLatestCase(server, activityId)).toMatchObject({
      reportCount: 3,
      isAutoHidden: true,
      severity: 'urgent',
    });
  });

  it('does not count dismissed reports', async () => {
    const { activityId, caseId } = await createReportedActivity(server, { reportCount: 3 });
    await closeCase(server, staff, caseId, APPROVAL);
    await reportItem(server, activityId);
    expect(await canSeeActivity(viewer, activityId)).toBe(true);
  });

  it('does not hide a profile', async () => {
    const star = await createStar(server);
    await reportItem(server, star.id, { targetType: 'profile', reportCount: 3 });
    await viewer.api.get(`/stars/${star.id}`).expect(200);
    expect((await getLatestCase(server, star.id)).isAutoHidden).toBe(false);
  });
});

describe('misuse of reports', () => {
  it('accepts 30 of 50 reports in an hour', async () => {
    const star = await createStar(server);
    const reporter = await createFan(server);
    const statuses: number[] = [];
    for (let index = 0; index < 50; index++)
      statuses.push((await sendReport(reporter, await createActivity(server, star.id))).status);
    expect(statuses).toEqual([...Array(30).fill(204), ...Array(20).fill(429)]);
  });

  it('refuses reports while staff restrict the account’s reporting', async () => {
    const reporter = await createFan(server);
    await sanctionUser(staff, reporter.id, { kind: 'report_restriction', durationHours: 24 });
    expect((await sendReport(reporter, randomUUID())).body.code).toBe('reporting_restricted');
  });

  it('accepts reports again when the restriction ends', async () => {
    const reporter = await createFan(server);
    await sanctionUser(staff, reporter.id, { kind: 'report_restriction', durationHours: 24 });
    await server.advanceTime(DAY_MS + 1);
    await sendReport(reporter, await createActivity(server, (await createStar(server)).id)).expect(
      204,
    );
  });
});
