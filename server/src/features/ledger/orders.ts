import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { credits, purchases, refunds } from '../../db/schema/ledger.js';
import { requireFound } from '../../http/errors.js';
import {
  getLockedPreviewUrl,
  isMediaReleased,
  selectMediaRow,
  toMediaAsset,
} from '../media/assets.js';
import { selectUserSummary } from '../users/summary.js';
import type { ProductKind } from './product-handler.js';
import type { purchaseFilterSchema, purchaseQuerySchema } from './schemas.js';

const KINDS_BY_FILTER: Record<z.infer<typeof purchaseFilterSchema>, ProductKind[]> = {
  goods: ['market', 'auction'],
  calls: ['call'],
  greetings: ['greeting'],
  souvenirs: ['souvenir'],
  events: ['session', 'meetup'],
  posts: ['post'],
  questions: ['qa'],
};

/** Unpaid first, then in progress, then finished; the newest first within each group. */
const sortKey = sql`(
  case ${purchases.status} when 'pending_payment' then 2 when 'paid' then 1 when 'shipped' then 1 else 0 end * 10000000000000
  + (extract(epoch from ${purchases.createdAt}) * 1000)::bigint
)`.mapWith(Number);

function selectPurchases({ db }: AppContext) {
  return db
    .select({
      purchase: purchases,
      refund: refunds,
      seller: selectUserSummary(sql`${purchases.sellerIds}[1]`),
      image: selectMediaRow(purchases.imageMediaId),
      sortKey,
    })
    .from(purchases)
    .leftJoin(refunds, eq(refunds.purchaseId, purchases.id));
}

type PurchaseRow = Awaited<ReturnType<typeof selectPurchases>>[number];

function getImageUrl(context: AppContext, { purchase, image, seller }: PurchaseRow): string | null {
  if (!image || !isMediaReleased(image)) return seller?.avatarUrl ?? null;
  const isLocked = image.purpose === 'paid_post' && purchase.status !== 'delivered';
  return isLocked ? getLockedPreviewUrl(image.id) : toMediaAsset(context, image).smallUrl;
}

function toPurchase(context: AppContext, row: PurchaseRow) {
  return {
    ...row.purchase,
    refund: row.refund,
    seller: row.seller,
    sortKey: row.sortKey,
    imageUrl: getImageUrl(context, row),
  };
}

export async function listPurchases(
  context: AppContext,
  buyerId: string,
  query: z.infer<typeof purchaseQuerySchema>,
) {
  const keyset = buildKeyset(query, sortKey, purchases.id);
  const isKind = query.filter && inArray(purchases.productKind, KINDS_BY_FILTER[query.filter]);
  const rows = await selectPurchases(context)
    .where(and(eq(purchases.buyerId, buyerId), isKind, keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(
    rows.map((row) => toPurchase(context, row)),
    query,
    (purchase) => purchase.sortKey,
  );
}

export async function getPurchase(context: AppContext, buyerId: string, purchaseId: string) {
  const [row] = await selectPurchases(context).where(
    and(eq(purchases.id, purchaseId), eq(purchases.buyerId, buyerId)),
  );
  return toPurchase(context, requireFound(row, `Purchase ${purchaseId}`));
}

export function listCredits(context: AppContext, userId: string) {
  return context.db
    .select()
    .from(credits)
    .where(and(eq(credits.userId, userId), isNull(credits.spentAt)))
    .orderBy(desc(credits.createdAt));
}
