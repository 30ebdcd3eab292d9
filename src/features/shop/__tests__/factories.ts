import type { AuctionDetail, BidEvent, MarketItem } from '@/api/generated/api.schemas';
import { createUserSummary } from '../../../../test/factories';

const LISTING = {
  star: createUserSummary(),
  description: '',
  media: [],
  visibility: 'visible' as const,
  createdAt: '2027-01-01T00:00:00.000Z',
};

export function createMarketItem(overrides: Partial<MarketItem> = {}): MarketItem {
  return {
    ...LISTING,
    id: 'item-1',
    title: 'Signed vinyl',
    priceCents: 6500,
    stock: 5,
    availableCount: 5,
    isWithdrawn: false,
    ...overrides,
  };
}

export function createAuction(overrides: Partial<AuctionDetail> = {}): AuctionDetail {
  return {
    ...LISTING,
    id: 'auction-1',
    title: 'Tour guitar',
    status: 'active',
    startPriceCents: 500_000,
    minStepCents: 50_000,
    durationHours: 72,
    endsAt: new Date(Date.now() + 3600_000).toISOString(),
    pausedAt: null,
    extensionCount: 0,
    bidCount: 1,
    currentBidCents: 500_000,
    minimumBidCents: 550_000,
    ownHighestBidCents: null,
    soldPriceCents: null,
    ownOffer: null,
    isPolicyAccepted: true,
    biddingSuspendedUntil: null,
    ...overrides,
  };
}

export function createBidEvent(bidCount: number, amountCents: number): BidEvent {
  return {
    type: 'bid',
    channel: 'auction:auction-1',
    bidId: `bid-${bidCount}`,
    bidCount,
    amountCents,
    currentBidCents: amountCents,
    minimumBidCents: amountCents + 50_000,
    endsAt: createAuction().endsAt,
    extensionCount: 0,
    createdAt: new Date().toISOString(),
  };
}
