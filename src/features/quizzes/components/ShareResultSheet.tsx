import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShareIcon from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showError } from '@/api/errorMessage';
import type { Quiz } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Sheet } from '@/components/ui/Sheet';
import { HStack, VStack } from '@/components/ui/Stack';
import { Wordmark } from '@/components/ui/Wordmark';
import { colors, radii } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { useServices } from '@/services/ServicesContext';
import { compareWithStar, getOptionLabel, getOutcome, getPercent } from '../quizRules';

export function ShareResultSheet({
  quiz,
  isOpen,
  onClose,
}: {
  quiz: Quiz;
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation('quizzes');
  const { files } = useServices();
  const image = useRef<View>(null);
  const correctIndex = quiz.result?.correctIndex ?? 0;
  const hasWon = getOutcome(quiz) === 'won';
  const hasBeatenStar = compareWithStar(quiz) === 'playerWon';

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('share.title')}>
      <View ref={image} collapsable={false} style={styles.image}>
        {quiz.cover && <RemoteImage url={quiz.cover.mediumUrl} style={styles.cover} />}
        <VStack gap={4}>
          {hasWon && (
            <AppText variant="label" color="warning">
              {t('share.won', { points: quiz.myPoints })}
            </AppText>
          )}
          <AppText variant="title2">{quiz.question}</AppText>
          <HStack>
            <CircleCheck size={18} color={colors.success} />
            <AppText variant="headline" color="success">
              {getOptionLabel(quiz, correctIndex)}
            </AppText>
          </HStack>
          <AppText variant="caption" color="textSecondary">
            {t('share.correctShare', {
              percent: getPercent(quiz.answerDistribution?.[correctIndex] ?? 0, quiz.answerCount),
            })}
          </AppText>
        </VStack>
        <Divider />
        <HStack justify="space-between">
          <Wordmark />
          {hasBeatenStar && quiz.featuredStar && (
            <AppText variant="captionStrong" color="warning">
              {t('share.beatStar', { name: getFirstName(quiz.featuredStar.displayName) })}
            </AppText>
          )}
        </HStack>
      </View>
      <Button
        label={t('share.submit')}
        icon={ShareIcon}
        onPress={() => void files.shareViewImage(image).catch(showError)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { padding: 16, gap: 12, backgroundColor: colors.canvas },
  cover: { aspectRatio: 16 / 9, borderRadius: radii.large },
});
