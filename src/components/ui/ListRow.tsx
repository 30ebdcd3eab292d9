import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, radii, sizes, tones, type ColorName, type Tone } from '@/constants/theme';
import { formatNumber } from '@/lib/format';
import { AppText } from './AppText';
import { VStack } from './Stack';
import { Touchable } from './Touchable';

export function IconTile({
  icon: Icon,
  tone = 'neutral',
  size = 40,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon size={Math.max(sizes.icon, size * 0.4)} color={tones[tone].color} />
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of `icon`, such as an avatar. */
  leading?: ReactNode;
  count?: number;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `ListGroup`. */
export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textTertiary',
  icon,
  tone,
  leading,
  count,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <VStack isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </VStack>
      {count !== undefined && (
        <AppText variant="numberMedium" color={count > 0 ? 'textPrimary' : 'textTertiary'}>
          {formatNumber(count)}
        </AppText>
      )}
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.textTertiary} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const trackColor = { true: colors.accent, false: colors.track };
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      trackColor={trackColor}
      thumbColor={colors.textPrimary}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}

/** A card of rows. Every row draws a line above itself, and the first one is clipped. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <View style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.medium },
  row: {
    minHeight: 60,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  group: {
    overflow: 'hidden',
    paddingHorizontal: 12,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rows: { marginTop: -1 },
});
