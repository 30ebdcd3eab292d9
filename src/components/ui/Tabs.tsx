import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { colors, fonts, sizes } from '@/constants/theme';
import { AppText } from './AppText';
import { HorizontalScroll, type ChoiceGroupProps } from './Chip';
import { Touchable } from './Touchable';

/** Keeps the previous tab in view when the selected one is scrolled to. */
const SELECTED_TAB_INSET = 150;

/** Underlined tabs that scroll sideways; the parent has the standard gutters. */
export function Tabs<Value>({ options, value, onChange }: ChoiceGroupProps<Value>) {
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[String(value)] ?? 0;
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_TAB_INSET) });
  }, [selectedOffset]);

  return (
    <View role="tablist" style={styles.bar}>
      <HorizontalScroll ref={scrollView} gap={20}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((current) => ({ ...current, [String(option.value)]: layout.x }))
              }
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
