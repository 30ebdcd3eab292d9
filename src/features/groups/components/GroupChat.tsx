import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { FanGroup, GroupMessage } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { sizes } from '@/constants/theme';
import { useAccount } from '@/stores/authStore';
import { showActionMenu } from '@/stores/dialogStore';
import { buildChatRows, type ChatRow } from '../chatRows';
import { useReadMarker } from '../hooks/useGroups';
import { useMessages, useReactionToggle } from '../hooks/useMessages';
import { useOutbox } from '../hooks/useOutbox';
import { ChatBanner } from './ChatBanner';
import { ChatComposer } from './ChatComposer';
import { MessageList } from './MessageList';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';

/** A `Screen` of its own, because the list and the composer in its footer share their state. */
export function GroupChat({ group, screenProps }: { group: FanGroup; screenProps: ScreenProps }) {
  const { t } = useTranslation(['fanGroups', 'common']);
  const viewerId = useAccount().id;
  const query = useMessages(group.id);
  const outbox = useOutbox(group.id);
  const toggleReaction = useReactionToggle(group.id);
  const [selectedMessage, setSelectedMessage] = useState<GroupMessage | null>(null);
  useReadMarker(group.id);

  const rows = buildChatRows(query.data ?? [], outbox);
  const lastOwnRow = rows.find(
    ({ message, status }) => message.sender.id === viewerId && status !== 'failed',
  );

  const openFailureMenu = (message: GroupMessage) =>
    showActionMenu([
      { label: t('common:retry'), icon: RotateCw, onPress: () => outbox.sendMessage(message) },
      {
        label: t('common:delete'),
        icon: Trash2,
        isDestructive: true,
        onPress: () => outbox.discardMessage(message.id),
      },
    ]);

  const renderRow = (row: ChatRow) => (
    <MessageRow
      row={row}
      starId={group.id}
      onOpenMenu={() =>
        (row.status === 'failed' ? openFailureMenu : setSelectedMessage)(row.message)
      }
      onRetry={() => outbox.sendMessage(row.message)}
      onToggleReaction={(reaction) => toggleReaction(row.message, reaction)}
    />
  );

  return (
    <Screen
      {...screenProps}
      footer={
        <ChatComposer group={group} outbox={outbox} lastSentAt={lastOwnRow?.message.createdAt} />
      }
    >
      <ChatBanner group={group} />
      {query.data && rows.length > 0 ? (
        <MessageList rows={rows} query={query} renderRow={renderRow} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          {query.data ? (
            <EmptyState
              icon={MessagesSquare}
              title={t('chat.emptyTitle')}
              message={t('chat.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} skeleton={{ heights: [72, 72, 72, 72] }} />
          )}
        </ScrollView>
      )}
      <MessageSheet
        group={group}
        message={selectedMessage}
        onClose={() => setSelectedMessage(null)}
        onReply={outbox.setReplyTarget}
        onToggleReaction={toggleReaction}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: sizes.gutter },
});
