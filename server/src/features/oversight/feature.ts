import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { listAuditEntries } from './audit-log.js';
import { getDashboard } from './dashboard.js';
import {
  auditEntryPageSchema,
  auditQuerySchema,
  dashboardSchema,
  searchQuerySchema,
  userRecordPageSchema,
} from './schemas.js';
import { searchUsers } from './user-lookup.js';

export const oversightFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/staff/audit-entries',
      operationId: 'listAuditEntries',
      access: 'staff',
      query: auditQuerySchema,
      response: auditEntryPageSchema,
      handler: ({ context, query }) => listAuditEntries(context, query),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/users',
      operationId: 'searchUsers',
      access: 'staff',
      query: searchQuerySchema,
      response: userRecordPageSchema,
      handler: ({ context, query }) => searchUsers(context, query),
    }),
    defineRoute({
      method: 'get',
      path: '/staff/dashboard',
      operationId: 'getModerationDashboard',
      access: 'staff',
      query: z.object({ dayCount: z.coerce.number().int().min(1).max(90).default(7) }),
      response: dashboardSchema,
      handler: ({ context, query }) => getDashboard(context, query.dayCount),
    }),
  ],
};
