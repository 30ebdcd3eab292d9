import { auctionProduct } from '../auctions/product.js';
import { callProduct } from '../calls/product.js';
import { greetingProduct } from '../greetings/product.js';
import { learningSessionProduct } from '../learning-sessions/product.js';
import type { ProductHandler, ProductKind } from '../ledger/product-handler.js';
import { marketplaceProduct } from '../marketplace/product.js';
import { meetupProduct } from '../meetups/product.js';
import { paidPostProduct } from '../paid-posts/product.js';
import { qaProduct } from '../qa/product.js';
import { souvenirProduct } from '../souvenirs/product.js';

export const productHandlers: Record<ProductKind, ProductHandler> = {
  post: paidPostProduct,
  call: callProduct,
  session: learningSessionProduct,
  meetup: meetupProduct,
  greeting: greetingProduct,
  qa: qaProduct,
  market: marketplaceProduct,
  auction: auctionProduct,
  souvenir: souvenirProduct,
};
