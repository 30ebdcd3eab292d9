import { z } from 'zod';
import { definePublicRoute, type Route } from '../../src/http/route.js';
import { addMilliseconds } from '../../src/lib/time.js';
import { createQuiz } from '../quiz-factories.js';

export const quizzesDevRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/dev/quizzes',
    operationId: 'createDevQuiz',
    body: z.object({
      question: z.string(),
      /** Negative for a quiz that is already locked. */
      closesInMs: z.number(),
      featuredStarId: z.uuid().optional(),
    }),
    response: z.object({ id: z.string() }),
    async handler({ context, body: { closesInMs, ...values } }) {
      const closesAt = addMilliseconds(new Date(), closesInMs);
      return { id: await createQuiz(context, { ...values, closesAt }) };
    },
  }),
];
