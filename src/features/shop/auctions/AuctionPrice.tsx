import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Auction } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Countdown } from '@/components/ui/Countdown';
import { HStack, VStack } from '@/components/ui/Stack';
import type { ColorName, TextVariant } from '@/constants/theme';
import { formatDay, formatMoney } from '@/lib/format';
import type { AuctionPhase } from './useAuctions';

function getPriceKind({ soldPriceCents, currentBidCents, status }: Auction) {
  if (soldPriceCents !== null) return 'sold';
  if (currentBidCents === null) return 'start';
  return status === 'active' ? 'current' : 'final';
}

export const getAuctionPriceCents = (auction: Auction) =>
  auction.soldPriceCents ?? auction.currentBidCents ?? auction.startPriceCents;

interface AuctionPriceProps {
  auction: Auction;
  phase: AuctionPhase;
  variant: TextVariant;
  timerColor?: ColorName;
}

/** The price at the left, and the countdown or the end date at the right. */
export function AuctionPrice({ auction, phase, variant, timerColor }: AuctionPriceProps) {
  const { t } = useTranslation('auctions');
  const isLive = phase === 'live';
  return (
    <HStack justify="space-between" align="flex-start" wraps>
      <VStack>
        <AppText variant="label" color="textSecondary">
          {t(`price.${getPriceKind(auction)}`)}
        </AppText>
        <AppText variant={variant} testID="auction-price">
          {formatMoney(getAuctionPriceCents(auction))}
        </AppText>
      </VStack>
      {phase !== 'paused' && phase !== 'withdrawn' && (
        <VStack align="flex-end" style={styles.time}>
          <AppText variant="label" color="textSecondary">
            {t(isLive ? 'endsIn' : 'endedOn')}
          </AppText>
          {isLive ? (
            <Countdown deadline={auction.endsAt} variant={variant} color={timerColor} />
          ) : (
            <AppText variant={variant} color="textSecondary">
              {formatDay(auction.endsAt)}
            </AppText>
          )}
        </VStack>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ time: { marginLeft: 'auto' } });
