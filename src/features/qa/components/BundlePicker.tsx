import MessageCircle from 'lucide-react-native/icons/message-circle';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QaCatalog, QaOffer } from '@/api/generated/api.schemas';
import { useIsOnline } from '@/api/useIsOnline';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconText } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { VStack } from '@/components/ui/Stack';
import { RefundTerms } from '@/features/payments/components/RefundTerms';
import { formatMoney, getFirstName } from '@/lib/format';

export const toPurchaseItem = (offer: QaOffer) =>
  ({ productKind: 'qa', itemId: offer.id, expectedAmountCents: offer.priceCents }) as const;

interface BundlePickerProps {
  catalog: QaCatalog;
  isBuying: boolean;
  onBuy: (offer: QaOffer) => void;
}

export function BundlePicker({ catalog: { star, offers }, isBuying, onBuy }: BundlePickerProps) {
  const { t } = useTranslation('qa');
  const isOnline = useIsOnline();
  const [offerId, setOfferId] = useState<string>();
  const selectedOffer = offers.find(({ id }) => id === offerId) ?? offers[0];
  const name = getFirstName(star.displayName);
  if (!selectedOffer) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={t('bundles.emptyTitle')}
        message={t('bundles.emptyMessage', { name })}
      />
    );
  }
  return (
    <VStack gap={12}>
      <VStack gap={8}>
        {offers.map((offer) => (
          <OptionRow
            key={offer.id}
            label={t('questionCount', { count: offer.questionCount })}
            isSelected={offer === selectedOffer}
            trailing={<AppText variant="number">{formatMoney(offer.priceCents)}</AppText>}
            onPress={() => setOfferId(offer.id)}
          />
        ))}
      </VStack>
      <IconText icon={Undo} text={t('bundles.terms', { name })} />
      <RefundTerms />
      <Button
        label={t('bundles.buy', {
          count: selectedOffer.questionCount,
          priceCents: selectedOffer.priceCents,
        })}
        isDisabled={!isOnline}
        isLoading={isBuying}
        onPress={() => onBuy(selectedOffer)}
      />
    </VStack>
  );
}
