/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  EarningPage,
  EarningsSummary,
  ExportEarningsParams,
  GetEarningsSummaryParams,
  ListEarningsParams,
  ListOwnPayoutsParams,
  ListStarBalancesParams,
  ListStarPayoutsParams,
  ListTodayScheduleParams,
  Payout,
  PayoutInput,
  PayoutPage,
  ScheduleEntry,
  StarBalance,
  StarBalancePage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listTodaySchedule = (
    params: ListTodayScheduleParams,
 options?: SecondParameter<typeof sendRequest<ScheduleEntry[]>>,) => {
      return sendRequest<ScheduleEntry[]>(
      {url: `/studio/schedule`, method: 'GET',
        params
    },
      options);
    }
  export const getEarningsSummary = (
    params: GetEarningsSummaryParams,
 options?: SecondParameter<typeof sendRequest<EarningsSummary>>,) => {
      return sendRequest<EarningsSummary>(
      {url: `/studio/earnings/summary`, method: 'GET',
        params
    },
      options);
    }
  export const listEarnings = (
    params: ListEarningsParams,
 options?: SecondParameter<typeof sendRequest<EarningPage>>,) => {
      return sendRequest<EarningPage>(
      {url: `/studio/earnings`, method: 'GET',
        params
    },
      options);
    }
  export const exportEarnings = (
    params: ExportEarningsParams,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/studio/earnings/export`, method: 'GET',
        params
    },
      options);
    }
  export const getOwnBalance = (
    
 options?: SecondParameter<typeof sendRequest<StarBalance>>,) => {
      return sendRequest<StarBalance>(
      {url: `/studio/balance`, method: 'GET'
    },
      options);
    }
  export const listOwnPayouts = (
    params?: ListOwnPayoutsParams,
 options?: SecondParameter<typeof sendRequest<PayoutPage>>,) => {
      return sendRequest<PayoutPage>(
      {url: `/studio/payouts`, method: 'GET',
        params
    },
      options);
    }
  export const listStarBalances = (
    params?: ListStarBalancesParams,
 options?: SecondParameter<typeof sendRequest<StarBalancePage>>,) => {
      return sendRequest<StarBalancePage>(
      {url: `/staff/balances`, method: 'GET',
        params
    },
      options);
    }
  export const getStarBalance = (
    starId: string,
 options?: SecondParameter<typeof sendRequest<StarBalance>>,) => {
      return sendRequest<StarBalance>(
      {url: `/staff/balances/${starId}`, method: 'GET'
    },
      options);
    }
  export const listStarPayouts = (
    starId: string,
    params?: ListStarPayoutsParams,
 options?: SecondParameter<typeof sendRequest<PayoutPage>>,) => {
      return sendRequest<PayoutPage>(
      {url: `/staff/balances/${starId}/payouts`, method: 'GET',
        params
    },
      options);
    }
  export const recordPayout = (
    payoutId: string,
    payoutInput: PayoutInput,
 options?: SecondParameter<typeof sendRequest<Payout>>,) => {
      return sendRequest<Payout>(
      {url: `/staff/payouts/${payoutId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: payoutInput
    },
      options);
    }
  export type ListTodayScheduleResult = NonNullable<Awaited<ReturnType<typeof listTodaySchedule>>>
export type GetEarningsSummaryResult = NonNullable<Awaited<ReturnType<typeof getEarningsSummary>>>
export type ListEarningsResult = NonNullable<Awaited<ReturnType<typeof listEarnings>>>
export type ExportEarningsResult = NonNullable<Awaited<ReturnType<typeof exportEarnings>>>
export type GetOwnBalanceResult = NonNullable<Awaited<ReturnType<typeof getOwnBalance>>>
export type ListOwnPayoutsResult = NonNullable<Awaited<ReturnType<typeof listOwnPayouts>>>
export type ListStarBalancesResult = NonNullable<Awaited<ReturnType<typeof listStarBalances>>>
export type GetStarBalanceResult = NonNullable<Awaited<ReturnType<typeof getStarBalance>>>
export type ListStarPayoutsResult = NonNullable<Awaited<ReturnType<typeof listStarPayouts>>>
export type RecordPayoutResult = NonNullable<Awaited<ReturnType<typeof recordPayout>>>
