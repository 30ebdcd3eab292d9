import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { activities } from '../../src/db/schema/activities.js';
import { cases, reports } from '../../src/db/schema/cases.js';
import { groupMessages } from '../../src/db/schema/fan-groups.js';
import { blockUser } from '../../src/features/blocks/service.js';
import { insertDecision, type Decision } from '../../src/features/cases/decisions.js';
import { getDeadline, rankCase, type Case } from '../../src/features/cases/ranking.js';
import type { ReportCategory } from '../../src/features/cases/schemas.js';
import { updateCase } from '../../src/features/cases/service.js';
import { submitContent } from '../../src/features/cases/submit-content.js';
import { createReport } from '../../src/features/reports/service.js';
import { finalizeDecision } from '../../src/features/review/finalize.js';
import { createAppeal } from '../../src/features/sanctions/appeals.js';
import type { ContentType } from '../../src/features/visibility/schemas.js';
import { requireFound } from '../../src/http/errors.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time.js';
import { createUser } from '../factories.js';
import { createArtworkMedia } from './artwork.js';
import type { People } from './people.js';
import type { SeedStep } from './types.js';

type Item = { targetType: ContentType; targetId: string };
type DemoReport = [reporterId: string, category: ReportCategory, note?: string];

const getPastTime = (ageMs: number) => addMilliseconds(new Date(), -ageMs);

async function backdateLatestCase(
  context: AppContext,
  targetId: string,
  ageMs: number,
): Promise<Case> {
  const rows = await context.db
    .select()
    .from(cases)
    .where(eq(cases.targetId, targetId))
    .orderBy(cases.number);
  const row = requireFound(rows.at(-1), `Case of ${targetId}`);
  const createdAt = getPastTime(ageMs);
  return updateCase(context, row.id, {
    createdAt,
    dueAt: getDeadline(row.severity, createdAt),
    priority: rankCase({ ...row, createdAt }),
  });
}

async function createMessage(
  context: AppContext,
  message: { groupId: string; senderId: string; text: string; ageMs: number; isTextHeld?: boolean },
): Promise<Item> {
  const { groupId, senderId, text, ageMs, isTextHeld = false } = message;
  const item: Item = { targetType: 'group_message', targetId: randomUUID() };
  const visibility = await submitContent(context, {
    ...item,
    authorId: senderId,
    text,
    isTextHeld,
  });
  await context.db.insert(groupMessages).values({
    id: item.targetId,
    groupId,
    senderId,
    text,
    visibility,
    createdAt: getPastTime(ageMs),
  });
  if (isTextHeld) await backdateLatestCase(context, item.targetId, ageMs);
  return item;
}

async function createActivity(
  context: AppContext,
  starId: string,
  artwork: string,
  text: string,
): Promise<Item> {
  const item: Item = { targetType: 'activity', targetId: randomUUID() };
  const mediaId = await createArtworkMedia(context, artwork, {
    ...item,
    ownerId: starId,
    purpose: 'activity',
    nudityScore: 0.02,
  });
  await context.db.insert(activities).values({
    id: item.targetId,
    starId,
    text,
    mediaIds: [mediaId],
    visibility: 'visible',
    publishedAt: getPastTime(3 * HOUR_MS),
  });
  return item;
}

/** Spreads the reports over the time since the case opened. */
async function reportItem(
  context: AppContext,
  item: Item,
  ageMs: number,
  demoReports: DemoReport[],
): Promise<Case> {
  for (const [reporterId, category, note = ''] of demoReports)
    await createReport(context, reporterId, { ...item, category, note });
  const rows = await context.db
    .select()
    .from(reports)
    .where(eq(reports.targetId, item.targetId))
    .orderBy(reports.createdAt);
  for (const [index, { id }] of rows.entries()) {
    await context.db
      .update(reports)
      .set({ createdAt: getPastTime(ageMs - index * 2 * MINUTE_MS) })
      .where(eq(reports.id, id));
  }
  return backdateLatestCase(context, item.targetId, ageMs);
}

