import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, tones } from '@/constants/theme';
import { AppText } from './AppText';

const PILL_TONES = {
  ...tones,
  live: { color: colors.onAccent, tint: colors.danger },
  /** Over an image. */
  overlay: { color: colors.textPrimary, tint: colors.overlay },
};
export type PillTone = keyof typeof PILL_TONES;

interface PillProps {
  label: string;
  icon?: LucideIcon;
}

/** In a column, wrap it in `HStack` so that it does not stretch. */
export function StatusPill({
  label,
  icon: Icon,
  tone = 'neutral',
}: PillProps & { tone?: PillTone }) {
  const { color, tint } = PILL_TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {tone === 'live' && <View style={styles.liveDot} />}
      {Icon && <Icon size={12} color={color} strokeWidth={2.5} />}
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.statusLabel, { color }]}
      >
        {label}
      </AppText>
    </View>
  );
}

export function PricePill({ label, icon: Icon }: PillProps) {
  return (
    <View style={[styles.pill, styles.price]}>
      {Icon && <Icon size={14} color={colors.onAccent} />}
      <AppText
        variant="captionStrong"
        color="onAccent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 24,
    paddingHorizontal: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: radii.pill,
  },
  statusLabel: { fontFamily: fonts.monoBold, letterSpacing: 0.5 },
  liveDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.onAccent },
  price: { minHeight: 28, paddingHorizontal: 12, backgroundColor: colors.textPrimary },
});
