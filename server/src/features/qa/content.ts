import { and, desc, eq, lt } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { qaMessages, qaThreads } from '../../db/schema/qa.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { deleteTargetNotifications } from '../notifications/service.js';
import { isReportable } from '../visibility/reportable.js';
import { scheduleQuestionExpiry } from './deadlines.js';
import { publishMessageChange } from './events.js';
import { deliverMessage } from './messages.js';
import { getThreadPath, lockMessage, type QaMessage } from './threads.js';

const PRECEDING_MESSAGE_COUNT = 4;

async function listSurroundingMessages({ db }: AppContext, message: QaMessage) {
  const precedingMessages = await db
    .select()
    .from(qaMessages)
    .where(
      and(eq(qaMessages.threadId, message.threadId), lt(qaMessages.createdAt, message.createdAt)),
    )
    .orderBy(desc(qaMessages.createdAt))
    .limit(PRECEDING_MESSAGE_COUNT);
  return [...precedingMessages.reverse(), message].map(({ id, senderId, text, createdAt }) => ({
    id,
    authorId: senderId,
    text,
    createdAt,
  }));
}

export const qaContentHandlers: ContentHandlers<'qa_message'> = {
  qa_message: {
    async findContent(context, id, reporterId) {
      const [row] = await context.db
        .select({ message: qaMessages, thread: qaThreads })
        .from(qaMessages)
        .innerJoin(qaThreads, eq(qaThreads.id, qaMessages.threadId))
        .where(eq(qaMessages.id, id));
      if (!row) return undefined;
      const { message, thread } = row;
      const isParticipant = reporterId === thread.fanId || reporterId === thread.starId;
      if (reporterId && !(isParticipant && isReportable(message.visibility))) return undefined;
      return {
        ...message,
        authorId: message.senderId,
        mediaIds: [],
        path: getThreadPath(thread.id),
        audienceCount: 1,
        surroundingMessages: await listSurroundingMessages(context, message),
      };
    },

    async setVisibility(context, id, visibility) {
      const { thread, message } = await lockMessage(context, id);
      if (message.visibility === visibility) return;
      await context.db.update(qaMessages).set({ visibility }).where(eq(qaMessages.id, id));
      publishMessageChange(context, message);
      await deleteTargetNotifications(context, id);
      if (visibility !== 'visible') return;
      // The expiry job skips a removed question, so a reinstated one needs it again.
      if (message.questionStatus === 'waiting') await scheduleQuestionExpiry(context, message);
      if (message.visibility !== 'hidden') await deliverMessage(context, thread, message);
    },
  },
};
