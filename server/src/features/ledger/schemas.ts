import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import {
  PAYMENT_PROVIDERS,
  PRODUCT_KINDS,
  PURCHASE_STATUSES,
  REFUND_REASONS,
} from '../../db/schema/ledger.js';
import { userSummarySchema } from '../users/summary.js';

export const productKindSchema = z.enum(PRODUCT_KINDS).meta({ id: 'ProductKind' });

const refundSchema = z
  .object({
    amountCents: z.number(),
    method: z.enum(['money', 'credit']),
    reason: z.enum(REFUND_REASONS),
    createdAt: z.date(),
    completedAt: z.date().nullable(),
  })
  .meta({ id: 'Refund' });

export const purchaseSchema = z
  .object({
    id: z.string(),
    productKind: productKindSchema,
    itemId: z.string(),
    title: z.string(),
    imageUrl: z.string().nullable(),
    path: z.string(),
    seller: userSummarySchema.nullable(),
    amountCents: z.number(),
    status: z.enum(PURCHASE_STATUSES).meta({ id: 'PurchaseStatus' }),
    provider: z.enum(PAYMENT_PROVIDERS),
    refund: refundSchema.nullable(),
    dueAt: z.date().nullable(),
    paymentDueAt: z.date().nullable(),
    paidAt: z.date().nullable(),
    deliveredAt: z.date().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Purchase' });

export const purchasePageSchema = createPageSchema(purchaseSchema).meta({ id: 'PurchasePage' });

export const purchaseFilterSchema = z
  .enum(['goods', 'calls', 'greetings', 'souvenirs', 'events', 'posts', 'questions'])
  .meta({ id: 'PurchaseFilter' });

export const purchaseQuerySchema = pageQuerySchema.extend({
  filter: purchaseFilterSchema.optional(),
});

export const creditListSchema = z.array(
  z
    .object({
      id: z.string(),
      amountCents: z.number(),
      sourcePurchaseId: z.string(),
      createdAt: z.date(),
    })
    .meta({ id: 'Credit' }),
);
