import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, sizes, tones } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { AppText } from './AppText';
import { VStack } from './Stack';
import { Touchable } from './Touchable';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Check size={14} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  trailing?: ReactNode;
}

export function OptionRow({
  label,
  description,
  icon: Icon,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
  trailing,
}: OptionRowProps) {
  function handlePress() {
    playHaptic('selection');
    onPress();
  }
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <SelectionMark isSelected={isSelected} />
      <VStack isFlexible>
        <AppText
          color={isDisabled && !isSelected ? 'textTertiary' : 'textPrimary'}
          style={styles.label}
        >
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {description}
          </AppText>
        )}
      </VStack>
      {Icon && <Icon size={sizes.icon} color={isSelected ? colors.accent : colors.textTertiary} />}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.large,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
  label: { fontFamily: fonts.medium, fontSize: 16 },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
});
