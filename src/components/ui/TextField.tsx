import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes } from '@/constants/theme';
import { AppText } from './AppText';
import { Field, fieldStyles, type FieldProps } from './Field';
import { IsInSheetContext } from './Sheet';

export interface TextFieldProps extends TextInputProps, FieldProps {
  label: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  isRounded?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  isRounded,
  hint,
  error,
  icon: Icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // The sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const isTextArea = props.multiline === true && !isRounded;

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isRounded && styles.rounded,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
        ]}
      >
        {Icon && <Icon size={sizes.icon} color={colors.textTertiary} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          style={[styles.input, isTextArea && styles.textArea, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
        {isTextArea && props.maxLength !== undefined && (
          <AppText
            variant="numberSmall"
            color="textTertiary"
            style={styles.counter}
          >{`${props.value?.length ?? 0}/${props.maxLength}`}</AppText>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  rounded: { minHeight: 48, borderRadius: radii.extraLarge },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 11,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  textArea: { minHeight: 96, marginBottom: 24, textAlignVertical: 'top' },
  counter: { position: 'absolute', right: 12, bottom: 8 },
});
