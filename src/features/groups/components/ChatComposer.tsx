import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { FanGroup } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { useCountdownText } from '@/components/ui/Countdown';
import { IconButton } from '@/components/ui/IconButton';
import { MessageComposer } from '@/components/ui/MessageComposer';
import { IconText, Notice } from '@/components/ui/Notice';
import { HStack, VStack } from '@/components/ui/Stack';
import { useHasPassed } from '@/lib/useServerTime';
import { useAccount } from '@/stores/authStore';
import { useChatDraft, type Outbox } from '../hooks/useOutbox';
import { Quote } from './Quote';

function SlowModeNotice({ group, nextSendTime }: { group: FanGroup; nextSendTime: number }) {
  const { t } = useTranslation('fanGroups');
  const timeLeft = useCountdownText(nextSendTime);
  const text = useHasPassed(nextSendTime)
    ? t('slowMode.notice', { seconds: group.slowModeSeconds })
    : t('slowMode.wait', { timeLeft });
  return <IconText icon={Timer} tone="warning" text={text} />;
}

function ReplyPreview({ outbox }: { outbox: Outbox }) {
  const { t } = useTranslation('fanGroups');
  return (
    <HStack>
      <VStack isFlexible>
        <Quote quote={outbox.replyTarget} />
      </VStack>
      <IconButton
        icon={X}
        label={t('chat.cancelReply')}
        variant="plain"
        onPress={() => outbox.setReplyTarget(null)}
      />
    </HStack>
  );
}

interface ChatComposerProps {
  group: FanGroup;
  outbox: Outbox;
  /** When the viewer last sent a message; slow mode counts from it. */
  lastSentAt: string | undefined;
}

export function ChatComposer({ group, outbox, lastSentAt }: ChatComposerProps) {
  const { t } = useTranslation(['fanGroups', 'common']);
  const [draft, setDraft] = useChatDraft(group.id);
  const accountMutedUntil = useAccount().mutedUntil;
  const isAccountMuted = !useHasPassed(accountMutedUntil ?? 0);
  const isGroupMuted = !useHasPassed(group.mutedUntil ?? 0);
  const isSlowed = group.role === 'member' && group.slowModeSeconds > 0;
  const nextSendTime =
    isSlowed && lastSentAt ? Date.parse(lastSentAt) + group.slowModeSeconds * 1000 : 0;
  const isWaiting = !useHasPassed(nextSendTime);

  if (group.role === 'staff' || isAccountMuted || isGroupMuted) {
    const mutedText = isAccountMuted
      ? t('common:errors.account_muted', { mutedUntil: accountMutedUntil })
      : t('errors.group_muted', { mutedUntil: group.mutedUntil });
    return (
      <ActionBar>
        <VStack isFlexible>
          {group.role === 'staff' ? (
            <Notice
              icon={ShieldCheck}
              title={t('chat.staffTitle')}
              message={t('chat.staffMessage')}
            />
          ) : (
            <Notice
              icon={VolumeX}
              tone="warning"
              title={t('chat.mutedTitle')}
              message={mutedText}
            />
          )}
        </VStack>
      </ActionBar>
    );
  }

  return (
    <MessageComposer
      label={t('chat.placeholder')}
      value={draft}
      onChangeText={setDraft}
      onSend={outbox.sendDraft}
      isSending={isWaiting}
      header={
        <>
          {group.isHeldByRaidMode && (
            <IconText icon={ShieldAlert} tone="warning" text={t('raid.memberNotice')} />
          )}
          {isSlowed && <SlowModeNotice group={group} nextSendTime={nextSendTime} />}
          {outbox.replyTarget && <ReplyPreview outbox={outbox} />}
        </>
      }
    />
  );
}
