import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { CallBookingDetail } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText, Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { BookingActionBar, BookingMenuButton } from './components/BookingActions';
import { BookingTicket } from './components/BookingTicket';
import { CallNoteForm } from './components/CallNoteForm';
import { ExcludedTopics } from './components/CallRules';
import { CancellationTerms } from './components/CancellationTerms';
import { useBooking } from './hooks/useCalls';

function FanPreparation({ booking }: { booking: CallBookingDetail }) {
  const { t } = useTranslation('calls');
  const name = getFirstName(booking.star.displayName);
  return (
    <>
      <CallNoteForm booking={booking} />
      <Notice
        icon={ShieldCheck}
        tone="success"
        title={t('booking.promiseTitle')}
        message={t('booking.promise', { name, amountCents: booking.priceCents })}
      />
      <VStack gap={10}>
        <ExcludedTopics topics={booking.excludedTopics} />
        <IconText icon={Bell} text={t('booking.lobbyHint')} />
        <CancellationTerms slot={booking} />
      </VStack>
    </>
  );
}

function SavedNote({ booking }: { booking: CallBookingDetail }) {
  const { t } = useTranslation('calls');
  return (
    <Section title={t('note.savedTitle')}>
      <Card gap={6}>
        {booking.namePronunciation !== '' && (
          <AppText variant="bodyStrong" color="warning">
            {t('note.pronounced', { pronunciation: booking.namePronunciation })}
          </AppText>
        )}
        <AppText color={booking.note ? 'textPrimary' : 'textTertiary'}>
          {booking.note || t('note.empty')}
        </AppText>
      </Card>
    </Section>
  );
}

function CancellationNotice({ booking, isFan }: { booking: CallBookingDetail; isFan: boolean }) {
  const { t } = useTranslation('calls');
  const refund = booking.refundMethod ?? 'none';
  return (
    <>
      <Notice
        icon={CalendarX}
        title={t('booking.cancelledTitle')}
        message={isFan ? t(`refund.${refund}`, { amountCents: booking.priceCents }) : undefined}
      />
      {isFan && (
        <Button
          label={t('booking.rebook')}
          variant="secondary"
          onPress={() => router.push(`/stars/${booking.star.id}/book-call`)}
        />
      )}
    </>
  );
}

function BookingBody({ booking, isFan }: { booking: CallBookingDetail; isFan: boolean }) {
  if (booking.cancelledAt) return <CancellationNotice booking={booking} isFan={isFan} />;
  if (isFan && booking.status === 'booked') return <FanPreparation booking={booking} />;
  return <SavedNote booking={booking} />;
}

export function BookingScreen() {
  const { t } = useTranslation('calls');
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const account = useAccount();
  const query = useBooking(slotId);
  return (
    <QueryScreen query={query} title={t('booking.title')}>
      {(booking) => {
        const isFan = booking.star.id !== account.id;
        const partner = isFan ? booking.star : (booking.fan ?? booking.star);
        return (
          <Screen
            title={t('booking.title')}
            glow="accent"
            headerRight={<BookingMenuButton booking={booking} partner={partner} />}
            footer={
              booking.cancelledAt ? undefined : (
                <BookingActionBar booking={booking} partner={partner} />
              )
            }
            onRefresh={query.refetch}
          >
            <BookingTicket booking={booking} partner={partner} />
            <BookingBody booking={booking} isFan={isFan} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
