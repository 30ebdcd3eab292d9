import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { HostedEvent } from '@/api/generated/api.schemas';
import { Notice } from '@/components/ui/Notice';
import { useEventRole } from '../hooks/useEventMenu';

/** Says that the event was cancelled, is not listed yet, or is booked. */
export function EventNotice({ event }: { event: HostedEvent }) {
  const { t } = useTranslation('events');
  const role = useEventRole(event);
  if (event.cancellationCause) {
    const message = t(`notice.cancelled.${event.cancellationCause}`);
    return (
      <Notice icon={CalendarX} tone="danger" title={t('status.cancelled')} message={message} />
    );
  }
  if (event.status === 'ended') return null;
  if (role === 'host' && event.visibility === 'rejected') {
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        title={t('notice.rejected')}
        message={t('notice.rejectedMessage')}
      />
    );
  }
  if (role === 'host' && event.visibility !== 'visible') {
    return (
      <Notice
        icon={Hourglass}
        tone="warning"
        title={t('notice.inReview')}
        message={t('notice.inReviewMessage')}
      />
    );
  }
  if (!event.hasSeat) return null;
  const message = event.roomOpensAt
    ? t('notice.roomOpens', { time: event.roomOpensAt })
    : t('notice.ticketReady');
  return <Notice icon={CircleCheck} tone="success" title={t('notice.booked')} message={message} />;
}
