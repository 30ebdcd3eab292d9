/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  AuditEntryPage,
  GetModerationDashboardParams,
  ListAuditEntriesParams,
  ModerationDashboard,
  SearchUsersParams,
  UserRecordPage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listAuditEntries = (
    params?: ListAuditEntriesParams,
 options?: SecondParameter<typeof sendRequest<AuditEntryPage>>,) => {
      return sendRequest<AuditEntryPage>(
      {url: `/staff/audit-entries`, method: 'GET',
        params
    },
      options);
    }
  export const searchUsers = (
    params?: SearchUsersParams,
 options?: SecondParameter<typeof sendRequest<UserRecordPage>>,) => {
      return sendRequest<UserRecordPage>(
      {url: `/staff/users`, method: 'GET',
        params
    },
      options);
    }
  export const getModerationDashboard = (
    params?: GetModerationDashboardParams,
 options?: SecondParameter<typeof sendRequest<ModerationDashboard>>,) => {
      return sendRequest<ModerationDashboard>(
      {url: `/staff/dashboard`, method: 'GET',
        params
    },
      options);
    }
  export type ListAuditEntriesResult = NonNullable<Awaited<ReturnType<typeof listAuditEntries>>>
export type SearchUsersResult = NonNullable<Awaited<ReturnType<typeof searchUsers>>>
export type GetModerationDashboardResult = NonNullable<Awaited<ReturnType<typeof getModerationDashboard>>>
