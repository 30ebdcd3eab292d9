import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaAsset } from '@/api/generated/api.schemas';
import { VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { MediaPager, MediaThumbnails } from './MediaPager';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** A rounded pager in the shape of its first file, with thumbnails below it. */
export function MediaGallery({ assets }: { assets: MediaAsset[] }) {
  const [index, setIndex] = useState(0);
  const [firstAsset] = assets;
  if (!firstAsset) return null;
  const naturalRatio = firstAsset.height > 0 ? firstAsset.width / firstAsset.height : 4 / 3;
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, naturalRatio));
  return (
    <VStack gap={8}>
      <MediaPager
        assets={assets}
        index={index}
        onIndexChange={setIndex}
        style={[styles.pager, { aspectRatio }]}
      />
      <MediaThumbnails assets={assets} index={index} onIndexChange={setIndex} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  pager: { borderRadius: radii.large, backgroundColor: colors.card },
});
