import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { HStack, VStack } from './Stack';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** A tinted block, such as a refund promise or a warning. */
export function Notice({ icon: Icon, title, message, tone = 'neutral', trailing }: NoticeProps) {
  const { color, tint } = tones[tone];
  return (
    <HStack gap={12} style={[styles.notice, { backgroundColor: tint }]}>
      <Icon size={sizes.icon} color={color} />
      <VStack gap={2} isFlexible>
        <AppText variant="bodyStrong" style={tone !== 'neutral' && { color }}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
      </VStack>
      {trailing}
    </HStack>
  );
}

/** One line of small print with an icon. */
export function IconText({
  icon: Icon,
  text,
  tone = 'neutral',
}: {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
}) {
  return (
    <HStack gap={10}>
      <Icon size={16} color={tones[tone].color} />
      <AppText variant="caption" color="textSecondary" isFlexible>
        {text}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: 60, paddingHorizontal: 16, paddingVertical: 10, borderRadius: radii.large },
});
