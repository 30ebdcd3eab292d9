import type { PurchaseFilter } from '@/api/generated/api.schemas';

export const purchaseKeys = {
  all: ['purchases'] as const,
  list: (filter?: PurchaseFilter) => [...purchaseKeys.all, 'list', filter] as const,
  detail: (purchaseId: string) => [...purchaseKeys.all, 'detail', purchaseId] as const,
  credits: () => [...purchaseKeys.all, 'credits'] as const,
};
