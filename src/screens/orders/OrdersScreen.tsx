import { router } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PurchaseFilter, type Purchase, type PurchaseStatus } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { usePurchases } from '@/features/payments/hooks/usePurchaseHistory';
import { PayNowRow } from './PayNowRow';
import { PurchaseSummary } from './PurchaseSummary';
import { isParcel } from './usePurchaseText';

/** The server lists purchases in this order of groups. */
const GROUPS_BY_STATUS: Record<PurchaseStatus, 'needsAction' | 'inProgress' | 'earlier'> = {
  pending_payment: 'needsAction',
  paid: 'inProgress',
  shipped: 'inProgress',
  delivered: 'earlier',
  cancelled: 'earlier',
  refunded: 'earlier',
};

const PARCEL_STEPS: PurchaseStatus[] = ['paid', 'shipped', 'delivered'];

function ParcelProgress({ status }: { status: PurchaseStatus }) {
  const { t } = useTranslation('orders');
  return (
    <HStack aria-hidden gap={4}>
      {PARCEL_STEPS.map((step, index) => (
        <VStack key={step} gap={4} isFlexible>
          <ProgressBar
            label={t(`statuses.${step}`)}
            tone="success"
            progress={index <= PARCEL_STEPS.indexOf(status) ? 1 : 0}
          />
          <AppText variant="footnote" color={step === status ? 'textPrimary' : 'textTertiary'}>
            {t(`statuses.${step}`)}
          </AppText>
        </VStack>
      ))}
    </HStack>
  );
}

function PurchaseCard({ purchase }: { purchase: Purchase }) {
  const group = GROUPS_BY_STATUS[purchase.status];
  return (
    <Card testID={`purchase-${purchase.id}`} style={{ padding: 12 }}>
      <Touchable onPress={() => router.push(`/orders/${purchase.id}`)}>
        <PurchaseSummary purchase={purchase} />
      </Touchable>
      {group === 'inProgress' && isParcel(purchase) && <ParcelProgress status={purchase.status} />}
      {group === 'needsAction' && (
        <>
          <Divider />
          <PayNowRow key={purchase.id} purchase={purchase} />
        </>
      )}
    </Card>
  );
}

export function OrdersScreen() {
  const { t } = useTranslation(['orders', 'common']);
  const [filter, setFilter] = useState<PurchaseFilter>();
  const query = usePurchases(filter);
  const options = [
    { value: undefined, label: t('common:all') },
    ...Object.values(PurchaseFilter).map((value) => ({ value, label: t(`filters.${value}`) })),
  ];

  function renderPurchase(purchase: Purchase, index: number) {
    const group = GROUPS_BY_STATUS[purchase.status];
    const previous = query.data?.[index - 1];
    return (
      <VStack gap={8}>
        {(!previous || GROUPS_BY_STATUS[previous.status] !== group) && (
          <VStack style={previous && { marginTop: 12 }}>
            <Section title={t(`groups.${group}`)} isMinor />
          </VStack>
        )}
        <PurchaseCard purchase={purchase} />
      </VStack>
    );
  }

  return (
    <Screen
      title={t('title')}
      isTitleLarge
      layout="fill"
      toolbar={<ChipGroup options={options} value={filter} onChange={setFilter} />}
    >
      <PagedList
        query={query}
        gap={8}
        skeleton={{ heights: [82, 82, 82, 82] }}
        renderItem={renderPurchase}
        empty={{
          icon: Receipt,
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: () => router.navigate('/discover') },
        }}
      />
    </Screen>
  );
}
