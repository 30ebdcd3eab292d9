import dayjs from 'dayjs';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import ShareIcon from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import type { Quiz, QuizDetail, QuizStatus } from '@/api/generated/api.schemas';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Countdown } from '@/components/ui/Countdown';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile, ListGroup, ListRow } from '@/components/ui/ListRow';
import { IconText } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors } from '@/constants/theme';
import { formatDay, formatTime, getFirstName } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { getServerTime } from '@/lib/serverTime';
import { shareLink } from '@/lib/shareLink';
import { useQuizAnswer } from '../hooks/useQuizAnswer';
import { useQuizStatus } from '../hooks/useQuizzes';
import { POINTS_PER_CORRECT_ANSWER } from '../quizRules';
import { OptionList } from './OptionList';
import { QuizHistory, ResolutionCriteriaRow } from './QuizFacts';
import { QuizHero } from './QuizHero';

function DeadlineLine({ quiz, status }: { quiz: Quiz; status: QuizStatus }) {
  const { t } = useTranslation('quizzes');
  return (
    <HStack justify="space-between" wraps>
      {status === 'open' ? (
        <HStack>
          <Timer size={18} color={colors.warning} />
          <AppText variant="caption" color="textSecondary">
            {t('closesIn')}
          </AppText>
          <Countdown deadline={quiz.closesAt} variant="numberMedium" />
        </HStack>
      ) : (
        <StatusPill icon={Lock} label={t(`status.${status}`)} />
      )}
      <AppText variant="caption" color="textTertiary">
        {t('answerCount', { count: quiz.answerCount })}
      </AppText>
    </HStack>
  );
}

function SaveStatus({ quiz, isSaving }: { quiz: Quiz; isSaving: boolean }) {
  const { t } = useTranslation('quizzes');
  const isWithinDay = dayjs(quiz.closesAt).diff(getServerTime(), 'day') < 1;
  const time = isWithinDay ? formatTime(quiz.closesAt) : formatDay(quiz.closesAt);
  const isSaved = quiz.myChoice !== null && !isSaving;
  return (
    <HStack aria-live="polite" gap={12} isFlexible>
      <IconTile icon={isSaved ? Check : Pointer} tone={isSaved ? 'success' : 'neutral'} />
      <VStack isFlexible>
        <AppText variant="bodyStrong">
          {isSaving ? t('answer.saving') : t(isSaved ? 'answer.saved' : 'answer.prompt')}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {t('answer.deadline', { time })}
        </AppText>
      </VStack>
    </HStack>
  );
}

function AnswerBar({ quiz, isSaving }: { quiz: QuizDetail; isSaving: boolean }) {
  const { t } = useTranslation('quizzes');
  if (quiz.viewerRole === 'featured_star') {
    return (
      <Button
        label={t('answer.inStudio')}
        isFlexible
        onPress={() => router.push('/studio/quizzes')}
      />
    );
  }
  if (quiz.viewerRole === 'staff') {
    return (
      <VStack isFlexible>
        <IconText icon={Info} text={t('answer.staffNote')} />
      </VStack>
    );
  }
  const variant = quiz.myChoice === null ? 'secondary' : 'primary';
  return (
    <>
      <SaveStatus quiz={quiz} isSaving={isSaving} />
      {quiz.nextQuizId !== null && (
        <Button
          label={t('answer.next')}
          variant={variant}
          onPress={() => router.replace(`/quizzes/${quiz.nextQuizId}`)}
        />
      )}
      {quiz.nextQuizId === null && quiz.myChoice !== null && (
        <Button label={t('answer.done')} variant="secondary" onPress={navigateBack} />
      )}
    </>
  );
}

/** A quiz whose answers are still secret: also a draft's preview, and the instant after the lock. */
export function OpenQuizView({
  quiz,
  onRefresh,
}: {
  quiz: QuizDetail;
  onRefresh: () => Promise<unknown>;
}) {
  const { t } = useTranslation('quizzes');
  const { t: translateCommon } = useTranslation();
  const status = useQuizStatus(quiz);
  const isOnline = useIsOnline();
  const { choice, isSaving, saveChoice } = useQuizAnswer(quiz);
  const { featuredStar } = quiz;
  const eyebrow = t('answer.eyebrow', {
    field: translateCommon(`fields.${quiz.field}`),
    points: POINTS_PER_CORRECT_ANSWER,
  });

  return (
    <Screen
      title={t('quizTitle')}
      gap={12}
      onRefresh={onRefresh}
      headerRight={
        status === 'open' && (
          <IconButton
            icon={ShareIcon}
            label={t('share.quiz')}
            variant="overlay"
            onPress={() => shareLink(quiz.question, `/quizzes/${quiz.id}`)}
          />
        )
      }
      hero={<QuizHero quiz={quiz} eyebrow={eyebrow} />}
      footer={
        status === 'locked' ? undefined : (
          <ActionBar>
            <AnswerBar quiz={quiz} isSaving={isSaving} />
          </ActionBar>
        )
      }
    >
      <DeadlineLine quiz={quiz} status={status} />
      <OptionList
        quiz={quiz}
        choice={choice}
        isDisabled={status !== 'open' || quiz.viewerRole !== 'player' || !isOnline}
        onSelect={saveChoice}
      />
      <ListGroup>
        <ListRow
          icon={EyeOff}
          title={t('answer.distributionHidden')}
          subtitle={
            featuredStar
              ? t('answer.revealedWithStar', { name: getFirstName(featuredStar.displayName) })
              : t('answer.revealedAtLock')
          }
          trailing={featuredStar && <Avatar user={featuredStar} size={36} />}
        />
        <ResolutionCriteriaRow quiz={quiz} />
      </ListGroup>
      <QuizHistory quiz={quiz} />
    </Screen>
  );
}
