import { router, useLocalSearchParams } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Auction, AuctionDetail, Bid } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { HStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { MediaGallery } from '@/features/media/components/MediaGallery';
import { playHaptic } from '@/lib/haptics';
import { useAddressChoice } from '../addresses/useAddresses';
import { ListingActions } from '../components/ListingActions';
import { StarLink } from '../components/StarLine';
import { PhasePill } from './AuctionPills';
import { AuctionPolicy } from './AuctionPolicy';
import { BidBar } from './BidBar';
import { BiddingCard } from './BiddingCard';
import { BidList } from './BidList';
import { OfferBar, OfferCard } from './OpenOffer';
import { useAuctionPhase, type AuctionPhase } from './useAuctions';
import { useLiveAuction } from './useLiveAuction';

const MAX_HERO_HEIGHT = 386;
/** The price, the highest bid and the bid controls, which must fit below the hero. */
const BIDDING_AREA_HEIGHT = 390;

function OutcomeNotice({ auction, phase }: { auction: AuctionDetail; phase: AuctionPhase }) {
  const { t } = useTranslation('auctions');
  const offer = auction.ownOffer;
  if (phase === 'live' || offer?.status === 'open') return null;
  if (offer?.status === 'paid') {
    const link = (
      <TextLink label={t('viewOrder')} onPress={() => router.push(`/orders/${offer.purchaseId}`)} />
    );
    return <Notice icon={Trophy} tone="success" title={t('outcome.own')} trailing={link} />;
  }
  const isInLine = phase === 'awaiting_payment' && auction.ownHighestBidCents !== null && !offer;
  const inLineMessage = isInLine ? t('outcome.inLine') : undefined;
  return (
    <Notice
      icon={phase === 'paused' ? Hourglass : Gavel}
      title={t(`outcome.${phase}`)}
      message={offer ? t(`outcome.offer.${offer.status}`) : inLineMessage}
    />
  );
}

function useOutbidHaptic({ ownHighestBidCents, currentBidCents }: Auction): void {
  const isOutbid = ownHighestBidCents !== null && ownHighestBidCents !== currentBidCents;
  const wasOutbid = useRef(isOutbid);
  useEffect(() => {
    if (isOutbid && !wasOutbid.current) playHaptic('warning');
    wasOutbid.current = isOutbid;
  }, [isOutbid]);
}

interface AuctionViewProps {
  auction: AuctionDetail;
  bids: Bid[];
  onRefresh: () => Promise<unknown>;
}

function AuctionView({ auction, bids, onRefresh }: AuctionViewProps) {
  const { t } = useTranslation('auctions');
  const phase = useAuctionPhase(auction);
  const addressChoice = useAddressChoice();
  const openOffer = auction.ownOffer?.status === 'open' ? auction.ownOffer : null;
  const heroHeight = Math.min(MAX_HERO_HEIGHT, useWindowDimensions().height - BIDDING_AREA_HEIGHT);
  const [cover] = auction.media;
  const offerBar = openOffer && <OfferBar offer={openOffer} addressId={addressChoice.addressId} />;
  useOutbidHaptic(auction);
  return (
    <Screen
      title={auction.title}
      gap={14}
      onRefresh={onRefresh}
      headerRight={
        <ListingActions
          listing={auction}
          targetType="auction"
          path={`/auctions/${auction.id}`}
          variant="overlay"
        />
      }
      hero={
        <Hero
          imageUrl={cover?.mediumUrl}
          blurhash={cover?.blurhash}
          height={heroHeight}
          title={auction.title}
        >
          <HStack justify="space-between">
            <StarLink star={auction.star} />
            <PhasePill phase={phase} />
          </HStack>
        </Hero>
      }
      footer={phase === 'live' ? <BidBar auction={auction} /> : offerBar}
    >
      {openOffer && <OfferCard offer={openOffer} addressChoice={addressChoice} />}
      <BiddingCard auction={auction} phase={phase} />
      <OutcomeNotice auction={auction} phase={phase} />
      <BidList auction={auction} bids={bids} />
      <Section title={t('about')}>
        {auction.description !== '' && (
          <AppText color="textSecondary">{auction.description}</AppText>
        )}
        <MediaGallery assets={auction.media} />
      </Section>
      <Section title={t('policy.title')}>
        <AuctionPolicy />
      </Section>
    </Screen>
  );
}

function LiveAuction({ auctionId }: { auctionId: string }) {
  const { query, bids } = useLiveAuction(auctionId);
  return (
    <QueryScreen query={query}>
      {(auction) => <AuctionView auction={auction} bids={bids} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

export function AuctionScreen() {
  const { auctionId } = useLocalSearchParams<{ auctionId: string }>();
  return <LiveAuction key={auctionId} auctionId={auctionId} />;
}
