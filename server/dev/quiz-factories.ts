import { randomUUID } from 'node:crypto';
import type { AppContext } from '../src/context.js';
import { quizzes } from '../src/db/schema/quizzes.js';
import { lockQuizJob } from '../src/features/quizzes/jobs.js';
import { enqueueJob } from '../src/jobs/job.js';
import { addMilliseconds, DAY_MS } from '../src/lib/time.js';

export type QuizOverrides = Partial<typeof quizzes.$inferInsert>;

/** Inserts a published quiz that closes in a day, unless `overrides` says otherwise. */
export async function createQuiz(context: AppContext, overrides: QuizOverrides = {}) {
  const closesAt = overrides.closesAt ?? addMilliseconds(new Date(), DAY_MS);
  const quizId = overrides.id ?? randomUUID();
  await context.db.insert(quizzes).values({
    state: 'published',
    field: 'sports',
    question: 'Who wins the harbor derby?',
    options: ['Home', 'Draw', 'Away'],
    resolutionCriteria: 'The score after 90 minutes in the official match report.',
    opensAt: addMilliseconds(closesAt < new Date() ? closesAt : new Date(), -2 * DAY_MS),
    ...overrides,
    id: quizId,
    closesAt,
  });
  await enqueueJob(context, lockQuizJob, { quizId }, { key: quizId, runAt: closesAt });
  return quizId;
}
