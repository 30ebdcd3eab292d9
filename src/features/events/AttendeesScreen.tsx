import { useLocalSearchParams } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendee, HostedEvent, LearningSession } from '@/api/generated/api.schemas';
import { passLearners } from '@/api/generated/learning-sessions';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { HStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { shareLink } from '@/lib/shareLink';
import { useAccount } from '@/stores/authStore';
import { confirmAction } from '@/stores/dialogStore';
import { getAttendance, getEventPath, isEventFinished } from './eventKinds';
import { eventKeys, useAttendees, useLearningSession, useMeetup } from './hooks/useEvents';

const SKELETON = { heights: [64, 64, 64, 64] };

function useAttendeeCaption(event: HostedEvent) {
  const { t } = useTranslation('events');
  return ({ checkedInAt, attendedSeconds }: Attendee) => {
    if (checkedInAt) return t('checkIn.at', { time: checkedInAt });
    if (attendedSeconds === null) return undefined;
    const { durationMin } = event;
    return t('attendees.attendance', {
      ...getAttendance(attendedSeconds, durationMin),
      durationMin,
    });
  };
}

function AttendeeRow({ event, attendee }: { event: HostedEvent; attendee: Attendee }) {
  const { t } = useTranslation('events');
  const getCaption = useAttendeeCaption(event);
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar user={attendee.user} />}
        title={attendee.user.displayName}
        subtitle={getCaption(attendee)}
        subtitleColor={attendee.checkedInAt ? 'success' : undefined}
        trailing={
          attendee.hasCertificate && (
            <StatusPill label={t('attendees.passed')} icon={Award} tone="success" />
          )
        }
      />
    </ListGroup>
  );
}

function useEmptyState(event: HostedEvent) {
  const { t } = useTranslation(['events', 'common']);
  const shareAction = {
    label: t('common:share'),
    onPress: () => shareLink(event.title, getEventPath(event)),
  };
  return {
    icon: UsersRound,
    title: t('attendees.empty'),
    message: t(isEventFinished(event) ? 'attendees.emptyFinished' : 'attendees.emptyMessage'),
    action: isEventFinished(event) ? undefined : shareAction,
  };
}

function AttendeeList({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  return (
    <Screen layout="fill" eyebrow={event.title} title={t('attendees.title')}>
      <PagedList
        query={useAttendees(event.id)}
        gap={8}
        skeleton={SKELETON}
        renderItem={(attendee) => <AttendeeRow event={event} attendee={attendee} />}
        empty={useEmptyState(event)}
      />
    </Screen>
  );
}

function GradingList({ session }: { session: LearningSession }) {
  const { t } = useTranslation('events');
  const query = useAttendees(session.id);
  const getCaption = useAttendeeCaption(session);
  const [userIds, setUserIds] = useState<string[]>([]);
  const count = userIds.length;
  const pass = useAction(() => passLearners(session.id, { userIds }), {
    invalidates: [eventKeys.attendees(session.id)],
    successMessage: t('grading.sent', { count }),
    onSuccess: () => setUserIds([]),
  });
  const isPassable = ({ hasCertificate, attendedSeconds }: Attendee) =>
    !hasCertificate && (attendedSeconds ?? 0) >= session.requiredSeconds;
  const passableIds = query.data?.filter(isPassable).map(({ user }) => user.id) ?? [];
  const confirmation = {
    title: t('grading.pass', { count }),
    message: t('grading.confirmMessage'),
    confirmLabel: t('grading.confirm', { count }),
  };

  function renderAttendee(attendee: Attendee) {
    if (attendee.hasCertificate) return <AttendeeRow event={session} attendee={attendee} />;
    const { id, displayName } = attendee.user;
    const isSelected = userIds.includes(id);
    return (
      <OptionRow
        role="checkbox"
        label={displayName}
        description={getCaption(attendee)}
        isSelected={isSelected}
        isDisabled={!isPassable(attendee)}
        trailing={
          isPassable(attendee) ? (
            <Avatar user={attendee.user} />
          ) : (
            <StatusPill label={t('grading.tooShort')} />
          )
        }
        onPress={() =>
          setUserIds(isSelected ? userIds.filter((userId) => userId !== id) : [...userIds, id])
        }
      />
    );
  }

  return (
    <Screen
      layout="fill"
      eyebrow={session.title}
      title={t('grading.title')}
      footer={
        <ActionBar>
          <Button
            label={count > 0 ? t('grading.pass', { count }) : t('grading.choose')}
            icon={Award}
            isFlexible
            isDisabled={count === 0}
            isLoading={pass.isPending}
            onPress={() => confirmAction(confirmation, pass.run)}
          />
        </ActionBar>
      }
    >
      <PagedList
        query={query}
        gap={8}
        skeleton={SKELETON}
        header={
          <HStack gap={16}>
            <AppText variant="caption" color="textSecondary" isFlexible>
              {t('grading.hint', { requiredMin: Math.ceil(session.requiredSeconds / 60) })}
            </AppText>
            {passableIds.length > count && (
              <TextLink
                label={t('grading.selectAll')}
                color="accent"
                onPress={() => setUserIds(passableIds)}
              />
            )}
          </HStack>
        }
        renderItem={renderAttendee}
        empty={useEmptyState(session)}
      />
    </Screen>
  );
}

export function SessionAttendeesScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const account = useAccount();
  return (
    <QueryScreen query={useLearningSession(sessionId)} skeleton={SKELETON}>
      {(session) =>
        session.status === 'ended' && session.star.id === account.id ? (
          <GradingList session={session} />
        ) : (
          <AttendeeList event={session} />
        )
      }
    </QueryScreen>
  );
}

export function MeetupAttendeesScreen() {
  const { meetupId } = useLocalSearchParams<{ meetupId: string }>();
  return (
    <QueryScreen query={useMeetup(meetupId)} skeleton={SKELETON}>
      {(meetup) => <AttendeeList event={meetup} />}
    </QueryScreen>
  );
}
