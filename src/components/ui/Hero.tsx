import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, withAlpha } from '@/constants/theme';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';

const FADE_COLORS = [
  withAlpha(colors.canvas, 0.5),
  withAlpha(colors.canvas, 0),
  withAlpha(colors.canvas, 0),
  withAlpha(colors.canvas, 0.86),
  colors.canvas,
] as const;
/** Clears the status bar and the header's buttons. */
const TOP_CLEARANCE = 130;

interface HeroProps {
  imageUrl: string | null | undefined;
  blurhash?: string | null;
  /** The minimum height, 256 to 440. */
  height?: number;
  eyebrow?: string;
  title?: string;
  children?: ReactNode;
}

/** For the `hero` of a `Screen`: an edge-to-edge image that fades into the canvas. */
export function Hero({ imageUrl, blurhash, height = 360, eyebrow, title, children }: HeroProps) {
  return (
    <View style={[styles.hero, { minHeight: height }]}>
      <RemoteImage
        url={imageUrl}
        blurhash={blurhash}
        contentPosition={{ top: '20%', left: '50%' }}
        style={styles.image}
      />
      <LinearGradient
        colors={FADE_COLORS}
        locations={[0, 0.22, 0.4, 0.74, 1]}
        style={StyleSheet.absoluteFill}
      />
      {eyebrow !== undefined && (
        <AppText variant="label" color="warning" style={styles.eyebrow}>
          {eyebrow}
        </AppText>
      )}
      {title !== undefined && (
        <AppText role="heading" variant="title1">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingTop: TOP_CLEARANCE,
    paddingHorizontal: sizes.gutter,
    justifyContent: 'flex-end',
    gap: 4,
  },
  // The eyebrow sits where the image is still bright.
  eyebrow: { textShadowColor: colors.canvas, textShadowRadius: 8 },
  // The inset keeps a rounding error from leaving a line of image below the fade.
  image: { ...StyleSheet.absoluteFill, bottom: 1 },
});
