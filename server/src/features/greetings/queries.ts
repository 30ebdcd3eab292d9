import { and, count, eq, isNotNull, min, ne, or, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { greetingOrders } from '../../db/schema/greetings.js';
import { requireFound } from '../../http/errors.js';
import { selectMediaRow, toMediaAsset } from '../media/assets.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter, buildItemFilter, buildVisibilityFilter } from '../visibility/filter.js';
import type { fanOrderQuerySchema, queueQuerySchema } from './schemas.js';

function selectOrders({ db }: AppContext, viewerId: string) {
  const isRequestVisible = buildVisibilityFilter(viewerId, {
    id: greetingOrders.id,
    authorId: greetingOrders.fanId,
    visibility: greetingOrders.requestVisibility,
  });
  // A delivered video is the fan's to keep, so a later block or deletion does not hide it.
  const isVideoVisible = buildItemFilter(viewerId, {
    id: greetingOrders.videoMediaId,
    authorId: greetingOrders.starId,
    visibility: greetingOrders.videoVisibility,
  });
  return db
    .select({
      order: greetingOrders,
      star: selectUserSummary(greetingOrders.starId),
      fan: selectUserSummary(greetingOrders.fanId),
      video: selectMediaRow(greetingOrders.videoMediaId),
      isRequestVisible: sql<boolean>`${isRequestVisible}`,
      isVideoVisible: sql<boolean | null>`${isVideoVisible}`,
    })
    .from(greetingOrders);
}

type OrderRow = Awaited<ReturnType<typeof selectOrders>>[number];

function toOrder(context: AppContext, viewerId: string, { order, video, ...row }: OrderRow) {
  const isStar = order.starId === viewerId;
  const canWatch = row.isVideoVisible && (isStar || order.status === 'delivered');
  return {
    ...order,
    ...row,
    request: row.isRequestVisible ? order : null,
    video: video && canWatch ? toMediaAsset(context, video) : null,
    purchaseId: isStar ? null : order.purchaseId,
  };
}

const isPurchased = ne(greetingOrders.status, 'draft');

export async function getOrder(context: AppContext, viewerId: string, orderId: string) {
  const isParticipant = or(
    eq(greetingOrders.fanId, viewerId),
    and(eq(greetingOrders.starId, viewerId), isPurchased),
  );
  const [row] = await selectOrders(context, viewerId).where(
    and(eq(greetingOrders.id, orderId), isParticipant),
  );
  return toOrder(context, viewerId, requireFound(row, `Greeting order ${orderId}`));
}

export async function listFanOrders(
  context: AppContext,
  fanId: string,
  query: z.infer<typeof fanOrderQuerySchema>,
) {
  const keyset = buildKeyset(query, greetingOrders.createdAt, greetingOrders.id);
  const isOwnOrder = and(eq(greetingOrders.fanId, fanId), eq(greetingOrders.starId, query.starId));
  const rows = await selectOrders(context, fanId)
    .where(and(isOwnOrder, isPurchased, keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const orders = rows.map((row) => toOrder(context, fanId, row));
  return buildPage(orders, query, (order) => order.createdAt);
}

/** Open orders by deadline, or closed ones with the latest first. */
export async function listStarOrders(
  context: AppContext,
  starId: string,
  query: z.infer<typeof queueQuerySchema>,
) {
  const isOpen = query.state === 'open';
  const keyset = isOpen
    ? buildKeyset(query, greetingOrders.dueAt, greetingOrders.id, 'asc')
    : buildKeyset(query, greetingOrders.closedAt, greetingOrders.id);
  const rows = await selectOrders(context, starId)
    .where(
      and(
        eq(greetingOrders.starId, starId),
        isOpen ? eq(greetingOrders.status, 'paid') : isNotNull(greetingOrders.closedAt),
        buildAuthorFilter(starId, greetingOrders.fanId),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const orders = rows.map((row) => toOrder(context, starId, row));
  return buildPage(orders, query, (order) => order.closedAt ?? order.dueAt);
}

export async function getQueueSummary({ db }: AppContext, starId: string) {
  const [summary] = await db
    .select({ waitingCount: count(), nextDueAt: min(greetingOrders.dueAt) })
    .from(greetingOrders)
    .where(
      and(
        eq(greetingOrders.starId, starId),
        eq(greetingOrders.status, 'paid'),
        sql`${greetingOrders.videoVisibility} is distinct from 'pending'`,
      ),
    );
  return requireFound(summary, 'Aggregate row');
}
