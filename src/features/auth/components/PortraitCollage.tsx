import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { images } from '@/constants/images';
import { colors, radii, withAlpha } from '@/constants/theme';

const COLUMNS = [
  { offset: -20, portraits: [images.footballer, images.chef, images.comedian] },
  { offset: -110, portraits: [images.guitarist, images.singer, images.actor] },
  { offset: 10, portraits: [images.actress, images.cricketer, images.dj] },
];
const FADE_COLORS = [
  withAlpha(colors.canvas, 0.55),
  withAlpha(colors.canvas, 0),
  withAlpha(colors.canvas, 0),
  colors.canvas,
] as const;

/** Fills its parent with tilted portraits that fade into the canvas. */
export function PortraitCollage() {
  const width = useWindowDimensions().width * 0.42;
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.columns}>
        {COLUMNS.map(({ offset, portraits }) => (
          <View key={offset} style={[styles.column, { marginTop: offset }]}>
            {portraits.map((source, index) => (
              <Image
                key={index}
                source={source}
                alt=""
                style={[styles.portrait, { width, height: width * 1.27 }]}
              />
            ))}
          </View>
        ))}
      </View>
      <LinearGradient
        colors={FADE_COLORS}
        locations={[0, 0.2, 0.62, 0.97]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden', alignItems: 'center' },
  columns: { flexDirection: 'row', gap: 12, transform: [{ rotate: '-7deg' }] },
  column: { gap: 12 },
  portrait: { borderRadius: radii.extraLarge },
});
