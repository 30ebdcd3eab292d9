import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { OfferedCallSlot } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Grid } from '@/components/ui/PagedList';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, tones } from '@/constants/theme';
import { formatTime } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';

const LARGE_FONT_SCALE = 1.3;

interface SlotTileProps {
  slot: OfferedCallSlot;
  isSelected: boolean;
  onSelect: (slotId: string) => void;
}

function SlotTile({ slot, isSelected, onSelect }: SlotTileProps) {
  const { t } = useTranslation('calls');
  const { availability } = slot;
  const isTaken = availability === 'taken';
  const isOwn = availability === 'own';

  function handlePress() {
    if (isOwn) return router.push(`/calls/${slot.id}`);
    playHaptic('selection');
    onSelect(slot.id);
  }

  return (
    <Touchable
      role={isOwn ? 'button' : 'radio'}
      aria-checked={isOwn ? undefined : isSelected}
      disabled={isTaken}
      onPress={handlePress}
      style={[
        styles.tile,
        isTaken && styles.taken,
        isOwn && styles.own,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="number"
        color={isTaken ? 'textTertiary' : 'textPrimary'}
        style={isTaken && styles.takenTime}
      >
        {formatTime(slot.startAt)}
      </AppText>
      {availability !== 'available' && (
        <AppText variant="footnote" color={isOwn ? 'success' : 'textTertiary'}>
          {t(`picker.${availability}`)}
        </AppText>
      )}
    </Touchable>
  );
}

interface SlotGridProps extends Pick<SlotTileProps, 'onSelect'> {
  slots: OfferedCallSlot[];
  selectedId?: string;
}

export function SlotGrid({ slots, selectedId, onSelect }: SlotGridProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Grid columnCount={fontScale > LARGE_FONT_SCALE ? 2 : 3} gap={8}>
      {slots.map((slot) => (
        <SlotTile
          key={slot.id}
          slot={slot}
          isSelected={slot.id === selectedId}
          onSelect={onSelect}
        />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  taken: { backgroundColor: colors.transparent },
  takenTime: { textDecorationLine: 'line-through' },
  own: { backgroundColor: tones.success.tint },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
});
