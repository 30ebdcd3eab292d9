import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { fieldStyles } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { colors, fonts, radii, sizes } from '@/constants/theme';

interface BidAmountInputProps {
  text: string;
  isInvalid: boolean;
  canDecrease: boolean;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
}

/** A stepper whose value can also be typed. */
export function BidAmountInput({
  text,
  isInvalid,
  canDecrease,
  onChangeText,
  onStep,
}: BidAmountInputProps) {
  const { t } = useTranslation(['auctions', 'common']);
  const label = t('yourBid');
  return (
    <View style={[styles.frame, isInvalid && fieldStyles.invalid]}>
      <IconButton
        icon={Minus}
        label={t('common:decrease', { label })}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={onChangeText}
        inputMode="decimal"
        selectTextOnFocus
        maxLength={20}
        maxFontSizeMultiplier={1.3}
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        style={styles.input}
      />
      <IconButton icon={Plus} label={t('common:increase', { label })} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 3,
    flexBasis: 196,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2.5,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    width: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.monoBold,
    fontSize: 17,
    color: colors.textPrimary,
    outlineWidth: 0,
  },
});
