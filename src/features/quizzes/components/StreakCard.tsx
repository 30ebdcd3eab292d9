import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { QuizStreak } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { useScoreVisibility } from '../hooks/useResultVisibility';

const MARK_COUNT = 6;
/** On a narrower screen, or with larger text, the marks would squeeze the title. */
const MIN_WIDTH_WITH_MARKS = 360;

function StreakMarks({ filledCount }: { filledCount: number }) {
  return (
    <HStack aria-hidden gap={4}>
      {Array.from({ length: MARK_COUNT }, (_, index) => (
        <View key={index} style={[styles.mark, index < filledCount && styles.filledMark]}>
          {index < filledCount && <Check size={12} strokeWidth={3} color={colors.onAccent} />}
        </View>
      ))}
    </HStack>
  );
}

export function StreakCard({ streak, onPress }: { streak: QuizStreak; onPress?: () => void }) {
  const { t } = useTranslation('quizzes');
  const { isHidden, revealScores } = useScoreVisibility();
  const { width, fontScale } = useWindowDimensions();
  const hasMarks = !isHidden && streak.current > 0 && width / fontScale >= MIN_WIDTH_WITH_MARKS;
  const title =
    streak.current > 0 ? t('streak.current', { count: streak.current }) : t('streak.none');
  const subtitle = streak.best > 0 ? t('streak.best', { count: streak.best }) : t('streak.hint');
  return (
    <Card tone="warning" onPress={isHidden ? revealScores : onPress} style={styles.card}>
      <IconTile icon={isHidden ? EyeOff : Flame} tone="warning" />
      <VStack isFlexible>
        <AppText variant="bodyStrong">{isHidden ? t('hidden.streak') : title}</AppText>
        <AppText variant="caption" color="textTertiary">
          {isHidden ? t('hidden.tapToShow') : subtitle}
        </AppText>
      </VStack>
      {hasMarks && <StreakMarks filledCount={streak.current} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, flexDirection: 'row', alignItems: 'center' },
  mark: {
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  filledMark: { borderColor: colors.warning, backgroundColor: colors.warning },
});
