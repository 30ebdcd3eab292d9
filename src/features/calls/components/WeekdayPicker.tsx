import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { ISO_WEEKDAYS } from '../slotPlan';

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  function toggleWeekday(weekday: number) {
    playHaptic('selection');
    onChange(
      value.includes(weekday) ? value.filter((entry) => entry !== weekday) : [...value, weekday],
    );
  }
  return (
    <HStack gap={8} wraps>
      {ISO_WEEKDAYS.map((weekday) => {
        const day = dayjs().day(weekday);
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={day.format('dddd')}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'onAccent' : 'textSecondary'}>
              {day.format('dd')}
            </AppText>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  day: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.textPrimary },
});
