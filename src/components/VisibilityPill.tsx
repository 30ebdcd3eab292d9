import { useTranslation } from 'react-i18next';
import type { Visibility } from '@/api/generated/api.schemas';
import { StatusPill } from './ui/Pill';

/** Tells an author why others cannot see their content. Renders nothing for visible content. */
export function VisibilityPill({ visibility }: { visibility: Visibility }) {
  const { t } = useTranslation();
  if (visibility === 'visible') return null;
  const isInReview = visibility === 'pending' || visibility === 'held' || visibility === 'hidden';
  return (
    <StatusPill label={t(`visibility.${visibility}`)} tone={isInReview ? 'warning' : 'danger'} />
  );
}
