import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { GroupActivity, GroupActivitySide } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, durations, radii } from '@/constants/theme';
import { getGroupName, getSideName, getVotePercentages } from '../labels';

/** The share of the bar that a side keeps, so that its percentage still fits. */
const MIN_SHARE = 22;

function useAnimatedShare(percentage: number) {
  const share = Math.min(100 - MIN_SHARE, Math.max(MIN_SHARE, percentage));
  const duration = useReducedMotion() ? 0 : durations.reveal;
  const [value] = useState(() => new Animated.Value(share));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(value, { toValue: share, duration, easing, useNativeDriver: false }).start();
  }, [value, share, duration]);
  return value.interpolate({ inputRange: [0, 100], outputRange: ['0%', '100%'] });
}

function SideLabel({ side, align }: { side: GroupActivitySide; align: 'left' | 'right' }) {
  return (
    <VStack isFlexible>
      <AppText variant="bodyStrong" align={align}>
        {getSideName(side)}
      </AppText>
      <AppText variant="caption" color="textTertiary" align={align}>
        {side.stance ? getGroupName(side.group) : side.group.star.displayName}
      </AppText>
    </VStack>
  );
}

export function VoteBar({ activity: { sideA, sideB } }: { activity: GroupActivity }) {
  const { t } = useTranslation('groupActivities');
  const [percentageA, percentageB] = getVotePercentages(sideA.voteCount, sideB.voteCount);
  const hasVotes = sideA.voteCount + sideB.voteCount > 0;
  const width = useAnimatedShare(percentageA);
  const renderPercentage = (percentage: number) => (
    <AppText variant="numberMedium" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1}>
      {hasVotes ? percentage : 0}%
    </AppText>
  );
  return (
    <VStack gap={8}>
      <HStack align="flex-start">
        <SideLabel side={sideA} align="left" />
        <SideLabel side={sideB} align="right" />
      </HStack>
      <View style={styles.bar}>
        <Animated.View style={[styles.segment, styles.sideA, { width }]}>
          {renderPercentage(percentageA)}
        </Animated.View>
        <View style={[styles.segment, styles.sideB]}>{renderPercentage(percentageB)}</View>
      </View>
      <HStack justify="space-between">
        {[sideA, sideB].map(({ group, voteCount }) => (
          <AppText key={group.id} variant="numberSmall" color="textTertiary">
            {t('voteCount', { count: voteCount })}
          </AppText>
        ))}
      </HStack>
    </VStack>
  );
}

/** A thin bar for a card, which shows the names itself. */
export function CompactVoteBar({ activity: { sideA, sideB } }: { activity: GroupActivity }) {
  const percentages = getVotePercentages(sideA.voteCount, sideB.voteCount);
  const hasVotes = sideA.voteCount + sideB.voteCount > 0;
  const formatSide = (side: GroupActivitySide, percentage: number) =>
    hasVotes ? `${percentage}% ${getGroupName(side.group)}` : getGroupName(side.group);
  return (
    <VStack gap={6}>
      <View style={[styles.bar, styles.compact, !hasVotes && styles.inactive]}>
        <View style={[styles.sideA, { flex: percentages[0] }]} />
        <View style={[styles.sideB, { flex: percentages[1] }]} />
      </View>
      <HStack justify="space-between" gap={12}>
        <AppText variant="footnote" color="warning" numberOfLines={1}>
          {formatSide(sideA, percentages[0])}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
          {formatSide(sideB, percentages[1])}
        </AppText>
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  bar: { height: 44, flexDirection: 'row', gap: 3, borderRadius: radii.pill, overflow: 'hidden' },
  compact: { height: 8 },
  inactive: { opacity: 0.25 },
  segment: { justifyContent: 'center', paddingHorizontal: 12, borderRadius: 4 },
  sideA: { backgroundColor: colors.warning },
  sideB: { flex: 1, alignItems: 'flex-end', backgroundColor: colors.textPrimary },
});
