import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Quiz, UserSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HStack, VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, durations, fonts, radii, withAlpha } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { getPercent } from '../quizRules';

function DistributionFill({ percent, color }: { percent: number; color: string }) {
  const isMotionReduced = useReducedMotion();
  const [scaleX] = useState(() => new Animated.Value(isMotionReduced ? percent / 100 : 0));
  useEffect(() => {
    const duration = isMotionReduced ? 0 : durations.reveal;
    const animation = Animated.timing(scaleX, {
      toValue: percent / 100,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scaleX, percent, isMotionReduced]);
  return (
    <Animated.View style={[styles.fill, { backgroundColor: color, transform: [{ scaleX }] }]} />
  );
}

function PlayerTag({ user, label }: { user: UserSummary; label: string }) {
  return (
    <HStack gap={5}>
      <Avatar user={user} size={24} />
      <AppText variant="footnote" color="textSecondary" numberOfLines={1} style={styles.tagLabel}>
        {label}
      </AppText>
    </HStack>
  );
}

interface AnswerDistributionProps {
  quiz: Quiz;
  /** Left out while the result is unknown or hidden. */
  correctIndex?: number;
}

/** The options of a locked quiz: still a radio group, all disabled, with each one's share. */
export function AnswerDistribution({ quiz, correctIndex }: AnswerDistributionProps) {
  const { t } = useTranslation('quizzes');
  const account = useAccount();
  return (
    <VStack role="radiogroup" aria-label={quiz.question} gap={8}>
      {quiz.options.map((option, index) => {
        const percent = getPercent(quiz.answerDistribution?.[index] ?? 0, quiz.answerCount);
        const isCorrect = index === correctIndex;
        const isOwn = index === quiz.myChoice;
        const star = index === quiz.starAnswer?.choice ? quiz.featuredStar : null;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isOwn}
            disabled
            style={[styles.row, isOwn && styles.ownRow, isCorrect && styles.correctRow]}
          >
            <DistributionFill
              percent={percent}
              color={isCorrect ? withAlpha(colors.success, 0.22) : colors.border}
            />
            <HStack isFlexible>
              <AppText
                variant="control"
                color={isCorrect || correctIndex === undefined ? 'textPrimary' : 'textSecondary'}
                style={styles.label}
              >
                {option}
              </AppText>
              {isCorrect && (
                <View role="img" aria-label={t('result.correctOption')}>
                  <CircleCheck size={18} color={colors.success} />
                </View>
              )}
            </HStack>
            <HStack wraps justify="flex-end" style={styles.tags}>
              {star && <PlayerTag user={star} label={getFirstName(star.displayName)} />}
              {isOwn && <PlayerTag user={account} label={t('you')} />}
            </HStack>
            <AppText
              variant="number"
              color={isCorrect ? 'success' : 'textSecondary'}
              align="right"
              style={styles.percent}
            >{`${percent}%`}</AppText>
          </Touchable>
        );
      })}
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  ownRow: { borderColor: withAlpha(colors.accent, 0.6) },
  correctRow: { borderColor: colors.success },
  fill: { ...StyleSheet.absoluteFill, transformOrigin: 'left' },
  label: { fontFamily: fonts.medium },
  tags: { maxWidth: '42%' },
  tagLabel: { maxWidth: 64 },
  percent: { minWidth: 38, flexShrink: 0 },
});
