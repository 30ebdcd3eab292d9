import { useTranslation } from 'react-i18next';
import type { GreetingOrder } from '@/api/generated/api.schemas';
import { StatusPill } from '@/components/ui/Pill';
import { useAccount } from '@/stores/authStore';

const STAGE_TONES = {
  draft: 'neutral',
  paid: 'warning',
  waiting: 'accent',
  inReview: 'warning',
  rejected: 'danger',
  delivered: 'success',
  declined: 'neutral',
  overdue: 'danger',
  refunded: 'neutral',
} as const;

/** The status, with `paid` split by the state of the video. A fan is not told of a rejection. */
export function getStage({ status, videoVisibility }: GreetingOrder, isStar: boolean) {
  if (status !== 'paid') return status;
  if (videoVisibility === 'pending') return 'inReview';
  if (!isStar) return 'paid';
  return videoVisibility === null ? 'waiting' : 'rejected';
}

export function GreetingStatusPill({ order }: { order: GreetingOrder }) {
  const { t } = useTranslation('greetings');
  const stage = getStage(order, useAccount().id === order.star.id);
  return <StatusPill label={t(`stages.${stage}`)} tone={STAGE_TONES[stage]} />;
}
