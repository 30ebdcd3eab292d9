import { router, useLocalSearchParams } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import type { Purchase, Refund } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/Facts';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { usePurchaseDetail } from '@/features/payments/hooks/usePurchaseHistory';
import { ShipmentSection } from '@/features/shop/sections';
import { formatDateTime, formatMoney } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { PayNowRow } from './PayNowRow';
import { PurchaseSummary } from './PurchaseSummary';
import { isParcel, usePurchaseText } from './usePurchaseText';

function RefundNotice({ refund }: { refund: NonNullable<Refund> }) {
  const { t } = useTranslation('orders');
  const state =
    refund.method === 'credit' ? 'credit' : refund.completedAt === null ? 'pending' : 'completed';
  return (
    <Notice
      icon={Undo}
      tone="success"
      title={t(`refund.${state}`, { amountCents: refund.amountCents })}
      message={t(`refund.reasons.${refund.reason}`)}
    />
  );
}

function Receipt({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('orders');
  const { kindLabel } = usePurchaseText(purchase);
  const times = [
    { label: t('receipt.ordered'), time: purchase.createdAt },
    { label: t('receipt.paid'), time: purchase.paidAt },
    {
      label: t(isParcel(purchase) ? 'statuses.delivered' : 'completed'),
      time: purchase.status === 'delivered' ? purchase.deliveredAt : null,
    },
    { label: t('statuses.refunded'), time: purchase.refund?.completedAt },
  ];
  return (
    <Section title={t('receipt.title')}>
      <Card gap={10}>
        <FactRow label={t('receipt.number')} value={purchase.id.slice(0, 8).toUpperCase()} />
        <FactRow label={t('receipt.kind')} value={kindLabel} />
        {!isParcel(purchase) && !!purchase.seller?.displayName && (
          <FactRow label={t('receipt.star')} value={purchase.seller.displayName} />
        )}
        <FactRow label={t('receipt.method')} value={t(`providers.${purchase.provider}`)} />
        {times.map(
          ({ label, time }) =>
            time && <FactRow key={label} label={label} value={formatDateTime(time)} />,
        )}
        <Divider />
        <HStack>
          <AppText variant="title3" isFlexible>
            {t('receipt.total')}
          </AppText>
          <AppText variant="numberMedium">
            {formatMoney(purchase.amountCents, { showsCents: true })}
          </AppText>
        </HStack>
      </Card>
    </Section>
  );
}

function OrderDetail({
  purchase,
  onRefresh,
}: {
  purchase: Purchase;
  onRefresh: () => Promise<unknown>;
}) {
  const { t } = useTranslation('orders');
  const canOpenItem = useAccount().accountStatus === 'active' && !isParcel(purchase);
  const footer = canOpenItem && (
    <ActionBar>
      <Button
        label={t(`open.${purchase.productKind}`)}
        variant={purchase.status === 'pending_payment' ? 'secondary' : 'primary'}
        isFlexible
        onPress={() => router.push(purchase.path)}
      />
    </ActionBar>
  );
  return (
    <Screen title={t('order')} footer={footer} onRefresh={onRefresh}>
      <Card>
        <PurchaseSummary purchase={purchase} />
        {purchase.status === 'pending_payment' && (
          <>
            <Divider />
            <PayNowRow purchase={purchase} />
          </>
        )}
      </Card>
      {purchase.refund && <RefundNotice refund={purchase.refund} />}
      {isParcel(purchase) && <ShipmentSection purchase={purchase} />}
      <Receipt purchase={purchase} />
    </Screen>
  );
}

export function OrderScreen() {
  const { t } = useTranslation('orders');
  const { purchaseId } = useLocalSearchParams<{ purchaseId: string }>();
  const query = usePurchaseDetail(purchaseId);
  return (
    <QueryScreen query={query} title={t('order')} skeleton={{ heights: [84, 260] }}>
      {(purchase) => <OrderDetail purchase={purchase} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
