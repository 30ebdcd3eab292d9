import { and, eq, getTableColumns, gt, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { qaBundles, qaMessages, qaThreads } from '../../db/schema/qa.js';
import { requireFound } from '../../http/errors.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter, buildItemFilter } from '../visibility/filter.js';

export type QaThread = typeof qaThreads.$inferSelect;
export type QaMessage = typeof qaMessages.$inferSelect;

export const getThreadPath = (threadId: string) => `/questions/${threadId}`;

/** Blocks apply to the whole thread, so a message needs only its own state checked. */
export const buildMessageFilter = (viewerId: string) =>
  buildItemFilter(viewerId, {
    id: qaMessages.id,
    authorId: qaMessages.senderId,
    visibility: qaMessages.visibility,
  });

/** A thread is open to its two participants, unless one has blocked the other or is gone. */
export async function findThread({ db }: AppContext, viewerId: string, threadId: string) {
  const [thread] = await db
    .select({
      ...getTableColumns(qaThreads),
      star: selectUserSummary(qaThreads.starId),
      fan: selectUserSummary(qaThreads.fanId),
    })
    .from(qaThreads)
    .where(
      and(
        eq(qaThreads.id, threadId),
        or(eq(qaThreads.fanId, viewerId), eq(qaThreads.starId, viewerId)),
        buildAuthorFilter(viewerId, qaThreads.fanId),
        buildAuthorFilter(viewerId, qaThreads.starId),
      ),
    );
  return thread;
}

export async function getCounter({ db }: AppContext, threadId: string) {
  const [counter] = await db
    .select({
      remaining: sql<number>`coalesce(sum(${qaBundles.remaining}), 0)::int`,
      total: sql<number>`coalesce(sum(${qaBundles.total}), 0)::int`,
    })
    .from(qaBundles)
    .where(and(eq(qaBundles.threadId, threadId), gt(qaBundles.remaining, 0)));
  return requireFound(counter, 'Aggregate row');
}

export async function getThread(context: AppContext, viewerId: string, threadId: string) {
  const thread = requireFound(await findThread(context, viewerId, threadId), `Thread ${threadId}`);
  return { ...thread, ...(await getCounter(context, threadId)) };
}

/** Every change to a thread's bundles or messages takes this lock first. */
export async function lockThread({ db }: AppContext, threadId: string): Promise<QaThread> {
  const [thread] = await db
    .select()
    .from(qaThreads)
    .where(eq(qaThreads.id, threadId))
    .for('no key update');
  return requireFound(thread, `Thread ${threadId}`);
}

function selectMessages({ db }: AppContext) {
  return db
    .select({ ...getTableColumns(qaMessages), bundleTotal: qaBundles.total })
    .from(qaMessages)
    .innerJoin(qaBundles, eq(qaBundles.id, qaMessages.bundleId));
}

export async function findMessage(context: AppContext, messageId: string) {
  const [message] = await selectMessages(context).where(eq(qaMessages.id, messageId));
  return message;
}

export async function getMessage(context: AppContext, messageId: string) {
  return requireFound(await findMessage(context, messageId), `Message ${messageId}`);
}

/** Locks the message's thread, and reads the message as it is under that lock. */
export async function lockMessage(context: AppContext, messageId: string) {
  const thread = await lockThread(context, (await getMessage(context, messageId)).threadId);
  return { thread, message: await getMessage(context, messageId) };
}

/** The newest first. */
export async function listMessages(
  context: AppContext,
  viewerId: string,
  threadId: string,
  query: PageQuery,
) {
  requireFound(await findThread(context, viewerId, threadId), `Thread ${threadId}`);
  const keyset = buildKeyset(query, qaMessages.createdAt, qaMessages.id);
  const messages = await selectMessages(context)
    .where(and(eq(qaMessages.threadId, threadId), buildMessageFilter(viewerId), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(messages, query, (message) => message.createdAt);
}
