import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { shipmentLines, shipments } from '../../db/schema/shipments.js';
import { requireFound } from '../../http/errors.js';
import { isMediaReleased, selectMediaRow, toMediaAsset } from '../media/assets.js';
import { selectUserSummary } from '../users/summary.js';
import type { shipmentQuerySchema } from './schemas.js';

export function sumLineCents(lines: { unitPriceCents: number; quantity: number }[]): number {
  return lines.reduce((sum, line) => sum + line.unitPriceCents * line.quantity, 0);
}

export function buildShipmentFilter(shipmentId: string, buyerId?: string) {
  const isBuyer = buyerId === undefined ? undefined : eq(shipments.buyerId, buyerId);
  return and(eq(shipments.id, shipmentId), isBuyer);
}

function selectShipments({ db }: AppContext) {
  return db
    .select({ shipment: shipments, buyer: selectUserSummary(shipments.buyerId) })
    .from(shipments);
}

async function attachLines(context: AppContext, rows: Awaited<ReturnType<typeof selectShipments>>) {
  const shipmentIds = rows.map(({ shipment }) => shipment.id);
  const lineRows = await context.db
    .select({
      line: shipmentLines,
      star: selectUserSummary(shipmentLines.starId),
      image: selectMediaRow(shipmentLines.imageMediaId),
    })
    .from(shipmentLines)
    .where(inArray(shipmentLines.shipmentId, shipmentIds))
    .orderBy(shipmentLines.title);

  return rows.map(({ shipment, buyer }) => {
    const lines = lineRows
      .filter(({ line }) => line.shipmentId === shipment.id)
      .map(({ line, star, image }) => ({
        ...line,
        star,
        imageUrl: image && isMediaReleased(image) ? toMediaAsset(context, image).smallUrl : null,
      }));
    return {
      ...shipment,
      buyer,
      lines,
      totalCents: sumLineCents(lines) + shipment.deliveryFeeCents,
    };
  });
}

/** Without `buyerId` it returns anyone's shipment, for staff. */
export async function getShipment(context: AppContext, shipmentId: string, buyerId?: string) {
  const rows = await selectShipments(context).where(buildShipmentFilter(shipmentId, buyerId));
  const [shipment] = await attachLines(context, rows);
  return requireFound(shipment, `Shipment ${shipmentId}`);
}

/** Open work lists the oldest payment first, finished work the newest. */
export async function listShipments(
  context: AppContext,
  query: z.infer<typeof shipmentQuerySchema>,
) {
  const isOpen = query.status === 'paid' || query.status === 'shipped';
  const keyset = buildKeyset(query, shipments.paidAt, shipments.id, isOpen ? 'asc' : 'desc');
  const rows = await selectShipments(context)
    .where(and(eq(shipments.status, query.status), isNotNull(shipments.paidAt), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(await attachLines(context, rows), query, (row) => row.paidAt ?? row.createdAt);
}

export function listShipmentLines(context: AppContext, shipmentId: string) {
  return context.db.select().from(shipmentLines).where(eq(shipmentLines.shipmentId, shipmentId));
}

/** The shipments that contain a listing and have not left the warehouse. */
export async function listUnshippedShipmentIds(
  context: AppContext,
  listingId: string,
): Promise<string[]> {
  const rows = await context.db
    .select({ id: shipments.id })
    .from(shipments)
    .innerJoin(shipmentLines, eq(shipmentLines.shipmentId, shipments.id))
    .where(
      and(eq(shipmentLines.listingId, listingId), inArray(shipments.status, ['unpaid', 'paid'])),
    );
  return rows.map(({ id }) => id);
}

export async function getShippingSummary({ db }: AppContext) {
  return { waitingCount: await db.$count(shipments, eq(shipments.status, 'paid')) };
}
