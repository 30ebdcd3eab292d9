import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QuizStanding, RankedPlayer } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HStack } from '@/components/ui/Stack';
import { formatNumber, getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { useQuizStanding, type BoardParams } from '../hooks/useLeaderboard';
import { POINTS_PER_CORRECT_ANSWER } from '../quizRules';
import { RankRow } from './RankRow';

function Neighbor({ player, side }: { player: RankedPlayer | null; side: 'above' | 'below' }) {
  const { t } = useTranslation('quizzes');
  if (!player) return <View />;
  return (
    <HStack gap={6} style={styles.neighbor}>
      <Avatar user={player.user} size={22} />
      <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
        {t(`leaderboard.${side}`, {
          name: getFirstName(player.user.displayName),
          points: player.points,
        })}
      </AppText>
    </HStack>
  );
}

function describeStanding(
  t: TFunction<'quizzes'>,
  { me, nextRank }: QuizStanding,
  isFinal: boolean,
): string {
  if (!me) return t(isFinal ? 'leaderboard.noPoints' : 'leaderboard.unranked');
  if (!nextRank) return t('leaderboard.leading');
  return t('leaderboard.nextRank', {
    count: nextRank.missingPoints / POINTS_PER_CORRECT_ANSWER,
    rank: nextRank.rank,
  });
}

/** The viewer's row, pinned below the list with the rows next to it. */
export function StandingBar({ params }: { params: BoardParams }) {
  const { t } = useTranslation('quizzes');
  const account = useAccount();
  const { data: standing } = useQuizStanding(params);
  if (!standing || account.role === 'staff') return null;
  const { me, above, below } = standing;
  const isFinal = params.quizId !== undefined || params.at !== undefined;
  const neighbors = (above ?? below) && params.quizId === undefined && (
    <HStack justify="space-between">
      <Neighbor player={above} side="above" />
      <Neighbor player={below} side="below" />
    </HStack>
  );
  return (
    <ActionBar header={neighbors}>
      <RankRow
        emphasis="pinned"
        rank={me?.rank ?? null}
        user={account}
        name={t('you')}
        subtitle={describeStanding(t, standing, isFinal)}
        value={formatNumber(me?.points ?? 0)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  neighbor: { flexShrink: 1 },
});
