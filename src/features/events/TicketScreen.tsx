import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import TicketX from 'lucide-react-native/icons/ticket-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Meetup } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FactColumns } from '@/components/ui/Facts';
import { IconText, Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii, withAlpha } from '@/constants/theme';
import { navigateBack } from '@/lib/navigation';
import { useAccount } from '@/stores/authStore';
import { useEventFacts } from './components/EventDetail';
import { FeatureRow } from './components/FeatureRow';
import { useMeetup } from './hooks/useEvents';

const NOTCH_SIZE = 24;

function TicketStub({ meetup, code }: { meetup: Meetup; code: string }) {
  const { t } = useTranslation('events');
  const { displayName } = useAccount();
  return (
    <View style={styles.stub}>
      <VStack gap={4} style={styles.part}>
        <AppText variant="label" color="onAccent" align="center">
          {t('ticket.admitOne', { name: meetup.star.displayName })}
        </AppText>
        <AppText role="heading" variant="title2" color="onAccent" align="center">
          {meetup.title}
        </AppText>
      </VStack>
      <HStack aria-hidden style={styles.perforation}>
        <View style={styles.notch} />
        {Array.from({ length: 18 }, (_, index) => (
          <View key={index} style={styles.dash} />
        ))}
        <View style={styles.notch} />
      </HStack>
      <VStack gap={4} align="center" style={styles.part}>
        <View role="img" aria-label={t('ticket.qrCode')} style={styles.qrCode}>
          <QRCode
            value={code}
            size={196}
            color={colors.black}
            backgroundColor={colors.textPrimary}
          />
        </View>
        <AppText variant="numberLarge" color="onAccent" selectable>
          {code}
        </AppText>
        <AppText color="onAccent">{displayName}</AppText>
      </VStack>
    </View>
  );
}

function TicketContent({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation(['events', 'common']);
  const facts = useEventFacts(meetup);
  const { ticket, venue } = meetup;
  if (!ticket || !venue) {
    const action = { label: t('common:goBack'), onPress: navigateBack };
    return (
      <EmptyState
        icon={TicketX}
        title={t('ticket.none')}
        message={t('ticket.noneMessage')}
        action={action}
      />
    );
  }
  return (
    <>
      {ticket.checkedInAt && (
        <Notice
          icon={CircleCheck}
          tone="success"
          title={t('checkIn.at', { time: ticket.checkedInAt })}
          message={t('ticket.enjoy')}
        />
      )}
      <TicketStub meetup={meetup} code={ticket.code} />
      <Card>
        <FactColumns facts={facts} />
        <Divider />
        <FeatureRow icon={MapPin} title={venue.name} text={venue.address} />
      </Card>
      <IconText icon={WifiOff} text={t('ticket.worksOffline')} />
    </>
  );
}

export function TicketScreen() {
  const { t } = useTranslation('events');
  const { meetupId } = useLocalSearchParams<{ meetupId: string }>();
  return (
    <QueryScreen query={useMeetup(meetupId)} title={t('ticket.title')}>
      {(meetup) => (
        <Screen title={t('ticket.title')} glow="warning">
          <TicketContent meetup={meetup} />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  stub: {
    paddingVertical: 8,
    borderRadius: radii.extraLarge,
    backgroundColor: colors.textPrimary,
    overflow: 'hidden',
  },
  part: { paddingHorizontal: 20, paddingVertical: 10 },
  perforation: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.canvas,
  },
  dash: { flex: 1, height: 1.5, backgroundColor: withAlpha(colors.onAccent, 0.25) },
  qrCode: { paddingBottom: 14 },
});
