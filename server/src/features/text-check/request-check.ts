import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { AppError } from '../../http/errors.js';
import type { SessionUser } from '../users/session-user.js';
import { checkText, type TextVerdict } from './check-text.js';
import { textPolicySchema, type TextPolicy } from './schemas.js';
import { getTextCheckSettings } from './terms.js';

interface TextField {
  field: string;
  text: string;
  policy: TextPolicy;
}

const CERTAIN_SCORE = 0.9;

const objectSchema = z.record(z.string(), z.unknown());

function collectCheckedFields(
  schema: z.core.$ZodType,
  value: unknown,
  path: string[] = [],
): TextField[] {
  const metadata = z.globalRegistry.get(schema);
  if (typeof value === 'string' && metadata?.['x-text-check'] === 'checked') {
    const policy = textPolicySchema.parse(metadata['x-text-policy']);
    return value === '' ? [] : [{ field: path.join('.'), text: value, policy }];
  }
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault
  ) {
    return collectCheckedFields(schema.unwrap(), value, path);
  }
  if (schema instanceof z.ZodPipe) return collectCheckedFields(schema.in, value, path);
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

type FieldVerdict = TextVerdict & TextField;

/** Omits the score, with which a sender could search for wording that passes. */
function describeVerdict({ field, text, rule, spans }: FieldVerdict, canSendAnyway: boolean) {
  return { field, text, rule, spans, canSendAnyway };
}

/** Where a warning cannot be overridden, the classifier has to be nearly certain. */
function isWarningShown({ result, rule, score }: TextVerdict, canSendAnyway: boolean): boolean {
  return result === 'warn' && (canSendAnyway || rule !== 'classifier' || score >= CERTAIN_SCORE);
}

function assertNotMuted(user: SessionUser): void {
  if (user.mutedUntil && user.mutedUntil > new Date()) {
    throw new AppError(403, 'account_muted', `User ${user.id} is muted`, {
      mutedUntil: user.mutedUntil,
    });
  }
}

/** Checks every checked field of `body`. Returns whether the content must be held for staff. */
export async function checkRequestText(
  context: AppContext,
  user: SessionUser,
  bodySchema: z.ZodType,
  body: unknown,
): Promise<boolean> {
  const fields = collectCheckedFields(bodySchema, body);
  if (fields.length === 0) return false;
  assertNotMuted(user);

  const settings = await getTextCheckSettings(context);
  const verdicts = fields.map((field) => ({
    ...field,
    ...checkText(field.text, field.policy, settings),
  }));
  const blocked = verdicts.find(({ result }) => result === 'block');
  if (blocked) {
    throw new AppError(
      422,
      'text_blocked',
      `Field ${blocked.field} breaks rule ${blocked.rule}`,
      describeVerdict(blocked, false),
    );
  }

  const canSendAnyway = bodySchema instanceof z.ZodObject && 'sendAnyway' in bodySchema.shape;
  const warned = verdicts.find((verdict) => isWarningShown(verdict, canSendAnyway));
  if (objectSchema.safeParse(body).data?.sendAnyway === true) return warned !== undefined;
  // The offer of support interrupts only where the author can go on to publish the text as it is.
  const prompted = warned ?? verdicts.find(({ rule }) => canSendAnyway && rule === 'self_harm');
  if (!prompted) return false;
  throw new AppError(
    422,
    'text_warning',
    `Field ${prompted.field} matches rule ${prompted.rule}`,
    describeVerdict(prompted, canSendAnyway),
  );
}
