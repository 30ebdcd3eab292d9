import type {
  CartInput,
  ListAuctionsParams,
  ListMarketItemsParams,
} from '@/api/generated/api.schemas';

const createKey = (...parts: unknown[]) => ['shop', ...parts];

export const shopKeys = {
  all: createKey(),
  addresses: createKey('addresses'),
  countries: (language: string) => createKey('countries', language),
  marketItems: (params: ListMarketItemsParams) => createKey('marketItems', params),
  marketItem: (itemId: string) => createKey('marketItem', itemId),
  cartQuote: (cart: CartInput) => createKey('cartQuote', cart),
  auctions: (params: ListAuctionsParams) => createKey('auctions', params),
  auction: (auctionId: string) => createKey('auction', auctionId),
  bids: (auctionId: string) => createKey('auction', auctionId, 'bids'),
  shipment: (shipmentId: string | undefined) => createKey('shipment', shipmentId),
  souvenirs: createKey('souvenirs'),
  souvenir: (souvenirId: string) => createKey('souvenir', souvenirId),
  signers: createKey('signers'),
  signingTerms: (starId: string) => createKey('signingTerms', starId),
  studio: (listName: string) => createKey('studio', listName),
  console: (...parts: string[]) => createKey('console', ...parts),
};
