import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { EarningsPeriod, ProductKind } from '@/api/generated/api.schemas';
import {
  exportEarnings,
  getEarningsSummary,
  getOwnBalance,
  getStarBalance,
  listEarnings,
  listOwnPayouts,
  listStarBalances,
  listStarPayouts,
  listTodaySchedule,
} from '@/api/generated/earnings';
import { useAction } from '@/api/useAction';
import { usePagedQuery } from '@/api/usePagedQuery';
import { getDeviceTimeZone } from '@/lib/timeZone';
import { useServices } from '@/services/ServicesContext';

export interface EarningsFilter {
  period: EarningsPeriod;
  periodOffset: number;
  source?: ProductKind;
}

export const earningKeys = {
  all: ['earnings'] as const,
  summary: (filter: EarningsFilter) => [...earningKeys.all, 'summary', filter] as const,
  lines: (filter: EarningsFilter) => [...earningKeys.all, 'lines', filter] as const,
  balances: (search: string) => [...earningKeys.all, 'balances', search] as const,
  balance: (starId?: string) => [...earningKeys.all, 'balance', starId] as const,
  payouts: (starId?: string) => [...earningKeys.all, 'payouts', starId] as const,
  schedule: () => [...earningKeys.all, 'schedule'] as const,
};

const toParams = (filter: EarningsFilter) => ({ ...filter, timeZone: getDeviceTimeZone() });

export const useEarningsSummary = (filter: EarningsFilter) =>
  useQuery({
    queryKey: earningKeys.summary(filter),
    queryFn: () => getEarningsSummary(toParams(filter)),
    placeholderData: keepPreviousData,
  });

export const useEarningLines = (filter: EarningsFilter) =>
  usePagedQuery(earningKeys.lines(filter), (cursor) =>
    listEarnings({ ...toParams(filter), cursor }),
  );

export function useEarningsExport(filter: EarningsFilter) {
  const { files } = useServices();
  return useAction(async (fileName: string) => {
    const text = await exportEarnings(toParams(filter));
    // Decoding the response drops the byte order mark, which Excel needs to read accents.
    const content = text.startsWith('\uFEFF') ? text : `\uFEFF${text}`;
    await files.shareTextFile(content, { fileName, mimeType: 'text/csv' });
  });
}

export const useStarBalances = (search: string) =>
  usePagedQuery(earningKeys.balances(search), (cursor) => listStarBalances({ search, cursor }));

/** The signed-in star's, or for staff that of `starId`. */
export const useBalance = (starId?: string) =>
  useQuery({
    queryKey: earningKeys.balance(starId),
    queryFn: () => (starId ? getStarBalance(starId) : getOwnBalance()),
  });

export const usePayouts = (starId?: string) =>
  usePagedQuery(earningKeys.payouts(starId), (cursor) =>
    starId ? listStarPayouts(starId, { cursor }) : listOwnPayouts({ cursor }),
  );

export const useTodaySchedule = () =>
  useQuery({
    queryKey: earningKeys.schedule(),
    queryFn: () => listTodaySchedule({ timeZone: getDeviceTimeZone() }),
    staleTime: 0,
  });