async function removeWithWarning(
  context: AppContext,
  row: Case,
  values: Pick<Decision, 'staffId' | 'rule' | 'note'>,
): Promise<string> {
  const { id } = await insertDecision(context, {
    ...values,
    caseId: row.id,
    userId: row.authorId,
    outcome: 'removed',
    sanction: 'warning',
    status: 'pending',
    createdAt: addMilliseconds(row.createdAt, 25 * MINUTE_MS),
  });
  await finalizeDecision(context, { caseId: row.id, decisionId: id });
  return id;
}

async function seedDecidedCases(context: AppContext, { fans, stars, staff }: People) {
  const groupId = stars.lena;
  const insult = await createMessage(context, {
    groupId,
    senderId: fans.rex,
    text: 'Delete it. You’re embarrassing all of us.',
    ageMs: 3 * DAY_MS,
  });
  const insultCase = await reportItem(context, insult, 3 * DAY_MS, [
    [fans.ines, 'harassment', 'I had just shared my first cover.'],
    [fans.kofi, 'harassment'],
  ]);
  const decisionId = await removeWithWarning(context, insultCase, {
    staffId: staff.marek,
    rule: 'harassment',
    note: '',
  });
  await createAppeal(
    context,
    fans.rex,
    decisionId,
    'Ines and I tease each other all the time. I meant it as a joke, and I have apologized.',
  );
  await backdateLatestCase(context, insult.targetId, 2 * HOUR_MS);

  const offer = await createMessage(context, {
    groupId,
    senderId: fans.niamh,
    text: 'Selling two floor tickets for Friday, best offer gets them!',
    ageMs: 2 * DAY_MS,
  });
  const offerCase = await reportItem(context, offer, 2 * DAY_MS, [[fans.ruth, 'scam']]);
  await removeWithWarning(context, offerCase, {
    staffId: staff.marek,
    rule: 'scam',
    note: 'Tickets can’t be resold in fan groups.',
  });
}

async function seedOpenCases(context: AppContext, { fans, stars }: People, impostorId: string) {
  const stunt = await createActivity(
    context,
    stars.julian,
    'scene-film-set',
    'Take nine of the bar fight. No stunt doubles today.',
  );
  await reportItem(context, stunt, 18 * MINUTE_MS, [
    [fans.ines, 'violence', 'That fight isn’t staged. Someone gets hurt.'],
    [fans.ruth, 'violence'],
    [fans.kofi, 'violence'],
    [fans.rex, 'harassment'],
  ]);

  const taunt = await createMessage(context, {
    groupId: stars.dev,
    senderId: fans.rex,
    text: 'Nobody wants you in this group, Kofi. Take the hint.',
    ageMs: 11 * MINUTE_MS,
  });
  await reportItem(context, taunt, 9 * MINUTE_MS, [
    [fans.kofi, 'harassment', 'Third time this week.'],
    [fans.tomas, 'harassment'],
    [fans.niamh, 'harassment'],
  ]);

  const giveaway = await createActivity(
    context,
    stars.kiko,
    'product-vinyl',
    'Giving away ten signed test pressings at Saturday’s show.',
  );
  await reportItem(context, giveaway, 47 * MINUTE_MS, [
    [fans.rex, 'scam', 'Sounds too good to be true.'],
    [fans.ruth, 'scam'],
  ]);

  await reportItem(context, { targetType: 'profile', targetId: impostorId }, 2 * HOUR_MS, [
    [fans.ruth, 'impersonation', 'Says they are Lena’s manager.'],
  ]);
  await createMessage(context, {
    groupId: stars.theo,
    senderId: fans.rex,
    text: 'Honestly your playing is a joke',
    ageMs: 34 * MINUTE_MS,
    isTextHeld: true,
  });
  await createMessage(context, {
    groupId: stars.lena,
    senderId: fans.kofi,
    text: 'That key change was stupid good, I hate her',
    ageMs: 52 * MINUTE_MS,
    isTextHeld: true,
  });
}

export const seedModeration: SeedStep = async (context, people) => {
  const impostor = await createUser(context, 'fan', { displayName: 'Lena Marlowe Team' });
  await seedDecidedCases(context, people);
  await seedOpenCases(context, people, impostor.id);
  await blockUser(context, people.fans.niamh, impostor.id);
  await blockUser(context, people.stars.lena, impostor.id);
};
