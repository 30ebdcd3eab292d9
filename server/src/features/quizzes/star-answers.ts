import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { quizStarAnswers } from '../../db/schema/quizzes.js';
import { requireFound } from '../../http/errors.js';
import { submitContent } from '../cases/submit-content.js';
import { assertAnswerAccepted } from './answers.js';
import { runQuizTransaction } from './rows.js';
import type { StarAnswerInput } from './schemas.js';

interface StarAnswerSubmission extends StarAnswerInput {
  quizId: string;
  starId: string;
  isTextHeld: boolean;
}

export function saveStarAnswer(context: AppContext, input: StarAnswerSubmission): Promise<void> {
  const { quizId, starId, choice, comment, isTextHeld } = input;
  return runQuizTransaction(context, quizId, async (context, quiz) => {
    const isFeatured = quiz.featuredStarId === starId && quiz.state !== 'draft';
    assertAnswerAccepted(requireFound(isFeatured ? quiz : undefined, `Quiz ${quizId}`), input);

    const [previous] = await context.db
      .select()
      .from(quizStarAnswers)
      .where(eq(quizStarAnswers.quizId, quizId))
      .for('no key update');
    const id = previous?.id ?? randomUUID();
    const visibility =
      previous?.comment === comment
        ? previous.visibility
        : await submitContent(context, {
            targetType: 'quiz',
            targetId: id,
            authorId: starId,
            text: comment,
            isTextHeld,
            currentVisibility: previous?.visibility,
          });
    const values = { choice, comment, visibility, answeredAt: new Date() };
    await context.db
      .insert(quizStarAnswers)
      .values({ id, quizId, starId, ...values })
      .onConflictDoUpdate({ target: quizStarAnswers.quizId, set: values });
  });
}
