import { useTranslation } from 'react-i18next';
import type { SanctionInput } from '@/api/generated/api.schemas';

export function useSanctionLabels() {
  const { t } = useTranslation('review');
  const formatHours = (hours: number) =>
    hours > 24 ? t('days', { count: hours / 24 }) : t('hours', { count: hours });

  /** "Mute, 24 hours" */
  function formatSanction(sanction: SanctionInput | undefined): string {
    const name = t(`sanctionKinds.${sanction?.kind ?? 'none'}`);
    return sanction?.durationHours ? `${name}, ${formatHours(sanction.durationHours)}` : name;
  }

  return { formatHours, formatSanction };
}
