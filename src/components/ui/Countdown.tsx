import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/lib/format';
import { useServerTime } from '@/lib/useServerTime';
import { AppText, type AppTextProps } from './AppText';

const HOUR_MS = 3600_000;

/** The time left by the server's clock: "08:42", "02:14:09", or "3d 4h" from two days. */
export function useCountdownText(deadline: string | number): string {
  const { t } = useTranslation();
  const remainingMs = new Date(deadline).getTime() - useServerTime();
  const hours = Math.floor(remainingMs / HOUR_MS);
  return hours >= 48
    ? t('daysAndHours', { days: Math.floor(hours / 24), hours: hours % 24 })
    : formatDuration(remainingMs);
}

export function Countdown({
  deadline,
  variant = 'number',
  ...props
}: AppTextProps & { deadline: string | number }) {
  return (
    <AppText role="timer" variant={variant} {...props}>
      {useCountdownText(deadline)}
    </AppText>
  );
}
