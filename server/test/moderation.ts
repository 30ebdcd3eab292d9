import { randomUUID } from 'node:crypto';
import { desc, eq } from 'drizzle-orm';
import { cases } from '../src/db/schema/cases.js';
import type { ReportCategory } from '../src/features/cases/schemas.js';
import { UNDO_WINDOW_MS } from '../src/features/review/decide.js';
import type { SanctionInput } from '../src/features/sanctions/schemas.js';
import type { ContentType } from '../src/features/visibility/schemas.js';
import { requireFound } from '../src/http/errors.js';
import { createActivity } from './posts.js';
import type { TestServer } from './server.js';
import { createFan, createStar, type TestUser } from './users.js';

interface ReportOptions {
  targetType?: ContentType;
  category?: ReportCategory;
  reportCount?: number;
}

export const APPROVAL = { outcome: 'approved' };
export const REMOVAL = { outcome: 'removed', rule: 'harassment', sanction: { kind: 'warning' } };

export function sendReport(
  reporter: TestUser,
  targetId: string,
  { targetType = 'activity', category = 'harassment' }: ReportOptions = {},
) {
  return reporter.api.post('/reports').send({ targetType, targetId, category });
}

export async function getLatestCase(server: TestServer, targetId: string) {
  const [row] = await server.db
    .select()
    .from(cases)
    .where(eq(cases.targetId, targetId))
    .orderBy(desc(cases.number));
  return requireFound(row, `Case of ${targetId}`);
}

/** Reports the item from new accounts. */
export async function reportItem(
  server: TestServer,
  targetId: string,
  options: ReportOptions = {},
) {
  const reporter = await createFan(server);
  await sendReport(reporter, targetId, options).expect(204);
  for (let index = 1; index < (options.reportCount ?? 1); index++) {
    await sendReport(await createFan(server), targetId, options).expect(204);
  }
  return { reporter, caseId: (await getLatestCase(server, targetId)).id };
}

export async function createReportedActivity(server: TestServer, options?: ReportOptions) {
  const star = await createStar(server);
  const activityId = await createActivity(server, star.id);
  return { star, activityId, ...(await reportItem(server, activityId, options)) };
}

export function sendDecision(staff: TestUser, caseId: string, decision: object) {
  return staff.api.post(`/staff/cases/${caseId}/decision`).send(decision);
}

/** Decides the case and lets the undo window pass. */
export async function closeCase(
  server: TestServer,
  staff: TestUser,
  caseId: string,
  decision: object,
): Promise<void> {
  await sendDecision(staff, caseId, decision).expect(200);
  await server.advanceTime(UNDO_WINDOW_MS + 1);
}

/** Returns the decision's id. */
export async function sanctionUser(
  staff: TestUser,
  userId: string,
  sanction: SanctionInput,
): Promise<string> {
  const id = randomUUID();
  await staff.api
    .post(`/staff/users/${userId}/sanctions`)
    .send({ id, rule: 'harassment', sanction })
    .expect(204);
  return id;
}

export async function getLatestDecision(user: TestUser) {
  return (await user.api.get('/me/decisions').expect(200)).body.items[0];
}

export async function getRestrictions(user: TestUser) {
  return (await user.api.get('/me/restrictions').expect(200)).body;
}

export async function canSeeActivity(viewer: TestUser, activityId: string): Promise<boolean> {
  return (await viewer.api.get(`/activities/${activityId}`)).ok;
}
