import { and, asc, desc, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { qaBundles, qaMessages, qaThreads } from '../../db/schema/qa.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/job.js';
import { submitContent } from '../cases/submit-content.js';
import { deliverPurchase } from '../ledger/earnings.js';
import { notifyUsers } from '../notifications/service.js';
import {
  getAnswerDueAt,
  getBundle,
  getReplyDueAt,
  isBundleOverdue,
  refundBundleJob,
  scheduleQuestionExpiry,
} from './deadlines.js';
import { publishCounter, publishMessage, publishMessageChange, qaNotifications } from './events.js';
import {
  buildMessageFilter,
  findMessage,
  findThread,
  getMessage,
  getThreadPath,
  lockThread,
  type QaMessage,
  type QaThread,
} from './threads.js';

interface Submission {
  threadId: string;
  messageId: string;
  senderId: string;
  text: string;
  isTextHeld: boolean;
}

type MessageDetails = Pick<
  typeof qaMessages.$inferInsert,
  'bundleId' | 'questionId' | 'questionNumber' | 'questionStatus'
>;

/** The first reply in a bundle delivers its purchase, and ends its 14-day refund deadline. */
async function applyReply(context: AppContext, reply: QaMessage, questionId: string) {
  const question = await getMessage(context, questionId);
  if (question.questionStatus === 'waiting' && getAnswerDueAt(question) > reply.createdAt) {
    await context.db
      .update(qaMessages)
      .set({ questionStatus: 'answered' })
      .where(eq(qaMessages.id, questionId));
    publishMessageChange(context, question);
  }
  const [bundle] = await context.db
    .update(qaBundles)
    .set({ firstReplyAt: new Date() })
    .where(and(eq(qaBundles.id, reply.bundleId), isNull(qaBundles.firstReplyAt)))
    .returning();
  if (bundle) await deliverPurchase(context, bundle.purchaseId);
}

/** Hands a message to the other participant: at once, or when staff release held text. */
export async function deliverMessage(context: AppContext, thread: QaThread, message: QaMessage) {
  if (message.questionId) await applyReply(context, message, message.questionId);
  await context.db
    .update(qaThreads)
    .set({ lastMessageAt: new Date() })
    .where(eq(qaThreads.id, thread.id));
  await publishMessage(context, message.id);
  const isQuestion = message.senderId === thread.fanId;
  await notifyUsers(context, [isQuestion ? thread.starId : thread.fanId], {
    kind: isQuestion ? qaNotifications.asked : qaNotifications.replied,
    actorId: message.senderId,
    targetId: message.id,
    path: getThreadPath(thread.id),
  });
}

/** The app chooses `messageId`, so a retry returns the stored message and costs nothing. */
function saveMessage(
  context: AppContext,
  { threadId, messageId, senderId, text, isTextHeld }: Submission,
  senderColumn: 'fanId' | 'starId',
  prepareMessage: (context: AppContext) => Promise<MessageDetails>,
) {
  return runTransaction(context, async (context) => {
    const row = await findThread(context, senderId, threadId);
    const thread = requireFound(
      row?.[senderColumn] === senderId ? row : null,
      `Thread ${threadId}`,
    );
    await lockThread(context, threadId);
    const previous = await findMessage(context, messageId);
    if (previous) {
      const isRetry = previous.senderId === senderId && previous.threadId === threadId;
      return requireFound(isRetry ? previous : null, `Message ${messageId}`);
    }

    const details = await prepareMessage(context);
    const visibility = await submitContent(context, {
      targetType: 'qa_message',
      targetId: messageId,
      authorId: senderId,
      text,
      isTextHeld,
    });
    await context.db
      .insert(qaMessages)
      .values({ id: messageId, threadId, senderId, text, visibility, ...details });
    const message = await getMessage(context, messageId);
    if (message.questionStatus) await scheduleQuestionExpiry(context, message);
    if (visibility === 'visible') await deliverMessage(context, thread, message);
    return message;
  });
}

/** Takes one question from the oldest bundle that has one. */
async function spendQuestion(context: AppContext, threadId: string): Promise<MessageDetails> {
  const bundles = await context.db
    .select()
    .from(qaBundles)
    .where(and(eq(qaBundles.threadId, threadId), gt(qaBundles.remaining, 0)))
    .orderBy(asc(qaBundles.createdAt));
  const bundle = bundles.find((candidate) => !isBundleOverdue(candidate));
  if (!bundle) throw new AppError(409, 'no_questions_left', `remaining is 0 in thread ${threadId}`);

  const remaining = bundle.remaining - 1;
  const firstQuestionAt = bundle.firstQuestionAt ?? new Date();
  await context.db
    .update(qaBundles)
    .set({ remaining, firstQuestionAt })
    .where(eq(qaBundles.id, bundle.id));
  if (!bundle.firstQuestionAt) {
    const runAt = getReplyDueAt(firstQuestionAt);
    await enqueueJob(context, refundBundleJob, { bundleId: bundle.id }, { runAt });
  }
  await publishCounter(context, threadId);
  return {
    bundleId: bundle.id,
    questionStatus: 'waiting',
    questionNumber: bundle.total - remaining,
  };
}

async function findRepliedQuestion(
  { db }: AppContext,
  { threadId, senderId, questionId }: Submission & { questionId?: string },
): Promise<QaMessage | undefined> {
  const isQuestion = and(
    eq(qaMessages.threadId, threadId),
    isNotNull(qaMessages.questionStatus),
    questionId === undefined ? undefined : eq(qaMessages.id, questionId),
    buildMessageFilter(senderId),
  );
  const [oldestWaiting] = await db
    .select()
    .from(qaMessages)
    .where(and(isQuestion, eq(qaMessages.questionStatus, 'waiting')))
    .orderBy(asc(qaMessages.createdAt))
    .limit(1);
  if (oldestWaiting) return oldestWaiting;
  const [latest] = await db
    .select()
    .from(qaMessages)
    .where(isQuestion)
    .orderBy(desc(qaMessages.createdAt))
    .limit(1);
  return latest;
}

export function sendQuestion(context: AppContext, submission: Submission) {
  return saveMessage(context, submission, 'fanId', (context) =>
    spendQuestion(context, submission.threadId),
  );
}

/** Free at any counter value, but only in response to a question of a bundle that still stands. */
export function sendReply(context: AppContext, submission: Submission & { questionId?: string }) {
  return saveMessage(context, submission, 'starId', async (context) => {
    const question = await findRepliedQuestion(context, submission);
    const bundle = question && (await getBundle(context, question.bundleId));
    if (!bundle || bundle.refundedAt || isBundleOverdue(bundle)) {
      throw new AppError(409, 'question_closed', `Thread ${submission.threadId} has no question`);
    }
    return { bundleId: bundle.id, questionId: question.id };
  });
}
