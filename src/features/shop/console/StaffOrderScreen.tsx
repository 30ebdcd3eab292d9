import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deliverShipment, getStaffShipment } from '@/api/generated/addresses';
import type { Shipment } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { HStack } from '@/components/ui/Stack';
import { Byline } from '@/components/ui/UserName';
import { formatDateTime, formatMoney } from '@/lib/format';
import { confirmAction } from '@/stores/dialogStore';
import { AddressCard } from '../addresses/AddressCard';
import { ShipmentLines } from '../shipments/ShipmentLines';
import { ShipmentTimeline } from '../shipments/ShipmentTimeline';
import { shopKeys } from '../shopKeys';
import { RefundForm, TrackingForm } from './ShipmentForms';

type SheetName = 'tracking' | 'refund';

function OrderBar({ shipment, onOpen }: { shipment: Shipment; onOpen: (name: SheetName) => void }) {
  const { t } = useTranslation('shipments');
  const delivery = useAction(() => deliverShipment(shipment.id), { invalidates: [shopKeys.all] });
  const confirmDelivery = () =>
    confirmAction(
      {
        title: t('console.delivery.title'),
        message: t('console.delivery.message'),
        confirmLabel: t('console.delivery.confirm'),
      },
      delivery.run,
    );
  return (
    <ActionBar>
      <Button
        label={t('console.refund')}
        variant="danger"
        isFlexible={shipment.status === 'delivered'}
        onPress={() => onOpen('refund')}
      />
      {shipment.status === 'paid' && (
        <Button
          label={t('console.ship')}
          icon={Truck}
          isFlexible
          onPress={() => onOpen('tracking')}
        />
      )}
      {shipment.status === 'shipped' && (
        <Button
          label={t('console.delivery.action')}
          isFlexible
          isLoading={delivery.isPending}
          onPress={confirmDelivery}
        />
      )}
    </ActionBar>
  );
}

function OrderDetails({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation(['shipments', 'common']);
  const [sheetName, setSheetName] = useState<SheetName>();
  const closeSheet = () => setSheetName(undefined);
  const isOpen = shipment.status !== 'cancelled' && shipment.status !== 'unpaid';
  const trackingAction = {
    label: t('console.editTracking'),
    onPress: () => setSheetName('tracking'),
  };
  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={t('console.orderTitle')}
      footer={isOpen && <OrderBar shipment={shipment} onOpen={setSheetName} />}
    >
      <HStack justify="space-between">
        <Byline user={shipment.buyer} subtitle={formatDateTime(shipment.createdAt)} />
        <AppText variant="numberMedium">{formatMoney(shipment.totalCents)}</AppText>
      </HStack>
      <ShipmentLines shipment={shipment} />
      {shipment.address && <AddressCard address={shipment.address} />}
      <Section
        title={t('progress')}
        action={shipment.status === 'shipped' ? trackingAction : undefined}
      >
        <ShipmentTimeline shipment={shipment} />
      </Section>
      <Sheet
        isOpen={sheetName === 'tracking'}
        onClose={closeSheet}
        title={t('console.trackingTitle')}
      >
        <TrackingForm shipment={shipment} onDone={closeSheet} />
      </Sheet>
      <Sheet isOpen={sheetName === 'refund'} onClose={closeSheet} title={t('console.refundTitle')}>
        <RefundForm shipment={shipment} onDone={closeSheet} />
      </Sheet>
    </Screen>
  );
}

export function StaffOrderScreen() {
  const { shipmentId } = useLocalSearchParams<{ shipmentId: string }>();
  const query = useQuery({
    queryKey: shopKeys.console('order', shipmentId),
    queryFn: () => getStaffShipment(shipmentId),
  });
  return (
    <QueryScreen query={query}>{(shipment) => <OrderDetails shipment={shipment} />}</QueryScreen>
  );
}
