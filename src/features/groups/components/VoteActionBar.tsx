import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupActivity } from '@/api/generated/api.schemas';
import { castGroupVote } from '@/api/generated/group-activities';
import { useAction } from '@/api/useAction';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { playHaptic } from '@/lib/haptics';
import { groupKeys } from '../hooks/useGroups';
import { getGroupName, getSideName } from '../labels';

function VoteForm({ activity }: { activity: GroupActivity }) {
  const { t } = useTranslation('groupActivities');
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const sides = [activity.sideA, activity.sideB];
  // Nothing is preselected, because a vote is final.
  const [groupId, setGroupId] = useState<string | null>(null);
  const voting = useAction(
    (votedGroupId: string) => castGroupVote(activity.id, { groupId: votedGroupId }),
    {
      invalidates: [groupKeys.activities()],
      onSuccess(updatedActivity) {
        playHaptic('success');
        queryClient.setQueryData(groupKeys.activity(activity.id), updatedActivity);
      },
    },
  );
  return (
    <ActionBar
      header={
        <SegmentedControl
          options={sides.map((side) => ({ value: side.group.id, label: getSideName(side) }))}
          value={groupId}
          onChange={setGroupId}
        />
      }
    >
      <Button
        label={t(groupId === null ? 'vote.choose' : 'vote.action')}
        isFlexible
        isDisabled={groupId === null || !isOnline}
        isLoading={voting.isPending}
        onPress={() => groupId !== null && voting.run(groupId)}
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
