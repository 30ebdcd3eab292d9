import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HorizontalScroll } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, type ColorName } from '@/constants/theme';
import { formatWeekday } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import type { SlotDay } from '../callTimes';

interface DayTileProps {
  day: SlotDay;
  isSelected: boolean;
  onPress: () => void;
}

function DayTile({ day, isSelected, onPress }: DayTileProps) {
  const { t } = useTranslation('calls');
  const isFull = day.availableCount === 0;
  const availability = isFull ? t('picker.full') : t('picker.left', { count: day.availableCount });
  const getColor = (color: ColorName): ColorName => {
    if (isSelected) return 'onAccent';
    return isFull ? 'textTertiary' : color;
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatWeekday(day.date)}, ${availability}`}
      onPress={onPress}
      style={[styles.tile, isFull && styles.full, isSelected && styles.selected]}
    >
      <AppText variant="label" color={getColor('textTertiary')}>
        {dayjs(day.date).format('ddd')}
      </AppText>
      <AppText variant="numberMedium" color={getColor('textPrimary')}>
        {dayjs(day.date).date()}
      </AppText>
      <AppText variant="footnote" color={getColor('success')}>
        {availability}
      </AppText>
    </Touchable>
  );
}

interface DayStripProps {
  days: SlotDay[];
  selectedDate?: string;
  onSelect: (date: string) => void;
}

export function DayStrip({ days, selectedDate, onSelect }: DayStripProps) {
  function selectDate(date: string) {
    playHaptic('selection');
    onSelect(date);
  }
  return (
    <HorizontalScroll>
      {days.map((day) => (
        <DayTile
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          onPress={() => selectDate(day.date)}
        />
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 60,
    padding: 9,
    alignItems: 'center',
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  full: { backgroundColor: colors.transparent },
  selected: { backgroundColor: colors.textPrimary },
});
