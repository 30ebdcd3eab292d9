import { LinearGradient } from 'expo-linear-gradient';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeaderboardEntry } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { LightStrip } from '@/components/ui/LightStrip';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii, withAlpha } from '@/constants/theme';
import { formatNumber, getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';

export const PODIUM_SIZE = 3;

/** Left to right: the second, first and third entry. */
const ENTRY_INDEXES = [1, 0, 2];
const STEP_HEIGHTS = [88, 64, 48];

function PodiumStep({ entry }: { entry: LeaderboardEntry }) {
  const { t } = useTranslation('quizzes');
  const isOwn = entry.id === useAccount().id;
  const isFirst = entry.rank === 1;
  const stepColor = isFirst ? withAlpha(colors.warning, 0.3) : colors.track;
  return (
    <VStack accessible align="center" gap={2}>
      {isFirst && <Crown size={22} color={colors.warning} fill={colors.warning} />}
      <View style={[styles.ring, isFirst && styles.firstRing]}>
        <Avatar user={entry.user} size={isFirst ? 72 : 56} />
      </View>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {isOwn ? t('you') : getFirstName(entry.user.displayName)}
      </AppText>
      <AppText variant="numberSmall" color={isFirst ? 'warning' : 'textSecondary'}>
        {t('leaderboard.pointsShort', { points: entry.points })}
      </AppText>
      <LinearGradient
        colors={[stepColor, withAlpha(colors.card, 0.4)]}
        style={[styles.step, { minHeight: STEP_HEIGHTS[Math.min(entry.rank, PODIUM_SIZE) - 1] }]}
      >
        <AppText variant="title1" color={isFirst ? 'warning' : 'textSecondary'}>
          {formatNumber(entry.rank)}
        </AppText>
      </LinearGradient>
    </VStack>
  );
}

/** The first three entries. Tied players stand equally high. */
export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  return (
    <HStack align="flex-end" gap={4}>
      {ENTRY_INDEXES.map((entryIndex) => {
        const entry = entries[entryIndex];
        return (
          <VStack key={entryIndex} isFlexible>
            {entry && <PodiumStep entry={entry} />}
          </VStack>
        );
      })}
      <LightStrip lightCount={9} height={26} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.borderStrong },
  firstRing: { borderColor: colors.warning },
  step: {
    marginTop: 6,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
});
