import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { fanGroups, groupMutes } from '../../db/schema/fan-groups.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.js';
import { getUserChannel, publishEvent } from '../../realtime/publish.js';
import { recordAuditEntry } from '../audit/service.js';
import {
  buildActiveMuteFilter,
  requireGroupModerator,
  type Viewer,
} from '../group-access/access.js';
import { notifyUsers } from '../notifications/service.js';
import { selectUserSummary } from '../users/summary.js';
import { getGroupChannel, getGroupPath, groupChangedEvent, groupNotifications } from './events.js';
import type { GroupSettings } from './schemas.js';

interface MuteKey {
  groupId: string;
  userId: string;
}

function publishGroupChange(context: AppContext, channel: string, groupId: string): void {
  publishEvent(context, groupChangedEvent, { type: 'group_changed', channel, groupId });
}

export async function updateGroupSettings(
  context: AppContext,
  moderator: Viewer,
  groupId: string,
  { name, slowModeSeconds, isRaidModeOn }: GroupSettings,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const { group } = await requireGroupModerator(context, moderator, groupId);
    const raidModeStartedAt = isRaidModeOn ? (group.raidModeStartedAt ?? new Date()) : null;
    await context.db
      .update(fanGroups)
      .set({
        name,
        slowModeSeconds,
        raidModeStartedAt:
          isRaidModeOn === undefined ? sql`${fanGroups.raidModeStartedAt}` : raidModeStartedAt,
      })
      .where(eq(fanGroups.id, groupId));
    await recordAuditEntry(context, {
      actorId: moderator.id,
      action: 'group.update',
      targetId: groupId,
      details: {
        isRenamed: name !== undefined,
        slowModeSeconds: slowModeSeconds ?? null,
        isRaidModeOn: isRaidModeOn ?? null,
      },
    });
    publishGroupChange(context, getGroupChannel(groupId), groupId);
  });
}

/** A former member can be muted, so that leaving after a post does not avoid the mute. */
async function assertMutable(context: AppContext, { groupId, userId }: MuteKey): Promise<void> {
  const [user] = await context.db.select().from(users).where(eq(users.id, userId));
  if (requireFound(user, `User ${userId}`).role === 'staff' || userId === groupId) {
    throw new AppError(403, 'forbidden', `User ${userId} moderates group ${groupId}`);
  }
  const postQuery = sql`(
    select from group_members where group_id = ${groupId} and user_id = ${userId}
    union all select from group_messages where group_id = ${groupId} and sender_id = ${userId}
    limit 1
  ) participation`;
  if ((await context.db.$count(postQuery)) === 0) {
    throw new AppError(404, 'not_found', `User ${userId} never took part in group ${groupId}`);
  }
}

export async function muteMember(
  context: AppContext,
  moderator: Viewer,
  key: MuteKey,
  durationMinutes: number,
): Promise<void> {
  const { groupId, userId } = key;
  const mutedUntil = addMilliseconds(new Date(), durationMinutes * MINUTE_MS);
  await runTransaction(context, async (context) => {
    await requireGroupModerator(context, moderator, groupId);
    await assertMutable(context, key);
    await context.db
      .insert(groupMutes)
      .values({ groupId, userId, mutedUntil })
      .onConflictDoUpdate({ target: [groupMutes.groupId, groupMutes.userId], set: { mutedUntil } });
    await recordAuditEntry(context, {
      actorId: moderator.id,
      action: 'group.mute',
      targetId: userId,
      details: { groupId, durationMinutes },
    });
    await notifyUsers(context, [userId], {
      kind: groupNotifications.muted,
      params: { mutedUntil: mutedUntil.toISOString() },
      path: getGroupPath(groupId),
    });
    publishGroupChange(context, getUserChannel(userId), groupId);
  });
}

export async function unmuteMember(
  context: AppContext,
  moderator: Viewer,
  { groupId, userId }: MuteKey,
): Promise<void> {
  await runTransaction(context, async (context) => {
    await requireGroupModerator(context, moderator, groupId);
    const deletedRows = await context.db
      .delete(groupMutes)
      .where(and(eq(groupMutes.groupId, groupId), eq(groupMutes.userId, userId)))
      .returning();
    if (deletedRows.length === 0) return;
    await recordAuditEntry(context, {
      actorId: moderator.id,
      action: 'group.unmute',
      targetId: userId,
      details: { groupId },
    });
    publishGroupChange(context, getUserChannel(userId), groupId);
  });
}

export async function listMutes(
  context: AppContext,
  moderator: Viewer,
  groupId: string,
  query: PageQuery,
) {
  await requireGroupModerator(context, moderator, groupId);
  const keyset = buildKeyset(query, groupMutes.mutedUntil, groupMutes.userId);
  const rows = await context.db
    .select({
      id: groupMutes.userId,
      user: selectUserSummary(groupMutes.userId),
      mutedUntil: groupMutes.mutedUntil,
    })
    .from(groupMutes)
    .where(and(buildActiveMuteFilter(groupId), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (row) => row.mutedUntil);
}
