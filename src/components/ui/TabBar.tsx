import { BlurView } from 'expo-blur';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fonts, radii, sizes } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TabBarItem {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBar({ items }: { items: TabBarItem[] }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { bottom: Math.max(insets.bottom, 16) }]}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.items}>
        {items.map(({ label, icon: Icon, isSelected, onPress }) => (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={onPress}
            style={[styles.item, isSelected && styles.selected]}
          >
            <Icon size={22} color={isSelected ? colors.accent : colors.textSecondary} />
            <AppText
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    height: sizes.tabBar,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
  },
  items: { flex: 1, padding: 3, flexDirection: 'row', backgroundColor: colors.bar },
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.border },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
});
