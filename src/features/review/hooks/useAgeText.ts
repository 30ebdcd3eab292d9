import { useTranslation } from 'react-i18next';
import { useServerTime } from '@/lib/useServerTime';

const MINUTE_MS = 60_000;

/** "18 min", "2 h", "3 d"; with `compactAge`, "18m", "2h", "3d". */
export function useAgeText(time: string, format: 'age' | 'compactAge' = 'age'): string {
  const { t } = useTranslation('review');
  const minutes = Math.max(
    0,
    Math.floor((useServerTime(MINUTE_MS / 2) - Date.parse(time)) / MINUTE_MS),
  );
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return t(`${format}.minutes`, { minutes });
  return hours < 48
    ? t(`${format}.hours`, { hours })
    : t(`${format}.days`, { days: Math.floor(hours / 24) });
}
