import CreditCard from 'lucide-react-native/icons/credit-card';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import type { Shipment } from '@/api/generated/api.schemas';
import { Timeline, TimelineNote, type TimelineStep } from '../components/Timeline';

export function ShipmentTimeline({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation('shipments');
  const { carrier, trackingNumber, cancelledAt, cancellationNote } = shipment;
  const steps: TimelineStep[] = [
    { title: t('status.paid'), time: shipment.paidAt, icon: CreditCard },
    {
      title: t('status.shipped'),
      subtitle: carrier ? t('tracking', { carrier, trackingNumber }) : t('trackingToCome'),
      time: shipment.shippedAt,
      icon: Truck,
    },
    { title: t('status.delivered'), time: shipment.deliveredAt, icon: PackageCheck },
  ];
  if (!cancelledAt) return <Timeline steps={steps} />;

  const cancellation: TimelineStep = {
    title: t('status.cancelled'),
    time: cancelledAt,
    isFailure: true,
    details: cancellationNote && (
      <TimelineNote label={t('staffNote')} text={cancellationNote} tone="danger" />
    ),
  };
  return <Timeline steps={[...steps.filter((step) => step.time), cancellation]} />;
}
