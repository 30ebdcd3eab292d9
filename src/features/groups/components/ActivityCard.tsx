import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { GroupActivity } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { getActivityPath } from '../hooks/useGroupActivities';
import { ActivityStatusPill } from './ActivityStatusPill';
import { VersusImage } from './VersusImage';
import { CompactVoteBar } from './VoteBar';

const IMAGE_HEIGHT = 150;

export function ActivityCard({ activity }: { activity: GroupActivity }) {
  return (
    <Touchable onPress={() => router.push(getActivityPath(activity))} style={styles.card}>
      <VersusImage
        activity={activity}
        height={IMAGE_HEIGHT}
        badgeSize={40}
        fadeColor={colors.card}
      />
      <HStack>
        <ActivityStatusPill activity={activity} />
      </HStack>
      <AppText variant="title3" style={styles.title}>
        {activity.title}
      </AppText>
      <CompactVoteBar activity={activity} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 10,
    padding: 14,
    paddingTop: IMAGE_HEIGHT - 30,
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flexGrow: 1 },
});
