import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { QaMessage, QaThread } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { MessageBubble } from '@/components/ui/MessageBubble';
import { StatusPill } from '@/components/ui/Pill';
import { VStack } from '@/components/ui/Stack';
import { VisibilityPill } from '@/components/VisibilityPill';
import { openReportSheet } from '@/features/reports/reportStore';
import { formatTime } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { showActionMenu, type MenuAction } from '@/stores/dialogStore';

function MessageStatus({ message: { visibility, questionStatus } }: { message: QaMessage }) {
  const { t } = useTranslation('qa');
  if (visibility !== 'visible') return <VisibilityPill visibility={visibility} />;
  if (questionStatus === null || questionStatus === 'answered') return null;
  return (
    <StatusPill
      label={t(`statuses.${questionStatus}`)}
      tone={questionStatus === 'waiting' ? 'warning' : 'neutral'}
    />
  );
}

interface QaMessageRowProps {
  thread: QaThread;
  message: QaMessage;
  /** Quoted above a reply that does not directly follow its question. */
  quotedText?: string;
  /** Offered before Report on the other participant's message. */
  menuActions: MenuAction[];
}

export function QaMessageRow({ thread, message, quotedText, menuActions }: QaMessageRowProps) {
  const { t } = useTranslation(['qa', 'common']);
  const isOwn = useAccount().id === message.senderId;
  const isReply = message.senderId === thread.star.id;
  const author = isReply ? thread.star : thread.fan;
  const { id: targetId, text } = message;

  const openMenu = () =>
    showActionMenu([
      ...menuActions,
      {
        label: t('common:report'),
        icon: Flag,
        isDestructive: true,
        onPress: () => openReportSheet({ targetType: 'qa_message', targetId, author, text }),
      },
    ]);
  const quote = quotedText !== undefined && (
    <AppText variant="footnote" color={isOwn ? 'onAccent' : 'textSecondary'} numberOfLines={1}>
      {t('thread.quote', { text: quotedText })}
    </AppText>
  );

  return (
    <VStack gap={4}>
      {isOwn && !isReply && (
        <AppText variant="label" color="textTertiary" align="right">
          {t('thread.position', { number: message.questionNumber, total: message.bundleTotal })}
        </AppText>
      )}
      <MessageBubble
        author={author}
        text={text}
        caption={formatTime(message.createdAt)}
        isOwn={isOwn}
        isHighlighted={isReply}
        header={quote}
        footer={<MessageStatus message={message} />}
        onOpenMenu={isOwn ? undefined : openMenu}
      />
    </VStack>
  );
}
