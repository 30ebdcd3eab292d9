import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '@/constants/theme';

/** `progress` is from 0 to 1. */
export function ProgressBar({
  progress,
  label,
  tone = 'accent',
}: {
  progress: number;
  label: string;
  tone?: Tone;
}) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
