import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/PagedList';
import { formatNumber } from '@/lib/format';
import { useGroupRankings, type PeriodParams } from '../hooks/useLeaderboard';
import { formatGroupName } from '../quizRules';
import { ColumnLabels, RankRow } from './RankRow';

/** Fan groups against each other, by the accuracy of their players. */
export function GroupBoard({ params, header }: { params: PeriodParams; header: ReactNode }) {
  const { t } = useTranslation('quizzes');
  const query = useGroupRankings(params);
  const emptyAction = { label: t('record.play'), onPress: () => router.navigate('/play') };
  return (
    <PagedList
      query={query}
      gap={0}
      skeleton={{ heights: [56, 56, 56, 56] }}
      empty={{
        icon: Users,
        title: t('leaderboard.groupsEmptyTitle'),
        message: t('leaderboard.groupsEmptyMessage'),
        action: emptyAction,
      }}
      header={
        <>
          {header}
          {!!query.data?.length && (
            <ColumnLabels
              caption={t('leaderboard.allGroups')}
              valueLabel={t('leaderboard.accuracy')}
            />
          )}
        </>
      }
      renderItem={({ rank, correctCount, answeredCount, isMember, ...group }) => (
        <RankRow
          rank={rank}
          user={group.star}
          name={formatGroupName(t, group)}
          subtitle={[
            rank === null
              ? t('leaderboard.tooFewAnswers')
              : t('accuracy', { correctCount, answeredCount }),
            isMember && t('leaderboard.yourGroup'),
          ]
            .filter(Boolean)
            .join(' · ')}
          value={`${formatNumber(Math.round((correctCount * 1000) / answeredCount) / 10)}%`}
          emphasis={isMember ? 'own' : undefined}
        />
      )}
    />
  );
}
