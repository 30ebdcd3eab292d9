import { StyleSheet, View } from 'react-native';
import { colors, fonts, sizes } from '@/constants/theme';
import { AppText } from './AppText';
import { HorizontalScroll, type ChoiceGroupProps } from './Chip';
import { Touchable } from './Touchable';

/** Underlined tabs that scroll sideways; the parent has the standard gutters. */
export function Tabs<Value>({ options, value, onChange }: ChoiceGroupProps<Value>) {
  return (
    <View role="tablist" style={styles.bar}>
      <HorizontalScroll gap={20}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <AppText
                color={isSelected ? 'textPrimary' : 'textTertiary'}
                style={{ fontFamily: isSelected ? fonts.semibold : fonts.medium }}
              >
                {option.label}
              </AppText>
              {option.count !== undefined && (
                <AppText variant="numberSmall" color="textTertiary">
                  {option.count}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: -sizes.gutter,
    paddingHorizontal: sizes.gutter,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  tab: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
});
