import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { GroupMessage } from '@/api/generated/api.schemas';
import type { PagedQuery } from '@/api/usePagedQuery';
import { IconButton } from '@/components/ui/IconButton';
import { VStack } from '@/components/ui/Stack';
import { colors, sizes } from '@/constants/theme';
import type { ChatRow } from '../chatRows';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;

interface MessageListProps {
  rows: ChatRow[];
  query: PagedQuery<GroupMessage>;
  renderRow: (row: ChatRow) => ReactElement;
}

/** FlashList has no inverted mode, which keeps the newest message above an opening keyboard. */
export function MessageList({ rows, query, renderRow }: MessageListProps) {
  const { t } = useTranslation('fanGroups');
  const list = useRef<FlatList<ChatRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const scrollToNewest = () => list.current?.scrollToOffset({ offset: 0 });

  const sendingId = rows.find(({ status }) => status === 'sending')?.message.id;
  useEffect(() => {
    if (sendingId) list.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  return (
    <VStack isFlexible>
      <FlatList
        ref={list}
        inverted
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        ListFooterComponent={
          query.isFetchingNextPage ? <ActivityIndicator color={colors.textTertiary} /> : null
        }
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        scrollEventThrottle={100}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.jumpButton}>
          <IconButton icon={ChevronDown} label={t('chat.jumpToNewest')} onPress={scrollToNewest} />
        </View>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingVertical: 8 },
  jumpButton: { position: 'absolute', right: sizes.gutter, bottom: 12 },
});
