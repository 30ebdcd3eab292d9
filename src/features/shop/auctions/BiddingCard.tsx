import TimerReset from 'lucide-react-native/icons/timer-reset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Auction } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Stack';
import { colors, tones } from '@/constants/theme';
import { getServerTime } from '@/lib/serverTime';
import { useHasPassed } from '@/lib/useServerTime';
import { AuctionPrice } from './AuctionPrice';
import type { AuctionPhase } from './useAuctions';

const URGENT_MS = 5 * 60_000;
const FLASH_MS = 1500;

/** True for a moment each time `extensionCount` grows. */
function useExtensionFlash(extensionCount: number): boolean {
  const [flash, setFlash] = useState({ extensionCount, endsAt: 0 });
  if (flash.extensionCount !== extensionCount) {
    setFlash({ extensionCount, endsAt: getServerTime() + FLASH_MS });
  }
  return !useHasPassed(flash.endsAt);
}

export function BiddingCard({ auction, phase }: { auction: Auction; phase: AuctionPhase }) {
  const { t } = useTranslation('auctions');
  const isUrgent = useHasPassed(new Date(auction.endsAt).getTime() - URGENT_MS);
  const isFlashing = useExtensionFlash(auction.extensionCount);
  const restingColor = isUrgent ? 'danger' : 'textPrimary';
  return (
    <Card gap={0} style={styles.card}>
      <View style={styles.price}>
        <AuctionPrice
          auction={auction}
          phase={phase}
          variant="numberLarge"
          timerColor={isFlashing ? 'warning' : restingColor}
        />
      </View>
      {phase === 'live' && auction.extensionCount > 0 && (
        <HStack aria-live="polite" style={styles.extension}>
          <TimerReset size={16} color={colors.warning} />
          <AppText variant="captionStrong" color="warning">
            {t('extended', { count: auction.extensionCount })}
          </AppText>
        </HStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  price: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 8 },
  extension: { paddingHorizontal: 14, paddingVertical: 9, backgroundColor: tones.warning.tint },
});
