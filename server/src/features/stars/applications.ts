import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { starProfiles } from '../../db/schema/stars.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { recordAuditEntry } from '../audit/service.js';
import type { ApprovalInput } from '../cases/approval.js';
import { selectMediaRows, toMediaAsset } from '../media/assets.js';
import { attachMedia, decideMedia } from '../media/attachments.js';
import { notifyUsers, type NotificationKind } from '../notifications/service.js';
import { publishAccountChange } from '../users/account.js';
import { setUpStarJob } from '../users/jobs.js';
import { assertAdult, type SessionUser } from '../users/session-user.js';
import { selectUserSummary } from '../users/summary.js';
import type { applicationInputSchema, starDetailsInputSchema } from './schemas.js';

export const starNotifications = {
  verified: { type: 'stars.verified', category: 'account' },
  rejected: { type: 'stars.rejected', category: 'account' },
} satisfies Record<string, NotificationKind>;

export async function getApplication(context: AppContext, userId: string) {
  const [profile] = await context.db
    .select()
    .from(starProfiles)
    .where(eq(starProfiles.userId, userId));
  return requireFound(profile, `Star application of user ${userId}`);
}

/** Creates the application, or replaces one that was rejected. A pending one stays as it is. */
export async function submitApplication(
  context: AppContext,
  user: SessionUser,
  input: z.infer<typeof applicationInputSchema>,
) {
  assertAdult(user);
  if (user.role !== 'fan')
    throw new AppError(403, 'forbidden', `Role ${user.role} cannot apply as star`);
  return runTransaction(context, async (context) => {
    await attachMedia(context, {
      ownerId: user.id,
      purpose: 'proof',
      mediaIds: input.proofMediaIds,
      targetType: 'profile',
      targetId: user.id,
    });
    const values = {
      ...input,
      status: 'pending' as const,
      rejectionReason: null,
      appliedAt: new Date(),
    };
    await context.db
      .insert(starProfiles)
      .values({ ...values, userId: user.id })
      .onConflictDoUpdate({
        target: starProfiles.userId,
        set: values,
        setWhere: eq(starProfiles.status, 'rejected'),
      });
    publishAccountChange(context, user.id);
    return getApplication(context, user.id);
  });
}

export async function updateStarDetails(
  context: AppContext,
  starId: string,
  input: z.infer<typeof starDetailsInputSchema>,
) {
  await context.db.update(starProfiles).set(input).where(eq(starProfiles.userId, starId));
}

export async function listPendingApplications(context: AppContext, query: PageQuery) {
  const keyset = buildKeyset(query, starProfiles.appliedAt, starProfiles.userId, 'asc');
  const rows = await context.db
    .select({
      profile: starProfiles,
      applicant: selectUserSummary(starProfiles.userId),
      proofs: selectMediaRows(starProfiles.proofMediaIds),
    })
    .from(starProfiles)
    .where(and(eq(starProfiles.status, 'pending'), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map(({ profile, applicant, proofs }) => ({
    ...profile,
    id: profile.userId,
    applicant,
    proofs: proofs.map((row) => toMediaAsset(context, row)),
  }));
  return buildPage(items, query, (item) => item.appliedAt);
}

export async function decideApplication(
  context: AppContext,
  staffId: string,
  starId: string,
  input: ApprovalInput,
): Promise<void> {
  const status = input.decision === 'approve' ? 'verified' : 'rejected';
  const rejectionReason = input.decision === 'reject' ? input.reason : null;
  await runTransaction(context, async (context) => {
    const [profile] = await context.db
      .update(starProfiles)
      .set({ status, rejectionReason })
      .where(and(eq(starProfiles.userId, starId), eq(starProfiles.status, 'pending')))
      .returning();
    if (!profile)
      throw new AppError(409, 'already_decided', `User ${starId} has no pending application`);

    await decideMedia(context, profile.proofMediaIds, { status: 'approved' });
    if (status === 'verified') {
      await context.db
        .update(users)
        .set({ role: 'star' })
        .where(and(eq(users.id, starId), eq(users.role, 'fan')));
      await enqueueJob(context, setUpStarJob, { starId });
    }
    await recordAuditEntry(context, {
      actorId: staffId,
      action: `star.${input.decision}`,
      targetId: starId,
    });
    await notifyUsers(context, [starId], {
      kind: starNotifications[status],
      path: status === 'verified' ? '/studio' : '/apply',
    });
    publishAccountChange(context, starId);
  });
}
