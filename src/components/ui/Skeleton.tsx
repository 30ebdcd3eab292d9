import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, durations, radii } from '@/constants/theme';

interface SkeletonProps {
  /** One block per entry, of that height. */
  heights?: number[];
  columnCount?: number;
}

export function Skeleton({ heights = [180, 72, 72], columnCount = 1 }: SkeletonProps) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: durations.skeleton / 2,
        useNativeDriver: true,
      });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.rows, { opacity }]}
    >
      {heights.map((height, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={[styles.block, { height }]}>
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </View>
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 12 },
  row: { flexDirection: 'row', gap: 12 },
  block: {
    flex: 1,
    padding: 16,
    gap: 10,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.large,
    backgroundColor: colors.card,
  },
  line: { width: '35%', height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
  longLine: { width: '65%' },
});
