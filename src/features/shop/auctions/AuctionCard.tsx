import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Auction } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { CoverCard } from '@/components/ui/CoverCard';
import { StatusPill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import { StarLine } from '../components/StarLine';
import { PhasePill, StandingPill } from './AuctionPills';
import { AuctionPrice } from './AuctionPrice';
import { useAuctionPhase } from './useAuctions';

export function AuctionCard({ auction }: { auction: Auction }) {
  const { t } = useTranslation('auctions');
  const phase = useAuctionPhase(auction);
  const [cover] = auction.media;
  const { ownHighestBidCents, currentBidCents } = auction;
  return (
    <CoverCard
      imageUrl={cover?.mediumUrl}
      blurhash={cover?.blurhash}
      height={320}
      isFeatured
      onPress={() => router.push(`/auctions/${auction.id}`)}
      header={
        <>
          <PhasePill phase={phase} isOverImage />
          <StatusPill
            label={t('bidCount', { count: auction.bidCount })}
            icon={Gavel}
            tone="overlay"
          />
        </>
      }
    >
      <AppText variant="title2" numberOfLines={2}>
        {auction.title}
      </AppText>
      <HStack justify="space-between" style={styles.byline}>
        <StarLine star={auction.star} />
        {phase === 'live' && ownHighestBidCents !== null && (
          <StandingPill isHighest={ownHighestBidCents === currentBidCents} />
        )}
      </HStack>
      <AuctionPrice auction={auction} phase={phase} variant="numberMedium" timerColor="warning" />
    </CoverCard>
  );
}

const styles = StyleSheet.create({ byline: { marginBottom: 6 } });
