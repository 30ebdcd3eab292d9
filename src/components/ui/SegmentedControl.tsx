import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { AppText } from './AppText';
import type { ChoiceGroupProps } from './Chip';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ options, value, onChange }: ChoiceGroupProps<Value>) {
  function selectValue(nextValue: Value) {
    playHaptic('selection');
    onChange(nextValue);
  }
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.input },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 4 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.textPrimary },
  label: { fontSize: 14 },
});
