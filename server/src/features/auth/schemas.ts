import { z } from 'zod';
import { createExemptTextSchema } from '../text-check/schemas.js';
import { accountSchema, languageSchema } from '../users/account.js';

export const requestCodeInputSchema = z
  .object({
    identifier: createExemptTextSchema('parsed as an email address or a phone number', 254),
    region: z
      .string()
      .regex(/^[A-Za-z0-9]{2,3}$/)
      .optional(),
    language: languageSchema.default('en'),
  })
  .meta({ id: 'RequestCodeInput' });

export const verifyCodeInputSchema = z
  .object({
    ...requestCodeInputSchema.shape,
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/),
    deviceName: createExemptTextSchema('shown only to its owner', 100).optional(),
  })
  .meta({ id: 'VerifyCodeInput' });

export const signInResultSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'SignInResult' });
