import { eq } from 'drizzle-orm';
import type { Store } from '../src/adapters/types.js';
import { earnings, refunds } from '../src/db/schema/ledger.js';
import type { ProductKind } from '../src/features/ledger/product-handler.js';
import type { TestServer } from './server.js';
import type { TestUser } from './users.js';

interface Intent {
  id: string;
  productId: string | null;
  cardClientSecret: string | null;
}

export function requestIntent(buyer: TestUser, productKind: ProductKind, itemId: string) {
  return buyer.api.post('/purchase-intents').send({ productKind, itemId });
}

/** Pays the fake store or card gateway, and reports the payment to the API. */
export function payIntent(
  server: TestServer,
  buyer: TestUser,
  intent: Intent,
  store: Store = 'google_play',
) {
  if (intent.cardClientSecret) {
    server.cardGateway.setPaymentStatus(intent.cardClientSecret, 'succeeded');
    return buyer.api.post(`/purchase-intents/${intent.id}/card-confirmation`);
  }
  const { receipt } = server.storeGateway.createTransaction({
    store,
    productId: intent.productId ?? '',
    intentId: intent.id,
  });
  return buyer.api.post('/entitlements/verify').send({ receipt });
}

/** Returns the purchase id. */
export async function buyItem(
  server: TestServer,
  buyer: TestUser,
  productKind: ProductKind,
  itemId: string,
  store?: Store,
): Promise<string> {
  const intent = await requestIntent(buyer, productKind, itemId).expect(201);
  const payment = await payIntent(server, buyer, intent.body, store).expect(200);
  return payment.body.purchaseId;
}

export const listRefunds = (server: TestServer, purchaseId: string) =>
  server.db.select().from(refunds).where(eq(refunds.purchaseId, purchaseId));
export const listEarnings = (server: TestServer, purchaseId: string) =>
  server.db.select().from(earnings).where(eq(earnings.purchaseId, purchaseId));
