import { eq } from 'drizzle-orm';
import { fanGroups } from '../../db/schema/fan-groups.js';
import { groupActivities, groupEntries } from '../../db/schema/group-activities.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { isReportable } from '../visibility/reportable.js';
import { setEntryVisibility } from './entries.js';
import { getActivityPath } from './events.js';

export const groupActivityContentHandlers: ContentHandlers<'group_entry'> = {
  group_entry: {
    async findContent(context, id, reporterId) {
      const [row] = await context.db
        .select({
          entry: groupEntries,
          locationName: groupActivities.title,
          audienceCount: fanGroups.memberCount,
        })
        .from(groupEntries)
        .innerJoin(groupActivities, eq(groupActivities.id, groupEntries.activityId))
        .innerJoin(fanGroups, eq(fanGroups.id, groupEntries.groupId))
        .where(eq(groupEntries.id, id));
      if (!row || (reporterId && !isReportable(row.entry.visibility))) return undefined;
      const { entry, ...location } = row;
      return { ...entry, ...location, path: getActivityPath(entry.activityId) };
    },

    setVisibility: setEntryVisibility,
  },
};
