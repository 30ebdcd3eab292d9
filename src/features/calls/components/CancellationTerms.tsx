import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { IconText } from '@/components/ui/Notice';
import { useHasPassed } from '@/lib/useServerTime';
import { getRefundDeadline } from '../callTimes';

export function CancellationTerms({ slot }: { slot: { startAt: string } }) {
  const { t } = useTranslation('calls');
  const deadline = getRefundDeadline(slot);
  const text = useHasPassed(deadline) ? t('terms.noRefund') : t('terms.refundUntil', { deadline });
  return <IconText icon={CalendarX} text={text} />;
}
