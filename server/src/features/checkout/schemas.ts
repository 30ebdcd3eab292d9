import { z } from 'zod';
import { PAYMENT_METHODS } from '../../db/schema/ledger.js';
import { productKindSchema } from '../ledger/schemas.js';

export const intentInputSchema = z
  .object({
    productKind: productKindSchema,
    itemId: z.uuid(),
    /** The price that the buyer saw. A different present price is refused with `price_changed`. */
    expectedAmountCents: z.int().optional(),
  })
  .meta({ id: 'PurchaseIntentInput' });
export type IntentInput = z.infer<typeof intentInputSchema>;

export const intentSchema = z
  .object({
    id: z.string(),
    amountCents: z.number(),
    paymentMethod: z.enum(PAYMENT_METHODS),
    /** For `Billing.purchase`; null for a card payment. */
    productId: z.string().nullable(),
    /** For `CardPayments.pay`; null for a store payment. */
    cardClientSecret: z.string().nullable(),
    /** Whether the buyer has an unspent credit of this price tier. */
    hasCredit: z.boolean(),
    expiresAt: z.date(),
  })
  .meta({ id: 'PurchaseIntent' });

const entitlementSchema = z
  .object({
    id: z.string(),
    kind: productKindSchema,
    refId: z.string(),
    storeTxId: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Entitlement' });

export const paymentResultSchema = z
  .object({
    /** `refunded` and `credited`: the payment arrived when the item was no longer available. */
    status: z.enum(['granted', 'refunded', 'credited']),
    purchaseId: z.string(),
    /** Null for a card payment and after a refund. */
    entitlement: entitlementSchema.nullable(),
  })
  .meta({ id: 'PaymentResult' });
export type PaymentResult = z.infer<typeof paymentResultSchema>;
