import { StyleSheet } from 'react-native';
import type { UserSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii, tones } from '@/constants/theme';
import { formatNumber } from '@/lib/format';

interface RankRowProps {
  rank: number | null;
  user: UserSummary;
  name: string;
  subtitle?: string;
  value: string;
  /** `own` tints the viewer's row in the list; `pinned` frames it below the list. */
  emphasis?: 'own' | 'pinned';
}

export function RankRow({ rank, user, name, subtitle, value, emphasis }: RankRowProps) {
  return (
    <HStack accessible gap={12} style={[styles.row, emphasis && styles[emphasis]]}>
      <AppText
        variant="number"
        color={emphasis ? 'accent' : 'textSecondary'}
        align="center"
        style={styles.rank}
      >
        {rank === null ? '–' : formatNumber(rank)}
      </AppText>
      <Avatar user={user} />
      <VStack isFlexible>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={emphasis ? 'textSecondary' : 'textTertiary'}>
            {subtitle}
          </AppText>
        )}
      </VStack>
      <AppText variant="number" style={styles.value}>
        {value}
      </AppText>
    </HStack>
  );
}

export function ColumnLabels({ caption, valueLabel }: { caption: string; valueLabel: string }) {
  return (
    <HStack style={styles.labels}>
      <AppText variant="label" color="textTertiary" isFlexible>
        {caption}
      </AppText>
      <AppText variant="label" color="textTertiary">
        {valueLabel}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    paddingVertical: 8,
    paddingLeft: 6,
    paddingRight: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  own: {
    borderRadius: radii.medium,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  pinned: {
    flex: 1,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radii.large,
    borderColor: colors.accent,
    backgroundColor: tones.accent.tint,
  },
  rank: { minWidth: 24, flexShrink: 0 },
  value: { flexShrink: 0 },
  labels: { marginBottom: -10, paddingRight: 12 },
});
