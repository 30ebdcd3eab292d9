import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, withAlpha } from '@/constants/theme';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';
import { Touchable } from './Touchable';

const SCRIM_COLORS = [
  withAlpha(colors.black, 0),
  withAlpha(colors.black, 0.7),
  withAlpha(colors.black, 0.92),
] as const;

interface CoverCardProps {
  imageUrl: string | null | undefined;
  blurhash?: string | null;
  /** Its first letter stands in for a missing image. */
  placeholderText?: string;
  /** The minimum height: the card grows with its content. */
  height: number;
  isFeatured?: boolean;
  /** Shown at the top of the image, such as a pill. */
  header?: ReactNode;
  /** Shown at the bottom, over the scrim. */
  children?: ReactNode;
  /** A pressable card must contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function CoverCard({
  imageUrl,
  blurhash,
  placeholderText,
  height,
  isFeatured,
  header,
  children,
  onPress,
  style,
}: CoverCardProps) {
  const cardStyle = [styles.card, { minHeight: height }, isFeatured && styles.featured, style];
  const content = (
    <>
      <RemoteImage
        url={imageUrl}
        blurhash={blurhash}
        contentPosition={{ top: '25%', left: '50%' }}
        style={StyleSheet.absoluteFill}
      />
      {!imageUrl && placeholderText !== undefined && (
        <AppText
          aria-hidden
          variant="display"
          color="warning"
          align="center"
          style={styles.placeholder}
        >
          {[...placeholderText][0]}
        </AppText>
      )}
      <View style={styles.header}>{header}</View>
      <View style={styles.content}>
        <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.45, 1]} style={styles.scrim} />
        {children}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 12,
    gap: 12,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  featured: { padding: 16, borderRadius: radii.extraLarge },
  placeholder: { position: 'absolute', top: 36, left: 0, right: 0, fontSize: 72, lineHeight: 84 },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  content: { gap: 4 },
  // Sized by the content, so that its first line is legible however tall it is.
  scrim: {
    position: 'absolute',
    top: -52,
    left: -16,
    right: -16,
    bottom: -16,
    pointerEvents: 'none',
  },
});
