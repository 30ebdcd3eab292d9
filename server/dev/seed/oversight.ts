import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../src/context.js';
import { activities } from '../../src/db/schema/activities.js';
import type { media } from '../../src/db/schema/media.js';
import { auditEntries } from '../../src/db/schema/audit.js';
import { appeals } from '../../src/db/schema/sanctions.js';
import { TERM_KINDS, textTerms } from '../../src/db/schema/text-check.js';
import { insertDecision } from '../../src/features/cases/decisions.js';
import { getDeadline } from '../../src/features/cases/ranking.js';
import { insertCase, updateCase } from '../../src/features/cases/service.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/lib/time.js';
import { createUser } from '../factories.js';
import { createArtworkMedia } from './artwork.js';
import type { SeedStep } from './types.js';

const TERMS = {
  allowed: ['Coon Rapids', 'Kill the Lights', 'death bowling'],
  blocked: ['leaked setlist', 'presale code for sale', 'fanpass generator', 'ticket bot'],
} as const;

/** Cases closed on each past day, most recent first. */
const DAILY_CASE_COUNTS = [5, 3, 6, 8, 4, 2, 4, 3, 1, 2];
const WAIT_MINUTES = [12, 34, 8, 95, 21, 47, 260];
/** Every seventh removal is appealed, and every third appeal is granted. */
const APPEAL_STRIDE = 7;
const GRANT_STRIDE = 3 * APPEAL_STRIDE;

type Signals = Partial<Pick<typeof media.$inferInsert, 'nudityScore' | 'textRule'>>;

/** A post whose pictures wait in the upload queue. */
async function createPendingPost(
  context: AppContext,
  starId: string,
  text: string,
  artworks: Record<string, Signals>,
  ageMinutes: number,
) {
  const id = randomUUID();
  const mediaIds: string[] = [];
  for (const [name, signals] of Object.entries(artworks)) {
    mediaIds.push(
      await createArtworkMedia(context, name, {
        ownerId: starId,
        purpose: 'activity',
        status: 'pending_review',
        targetType: 'activity',
        targetId: id,
        nudityScore: 0.01,
        createdAt: addMilliseconds(new Date(), -ageMinutes * MINUTE_MS),
        ...signals,
      }),
    );
  }
  await context.db.insert(activities).values({ id, starId, text, mediaIds, visibility: 'pending' });
}

async function seedTerms(context: AppContext, authorId: string) {
  const terms = TERM_KINDS.flatMap((kind) => TERMS[kind].map((text) => ({ kind, text })));
  await context.db.insert(textTerms).values(
    terms.map((term, index) => ({
      ...term,
      authorId,
      normalizedText: term.text.toLowerCase(),
      createdAt: addMilliseconds(new Date(), -(index + 1) * 2 * DAY_MS),
    })),
  );
}

interface PastCase {
  authorId: string;
  staffId: string;
  closedAt: Date;
  waitMinutes: number;
}

async function createClosedCase(
  context: AppContext,
  source: 'report' | 'appeal',
  { authorId, staffId, closedAt, waitMinutes }: PastCase,
) {
  const snapshot = { text: 'Cheap followers, best price, ask me how', mediaIds: [] };
  const { id } = await insertCase(context, {
    source,
    authorId,
    snapshot,
    targetType: 'group_message',
    targetId: randomUUID(),
    status: 'closed',
  });
  const createdAt = addMilliseconds(closedAt, -waitMinutes * MINUTE_MS);
  await updateCase(context, id, { createdAt, closedAt, dueAt: getDeadline('normal', createdAt) });
  const action = source === 'appeal' ? 'appeal.decide' : 'case.decide';
  await context.db
    .insert(auditEntries)
    .values({ actorId: staffId, action, targetId: id, createdAt: closedAt });
  return id;
}

/** Past decisions, for the dashboard and the audit log. */
async function seedCaseHistory(context: AppContext, staffIds: string[]) {
  const { id: authorId } = await createUser(context, 'fan', {
    displayName: 'Follower Boost',
    createdAt: addMilliseconds(new Date(), -30 * DAY_MS),
  });
  const ages = DAILY_CASE_COUNTS.flatMap((count, dayIndex) =>
    Array.from({ length: count }, (_, index) => (dayIndex + (index + 0.5) / count) * DAY_MS),
  );
  for (const [index, ageMs] of ages.entries()) {
    const staffId = staffIds[index % staffIds.length] ?? '';
    const closedAt = addMilliseconds(new Date(), -ageMs);
    const pastCase = {
      authorId,
      staffId,
      closedAt,
      waitMinutes: WAIT_MINUTES[index % WAIT_MINUTES.length] ?? 0,
    };
    const isGranted = index % GRANT_STRIDE === 0;
    const decision = await insertDecision(context, {
      caseId: await createClosedCase(context, 'report', pastCase),
      userId: authorId,
      staffId,
      outcome: 'removed',
      rule: 'scam',
      status: isGranted ? 'reversed' : 'final',
      createdAt: closedAt,
    });
    if (index % APPEAL_STRIDE !== 0) continue;
    const appealCase = {
      ...pastCase,
      staffId: staffIds[(index + 1) % staffIds.length] ?? '',
      closedAt: addMilliseconds(closedAt, 30 * MINUTE_MS),
    };
    await context.db.insert(appeals).values({
      decisionId: decision.id,
      caseId: await createClosedCase(context, 'appeal', appealCase),
      statement: 'It was a joke.',
      status: isGranted ? 'granted' : 'denied',
    });
  }
}

export const seedOversight: SeedStep = async (context, { stars, staff }) => {
  await seedTerms(context, staff.jo);
  await seedCaseHistory(context, Object.values(staff));

  await createPendingPost(
    context,
    stars.paolo,
    'Tonight’s menu, start to finish.',
    { 'scene-kitchen': {}, 'scene-plated-dish': {}, 'product-cookbook': {} },
    52,
  );
  await createPendingPost(
    context,
    stars.dev,
    'Nets before sunrise.',
    { 'scene-cricket-stadium': {}, 'product-cricket-bat': {} },
    34,
  );
  await createPendingPost(
    context,
    stars.amara,
    'What a night.',
    { 'scene-red-carpet': { nudityScore: 0.41 }, 'scene-awards-trophy': {} },
    21,
  );
  await createPendingPost(
    context,
    stars.theo,
    'Scan for the dates.',
    { 'scene-concert': { textRule: 'scam' }, 'scene-backstage': {} },
    9,
  );
};
