import { sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { NotificationParams } from '../../db/schema/notifications.js';
import { publishNotifications } from '../notifications/service.js';
import { getQuizPath, type QuizRow } from './rules.js';

/** Above this many recipients the inbox rows are not also sent to sockets one by one. */
const MAX_PUBLISHED_COUNT = 1000;

/**
 * Writes inbox rows in one statement. `recipients` is a query, possibly a data-modifying one, that
 * yields `user_id` and the notification `type`. Returns the number of rows and the highest user id.
 */
export async function notifyInBulk(
  context: AppContext,
  quiz: QuizRow,
  recipients: SQL,
  params: NotificationParams,
): Promise<{ rowCount: number; lastUserId: string | null }> {
  const { rows } = await context.db.execute<{
    rowCount: number;
    lastUserId: string | null;
    notificationIds: string[];
  }>(sql`
    with recipients as (${recipients}), inserted as (
      insert into notifications (user_id, type, category, params, path, deliver_at)
      select user_id, type, 'quizzes', ${JSON.stringify({ question: quiz.question, ...params })}::jsonb,
        ${getQuizPath(quiz.id)}, ${new Date()}
      from recipients
      returning id
    )
    select (select count(*)::int from inserted) as "rowCount",
      (select user_id from recipients order by user_id desc limit 1) as "lastUserId",
      array(select id::text from inserted limit ${MAX_PUBLISHED_COUNT}) as "notificationIds"`);
  const { rowCount = 0, lastUserId = null, notificationIds = [] } = rows[0] ?? {};
  if (rowCount <= MAX_PUBLISHED_COUNT) await publishNotifications(context, notificationIds);
  return { rowCount, lastUserId };
}
