import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { shipShipment } from '@/api/generated/addresses';
import type {
  Shipment,
  ShipmentCancellationInput,
  TrackingInput,
} from '@/api/generated/api.schemas';
import { refundAuctionSale } from '@/api/generated/auctions';
import { refundMarketOrder } from '@/api/generated/marketplace';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { createRequiredTextSchema } from '../components/requiredText';
import { shopKeys } from '../shopKeys';

interface ShipmentFormProps {
  shipment: Shipment;
  onDone: () => void;
}

export function TrackingForm({ shipment, onDone }: ShipmentFormProps) {
  const { t } = useTranslation('shipments');
  const form = useForm({
    resolver: zodResolver(
      z.object({ carrier: createRequiredTextSchema(), trackingNumber: createRequiredTextSchema() }),
    ),
    defaultValues: {
      carrier: shipment.carrier ?? '',
      trackingNumber: shipment.trackingNumber ?? '',
    },
  });
  const submission = useAction((values: TrackingInput) => shipShipment(shipment.id, values), {
    invalidates: [shopKeys.all],
    onSuccess: onDone,
    onError: (error) => markFormErrors(form, error),
  });
  return (
    <>
      <FormTextField control={form.control} name="carrier" label={t('carrier')} maxLength={40} />
      <FormTextField
        control={form.control}
        name="trackingNumber"
        label={t('trackingNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={60}
      />
      <Button
        label={t('console.saveTracking')}
        isLoading={submission.isPending}
        onPress={() => void form.handleSubmit(submission.run)()}
      />
    </>
  );
}

export function RefundForm({ shipment, onDone }: ShipmentFormProps) {
  const { t } = useTranslation('shipments');
  const form = useForm({
    resolver: zodResolver(z.object({ note: createRequiredTextSchema() })),
    defaultValues: { note: '' },
  });
  const refundOrder = shipment.productKind === 'market' ? refundMarketOrder : refundAuctionSale;
  const submission = useAction(
    (values: ShipmentCancellationInput) => refundOrder(shipment.id, values),
    {
      invalidates: [shopKeys.all],
      successMessage: t('console.refunded'),
      onSuccess: onDone,
      onError: (error) => markFormErrors(form, error),
    },
  );
  return (
    <>
      <FormTextField
        control={form.control}
        name="note"
        label={t('console.reason')}
        multiline
        maxLength={300}
      />
      <Button
        label={t('console.confirmRefund', { amountCents: shipment.totalCents })}
        variant="danger"
        isLoading={submission.isPending}
        onPress={() => void form.handleSubmit(submission.run)()}
      />
    </>
  );
}
