import CreditCard from 'lucide-react-native/icons/credit-card';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SouvenirDetail, SouvenirEvent, SouvenirStatus } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { radii } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { Timeline, TimelineNote, type TimelineStep } from '../components/Timeline';

const SIGNING_PATH = [
  { status: 'requested', icon: CreditCard },
  { status: 'picked_up', icon: Truck },
  { status: 'inspected', icon: SearchCheck },
  { status: 'at_star', icon: Package },
  { status: 'signed', icon: PenLine },
  { status: 'out_for_delivery', icon: Undo2 },
  { status: 'delivered', icon: PackageCheck },
] as const;

function listRemainingSteps({ status, events, isRejected }: SouvenirDetail) {
  if (status === 'cancelled') return [];
  const path = isRejected ? SIGNING_PATH.slice(-2) : SIGNING_PATH;
  return path.filter((step) => !events.some((event) => event.status === step.status));
}

function EventDetails({ event, isFailure }: { event: SouvenirEvent; isFailure: boolean }) {
  const { t } = useTranslation('souvenirs');
  return (
    <>
      {event.note !== null && (
        <TimelineNote
          label={t('noteFrom', { name: event.staffName })}
          text={event.note}
          tone={isFailure ? 'danger' : 'neutral'}
        />
      )}
      {event.photo && (
        <RemoteImage url={event.photo.mediumUrl} alt={t('stepPhoto')} style={styles.photo} />
      )}
    </>
  );
}

export function SouvenirTimeline({ souvenir }: { souvenir: SouvenirDetail }) {
  const { t } = useTranslation(['souvenirs', 'shipments']);
  const { address, carrier, trackingNumber } = souvenir;
  const name = getFirstName(souvenir.star.displayName);
  const subtitles: Partial<Record<SouvenirStatus, string>> = {
    requested: t('photoCount', { count: souvenir.media.length }),
    picked_up: address ? t('pickedUpFrom', { line: address.line }) : undefined,
    inspected: t('checkedByTeam'),
    out_for_delivery: carrier
      ? t('shipments:tracking', { carrier, trackingNumber })
      : t('sameAddress'),
  };
  const describeStep = (status: SouvenirStatus) => ({
    title: t(`steps.${status}`, { name }),
    subtitle: subtitles[status],
  });

  const pastSteps = souvenir.events.map((event): TimelineStep => {
    const isFailure = event.status === 'rejected' || event.status === 'cancelled';
    const details = <EventDetails event={event} isFailure={isFailure} />;
    return { ...describeStep(event.status), time: event.createdAt, isFailure, details };
  });
  const remainingSteps = listRemainingSteps(souvenir).map(({ status, icon }) => ({
    ...describeStep(status),
    icon,
  }));
  return (
    <VStack gap={10}>
      <HStack>
        <AppText role="heading" variant="title3" isFlexible>
          {t('journey')}
        </AppText>
        <AppText variant="numberSmall" color="textTertiary" selectable>
          {souvenir.reference}
        </AppText>
      </HStack>
      <Timeline steps={[...pastSteps, ...remainingSteps]} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  photo: { marginTop: 6, aspectRatio: 4 / 3, borderRadius: radii.large },
});
