import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;
type PagedOptions<Item> = Pick<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>,
  'enabled' | 'placeholderData' | 'meta' | 'gcTime' | 'staleTime' | 'refetchInterval'
>;

const flattenPages = <Item>(data: InfiniteData<Page<Item>, Cursor>) =>
  data.pages.flatMap((page) => page.items);

/** A cursor-paginated list whose `data` is the items of every loaded page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
  options?: PagedOptions<Item>,
) {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, Cursor>({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

/** For `setQueryData` on a paged query: maps the items of each loaded page. */
export function mapPageItems<Item>(mapItems: (items: Item[], pageIndex: number) => Item[]) {
  return (data: InfiniteData<Page<Item>> | undefined) =>
    data && {
      ...data,
      pages: data.pages.map((page, pageIndex) => ({
        ...page,
        items: mapItems(page.items, pageIndex),
      })),
    };
}
