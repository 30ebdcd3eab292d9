import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { AuctionDetail, Bid, BiddingState } from '@/api/generated/api.schemas';
import { useChannel } from '@/api/useRealtime';
import { useAccount } from '@/stores/authStore';
import { shopKeys } from '../shopKeys';
import { useAuction, useBids } from './useAuctions';

const MAX_LIVE_BID_COUNT = 20;

/** Merges by id, the highest first; an entry of `laterBids` wins. */
function mergeBids(earlierBids: Bid[], laterBids: Bid[]): Bid[] {
  const bidsById = new Map([...earlierBids, ...laterBids].map((bid) => [bid.id, bid]));
  return [...bidsById.values()].sort((first, second) => second.amountCents - first.amountCents);
}

function applyBiddingState(auction: AuctionDetail, state: BiddingState | null): AuctionDetail {
  if (!state || state.bidCount <= auction.bidCount) return auction;
  const { bidCount, currentBidCents, minimumBidCents, endsAt, extensionCount } = state;
  return { ...auction, bidCount, currentBidCents, minimumBidCents, endsAt, extensionCount };
}

/**
 * The auction and its highest bids, kept current by the channel. Events are held apart from the
 * query cache, so that a slow response can never replace a newer bid.
 */
export function useLiveAuction(auctionId: string) {
  const queryClient = useQueryClient();
  const accountId = useAccount().id;
  const query = useAuction(auctionId);
  const bidQuery = useBids(auctionId);
  const [liveState, setLiveState] = useState<BiddingState | null>(null);
  const [liveBids, setLiveBids] = useState<Bid[]>([]);

  /** Cancels first: a request that began before the channel was joined can lack a bid. */
  async function refetch() {
    const filter = { queryKey: shopKeys.auction(auctionId) };
    await queryClient.cancelQueries(filter);
    await queryClient.invalidateQueries(filter);
  }

  useChannel(`auction:${auctionId}`, (event) => {
    if (event.type === 'bid') {
      const { bidId: id, amountCents, createdAt } = event;
      setLiveState((state) => (state && state.bidCount > event.bidCount ? state : event));
      setLiveBids((bids) =>
        mergeBids([{ id, amountCents, createdAt, bidder: null }], bids).slice(
          0,
          MAX_LIVE_BID_COUNT,
        ),
      );
    } else if (event.type === 'bidder') {
      setLiveBids((bids) =>
        bids.map((bid) => (bid.id === event.bidId ? { ...bid, bidder: event.bidder } : bid)),
      );
    } else {
      void refetch();
    }
  });

  const bids = mergeBids(liveBids, bidQuery.data ?? []);
  const ownAmounts = [
    query.data?.ownHighestBidCents ?? 0,
    bids.find((bid) => bid.bidder?.id === accountId)?.amountCents ?? 0,
  ];
  const data = query.data && {
    ...applyBiddingState(query.data, liveState),
    ownHighestBidCents: Math.max(...ownAmounts) || null,
  };
  return { query: { data, error: query.error, fetchStatus: query.fetchStatus, refetch }, bids };
}
