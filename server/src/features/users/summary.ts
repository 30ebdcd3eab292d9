import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

/** All that one user may learn about another. */
export const userSummarySchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    /** 360 pixels wide. */
    avatarUrl: z.string().nullable(),
    /** The same image, 900 pixels wide. */
    portraitUrl: z.string().nullable(),
    isStar: z.boolean(),
  })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.infer<typeof userSummarySchema>;

/**
 * Wraps a column for use inside a correlated subquery. In a selection from a single table Drizzle
 * omits the table name of top-level columns, which would bind them to the subquery's table.
 */
export const qualifyColumn = (column: SQLWrapper): SQL => sql`${column}`;

/** A selection that yields the `UserSummary` of `userId` without a join. */
export function selectUserSummary(userId: SQLWrapper): SQL<UserSummary> {
  return sql`(
    select json_build_object(
      'id', summary_user.id,
      'displayName', summary_user.display_name,
      'avatarUrl', '/media/' || summary_user.avatar_media_id || '/small.webp',
      'portraitUrl', '/media/' || summary_user.avatar_media_id || '/medium.webp',
      'isStar', summary_user.role = 'star'
    ) from users summary_user where summary_user.id = ${qualifyColumn(userId)}
  )`;
}
