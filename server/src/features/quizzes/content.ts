import { eq } from 'drizzle-orm';
import { quizStarAnswers, quizzes } from '../../db/schema/quizzes.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { isReportable } from '../visibility/reportable.js';
import { publishQuizChanged } from './events.js';
import { findQuizRow, getQuizRow } from './rows.js';
import { getQuizPath } from './rules.js';

/** The reportable content of a quiz is the featured star's comment. Uploads target the quiz. */
export const quizContentHandlers: ContentHandlers<'quiz'> = {
  quiz: {
    async findContent({ db }, id, reporterId) {
      const [row] = await db
        .select({ starAnswer: quizStarAnswers, quiz: quizzes })
        .from(quizStarAnswers)
        .innerJoin(quizzes, eq(quizzes.id, quizStarAnswers.quizId))
        .where(eq(quizStarAnswers.id, id));
      if (!row) return undefined;
      const { starAnswer, quiz } = row;
      const isRevealed = quiz.answerDistribution !== null && isReportable(starAnswer.visibility);
      if (reporterId && !isRevealed) return undefined;
      return {
        authorId: starAnswer.starId,
        text: starAnswer.comment,
        mediaIds: [],
        visibility: starAnswer.visibility,
        path: getQuizPath(quiz.id),
        locationName: quiz.question,
        audienceCount: quiz.answerCount,
      };
    },

    async setVisibility(context, id, visibility) {
      const [starAnswer] = await context.db
        .update(quizStarAnswers)
        .set({ visibility })
        .where(eq(quizStarAnswers.id, id))
        .returning();
      if (starAnswer) publishQuizChanged(context, await getQuizRow(context, starAnswer.quizId));
    },

    async onMediaDecided(context, quizId) {
      const quiz = await findQuizRow(context, quizId);
      if (quiz && quiz.state !== 'draft') publishQuizChanged(context, quiz);
    },
  },
};
