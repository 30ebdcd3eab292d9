import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { AppError, requireFound } from '../../http/errors.js';
import { isIdentifierBanned } from '../cases/banned-identifiers.js';
import { getAccount } from '../users/account.js';
import { parseIdentifier, type Identifier } from './identifier.js';
import type { verifyCodeInputSchema } from './schemas.js';
import { createAuthSession } from './sessions.js';
import { consumeSignInCode } from './sign-in-codes.js';

/** A banned user can still sign in to appeal, but cannot start again once the account is purged. */
async function assertIdentifierAllowed(
  context: AppContext,
  { kind, value }: Identifier,
): Promise<void> {
  if (!(await isIdentifierBanned(context, value))) return;
  if ((await context.db.$count(users, eq(users[kind], value))) === 0) {
    throw new AppError(403, 'identifier_banned', 'identifier belonged to a banned account');
  }
}

/** The first correct code for an identifier creates its account. */
export async function signIn(context: AppContext, input: z.infer<typeof verifyCodeInputSchema>) {
  const identifier = parseIdentifier(input.identifier, input.region);
  await consumeSignInCode(context, identifier, input.code);

  await assertIdentifierAllowed(context, identifier);

  const contact = { [identifier.kind]: identifier.value };
  const [row] = await context.db
    .insert(users)
    .values({ ...contact, language: input.language })
    .onConflictDoUpdate({ target: users[identifier.kind], set: contact })
    .returning({ id: users.id });
  const userId = requireFound(row, 'Upserted user').id;
  return {
    token: await createAuthSession(context, userId, input.deviceName),
    user: await getAccount(context, userId),
  };
}
