import { View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function VStack({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function HStack({
  gap = 8,
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }) {
  return (
    <VStack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wraps && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
