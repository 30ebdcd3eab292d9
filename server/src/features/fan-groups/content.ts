import { and, asc, desc, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { fanGroups, groupMessages, groupReadMarkers } from '../../db/schema/fan-groups.js';
import { users } from '../../db/schema/users.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { selectUserSummary } from '../users/summary.js';
import { isReportable } from '../visibility/reportable.js';
import { getGroupPath } from './events.js';
import { setMessageVisibility } from './messages.js';

const NEIGHBOR_COUNT = 3;

type MessageRow = typeof groupMessages.$inferSelect;

async function listSurroundingMessages({ db }: AppContext, message: MessageRow) {
  const { id, groupId, senderId, text, visibility, createdAt } = groupMessages;
  const listNeighbors = (timeFilter: SQL, order: SQL) =>
    db
      .select({ id, authorId: senderId, text, createdAt })
      .from(groupMessages)
      .where(and(eq(groupId, message.groupId), eq(visibility, 'visible'), timeFilter))
      .orderBy(order)
      .limit(NEIGHBOR_COUNT);
  const earlierMessages = await listNeighbors(lt(createdAt, message.createdAt), desc(createdAt));
  const laterMessages = await listNeighbors(gt(createdAt, message.createdAt), asc(createdAt));
  return [
    ...earlierMessages.reverse(),
    { ...message, authorId: message.senderId },
    ...laterMessages,
  ];
}

/** A read marker outlives the membership, so someone who left over a message can report it. */
async function hadChatAccess({ db }: AppContext, userId: string, groupId: string) {
  if (userId === groupId) return true;
  const hasMarker = and(eq(groupReadMarkers.userId, userId), eq(groupReadMarkers.groupId, groupId));
  if ((await db.$count(groupReadMarkers, hasMarker)) > 0) return true;
  return (await db.$count(users, and(eq(users.id, userId), eq(users.role, 'staff')))) > 0;
}

export const fanGroupContentHandlers: ContentHandlers<'group_message'> = {
  group_message: {
    async findContent(context, id, reporterId) {
      const [row] = await context.db
        .select({ message: groupMessages, group: fanGroups, star: selectUserSummary(fanGroups.id) })
        .from(groupMessages)
        .innerJoin(fanGroups, eq(fanGroups.id, groupMessages.groupId))
        .where(eq(groupMessages.id, id));
      if (!row) return undefined;
      const { message, group, star } = row;
      if (reporterId && !isReportable(message.visibility)) return undefined;
      if (reporterId && !(await hadChatAccess(context, reporterId, group.id))) return undefined;
      return {
        authorId: message.senderId,
        text: message.text,
        mediaIds: [],
        visibility: message.visibility,
        path: getGroupPath(group.id),
        locationName: group.name ?? star.displayName,
        audienceCount: group.memberCount,
        surroundingMessages: await listSurroundingMessages(context, message),
      };
    },

    setVisibility: setMessageVisibility,
  },
};
