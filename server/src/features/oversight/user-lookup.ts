import { and, eq, like, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { cases, reports } from '../../db/schema/cases.js';
import { users } from '../../db/schema/users.js';
import { toSearchName } from '../users/search-name.js';
import { ADULT_AGE, hasMinimumAge } from '../users/session-user.js';
import { selectUserSummary } from '../users/summary.js';
import type { SearchQuery } from './schemas.js';

const PHONE_PATTERN = /^\+?[\d ().-]{7,}$/;

/** An id, a whole email address, the end of a phone number, or part of a name. */
function buildSearchFilter(search: string): SQL | undefined {
  if (search === '') return undefined;
  if (z.guid().safeParse(search).success) return eq(users.id, search);
  if (z.email().safeParse(search).success) return eq(users.email, search.toLowerCase());
  // A national number starts with a trunk prefix 0, which the stored E.164 form lacks.
  const digits = PHONE_PATTERN.test(search) ? search.replace(/\D/g, '').replace(/^0+/, '') : '';
  if (digits !== '') return like(users.phone, `%${digits}`);
  const name = toSearchName(search);
  return name === '' ? sql`false` : like(users.searchName, `%${name}%`);
}

function selectUserRecords({ db }: AppContext) {
  const isReporter = eq(reports.reporterId, users.id);
  return db
    .select({
      row: users,
      user: selectUserSummary(users.id),
      openCaseCount: db.$count(
        cases,
        and(eq(cases.authorId, users.id), ne(cases.status, 'closed')),
      ),
      filedReportCount: db.$count(reports, isReporter),
      upheldReportCount: db.$count(reports, and(isReporter, eq(reports.status, 'upheld'))),
    })
    .from(users);
}

function maskIdentifier({ email, phone }: typeof users.$inferSelect): string | null {
  if (email) return `${email.slice(0, 1)}•••${email.slice(email.lastIndexOf('@'))}`;
  return phone && `•••${phone.slice(-4)}`;
}

function toUserRecord({ row, ...details }: Awaited<ReturnType<typeof selectUserRecords>>[number]) {
  return {
    ...row,
    ...details,
    maskedIdentifier: maskIdentifier(row),
    isMinor: row.birthDate !== null && !hasMinimumAge(row.birthDate, ADULT_AGE),
    mutedUntil: row.mutedUntil && row.mutedUntil > new Date() ? row.mutedUntil : null,
  };
}

/** Newest accounts first. */
export async function searchUsers(context: AppContext, query: SearchQuery) {
  const keyset = buildKeyset(query, users.createdAt, users.id);
  const rows = await selectUserRecords(context)
    .where(and(buildSearchFilter(query.search), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows.map(toUserRecord), query, (record) => record.createdAt);
}
