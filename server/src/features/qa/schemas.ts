import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { QUESTION_STATUSES } from '../../db/schema/qa.js';
import { priceTierSchema } from '../ledger/price-tiers.js';
import { createCheckedTextSchema, holdableTextShape } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';

export const offerInputSchema = z
  .object({ questionCount: z.int().min(1).max(20), priceCents: priceTierSchema })
  .meta({ id: 'QaOfferInput' });
export type OfferInput = z.infer<typeof offerInputSchema>;

const offerSchema = z
  .object({ id: z.string(), questionCount: z.number(), priceCents: z.number() })
  .meta({ id: 'QaOffer' });

export const counterShape = {
  remaining: z.number(),
  /** The size of the bundles that `remaining` comes from; 0 when none has a question left. */
  total: z.number(),
};

export const threadSchema = z
  .object({ id: z.string(), star: userSummarySchema, fan: userSummarySchema, ...counterShape })
  .meta({ id: 'QaThread' });

export const catalogSchema = z
  .object({
    star: userSummarySchema,
    offers: z.array(offerSchema),
    /** The viewer's thread with the star, once they have bought a bundle. */
    thread: threadSchema.or(z.null()),
  })
  .meta({ id: 'QaCatalog' });

export const messageSchema = z
  .object({
    id: z.string(),
    senderId: z.string(),
    text: z.string(),
    questionStatus: z.enum(QUESTION_STATUSES).meta({ id: 'QaQuestionStatus' }).or(z.null()),
    questionNumber: z.number().nullable(),
    bundleTotal: z.number(),
    questionId: z.string().nullable(),
    visibility: visibilitySchema,
    createdAt: z.date(),
  })
  .meta({ id: 'QaMessage' });

export const messagePageSchema = createPageSchema(messageSchema).meta({ id: 'QaMessagePage' });

export const questionInputSchema = z
  .object({ text: createCheckedTextSchema(300), ...holdableTextShape })
  .meta({ id: 'QaQuestionInput' });

export const replyInputSchema = z
  .object({
    text: createCheckedTextSchema(1000),
    /** Defaults to the oldest waiting question, or else to the latest one. */
    questionId: z.uuid().optional(),
    ...holdableTextShape,
  })
  .meta({ id: 'QaReplyInput' });

export const inboxQuerySchema = pageQuerySchema.extend({ state: z.enum(['waiting', 'all']) });
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const inboxPageSchema = createPageSchema(
  z
    .object({
      /** The thread's id. */
      id: z.string(),
      fan: userSummarySchema,
      waitingCount: z.number(),
      /** The oldest waiting question, or the latest message when all threads are listed. */
      text: z.string(),
      sentAt: z.date(),
    })
    .meta({ id: 'QaInboxEntry' }),
).meta({ id: 'QaInboxPage' });

export const inboxSummarySchema = z
  .object({ waitingCount: z.number(), oldestSentAt: z.date().nullable() })
  .meta({ id: 'QaInboxSummary' });
