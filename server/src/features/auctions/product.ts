import { unimplementedProduct } from '../../unimplemented.js';
import type { ProductHandler } from '../ledger/product-handler.js';

export const auctionProduct: ProductHandler = unimplementedProduct;
