import { and, count, eq, isNotNull, min, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { qaMessages, qaThreads } from '../../db/schema/qa.js';
import { requireFound } from '../../http/errors.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import type { InboxQuery } from './schemas.js';
import { buildMessageFilter } from './threads.js';

const isWaiting = eq(qaMessages.questionStatus, 'waiting');

const buildThreadFilter = (starId: string) =>
  and(eq(qaThreads.starId, starId), buildAuthorFilter(starId, qaThreads.fanId));

/** Waiting threads by their oldest question, or all threads by their latest message. */
export async function listInbox({ db }: AppContext, starId: string, query: InboxQuery) {
  const isWaitingOnly = query.state === 'waiting';
  const buildThreadMessageFilter = (filter?: SQL) =>
    and(eq(qaMessages.threadId, qaThreads.id), buildMessageFilter(starId), filter);
  const preview = db
    .select({ text: qaMessages.text, createdAt: qaMessages.createdAt })
    .from(qaMessages)
    .where(buildThreadMessageFilter(isWaitingOnly ? isWaiting : undefined))
    .orderBy(isWaitingOnly ? qaMessages.createdAt : sql`${qaMessages.createdAt} desc`)
    .limit(1)
    .as('preview');
  const keyset = isWaitingOnly
    ? buildKeyset(query, preview.createdAt, qaThreads.id, 'asc')
    : buildKeyset(query, qaThreads.lastMessageAt, qaThreads.id);

  const entries = await db
    .select({
      id: qaThreads.id,
      fan: selectUserSummary(qaThreads.fanId),
      waitingCount: db.$count(qaMessages, buildThreadMessageFilter(isWaiting)),
      text: preview.text,
      sentAt: preview.createdAt,
      lastMessageAt: qaThreads.lastMessageAt,
    })
    .from(qaThreads)
    .crossJoinLateral(preview)
    .where(and(buildThreadFilter(starId), isNotNull(qaThreads.lastMessageAt), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(entries, query, ({ sentAt, lastMessageAt }) =>
    isWaitingOnly ? sentAt : (lastMessageAt ?? sentAt),
  );
}

export async function getInboxSummary({ db }: AppContext, starId: string) {
  const [summary] = await db
    .select({ waitingCount: count(), oldestSentAt: min(qaMessages.createdAt) })
    .from(qaMessages)
    .innerJoin(qaThreads, eq(qaThreads.id, qaMessages.threadId))
    .where(and(buildThreadFilter(starId), isWaiting, buildMessageFilter(starId)));
  return requireFound(summary, 'Aggregate row');
}
