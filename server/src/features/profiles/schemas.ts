import { z } from 'zod';
import { createCheckedTextSchema } from '../text-check/schemas.js';

const displayNameSchema = createCheckedTextSchema(40, 1, 'label')
  .overwrite((name) => name.normalize().replace(/\s+/g, ' '))
  .refine((name) => /[\p{L}\p{N}]/u.test(name), 'displayName needs a letter or a digit');

export const onboardingInputSchema = z
  .object({
    displayName: displayNameSchema,
    birthDate: z.iso.date().refine((date) => date >= '1900', 'birthDate is before 1900'),
    acceptsTerms: z.literal(true),
  })
  .meta({ id: 'OnboardingInput' });

export const profileInputSchema = z
  .object({ displayName: displayNameSchema, avatarMediaId: z.uuid().optional() })
  .meta({ id: 'ProfileInput' });
