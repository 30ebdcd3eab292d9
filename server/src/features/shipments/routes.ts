import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { deliverShipment, setShipmentAddress, shipShipment } from './lifecycle.js';
import { getShipment, getShippingSummary, listShipments } from './queries.js';
import {
  queueSummarySchema,
  shipmentPageSchema,
  shipmentParamsSchema,
  shipmentQuerySchema,
  shipmentSchema,
  trackingInputSchema,
} from './schemas.js';

export const shipmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/shipments/:shipmentId',
    operationId: 'getShipment',
    access: 'account',
    params: shipmentParamsSchema,
    response: shipmentSchema,
    handler: ({ context, user, params }) => getShipment(context, params.shipmentId, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/shipments/:shipmentId/address',
    operationId: 'setShipmentAddress',
    access: 'user',
    params: shipmentParamsSchema,
    body: z.object({ addressId: z.uuid() }).meta({ id: 'ShipmentAddressInput' }),
    handler: ({ context, user, params, body }) =>
      setShipmentAddress(context, user.id, params.shipmentId, body.addressId),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/shipments',
    operationId: 'listStaffShipments',
    access: 'staff',
    query: shipmentQuerySchema,
    response: shipmentPageSchema,
    handler: ({ context, query }) => listShipments(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/shipments/:shipmentId',
    operationId: 'getStaffShipment',
    access: 'staff',
    params: shipmentParamsSchema,
    response: shipmentSchema,
    handler: ({ context, params }) => getShipment(context, params.shipmentId),
  }),
  defineRoute({
    method: 'put',
    path: '/staff/shipments/:shipmentId/tracking',
    operationId: 'shipShipment',
    access: 'staff',
    params: shipmentParamsSchema,
    body: trackingInputSchema,
    handler: ({ context, user, params, body }) =>
      shipShipment(context, user.id, params.shipmentId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/shipments/:shipmentId/delivery',
    operationId: 'deliverShipment',
    access: 'staff',
    params: shipmentParamsSchema,
    handler: ({ context, user, params }) => deliverShipment(context, user.id, params.shipmentId),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/shipping-summary',
    operationId: 'getShippingSummary',
    access: 'staff',
    response: queueSummarySchema,
    handler: ({ context }) => getShippingSummary(context),
  }),
];
