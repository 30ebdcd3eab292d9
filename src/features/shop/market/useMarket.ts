import { useQuery } from '@tanstack/react-query';
import type { ListMarketItemsParams } from '@/api/generated/api.schemas';
import { getMarketItem, listMarketItems } from '@/api/generated/marketplace';
import { usePagedQuery } from '@/api/usePagedQuery';
import { shopKeys } from '../shopKeys';

export function useMarketItems(params: ListMarketItemsParams) {
  return usePagedQuery(shopKeys.marketItems(params), (cursor) =>
    listMarketItems({ ...params, cursor }),
  );
}

export function useMarketItem(itemId: string) {
  return useQuery({ queryKey: shopKeys.marketItem(itemId), queryFn: () => getMarketItem(itemId) });
}
