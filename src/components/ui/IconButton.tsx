import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { backgroundColor: colors.chip, color: colors.textPrimary },
  /** Over an image. */
  overlay: { backgroundColor: colors.overlay, color: colors.textPrimary },
  plain: { backgroundColor: colors.transparent, color: colors.textPrimary },
  accent: { backgroundColor: colors.accent, color: colors.onAccent },
  inverse: { backgroundColor: colors.textPrimary, color: colors.onAccent },
  danger: { backgroundColor: colors.danger, color: colors.onAccent },
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'filled',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const { backgroundColor, color } = isDisabled
    ? { backgroundColor: colors.chip, color: colors.textTertiary }
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon size={sizes.icon} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="onAccent"
            maxFontSizeMultiplier={1}
            style={styles.badgeText}
          >
            {badgeCount > 99 ? '99+' : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  badgeText: { fontSize: 11 },
});
