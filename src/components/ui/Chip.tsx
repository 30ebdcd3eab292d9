import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  count?: number;
}

export interface ChoiceGroupProps<Value> {
  options: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipProps extends Omit<Choice<unknown>, 'value'> {
  /** Leave it out for a chip that is an action, not a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon: Icon, count, isSelected, onPress }: ChipProps) {
  const color = isSelected ? 'onAccent' : 'textSecondary';
  function handlePress() {
    playHaptic('selection');
    onPress();
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={15} color={colors[color]} />}
        <AppText variant="captionStrong" color={color} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="numberSmall" color={isSelected ? 'onAccent' : 'textTertiary'}>
            {count}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** Scrolls sideways to the screen's edges; its parent has the standard gutters. */
export function HorizontalScroll({
  children,
  gap = 8,
  ref,
}: {
  children: ReactNode;
  gap?: number;
  ref?: Ref<ScrollView>;
}) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.scrollContent, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  wraps,
}: ChoiceGroupProps<Value> & { wraps?: boolean }) {
  const chips = options.map(({ value: optionValue, ...option }) => (
    <Chip
      key={option.label}
      {...option}
      isSelected={optionValue === value}
      onPress={() => onChange(optionValue)}
    />
  ));
  return wraps ? (
    <View style={styles.wrapped}>{chips}</View>
  ) : (
    <HorizontalScroll>{chips}</HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.textPrimary },
  label: { fontSize: 14 },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  scrollContent: { paddingHorizontal: sizes.gutter },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
