import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QuizRecord } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HorizontalScroll } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatNumber } from '@/lib/format';
import { HiddenScores } from './components/HiddenScores';
import { QuizRow } from './components/QuizRow';
import { RulesButton } from './components/RulesButton';
import { StreakCard } from './components/StreakCard';
import { useQuizSynchronization } from './hooks/useQuizSynchronization';
import { useAnsweredQuizzes, useQuizRecord } from './hooks/useQuizzes';
import { useScoreVisibility } from './hooks/useResultVisibility';
import { formatPeriodName, getPercent } from './quizRules';

function BadgeTile({
  icon,
  title,
  caption,
  isEarned,
}: {
  icon: LucideIcon;
  title: string;
  caption: string;
  isEarned: boolean;
}) {
  return (
    <Card tone={isEarned ? 'warning' : undefined} gap={6} style={styles.badge}>
      <IconTile icon={isEarned ? icon : Lock} tone={isEarned ? 'warning' : 'neutral'} />
      <VStack align="center">
        <AppText
          variant="captionStrong"
          color={isEarned ? 'textPrimary' : 'textSecondary'}
          align="center"
        >
          {title}
        </AppText>
        <AppText variant="footnote" color="textTertiary" align="center">
          {caption}
        </AppText>
      </VStack>
    </Card>
  );
}

function Badges({ record }: { record: QuizRecord }) {
  const { t } = useTranslation('quizzes');
  return (
    <Section title={t('record.badges')}>
      <HorizontalScroll>
        {record.periodWins.map(({ period, startAt }) => (
          <BadgeTile
            key={`${period}:${startAt}`}
            icon={Crown}
            title={t(`record.wins.${period}`)}
            caption={formatPeriodName(t, period, startAt)}
            isEarned
          />
        ))}
        {record.streakBadges.map(({ length, isEarned }) => (
          <BadgeTile
            key={length}
            icon={Flame}
            title={t('streak.short', { count: length })}
            caption={t(isEarned ? 'record.earned' : 'record.notEarned')}
            isEarned={isEarned}
          />
        ))}
      </HorizontalScroll>
    </Section>
  );
}

function FieldAccuracy({ record }: { record: QuizRecord }) {
  const { t } = useTranslation('quizzes');
  const { t: translateCommon } = useTranslation();
  if (record.fields.length === 0) return null;
  return (
    <Section title={t('record.byField')}>
      <Card gap={14}>
        {record.fields.map(({ field, correctCount, answeredCount }) => (
          <VStack key={field} gap={6}>
            <HStack>
              <AppText variant="bodyStrong" isFlexible>
                {translateCommon(`fields.${field}`)}
              </AppText>
              <AppText variant="caption" color="textTertiary">
                {t('accuracy', { correctCount, answeredCount })}
              </AppText>
              <AppText variant="number">{`${getPercent(correctCount, answeredCount)}%`}</AppText>
            </HStack>
            <ProgressBar
              tone="success"
              label={translateCommon(`fields.${field}`)}
              progress={correctCount / answeredCount}
            />
          </VStack>
        ))}
      </Card>
    </Section>
  );
}

function RecordSummary({ record }: { record: QuizRecord }) {
  const { t } = useTranslation('quizzes');
  const totals = [
    { label: t('leaderboard.points'), value: formatNumber(record.points) },
    {
      label: t('record.correct'),
      value: `${formatNumber(record.correctCount)}/${formatNumber(record.answeredCount)}`,
    },
    {
      label: t('leaderboard.accuracy'),
      value: `${getPercent(record.correctCount, record.answeredCount)}%`,
    },
  ];
  return (
    <VStack gap={20}>
      <HStack justify="space-around" gap={16} wraps>
        {totals.map(({ label, value }) => (
          <VStack key={label} align="center">
            <AppText variant="numberLarge">{value}</AppText>
            <AppText variant="label" color="textTertiary">
              {label}
            </AppText>
          </VStack>
        ))}
      </HStack>
      <StreakCard streak={record.streak} />
      <Badges record={record} />
      <FieldAccuracy record={record} />
      <Section title={t('record.history')} />
    </VStack>
  );
}

export function QuizRecordScreen() {
  useQuizSynchronization();
  const { t } = useTranslation('quizzes');
  const recordQuery = useQuizRecord();
  const historyQuery = useAnsweredQuizzes();
  const { isHidden, revealScores } = useScoreVisibility();
  const emptyAction = { label: t('record.play'), onPress: () => router.navigate('/play') };
  return (
    <Screen title={t('record.title')} layout="fill" glow="warning" headerRight={<RulesButton />}>
      <PagedList
        query={historyQuery}
        gap={0}
        skeleton={{ heights: [64, 64] }}
        renderItem={(quiz) => <QuizRow quiz={quiz} />}
        empty={{
          icon: Target,
          title: t('record.emptyTitle'),
          message: t('record.emptyMessage'),
          action: emptyAction,
        }}
        header={
          isHidden ? (
            <HiddenScores onReveal={revealScores} />
          ) : (
            <QueryView query={recordQuery} skeleton={{ heights: [64, 64, 120] }}>
              {(record) => <RecordSummary record={record} />}
            </QueryView>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 104, paddingHorizontal: 10, alignItems: 'center' },
});
