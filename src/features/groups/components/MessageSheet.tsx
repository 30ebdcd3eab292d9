import { useQueryClient } from '@tanstack/react-query';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { GroupReaction, type FanGroup, type GroupMessage } from '@/api/generated/api.schemas';
import { deleteGroupMessage } from '@/api/generated/fan-groups';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { MenuAction } from '@/stores/dialogStore';
import { createMessageCache } from '../hooks/messageCache';
import { useModerationActions } from '../hooks/useModerationActions';
import { canPost } from '../labels';
import { Quote } from './Quote';
import { ReactionPicker } from './Reactions';

interface MessageSheetProps {
  group: FanGroup;
  /** Null while the sheet is closed. */
  message: GroupMessage | null;
  onClose: () => void;
  onReply: (message: GroupMessage) => void;
  onToggleReaction: (message: GroupMessage, reaction: GroupReaction) => void;
}

export function MessageSheet({
  group,
  message,
  onClose,
  onReply,
  onToggleReaction,
}: MessageSheetProps) {
  const { t } = useTranslation('fanGroups');
  const cache = createMessageCache(useQueryClient(), group.id);
  const listModerationActions = useModerationActions(async (messageId) => {
    await deleteGroupMessage(group.id, messageId);
    cache.removeMessage(messageId);
  });

  function renderContent(selectedMessage: GroupMessage) {
    const canRespond = canPost(group.role) && selectedMessage.visibility === 'visible';
    const replyAction = {
      label: t('chat.reply'),
      icon: Reply,
      onPress: () => onReply(selectedMessage),
    };
    const actions: MenuAction[] = [
      ...(canRespond ? [replyAction] : []),
      ...listModerationActions({
        ...selectedMessage,
        targetType: 'group_message',
        author: selectedMessage.sender,
        groupId: group.id,
        role: group.role,
      }),
    ];
    const closeAndRun = (runAction: () => void) => {
      onClose();
      runAction();
    };
    return (
      <>
        <Quote quote={selectedMessage} />
        {canRespond && (
          <ReactionPicker
            message={selectedMessage}
            onToggle={(reaction) => closeAndRun(() => onToggleReaction(selectedMessage, reaction))}
          />
        )}
        <ListGroup>
          {actions.map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              tone={isDestructive ? 'danger' : 'neutral'}
              onPress={() => closeAndRun(onPress)}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Sheet isOpen={message !== null} onClose={onClose} title={t('chat.message')}>
      {message && renderContent(message)}
    </Sheet>
  );
}
