import { useTranslation } from 'react-i18next';
import { useServerTime } from '@/lib/useServerTime';

const MINUTE_MS = 60_000;

/** "18 min", "2 h", "3 d". */
export function useAgeText(time: string): string {
  const { t } = useTranslation('review');
  const minutes = Math.max(
    0,
    Math.floor((useServerTime(MINUTE_MS / 2) - Date.parse(time)) / MINUTE_MS),
  );
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return t('age.minutes', { minutes });
  return hours < 48 ? t('age.hours', { hours }) : t('age.days', { days: Math.floor(hours / 24) });
}
