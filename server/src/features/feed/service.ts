import { and, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { definePreparedQuery } from '../../db/client.js';
import { buildPage, decodeCursor, type PageQuery } from '../../db/pagination.js';
import { activities } from '../../db/schema/activities.js';
import { paidPosts } from '../../db/schema/paid-posts.js';
import { follows } from '../../db/schema/stars.js';
import {
  activityContentColumns,
  buildActivitySelection,
  toActivity,
  type ActivityRow,
} from '../activities/queries.js';
import {
  buildPaidPostSelection,
  paidPostContentColumns,
  toPaidPost,
  type PaidPostRow,
} from '../paid-posts/queries.js';
import { buildAuthorFilter, buildItemFilter } from '../visibility/filter.js';

/** A row as JSON, in which times are strings. */
type JsonRow<Row> = {
  [Key in keyof Row]: Date extends Row[Key] ? Exclude<Row[Key], Date> | string : Row[Key];
};
type FeedRow =
  ({ type: 'activity' } & JsonRow<ActivityRow>) | ({ type: 'paid_post' } & JsonRow<PaidPostRow>);

const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

const viewerId = sql.placeholder('viewerId');
const rowLimit = sql.placeholder('rowLimit');

/** One index range scan per followed star, each stopping at the page size. */
function buildNewestRows(
  table: typeof activities | typeof paidPosts,
  columns: Parameters<typeof buildItemFilter>[1],
) {
  const isBeforeCursor = sql`(${table.publishedAt}, ${table.id}) < (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`;
  return sql`(
    select ${table.id}, ${table.publishedAt} from ${table}
    where ${and(eq(table.starId, follows.starId), isBeforeCursor, buildItemFilter(viewerId, columns))}
    order by ${desc(table.publishedAt)}, ${desc(table.id)} limit ${rowLimit}
  )`;
}

function buildJsonObject(type: FeedRow['type'], selection: Record<string, SQLWrapper>) {
  const properties = Object.entries(selection).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`,
  );
  return sql`json_build_object('type', ${sql.raw(`'${type}'`)}, ${sql.join(properties, sql`, `)})`;
}

function toFeedItem(context: AppContext, row: FeedRow) {
  const publishedAt = new Date(row.publishedAt);
  if (row.type === 'paid_post') return toPaidPost(context, { ...row, publishedAt });
  return toActivity(context, {
    ...row,
    publishedAt,
    editedAt: row.editedAt === null ? null : new Date(row.editedAt),
  });
}

const getFeedQuery = definePreparedQuery((db) =>
  db
    .select({
      // Drizzle maps each column of each row in JavaScript; one JSON column halves that cost.
      item: sql<FeedRow>`case when ${activities.id} is null
        then ${buildJsonObject('paid_post', buildPaidPostSelection(viewerId))}
        else ${buildJsonObject('activity', buildActivitySelection(viewerId))} end`,
    })
    .from(
      sql`(
      select entry.* from ${follows} cross join lateral (
        ${buildNewestRows(activities, activityContentColumns)} union all ${buildNewestRows(paidPosts, paidPostContentColumns)}
      ) entry
      where ${follows.fanId} = ${viewerId} and ${buildAuthorFilter(viewerId, follows.starId)}
      order by entry.published_at desc, entry.id desc limit ${rowLimit}
    ) page`,
    )
    .leftJoin(activities, sql`${activities.id} = page.id`)
    .leftJoin(paidPosts, sql`${paidPosts.id} = page.id`)
    .orderBy(sql`page.published_at desc, page.id desc`)
    .prepare('list_feed'),
);

export async function listFeed(context: AppContext, viewerId: string, query: PageQuery) {
  const [cursorTime, cursorId] =
    query.cursor === undefined ? FIRST_PAGE_CURSOR : decodeCursor(query.cursor);
  const rows = await getFeedQuery(context.db).execute({
    viewerId,
    cursorTime,
    cursorId,
    rowLimit: query.limit + 1,
  });
  const items = rows.map(({ item }) => toFeedItem(context, item));
  return buildPage(items, query, (item) => item.publishedAt);
}
