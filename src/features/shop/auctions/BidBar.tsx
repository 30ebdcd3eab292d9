import Ban from 'lucide-react-native/icons/ban';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AuctionDetail } from '@/api/generated/api.schemas';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { HStack, VStack } from '@/components/ui/Stack';
import { useAccount } from '@/stores/authStore';
import { AuctionPolicy } from './AuctionPolicy';
import { BidAmountInput } from './BidAmountInput';
import { useBidForm } from './useBidForm';

function BidForm({ auction }: { auction: AuctionDetail }) {
  const { t } = useTranslation('auctions');
  const isOnline = useIsOnline();
  const { pendingBid, errorMessage, ...form } = useBidForm(auction);
  const { isPolicyAccepted, minimumBidCents, ownHighestBidCents, currentBidCents } = auction;
  const isHighest = ownHighestBidCents !== null && ownHighestBidCents === currentBidCents;
  const caption = (
    <AppText
      role={errorMessage ? 'alert' : undefined}
      variant="caption"
      align="center"
      color={errorMessage ? 'danger' : 'textTertiary'}
    >
      {errorMessage ?? t(isHighest ? 'highestHint' : 'bidHint', { minimumBidCents })}
    </AppText>
  );
  return (
    <ActionBar header={caption}>
      <HStack wraps isFlexible>
        <BidAmountInput {...form.inputProps} />
        <Button
          label={t('placeBid')}
          icon={Gavel}
          isDisabled={!isOnline}
          onPress={form.reviewBid}
          style={styles.button}
        />
      </HStack>
      <Sheet
        isOpen={pendingBid !== null}
        onClose={form.discardBid}
        title={isPolicyAccepted ? t('confirm.title', { ...pendingBid }) : t('policy.title')}
        subtitle={auction.title}
      >
        {isPolicyAccepted ? (
          <AppText color="textSecondary">{t('confirm.message')}</AppText>
        ) : (
          <AuctionPolicy />
        )}
        {pendingBid && (
          <Button
            label={t(isPolicyAccepted ? 'confirm.action' : 'policy.accept', {
              amountCents: pendingBid.amountCents,
            })}
            icon={Gavel}
            isDisabled={!isOnline}
            isLoading={form.isSending}
            onPress={() => form.sendBid(pendingBid)}
          />
        )}
      </Sheet>
    </ActionBar>
  );
}

/** The bid controls of a live auction, or the reason why this viewer cannot bid. */
export function BidBar({ auction }: { auction: AuctionDetail }) {
  const { t } = useTranslation('auctions');
  const account = useAccount();
  const suspendedUntil = auction.biddingSuspendedUntil;
  const reason = [
    account.id === auction.star.id && t('ownAuction'),
    !account.isAdult && t('adultsOnly'),
    suspendedUntil && t('errors.bidding_suspended', { suspendedUntil }),
  ].find(Boolean);
  if (!reason) return <BidForm auction={auction} />;
  return (
    <ActionBar>
      <VStack isFlexible>
        <IconText icon={Ban} text={reason} />
      </VStack>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
