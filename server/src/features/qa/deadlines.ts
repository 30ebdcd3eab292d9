import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { purchases } from '../../db/schema/ledger.js';
import { qaBundles, qaMessages } from '../../db/schema/qa.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { defineJob, enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { refundPurchase } from '../ledger/refunds.js';
import { notifyUsers } from '../notifications/service.js';
import { publishCounter, publishMessageChange, qaNotifications } from './events.js';
import {
  findMessage,
  getThreadPath,
  lockMessage,
  lockThread,
  type QaMessage,
  type QaThread,
} from './threads.js';

const ANSWER_TIMEOUT_MS = 7 * DAY_MS;
const FIRST_REPLY_TIMEOUT_MS = 14 * DAY_MS;

type QaBundle = typeof qaBundles.$inferSelect;

export const expireQuestionJob = defineJob('expire_qa_question', z.object({ messageId: z.uuid() }));
export const refundBundleJob = defineJob('refund_qa_bundle', z.object({ bundleId: z.uuid() }));

export const getAnswerDueAt = (question: QaMessage) =>
  addMilliseconds(question.createdAt, ANSWER_TIMEOUT_MS);

export const getReplyDueAt = (firstQuestionAt: Date) =>
  addMilliseconds(firstQuestionAt, FIRST_REPLY_TIMEOUT_MS);

/** Such a bundle is about to be refunded, so it takes no question or reply. */
export const isBundleOverdue = ({ firstQuestionAt, firstReplyAt }: QaBundle) =>
  firstQuestionAt !== null && !firstReplyAt && getReplyDueAt(firstQuestionAt) <= new Date();

export async function scheduleQuestionExpiry(context: AppContext, question: QaMessage) {
  const options = { runAt: getAnswerDueAt(question), key: question.id };
  await enqueueJob(context, expireQuestionJob, { messageId: question.id }, options);
}

export async function getBundle({ db }: AppContext, bundleId: string): Promise<QaBundle> {
  const [bundle] = await db.select().from(qaBundles).where(eq(qaBundles.id, bundleId));
  return requireFound(bundle, `Bundle ${bundleId}`);
}

const notifyFan = (
  context: AppContext,
  thread: QaThread,
  name: 'declined' | 'expired' | 'unanswered',
) =>
  notifyUsers(context, [thread.fanId], {
    kind: qaNotifications[name],
    actorId: thread.starId,
    path: getThreadPath(thread.id),
  });

const isReturnable = (question: QaMessage) =>
  question.questionStatus === 'waiting' && question.visibility !== 'removed';

async function returnQuestion(
  context: AppContext,
  thread: QaThread,
  question: QaMessage,
  questionStatus: 'declined' | 'expired',
): Promise<void> {
  await context.db.update(qaMessages).set({ questionStatus }).where(eq(qaMessages.id, question.id));
  await context.db
    .update(qaBundles)
    .set({ remaining: sql`${qaBundles.remaining} + 1` })
    .where(eq(qaBundles.id, question.bundleId));
  publishMessageChange(context, question);
  await publishCounter(context, thread.id);
  await notifyFan(context, thread, questionStatus);
}

export async function declineQuestion(
  context: AppContext,
  starId: string,
  messageId: string,
): Promise<void> {
  await runTransaction(context, async (context) => {
    const { thread, message } = await lockMessage(context, messageId);
    const question = requireFound(
      thread.starId === starId ? message : null,
      `Message ${messageId}`,
    );
    if (question.questionStatus === 'declined') return;
    if (!isReturnable(question)) {
      throw new AppError(409, 'question_closed', `Message ${messageId} is not a waiting question`);
    }
    await returnQuestion(context, thread, question, 'declined');
  });
}

export async function expireQuestion(
  context: AppContext,
  { messageId }: { messageId: string },
): Promise<void> {
  // Account deletion may have purged the message since the job was enqueued.
  if (!(await findMessage(context, messageId))) return;
  await runTransaction(context, async (context) => {
    const { thread, message } = await lockMessage(context, messageId);
    if (isReturnable(message)) await returnQuestion(context, thread, message, 'expired');
  });
}

/** Takes a bundle off the counter and closes its waiting questions. The caller settles the money. */
export async function closeBundle(context: AppContext, bundle: QaBundle): Promise<void> {
  await context.db
    .update(qaBundles)
    .set({ remaining: 0, refundedAt: new Date() })
    .where(and(eq(qaBundles.id, bundle.id), isNull(qaBundles.refundedAt)));
  const questions = await context.db
    .update(qaMessages)
    .set({ questionStatus: 'cancelled' })
    .where(
      and(
        eq(qaMessages.threadId, bundle.threadId),
        eq(qaMessages.bundleId, bundle.id),
        eq(qaMessages.questionStatus, 'waiting'),
      ),
    )
    .returning();
  for (const question of questions) publishMessageChange(context, question);
  await publishCounter(context, bundle.threadId);
}

export async function refundUnansweredBundle(
  context: AppContext,
  { bundleId }: { bundleId: string },
): Promise<void> {
  await runTransaction(context, async (context) => {
    // The purchase is locked before the thread, as checkout does when it revokes one.
    const [row] = await context.db
      .select({ threadId: qaBundles.threadId })
      .from(qaBundles)
      .innerJoin(purchases, eq(purchases.id, qaBundles.purchaseId))
      .where(eq(qaBundles.id, bundleId))
      .for('no key update', { of: purchases });
    if (!row) return;
    const thread = await lockThread(context, row.threadId);
    const bundle = await getBundle(context, bundleId);
    if (bundle.firstReplyAt || bundle.refundedAt) return;
    await closeBundle(context, bundle);
    await refundPurchase(context, bundle.purchaseId, 'not_delivered');
    await notifyFan(context, thread, 'unanswered');
  });
}
