import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { ACCOUNT_STATUSES, ROLES } from '../../db/schema/users.js';
import { createExemptTextSchema } from '../text-check/schemas.js';
import { userSummarySchema } from '../users/summary.js';

export const searchQuerySchema = pageQuerySchema.extend({
  search: createExemptTextSchema('a query that is not stored', 254, 0).default(''),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const auditQuerySchema = searchQuerySchema.extend({
  /** The part of an action before its dot. */
  subject: z
    .string()
    .regex(/^[a-z_]{1,40}$/)
    .optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const auditEntrySchema = z
  .object({
    id: z.string(),
    action: z.string(),
    actor: userSummarySchema,
    targetId: z.string(),
    /** Set when the target is a user. */
    targetUser: userSummarySchema.nullable(),
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
    createdAt: z.date(),
  })
  .meta({ id: 'AuditEntry' });
export const auditEntryPageSchema = createPageSchema(auditEntrySchema).meta({
  id: 'AuditEntryPage',
});

const userRecordSchema = z
  .object({
    id: z.string(),
    user: userSummarySchema,
    role: z.enum(ROLES),
    accountStatus: z.enum(ACCOUNT_STATUSES),
    /** Enough of the email address or phone number to confirm an identity. */
    maskedIdentifier: z.string().nullable(),
    isMinor: z.boolean(),
    mutedUntil: z.date().nullable(),
    deletionRequestedAt: z.date().nullable(),
    createdAt: z.date(),
    openCaseCount: z.number(),
    filedReportCount: z.number(),
    upheldReportCount: z.number(),
  })
  .meta({ id: 'UserRecord' });
export const userRecordPageSchema = createPageSchema(userRecordSchema).meta({
  id: 'UserRecordPage',
});

export const dashboardSchema = z
  .object({
    queue: z.object({
      openCount: z.number(),
      overdueCount: z.number(),
      oldestCreatedAt: z.date().nullable(),
      underOneHourCount: z.number(),
      underOneDayCount: z.number(),
      overOneDayCount: z.number(),
    }),
    uploads: z.object({ pendingCount: z.number(), oldestCreatedAt: z.date().nullable() }),
    /** A duration or rate is null when the period has nothing to measure. */
    decisions: z.object({
      decidedCount: z.number(),
      medianMs: z.number().nullable(),
      percentile90Ms: z.number().nullable(),
      onTimeRate: z.number().nullable(),
    }),
    appeals: z.object({
      decidedCount: z.number(),
      grantedCount: z.number(),
      reversalRate: z.number().nullable(),
    }),
    /** Cases closed in each 24 hours of the period, oldest first; the last ends now. */
    dailyDecidedCounts: z.array(z.number()),
  })
  .meta({ id: 'ModerationDashboard' });
