import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { CallBooking, UserSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { FactColumns } from '@/components/ui/Facts';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { formatMoney, formatTime, formatWeekday } from '@/lib/format';
import { getZoneCity } from '../callTimes';
import { BookingStatusPill } from './BookingStatusPill';

const CARD_PADDING = 16;
const NOTCH_SIZE = 20;

function Perforation() {
  return (
    <HStack aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <VStack isFlexible>
        <Svg width="100%" height={2}>
          <Line x2="100%" y1={1} y2={1} stroke={colors.borderStrong} strokeDasharray="4 4" />
        </Svg>
      </VStack>
      <View style={styles.notch} />
    </HStack>
  );
}

interface BookingTicketProps {
  booking: CallBooking;
  /** The other participant. */
  partner: UserSummary;
}

export function BookingTicket({ booking, partner }: BookingTicketProps) {
  const { t } = useTranslation('calls');
  return (
    <Card gap={6} style={styles.ticket}>
      <HStack gap={16}>
        {partner.portraitUrl ? (
          <RemoteImage url={partner.portraitUrl} style={styles.portrait} />
        ) : (
          <Avatar user={partner} size={88} />
        )}
        <VStack gap={8} align="flex-start" isFlexible>
          <BookingStatusPill booking={booking} />
          <AppText role="heading" variant="title2">
            {t('booking.heading', { count: booking.lengthMin, name: partner.displayName })}
          </AppText>
        </VStack>
      </HStack>
      <Perforation />
      <FactColumns
        facts={[
          { label: t('booking.date'), value: formatWeekday(booking.startAt) },
          { label: t('booking.time', { city: getZoneCity() }), value: formatTime(booking.startAt) },
          { label: t('booking.paid'), value: formatMoney(booking.priceCents) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { padding: CARD_PADDING, borderRadius: radii.extraLarge },
  portrait: { width: 104, height: 124, borderRadius: radii.large },
  perforation: { marginHorizontal: -CARD_PADDING - NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.canvas,
  },
});
