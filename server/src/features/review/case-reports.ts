import { asc, count, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { reports } from '../../db/schema/cases.js';
import { users } from '../../db/schema/users.js';
import { selectUserSummary } from '../users/summary.js';
import { detectCoordination } from './coordination.js';

const MAX_LISTED_REPORTS = 50;

/** How many of the reporter's reports in other cases ended with `status`. */
const selectReportCount = (status: 'upheld' | 'dismissed') =>
  sql`(
    select count(*) from reports other
    where other.reporter_id = ${reports.reporterId} and other.case_id <> ${reports.caseId} and other.status = ${status}
  )`.mapWith(Number);

const selectRivalGroupIds = (authorId: string) => sql<string[]>`array(
  select group_id from group_members where user_id = ${reports.reporterId} and group_id <> ${authorId}
  except select group_id from group_members where user_id = ${authorId}
)`;

/** The earliest reports of a case, the totals of all of them, and the signs of coordination. */
export async function getCaseReports({ db }: AppContext, caseId: string, authorId: string) {
  const rows = await db
    .select({
      id: reports.id,
      category: reports.category,
      note: reports.note,
      editedText: reports.editedText,
      createdAt: reports.createdAt,
      reporter: selectUserSummary(reports.reporterId),
      reporterCreatedAt: users.createdAt,
      upheldCount: selectReportCount('upheld'),
      dismissedCount: selectReportCount('dismissed'),
      rivalGroupIds: selectRivalGroupIds(authorId),
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(eq(reports.caseId, caseId))
    .orderBy(asc(reports.createdAt))
    .limit(MAX_LISTED_REPORTS);
  const categoryCounts = await db
    .select({ category: reports.category, reportCount: count() })
    .from(reports)
    .where(eq(reports.caseId, caseId))
    .groupBy(reports.category)
    .orderBy(desc(count()), asc(reports.category));
  return { reports: rows, categoryCounts, coordinationSignals: detectCoordination(rows) };
}
