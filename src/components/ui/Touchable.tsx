import { useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it shrinks while pressed, or fades under reduced motion. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const animateTo = (toValue: number) =>
    Animated.timing(progress, {
      toValue,
      duration: durations.press,
      useNativeDriver: true,
    }).start();
  const interpolateTo = (value: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [1, value] });
  const pressedStyle = isMotionReduced
    ? { opacity: interpolateTo(0.7) }
    : { transform: [{ scale: interpolateTo(0.97) }] };

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      style={[pressedStyle, style]}
      {...props}
    />
  );
}
