import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { defineEvent, getUserChannel, publishEvent } from '../../realtime/publish.js';
import type { NotificationKind } from '../notifications/service.js';
import type { Purchase } from './product-handler.js';

export const purchaseChangedEvent = defineEvent('PurchaseChangedEvent', 'purchase_changed', {
  purchaseId: z.string(),
  itemId: z.string(),
});

export function publishPurchaseChange(context: AppContext, purchase: Purchase): void {
  publishEvent(context, purchaseChangedEvent, {
    type: 'purchase_changed',
    channel: getUserChannel(purchase.buyerId),
    purchaseId: purchase.id,
    itemId: purchase.itemId,
  });
}

export const ledgerNotifications = {
  money: { type: 'payments.refunded', category: 'account' },
  credit: { type: 'payments.credited', category: 'account' },
} satisfies Record<string, NotificationKind>;
