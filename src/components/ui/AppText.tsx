import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, textStyles, type ColorName, type TextVariant } from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

/** Large type is already legible, so it grows less with the system font scale. */
const getMaxFontScale = (fontSize: number) => (fontSize >= 24 ? 1.4 : 2);

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isFlexible,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(textStyles[variant].fontSize)}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isFlexible ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
