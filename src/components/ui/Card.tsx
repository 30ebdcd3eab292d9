import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, tones, withAlpha, type Tone } from '@/constants/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Adds a wash of that color from the left edge. */
  tone?: Tone;
  gap?: number;
  /** A pressable card must contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, tone, gap = 12, onPress, style, testID }: CardProps) {
  const color = tone && tones[tone].color;
  const cardStyle = [
    styles.card,
    { gap },
    color !== undefined && { borderColor: withAlpha(color, 0.22) },
    style,
  ];
  const content = (
    <>
      {color !== undefined && (
        <LinearGradient
          colors={[withAlpha(color, 0.16), withAlpha(color, 0.02)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0.6 }}
          style={styles.wash}
        />
      )}
      {children}
    </>
  );
  if (onPress)
    return (
      <Touchable testID={testID} onPress={() => onPress()} style={cardStyle}>
        {content}
      </Touchable>
    );
  return (
    <View testID={testID} style={cardStyle}>
      {content}
    </View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    padding: 14,
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wash: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  divider: { height: 1, backgroundColor: colors.border },
});
