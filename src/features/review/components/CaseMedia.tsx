import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MediaAsset } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { MediaGallery } from '@/features/media/components/MediaGallery';

/** Until it is revealed, only the image that the server blurred is downloaded. */
export function CaseMedia({ assets }: { assets: MediaAsset[] }) {
  const { t } = useTranslation('review');
  const [isRevealed, setIsRevealed] = useState(false);
  const [firstAsset] = assets;
  if (!firstAsset) return null;
  if (isRevealed) {
    return (
      <VStack gap={8}>
        <MediaGallery assets={assets} />
        <Button
          label={t('media.blur')}
          icon={EyeOff}
          variant="secondary"
          isCompact
          onPress={() => setIsRevealed(false)}
        />
      </VStack>
    );
  }
  return (
    <View style={styles.frame}>
      <RemoteImage url={firstAsset.blurredUrl} style={StyleSheet.absoluteFill} />
      <Button
        label={t('media.reveal', { count: assets.length })}
        icon={Eye}
        variant="secondary"
        isCompact
        style={styles.button}
        onPress={() => setIsRevealed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 190,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.large,
  },
  button: { backgroundColor: colors.overlay },
});
