import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type {
  EventParticipant,
  HostedEvent,
  ParticipantChanges,
} from '@/api/generated/api.schemas';
import { moderateEventParticipant } from '@/api/generated/seats';
import { useAction } from '@/api/useAction';
import { openReportSheet } from '@/features/reports/reportStore';
import { confirmAction, showActionMenu } from '@/stores/dialogStore';
import { eventKeys } from '../hooks/useEvents';

export function useModeration(event: HostedEvent) {
  const { t } = useTranslation(['events', 'common']);
  const moderation = useAction(
    ({ userId, ...changes }: ParticipantChanges & { userId: string }) =>
      moderateEventParticipant(event.id, userId, changes),
    { invalidates: [eventKeys.roster(event.id)] },
  );

  function openParticipantMenu({
    user,
    role,
    isMutedByHost,
    publishRequestedAt,
  }: EventParticipant) {
    const applyChanges = (changes: ParticipantChanges) => () =>
      moderation.run({ userId: user.id, ...changes });
    const isPublisher = role === 'publisher';
    const removal = {
      title: t('room.remove.title', { name: user.displayName }),
      message: t('room.remove.message'),
      confirmLabel: t('room.remove.confirm'),
      isDestructive: true,
    };
    showActionMenu(
      [
        publishRequestedAt !== null && {
          label: t('room.promote'),
          icon: Video,
          onPress: applyChanges({ role: 'publisher' }),
        },
        isPublisher && {
          label: t(isMutedByHost ? 'room.unmute' : 'room.mute'),
          icon: isMutedByHost ? Mic : MicOff,
          onPress: applyChanges({ isMutedByHost: !isMutedByHost }),
        },
        event.kind === 'session' &&
          (isPublisher || publishRequestedAt !== null) && {
            label: t(isPublisher ? 'room.demote' : 'room.dismissHand'),
            icon: UserRoundMinus,
            onPress: applyChanges({ role: 'viewer' }),
          },
        {
          label: t('common:report'),
          icon: Flag,
          onPress: () =>
            openReportSheet({ targetType: 'profile', targetId: user.id, author: user }),
        },
        {
          label: t('room.remove.action'),
          icon: UserRoundX,
          isDestructive: true,
          onPress: () => confirmAction(removal, applyChanges({ isRemoved: true })),
        },
      ],
      user.displayName,
    );
  }

  return { moderation, openParticipantMenu };
}
