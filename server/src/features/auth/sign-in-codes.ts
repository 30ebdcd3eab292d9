import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { signInCodes } from '../../db/schema/auth.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError } from '../../http/errors.js';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { createSignature, isSignatureValid } from '../../lib/signature.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../lib/time.js';
import { codeMessageBuilders } from './code-messages.js';
import { hashIdentifier, type Identifier } from './identifier.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const LOCK_DURATION_MS = 15 * MINUTE_MS;
const MAX_FAILURE_COUNT = 5;
const RESEND_LIMIT: RateLimit = { name: 'sign_in_resend', maxCount: 1, windowSeconds: 30 };
const HOURLY_LIMIT: RateLimit = { name: 'sign_in_codes', maxCount: 5, windowSeconds: 3600 };

interface CodeRequest {
  identifier: Identifier;
  language: keyof typeof codeMessageBuilders;
  ipAddress: string;
}

function createLockError(lockedUntil: Date): AppError {
  const retryAfterSeconds = Math.ceil((lockedUntil.getTime() - Date.now()) / SECOND_MS);
  return new AppError(
    429,
    'sign_in_locked',
    `identifier is locked after ${MAX_FAILURE_COUNT} failures`,
    { retryAfterSeconds },
  );
}

async function deliverCode(
  context: AppContext,
  { identifier, language }: CodeRequest,
  code: string,
): Promise<void> {
  const { subject, text } = codeMessageBuilders[language](code);
  if (identifier.kind === 'phone')
    return context.adapters.smsSender.sendSms({ to: identifier.value, text });
  try {
    await context.adapters.mailer.sendMail({ to: identifier.value, subject, text });
  } catch (error) {
    // The message of an SMTP error can quote the recipient, so only its class is logged.
    context.logger.error(
      { errorCode: error instanceof Error && 'code' in error ? error.code : undefined },
      'SMTP delivery failed',
    );
    throw new AppError(503, 'mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/** Replaces the identifier's code and keeps its failure count. */
export async function sendSignInCode(context: AppContext, request: CodeRequest): Promise<void> {
  const identifierHash = hashIdentifier(context, request.identifier.value);
  const [previous] = await context.db
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.identifierHash, identifierHash));
  if (previous?.lockedUntil && previous.lockedUntil > new Date())
    throw createLockError(previous.lockedUntil);

  const ipLimit = {
    name: 'sign_in_ip',
    maxCount: context.config.SIGN_IN_CODES_PER_IP_PER_HOUR,
    windowSeconds: 3600,
  };
  await consumeRateLimit(context, ipLimit, request.ipAddress);
  await consumeRateLimit(context, RESEND_LIMIT, identifierHash);
  await consumeRateLimit(context, HOURLY_LIMIT, identifierHash);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: createSignature(context.config.SIGNING_SECRET, `${identifierHash}:${code}`),
    expiresAt: addMilliseconds(new Date(), CODE_LIFETIME_MS),
  };
  await context.db
    .insert(signInCodes)
    .values({ identifierHash, ...values })
    .onConflictDoUpdate({ target: signInCodes.identifierHash, set: values });
  await deliverCode(context, request, code);
}

/** Returns the refusal instead of throwing it, so that the failure count is committed. */
async function attemptCode(
  context: AppContext,
  identifierHash: string,
  code: string,
): Promise<AppError | undefined> {
  const isIdentifier = eq(signInCodes.identifierHash, identifierHash);
  const [row] = await context.db.select().from(signInCodes).where(isIdentifier).for('update');
  const now = new Date();
  if (row?.lockedUntil && row.lockedUntil > now) return createLockError(row.lockedUntil);
  if (!row?.codeHash || row.expiresAt <= now)
    return new AppError(401, 'code_expired', 'identifier has no unexpired code');

  if (isSignatureValid(context.config.SIGNING_SECRET, `${identifierHash}:${code}`, row.codeHash)) {
    await context.db.delete(signInCodes).where(isIdentifier);
    return undefined;
  }

  const failureCount = row.failureCount + 1;
  const lock = {
    failureCount: 0,
    codeHash: null,
    lockedUntil: addMilliseconds(now, LOCK_DURATION_MS),
  };
  await context.db
    .update(signInCodes)
    .set(failureCount < MAX_FAILURE_COUNT ? { failureCount } : lock)
    .where(isIdentifier);
  return new AppError(401, 'code_incorrect', 'code does not match', {
    count: MAX_FAILURE_COUNT - failureCount,
  });
}

export async function consumeSignInCode(
  context: AppContext,
  identifier: Identifier,
  code: string,
): Promise<void> {
  const identifierHash = hashIdentifier(context, identifier.value);
  const refusal = await runTransaction(context, (context) =>
    attemptCode(context, identifierHash, code),
  );
  if (refusal) throw refusal;
}
