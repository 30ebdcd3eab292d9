import type { Database } from '../../db/client.js';
import { auditEntries } from '../../db/schema/audit.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import { parseIdentifier } from './identifier.js';

/** Creates the account or promotes the existing one. Returns its id. */
export async function createStaffAccount(db: Database, emailOrPhone: string): Promise<string> {
  const identifier = parseIdentifier(emailOrPhone);
  const [row] = await db
    .insert(users)
    .values({ [identifier.kind]: identifier.value, role: 'staff' })
    .onConflictDoUpdate({ target: users[identifier.kind], set: { role: 'staff' } })
    .returning({ id: users.id });
  const userId = requireFound(row, 'Upserted user').id;
  await db
    .insert(auditEntries)
    .values({ actorId: userId, action: 'staff.create', targetId: userId });
  return userId;
}
