import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import type { Room } from '../hooks/useRoom';

const BAR_HEIGHTS = [4, 7, 10, 13];
const LEVELS = {
  good: { barCount: 4, color: colors.success },
  fair: { barCount: 3, color: colors.warning },
  poor: { barCount: 1, color: colors.danger },
  audioOnly: { barCount: 1, color: colors.danger },
  connecting: { barCount: 0, color: colors.track },
  reconnecting: { barCount: 0, color: colors.track },
};

function getLevel({ status, quality, isVideoSuspended }: Room): keyof typeof LEVELS {
  if (status === 'reconnecting') return 'reconnecting';
  return isVideoSuspended ? 'audioOnly' : (quality ?? 'connecting');
}

/** The quality of this device's connection, for use over video. */
export function ConnectionPill({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const level = getLevel(room);
  const { barCount, color } = LEVELS[level];
  return (
    <HStack style={styles.pill}>
      <HStack aria-hidden gap={2} align="flex-end">
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              { height, backgroundColor: index < barCount ? color : colors.track },
            ]}
          />
        ))}
      </HStack>
      <AppText variant="caption" maxFontSizeMultiplier={1.4}>
        {t(`quality.${level}`)}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 28,
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  bar: { width: 3, borderRadius: 1.5 },
});
