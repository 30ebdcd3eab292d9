import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { listingInputShape, listingShape } from '../shipments/listings.js';
import { fieldSchema } from '../users/field.js';

const MAX_LINE_COUNT = 20;
const MAX_QUANTITY = 10;

const stockSchema = z.int().min(0).max(100_000);

export const marketItemSchema = z
  .object({
    ...listingShape,
    priceCents: z.number(),
    /** Unsold units, the reserved ones included. */
    stock: z.number(),
    /** Units that a fan can buy now. */
    availableCount: z.number(),
    isWithdrawn: z.boolean(),
  })
  .meta({ id: 'MarketItem' });

export const marketItemPageSchema = createPageSchema(marketItemSchema).meta({
  id: 'MarketItemPage',
});

export const marketQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['newest', 'price_low', 'price_high']).meta({ id: 'MarketSort' }).optional(),
  field: fieldSchema.optional(),
  starId: z.uuid().optional(),
});

export const marketItemInputSchema = z
  .object({
    ...listingInputShape,
    priceCents: z.int().min(100).max(5_000_000),
    /** Read on creation only: a form that was open during a sale must not undo it. */
    initialStock: stockSchema,
  })
  .meta({ id: 'MarketItemInput' });
export type MarketItemInput = z.infer<typeof marketItemInputSchema>;

export const stockInputSchema = z
  .object({ stock: stockSchema, expectedStock: stockSchema })
  .meta({ id: 'MarketStockInput' });
export type StockInput = z.infer<typeof stockInputSchema>;

export const cartInputSchema = z
  .object({
    itemIds: z.array(z.uuid()).max(MAX_LINE_COUNT),
    /** The buyer's unpaid order, whose reservation counts as available to them. */
    orderId: z.uuid().optional(),
  })
  .meta({ id: 'CartInput' });
export type CartInput = z.infer<typeof cartInputSchema>;

export const cartQuoteSchema = z
  .object({
    /** Omits the items that are no longer on sale. */
    items: z.array(marketItemSchema),
    deliveryFeeCents: z.number(),
  })
  .meta({ id: 'CartQuote' });

export const orderInputSchema = z
  .object({
    addressId: z.uuid(),
    /** An order for an earlier version of the cart; it is cancelled if it is still unpaid. */
    replacesOrderId: z.uuid().optional(),
    lines: z
      .array(z.object({ itemId: z.uuid(), quantity: z.int().min(1).max(MAX_QUANTITY) }))
      .min(1)
      .max(MAX_LINE_COUNT)
      .refine((lines) => new Set(lines.map((line) => line.itemId)).size === lines.length, {
        message: 'lines repeats an itemId',
      }),
  })
  .meta({ id: 'MarketOrderInput' });
export type OrderInput = z.infer<typeof orderInputSchema>;
