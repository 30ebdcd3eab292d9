import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Stack';
import { colors, radii, sizes } from '@/constants/theme';
import type { Room } from '@/features/rooms/hooks/useRoom';

const BAR_HEIGHTS = [6, 12, 18, 14, 20, 12, 16, 10, 8, 6];
const RANGE_DECIBELS = 50;
const MIN_LABEL_SCREEN_WIDTH = 360;

/** Loudness is perceived logarithmically. */
const toLoudness = (level: number) => Math.max(0, 1 + (20 * Math.log10(level)) / RANGE_DECIBELS);

export function MicrophoneMeter({ room: { onMicrophoneLevel, localMedia } }: { room: Room }) {
  const { t } = useTranslation('liveCalls');
  const { width, fontScale } = useWindowDimensions();
  const [level, setLevel] = useState(0);
  useEffect(() => onMicrophoneLevel(setLevel), [onMicrophoneLevel]);
  const percent = localMedia.microphone.isOn ? Math.round(toLoudness(level) * 100) : 0;

  return (
    <HStack
      role="meter"
      aria-label={t('lobby.microphoneLevel')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
    >
      {width / fontScale >= MIN_LABEL_SCREEN_WIDTH && (
        <AppText variant="caption" numberOfLines={1}>
          {t('lobby.microphoneLevel')}
        </AppText>
      )}
      <HStack gap={2}>
        {BAR_HEIGHTS.map((height, index) => {
          const isLit = (index / BAR_HEIGHTS.length) * 100 < percent;
          const backgroundColor = isLit ? colors.success : colors.borderStrong;
          return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
        })}
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  bar: { width: 3, borderRadius: 1.5 },
});
