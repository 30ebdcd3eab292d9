import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@/api/usePagedQuery';
import { sizes } from '@/constants/theme';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryPlaceholder, QueryView, type SkeletonLayout } from './QueryView';
import { useBottomPadding } from './Screen';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: EmptyStateProps | ReactElement;
  columnCount?: number;
  gap?: number;
  skeleton?: SkeletonLayout;
}

const renderEmpty = (empty: PagedProps<unknown>['empty']) =>
  'title' in empty ? <EmptyState {...empty} /> : empty;

function NextPageButton({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t('showMore')}
      variant="secondary"
      isCompact
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

interface PagedListProps<Item> extends PagedProps<Item> {
  /** Scrolls with the list, and stays while it loads. */
  header?: ReactNode;
  getItemType?: (item: Item) => string;
}

/** A virtualized list with every state. It is the body of a `Screen` with `layout="fill"`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  columnCount = 1,
  gap = 12,
  skeleton,
  getItemType,
}: PagedListProps<Item>) {
  const queryClient = useQueryClient();
  const refreshControl = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  const inset = { paddingHorizontal: gap / 2 };
  return (
    <FlashList
      data={query.data}
      numColumns={columnCount}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      renderItem={({ item, index }) => (
        <View style={[inset, styles.cell, { paddingBottom: gap }]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        <View style={[inset, header !== undefined && styles.header]}>{header}</View>
      }
      ListEmptyComponent={
        <View style={inset}>
          {query.data ? (
            renderEmpty(empty)
          ) : (
            <QueryPlaceholder query={query} skeleton={{ columnCount, ...skeleton }} />
          )}
        </View>
      }
      ListFooterComponent={<NextPageButton query={query} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter - gap / 2,
        paddingBottom: useBottomPadding(),
      }}
    />
  );
}

export function Grid({
  children,
  columnCount = 2,
  gap = 12,
}: {
  children: ReactElement[];
  columnCount?: number;
  gap?: number;
}) {
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {children.map((child) => (
        <View key={child.key} style={{ width: `${100 / columnCount}%`, padding: gap / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** The same list inside a scrolling screen, such as a tab of the star profile. */
export function PagedSection<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  columnCount = 1,
  gap = 12,
  skeleton,
}: PagedProps<Item>) {
  return (
    <QueryView query={query} skeleton={{ columnCount, heights: [160, 160], ...skeleton }}>
      {(items) =>
        items.length === 0 ? (
          renderEmpty(empty)
        ) : (
          <View style={{ gap }}>
            <Grid columnCount={columnCount} gap={gap}>
              {items.map((item, index) => (
                <View key={item.id} style={styles.cell}>
                  {renderItem(item, index)}
                </View>
              ))}
            </Grid>
            <NextPageButton query={query} />
          </View>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingBottom: 14 },
  cell: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
