import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { MediaAsset } from '@/api/generated/api.schemas';
import { HorizontalScroll } from '@/components/ui/Chip';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { VideoPlayer } from './VideoPlayer';
import { ZoomableImage } from './ZoomableImage';

interface PagerProps {
  assets: MediaAsset[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Swipes between photos and videos; a photo zooms by pinch or double tap. `style` sets its size. */
export function MediaPager({
  assets,
  index,
  onIndexChange,
  style,
}: PagerProps & { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('media');
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const scrolledIndex = useRef(0);

  useEffect(() => {
    if (index !== scrolledIndex.current)
      scrollView.current?.scrollTo({ x: index * size.width, animated: false });
  }, [index, size.width]);

  function handleScroll(offsetX: number) {
    scrolledIndex.current = Math.round(offsetX / size.width);
    if (scrolledIndex.current !== index) onIndexChange(scrolledIndex.current);
  }

  function renderPage(asset: MediaAsset, pageIndex: number) {
    if (asset.status === 'processing') return <StatusPill label={t('processing')} tone="warning" />;
    if (asset.kind === 'video') {
      // The key stops a video when its page is left.
      return (
        <VideoPlayer
          key={String(pageIndex === index)}
          url={asset.url}
          posterUrl={asset.mediumUrl}
          aspectRatio={size.width / size.height}
          style={styles.video}
        />
      );
    }
    return (
      <ZoomableImage
        {...size}
        asset={asset}
        label={t('photoOf', { number: pageIndex + 1, total: assets.length })}
        isZoomed={isZoomed}
        onZoomChange={setIsZoomed}
      />
    );
  }

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && (
        <ScrollView
          ref={scrollView}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
          style={StyleSheet.absoluteFill}
        >
          {assets.map((asset, pageIndex) => (
            <View key={asset.id} style={[size, styles.page]}>
              {Math.abs(pageIndex - index) <= 1 && renderPage(asset, pageIndex)}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

/** Selects the page of a `MediaPager`. Renders nothing for a single file. */
export function MediaThumbnails({ assets, index, onIndexChange }: PagerProps) {
  const { t } = useTranslation('media');
  if (assets.length < 2) return null;
  return (
    <HorizontalScroll gap={6}>
      {assets.map((asset, assetIndex) => (
        <Touchable
          key={asset.id}
          role="radio"
          aria-checked={assetIndex === index}
          aria-label={t('showFile', { number: assetIndex + 1 })}
          onPress={() => onIndexChange(assetIndex)}
          style={[styles.thumbnail, assetIndex === index && styles.selectedThumbnail]}
        >
          <RemoteImage
            url={asset.smallUrl}
            blurhash={asset.blurhash}
            style={StyleSheet.absoluteFill}
          />
        </Touchable>
      ))}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  video: { borderRadius: 0 },
  thumbnail: {
    width: 54,
    height: 54,
    overflow: 'hidden',
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedThumbnail: { borderColor: colors.accent },
});
