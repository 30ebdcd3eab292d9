import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.js';
import { APPEAL_STATUSES, SANCTION_KINDS } from '../../db/schema/sanctions.js';
import { ACCOUNT_STATUSES } from '../../db/schema/users.js';
import { caseSourceSchema, caseTargetTypeSchema, decisionRuleSchema } from '../cases/schemas.js';
import { createCheckedTextSchema, createExemptTextSchema } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';

const MAX_DURATION_HOURS = 365 * 24;

export const sanctionKindSchema = z.enum(SANCTION_KINDS).meta({ id: 'SanctionKind' });
export type SanctionKind = z.infer<typeof sanctionKindSchema>;

export const sanctionInputSchema = z
  .object({
    kind: sanctionKindSchema,
    /** Required for a mute, a suspension and a report restriction; ignored otherwise. */
    durationHours: z.int().min(1).max(MAX_DURATION_HOURS).optional(),
  })
  .meta({ id: 'SanctionInput' });
export type SanctionInput = z.infer<typeof sanctionInputSchema>;

export const decisionNoteSchema = createCheckedTextSchema(300, 0, 'label').default('');

export const accountSanctionInputSchema = z
  .object({
    id: z.uuid(),
    rule: decisionRuleSchema,
    sanction: sanctionInputSchema,
    note: decisionNoteSchema,
  })
  .meta({ id: 'AccountSanctionInput' });
export type AccountSanctionInput = z.infer<typeof accountSanctionInputSchema>;

export const appealInputSchema = z
  .object({
    statement: createExemptTextSchema('read by staff only, and must be open to a muted user', 1000),
  })
  .meta({ id: 'AppealInput' });

export const restrictionsSchema = z
  .object({
    accountStatus: z.enum(ACCOUNT_STATUSES),
    suspendedUntil: z.date().nullable(),
    mutedUntil: z.date().nullable(),
    reportingRestrictedUntil: z.date().nullable(),
    violationCount: z.number(),
    /** When the last active violation expires. */
    violationsExpireAt: z.date().nullable(),
  })
  .meta({ id: 'AccountRestrictions' });
export type Restrictions = z.infer<typeof restrictionsSchema>;

export const userHistorySchema = z
  .object({
    user: userSummarySchema,
    isStaff: z.boolean(),
    createdAt: z.date(),
    restrictions: restrictionsSchema,
    removalCount: z.number(),
    /** Of the reports that the user filed. */
    upheldReportCount: z.number(),
    dismissedReportCount: z.number(),
    suggestedSanction: sanctionInputSchema,
  })
  .meta({ id: 'UserModerationHistory' });

const accountDecisionSchema = z
  .object({
    id: z.string(),
    source: caseSourceSchema,
    targetType: caseTargetTypeSchema,
    groupName: z.string().nullable(),
    /** Empty, like `previewUrls`, for content under a legal hold. */
    text: z.string(),
    previewUrls: z.array(z.string()),
    rule: decisionRuleSchema,
    note: z.string(),
    sanction: sanctionKindSchema.or(z.null()),
    sanctionEndsAt: z.date().nullable(),
    /** No person took part in the decision. */
    isAutomatic: z.boolean(),
    isAutoHidden: z.boolean(),
    isReversed: z.boolean(),
    canAppeal: z.boolean(),
    /** Null for a ban, which can be appealed at any time. */
    appealDeadline: z.date().nullable(),
    appeal: z
      .object({ status: z.enum(APPEAL_STATUSES), statement: z.string(), reply: z.string() })
      .nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'AccountDecision' });

export const accountDecisionPageSchema = createPageSchema(accountDecisionSchema).meta({
  id: 'AccountDecisionPage',
});
