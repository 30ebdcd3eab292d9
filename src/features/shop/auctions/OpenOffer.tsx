import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { setShipmentAddress } from '@/api/generated/addresses';
import type { AuctionDetail } from '@/api/generated/api.schemas';
import { declineAuctionOffer } from '@/api/generated/auctions';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Countdown } from '@/components/ui/Countdown';
import { IconTile, ListGroup } from '@/components/ui/ListRow';
import { HStack } from '@/components/ui/Stack';
import { RefundTerms } from '@/features/payments/components/RefundTerms';
import { purchaseKeys } from '@/features/payments/hooks/purchaseKeys';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { useHasPassed } from '@/lib/useServerTime';
import { confirmAction } from '@/stores/dialogStore';
import { AddressRow } from '../addresses/AddressRow';
import { useAddressChoice } from '../addresses/useAddresses';
import { PayButton } from '../components/PayButton';
import { shopKeys } from '../shopKeys';

interface OfferProps {
  offer: NonNullable<AuctionDetail['ownOffer']>;
}

type AddressChoice = ReturnType<typeof useAddressChoice>;

export function OfferCard({ offer, addressChoice }: OfferProps & { addressChoice: AddressChoice }) {
  const { t } = useTranslation(['auctions', 'addresses']);
  const kind = offer.isWinningBid ? 'won' : 'second';
  return (
    <>
      <Card tone="warning" gap={8}>
        <HStack gap={12}>
          <IconTile icon={Trophy} tone="warning" />
          <AppText variant="title3" isFlexible>
            {t(`offer.${kind}.title`)}
          </AppText>
        </HStack>
        <AppText color="textSecondary">
          {t(`offer.${kind}.message`, { amountCents: offer.amountCents })}
        </AppText>
        <HStack>
          <AppText variant="caption" color="textSecondary">
            {t('offer.payWithin')}
          </AppText>
          <Countdown deadline={offer.expiresAt} color="warning" />
        </HStack>
      </Card>
      <ListGroup>
        <AddressRow {...addressChoice} prompt={t('addresses:deliveryPrompt')} isMissing />
      </ListGroup>
      <RefundTerms paymentMethod="card" />
    </>
  );
}

export function OfferBar({ offer, addressId }: OfferProps & { addressId: string | undefined }) {
  const { t } = useTranslation('auctions');
  const isOverdue = useHasPassed(offer.expiresAt);
  const payment = usePurchase(
    async () => {
      if (addressId) await setShipmentAddress(offer.id, { addressId });
      return { productKind: 'auction', itemId: offer.id, expectedAmountCents: offer.amountCents };
    },
    {
      successMessage: t('offer.paid'),
      onGranted: ({ purchaseId }) => router.push(`/orders/${purchaseId}`),
    },
  );
  const refusal = useAction(() => declineAuctionOffer(offer.id), {
    invalidates: [shopKeys.all, purchaseKeys.all],
  });
  const confirmRefusal = () =>
    confirmAction(
      {
        title: t('offer.decline.title'),
        message: t('offer.decline.message'),
        confirmLabel: t('offer.decline.confirm'),
        isDestructive: true,
      },
      refusal.run,
    );
  return (
    <ActionBar>
      {!offer.isWinningBid && (
        <Button
          label={t('offer.decline.action')}
          variant="secondary"
          isLoading={refusal.isPending}
          onPress={confirmRefusal}
        />
      )}
      <PayButton
        amountCents={offer.amountCents}
        isDisabled={isOverdue}
        isLoading={payment.isPending}
        onPress={payment.run}
      />
    </ActionBar>
  );
}
