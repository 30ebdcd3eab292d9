import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { ENTRY_STATUSES, JUDGING_DECISIONS } from '../../db/schema/auditions.js';
import { timeInputSchema } from '../../http/validation.js';
import { mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema } from '../text-check/schemas.js';
import { fieldSchema } from '../users/field.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';

const MAX_ROUND_COUNT = 5;

export const auditionParamsSchema = z.object({ auditionId: z.uuid() });

/** `open` and `judging` describe the current round. */
const statusSchema = z
  .enum(['upcoming', 'open', 'judging', 'completed'])
  .meta({ id: 'AuditionStatus' });
export type AuditionStatus = z.infer<typeof statusSchema>;

const entryStatusSchema = z.enum(ENTRY_STATUSES).meta({ id: 'AuditionEntryStatus' });

const auditionSummarySchema = z
  .object({
    id: z.string(),
    field: fieldSchema,
    title: z.string(),
    cover: mediaAssetSchema,
    status: statusSchema,
    opensAt: z.date(),
    /** The deadline of the current round. */
    closesAt: z.date(),
    currentRound: z.number(),
    roundCount: z.number(),
    entrantCount: z.number(),
    visibility: visibilitySchema,
    /** The viewer's own entry. */
    entry: z
      .object({ status: entryStatusSchema, round: z.number(), isShowcased: z.boolean() })
      .nullable(),
  })
  .meta({ id: 'AuditionSummary' });
export type AuditionSummary = z.infer<typeof auditionSummarySchema>;

export const auditionPageSchema = createPageSchema(auditionSummarySchema).meta({
  id: 'AuditionPage',
});

export const auditionQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['current', 'entered', 'completed']),
  field: fieldSchema.optional(),
});
export type AuditionQuery = z.infer<typeof auditionQuerySchema>;

const roundSchema = z
  .object({
    round: z.number(),
    task: z.string(),
    closesAt: z.date(),
    publishedAt: z.date().nullable(),
    /** The viewer's own video. `feedback` is empty until the results are published. */
    submission: z
      .object({ video: mediaAssetSchema, visibility: visibilitySchema, feedback: z.string() })
      .nullable(),
  })
  .meta({ id: 'AuditionRound' });

const winnerSchema = z
  .object({ submissionId: z.string(), user: userSummarySchema, video: mediaAssetSchema })
  .meta({ id: 'AuditionWinner' });

export const auditionSchema = z
  .object({
    ...auditionSummarySchema.shape,
    brief: z.string(),
    rounds: z.array(roundSchema),
    winnerCount: z.number(),
    /** Those of the winners who agreed to be shown. */
    showcasedWinners: z.array(winnerSchema),
  })
  .meta({ id: 'Audition' });
export type Audition = z.infer<typeof auditionSchema>;

export const auditionInputSchema = z
  .object({
    field: fieldSchema,
    title: createCheckedTextSchema(80, 1, 'label'),
    brief: createCheckedTextSchema(2000),
    coverMediaId: z.uuid(),
    opensAt: timeInputSchema,
    rounds: z
      .array(z.object({ task: createCheckedTextSchema(300), closesAt: timeInputSchema }))
      .min(1)
      .max(MAX_ROUND_COUNT),
  })
  .refine(
    ({ opensAt, rounds }) =>
      rounds.every(({ closesAt }, index) => closesAt > (rounds[index - 1]?.closesAt ?? opensAt)),
    { path: ['rounds'], message: 'closesAt must be after opensAt and after the previous closesAt' },
  )
  .meta({ id: 'AuditionInput' });
export type AuditionInput = z.infer<typeof auditionInputSchema>;

export const videoInputSchema = z
  .object({ videoMediaId: z.uuid() })
  .meta({ id: 'AuditionVideoInput' });

export const showcaseInputSchema = z
  .object({ isShowcased: z.boolean() })
  .meta({ id: 'AuditionShowcaseInput' });

/** Holds nothing that identifies the entrant. */
const judgedSubmissionSchema = z
  .object({
    id: z.string(),
    entryNumber: z.number(),
    video: mediaAssetSchema,
    decision: z.enum(JUDGING_DECISIONS).nullable(),
    feedback: z.string(),
  })
  .meta({ id: 'AuditionSubmission' });

export const submissionPageSchema = createPageSchema(judgedSubmissionSchema).meta({
  id: 'AuditionSubmissionPage',
});

export const submissionQuerySchema = pageQuerySchema.extend({
  decision: z.enum(['undecided', ...JUDGING_DECISIONS]),
});
export type SubmissionQuery = z.infer<typeof submissionQuerySchema>;

export const judgingProgressSchema = z
  .object({
    undecidedCount: z.number(),
    shortlistedCount: z.number(),
    eliminatedCount: z.number(),
    /** Videos that the upload queue or the review queue has not decided yet. */
    inReviewCount: z.number(),
  })
  .meta({ id: 'AuditionJudgingProgress' });

export const decisionInputSchema = z
  .object({
    /** The video that the judge watched. */
    videoMediaId: z.uuid(),
    decision: z.enum(JUDGING_DECISIONS),
    feedback: createCheckedTextSchema(500, 0),
  })
  .meta({ id: 'AuditionDecisionInput' });
export type DecisionInput = z.infer<typeof decisionInputSchema>;
