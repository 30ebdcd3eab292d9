import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { shipmentNotifications } from '../shipments/lifecycle.js';
import { shipmentRoutes } from '../shipments/routes.js';
import { languageSchema } from '../users/account.js';
import { addressInputSchema, countrySchema, savedAddressSchema } from './schemas.js';
import { deleteAddress, listAddresses, listCountries, saveAddress } from './service.js';

const addressParamsSchema = z.object({ addressId: z.uuid() });

export const addressesFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/addresses',
      operationId: 'listAddresses',
      access: 'user',
      response: z.array(savedAddressSchema),
      handler: ({ context, user }) => listAddresses(context, user.id),
    }),
    defineRoute({
      method: 'put',
      path: '/addresses/:addressId',
      operationId: 'saveAddress',
      access: 'user',
      params: addressParamsSchema,
      body: addressInputSchema,
      response: savedAddressSchema,
      handler: ({ context, user, params, body }) =>
        saveAddress(context, user.id, params.addressId, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/addresses/:addressId',
      operationId: 'deleteAddress',
      access: 'user',
      params: addressParamsSchema,
      handler: ({ context, user, params }) => deleteAddress(context, user.id, params.addressId),
    }),
    defineRoute({
      method: 'get',
      path: '/countries',
      operationId: 'listCountries',
      access: 'user',
      query: z.object({ language: languageSchema }),
      response: z.array(countrySchema),
      handler: ({ query }) => listCountries(query.language),
    }),
    ...shipmentRoutes,
  ],
  notifications: shipmentNotifications,
};
