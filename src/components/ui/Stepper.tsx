import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      <AppText variant="number" align="center" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        icon={Plus}
        label={t('increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    padding: 3,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  value: { flexGrow: 1, minWidth: 36, paddingHorizontal: 4 },
});
