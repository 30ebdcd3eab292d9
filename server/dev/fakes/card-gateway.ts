import type { CardGateway } from '../../src/adapters/types.js';
import { parseFakeNotification } from './store-gateway.js';

type PaymentStatus = Awaited<ReturnType<CardGateway['getPaymentStatus']>>;
type CardRefund = Parameters<CardGateway['refundPayment']>[0];

/** Keeps payments in memory. A payment's client secret is its id. */
export class FakeCardGateway implements CardGateway {
  /** One entry per refund call, so that a test can detect a repeated one. */
  readonly refunds: CardRefund[] = [];
  readonly parseRefundNotification = parseFakeNotification;
  private readonly statuses = new Map<string, PaymentStatus>();

  createPayment({ intentId }: { intentId: string }) {
    return Promise.resolve({ paymentId: `card_${intentId}`, clientSecret: `card_${intentId}` });
  }

  setPaymentStatus(clientSecret: string, status: PaymentStatus): void {
    this.statuses.set(clientSecret, status);
  }

  getPaymentStatus(paymentId: string): Promise<PaymentStatus> {
    return Promise.resolve(this.statuses.get(paymentId) ?? 'unpaid');
  }

  refundPayment(refund: CardRefund): Promise<void> {
    this.refunds.push(refund);
    return Promise.resolve();
  }
}
