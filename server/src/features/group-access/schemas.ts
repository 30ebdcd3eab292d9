import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { qualifyColumn, selectUserSummary, userSummarySchema } from '../users/summary.js';

export const groupRoleSchema = z
  .enum(['visitor', 'member', 'star', 'staff'])
  .meta({ id: 'GroupRole' });
export type GroupRole = z.infer<typeof groupRoleSchema>;

export const groupSummarySchema = z
  .object({ id: z.string(), name: z.string().nullable(), star: userSummarySchema })
  .meta({ id: 'FanGroupSummary' });

export const groupParamsSchema = z.object({ groupId: z.uuid() });

/** A selection that yields the `FanGroupSummary` of `groupId` without a join. */
export function selectGroupSummary(groupId: SQLWrapper): SQL<z.infer<typeof groupSummarySchema>> {
  return sql`(
    select json_build_object(
      'id', summary_group.id, 'name', summary_group.name, 'star', ${selectUserSummary(groupId)}
    ) from fan_groups summary_group where summary_group.id = ${qualifyColumn(groupId)}
  )`;
}
