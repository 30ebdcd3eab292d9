import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import type { Quiz } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { VStack } from '@/components/ui/Stack';
import { colors, sizes, withAlpha } from '@/constants/theme';

const SCRIM_COLORS = [
  withAlpha(colors.canvas, 0),
  withAlpha(colors.canvas, 0.78),
  colors.canvas,
] as const;

interface QuizHeroProps {
  quiz: Quiz;
  eyebrow: string;
  /** Leaves more of the screen to a result. */
  isCompact?: boolean;
}

/** A question can take several lines of a bright cover, so the text has a scrim of its own. */
export function QuizHero({ quiz: { cover, question }, eyebrow, isCompact }: QuizHeroProps) {
  return (
    <Hero imageUrl={cover?.url} blurhash={cover?.blurhash} height={isCompact || !cover ? 256 : 330}>
      <VStack gap={4}>
        <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.42, 1]} style={styles.scrim} />
        <AppText variant="label" color="warning">
          {eyebrow}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'title2' : 'title1'}>
          {question}
        </AppText>
      </VStack>
    </Hero>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: -64, bottom: 0, left: -sizes.gutter, right: -sizes.gutter },
});
