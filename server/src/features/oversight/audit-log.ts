import { and, eq, inArray, like, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { auditEntries } from '../../db/schema/audit.js';
import { users } from '../../db/schema/users.js';
import { toSearchName } from '../users/search-name.js';
import { selectUserSummary } from '../users/summary.js';
import type { AuditQuery } from './schemas.js';

/** An id matches the actor or the target. Otherwise each word must occur in the action or in a name. */
function buildSearchFilter({ db }: AppContext, search: string): SQL | undefined {
  const { action, actorId, targetId } = auditEntries;
  if (z.guid().safeParse(search).success) return or(eq(actorId, search), eq(targetId, search));
  const words = toSearchName(search.replace(/[._]/g, ' ')).split(' ').filter(Boolean);
  if (search !== '' && words.length === 0) return sql`false`;
  return and(
    ...words.map((word) => {
      const namedUserIds = db
        .select({ id: users.id })
        .from(users)
        .where(like(users.searchName, `%${word}%`));
      return or(
        like(action, `%${word}%`),
        inArray(actorId, namedUserIds),
        inArray(targetId, namedUserIds),
      );
    }),
  );
}

export async function listAuditEntries(context: AppContext, query: AuditQuery) {
  const { id, action, actorId, targetId, details, createdAt } = auditEntries;
  const keyset = buildKeyset(query, createdAt, id);
  const isSubject = query.subject === undefined ? undefined : like(action, `${query.subject}.%`);
  const rows = await context.db
    .select({
      id,
      action,
      targetId,
      details,
      createdAt,
      actor: selectUserSummary(actorId),
      targetUser: selectUserSummary(targetId),
    })
    .from(auditEntries)
    .where(and(buildSearchFilter(context, query.search), isSubject, keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, query, (row) => row.createdAt);
}
