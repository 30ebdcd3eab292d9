import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, tones, withAlpha, type ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, borderColor: colors.accent, color: 'onAccent' },
  secondary: { backgroundColor: colors.chip, borderColor: colors.border, color: 'textPrimary' },
  inverse: {
    backgroundColor: colors.textPrimary,
    borderColor: colors.textPrimary,
    color: 'onAccent',
  },
  danger: {
    backgroundColor: tones.danger.tint,
    borderColor: withAlpha(colors.danger, 0.4),
    color: 'danger',
  },
  plain: {
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
    color: 'textPrimary',
  },
  disabled: { backgroundColor: colors.chip, borderColor: colors.chip, color: 'textTertiary' },
} satisfies Record<string, { backgroundColor: string; borderColor: string; color: ColorName }>;

export interface ButtonProps extends Pick<TouchableProps, 'style' | 'testID' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isFlexible,
  isDisabled,
  isLoading,
  style,
  ...props
}: ButtonProps) {
  const { color, ...surface } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        surface,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    >
      {Icon && <Icon size={18} color={isLoading ? colors.transparent : colors[color]} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'control'}
        color={isLoading ? 'transparent' : color}
        align="center"
      >
        {label}
      </AppText>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: 20,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 16 },
  flexible: { flex: 1, paddingHorizontal: 12 },
});
