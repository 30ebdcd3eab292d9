import { useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CallBookingDetail, CallRecord } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/Facts';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatDateTime, formatDuration, getFirstName } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { useAccount } from '@/stores/authStore';
import { reportCall } from './components/BookingActions';
import { CallPhoto, SharePhotoButton } from './components/CallPhoto';
import { CallRatingCard } from './components/CallRatingCard';
import { useBooking, useCallRecord } from './hooks/useCalls';

interface SummaryProps {
  booking: CallBookingDetail;
  record: CallRecord;
}

function CallRecordCard({ booking, record }: SummaryProps) {
  const { t } = useTranslation('calls');
  return (
    <Card>
      <HStack justify="center" gap={12} style={styles.participants}>
        <Avatar user={booking.star} size={96} />
        {booking.fan && <Avatar user={booking.fan} size={96} />}
      </HStack>
      <Divider />
      <FactRow label={t('booking.date')} value={formatDateTime(booking.startAt)} />
      <FactRow
        label={t('summary.connected')}
        value={t('summary.connectedValue', {
          connected: formatDuration(record.connectedSeconds * 1000),
          length: formatDuration(record.lengthSeconds * 1000),
        })}
      />
    </Card>
  );
}

function CallSummary({ booking, record }: SummaryProps) {
  const { t } = useTranslation(['calls', 'common']);
  const isFan = useAccount().id !== booking.star.id;
  const partner = isFan ? booking.star : (booking.fan ?? booking.star);
  const outcome = record.outcome ?? 'pending';
  const side = isFan ? 'fan' : 'star';
  const name = getFirstName(partner.displayName);
  const isRateable = !booking.cancelledAt && ['done', 'refunded'].includes(booking.status);

  return (
    <Screen
      backButton="close"
      glow={outcome === 'completed' ? 'accent' : undefined}
      headerRight={
        <IconButton
          icon={Flag}
          label={t('common:report')}
          onPress={() => reportCall({ booking, partner })}
        />
      }
      footer={
        <ActionBar>
          <Button
            label={t('common:done')}
            variant={record.photo ? 'secondary' : 'primary'}
            isFlexible={!record.photo}
            onPress={navigateBack}
          />
          {record.photo && <SharePhotoButton photo={record.photo} />}
        </ActionBar>
      }
    >
      <VStack gap={4} align="center">
        <AppText variant="label" color="warning" align="center">
          {t(outcome === 'completed' ? 'summary.complete' : 'summary.eyebrow', {
            duration: formatDuration(record.connectedSeconds * 1000),
          })}
        </AppText>
        <AppText role="heading" variant="title1" align="center">
          {t(`summary.outcomes.${outcome}.title`)}
        </AppText>
        {outcome !== 'completed' && (
          <AppText color="textSecondary" align="center">
            {t(`summary.outcomes.${outcome}.${side}`, { name })}
          </AppText>
        )}
      </VStack>
      {record.photo ? (
        <CallPhoto photo={record.photo} />
      ) : (
        <CallRecordCard booking={booking} record={record} />
      )}
      {record.isPhotoPending && (
        <Notice
          icon={Hourglass}
          tone="warning"
          title={t('summary.photoPendingTitle')}
          message={t('summary.photoPending')}
        />
      )}
      {booking.refundMethod && (
        <Notice
          icon={ShieldCheck}
          tone="success"
          title={t('statuses.refunded')}
          message={t(`refund.${booking.refundMethod}`, { amountCents: booking.priceCents })}
        />
      )}
      {isRateable && record.connectedSeconds > 0 && (
        <CallRatingCard booking={booking} isFan={isFan} />
      )}
    </Screen>
  );
}

export function CallSummaryScreen() {
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const bookingQuery = useBooking(slotId);
  const recordQuery = useCallRecord(slotId);
  return (
    <QueryScreen query={bookingQuery} backButton="close">
      {(booking) => (
        <QueryScreen query={recordQuery} backButton="close">
          {(record) => <CallSummary booking={booking} record={record} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ participants: { paddingVertical: 12 } });
