import { count, eq, inArray, max } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { cases } from '../../db/schema/cases.js';
import { media } from '../../db/schema/media.js';
import { decisions } from '../../db/schema/sanctions.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import type { ContentRecord } from '../cases/content-handler.js';
import type { Case } from '../cases/ranking.js';
import { loadMediaAssets } from '../media/assets.js';
import { findAppeal } from '../sanctions/appeals.js';
import { getUserHistory } from '../sanctions/history.js';
import { checkText } from '../text-check/check-text.js';
import { selectUserSummary } from '../users/summary.js';
import { getCaseReports } from './case-reports.js';
import { isEligibleReviewer } from './claims.js';
import { findCaseContent } from './content.js';
import { selectCases, toCaseSummary } from './queue.js';
import type { caseDetailSchema } from './schemas.js';

async function getSignals(context: AppContext, text: string, mediaIds: string[]) {
  const [scores] = await context.db
    .select({ nudityScore: max(media.nudityScore), flaggedImageCount: count(media.textRule) })
    .from(media)
    .where(inArray(media.id, mediaIds));
  const verdict = text === '' ? undefined : checkText(text);
  return {
    nudityScore: scores?.nudityScore ?? null,
    abuseScore: verdict?.score ?? null,
    hasRuleMatch: (verdict?.spans.length ?? 0) > 0 && verdict?.result !== 'allow',
    mentionsSelfHarm: verdict?.rule === 'self_harm',
    hasFlaggedImageText: (scores?.flaggedImageCount ?? 0) > 0,
  };
}

async function listSurroundingMessages(
  context: AppContext,
  targetId: string,
  content: ContentRecord | undefined,
) {
  const messages = content?.surroundingMessages ?? [];
  const authors = await context.db
    .select({ summary: selectUserSummary(users.id) })
    .from(users)
    .where(
      inArray(
        users.id,
        messages.map((message) => message.authorId),
      ),
    );
  const summaries = new Map(authors.map(({ summary }) => [summary.id, summary]));
  const targetIndex = messages.findIndex((message) => message.id === targetId);
  return messages
    .map((message, index) => ({
      ...message,
      author: requireFound(summaries.get(message.authorId), `User ${message.authorId}`),
      isEarlier: targetIndex === -1 || index < targetIndex,
    }))
    .filter((message) => message.id !== targetId);
}

async function findDecisionSummary({ db }: AppContext, row: Case) {
  const [found] = await db
    .select({ decision: decisions, staff: selectUserSummary(decisions.staffId) })
    .from(decisions)
    .where(eq(decisions.caseId, row.id));
  return found ? { ...found.decision, staff: found.staff } : null;
}

export async function getCaseDetail(
  context: AppContext,
  staffId: string,
  caseId: string,
): Promise<z.input<typeof caseDetailSchema>> {
  const [found] = await selectCases(context).where(eq(cases.id, caseId));
  const summary = toCaseSummary(context, requireFound(found, `Case ${caseId}`));
  const appeal = await findAppeal(context, caseId);
  const content = await findCaseContent(context, summary);
  // An approval releases the item as it is now, so the reviewer also sees what an edit added.
  const isEditable =
    content !== undefined && summary.targetType !== 'call' && summary.source !== 'appeal';
  const currentText = isEditable && content.text !== summary.snapshot.text ? content.text : null;
  const { text, mediaIds } = summary.snapshot;

  return {
    ...summary,
    ...(await getCaseReports(context, appeal?.decision.caseId ?? caseId, summary.authorId)),
    text,
    currentText,
    media: await loadMediaAssets(context, mediaIds, 'evidence'),
    visibility: content?.visibility ?? null,
    surroundingMessages: await listSurroundingMessages(context, summary.targetId, content),
    signals: await getSignals(context, currentText ?? text, mediaIds),
    author: await getUserHistory(context, summary.authorId),
    appeal: appeal
      ? { statement: appeal.statement, decision: { ...appeal.decision, staff: appeal.staff } }
      : null,
    decision: await findDecisionSummary(context, summary),
    isEligibleReviewer: await isEligibleReviewer(context, staffId, caseId),
  };
}
