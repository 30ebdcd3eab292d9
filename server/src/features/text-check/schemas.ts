import { z } from 'zod';
import { TEXT_RULES } from './rules/pattern.js';

export const textRuleSchema = z.enum(TEXT_RULES).meta({ id: 'TextRule' });

/**
 * - `message`: every rule and the classifier.
 * - `label`: a name or a title. Every rule, but no classifier, which is trained on sentences.
 * - `location`: like `label`, and contact details are allowed.
 */
export const textPolicySchema = z.enum(['message', 'label', 'location']);
export type TextPolicy = z.infer<typeof textPolicySchema>;

/** Text that another person can read. `defineRoute` runs the text check on it. */
export function createCheckedTextSchema(
  maxLength: number,
  minLength = 1,
  policy: TextPolicy = 'message',
) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .meta({ 'x-text-check': 'checked', 'x-text-policy': policy });
}

/** Free text that skips the check; `reason` says why that is safe. */
export function createExemptTextSchema(reason: string, maxLength: number, minLength = 1) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .meta({ 'x-text-check': `exempt: ${reason}` });
}

/**
 * Spread into the body of an operation that can hold its content for staff. Without it, text that
 * draws a warning has to be edited.
 */
export const holdableTextShape = { sendAnyway: z.boolean().optional() };
