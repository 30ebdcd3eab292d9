import dayjs from 'dayjs';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupReaction } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { MessageBubble } from '@/components/ui/MessageBubble';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { VisibilityPill } from '@/components/VisibilityPill';
import { colors } from '@/constants/theme';
import { formatTime, formatWeekday } from '@/lib/format';
import { getServerTime } from '@/lib/serverTime';
import { useAccount } from '@/stores/authStore';
import type { ChatRow } from '../chatRows';
import { Quote } from './Quote';
import { ReactionCounts } from './Reactions';

function DayDivider({ time }: { time: string }) {
  const { t } = useTranslation('fanGroups');
  const isToday = dayjs(time).isSame(getServerTime(), 'day');
  return (
    <AppText variant="label" color="textTertiary" align="center">
      {isToday ? t('chat.today') : formatWeekday(time)}
    </AppText>
  );
}

function RetryButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('fanGroups');
  return (
    <HStack gap={6}>
      <CircleAlert size={14} color={colors.danger} />
      <TextLink label={t('chat.retry')} color="danger" onPress={onPress} />
    </HStack>
  );
}

interface MessageRowProps {
  row: ChatRow;
  starId: string;
  onOpenMenu: () => void;
  onRetry: () => void;
  onToggleReaction: (reaction: GroupReaction) => void;
}

export function MessageRow({
  row,
  starId,
  onOpenMenu,
  onRetry,
  onToggleReaction,
}: MessageRowProps) {
  const { t } = useTranslation('fanGroups');
  const { message, status, isFirstOfDay } = row;
  const isOwn = useAccount().id === message.sender.id;
  return (
    <VStack gap={16} style={styles.row}>
      {isFirstOfDay && <DayDivider time={message.createdAt} />}
      <MessageBubble
        author={message.sender}
        text={message.text}
        caption={status === 'sending' ? t('chat.sending') : formatTime(message.createdAt)}
        isOwn={isOwn}
        isHighlighted={message.sender.id === starId}
        onOpenMenu={status === 'sending' ? undefined : onOpenMenu}
        header={message.replyToId !== null && <Quote quote={message.quote} isOnLight={isOwn} />}
        footer={
          <>
            <ReactionCounts message={message} onToggle={onToggleReaction} />
            {status === 'failed' && <RetryButton onPress={onRetry} />}
            {message.visibility !== 'visible' && (
              <HStack>
                <AppText variant="footnote" color="textTertiary">
                  {t('chat.onlyYou')}
                </AppText>
                <VisibilityPill visibility={message.visibility} />
              </HStack>
            )}
          </>
        }
      />
    </VStack>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 7 } });
