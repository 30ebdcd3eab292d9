import { describe, expect, it, vi } from 'vitest';
import {
  APPROVAL,
  closeCase,
  createReportedActivity,
  getLatestCase,
  getLatestDecision,
  REMOVAL,
  sanctionUser,
} from '../../../test/moderation.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff } from '../../../test/users.js';
import { HOUR_MS, MINUTE_MS } from '../../lib/time.js';

const server = await startTestServer();
const staff = await createStaff(server, { displayName: 'Jo Whitfield' });
const colleague = await createStaff(server, { displayName: 'Sam Okafor' });
const fan = await createFan(server, {
  displayName: 'Zoë Núñez',
  email: 'zoe@example.org',
  phone: '+447700900123',
});

const searchList = async (path: string, search: string) =>
  (await staff.api.get(path).query({ search }).expect(200)).body.items;

describe('the dashboard', () => {
  const getDashboard = async () => (await staff.api.get('/staff/dashboard').expect(200)).body;

  it('has no rate or duration before any decision', async () => {
    expect(await getDashboard()).toMatchObject({
      decisions: { medianMs: null, onTimeRate: null },
      appeals: { reversalRate: null },
    });
  });

  it('measures queue age, time to decision and reversals', async () => {
    await createReportedActivity(server, { category: 'violence' });
    const { star, activityId, caseId } = await createReportedActivity(server);
    vi.setSystemTime(Date.now() + 2 * HOUR_MS);
    await closeCase(server, staff, caseId, REMOVAL);
    await star.api
      .put(`/me/decisions/${(await getLatestDecision(star)).id}/appeal`)
      .send({ statement: 'A lyric.' });
    await closeCase(server, colleague, (await getLatestCase(server, activityId)).id, APPROVAL);

    const dashboard = await getDashboard();
    expect(dashboard).toMatchObject({
      queue: { openCount: 1, overdueCount: 1, underOneHourCount: 0, underOneDayCount: 1 },
      decisions: { decidedCount: 2, onTimeRate: 1 },
      appeals: { decidedCount: 1, reversalRate: 1 },
      dailyDecidedCounts: [0, 0, 0, 0, 0, 0, 2],
    });
    expect(Math.round(dashboard.decisions.medianMs / MINUTE_MS)).toBe(60);
  });
});

describe('the audit log', async () => {
  await sanctionUser(colleague, fan.id, { kind: 'warning' });
  await sanctionUser(staff, (await createFan(server)).id, { kind: 'warning' });

  it.each([
    ['the target’s name', 'nunez'],
    ['the target’s id', fan.id],
    ['an action and the actor’s name', 'Sanction sam'],
  ])('is searched by %s', async (_description, search) => {
    expect(await searchList('/staff/audit-entries', search)).toMatchObject([
      { action: 'sanction.issue', actor: { id: colleague.id }, targetUser: { id: fan.id } },
    ]);
  });

  it('is filtered by the action’s subject', async () => {
    const { body } = await staff.api.get('/staff/audit-entries?subject=sanction').expect(200);
    expect(body.items).toMatchObject([{ action: 'sanction.issue' }, { action: 'sanction.issue' }]);
  });

  it('gives a wildcard no meaning', async () => {
    expect(await searchList('/staff/audit-entries', '%')).toEqual([]);
  });
});

describe('user look-up', () => {
  it.each(['zoe nun', ' ZOE@example.org', '07700 900123', '+44 (7700) 900-123', fan.id])(
    'finds an account by "%s"',
    async (search) => {
      expect(await searchList('/staff/users', search)).toMatchObject([{ id: fan.id }]);
    },
  );

  it('masks the email address', async () => {
    const records = await searchList('/staff/users', fan.id);
    expect(records[0].maskedIdentifier).toBe('z•••@example.org');
    expect(JSON.stringify(records)).not.toContain('zoe@');
  });

  it('counts open cases and filed reports', async () => {
    const { star, reporter } = await createReportedActivity(server);
    expect(await searchList('/staff/users', star.id)).toMatchObject([
      { openCaseCount: 1, filedReportCount: 0 },
    ]);
    expect(await searchList('/staff/users', reporter.id)).toMatchObject([
      { openCaseCount: 0, filedReportCount: 1 },
    ]);
  });
});
