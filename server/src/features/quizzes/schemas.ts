import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { DISPUTE_STATUSES, QUIZ_EVENT_KINDS } from '../../db/schema/quizzes.js';
import { mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema, holdableTextShape } from '../text-check/schemas.js';
import { fieldSchema } from '../users/field.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';
import { QUIZ_STATUSES } from './rules.js';

export const MAX_OPTION_COUNT = 6;

export const quizParamsSchema = z.object({ quizId: z.uuid() });
export const optionIndexSchema = z
  .int()
  .min(0)
  .max(MAX_OPTION_COUNT - 1);

export const quizResultSchema = z
  .object({
    correctIndex: z.number(),
    summary: z.string().nullable(),
    sourceName: z.string(),
    sourceUrl: z.string().nullable(),
  })
  .meta({ id: 'QuizResult' });

const starAnswerSchema = z
  .object({
    id: z.string(),
    choice: z.number(),
    /** Empty when there is none, or the viewer may not see it. */
    comment: z.string(),
    visibility: visibilitySchema,
  })
  .meta({ id: 'QuizStarAnswer' });

export const quizSchema = z
  .object({
    id: z.string(),
    status: z.enum(QUIZ_STATUSES).meta({ id: 'QuizStatus' }),
    field: fieldSchema,
    question: z.string(),
    options: z.array(z.string()),
    resolutionCriteria: z.string(),
    revision: z.number(),
    cover: z.union([mediaAssetSchema, z.null()]),
    featuredStar: z.union([userSummarySchema, z.null()]),
    opensAt: z.date(),
    closesAt: z.date(),
    answerCount: z.number(),
    /** Null until the lock, for every viewer. */
    answerDistribution: z.array(z.number()).nullable(),
    /** Null until the lock, except for the featured star. */
    starAnswer: z.union([starAnswerSchema, z.null()]),
    result: z.union([quizResultSchema, z.null()]),
    /** Staff and the featured star do not play for points. */
    viewerRole: z.enum(['player', 'staff', 'featured_star']),
    myChoice: z.number().nullable(),
    myPoints: z.number(),
  })
  .meta({ id: 'Quiz' });
export type Quiz = z.infer<typeof quizSchema>;

export const quizPageSchema = createPageSchema(quizSchema).meta({ id: 'QuizPage' });

export const quizListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'locked', 'decided']),
  field: fieldSchema.optional(),
});

const quizHistoryEntrySchema = z
  .object({
    id: z.number(),
    kind: z.enum(QUIZ_EVENT_KINDS),
    reason: z.string().nullable(),
    closesAt: z.date().nullable(),
    correctIndex: z.number().nullable(),
    previousIndex: z.number().nullable(),
    sourceName: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'QuizHistoryEntry' });

export const quizDetailSchema = z
  .object({
    ...quizSchema.shape,
    /** Oldest first. */
    history: z.array(quizHistoryEntrySchema),
    /** The open quiz without an answer from the viewer that closes first. */
    nextQuizId: z.string().nullable(),
    /** The viewer's dispute of the present result. */
    myDispute: z
      .object({ status: z.enum(DISPUTE_STATUSES), reply: z.string().nullable() })
      .nullable(),
  })
  .meta({ id: 'QuizDetail' });
export type QuizDetail = z.infer<typeof quizDetailSchema>;

const answerShape = { choice: optionIndexSchema, revision: z.int32().min(1) };

export const answerInputSchema = z.object(answerShape).meta({ id: 'QuizAnswerInput' });
export type AnswerInput = z.infer<typeof answerInputSchema>;

export const starAnswerInputSchema = z
  .object({ ...answerShape, comment: createCheckedTextSchema(140, 0), ...holdableTextShape })
  .meta({ id: 'QuizStarAnswerInput' });
export type StarAnswerInput = z.infer<typeof starAnswerInputSchema>;

export const disputeInputSchema = z
  .object({ reason: createCheckedTextSchema(500) })
  .meta({ id: 'QuizDisputeInput' });

export const preferencesSchema = z
  .object({ hideQuizResults: z.boolean(), remindersEnabled: z.boolean() })
  .meta({ id: 'QuizPreferences' });
export type Preferences = z.infer<typeof preferencesSchema>;

const streakSchema = z.object({ current: z.number(), best: z.number() }).meta({ id: 'QuizStreak' });
export type Streak = z.infer<typeof streakSchema>;

export const overviewSchema = z
  .object({
    openCount: z.number(),
    lockedCount: z.number(),
    streak: streakSchema,
    weekRank: z.number().nullable(),
  })
  .meta({ id: 'QuizOverview' });

const accuracyShape = { answeredCount: z.number(), correctCount: z.number() };

export const recordSchema = z
  .object({
    ...accuracyShape,
    points: z.number(),
    streak: streakSchema,
    fields: z.array(z.object({ field: fieldSchema, ...accuracyShape })),
    streakBadges: z.array(z.object({ length: z.number(), isEarned: z.boolean() })),
    /** The finished periods in which the player has rank 1, newest first. */
    periodWins: z.array(z.object({ period: z.enum(['week', 'season']), startAt: z.date() })),
  })
  .meta({ id: 'QuizRecord' });
export type QuizRecord = z.infer<typeof recordSchema>;
