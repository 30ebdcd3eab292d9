import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listStaffShipments } from '@/api/generated/addresses';
import { ShipmentQueue, type Shipment } from '@/api/generated/api.schemas';
import { usePagedQuery } from '@/api/usePagedQuery';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { formatMoney } from '@/lib/format';
import { ProductRow } from '../components/ProductRow';
import { shopKeys } from '../shopKeys';

function OrderCard({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation(['shipments', 'shop']);
  const { lines, buyer, address } = shipment;
  const count = lines.reduce((sum, line) => sum + line.quantity, 0);
  return (
    <Card onPress={() => router.push(`/console/orders/${shipment.id}`)}>
      <ProductRow
        imageUrl={lines[0]?.imageUrl}
        title={lines.map((line) => line.title).join(', ')}
        subtitle={[buyer.displayName, address?.city].filter(Boolean).join(' · ')}
        trailing={<AppText variant="number">{formatMoney(shipment.totalCents)}</AppText>}
      >
        <StatusPill
          label={
            shipment.productKind === 'auction'
              ? t('shop:panes.auction')
              : t('shop:itemCount', { count })
          }
        />
        <AppText variant="footnote" color="textTertiary">
          {t('console.paidOn', { paidAt: shipment.paidAt })}
        </AppText>
      </ProductRow>
    </Card>
  );
}

export function OrderQueueScreen() {
  const { t } = useTranslation(['shipments', 'common']);
  const [status, setStatus] = useState<ShipmentQueue>('paid');
  const options = Object.values(ShipmentQueue).map((value) => ({
    value,
    label: t(`console.queues.${value}`),
  }));
  const query = usePagedQuery(shopKeys.console('orders', status), (cursor) =>
    listStaffShipments({ status, cursor }),
  );
  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={t('console.title')}
      layout="fill"
      toolbar={<ChipGroup options={options} value={status} onChange={setStatus} />}
    >
      <PagedList
        query={query}
        skeleton={{ heights: [100, 100, 100] }}
        renderItem={(shipment) => <OrderCard shipment={shipment} />}
        empty={{
          icon: PackageCheck,
          title: t('console.emptyTitle'),
          message: t('console.emptyMessage'),
        }}
      />
    </Screen>
  );
}
