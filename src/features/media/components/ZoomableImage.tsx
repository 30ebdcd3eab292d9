import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { MediaAsset } from '@/api/generated/api.schemas';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { colors, durations } from '@/constants/theme';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  asset: MediaAsset;
  label: string;
  width: number;
  height: number;
  /** While zoomed, a drag pans the image instead of turning the page. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomableImage({
  asset,
  label,
  width,
  height,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function settleZoom(nextScale: number) {
    scale.set(withTiming(nextScale));
    if (nextScale === 1) offset.set(withTiming({ x: 0, y: 0 }));
    onZoomChange(nextScale > 1);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scale.set((value) => clamp(value * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleZoom(scale.get() < 1.1 ? 1 : scale.get()));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => settleZoom(isZoomed ? 1 : DOUBLE_TAP_SCALE));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const overflow = (scale.get() - 1) / 2;
      const { x, y } = offset.get();
      offset.set({
        x: clamp(x + changeX, -width * overflow, width * overflow),
        y: clamp(y + changeY, -height * overflow, height * overflow),
      });
    });
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <Animated.View style={[{ width, height }, transform]}>
        <RemoteImage
          url={asset.url}
          alt={label}
          contentFit="contain"
          transition={durations.reveal}
          style={styles.image}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, backgroundColor: colors.transparent },
});
