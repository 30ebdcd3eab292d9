import { z } from 'zod';

/** Text that another person can read. `defineRoute` runs the text check on it. */
export function createCheckedTextSchema(maxLength: number, minLength = 1) {
  return z.string().trim().min(minLength).max(maxLength).meta({ 'x-text-check': 'checked' });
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
