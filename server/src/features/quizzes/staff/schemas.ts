import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../../db/pagination.js';
import { createCheckedTextSchema } from '../../text-check/schemas.js';
import { fieldSchema } from '../../users/field.js';
import { userSummarySchema } from '../../users/summary.js';
import { MAX_OPTION_COUNT, optionIndexSchema, quizDetailSchema, quizSchema } from '../schemas.js';

const timeSchema = z.iso.datetime({ offset: true });
const reasonSchema = createCheckedTextSchema(300);

const toComparableText = (text: string) => text.normalize().toLowerCase().replace(/\s+/g, ' ');

export const quizInputSchema = z
  .object({
    field: fieldSchema,
    question: createCheckedTextSchema(140, 1, 'label'),
    options: z
      .array(createCheckedTextSchema(60, 1, 'label'))
      .min(2)
      .max(MAX_OPTION_COUNT)
      .refine((options) => new Set(options.map(toComparableText)).size === options.length, {
        message: 'options must be distinct',
      }),
    resolutionCriteria: createCheckedTextSchema(500, 1, 'label'),
    featuredStarId: z.uuid().nullable(),
    coverMediaId: z.uuid().nullable(),
    /** Null, or a time in the past, opens the quiz when it is published. */
    opensAt: timeSchema.nullable(),
    closesAt: timeSchema,
    isDraft: z.boolean(),
  })
  .meta({ id: 'QuizInput' });
export type QuizInput = z.infer<typeof quizInputSchema>;

export const duplicateInputSchema = z.object({ id: z.uuid() }).meta({ id: 'QuizDuplicateInput' });

export const closeInputSchema = z
  .object({
    /** A time in the past closes the quiz retroactively; without it the quiz closes now. */
    closesAt: timeSchema.optional(),
    reason: reasonSchema,
  })
  .meta({ id: 'QuizCloseInput' });
export type CloseInput = z.infer<typeof closeInputSchema>;

export const closeImpactQuerySchema = z.object({ closesAt: timeSchema });
export const closeImpactSchema = z
  .object({ revertedCount: z.number(), removedCount: z.number() })
  .meta({ id: 'QuizCloseImpact' });

const resultShape = {
  correctIndex: optionIndexSchema,
  /** Such as "13 sixes". */
  summary: createCheckedTextSchema(80, 1, 'label').optional(),
  sourceName: createCheckedTextSchema(100, 1, 'label'),
  sourceUrl: z
    .url({ protocol: /^https?$/, hostname: z.regexes.domain })
    .max(500)
    .optional(),
};

export const settlementInputSchema = z.object(resultShape).meta({ id: 'QuizSettlementInput' });
export type SettlementInput = z.infer<typeof settlementInputSchema>;

export const correctionInputSchema = z
  .object({ ...resultShape, reason: reasonSchema })
  .meta({ id: 'QuizCorrectionInput' });
export type CorrectionInput = z.infer<typeof correctionInputSchema>;

export const voidInputSchema = z.object({ reason: reasonSchema }).meta({ id: 'QuizVoidInput' });

export const dismissalInputSchema = z
  .object({ reply: reasonSchema })
  .meta({ id: 'QuizDisputeDismissalInput' });

export const staffListQuerySchema = pageQuerySchema.extend({
  /** `attention`: awaiting a result, or disputed. `live`: open or scheduled. */
  queue: z.enum(['attention', 'live', 'draft', 'decided']).meta({ id: 'StaffQuizQueue' }),
});
export type StaffListQuery = z.infer<typeof staffListQuerySchema>;

export const staffQuizPageSchema = createPageSchema(
  z.object({ ...quizSchema.shape, openDisputeCount: z.number() }).meta({ id: 'StaffQuiz' }),
).meta({ id: 'StaffQuizPage' });

export const staffQuizDetailSchema = z
  .object({ ...quizDetailSchema.shape, openDisputeCount: z.number(), isWordingFrozen: z.boolean() })
  .meta({ id: 'StaffQuizDetail' });

export const staffSummarySchema = z
  .object({ awaitingResultCount: z.number(), disputedCount: z.number() })
  .meta({ id: 'StaffQuizSummary' });

export const disputePageSchema = createPageSchema(
  z
    .object({
      id: z.string(),
      user: userSummarySchema,
      choice: z.number().nullable(),
      reason: z.string(),
      createdAt: z.date(),
    })
    .meta({ id: 'QuizDispute' }),
).meta({ id: 'QuizDisputePage' });
