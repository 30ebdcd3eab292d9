import type { AppContext } from '../../context.js';
import type { PRODUCT_KINDS, purchaseIntents, purchases } from '../../db/schema/ledger.js';
import type { users } from '../../db/schema/users.js';

export type ProductKind = (typeof PRODUCT_KINDS)[number];
export type PurchaseIntent = typeof purchaseIntents.$inferSelect;
export type Purchase = typeof purchases.$inferSelect;
export type Buyer = Pick<typeof users.$inferSelect, 'id' | 'birthDate'>;

export interface ProductQuote extends Pick<
  PurchaseIntent,
  'sellerIds' | 'title' | 'path' | 'amountCents' | 'paymentMethod'
> {
  imageMediaId?: string | null;
  dueAt?: Date;
  /** Card only: when the unpaid order expires. Defaults to 24 hours after the first attempt. */
  paymentDueAt?: Date;
}

/**
 * How `checkout` sells one kind of product. Every method runs in checkout's transaction. A product
 * that needs input, such as a greeting's recipient, saves it first and uses that row as the item.
 */
export interface ProductHandler {
  /**
   * Throws an `AppError` when `buyer` cannot buy the item. When a payment arrives, checkout
   * releases the reservation and calls `getPrice` and `reserveItem` again in one transaction.
   */
  getPrice: (context: AppContext, buyer: Buyer, itemId: string) => Promise<ProductQuote>;
  /** Takes the slot, seat or stock. Throws an `AppError` with status 409 when none is left. */
  reserveItem?: (context: AppContext, intent: PurchaseIntent) => Promise<void>;
  /** Undoes `reserveItem` for an intent that was cancelled or has expired. */
  releaseItem?: (context: AppContext, intent: PurchaseIntent) => Promise<void>;
  /** Turns the reservation into the product. Call `deliverPurchase` now or on delivery. */
  fulfillPurchase: (context: AppContext, purchase: Purchase) => Promise<void>;
  /**
   * Undoes `fulfillPurchase` when the purchase ends from outside the product: a block, a
   * suspension, a deletion or a chargeback. `purchase.status` is still the previous status, and
   * the caller settles the money.
   */
  revokeItem?: (context: AppContext, purchase: Purchase) => Promise<void>;
  /** Card only: the `pending_payment` order was cancelled or passed `paymentDueAt`. */
  expireOrder?: (context: AppContext, purchase: Purchase) => Promise<void>;
}
