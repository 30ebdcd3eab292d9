import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/PagedList';
import { formatNumber } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import {
  useLeaderboardEntries,
  usePeriodRange,
  useQuizStanding,
  type BoardParams,
} from '../hooks/useLeaderboard';
import { Podium, PODIUM_SIZE } from './Podium';
import { ColumnLabels, RankRow } from './RankRow';

function BoardCaption({ params }: { params: BoardParams }) {
  const { t } = useTranslation('quizzes');
  const endAt = usePeriodRange({ period: params.period, at: params.at }).data?.endAt;
  const playerCount = useQuizStanding(params).data?.playerCount;
  const countText =
    playerCount === undefined
      ? ''
      : t(params.quizId ? 'leaderboard.winnerCount' : 'leaderboard.playerCount', {
          count: playerCount,
        });
  const isRunning = params.quizId === undefined && params.at === undefined;
  return (
    <ColumnLabels
      caption={isRunning && endAt ? t('leaderboard.resets', { time: endAt }) : countText}
      valueLabel={t('leaderboard.points')}
    />
  );
}

export function PlayerBoard({ params, header }: { params: BoardParams; header: ReactNode }) {
  const { t } = useTranslation('quizzes');
  const accountId = useAccount().id;
  const query = useLeaderboardEntries(params);
  const entries = query.data ?? [];
  // Every correct player of a single quiz has rank 1, so that board has no podium.
  const podiumSize = params.quizId ? 0 : PODIUM_SIZE;
  const emptyAction = { label: t('record.play'), onPress: () => router.navigate('/play') };

  return (
    <PagedList
      query={query}
      gap={0}
      skeleton={{ heights: [200, 56, 56, 56] }}
      empty={{
        icon: Trophy,
        title: t('leaderboard.emptyTitle'),
        message: t(params.quizId ? 'leaderboard.noWinners' : 'leaderboard.emptyMessage'),
        action: emptyAction,
      }}
      header={
        <>
          {header}
          {entries.length > 0 && podiumSize > 0 && <Podium entries={entries} />}
          {entries.length > 0 && <BoardCaption params={params} />}
        </>
      }
      renderItem={(entry, index) =>
        index < podiumSize ? null : (
          <RankRow
            rank={entry.rank}
            user={entry.user}
            name={entry.user.displayName}
            subtitle={
              params.quizId
                ? undefined
                : t('accuracy', {
                    correctCount: entry.correctCount,
                    answeredCount: entry.answeredCount,
                  })
            }
            value={formatNumber(entry.points)}
            emphasis={entry.id === accountId ? 'own' : undefined}
          />
        )
      }
    />
  );
}
