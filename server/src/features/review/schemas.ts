import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { CASE_STATUSES, SEVERITIES } from '../../db/schema/cases.js';
import { DECISION_OUTCOMES } from '../../db/schema/sanctions.js';
import {
  caseSourceSchema,
  caseTargetTypeSchema,
  decisionRuleSchema,
  reportCategorySchema,
} from '../cases/schemas.js';
import { mediaAssetSchema } from '../media/schemas.js';
import {
  decisionNoteSchema,
  sanctionInputSchema,
  sanctionKindSchema,
  userHistorySchema,
} from '../sanctions/schemas.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';
import { COORDINATION_SIGNALS } from './coordination.js';

const severitySchema = z.enum(SEVERITIES).meta({ id: 'CaseSeverity' });
const outcomeSchema = z.enum(DECISION_OUTCOMES).meta({ id: 'DecisionOutcome' });
export const queueNameSchema = z
  .enum(['reports', 'held', 'appeals'])
  .meta({ id: 'ReviewQueueName' });
export type QueueName = z.infer<typeof queueNameSchema>;

export const queueQuerySchema = pageQuerySchema.extend({
  queue: queueNameSchema.default('reports'),
  severity: severitySchema.optional(),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

export const queueSummarySchema = z
  .object({
    waitingCount: z.number(),
    urgentCount: z.number(),
    reportCount: z.number(),
    heldCount: z.number(),
    appealCount: z.number(),
    oldestCreatedAt: z.date().nullable(),
  })
  .meta({ id: 'ReviewQueueSummary' });

const caseSummarySchema = z
  .object({
    id: z.string(),
    number: z.number(),
    queue: queueNameSchema,
    source: caseSourceSchema,
    status: z.enum(CASE_STATUSES),
    targetType: caseTargetTypeSchema,
    targetId: z.string(),
    groupName: z.string().nullable(),
    severity: severitySchema,
    category: reportCategorySchema.or(z.null()),
    reportCount: z.number(),
    isAutoHidden: z.boolean(),
    isQuarantined: z.boolean(),
    /** Blurred on the server; null for a quarantined item. */
    previewUrl: z.string().nullable(),
    claimedBy: userSummarySchema.or(z.null()),
    createdAt: z.date(),
    dueAt: z.date(),
  })
  .meta({ id: 'CaseSummary' });

export const casePageSchema = createPageSchema(caseSummarySchema).meta({ id: 'CasePage' });

const caseReportSchema = z
  .object({
    id: z.string(),
    reporter: userSummarySchema,
    category: reportCategorySchema,
    note: z.string(),
    editedText: z.string().nullable(),
    /** Of the reporter's other reports. */
    upheldCount: z.number(),
    dismissedCount: z.number(),
    createdAt: z.date(),
  })
  .meta({ id: 'CaseReport' });

const caseDecisionSchema = z
  .object({
    outcome: outcomeSchema,
    rule: decisionRuleSchema.or(z.null()),
    note: z.string(),
    sanction: sanctionKindSchema.or(z.null()),
    sanctionEndsAt: z.date().nullable(),
    /** Null for a decision of the automated check. */
    staff: userSummarySchema.or(z.null()),
    createdAt: z.date(),
  })
  .meta({ id: 'CaseDecision' });

const caseMessageSchema = z
  .object({
    id: z.string(),
    author: userSummarySchema,
    text: z.string(),
    createdAt: z.date(),
    /** Sent before the reported message. */
    isEarlier: z.boolean(),
  })
  .meta({ id: 'CaseMessage' });

const caseSignalsSchema = z
  .object({
    nudityScore: z.number().nullable(),
    abuseScore: z.number().nullable(),
    /** The text matches a rule of the text check. */
    hasRuleMatch: z.boolean(),
    mentionsSelfHarm: z.boolean(),
    /** Text or a QR code in an image matched a rule. */
    hasFlaggedImageText: z.boolean(),
  })
  .meta({ id: 'CaseSignals' });

export const caseDetailSchema = z
  .object({
    ...caseSummarySchema.shape,
    /** From the snapshot. */
    text: z.string(),
    /** Set if the author has edited the item since. */
    currentText: z.string().nullable(),
    media: z.array(mediaAssetSchema),
    visibility: visibilitySchema.or(z.null()),
    surroundingMessages: z.array(caseMessageSchema),
    signals: caseSignalsSchema,
    reports: z.array(caseReportSchema),
    categoryCounts: z.array(z.object({ category: reportCategorySchema, reportCount: z.number() })),
    coordinationSignals: z.array(z.enum(COORDINATION_SIGNALS)),
    author: userHistorySchema,
    appeal: z.object({ statement: z.string(), decision: caseDecisionSchema }).nullable(),
    decision: caseDecisionSchema.or(z.null()),
    isEligibleReviewer: z.boolean(),
  })
  .meta({ id: 'CaseDetail' });

/** On an appeal, `approved` reverses the earlier decision and `removed` confirms it. */
export const decisionInputSchema = z
  .object({
    outcome: outcomeSchema,
    rule: decisionRuleSchema.optional(),
    /** A removal without a sanction is not a violation. */
    sanction: sanctionInputSchema.optional(),
    note: decisionNoteSchema,
  })
  .meta({ id: 'CaseDecisionInput' });
export type DecisionInput = z.infer<typeof decisionInputSchema>;

export const decisionResultSchema = z
  .object({ undoExpiresAt: z.date(), nextCaseId: z.string().nullable() })
  .meta({ id: 'CaseDecisionResult' });
