import type { Config } from '../config.js';
import { AppError } from '../http/errors.js';
import { createDiskMediaStorage } from './disk-media-storage.js';
import { createJanusMediaServer } from './janus/media-server.js';
import { createMediaAnalyzer } from './media-analyzer/analyzer.js';
import { createSmtpMailer } from './smtp-mailer.js';
import type { Adapters } from './types.js';

const refuseSms = () =>
  Promise.reject(new AppError(503, 'sms_unavailable', 'No SmsSender provider is connected'));
const refuseStore = () =>
  Promise.reject(
    new AppError(503, 'payments_unavailable', 'No StoreGateway provider is connected'),
  );
const refuseCard = () =>
  Promise.reject(new AppError(503, 'payments_unavailable', 'No CardGateway provider is connected'));

/** SMS, store billing and cards refuse until a provider is connected: see docs/providers.md. */
export function createProductionAdapters(config: Config): Adapters {
  return {
    mailer: createSmtpMailer(config),
    mediaStorage: createDiskMediaStorage(config.MEDIA_DIRECTORY),
    mediaAnalyzer: createMediaAnalyzer(),
    mediaServer: createJanusMediaServer(config),
    smsSender: { sendSms: refuseSms },
    storeGateway: {
      verifyReceipt: refuseStore,
      refundTransaction: refuseStore,
      parseRefundNotification: refuseStore,
    },
    cardGateway: {
      createPayment: refuseCard,
      getPaymentStatus: refuseCard,
      refundPayment: refuseCard,
      parseRefundNotification: refuseCard,
    },
  };
}
