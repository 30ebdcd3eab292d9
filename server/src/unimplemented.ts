import type { ContentHandler } from './features/cases/content-handler.js';
import type { ProductHandler } from './features/ledger/product-handler.js';
import { AppError } from './http/errors.js';

const refuse = () => Promise.reject(new AppError(404, 'not_found', 'productKind is not on sale'));

export const unimplementedProduct: ProductHandler = { getPrice: refuse, fulfillPurchase: refuse };
export const unimplementedContent: ContentHandler = {
  findContent: () => Promise.resolve(undefined),
};
