import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A user id, or the placeholder for one in a prepared query. */
export type ViewerId = string | SQLWrapper;

interface ContentColumns {
  id: SQLWrapper;
  authorId: SQLWrapper;
  visibility: SQLWrapper;
}

/** False for a banned or deleted user, and for one who blocks or is blocked by the viewer. */
export function buildAuthorFilter(viewerId: ViewerId, authorId: SQLWrapper): SQL {
  return sql`(
    ${authorId} not in (
      select blocked_id from blocks where blocker_id = ${viewerId}
      union all select blocker_id from blocks where blocked_id = ${viewerId}
    )
    and not exists (
      select from users hidden_user where hidden_user.id = ${authorId}
        and (hidden_user.deletion_requested_at is not null or hidden_user.account_status = 'banned')
    )
  )`;
}

/** The item's own state: approved, or the viewer's own, and not reported by the viewer. */
export function buildItemFilter(viewerId: ViewerId, columns: ContentColumns): SQL {
  return sql`(
    (${columns.visibility} = 'visible'
      or (${columns.authorId} = ${viewerId} and ${columns.visibility} not in ('removed', 'deleted')))
    and ${columns.id} not in (select target_id from reports where reporter_id = ${viewerId})
  )`;
}

/** The condition for every query that returns user content: review, reports and blocks. */
export function buildVisibilityFilter(viewerId: ViewerId, columns: ContentColumns): SQL {
  return sql`(${buildItemFilter(viewerId, columns)} and ${buildAuthorFilter(viewerId, columns.authorId)})`;
}
