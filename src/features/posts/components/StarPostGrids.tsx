import { router } from 'expo-router';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Activity, PaidPost, UserSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { CoverCard } from '@/components/ui/CoverCard';
import { PagedSection } from '@/components/ui/PagedList';
import { PricePill, StatusPill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import { VisibilityPill } from '@/components/VisibilityPill';
import { formatMoney, formatRelativeTime, getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { getPostPath } from '../hooks/usePostMenu';
import { useStarActivities, useStarPaidPosts } from '../hooks/usePosts';
import { MediaBadge } from './MediaBadge';

function ActivityTile({ activity }: { activity: Activity }) {
  const cover = activity.media.find((asset) => asset.status !== 'processing');
  const header =
    activity.visibility === 'visible' ? (
      <MediaBadge media={activity.media} />
    ) : (
      <VisibilityPill visibility={activity.visibility} />
    );
  return (
    <CoverCard
      imageUrl={cover?.smallUrl}
      blurhash={cover?.blurhash}
      height={172}
      header={header}
      onPress={() => router.push(getPostPath(activity))}
    >
      <AppText variant={cover ? 'bodyStrong' : 'productName'} numberOfLines={cover ? 2 : 5}>
        {activity.text}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {formatRelativeTime(activity.publishedAt)}
      </AppText>
    </CoverCard>
  );
}

export function PaidPostStatus({ post }: { post: PaidPost }) {
  const { t } = useTranslation('posts');
  if (post.visibility !== 'visible')
    return post.visibility === 'deleted' ? null : <VisibilityPill visibility={post.visibility} />;
  if (post.reviewStatus === null) return null;
  return (
    <StatusPill
      label={t(`editStatus.${post.reviewStatus}`)}
      tone={post.reviewStatus === 'pending' ? 'warning' : 'danger'}
    />
  );
}

function PaidPostTile({ post }: { post: PaidPost }) {
  const { t } = useTranslation('posts');
  const isAuthor = useAccount().id === post.star.id;
  const isBought = post.images !== null && !isAuthor;
  return (
    <CoverCard
      imageUrl={post.images?.[0]?.smallUrl ?? post.previewUrls[0]}
      height={216}
      header={<PaidPostStatus post={post} />}
      onPress={() => router.push(getPostPath(post))}
    >
      <AppText variant="productName" numberOfLines={3}>
        {post.title}
      </AppText>
      <HStack justify="space-between" wraps>
        <AppText variant="footnote" color="textSecondary">
          {t('photoCount', { count: post.previewUrls.length })}
        </AppText>
        <PricePill
          label={isBought ? t('view') : formatMoney(post.priceCents)}
          icon={isBought ? LockOpen : Lock}
        />
      </HStack>
    </CoverCard>
  );
}

/** The author is offered the editor, and anyone else the other stars. */
function useEmptyState(star: UserSummary, type: 'activity' | 'paid_post') {
  const { t } = useTranslation('posts');
  const isAuthor = useAccount().id === star.id;
  const editorPath = type === 'activity' ? '/studio/activity' : '/studio/paid-post';
  return {
    icon: type === 'activity' ? Image : Lock,
    title: t(`empty.${type}.title`),
    message: isAuthor
      ? t(`empty.${type}.author`)
      : t('empty.visitor', { name: getFirstName(star.displayName) }),
    action: isAuthor
      ? { label: t(`editor.${type}.create`), icon: Plus, onPress: () => router.push(editorPath) }
      : undefined,
  };
}

export function StarActivitiesTab({ star }: { star: UserSummary }) {
  return (
    <PagedSection
      query={useStarActivities(star.id)}
      columnCount={2}
      renderItem={(activity) => <ActivityTile activity={activity} />}
      empty={useEmptyState(star, 'activity')}
    />
  );
}

export function StarPaidPostsTab({ star }: { star: UserSummary }) {
  return (
    <PagedSection
      query={useStarPaidPosts(star.id)}
      columnCount={2}
      renderItem={(post) => <PaidPostTile post={post} />}
      empty={useEmptyState(star, 'paid_post')}
    />
  );
}
