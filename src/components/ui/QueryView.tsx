import type { ComponentProps, ReactNode } from 'react';
import { hasErrorCode } from '@/api/ApiError';
import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => Promise<unknown>;
}

export type SkeletonLayout = ComponentProps<typeof Skeleton>;

/** The query's data, unless the server now says that the record is gone or forbidden. */
export function getUsableData<Data>(query: QueryState<Data>): Data | undefined {
  return hasErrorCode(query.error, 'not_found', 'forbidden') ? undefined : query.data;
}

/** The loading, offline or error state of a query that has no usable data. */
export function QueryPlaceholder({
  query,
  skeleton,
}: {
  query: QueryState<unknown>;
  skeleton?: SkeletonLayout;
}) {
  const retry = () => void query.refetch();
  if (query.fetchStatus === 'paused') return <ErrorState error={null} onRetry={retry} />;
  return query.error ? (
    <ErrorState error={query.error} onRetry={retry} />
  ) : (
    <Skeleton {...skeleton} />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonLayout;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const data = getUsableData(query);
  return data === undefined ? (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  ) : (
    children(data)
  );
}
