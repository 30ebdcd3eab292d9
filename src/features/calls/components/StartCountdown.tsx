import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Countdown } from '@/components/ui/Countdown';
import { StatusPill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import type { TextVariant } from '@/constants/theme';
import { useHasPassed } from '@/lib/useServerTime';

export function StartCountdown({ startAt, variant }: { startAt: string; variant: TextVariant }) {
  const { t } = useTranslation('calls');
  if (useHasPassed(startAt)) return <StatusPill tone="live" label={t('now')} />;
  return (
    <HStack gap={6} align="baseline">
      <AppText variant="caption" color="textSecondary">
        {t('startsIn')}
      </AppText>
      <Countdown deadline={startAt} variant={variant} />
    </HStack>
  );
}
