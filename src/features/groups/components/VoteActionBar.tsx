import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { GroupActivity } from '@/api/generated/api.schemas';
import { castGroupVote } from '@/api/generated/group-activities';
import { useAction } from '@/api/useAction';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VStack } from '@/components/ui/Stack';
import { playHaptic } from '@/lib/haptics';
import { confirmAction } from '@/stores/dialogStore';
import { groupKeys } from '../hooks/useGroups';
import { getGroupName, getSideName } from '../labels';

/** Longer side names do not fit beside the button, so the control gets its own row. */
const MAX_INLINE_NAME_LENGTH = 10;
const MIN_INLINE_WIDTH = 375;

function VoteForm({ activity }: { activity: GroupActivity }) {
  const { t } = useTranslation('groupActivities');
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const { sideA, sideB } = activity;
  const [groupId, setGroupId] = useState((sideA.viewerRole === 'member' ? sideA : sideB).group.id);
  const voting = useAction(() => castGroupVote(activity.id, { groupId }), {
    invalidates: [groupKeys.activities()],
    onSuccess(updatedActivity) {
      playHaptic('success');
      queryClient.setQueryData(groupKeys.activity(activity.id), updatedActivity);
    },
  });

  const name = getSideName(groupId === sideA.group.id ? sideA : sideB);
  const confirmVote = () =>
    confirmAction(
      {
        title: t('vote.confirmTitle', { name }),
        message: t('vote.terms'),
        confirmLabel: t('vote.confirm'),
      },
      voting.run,
    );
  const options = [sideA, sideB].map((side) => ({
    value: side.group.id,
    label: getSideName(side),
  }));
  const control = <SegmentedControl options={options} value={groupId} onChange={setGroupId} />;
  const isInline =
    width / fontScale >= MIN_INLINE_WIDTH &&
    options.every(({ label }) => label.length <= MAX_INLINE_NAME_LENGTH);
  return (
    <ActionBar header={!isInline && control}>
      {isInline && <VStack isFlexible>{control}</VStack>}
      <Button
        label={t('vote.action')}
        isFlexible={!isInline}
        isDisabled={!isOnline}
        isLoading={voting.isPending}
        onPress={confirmVote}
      />
    </ActionBar>
  );
}

function JoinButtons({ activity }: { activity: GroupActivity }) {
  const { t } = useTranslation('groupActivities');
  return (
    <ActionBar header={<IconText icon={Users} tone="warning" text={t('vote.joinFirst')} />}>
      {[activity.sideA, activity.sideB].map(({ group }) => (
        <Button
          key={group.id}
          label={getGroupName(group)}
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => router.push(`/groups/${group.id}`)}
        />
      ))}
    </ActionBar>
  );
}

/** The footer of an activity that has not ended: the vote, or the way to get one. */
export function VoteActionBar({ activity, isLive }: { activity: GroupActivity; isLive: boolean }) {
  if (activity.voteEligibility === 'not_member') return <JoinButtons activity={activity} />;
  return isLive ? <VoteForm activity={activity} /> : null;
}
