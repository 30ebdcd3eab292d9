import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { revokeAuthSessions } from '../auth/sessions.js';
import { notificationCategorySchema } from '../notifications/schemas.js';
import { accountSchema, languageSchema } from '../users/account.js';
import {
  getNotificationSettings,
  listDevices,
  setLanguage,
  setNotificationCategoryEnabled,
} from './service.js';

/** Refunds and moderation decisions, in the category `account`, are always delivered. */
const optionalCategorySchema = notificationCategorySchema
  .exclude(['account'])
  .meta({ id: 'OptionalNotificationCategory' });

const notificationSettingsSchema = z
  .object({ disabledCategories: z.array(z.string()) })
  .meta({ id: 'NotificationSettings' });

const deviceSchema = z
  .object({
    id: z.string(),
    deviceName: z.string().nullable(),
    createdAt: z.date(),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'SignedInDevice' });

export const settingsFeature: Feature = {
  routes: [
    defineRoute({
      method: 'put',
      path: '/me/language',
      operationId: 'setLanguage',
      access: 'account',
      body: z.object({ language: languageSchema }),
      response: accountSchema,
      handler: ({ context, user, body }) => setLanguage(context, user.id, body.language),
    }),
    defineRoute({
      method: 'get',
      path: '/me/notification-settings',
      operationId: 'getNotificationSettings',
      access: 'account',
      response: notificationSettingsSchema,
      handler: ({ context, user }) => getNotificationSettings(context, user.id),
    }),
    defineRoute({
      method: 'put',
      path: '/me/notification-settings/:category',
      operationId: 'setNotificationCategoryEnabled',
      access: 'account',
      params: z.object({ category: optionalCategorySchema }),
      body: z.object({ isEnabled: z.boolean() }),
      response: notificationSettingsSchema,
      handler: ({ context, user, params, body }) =>
        setNotificationCategoryEnabled(context, user.id, params.category, body.isEnabled),
    }),
    defineRoute({
      method: 'get',
      path: '/me/devices',
      operationId: 'listDevices',
      access: 'account',
      response: z.array(deviceSchema),
      handler: ({ context, user }) => listDevices(context, user),
    }),
    defineRoute({
      method: 'delete',
      path: '/me/devices/:deviceId',
      operationId: 'signOutDevice',
      access: 'account',
      params: z.object({ deviceId: z.uuid() }),
      handler: ({ context, user, params }) => revokeAuthSessions(context, user.id, params.deviceId),
    }),
  ],
};
