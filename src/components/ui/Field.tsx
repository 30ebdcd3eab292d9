import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, sizes } from '@/constants/theme';
import { AppText } from './AppText';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** The label above, and the hint or error below, any input. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="footnote" color="textTertiary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.medium,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { fontFamily: fonts.medium },
});
