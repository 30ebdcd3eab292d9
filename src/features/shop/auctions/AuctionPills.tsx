import { useTranslation } from 'react-i18next';
import { StatusPill, type PillTone } from '@/components/ui/Pill';
import type { AuctionPhase } from './useAuctions';

const PHASE_TONES: Record<AuctionPhase, PillTone> = {
  live: 'live',
  paused: 'warning',
  closing: 'neutral',
  awaiting_payment: 'neutral',
  sold: 'success',
  unsold: 'neutral',
  withdrawn: 'neutral',
};

export function PhasePill({ phase, isOverImage }: { phase: AuctionPhase; isOverImage?: boolean }) {
  const { t } = useTranslation('auctions');
  const tone = isOverImage && phase !== 'live' ? 'overlay' : PHASE_TONES[phase];
  return <StatusPill label={t(`phase.${phase}`)} tone={tone} />;
}

export function StandingPill({ isHighest }: { isHighest: boolean }) {
  const { t } = useTranslation('auctions');
  return (
    <StatusPill
      label={t(isHighest ? 'highest' : 'outbid')}
      tone={isHighest ? 'success' : 'danger'}
    />
  );
}
