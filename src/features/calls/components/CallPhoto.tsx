import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { resolveUrl } from '@/api/client';
import type { MediaAsset } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { useServices } from '@/services/ServicesContext';

const PHOTO_FILE = { fileName: 'footlight-call.jpg', mimeType: 'image/jpeg' };

export function CallPhoto({ photo }: { photo: MediaAsset }) {
  const { t } = useTranslation('calls');
  return (
    <VStack gap={16} align="center">
      <RemoteImage
        url={photo.url}
        blurhash={photo.blurhash}
        alt={t('summary.photoAlt')}
        style={[styles.photo, { aspectRatio: photo.width / photo.height }]}
      />
      <HStack>
        <CircleCheck size={14} color={colors.success} />
        <AppText variant="caption" color="textTertiary">
          {t('summary.photoConsent')}
        </AppText>
      </HStack>
    </VStack>
  );
}

/** The system's share sheet also saves to the gallery, without a photo library permission. */
export function SharePhotoButton({ photo }: { photo: MediaAsset }) {
  const { t } = useTranslation('calls');
  const { files } = useServices();
  const sharing = useAction(() => files.shareRemoteFile(resolveUrl(photo.url), PHOTO_FILE));
  return (
    <Button
      label={t('summary.sharePhoto')}
      icon={Share}
      isFlexible
      isLoading={sharing.isPending}
      onPress={() => sharing.run()}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '88%',
    marginTop: 4,
    borderRadius: radii.large,
    transform: [{ rotate: '-2deg' }],
  },
});
