import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Quiz } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { useQuizOverview } from '../hooks/useQuizzes';
import { useScoreVisibility } from '../hooks/useResultVisibility';
import { compareWithStar, getOptionLabel, getOutcome } from '../quizRules';

function ProgressLine() {
  const { t } = useTranslation('quizzes');
  const { data: overview } = useQuizOverview();
  const { isHidden } = useScoreVisibility();
  if (!overview || isHidden) return null;
  const { streak, weekRank } = overview;
  const parts = [
    streak.current > 1 && t('streak.short', { count: streak.current }),
    weekRank !== null && t('result.weekRank', { rank: weekRank }),
  ];
  const text = parts.filter(Boolean).join(' · ');
  if (text === '') return null;
  return (
    <HStack gap={5}>
      <Flame size={14} color={colors.warning} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </HStack>
  );
}

export function ResultCard({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quizzes');
  const outcome = getOutcome(quiz);
  const hasWon = outcome === 'won';
  const comparison = compareWithStar(quiz);
  const option = getOptionLabel(quiz, quiz.result?.correctIndex);
  useEffect(() => {
    if (hasWon) playHaptic('success');
  }, [hasWon]);

  return (
    <Card tone={hasWon ? 'success' : undefined} gap={16} style={styles.card}>
      {outcome === 'skipped' ? (
        <IconTile icon={CircleCheck} tone="success" />
      ) : (
        <AppText
          variant="numberLarge"
          color={hasWon ? 'success' : 'textTertiary'}
          style={styles.points}
        >{`+${quiz.myPoints}`}</AppText>
      )}
      <VStack gap={2} isFlexible>
        <AppText role="heading" variant={outcome === 'skipped' ? 'title3' : 'title2'}>
          {t(`result.${outcome}`, { option })}
        </AppText>
        {comparison && quiz.featuredStar && (
          <AppText
            variant="captionStrong"
            color={comparison === 'playerWon' ? 'warning' : 'textSecondary'}
          >
            {t(`result.${comparison}`, { name: getFirstName(quiz.featuredStar.displayName) })}
          </AppText>
        )}
        {hasWon && <ProgressLine />}
        {outcome === 'lost' && (
          <AppText variant="caption" color="textSecondary">
            {t('row.result', { option })}
          </AppText>
        )}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 80, paddingHorizontal: 18, flexDirection: 'row', alignItems: 'center' },
  points: { flexShrink: 0 },
});
