import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type {
  ProviderNotification,
  StoreGateway,
  VerifiedReceipt,
} from '../../src/adapters/types.js';
import { AppError } from '../../src/http/errors.js';
import { createSignature, isSignatureValid } from '../../src/lib/signature.js';

const PROVIDER_SECRET = 'fake-provider-secret';

export const fakeTransactionSchema = z.object({
  store: z.enum(['app_store', 'google_play']),
  productId: z.string(),
  intentId: z.string(),
});
const receiptSchema = fakeTransactionSchema.extend({ storeTxId: z.string() });

/** A fake provider's notification is the transaction id, signed in this header. */
export const buildNotificationHeaders = (transactionId: string) => ({
  'x-signature': createSignature(PROVIDER_SECRET, transactionId),
});

export function parseFakeNotification({ headers, body }: ProviderNotification): Promise<string> {
  if (isSignatureValid(PROVIDER_SECRET, body, String(headers['x-signature'])))
    return Promise.resolve(body);
  return Promise.reject(new AppError(401, 'unauthorized', 'x-signature does not match the body'));
}

/** Issues signed receipts, so that only a transaction made here verifies. */
export class FakeStoreGateway implements StoreGateway {
  /** One entry per refund call, so that a test can detect a repeated one. */
  readonly refundedTransactionIds: string[] = [];
  readonly parseRefundNotification = parseFakeNotification;

  createTransaction(transaction: z.infer<typeof fakeTransactionSchema>): {
    storeTxId: string;
    receipt: string;
  } {
    const storeTxId = `store_${randomUUID()}`;
    const payload = Buffer.from(JSON.stringify({ ...transaction, storeTxId })).toString(
      'base64url',
    );
    return { storeTxId, receipt: `${payload}.${createSignature(PROVIDER_SECRET, payload)}` };
  }

  verifyReceipt(receipt: string): Promise<VerifiedReceipt | undefined> {
    const [payload = '', signature = ''] = receipt.split('.');
    if (!isSignatureValid(PROVIDER_SECRET, payload, signature)) return Promise.resolve(undefined);
    return receiptSchema.parseAsync(JSON.parse(Buffer.from(payload, 'base64url').toString()));
  }

  refundTransaction(storeTxId: string): Promise<void> {
    this.refundedTransactionIds.push(storeTxId);
    return Promise.resolve();
  }
}
