import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { bannedIdentifiers } from '../../db/schema/sanctions.js';
import type { users } from '../../db/schema/users.js';
import { hashIdentifier } from '../auth/identifier.js';

type Contact = Pick<typeof users.$inferSelect, 'id' | 'email' | 'phone'>;

export async function isIdentifierBanned(
  context: AppContext,
  identifierValue: string,
): Promise<boolean> {
  const isMatch = eq(bannedIdentifiers.identifierHash, hashIdentifier(context, identifierValue));
  return (await context.db.$count(bannedIdentifiers, isMatch)) > 0;
}

export async function banIdentifiers(context: AppContext, user: Contact): Promise<void> {
  for (const value of [user.email, user.phone]) {
    if (value === null) continue;
    await context.db
      .insert(bannedIdentifiers)
      .values({ identifierHash: hashIdentifier(context, value), userId: user.id })
      .onConflictDoNothing();
  }
}

export async function unbanIdentifiers(context: AppContext, userId: string): Promise<void> {
  await context.db.delete(bannedIdentifiers).where(eq(bannedIdentifiers.userId, userId));
}
