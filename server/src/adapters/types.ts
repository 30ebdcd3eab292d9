import type { IncomingHttpHeaders } from 'node:http';
import type { MediaAnalyzer } from './media-analyzer/types.js';
import type { MediaServer } from './media-server.js';

export interface Mailer {
  sendMail: (mail: { to: string; subject: string; text: string }) => Promise<void>;
}

export interface SmsSender {
  sendSms: (message: { to: string; text: string }) => Promise<void>;
}

export type Store = 'app_store' | 'google_play';

export interface VerifiedReceipt {
  store: Store;
  storeTxId: string;
  productId: string;
  intentId: string;
}

export interface ProviderNotification {
  headers: IncomingHttpHeaders;
  body: string;
}

interface RefundNotificationParser {
  /** Verifies the notification. Returns the refunded or charged-back transaction's id, if any. */
  parseRefundNotification: (notification: ProviderNotification) => Promise<string | undefined>;
}

export interface StoreGateway extends RefundNotificationParser {
  /** Returns `undefined` when the store does not confirm the receipt. */
  verifyReceipt: (receipt: string) => Promise<VerifiedReceipt | undefined>;
  /** Google Play only. Must be idempotent per `storeTxId`. */
  refundTransaction: (storeTxId: string) => Promise<void>;
}

export interface CardGateway extends RefundNotificationParser {
  /** Must be idempotent per `intentId`. The app pays with `clientSecret`. */
  createPayment: (payment: {
    intentId: string;
    amountCents: number;
    currency: string;
  }) => Promise<{ paymentId: string; clientSecret: string }>;
  getPaymentStatus: (paymentId: string) => Promise<'succeeded' | 'pending' | 'unpaid'>;
  /** Must be idempotent per `refundId`. */
  refundPayment: (refund: {
    refundId: string;
    paymentId: string;
    amountCents: number;
  }) => Promise<void>;
}

/** A directory per upload on a volume that every node mounts. */
export interface MediaStorage {
  getFilePath: (mediaId: string, fileName: string) => string;
  createDirectory: (mediaId: string) => Promise<string>;
  deleteDirectory: (mediaId: string) => Promise<void>;
}

export interface Adapters {
  mailer: Mailer;
  smsSender: SmsSender;
  storeGateway: StoreGateway;
  cardGateway: CardGateway;
  mediaStorage: MediaStorage;
  mediaAnalyzer: MediaAnalyzer;
  mediaServer: MediaServer;
}
