import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { accountChangedEvent, accountSchema, getAccount } from '../users/account.js';
import { onboardingInputSchema, profileInputSchema } from './schemas.js';
import { completeOnboarding, updateProfile } from './service.js';

export const profilesFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/me',
      operationId: 'getAccount',
      access: 'account',
      response: accountSchema,
      handler: ({ context, user }) => getAccount(context, user.id),
    }),
    defineRoute({
      method: 'post',
      path: '/me/onboarding',
      operationId: 'completeOnboarding',
      access: 'account',
      body: onboardingInputSchema,
      response: accountSchema,
      handler: ({ context, user, body }) => completeOnboarding(context, user.id, body),
    }),
    defineRoute({
      method: 'put',
      path: '/me/profile',
      operationId: 'updateProfile',
      access: 'user',
      body: profileInputSchema,
      response: accountSchema,
      handler: ({ context, user, body }) => updateProfile(context, user.id, body),
    }),
  ],
  events: [accountChangedEvent],
};
