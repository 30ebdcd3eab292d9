import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Quiz } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import type { ColorName } from '@/constants/theme';
import { formatNumber } from '@/lib/format';
import { getPercent, POINTS_PER_CORRECT_ANSWER } from '../quizRules';

export interface ImpactFigure {
  value: number;
  label: string;
  color?: ColorName;
}

export function ImpactPreview({
  figures,
  children,
}: {
  figures: ImpactFigure[];
  children?: ReactNode;
}) {
  const { t } = useTranslation('quizzes');
  return (
    <Card gap={8}>
      <AppText variant="label" color="textTertiary">
        {t('impact.title')}
      </AppText>
      <HStack justify="space-between" align="flex-start" gap={12}>
        {figures.map(({ value, label, color }) => (
          <VStack key={label} style={styles.figure}>
            <AppText variant="numberMedium" color={color}>
              {formatNumber(value)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </VStack>
        ))}
      </HStack>
      {children}
    </Card>
  );
}

/** What a first result, or a correction to `correctIndex`, does to the players' points. */
export function ResultImpact({ quiz, correctIndex }: { quiz: Quiz; correctIndex: number }) {
  const { t } = useTranslation('quizzes');
  const { answerDistribution, answerCount, result } = quiz;
  if (!answerDistribution) return <IconText icon={Timer} text={t('impact.counting')} />;
  const winnerCount = answerDistribution[correctIndex] ?? 0;
  const loserCount = result
    ? (answerDistribution[result.correctIndex] ?? 0)
    : answerCount - winnerCount;
  const figures: ImpactFigure[] = [
    { value: winnerCount, label: t('impact.gain', { count: winnerCount }), color: 'success' },
    {
      value: loserCount,
      label: t(result ? 'impact.lose' : 'impact.none', { count: loserCount }),
      color: result ? 'danger' : undefined,
    },
    { value: winnerCount * POINTS_PER_CORRECT_ANSWER, label: t('impact.total') },
  ];
  return (
    <>
      <ImpactPreview figures={figures}>
        <ProgressBar
          tone="success"
          label={t('impact.title')}
          progress={getPercent(winnerCount, answerCount) / 100}
        />
      </ImpactPreview>
      <IconText
        icon={TriangleAlert}
        tone="warning"
        text={t(quiz.status === 'locked' ? 'impact.settleWarning' : 'impact.correctWarning')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
