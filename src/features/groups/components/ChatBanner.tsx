import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FanGroup, GroupActivity } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, sizes } from '@/constants/theme';
import { getActivityPath, useActivityList } from '../hooks/useGroupActivities';
import { getGroupName, getVotePercentages, isModerator } from '../labels';
import { ACTIVITY_ICONS } from './ActivityStatusPill';

function getStanding(ownVoteCount: number, rivalVoteCount: number) {
  if (ownVoteCount === rivalVoteCount) return 'level';
  return ownVoteCount > rivalVoteCount ? 'leading' : 'trailing';
}

function LiveActivityBanner({ activity, groupId }: { activity: GroupActivity; groupId: string }) {
  const { t } = useTranslation('groupActivities');
  const { sideA, sideB } = activity;
  const [ownSide, rivalSide] = sideA.group.id === groupId ? [sideA, sideB] : [sideB, sideA];
  const [percentage] = getVotePercentages(ownSide.voteCount, rivalSide.voteCount);
  const standing = getStanding(ownSide.voteCount, rivalSide.voteCount);
  return (
    <Card tone="accent" onPress={() => router.push(getActivityPath(activity))} style={styles.card}>
      <HStack gap={12}>
        <IconTile icon={ACTIVITY_ICONS[activity.type]} tone="accent" />
        <VStack isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {t(`${activity.type}.against`, { name: getGroupName(rivalSide.group) })}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {t(`standing.${standing}`, { percentage })} ·{' '}
            {t('endsRelative', { endAt: activity.endAt })}
          </AppText>
        </VStack>
        <ChevronRight size={18} color={colors.textTertiary} />
      </HStack>
    </Card>
  );
}

/** Raid mode for a moderator, and otherwise the group's running debate or competition. */
export function ChatBanner({ group }: { group: FanGroup }) {
  const { t } = useTranslation('fanGroups');
  const activity = useActivityList({ period: 'current', groupId: group.id }).data?.find(
    ({ status }) => status === 'live',
  );
  if (group.isRaidModeOn && isModerator(group.role)) {
    return (
      <View style={styles.banner}>
        <Notice icon={ShieldAlert} tone="danger" title={t('raid.isOn')} message={t('raid.hint')} />
      </View>
    );
  }
  if (!activity) return null;
  return (
    <View style={styles.banner}>
      <LiveActivityBanner activity={activity} groupId={group.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: sizes.gutter, paddingBottom: 4 },
  card: { padding: 12 },
});
