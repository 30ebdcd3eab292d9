import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** A row of footlights along the bottom edge of its parent, behind the parent's later children. */
export function LightStrip({
  lightCount = 7,
  height = 44,
}: {
  lightCount?: number;
  height?: number;
}) {
  const gradientId = `light${useId().replace(/\W/g, '')}`;
  const positions = Array.from(
    { length: lightCount },
    (_, index) => `${((index + 0.5) / lightCount) * 100}%`,
  );
  return (
    <View aria-hidden style={[styles.strip, { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.warning} stopOpacity={0.6} />
            <Stop offset={0.3} stopColor={colors.accent} stopOpacity={0.26} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {positions.map((position) => (
          <G key={position}>
            <Ellipse
              cx={position}
              cy={height}
              rx={height * 0.6}
              ry={height}
              fill={`url(#${gradientId})`}
            />
            <Circle cx={position} cy={height} r={4} fill={colors.textPrimary} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
