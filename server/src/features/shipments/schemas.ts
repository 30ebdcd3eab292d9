import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { SHIPMENT_KINDS, SHIPMENT_STATUSES } from '../../db/schema/shipments.js';
import { postalAddressSchema } from '../addresses/schemas.js';
import { createCheckedTextSchema, createExemptTextSchema } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';

export const shipmentParamsSchema = z.object({ shipmentId: z.uuid() });

const shipmentLineSchema = z
  .object({
    listingId: z.string(),
    star: userSummarySchema,
    title: z.string(),
    imageUrl: z.string().nullable(),
    unitPriceCents: z.number(),
    quantity: z.number(),
  })
  .meta({ id: 'ShipmentLine' });

export const shipmentSchema = z
  .object({
    id: z.string(),
    productKind: z.enum(SHIPMENT_KINDS),
    status: z.enum(SHIPMENT_STATUSES).meta({ id: 'ShipmentStatus' }),
    buyer: userSummarySchema,
    lines: z.array(shipmentLineSchema),
    deliveryFeeCents: z.number(),
    totalCents: z.number(),
    address: postalAddressSchema.or(z.null()),
    carrier: z.string().nullable(),
    trackingNumber: z.string().nullable(),
    cancellationNote: z.string().nullable(),
    createdAt: z.date(),
    paidAt: z.date().nullable(),
    shippedAt: z.date().nullable(),
    deliveredAt: z.date().nullable(),
    cancelledAt: z.date().nullable(),
  })
  .meta({ id: 'Shipment' });

export const shipmentPageSchema = createPageSchema(shipmentSchema).meta({ id: 'ShipmentPage' });

export const shipmentQuerySchema = pageQuerySchema.extend({
  status: z.enum(SHIPMENT_STATUSES).exclude(['unpaid']).meta({ id: 'ShipmentQueue' }),
});

export const trackingInputSchema = z
  .object({
    carrier: createCheckedTextSchema(40, 1, 'label'),
    trackingNumber: createExemptTextSchema('a code that the carrier issues', 60),
  })
  .meta({ id: 'TrackingInput' });
export type TrackingInput = z.infer<typeof trackingInputSchema>;

export const cancellationInputSchema = z
  .object({ note: createCheckedTextSchema(300) })
  .meta({ id: 'ShipmentCancellationInput' });

export const queueSummarySchema = z
  .object({ waitingCount: z.number() })
  .meta({ id: 'ShopQueueSummary' });
