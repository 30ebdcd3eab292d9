import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.js';
import type { Feature } from '../../feature.js';
import { MESSAGE_RATE_LIMIT, type RateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { cancellationInputSchema } from '../shipments/schemas.js';
import { getMarketItem, listMarketItems, listOwnMarketItems, quoteCart } from './catalog.js';
import { cancelOrder, cancelOrderAsStaff, saveOrder } from './orders.js';
import { marketplaceNotifications } from './product.js';
import {
  cartInputSchema,
  cartQuoteSchema,
  marketItemInputSchema,
  marketItemPageSchema,
  marketItemSchema,
  marketQuerySchema,
  orderInputSchema,
  stockInputSchema,
} from './schemas.js';
import { saveMarketItem, setMarketItemStock, setMarketItemWithdrawn } from './studio.js';

const ORDER_RATE_LIMIT: RateLimit = { name: 'market_orders', maxCount: 60, windowSeconds: 3600 };

const itemParamsSchema = z.object({ itemId: z.uuid() });
const orderParamsSchema = z.object({ orderId: z.uuid() });

export const marketplaceFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/market/items',
      operationId: 'listMarketItems',
      access: 'user',
      query: marketQuerySchema,
      response: marketItemPageSchema,
      handler: ({ context, user, query }) => listMarketItems(context, user.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/market/items/:itemId',
      operationId: 'getMarketItem',
      access: 'user',
      params: itemParamsSchema,
      response: marketItemSchema,
      handler: ({ context, user, params }) => getMarketItem(context, user.id, params.itemId),
    }),
    defineRoute({
      method: 'post',
      path: '/market/cart-quote',
      operationId: 'quoteCart',
      access: 'user',
      body: cartInputSchema,
      response: cartQuoteSchema,
      handler: ({ context, user, body }) => quoteCart(context, user.id, body),
    }),
    defineRoute({
      method: 'put',
      path: '/market/orders/:orderId',
      operationId: 'saveMarketOrder',
      access: 'user',
      rateLimit: ORDER_RATE_LIMIT,
      params: orderParamsSchema,
      body: orderInputSchema,
      handler: ({ context, user, params, body }) =>
        saveOrder(context, user.id, params.orderId, body),
    }),
    defineRoute({
      method: 'post',
      path: '/market/orders/:orderId/cancellation',
      operationId: 'cancelMarketOrder',
      access: 'user',
      params: orderParamsSchema,
      handler: ({ context, user, params }) =>
        cancelOrder(context, params.orderId, 'cancelled_by_buyer', user.id),
    }),
    defineRoute({
      method: 'get',
      path: '/studio/market-items',
      operationId: 'listOwnMarketItems',
      access: 'user',
      query: pageQuerySchema,
      response: marketItemPageSchema,
      handler: ({ context, user, query }) => listOwnMarketItems(context, user.id, query),
    }),
    defineRoute({
      method: 'put',
      path: '/studio/market-items/:itemId',
      operationId: 'saveMarketItem',
      access: 'star',
      rateLimit: MESSAGE_RATE_LIMIT,
      params: itemParamsSchema,
      body: marketItemInputSchema,
      response: marketItemSchema,
      handler: ({ context, user, params, body }) =>
        saveMarketItem(context, user.id, params.itemId, body),
    }),
    defineRoute({
      method: 'put',
      path: '/studio/market-items/:itemId/stock',
      operationId: 'setMarketItemStock',
      access: 'star',
      params: itemParamsSchema,
      body: stockInputSchema,
      handler: ({ context, user, params, body }) =>
        setMarketItemStock(context, user.id, params.itemId, body),
    }),
    defineRoute({
      method: 'put',
      path: '/studio/market-items/:itemId/withdrawal',
      operationId: 'setMarketItemWithdrawn',
      access: 'star',
      params: itemParamsSchema,
      body: z.object({ isWithdrawn: z.boolean() }).meta({ id: 'MarketWithdrawalInput' }),
      handler: ({ context, user, params, body }) =>
        setMarketItemWithdrawn(context, user.id, params.itemId, body.isWithdrawn),
    }),
    defineRoute({
      method: 'post',
      path: '/staff/market-orders/:orderId/cancellation',
      operationId: 'refundMarketOrder',
      access: 'staff',
      params: orderParamsSchema,
      body: cancellationInputSchema,
      handler: ({ context, user, params, body }) =>
        cancelOrderAsStaff(context, user.id, params.orderId, body.note),
    }),
  ],
  notifications: marketplaceNotifications,
};
