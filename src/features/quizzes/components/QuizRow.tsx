import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Quiz, QuizStatus } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { useQuizStatus } from '../hooks/useQuizzes';
import { useResultVisibility } from '../hooks/useResultVisibility';
import { getOptionLabel, getOutcome } from '../quizRules';

const THUMBNAIL_SIZE = 56;

export function QuizThumbnail({ cover }: Pick<Quiz, 'cover'>) {
  if (!cover) return <IconTile icon={Trophy} tone="warning" size={THUMBNAIL_SIZE} />;
  return <RemoteImage url={cover.smallUrl} blurhash={cover.blurhash} style={styles.thumbnail} />;
}

interface QuizRowLayoutProps {
  quiz: Quiz;
  subtitle: string;
  pill: ComponentProps<typeof StatusPill>;
  onPress: () => void;
}

export function QuizRowLayout({ quiz, subtitle, pill, onPress }: QuizRowLayoutProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <QuizThumbnail cover={quiz.cover} />
      <VStack gap={2} isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {quiz.question}
        </AppText>
        <AppText variant="caption" color="textTertiary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </VStack>
      <StatusPill {...pill} />
    </Touchable>
  );
}

function describeQuiz(
  t: TFunction<'quizzes'>,
  quiz: Quiz,
  status: QuizStatus | 'hidden',
): Pick<QuizRowLayoutProps, 'subtitle' | 'pill'> {
  const answerText =
    quiz.myChoice === null
      ? null
      : t('row.yourAnswer', { option: getOptionLabel(quiz, quiz.myChoice) });
  switch (status) {
    case 'hidden':
      return { subtitle: t('hidden.title'), pill: { label: t('status.hidden'), icon: EyeOff } };
    case 'locked':
      return {
        subtitle: answerText ?? t('row.awaitingResult'),
        pill: { label: t('status.locked'), icon: Lock },
      };
    case 'void':
      return { subtitle: t('result.void'), pill: { label: t('status.void') } };
    case 'settled': {
      const outcome = getOutcome(quiz);
      const subtitle = t(outcome === 'won' ? 'row.won' : 'row.result', {
        option: getOptionLabel(quiz, quiz.result?.correctIndex),
      });
      if (outcome === 'won')
        return { subtitle, pill: { label: `+${quiz.myPoints}`, icon: Check, tone: 'success' } };
      return {
        subtitle,
        pill: { label: t(outcome === 'lost' ? 'status.missed' : 'status.settled') },
      };
    }
    default:
      if (answerText)
        return {
          subtitle: answerText,
          pill: { label: t('status.answered'), icon: Check, tone: 'warning' },
        };
      return {
        subtitle: t('closesAt', { time: quiz.closesAt }),
        pill: { label: t('status.open'), tone: 'accent' },
      };
  }
}

export function QuizRow({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quizzes');
  const status = useQuizStatus(quiz);
  const { isHidden } = useResultVisibility(quiz);
  return (
    <QuizRowLayout
      quiz={quiz}
      {...describeQuiz(t, quiz, isHidden ? 'hidden' : status)}
      onPress={() => router.push(`/quizzes/${quiz.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.medium },
});
