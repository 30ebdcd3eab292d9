import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { fanGroups, groupMembers, groupMutes } from '../../db/schema/fan-groups.js';
import { AppError, requireFound } from '../../http/errors.js';
import type { SessionUser } from '../users/session-user.js';
import { buildAuthorFilter, buildItemFilter } from '../visibility/filter.js';
import type { GroupRole } from './schemas.js';

export type Viewer = Pick<SessionUser, 'id' | 'role'>;

export interface GroupAccess {
  group: typeof fanGroups.$inferSelect;
  role: GroupRole;
  joinedAt: Date | null;
  mutedUntil: Date | null;
}

/** False for a banned or deleted user. A null viewer has no blocks. */
const buildAccountFilter = (userId: SQLWrapper) => buildAuthorFilter(sql`null`, userId);

/** A group is closed to the users whom its star blocks, and to all once the star is gone. */
export function buildOpenGroupFilter(viewer: Viewer, groupId: SQLWrapper): SQL {
  if (viewer.role === 'staff') return buildAccountFilter(groupId);
  return sql`(${buildAccountFilter(groupId)}
    and not exists (select from blocks where blocker_id = ${groupId} and blocked_id = ${viewer.id}))`;
}

/** `buildVisibilityFilter`, except that blocks hide nothing from the moderators of the group. */
export function buildGroupContentFilter(
  viewer: Viewer,
  columns: Record<'id' | 'authorId' | 'visibility' | 'groupId', SQLWrapper>,
): SQL {
  const isModerator = viewer.role === 'staff' ? sql`true` : eq(columns.groupId, viewer.id);
  return sql`(${buildItemFilter(viewer.id, columns)} and (
    ${buildAuthorFilter(viewer.id, columns.authorId)}
    or (${isModerator} and ${buildAccountFilter(columns.authorId)})
  ))`;
}

export function getGroupRole(viewer: Viewer, groupId: string, isMember: boolean): GroupRole {
  if (viewer.id === groupId) return 'star';
  if (viewer.role === 'staff') return 'staff';
  return isMember ? 'member' : 'visitor';
}

export const isGroupModerator = (role: GroupRole) => role === 'star' || role === 'staff';

export const buildMemberFilter = (groupId: SQLWrapper | string, userId: string) =>
  and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId));

export const buildActiveMuteFilter = (groupId: SQLWrapper | string) =>
  and(eq(groupMutes.groupId, groupId), gt(groupMutes.mutedUntil, new Date()));

export async function findGroupAccess(
  context: AppContext,
  viewer: Viewer,
  groupId: string,
): Promise<GroupAccess | undefined> {
  const [row] = await context.db
    .select({
      group: fanGroups,
      joinedAt: groupMembers.joinedAt,
      mutedUntil: groupMutes.mutedUntil,
    })
    .from(fanGroups)
    .leftJoin(groupMembers, buildMemberFilter(groupId, viewer.id))
    .leftJoin(groupMutes, and(buildActiveMuteFilter(groupId), eq(groupMutes.userId, viewer.id)))
    .where(and(eq(fanGroups.id, groupId), buildOpenGroupFilter(viewer, fanGroups.id)));
  return row && { ...row, role: getGroupRole(viewer, groupId, row.joinedAt !== null) };
}

export async function requireGroupAccess(
  context: AppContext,
  viewer: Viewer,
  groupId: string,
): Promise<GroupAccess> {
  return requireFound(await findGroupAccess(context, viewer, groupId), `Group ${groupId}`);
}

/** A member or a moderator. */
export async function requireGroupReader(
  context: AppContext,
  viewer: Viewer,
  groupId: string,
): Promise<GroupAccess> {
  const access = await requireGroupAccess(context, viewer, groupId);
  if (access.role === 'visitor') {
    throw new AppError(403, 'not_group_member', `User ${viewer.id} is not in group ${groupId}`);
  }
  return access;
}

export async function requireGroupModerator(
  context: AppContext,
  viewer: Viewer,
  groupId: string,
): Promise<GroupAccess> {
  const access = await requireGroupAccess(context, viewer, groupId);
  if (!isGroupModerator(access.role)) {
    throw new AppError(403, 'forbidden', `User ${viewer.id} does not moderate group ${groupId}`);
  }
  return access;
}
