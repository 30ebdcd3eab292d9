import { useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { Purchase, PurchaseFilter } from '@/api/generated/api.schemas';
import { getPurchase, listCredits, listPurchases } from '@/api/generated/ledger';
import { OFFLINE_QUERY_OPTIONS } from '@/api/queryClient';
import { usePagedQuery, type Page } from '@/api/usePagedQuery';
import { purchaseKeys } from './purchaseKeys';

export function usePurchases(filter?: PurchaseFilter) {
  return usePagedQuery(
    purchaseKeys.list(filter),
    (cursor) => listPurchases({ filter, cursor }),
    OFFLINE_QUERY_OPTIONS,
  );
}

/** Starts from the row in the cached list, so that every listed order also opens offline. */
export function usePurchaseDetail(purchaseId: string) {
  const pages = useQueryClient().getQueryData<InfiniteData<Page<Purchase>>>(
    purchaseKeys.list(),
  )?.pages;
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: purchaseKeys.detail(purchaseId),
    queryFn: () => getPurchase(purchaseId),
    placeholderData: pages
      ?.flatMap((page) => page.items)
      .find((purchase) => purchase.id === purchaseId),
  });
}

export const useCredits = () =>
  useQuery({ queryKey: purchaseKeys.credits(), queryFn: () => listCredits() });
