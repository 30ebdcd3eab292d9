import Hand from 'lucide-react-native/icons/hand';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventParticipant, HostedEvent } from '@/api/generated/api.schemas';
import { endHostedEvent, getEventRoster } from '@/api/generated/seats';
import { useAction } from '@/api/useAction';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { RoomControl } from '@/features/rooms/components/RoomControls';
import { getFirstName } from '@/lib/format';
import { confirmAction } from '@/stores/dialogStore';
import { eventKeys, useRoster } from '../hooks/useEvents';
import { useModeration } from './useModeration';

/** Warns with a fresh figure when ending now would refund everyone. */
export function EndEventButton({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const ending = useAction(() => endHostedEvent(event.id), { invalidates: [eventKeys.all] });
  const check = useAction(() => getEventRoster(event.id), {
    onSuccess({ remainingRequiredSeconds }) {
      const count = Math.ceil(remainingRequiredSeconds / 60);
      const confirmation = {
        title: t('room.finish.title'),
        message: count > 0 ? t('room.finish.early', { count }) : t('room.finish.message'),
        confirmLabel: t(count > 0 ? 'room.finish.confirmRefund' : 'room.finish.confirm'),
        cancelLabel: t('room.finish.keep'),
        isDestructive: true,
      };
      confirmAction(confirmation, ending.run);
    },
  });
  if (event.status !== 'live') return null;
  return (
    <Button
      label={t('room.finish.action')}
      variant="danger"
      isCompact
      isLoading={check.isPending || ending.isPending}
      onPress={check.run}
    />
  );
}

function getParticipantStatus(event: HostedEvent, participant: EventParticipant) {
  if (!participant.isConnected) return 'away';
  if (participant.publishRequestedAt) return 'handRaised';
  if (participant.role === 'viewer') return 'watching';
  if (participant.isMutedByHost) return 'muted';
  return event.kind === 'session' ? 'onStage' : 'present';
}

export function RosterControl({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const roster = useRoster(event.id);
  const { openParticipantMenu } = useModeration(event);
  const [isOpen, setIsOpen] = useState(false);

  function renderParticipant(participant: EventParticipant) {
    const status = getParticipantStatus(event, participant);
    return (
      <ListRow
        key={participant.user.id}
        leading={<Avatar user={participant.user} />}
        title={participant.user.displayName}
        subtitle={t(`room.participant.${status}`)}
        subtitleColor={status === 'handRaised' || status === 'onStage' ? 'warning' : undefined}
        onPress={() => {
          setIsOpen(false);
          openParticipantMenu(participant);
        }}
      />
    );
  }

  return (
    <>
      <RoomControl icon={UsersRound} label={t('room.people')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('room.people')}>
        <QueryView query={roster} skeleton={{ heights: [64, 64] }}>
          {({ participants }) =>
            participants.length > 0 ? (
              <ListGroup>{participants.map(renderParticipant)}</ListGroup>
            ) : (
              <AppText color="textSecondary">{t('room.nobody')}</AppText>
            )
          }
        </QueryView>
      </Sheet>
    </>
  );
}

/** The oldest raised hand. */
export function PublishRequestNotice({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const { moderation } = useModeration(event);
  const participants = useRoster(event.id).data?.participants ?? [];
  const [first, ...others] = participants.filter(
    ({ publishRequestedAt, isConnected }) => publishRequestedAt && isConnected,
  );
  if (!first) return null;
  return (
    <Notice
      icon={Hand}
      tone="warning"
      title={getFirstName(first.user.displayName)}
      message={
        others.length > 0
          ? t('room.moreHands', { count: others.length })
          : t('room.participant.handRaised')
      }
      trailing={
        <Button
          label={t('room.promote')}
          isCompact
          isLoading={moderation.isPending}
          onPress={() => moderation.run({ userId: first.user.id, role: 'publisher' })}
        />
      }
    />
  );
}
