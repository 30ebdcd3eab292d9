import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { priceTierSchema } from '../ledger/price-tiers.js';
import { eventInputShape, hostedEventSchema } from '../seats/schemas.js';
import { createCheckedTextSchema, holdableTextShape } from '../text-check/schemas.js';
import { fieldSchema } from '../users/field.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';

const MAX_LEARNERS = 100;

export const sessionParamsSchema = z.object({ sessionId: z.uuid() });

export const learningSessionInputSchema = z
  .object({
    ...eventInputShape,
    objectives: z.array(createCheckedTextSchema(100)).max(6),
    startAt: z.iso.datetime({ offset: true }),
    capacity: z.int().min(1).max(MAX_LEARNERS),
    priceCents: priceTierSchema,
  })
  .meta({ id: 'LearningSessionInput' });
export type LearningSessionInput = z.infer<typeof learningSessionInputSchema>;

export const learningSessionSchema = z
  .object({
    ...hostedEventSchema.shape,
    objectives: z.array(z.string()),
    /** The attendance that a certificate needs. */
    requiredSeconds: z.number(),
    /** The people who have attended one of the star's sessions. */
    taughtCount: z.number(),
    /** The viewer's own seat. */
    seat: z
      .object({
        hasPublishRequest: z.boolean(),
        attendedSeconds: z.number().nullable(),
        certificateId: z.string().nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'LearningSession' });

export const sessionQuestionInputSchema = z
  .object({ text: createCheckedTextSchema(300), ...holdableTextShape })
  .meta({ id: 'SessionQuestionInput' });

export const sessionQuestionPageSchema = createPageSchema(
  z
    .object({
      id: z.string(),
      author: userSummarySchema,
      text: z.string(),
      visibility: visibilitySchema,
      isAnswered: z.boolean(),
      createdAt: z.date(),
    })
    .meta({ id: 'SessionQuestion' }),
).meta({ id: 'SessionQuestionPage' });

export const passInputSchema = z
  .object({ userIds: z.array(z.uuid()).min(1).max(MAX_LEARNERS) })
  .meta({ id: 'PassInput' });

export const certificateSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    verificationUrl: z.string(),
    issuedAt: z.date(),
    sessionId: z.string(),
    title: z.string(),
    field: fieldSchema,
    learner: userSummarySchema,
    star: userSummarySchema,
    startAt: z.date(),
    durationMin: z.number(),
    attendedSeconds: z.number(),
  })
  .meta({ id: 'Certificate' });
export type Certificate = z.infer<typeof certificateSchema>;

export const certificatePageSchema = createPageSchema(certificateSchema).meta({
  id: 'CertificatePage',
});
