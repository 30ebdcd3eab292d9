import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { QuizPeriodKind } from '@/api/generated/api.schemas';
import { Chip, ChipGroup, HorizontalScroll, type Choice } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VStack } from '@/components/ui/Stack';
import { Tabs } from '@/components/ui/Tabs';
import { HiddenScores } from '../components/HiddenScores';
import { RulesButton } from '../components/RulesButton';
import { useOwnQuizGroups, type PeriodParams } from '../hooks/useLeaderboard';
import { useQuizSynchronization } from '../hooks/useQuizSynchronization';
import { useScoreVisibility } from '../hooks/useResultVisibility';
import { formatGroupName } from '../quizRules';
import { GroupBoard } from './GroupBoard';
import { PeriodPager } from './PeriodPager';
import { PlayerBoard } from './PlayerBoard';
import { StandingBar } from './StandingBar';

type Segment = QuizPeriodKind | 'quiz' | 'groups';

const PERIODS = ['week', 'season', 'all_time'] as const;
/** Below this width per segment its label would be cut off, so the segments scroll as chips. */
const MIN_SEGMENT_WIDTH = 76;

/** `undefined` stands for the table of all groups. */
function GroupPicker({
  groupId,
  onChange,
}: {
  groupId: string | undefined;
  onChange: (groupId: string | undefined) => void;
}) {
  const { t } = useTranslation('quizzes');
  const query = useOwnQuizGroups();
  return (
    <HorizontalScroll>
      <Chip
        label={t('leaderboard.allGroups')}
        isSelected={groupId === undefined}
        onPress={() => onChange(undefined)}
      />
      {query.data?.map((group) => (
        <Chip
          key={group.id}
          label={formatGroupName(t, group)}
          isSelected={group.id === groupId}
          onPress={() => onChange(group.id)}
        />
      ))}
      {query.hasNextPage && (
        <Chip label={t('leaderboard.moreGroups')} onPress={() => void query.fetchNextPage()} />
      )}
    </HorizontalScroll>
  );
}

export function LeaderboardScreen() {
  useQuizSynchronization();
  const { t } = useTranslation('quizzes');
  const { quizId } = useLocalSearchParams<{ quizId?: string }>();
  const { isHidden, revealScores } = useScoreVisibility();
  const [segment, setSegment] = useState<Segment>('week');
  const [periodParams, setPeriodParams] = useState<PeriodParams>({ period: 'week' });
  const [groupId, setGroupId] = useState<string>();

  const periodOptions = PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }));
  const quizOptions: Choice<Segment>[] = quizId
    ? [{ value: 'quiz', label: t('periods.quiz') }]
    : [];
  const segments: Choice<Segment>[] = [
    ...quizOptions,
    ...periodOptions,
    { value: 'groups', label: t('leaderboard.groups') },
  ];
  const Segments =
    useWindowDimensions().width / segments.length < MIN_SEGMENT_WIDTH
      ? ChipGroup
      : SegmentedControl;
  const isGroupSegment = segment === 'groups';
  const isGroupTable = isGroupSegment && groupId === undefined;
  const boardParams =
    segment === 'quiz'
      ? { quizId }
      : { ...periodParams, groupId: isGroupSegment ? groupId : undefined };

  function selectSegment(nextSegment: Segment) {
    setSegment(nextSegment);
    if (nextSegment !== 'quiz' && nextSegment !== 'groups')
      setPeriodParams({ period: nextSegment });
  }

  const header = (
    <>
      {isGroupSegment && (
        <VStack>
          <GroupPicker groupId={groupId} onChange={setGroupId} />
          <Tabs
            options={periodOptions}
            value={periodParams.period}
            onChange={(period) => setPeriodParams({ period })}
          />
        </VStack>
      )}
      {segment !== 'quiz' && (
        <PeriodPager
          params={periodParams}
          onChange={(at) => setPeriodParams({ ...periodParams, at })}
        />
      )}
    </>
  );
  const board = isGroupTable ? (
    <GroupBoard params={periodParams} header={header} />
  ) : (
    <PlayerBoard params={boardParams} header={header} />
  );

  return (
    <Screen
      title={t('leaderboard.title')}
      layout="fill"
      glow={isGroupSegment ? undefined : 'warning'}
      headerRight={<RulesButton />}
      toolbar={
        isHidden ? undefined : (
          <Segments options={segments} value={segment} onChange={selectSegment} />
        )
      }
      footer={isHidden || isGroupTable ? undefined : <StandingBar params={boardParams} />}
    >
      {isHidden ? <HiddenScores onReveal={revealScores} /> : board}
    </Screen>
  );
}
