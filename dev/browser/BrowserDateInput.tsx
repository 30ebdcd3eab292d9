import dayjs from 'dayjs';
import { colors, fonts } from '@/constants/theme';
import type { DateInputProps } from '@/services/types';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const STYLE = {
  flex: 1,
  minWidth: 0,
  height: 44,
  padding: 0,
  border: 0,
  background: 'none',
  colorScheme: 'dark',
  color: colors.textPrimary,
  fontFamily: fonts.regular,
  fontSize: 16,
};

export function BrowserDateInput({ label, mode, value, initialValue, onChange }: DateInputProps) {
  function changeValue(text: string) {
    const base = dayjs(value ?? initialValue);
    const parts = {
      date: base.format(PATTERNS.date),
      time: base.format(PATTERNS.time),
      [mode]: text,
    };
    if (text !== '') onChange(new Date(`${parts.date}T${parts.time}`));
  }
  return (
    <>
      <style>{'::-webkit-calendar-picker-indicator { display: none }'}</style>
      <input
        type={mode}
        aria-label={label}
        style={STYLE}
        value={value ? dayjs(value).format(PATTERNS[mode]) : ''}
        onChange={(event) => changeValue(event.target.value)}
      />
    </>
  );
}
