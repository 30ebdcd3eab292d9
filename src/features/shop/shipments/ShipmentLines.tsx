import { useTranslation } from 'react-i18next';
import type { Shipment } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/Facts';
import { formatMoney } from '@/lib/format';
import { ProductRow } from '../components/ProductRow';

export function ShipmentLines({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation(['shipments', 'shop']);
  return (
    <Card>
      {shipment.lines.map((line) => (
        <ProductRow
          key={line.listingId}
          imageUrl={line.imageUrl}
          title={line.title}
          subtitle={t('lineSubtitle', { name: line.star.displayName, quantity: line.quantity })}
          trailing={
            <AppText variant="number">
              {formatMoney(line.unitPriceCents * line.quantity, { showsCents: true })}
            </AppText>
          }
        />
      ))}
      <Divider />
      <FactRow
        label={t('shop:delivery')}
        value={
          shipment.deliveryFeeCents > 0
            ? formatMoney(shipment.deliveryFeeCents, { showsCents: true })
            : t('included')
        }
      />
    </Card>
  );
}
