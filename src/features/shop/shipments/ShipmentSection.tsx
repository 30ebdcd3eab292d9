import { useTranslation } from 'react-i18next';
import { setShipmentAddress } from '@/api/generated/addresses';
import type { Purchase, Shipment } from '@/api/generated/api.schemas';
import { cancelMarketOrder } from '@/api/generated/marketplace';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { purchaseKeys } from '@/features/payments/hooks/purchaseKeys';
import { confirmAction } from '@/stores/dialogStore';
import { AddressCard } from '../addresses/AddressCard';
import { AddressRow } from '../addresses/AddressRow';
import { shopKeys } from '../shopKeys';
import { ShipmentLines } from './ShipmentLines';
import { ShipmentTimeline } from './ShipmentTimeline';
import { useShipment } from './useShipment';

function DeliveryAddress({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation('addresses');
  const change = useAction((addressId: string) => setShipmentAddress(shipment.id, { addressId }), {
    invalidates: [shopKeys.all],
    successMessage: t('changed'),
  });
  if (shipment.status !== 'unpaid' && shipment.status !== 'paid') {
    return shipment.address && <AddressCard address={shipment.address} />;
  }
  return (
    <ListGroup>
      <AddressRow
        address={shipment.address}
        prompt={t('deliveryPrompt')}
        isMissing
        onSelect={change.run}
      />
    </ListGroup>
  );
}

function CancelButton({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation('shipments');
  const cancellation = useAction(() => cancelMarketOrder(shipment.id), {
    invalidates: [shopKeys.all, purchaseKeys.all],
    successMessage: t('cancellation.done'),
  });
  const confirmCancellation = () =>
    confirmAction(
      {
        title: t('cancellation.title'),
        message:
          shipment.status === 'paid'
            ? t('cancellation.refund', { amountCents: shipment.totalCents })
            : t('cancellation.unpaid'),
        confirmLabel: t('cancellation.confirm'),
        cancelLabel: t('cancellation.keep'),
        isDestructive: true,
      },
      cancellation.run,
    );
  return (
    <Button
      label={t('cancellation.action')}
      variant="danger"
      isCompact
      isLoading={cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}

/** The goods of a marketplace or auction purchase, on the order's page. */
export function ShipmentSection({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('shipments');
  return (
    <QueryView query={useShipment(purchase.itemId)} skeleton={{ heights: [160, 120] }}>
      {(shipment) => (
        <>
          <Section title={t('progress')}>
            <ShipmentTimeline shipment={shipment} />
          </Section>
          <DeliveryAddress shipment={shipment} />
          <ShipmentLines shipment={shipment} />
          {shipment.productKind === 'market' && ['unpaid', 'paid'].includes(shipment.status) && (
            <CancelButton shipment={shipment} />
          )}
        </>
      )}
    </QueryView>
  );
}
