import { useTranslation } from 'react-i18next';
import type { Souvenir, SouvenirStatus } from '@/api/generated/api.schemas';
import { StatusPill, type PillTone } from '@/components/ui/Pill';

const STATUS_TONES: Record<SouvenirStatus, PillTone> = {
  unpaid: 'warning',
  requested: 'warning',
  picked_up: 'warning',
  inspected: 'warning',
  rejected: 'danger',
  at_star: 'warning',
  signed: 'success',
  out_for_delivery: 'success',
  delivered: 'success',
  cancelled: 'neutral',
};

export function SouvenirStatusPill({ souvenir: { status, isRejected } }: { souvenir: Souvenir }) {
  const { t } = useTranslation('souvenirs');
  if (isRejected && status === 'delivered') return <StatusPill label={t('status.returned')} />;
  if (isRejected && status === 'out_for_delivery')
    return <StatusPill label={t('status.returning')} />;
  return <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
