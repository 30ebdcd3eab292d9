import { and, desc, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { auctionOffers, auctions, bidders, bids } from '../../db/schema/auctions.js';
import { purchases } from '../../db/schema/ledger.js';
import { requireFound } from '../../http/errors.js';
import { selectMediaRows } from '../media/assets.js';
import { toListing } from '../shipments/listings.js';
import { qualifyColumn, selectUserSummary, type UserSummary } from '../users/summary.js';
import { buildAuthorFilter, buildVisibilityFilter } from '../visibility/filter.js';
import { getMinimumBidCents, type Auction } from './rules.js';
import type { auctionQuerySchema } from './schemas.js';

export const buildViewerFilter = (viewerId: string) =>
  buildVisibilityFilter(viewerId, {
    id: auctions.id,
    authorId: auctions.starId,
    visibility: auctions.visibility,
  });

export function selectOwnHighestBid(viewerId: string) {
  return sql<number | null>`(
    select max(amount_cents) from bids
    where bidder_id = ${viewerId} and auction_id = ${qualifyColumn(auctions.id)}
  )`;
}

function selectAuctions({ db }: AppContext, viewerId: string) {
  return db
    .select({
      listing: auctions,
      star: selectUserSummary(auctions.starId),
      media: selectMediaRows(auctions.mediaIds),
      ownHighestBidCents: selectOwnHighestBid(viewerId),
      soldPriceCents: sql<number | null>`(
        select amount_cents from auction_offers
        where status = 'paid' and auction_id = ${qualifyColumn(auctions.id)}
      )`,
    })
    .from(auctions);
}

function toAuction(context: AppContext, row: Awaited<ReturnType<typeof selectAuctions>>[number]) {
  return { ...toListing(context, row), minimumBidCents: getMinimumBidCents(row.listing) };
}

export async function lockAuction(context: AppContext, auctionId: string): Promise<Auction> {
  const [auction] = await context.db
    .select()
    .from(auctions)
    .where(eq(auctions.id, auctionId))
    .for('no key update');
  return requireFound(auction, `Auction ${auctionId}`);
}

export async function canViewAuction(context: AppContext, viewerId: string, auctionId: string) {
  const isViewable = and(eq(auctions.id, auctionId), buildViewerFilter(viewerId));
  return (await context.db.$count(auctions, isViewable)) > 0;
}

async function findOwnOffer(context: AppContext, viewerId: string, auction: Auction) {
  const [row] = await context.db
    .select({ offer: auctionOffers, purchaseId: purchases.id })
    .from(auctionOffers)
    .innerJoin(purchases, eq(purchases.itemId, auctionOffers.id))
    .where(and(eq(auctionOffers.auctionId, auction.id), eq(auctionOffers.bidderId, viewerId)))
    // A payment that came too late has a later, refunded row of its own.
    .orderBy(purchases.createdAt)
    .limit(1);
  if (!row) return null;
  const isWinningBid = auction.highestBidderId === viewerId;
  return { ...row.offer, purchaseId: row.purchaseId, isWinningBid };
}

export async function getAuction(context: AppContext, viewerId: string, auctionId: string) {
  const [row] = await selectAuctions(context, viewerId).where(
    and(eq(auctions.id, auctionId), buildViewerFilter(viewerId)),
  );
  const auctionRow = requireFound(row, `Auction ${auctionId}`);
  const [bidder] = await context.db.select().from(bidders).where(eq(bidders.userId, viewerId));
  const suspendedUntil = bidder?.suspendedUntil;
  return {
    ...toAuction(context, auctionRow),
    ownOffer: await findOwnOffer(context, viewerId, auctionRow.listing),
    isPolicyAccepted: bidder !== undefined,
    biddingSuspendedUntil: suspendedUntil && suspendedUntil > new Date() ? suspendedUntil : null,
  };
}

function buildListFilter(viewerId: string, filter: z.infer<typeof auctionQuerySchema>['filter']) {
  switch (filter) {
    case 'live':
      return and(eq(auctions.status, 'active'), gt(auctions.endsAt, new Date()));
    case 'ended':
      return inArray(auctions.status, ['awaiting_payment', 'sold', 'unsold']);
    case 'own_bids':
      return sql`${auctions.id} in (select auction_id from bids where bidder_id = ${viewerId})`;
  }
}

/** Live auctions list the nearest end first, the others the latest. */
export async function listAuctions(
  context: AppContext,
  viewerId: string,
  query: z.infer<typeof auctionQuerySchema>,
) {
  const direction = query.filter === 'live' ? 'asc' : 'desc';
  const keyset = buildKeyset(query, auctions.endsAt, auctions.id, direction);
  const rows = await selectAuctions(context, viewerId)
    .where(
      and(
        eq(auctions.visibility, 'visible'),
        buildViewerFilter(viewerId),
        buildListFilter(viewerId, query.filter),
        query.starId === undefined ? undefined : eq(auctions.starId, query.starId),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => toAuction(context, row));
  return buildPage(items, query, (auction) => auction.endsAt);
}

export async function listOwnAuctions(context: AppContext, starId: string, query: PageQuery) {
  const keyset = buildKeyset(query, auctions.createdAt, auctions.id);
  const rows = await selectAuctions(context, starId)
    .where(and(eq(auctions.starId, starId), ne(auctions.visibility, 'removed'), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => toAuction(context, row));
  return buildPage(items, query, (auction) => auction.createdAt);
}

/** A hidden bidder's bid stays in the list without a name, since it sets the price. */
export async function listBids(
  context: AppContext,
  viewerId: string,
  auctionId: string,
  query: PageQuery,
) {
  const isViewable = await canViewAuction(context, viewerId, auctionId);
  requireFound(isViewable ? auctionId : null, `Auction ${auctionId}`);
  const keyset = buildKeyset(query, bids.amountCents, bids.id);
  const isBidderShown = buildAuthorFilter(viewerId, qualifyColumn(bids.bidderId));
  const rows = await context.db
    .select({
      id: bids.id,
      amountCents: bids.amountCents,
      createdAt: bids.createdAt,
      bidder: sql<UserSummary | null>`case when ${isBidderShown} then ${selectUserSummary(bids.bidderId)} end`,
    })
    .from(bids)
    .where(and(eq(bids.auctionId, auctionId), keyset.filter))
    .orderBy(desc(bids.amountCents))
    .limit(keyset.limit);
  return buildPage(rows, query, (bid) => bid.amountCents);
}
