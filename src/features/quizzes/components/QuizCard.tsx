import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quiz } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { useCountdownText } from '@/components/ui/Countdown';
import { LightStrip } from '@/components/ui/LightStrip';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, withAlpha } from '@/constants/theme';
import { useQuizStatus } from '../hooks/useQuizzes';

const SCRIM_COLORS = [
  withAlpha(colors.canvas, 0.94),
  withAlpha(colors.canvas, 0.72),
  withAlpha(colors.canvas, 0),
] as const;

function ClosingPill({ closesAt }: Pick<Quiz, 'closesAt'>) {
  const { t } = useTranslation('quizzes');
  return (
    <StatusPill
      tone="overlay"
      icon={Timer}
      label={`${t('closesIn')} ${useCountdownText(closesAt)}`}
    />
  );
}

/** The poster of an open quiz. The whole card is one control. */
export function QuizCard({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quizzes');
  const isOpen = useQuizStatus(quiz) === 'open';
  const needsAnswer = isOpen && quiz.viewerRole === 'player' && quiz.myChoice === null;
  const actionKey = isOpen && quiz.myChoice !== null ? 'card.changeAnswer' : 'card.view';
  return (
    <Touchable onPress={() => router.push(`/quizzes/${quiz.id}`)} style={styles.card}>
      {quiz.cover ? (
        <RemoteImage
          url={quiz.cover.mediumUrl}
          blurhash={quiz.cover.blurhash}
          style={styles.image}
        />
      ) : (
        <LightStrip height={80} />
      )}
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={[0.25, 0.52, 0.74]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
      <HStack>
        {isOpen ? (
          <ClosingPill closesAt={quiz.closesAt} />
        ) : (
          <StatusPill tone="overlay" icon={Lock} label={t('status.locked')} />
        )}
      </HStack>
      <AppText variant="title2" numberOfLines={5} style={styles.question}>
        {quiz.question}
      </AppText>
      <HStack justify="space-between" wraps>
        <HStack>
          {quiz.featuredStar && <Avatar user={quiz.featuredStar} size={26} />}
          <AppText variant="caption" color="textSecondary">
            {t('answerCount', { count: quiz.answerCount })}
          </AppText>
        </HStack>
        <View style={[styles.action, needsAnswer && styles.primaryAction]}>
          <AppText variant="bodyStrong" color="onAccent">
            {t(needsAnswer ? 'card.answer' : actionKey)}
          </AppText>
        </View>
      </HStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 216,
    padding: 16,
    gap: 12,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.extraLarge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  image: { position: 'absolute', top: 0, bottom: 0, left: 0, right: '-50%' },
  question: { maxWidth: '60%' },
  action: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 18,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  primaryAction: { backgroundColor: colors.accent },
});
