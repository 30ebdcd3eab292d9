import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import { getAccount } from '../users/account.js';
import { parseIdentifier } from './identifier.js';
import type { verifyCodeInputSchema } from './schemas.js';
import { createAuthSession } from './sessions.js';
import { consumeSignInCode } from './sign-in-codes.js';

/** The first correct code for an identifier creates its account. */
export async function signIn(context: AppContext, input: z.infer<typeof verifyCodeInputSchema>) {
  const identifier = parseIdentifier(input.identifier, input.region);
  await consumeSignInCode(context, identifier, input.code);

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
