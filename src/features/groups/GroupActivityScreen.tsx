import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GroupActivity, ListGroupEntriesOrder } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PagedSection } from '@/components/ui/PagedList';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { colors, sizes } from '@/constants/theme';
import { shareLink } from '@/lib/shareLink';
import { ActivityStatusPill } from './components/ActivityStatusPill';
import { EntryCard } from './components/EntryCard';
import { VersusImage } from './components/VersusImage';
import { VoteActionBar } from './components/VoteActionBar';
import { VoteBar } from './components/VoteBar';
import {
  getActivityPath,
  useActivityChannel,
  useActivityStatus,
  useEntryList,
  useGroupActivity,
} from './hooks/useGroupActivities';
import { groupKeys } from './hooks/useGroups';
import { canPost, getGroupName, getSideName, isModerator } from './labels';

const HERO_IMAGE_HEIGHT = 310;

function ActivityHero({ activity }: { activity: GroupActivity }) {
  return (
    <VStack align="center" gap={10} style={styles.hero}>
      <VersusImage
        activity={activity}
        height={HERO_IMAGE_HEIGHT}
        badgeSize={56}
        fadeColor={colors.canvas}
      />
      <ActivityStatusPill activity={activity} />
      <AppText role="heading" variant="title1" align="center">
        {activity.title}
      </AppText>
    </VStack>
  );
}

/** The result, and what became of the viewer's vote. */
function ActivityNotices({ activity }: { activity: GroupActivity }) {
  const { t } = useTranslation('groupActivities');
  const { status, sideA, sideB, winnerGroupId, votedGroupId } = activity;
  const winner = [sideA, sideB].find(({ group }) => group.id === winnerGroupId);
  const votedSide = [sideA, sideB].find(({ group }) => group.id === votedGroupId);
  const voteText = votedSide && t('vote.done', { name: getSideName(votedSide) });

  if (status === 'cancelled')
    return (
      <Notice
        icon={CircleOff}
        title={t('result.cancelled')}
        message={t('result.cancelledMessage')}
      />
    );
  if (status === 'ended') {
    const title = winner
      ? t('result.winner', { name: getGroupName(winner.group) })
      : t('result.draw');
    return <Notice icon={Trophy} tone="warning" title={title} message={voteText} />;
  }
  if (status === 'scheduled')
    return (
      <Notice
        icon={CalendarClock}
        title={t('startsAt', { startAt: activity.startAt })}
        message={t('vote.terms')}
      />
    );
  if (voteText) return <Notice icon={CircleCheck} tone="success" title={voteText} />;
  if (activity.voteEligibility === 'account_too_new')
    return (
      <Notice
        icon={Hourglass}
        title={t('vote.unavailable')}
        message={t('errors.account_too_new')}
      />
    );
  return null;
}

function Entries({ activity, isLive }: { activity: GroupActivity; isLive: boolean }) {
  const { t } = useTranslation('groupActivities');
  const [order, setOrder] = useState<ListGroupEntriesOrder>('top');
  const otherOrder = order === 'top' ? 'newest' : 'top';
  const { type, sideA, sideB } = activity;
  return (
    <Section
      title={t(`${type}.${order}`)}
      action={{ label: t(`order.${otherOrder}`), onPress: () => setOrder(otherOrder) }}
    >
      {isLive && (canPost(sideA.viewerRole) || canPost(sideB.viewerRole)) && (
        <Button
          label={t(`${type}.add`)}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => router.push(`${getActivityPath(activity)}/entry`)}
        />
      )}
      <PagedSection
        query={useEntryList(activity.id, order)}
        renderItem={(entry) => <EntryCard activity={activity} entry={entry} />}
        gap={8}
        skeleton={{ heights: [76, 76] }}
        empty={<Notice icon={MessageSquareQuote} title={t(`${type}.empty`)} />}
      />
    </Section>
  );
}

function ActivityDetails({ activity }: { activity: GroupActivity }) {
  const { t } = useTranslation(['groupActivities', 'common']);
  const queryClient = useQueryClient();
  const status = useActivityStatus(activity);
  const isLive = status === 'live';
  const isOpen = isLive || status === 'scheduled';
  const roles = [activity.sideA.viewerRole, activity.sideB.viewerRole];
  const hasVoteLeft =
    !roles.some(isModerator) &&
    activity.votedGroupId === null &&
    activity.voteEligibility !== 'account_too_new';
  useActivityChannel(activity.id);

  return (
    <Screen
      title={t(`${activity.type}.name`)}
      hero={<ActivityHero activity={activity} />}
      onRefresh={() => queryClient.refetchQueries({ queryKey: groupKeys.all, type: 'active' })}
      footer={isOpen && hasVoteLeft && <VoteActionBar activity={activity} isLive={isLive} />}
      headerRight={
        <>
          {isOpen && roles.includes('staff') && (
            <IconButton
              icon={Pencil}
              label={t('common:edit')}
              variant="overlay"
              onPress={() => router.push(`/console/group-activity?activityId=${activity.id}`)}
            />
          )}
          <IconButton
            icon={Share}
            label={t('common:share')}
            variant="overlay"
            onPress={() => shareLink(activity.title, getActivityPath(activity))}
          />
        </>
      }
    >
      {activity.description !== '' && (
        <AppText color="textSecondary" align="center">
          {activity.description}
        </AppText>
      )}
      <VoteBar activity={activity} />
      <ActivityNotices activity={activity} />
      {status !== 'scheduled' && <Entries activity={activity} isLive={isLive} />}
    </Screen>
  );
}

export function GroupActivityScreen() {
  const { activityId } = useLocalSearchParams<{ activityId: string }>();
  return (
    <QueryScreen query={useGroupActivity(activityId)}>
      {(activity) => <ActivityDetails activity={activity} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: HERO_IMAGE_HEIGHT - 50, paddingHorizontal: sizes.gutter },
});
