import { z } from 'zod';
import { AppError } from './errors.js';

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = result.error.issues.map((issue) => issue.path.join('.'));
  throw new AppError(400, 'invalid_request', z.prettifyError(result.error), { fields });
}

/** A point in time in a request: an ISO 8601 string with an offset, parsed to a `Date`. */
export const timeInputSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value));
