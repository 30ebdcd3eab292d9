import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, textStyles } from '@/constants/theme';
import { formatDate, formatTime } from '@/lib/format';
import type { DateInputProps } from '../types';

/** Android has a system dialog. iOS has only an inline view, shown here in a modal. */
export function DeviceDateInput({
  label,
  mode,
  value,
  initialValue,
  minimumDate,
  maximumDate,
  onChange,
}: DateInputProps) {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const [draftValue, setDraftValue] = useState<Date | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const text = value ? formatValue(value) : t('choose');

  function openPicker() {
    Keyboard.dismiss();
    const startValue = value ?? initialValue ?? minimumDate ?? new Date();
    if (Platform.OS !== 'android') return setDraftValue(startValue);
    DateTimePickerAndroid.open({
      mode,
      value: startValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  function confirmDraft(date: Date) {
    setDraftValue(null);
    onChange(date);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        style={styles.field}
      >
        <Text style={[styles.value, !value && styles.placeholder]}>{text}</Text>
      </Pressable>
      {draftValue && (
        <Modal transparent animationType="fade" onRequestClose={() => setDraftValue(null)}>
          <Pressable
            role="button"
            aria-label={t('close')}
            onPress={() => setDraftValue(null)}
            style={styles.backdrop}
          />
          <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
            <Pressable
              role="button"
              onPress={() => confirmDraft(draftValue)}
              style={styles.doneButton}
            >
              <Text style={styles.doneLabel}>{t('done')}</Text>
            </Pressable>
            <DateTimePicker
              mode={mode}
              display="spinner"
              themeVariant="dark"
              locale={i18n.language}
              value={draftValue}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              onValueChange={(_event, date) => setDraftValue(date)}
            />
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  value: { ...textStyles.body, fontSize: 16, color: colors.textPrimary },
  placeholder: { color: colors.textTertiary },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    alignItems: 'center',
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.extraLarge,
    borderTopRightRadius: radii.extraLarge,
  },
  doneButton: { alignSelf: 'flex-end', padding: sizes.gutter },
  doneLabel: { ...textStyles.control, color: colors.accent },
});
