import { useQueryClient } from '@tanstack/react-query';
import Gavel from 'lucide-react-native/icons/gavel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Auction, Bid } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IconText } from '@/components/ui/Notice';
import { PagedSection } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { colors } from '@/constants/theme';
import { formatMoney, formatRelativeTime, getFirstName } from '@/lib/format';
import { useServerTime } from '@/lib/useServerTime';
import { useAccount } from '@/stores/authStore';
import { shopKeys } from '../shopKeys';
import { StandingPill } from './AuctionPills';
import { useBids } from './useAuctions';

const SHOWN_BID_COUNT = 4;
const AGE_REFRESH_MS = 30_000;

function BidRow({ bid, auction }: { bid: Bid; auction: Auction }) {
  const { t } = useTranslation('auctions');
  const isOwn = useAccount().id === bid.bidder?.id;
  useServerTime(AGE_REFRESH_MS);
  const otherName = bid.bidder ? getFirstName(bid.bidder.displayName) : t('anotherBidder');
  const isHighest = bid.amountCents === auction.currentBidCents;
  const isOwnHighest = bid.amountCents === auction.ownHighestBidCents;
  return (
    <HStack gap={12} style={styles.row}>
      <Avatar user={bid.bidder ?? { displayName: '?', avatarUrl: null }} size={32} />
      <HStack isFlexible wraps style={styles.name}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {isOwn ? t('you') : otherName}
        </AppText>
        {(isHighest || isOwnHighest) && <StandingPill isHighest={isHighest} />}
      </HStack>
      <VStack align="flex-end">
        <AppText variant="number">{formatMoney(bid.amountCents)}</AppText>
        <AppText variant="footnote" color="textTertiary">
          {formatRelativeTime(bid.createdAt)}
        </AppText>
      </VStack>
    </HStack>
  );
}

/** Mounted with its sheet, so that it starts from the present bids. */
function BidHistory({ auction }: { auction: Auction }) {
  return (
    <PagedSection
      query={useBids(auction.id)}
      gap={0}
      skeleton={{ heights: [48, 48, 48] }}
      renderItem={(bid) => <BidRow bid={bid} auction={auction} />}
      empty={<View />}
    />
  );
}

export function BidList({ auction, bids }: { auction: Auction; bids: Bid[] }) {
  const { t } = useTranslation('auctions');
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);

  function openHistory() {
    void queryClient.invalidateQueries({ queryKey: shopKeys.bids(auction.id) });
    setIsOpen(true);
  }

  if (auction.bidCount === 0) return <IconText icon={Gavel} text={t('noBids')} />;
  return (
    <View style={styles.list}>
      {bids.slice(0, SHOWN_BID_COUNT).map((bid) => (
        <BidRow key={bid.id} bid={bid} auction={auction} />
      ))}
      {auction.bidCount > SHOWN_BID_COUNT && (
        <HStack justify="center" style={styles.link}>
          <TextLink label={t('seeAllBids', { count: auction.bidCount })} onPress={openHistory} />
        </HStack>
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('bidCount', { count: auction.bidCount })}
      >
        <BidHistory auction={auction} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -6 },
  row: { minHeight: 50, paddingVertical: 6, borderBottomWidth: 1, borderColor: colors.border },
  name: { rowGap: 2 },
  link: { marginTop: 14 },
});
