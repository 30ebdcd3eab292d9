import { sql, type SQL } from 'drizzle-orm';
import { cases } from '../../db/schema/cases.js';
import { selectMediaRows, type MediaRow } from '../media/assets.js';
import { qualifyColumn } from '../users/summary.js';

export function selectSnapshotMedia(): SQL<MediaRow[]> {
  return selectMediaRows(
    sql`array(select jsonb_array_elements_text(${cases.snapshot} -> 'mediaIds')::uuid)`,
  );
}

/** The name of the fan group in which the case's message was sent; null for other content. */
export function selectGroupName(): SQL<string | null> {
  return sql`(
    select fan_group.name from group_messages message
    join fan_groups fan_group on fan_group.id = message.group_id
    where message.id = ${qualifyColumn(cases.targetId)}
  )`;
}
