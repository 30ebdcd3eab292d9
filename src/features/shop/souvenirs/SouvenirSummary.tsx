import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MediaAsset, Souvenir } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/Notice';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Section } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { radii } from '@/constants/theme';
import { MediaGallery } from '@/features/media/components/MediaGallery';
import { SouvenirStatusPill } from './SouvenirStatusPill';

export function SouvenirSummary({ souvenir }: { souvenir: Souvenir }) {
  const { t } = useTranslation('souvenirs');
  const [cover] = souvenir.media;
  return (
    <Card style={styles.card}>
      <HStack gap={16}>
        <RemoteImage url={cover?.mediumUrl} blurhash={cover?.blurhash} style={styles.image} />
        <VStack gap={8} isFlexible>
          <HStack>
            <SouvenirStatusPill souvenir={souvenir} />
          </HStack>
          <AppText role="heading" variant="title2">
            {souvenir.title}
          </AppText>
          <HStack gap={6}>
            <Avatar user={souvenir.star} size={20} />
            <AppText variant="caption" color="textSecondary">
              {t('forStar', { name: souvenir.star.displayName })}
            </AppText>
          </HStack>
        </VStack>
      </HStack>
    </Card>
  );
}

/** What the fan wrote and photographed. */
export function SouvenirDescription({ souvenir: { description, media } }: { souvenir: Souvenir }) {
  const { t } = useTranslation('souvenirs');
  const hasStatus = (...statuses: MediaAsset['status'][]) =>
    media.some(({ status }) => statuses.includes(status));
  return (
    <Section title={t('theItem')}>
      <AppText color="textSecondary">{description}</AppText>
      <MediaGallery assets={media.filter(({ status }) => status !== 'rejected')} />
      {hasStatus('processing', 'pending_review') && (
        <IconText icon={Hourglass} tone="warning" text={t('photosInReview')} />
      )}
      {hasStatus('rejected') && <IconText icon={EyeOff} tone="danger" text={t('photoRejected')} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, borderRadius: radii.extraLarge },
  image: { width: '42%', aspectRatio: 1, borderRadius: radii.large },
});
