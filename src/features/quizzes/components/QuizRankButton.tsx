import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { formatCompactNumber } from '@/lib/format';
import { useQuizOverview } from '../hooks/useQuizzes';
import { useScoreVisibility } from '../hooks/useResultVisibility';

/** Opens the leaderboard from the header of the Play tab. */
export function QuizRankButton() {
  const { t } = useTranslation('quizzes');
  const weekRank = useQuizOverview().data?.weekRank ?? null;
  const { isHidden } = useScoreVisibility();
  const isRankShown = weekRank !== null && !isHidden;
  return (
    <Touchable onPress={() => router.push('/quizzes/leaderboard')} style={styles.button}>
      <Trophy size={18} color={colors.warning} />
      {isRankShown && (
        <AppText
          variant="number"
          maxFontSizeMultiplier={1.3}
        >{`#${formatCompactNumber(weekRank)}`}</AppText>
      )}
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t(isRankShown ? 'thisWeek' : 'leaderboard.title')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.chip,
  },
});
