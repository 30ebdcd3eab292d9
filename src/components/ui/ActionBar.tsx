import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '@/constants/theme';
import { AppText } from './AppText';
import { HStack, VStack } from './Stack';

interface ActionBarProps {
  /** A row of buttons; give the main one `isFlexible`. */
  children: ReactNode;
  /** Shown above the row. */
  header?: ReactNode;
  /** A price and its caption, at the left of the row. */
  summary?: { value: string; caption: string };
}

export function ActionBar({ children, header, summary }: ActionBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 12) }]}>
      {header}
      <HStack>
        {summary && (
          <VStack style={styles.summary}>
            <AppText variant="numberMedium">{summary.value}</AppText>
            <AppText variant="caption" color="textTertiary">
              {summary.caption}
            </AppText>
          </VStack>
        )}
        {children}
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: sizes.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  summary: { width: '42%' },
});
