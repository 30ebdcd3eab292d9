import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Purchase, PurchaseStatus } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { radii, type Tone } from '@/constants/theme';
import { formatDateTime, formatDay, formatMoney } from '@/lib/format';
import { usePurchaseText } from './usePurchaseText';

const STATUS_TONES: Record<PurchaseStatus, Tone> = {
  pending_payment: 'warning',
  paid: 'success',
  shipped: 'success',
  delivered: 'success',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export function PurchaseSummary({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('orders');
  const { title, kindLabel, statusLabel } = usePurchaseText(purchase);

  function getSubtitle() {
    if (purchase.status === 'pending_payment') return kindLabel;
    if (purchase.status !== 'paid' || purchase.dueAt === null) return formatDay(purchase.createdAt);
    return purchase.productKind === 'greeting'
      ? t('due', { dueAt: purchase.dueAt })
      : formatDateTime(purchase.dueAt);
  }

  return (
    <HStack gap={12}>
      <RemoteImage url={purchase.imageUrl} style={styles.image} />
      <VStack gap={6} isFlexible>
        <HStack align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
            {title}
          </AppText>
          <AppText variant="number">{formatMoney(purchase.amountCents)}</AppText>
        </HStack>
        <HStack justify="space-between" wraps>
          <AppText variant="caption" color="textTertiary">
            {getSubtitle()}
          </AppText>
          <StatusPill label={statusLabel} tone={STATUS_TONES[purchase.status]} />
        </HStack>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  image: { width: 56, height: 56, borderRadius: radii.medium },
});
