import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { defineEvent, publishEvent } from '../../realtime/publish.js';
import { toQuizResult } from './queries.js';
import type { QuizRow } from './rules.js';
import { quizResultSchema } from './schemas.js';

/** One channel carries the events of every quiz. A channel id has to be a UUID, hence the nil one. */
export const QUIZZES_CHANNEL_ID = '00000000-0000-0000-0000-000000000000';
const channel = `quizzes:${QUIZZES_CHANNEL_ID}`;

/** Clients spread their refetches over an interval that grows with `answerCount`. */
const quizShape = { quizId: z.string(), answerCount: z.number() };
const lockedShape = { ...quizShape, closesAt: z.date(), answerDistribution: z.array(z.number()) };

const changedEvent = defineEvent('QuizChangedEvent', 'quiz_changed', {
  ...quizShape,
  closesAt: z.date(),
});
const lockedEvent = defineEvent('QuizLockedEvent', 'quiz_locked', lockedShape);
/** Sent for a first result, a correction and a void, where `result` is null. */
const settledEvent = defineEvent('QuizSettledEvent', 'quiz_settled', {
  ...lockedShape,
  result: z.union([quizResultSchema, z.null()]),
});
const scoredEvent = defineEvent('QuizScoredEvent', 'quiz_scored', quizShape);

export const quizEventSchemas = [changedEvent, lockedEvent, settledEvent, scoredEvent];

const toEventValues = (quiz: QuizRow) => ({
  channel,
  quizId: quiz.id,
  closesAt: quiz.closesAt,
  answerCount: quiz.answerCount,
  answerDistribution: quiz.answerDistribution ?? [],
});

export function publishQuizChanged(context: AppContext, quiz: QuizRow): void {
  publishEvent(context, changedEvent, { ...toEventValues(quiz), type: 'quiz_changed' });
}

export function publishQuizLocked(context: AppContext, quiz: QuizRow): void {
  publishEvent(context, lockedEvent, { ...toEventValues(quiz), type: 'quiz_locked' });
}

export function publishQuizSettled(context: AppContext, quiz: QuizRow): void {
  const result = toQuizResult(quiz);
  publishEvent(context, settledEvent, { ...toEventValues(quiz), type: 'quiz_settled', result });
}

export function publishQuizScored(context: AppContext, quiz: QuizRow): void {
  publishEvent(context, scoredEvent, { ...toEventValues(quiz), type: 'quiz_scored' });
}
