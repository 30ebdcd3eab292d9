import type { AppContext } from '../../context.js';
import { auditEntries, type AuditDetails } from '../../db/schema/audit.js';

interface AuditEntryInput {
  actorId: string;
  /** `<subject>.<verb>`, such as `star.verify`. */
  action: string;
  targetId: string;
  details?: AuditDetails;
}

/** Call it in the transaction of every staff action. */
export async function recordAuditEntry(context: AppContext, entry: AuditEntryInput): Promise<void> {
  await context.db.insert(auditEntries).values(entry);
}
