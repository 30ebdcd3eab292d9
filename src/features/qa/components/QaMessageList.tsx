import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import type { QaMessage, QaThread } from '@/api/generated/api.schemas';
import type { PagedQuery } from '@/api/usePagedQuery';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { VStack } from '@/components/ui/Stack';
import { sizes } from '@/constants/theme';
import { formatWeekday } from '@/lib/format';
import { getServerTime } from '@/lib/serverTime';
import { toCalendarDate } from '@/lib/timeZone';
import type { MenuAction } from '@/stores/dialogStore';
import { QaMessageRow } from './QaMessageRow';

function DayLabel({ time }: { time: string }) {
  const { t } = useTranslation('qa');
  const isToday = toCalendarDate(time) === toCalendarDate(getServerTime());
  return (
    <AppText variant="label" color="textTertiary" align="center">
      {isToday ? t('thread.today') : formatWeekday(time)}
    </AppText>
  );
}

function findQuotedText(messages: QaMessage[], index: number): string | undefined {
  const questionId = messages[index]?.questionId;
  const previous = messages[index + 1];
  if (!questionId || previous?.id === questionId || previous?.questionId === questionId) return;
  return messages.find(({ id }) => id === questionId)?.text;
}

interface QaMessageListProps {
  thread: QaThread;
  query: PagedQuery<QaMessage>;
  emptyMessage: string;
  getMenuActions?: (message: QaMessage) => MenuAction[];
}

export function QaMessageList({ thread, query, emptyMessage, getMenuActions }: QaMessageListProps) {
  const { t } = useTranslation('qa');
  const messages = query.data;
  if (!messages?.length) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {messages ? (
          <EmptyState icon={MessageCircle} title={t('thread.emptyTitle')} message={emptyMessage} />
        ) : (
          <QueryPlaceholder query={query} skeleton={{ heights: [64, 88, 64] }} />
        )}
      </ScrollView>
    );
  }

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const previous = messages[index + 1];
        const isNewDay =
          !previous || toCalendarDate(previous.createdAt) !== toCalendarDate(item.createdAt);
        return (
          <VStack gap={14}>
            {isNewDay && <DayLabel time={item.createdAt} />}
            <QaMessageRow
              thread={thread}
              message={item}
              quotedText={findQuotedText(messages, index)}
              menuActions={getMenuActions?.(item) ?? []}
            />
          </VStack>
        );
      }}
      onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, styles.messages]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingVertical: 12 },
  // The list is inverted, so its end is the top of the screen.
  messages: { flexGrow: 1, justifyContent: 'flex-end', gap: 14 },
});
