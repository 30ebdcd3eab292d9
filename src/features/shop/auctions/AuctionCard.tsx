import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Auction } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { radii } from '@/constants/theme';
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
    <Card gap={0} style={styles.card} onPress={() => router.push(`/auctions/${auction.id}`)}>
      <HStack justify="space-between" align="flex-start" style={styles.cover}>
        <RemoteImage
          url={cover?.mediumUrl}
          blurhash={cover?.blurhash}
          style={StyleSheet.absoluteFill}
        />
        <PhasePill phase={phase} isOverImage />
        <StatusPill
          label={t('bidCount', { count: auction.bidCount })}
          icon={Gavel}
          tone="overlay"
        />
      </HStack>
      <VStack gap={10} style={styles.details}>
        <VStack gap={4}>
          <AppText variant="title2" numberOfLines={2}>
            {auction.title}
          </AppText>
          <HStack justify="space-between">
            <StarLine star={auction.star} />
            {phase === 'live' && ownHighestBidCents !== null && (
              <StandingPill isHighest={ownHighestBidCents === currentBidCents} />
            )}
          </HStack>
        </VStack>
        <Divider />
        <AuctionPrice auction={auction} phase={phase} variant="numberMedium" timerColor="warning" />
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: radii.extraLarge },
  cover: { aspectRatio: 1.35, padding: 14 },
  details: { padding: 14 },
});
