import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CallBooking } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LightStrip } from '@/components/ui/LightStrip';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { radii } from '@/constants/theme';
import { formatDay, formatTime, getFirstName } from '@/lib/format';
import { getServerTime } from '@/lib/serverTime';
import { toCalendarDate } from '@/lib/timeZone';
import { useHasPassed } from '@/lib/useServerTime';
import { getLobbyOpenTime } from '../callTimes';
import { useUpcomingBooking } from '../hooks/useCalls';
import { StartCountdown } from './StartCountdown';

function BookingCard({ booking }: { booking: CallBooking }) {
  const { t } = useTranslation('calls');
  const { id, star, startAt } = booking;
  const isLobbyOpen = useHasPassed(getLobbyOpenTime(booking));
  const isToday = toCalendarDate(startAt) === toCalendarDate(getServerTime());
  const time = isToday ? formatTime(startAt) : `${formatDay(startAt)}, ${formatTime(startAt)}`;
  return (
    <Card tone="accent" style={styles.card}>
      <LightStrip height={28} />
      <HStack gap={12}>
        {star.avatarUrl ? (
          <RemoteImage url={star.avatarUrl} style={styles.portrait} />
        ) : (
          <Avatar user={star} size={72} />
        )}
        <VStack gap={2} isFlexible>
          <AppText variant="label" color="accent">
            {t('upcoming.eyebrow', { time })}
          </AppText>
          <AppText variant="title3">
            {t('upcoming.title', { name: getFirstName(star.displayName) })}
          </AppText>
          <HStack justify="space-between" wraps>
            <StartCountdown startAt={startAt} variant="numberMedium" />
            <Button
              label={t(isLobbyOpen ? 'joinLobby' : 'upcoming.open')}
              variant={isLobbyOpen ? 'primary' : 'secondary'}
              isCompact
              onPress={() => router.push(isLobbyOpen ? `/calls/${id}/room` : `/calls/${id}`)}
            />
          </HStack>
        </VStack>
      </HStack>
    </Card>
  );
}

export function UpcomingCallCard() {
  const booking = useUpcomingBooking();
  return booking ? <BookingCard booking={booking} /> : null;
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingBottom: 16, borderRadius: radii.extraLarge },
  portrait: { width: 76, height: 90, borderRadius: radii.medium },
});
