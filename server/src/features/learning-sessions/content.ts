import type { ContentHandlers } from '../cases/content-handler.js';
import { createEventContentHandler } from '../seats/content.js';
import { getEventPath } from '../seats/notifications.js';
import { getEvent } from '../seats/records.js';
import { isReportable } from '../visibility/reportable.js';
import { findQuestion, updateQuestion } from './questions.js';
import { listObjectives } from './service.js';

export const learningSessionContentHandlers: ContentHandlers<
  'learning_session' | 'session_question'
> = {
  learning_session: createEventContentHandler('session', listObjectives),

  session_question: {
    async findContent(context, id, reporterId) {
      const question = await findQuestion(context, id);
      if (!question) return undefined;
      const session = await getEvent(context, question.sessionId);
      const canReport = reporterId === session.starId && isReportable(question.visibility);
      if (reporterId && !canReport) return undefined;
      return {
        ...question,
        mediaIds: [],
        path: getEventPath(session),
        locationName: session.title,
        audienceCount: 1,
      };
    },

    setVisibility: (context, id, visibility) => updateQuestion(context, id, { visibility }),
  },
};
