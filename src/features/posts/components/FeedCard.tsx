import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Activity, FeedItem, PaidPost } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { PricePill, StatusPill } from '@/components/ui/Pill';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, fonts, radii } from '@/constants/theme';
import { formatRelativeTime } from '@/lib/format';
import { ActivityActions } from './ActivityActions';
import { MediaBadge } from './MediaBadge';
import { PostCardFrame } from './PostCardFrame';

export function LockMark({ size }: { size: number }) {
  return (
    <View style={[styles.lock, { width: size, height: size }]}>
      <Lock size={size * 0.42} color={colors.textPrimary} />
    </View>
  );
}

function ActivityCard({ activity }: { activity: Activity }) {
  const { t } = useTranslation('posts');
  const [cover] = activity.media;
  return (
    <PostCardFrame
      post={activity}
      subtitle={formatRelativeTime(activity.publishedAt)}
      image={cover && { url: cover.mediumUrl, blurhash: cover.blurhash }}
      footer={<ActivityActions activity={activity} />}
    >
      <HStack align="flex-end">
        <AppText
          variant={cover ? 'body' : 'title3'}
          numberOfLines={cover ? 3 : 8}
          isFlexible
          style={cover && styles.caption}
        >
          {activity.text === '' ? t('openPost') : activity.text}
        </AppText>
        <MediaBadge media={activity.media} />
      </HStack>
    </PostCardFrame>
  );
}

function PaidPostCard({ post }: { post: PaidPost }) {
  const { t } = useTranslation('posts');
  const subtitle = `${t('paidPost')} · ${t('photoCount', { count: post.previewUrls.length })}`;
  const cover = post.images?.[0];
  return (
    <PostCardFrame
      post={post}
      subtitle={subtitle}
      image={{ url: cover?.mediumUrl ?? post.previewUrls[0] ?? '' }}
    >
      {cover ? (
        <HStack style={styles.unlocked}>
          <AppText variant="title3" isFlexible>
            {post.title}
          </AppText>
          <StatusPill label={t('unlocked')} icon={LockOpen} tone="success" />
        </HStack>
      ) : (
        <VStack gap={10} align="center" style={styles.locked}>
          <LockMark size={48} />
          <AppText variant="title2" align="center">
            {post.title}
          </AppText>
          <PricePill label={t('unlock', { amountCents: post.priceCents })} />
        </VStack>
      )}
    </PostCardFrame>
  );
}

export const FeedCard = memo(function FeedCard({ item }: { item: FeedItem }) {
  return item.type === 'activity' ? <ActivityCard activity={item} /> : <PaidPostCard post={item} />;
});

const styles = StyleSheet.create({
  lock: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  caption: { fontFamily: fonts.medium, fontSize: 16 },
  locked: { paddingBottom: 36 },
  unlocked: { paddingBottom: 14 },
});
