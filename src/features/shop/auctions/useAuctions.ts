import { useQuery } from '@tanstack/react-query';
import type { Auction, ListAuctionsParams } from '@/api/generated/api.schemas';
import { getAuction, listAuctions, listBids } from '@/api/generated/auctions';
import { usePagedQuery } from '@/api/usePagedQuery';
import { useHasPassed } from '@/lib/useServerTime';
import { shopKeys } from '../shopKeys';

/** The lists join no channel, so they poll for new bids. */
const LIST_REFRESH_MS = 30_000;

export function useAuctions(params: ListAuctionsParams) {
  return usePagedQuery(shopKeys.auctions(params), (cursor) => listAuctions({ ...params, cursor }), {
    refetchInterval: LIST_REFRESH_MS,
    staleTime: 0,
  });
}

export function useAuction(auctionId: string) {
  return useQuery({ queryKey: shopKeys.auction(auctionId), queryFn: () => getAuction(auctionId) });
}

export function useBids(auctionId: string) {
  return usePagedQuery(shopKeys.bids(auctionId), (cursor) => listBids(auctionId, { cursor }));
}

/** The server's status, with the two phases that an `active` auction can be in besides `live`. */
export function useAuctionPhase({ status, pausedAt, endsAt }: Auction) {
  const hasEnded = useHasPassed(endsAt);
  if (status !== 'active') return status;
  if (pausedAt) return 'paused';
  return hasEnded ? 'closing' : 'live';
}

export type AuctionPhase = ReturnType<typeof useAuctionPhase>;
