import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { FeedItem } from '@/api/generated/api.schemas';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Byline } from '@/components/ui/UserName';
import { colors, radii, sizes, withAlpha } from '@/constants/theme';
import { getPostPath, usePostMenu } from '../hooks/usePostMenu';

const SCRIM_COLORS = [
  withAlpha(colors.black, 0.8),
  withAlpha(colors.black, 0.55),
  withAlpha(colors.black, 0),
  withAlpha(colors.black, 0),
  withAlpha(colors.black, 0.7),
  withAlpha(colors.black, 0.92),
] as const;

interface PostCardFrameProps {
  post: FeedItem;
  subtitle: string;
  image?: { url: string; blurhash?: string | null };
  /** Opens the post when tapped. */
  children: ReactNode;
  footer?: ReactNode;
}

/** A feed card: the byline and menu over the post's image, or on a plain card without one. */
export function PostCardFrame({ post, subtitle, image, children, footer }: PostCardFrameProps) {
  const { t } = useTranslation();
  const openMenu = usePostMenu(post);
  return (
    <View testID={`post-${post.id}`} style={[styles.card, image && styles.imageCard]}>
      {image && (
        <>
          <RemoteImage {...image} style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={SCRIM_COLORS}
            locations={[0, 0.16, 0.36, 0.48, 0.76, 1]}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <HStack justify="space-between" style={styles.header}>
        <Touchable onPress={() => router.push(`/stars/${post.star.id}`)} style={styles.byline}>
          <Byline user={post.star} subtitle={subtitle} avatarSize={34} />
        </Touchable>
        <IconButton icon={Ellipsis} label={t('more')} variant="plain" onPress={openMenu} />
      </HStack>
      <Pressable role="button" onPress={() => router.push(getPostPath(post))} style={styles.body}>
        {children}
      </Pressable>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  imageCard: { minHeight: 272 },
  header: { paddingLeft: 12, paddingRight: 4, paddingTop: 6 },
  byline: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  body: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    paddingTop: 8,
    justifyContent: 'flex-end',
  },
});
