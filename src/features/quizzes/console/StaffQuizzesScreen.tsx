import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffQuiz, StaffQuizQueue } from '@/api/generated/api.schemas';
import { ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { QuizRowLayout } from '../components/QuizRow';
import { useQuizSynchronization } from '../hooks/useQuizSynchronization';
import { useQuizStatus } from '../hooks/useQuizzes';
import { useStaffQuizSummary, useStaffQuizzes } from '../hooks/useStaffQuizzes';
import { getOptionLabel } from '../quizRules';

const QUEUES = ['attention', 'live', 'draft', 'decided'] as const;

const STATUS_TONES = {
  draft: 'neutral',
  scheduled: 'neutral',
  open: 'accent',
  locked: 'warning',
  settled: 'success',
  void: 'neutral',
} as const;

export function StaffQuizRow({ quiz, onPress }: { quiz: StaffQuiz; onPress: () => void }) {
  const { t } = useTranslation('quizzes');
  const status = useQuizStatus(quiz);
  const subtitle = t(`console.subtitles.${status}`, {
    opensAt: quiz.opensAt,
    closesAt: quiz.closesAt,
    answers: t('answerCount', { count: quiz.answerCount }),
    option: getOptionLabel(quiz, quiz.result?.correctIndex),
  });
  const pill =
    quiz.openDisputeCount > 0
      ? {
          label: t('console.disputeCount', { count: quiz.openDisputeCount }),
          tone: 'danger' as const,
        }
      : {
          label: status === 'locked' ? t('console.toSettle') : t(`status.${status}`),
          tone: STATUS_TONES[status],
        };
  return <QuizRowLayout quiz={quiz} subtitle={subtitle} pill={pill} onPress={onPress} />;
}

export function StaffQuizzesScreen() {
  useQuizSynchronization();
  const { t } = useTranslation('quizzes');
  const [queue, setQueue] = useState<StaffQuizQueue>('attention');
  const query = useStaffQuizzes(queue);
  const { data: summary } = useStaffQuizSummary();
  const attentionCount = summary && summary.awaitingResultCount + summary.disputedCount;
  const options = QUEUES.map((value) => ({
    value,
    label: t(`console.queues.${value}`),
    count: value === 'attention' ? attentionCount : undefined,
  }));
  const openEditor = () => router.push('/console/quizzes/new');

  return (
    <Screen
      title={t('console.title')}
      layout="fill"
      headerRight={
        <IconButton
          icon={Plus}
          label={t('editor.newTitle')}
          variant="accent"
          onPress={openEditor}
        />
      }
      toolbar={<ChipGroup options={options} value={queue} onChange={setQueue} />}
    >
      <PagedList
        query={query}
        gap={0}
        skeleton={{ heights: [64, 64, 64] }}
        renderItem={(quiz) => (
          <StaffQuizRow quiz={quiz} onPress={() => router.push(`/console/quizzes/${quiz.id}`)} />
        )}
        empty={{
          icon: Trophy,
          title: t(`console.empty.${queue}`),
          message: t('console.emptyMessage'),
          action: { label: t('console.create'), onPress: openEditor },
        }}
      />
    </Screen>
  );
}
