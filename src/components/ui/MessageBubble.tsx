import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { UserSummary } from '@/api/generated/api.schemas';
import { colors, radii, tones, withAlpha } from '@/constants/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { HStack, VStack } from './Stack';
import { UserName } from './UserName';

interface MessageBubbleProps {
  author: UserSummary;
  text: string;
  /** Beside the name, or below an own message: usually the time. */
  caption: string;
  isOwn: boolean;
  isHighlighted?: boolean;
  /** Inside the bubble, above the text, such as a quoted message. */
  header?: ReactNode;
  /** Below the bubble, such as reactions. */
  footer?: ReactNode;
  /** Opens the message's menu, on a tap or a long press. */
  onOpenMenu?: () => void;
}

export function MessageBubble({
  author,
  text,
  caption,
  isOwn,
  isHighlighted,
  header,
  footer,
  onOpenMenu,
}: MessageBubbleProps) {
  const captionText = (
    <AppText variant="footnote" color="textTertiary">
      {caption}
    </AppText>
  );
  const bubble = (
    <Pressable
      role={onOpenMenu && 'button'}
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={[
        styles.bubble,
        isOwn ? styles.own : [styles.other, isHighlighted && styles.highlighted],
      ]}
    >
      {header}
      <AppText color={isOwn ? 'onAccent' : 'textPrimary'}>{text}</AppText>
    </Pressable>
  );
  if (isOwn)
    return (
      <VStack gap={4} align="flex-end">
        {bubble}
        {footer}
        {captionText}
      </VStack>
    );

  return (
    <HStack align="flex-start">
      <View style={styles.avatar}>
        <Avatar user={author} size={32} />
      </View>
      <VStack gap={4} align="flex-start" isFlexible>
        <HStack gap={6} style={styles.byline}>
          <UserName
            user={author}
            variant="captionStrong"
            color={isHighlighted ? 'warning' : 'textSecondary'}
          />
          {captionText}
        </HStack>
        {bubble}
        {footer}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  avatar: { marginTop: 2 },
  byline: { maxWidth: '100%' },
  bubble: {
    maxWidth: '84%',
    minHeight: 44,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  own: { maxWidth: 272, backgroundColor: colors.textPrimary, borderBottomRightRadius: 4 },
  other: { backgroundColor: colors.chip, borderTopLeftRadius: 4 },
  highlighted: { backgroundColor: tones.warning.tint, borderColor: withAlpha(colors.warning, 0.4) },
});
