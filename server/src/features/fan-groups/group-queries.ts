import { and, eq, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import {
  fanGroups,
  groupMembers,
  groupMessages,
  groupMutes,
  groupReadMarkers,
} from '../../db/schema/fan-groups.js';
import { requireFound } from '../../http/errors.js';
import {
  buildActiveMuteFilter,
  buildMemberFilter,
  buildOpenGroupFilter,
  getGroupRole,
  type Viewer,
} from '../group-access/access.js';
import { isHeldByRaidMode } from '../group-access/posting-rules.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import { buildMessageFilter } from './message-queries.js';
import type { FanGroup, GroupQuery, MessagePreview } from './schemas.js';

const MAX_UNREAD_COUNT = 100;

const buildJoinedFilter = (viewer: Viewer) =>
  or(eq(fanGroups.id, viewer.id), isNotNull(groupMembers.userId));

function selectGroups({ db }: AppContext, viewer: Viewer) {
  const readableMessages = sql`${groupMessages} where ${and(
    buildJoinedFilter(viewer),
    eq(groupMessages.groupId, fanGroups.id),
    buildMessageFilter(viewer),
  )}`;
  const unreadCount: SQL<number> = sql`(
    select count(*)::int from (
      select from ${readableMessages}
        and ${groupMessages.senderId} <> ${viewer.id}
        and ${groupMessages.createdAt} > coalesce(${groupReadMarkers.readAt}, ${fanGroups.createdAt})
      limit ${MAX_UNREAD_COUNT}
    ) unread
  )`;
  const lastMessage: SQL<MessagePreview | null> = sql`(
    select json_build_object(
      'sender', ${selectUserSummary(groupMessages.senderId)}, 'text', ${groupMessages.text}
    ) from ${readableMessages} order by ${groupMessages.createdAt} desc limit 1
  )`;
  return db
    .select({
      group: fanGroups,
      star: selectUserSummary(fanGroups.id),
      joinedAt: groupMembers.joinedAt,
      mutedUntil: groupMutes.mutedUntil,
      unreadCount,
      lastMessage,
    })
    .from(fanGroups)
    .leftJoin(groupMembers, buildMemberFilter(fanGroups.id, viewer.id))
    .leftJoin(
      groupMutes,
      and(buildActiveMuteFilter(fanGroups.id), eq(groupMutes.userId, viewer.id)),
    )
    .leftJoin(
      groupReadMarkers,
      and(eq(groupReadMarkers.groupId, fanGroups.id), eq(groupReadMarkers.userId, viewer.id)),
    );
}

function toGroup(viewer: Viewer, row: Awaited<ReturnType<typeof selectGroups>>[number]): FanGroup {
  return {
    ...row,
    ...row.group,
    isRaidModeOn: row.group.raidModeStartedAt !== null,
    role: getGroupRole(viewer, row.group.id, row.joinedAt !== null),
    isHeldByRaidMode: isHeldByRaidMode(row),
  };
}

export async function getGroup(
  context: AppContext,
  viewer: Viewer,
  groupId: string,
): Promise<FanGroup> {
  const [row] = await selectGroups(context, viewer).where(
    and(eq(fanGroups.id, groupId), buildOpenGroupFilter(viewer, fanGroups.id)),
  );
  return toGroup(viewer, requireFound(row, `Group ${groupId}`));
}

function buildScopeFilter(viewer: Viewer, scope: GroupQuery['scope']) {
  if (scope === 'joined') return buildJoinedFilter(viewer);
  return and(
    ne(fanGroups.id, viewer.id),
    isNull(groupMembers.userId),
    viewer.role === 'staff' ? undefined : buildAuthorFilter(viewer.id, fanGroups.id),
  );
}

/** Largest first. The scope `joined` includes a star's own group. */
export async function listGroups(context: AppContext, viewer: Viewer, query: GroupQuery) {
  const keyset = buildKeyset(query, fanGroups.memberCount, fanGroups.id);
  const rows = await selectGroups(context, viewer)
    .where(
      and(
        buildScopeFilter(viewer, query.scope),
        buildOpenGroupFilter(viewer, fanGroups.id),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const groups = rows.map((row) => toGroup(viewer, row));
  return buildPage(groups, query, (group) => group.memberCount);
}
