import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { colors } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';
import type { DateInputProps } from '@/services/types';
import { Field, fieldStyles, type FieldProps } from './Field';
import { HStack, VStack } from './Stack';

type DateFieldProps = Omit<DateInputProps, 'mode'> & FieldProps & { mode?: DateInputProps['mode'] };

/** Changes the date or the time of `value` and keeps the other, in the device's zone. */
export function DateField({ hint, error, mode = 'date', ...props }: DateFieldProps) {
  const { DateInput } = useServices();
  const Icon = mode === 'date' ? Calendar : Clock;
  return (
    <Field label={props.label} hint={hint} error={error}>
      <View style={[fieldStyles.box, !!error && fieldStyles.invalid]}>
        <DateInput mode={mode} {...props} />
        <Icon size={18} color={colors.textTertiary} />
      </View>
    </Field>
  );
}

/** A date and a time side by side, labelled `label` and `timeLabel`. */
export function DateTimeField({
  timeLabel,
  ...props
}: Omit<DateFieldProps, 'mode'> & { timeLabel: string }) {
  return (
    <HStack align="flex-start">
      <VStack style={{ flex: 3 }}>
        <DateField {...props} />
      </VStack>
      <VStack style={{ flex: 2 }}>
        <DateField
          mode="time"
          label={timeLabel}
          value={props.value}
          initialValue={props.initialValue}
          onChange={props.onChange}
        />
      </VStack>
    </HStack>
  );
}
