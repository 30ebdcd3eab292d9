import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { AppError } from '../../http/errors.js';
import type { SessionUser } from '../users/session-user.js';
import { checkText } from './check-text.js';

interface TextField {
  field: string;
  text: string;
}

const objectSchema = z.record(z.string(), z.unknown());

function collectCheckedFields(
  schema: z.core.$ZodType,
  value: unknown,
  path: string[] = [],
): TextField[] {
  if (typeof value === 'string' && z.globalRegistry.get(schema)?.['x-text-check'] === 'checked') {
    return value === '' ? [] : [{ field: path.join('.'), text: value }];
  }
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault
  ) {
    return collectCheckedFields(schema.unwrap(), value, path);
  }
  if (schema instanceof z.ZodUnion)
    return schema.options.flatMap((option) => collectCheckedFields(option, value, path));
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.flatMap((item, index) =>
      collectCheckedFields(schema.element, item, [...path, String(index)]),
    );
  }
  if (schema instanceof z.ZodObject) {
    const object = objectSchema.safeParse(value).data ?? {};
    return Object.entries<z.core.$ZodType>(schema.shape).flatMap(([key, child]) =>
      collectCheckedFields(child, object[key], [...path, key]),
    );
  }
  return [];
}

/** Checks every checked field of `body`. Returns whether the content must be held for staff. */
export function checkRequestText(
  _context: AppContext,
  user: SessionUser,
  bodySchema: z.ZodType,
  body: unknown,
): Promise<boolean> {
  const fields = collectCheckedFields(bodySchema, body);
  if (fields.length > 0 && user.mutedUntil && user.mutedUntil > new Date()) {
    throw new AppError(403, 'account_muted', `User ${user.id} is muted`, {
      mutedUntil: user.mutedUntil,
    });
  }

  const verdicts = fields.map(({ field, text }) => ({ field, ...checkText(text) }));
  const blocked = verdicts.find((verdict) => verdict.result === 'block');
  if (blocked)
    throw new AppError(422, 'text_blocked', `Field ${blocked.field} breaks a rule`, blocked);

  const warned = verdicts.find((verdict) => verdict.result === 'warn');
  if (!warned) return Promise.resolve(false);
  if (objectSchema.parse(body).sendAnyway === true) return Promise.resolve(true);
  const canSendAnyway = bodySchema instanceof z.ZodObject && 'sendAnyway' in bodySchema.shape;
  throw new AppError(422, 'text_warning', `Field ${warned.field} may be abusive`, {
    ...warned,
    canSendAnyway,
  });
}
