import Cake from 'lucide-react-native/icons/cake';
import Heart from 'lucide-react-native/icons/heart';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GreetingOccasion } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Grid } from '@/components/ui/PagedList';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, tones } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

/** The narrowest screen, at the default font scale, on which four labels fit side by side. */
const FOUR_COLUMN_WIDTH = 360;

export const OCCASION_ICONS = {
  birthday: Cake,
  anniversary: Heart,
  congratulations: PartyPopper,
  other: Sparkles,
};

interface OccasionPickerProps {
  value: GreetingOccasion;
  onChange: (occasion: GreetingOccasion) => void;
}

export function OccasionPicker({ value, onChange }: OccasionPickerProps) {
  const { t } = useTranslation('greetings');
  const { width, fontScale } = useWindowDimensions();
  function selectOccasion(occasion: GreetingOccasion) {
    playHaptic('selection');
    onChange(occasion);
  }
  return (
    <Field label={t('form.occasion')}>
      <Grid columnCount={width / fontScale >= FOUR_COLUMN_WIDTH ? 4 : 2} gap={8}>
        {Object.values(GreetingOccasion).map((occasion) => {
          const Icon = OCCASION_ICONS[occasion];
          const isSelected = occasion === value;
          return (
            <Touchable
              key={occasion}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOccasion(occasion)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <Icon size={sizes.icon} color={isSelected ? colors.accent : colors.textSecondary} />
              <AppText variant="caption" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {t(`occasions.${occasion}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Grid>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingVertical: 14,
    gap: 6,
    alignItems: 'center',
    borderRadius: radii.large,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
});
