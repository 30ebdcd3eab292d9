import { useQuery } from '@tanstack/react-query';
import {
  getSouvenir,
  getSouvenirTerms,
  listSouvenirs,
  listSouvenirTerms,
} from '@/api/generated/souvenirs';
import { OFFLINE_QUERY_OPTIONS } from '@/api/queryClient';
import { usePagedQuery } from '@/api/usePagedQuery';
import { useRealtimeEvents } from '@/api/useRealtime';
import { shopKeys } from '../shopKeys';

export function useSouvenirs() {
  return usePagedQuery(shopKeys.souvenirs, (cursor) => listSouvenirs({ cursor }));
}

/** The fan's own request, which follows staff's changes live and stays readable offline. */
export function useSouvenir(souvenirId: string) {
  const query = useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: shopKeys.souvenir(souvenirId),
    queryFn: () => getSouvenir(souvenirId),
  });
  useRealtimeEvents((event) => {
    if (event.type === 'souvenir_changed' && event.souvenirId === souvenirId) void query.refetch();
  });
  return query;
}

/** The stars who accept items. */
export function useSigners() {
  return usePagedQuery(shopKeys.signers, async (cursor) => {
    const page = await listSouvenirTerms({ cursor });
    return { ...page, items: page.items.map((terms) => ({ ...terms, id: terms.star.id })) };
  });
}

export function useSigningTerms(starId: string) {
  return useQuery({
    queryKey: shopKeys.signingTerms(starId),
    queryFn: () => getSouvenirTerms(starId),
  });
}
