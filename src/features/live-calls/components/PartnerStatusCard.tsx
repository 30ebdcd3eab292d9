import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiveCall } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Countdown } from '@/components/ui/Countdown';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, tones } from '@/constants/theme';
import type { Room } from '@/features/rooms/hooks/useRoom';
import { getFirstName } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { useHasPassed } from '@/lib/useServerTime';

const STATUS_TONES = {
  connected: 'success',
  preparing: 'success',
  in_other_call: 'warning',
  absent: undefined,
} as const;

export function PartnerStatusCard({ call, room }: { call: LiveCall; room: Room }) {
  const { t } = useTranslation('liveCalls');
  const isLate = useHasPassed(call.startAt);
  const isPreparing = call.partnerStatus === 'absent' && room.publishers.length > 0;
  const status = isPreparing ? 'preparing' : call.partnerStatus;
  const tone = STATUS_TONES[status];
  const name = getFirstName(call.partner.displayName);

  useEffect(() => {
    if (status === 'connected') playHaptic('success');
  }, [status]);

  function getCaption() {
    if (status === 'absent' && isLate) return t(`partner.late.${call.side}`);
    if (status === 'connected' && isLate) return t('partner.waitingForYou');
    return t(`partner.${status}.caption`);
  }

  return (
    <Card tone={tone}>
      <HStack gap={12}>
        <View>
          <Avatar user={call.partner} size={48} />
          {tone && <View style={[styles.dot, { backgroundColor: tones[tone].color }]} />}
        </View>
        <VStack gap={2} isFlexible aria-live="polite">
          <AppText variant="title3">{t(`partner.${status}.title`, { name })}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getCaption()}
          </AppText>
        </VStack>
        <VStack align="flex-end">
          <AppText variant="label" color="textTertiary" maxFontSizeMultiplier={1.2}>
            {isLate ? t('partner.closesIn') : t('partner.startsIn')}
          </AppText>
          <Countdown
            deadline={isLate ? call.absenceDeadline : call.startAt}
            variant="numberMedium"
            color={isLate ? 'warning' : 'textPrimary'}
            maxFontSizeMultiplier={1.2}
            style={styles.countdown}
          />
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.card,
  },
  countdown: { fontSize: 26, lineHeight: 32 },
});
