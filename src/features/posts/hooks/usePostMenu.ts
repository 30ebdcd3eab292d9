import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { deleteActivity } from '@/api/generated/activities';
import type { FeedItem } from '@/api/generated/api.schemas';
import { withdrawPaidPost } from '@/api/generated/paid-posts';
import { FEED_KEY } from '@/api/sharedKeys';
import { useAction } from '@/api/useAction';
import { openReportSheet } from '@/features/reports/reportStore';
import { shareLink } from '@/lib/shareLink';
import { useAccount } from '@/stores/authStore';
import { confirmAction, showActionMenu } from '@/stores/dialogStore';
import { postKeys } from './usePosts';

export const getPostPath = (post: FeedItem) =>
  post.type === 'activity' ? `/activities/${post.id}` : `/paid-posts/${post.id}`;

/** Returns the function that opens a post's menu. `onGone` runs after it is deleted or reported. */
export function usePostMenu(post: FeedItem, onGone?: () => void): () => void {
  const { t } = useTranslation(['posts', 'common']);
  const isAuthor = useAccount().id === post.star.id;
  const isActivity = post.type === 'activity';
  const deletion = useAction(
    () => (isActivity ? deleteActivity(post.id) : withdrawPaidPost(post.id)),
    {
      invalidates: [postKeys.all, FEED_KEY],
      successMessage: t(`deletion.${post.type}.done`),
      onSuccess: onGone,
    },
  );

  const editPost = () =>
    router.push(
      isActivity ? `/studio/activity?activityId=${post.id}` : `/studio/paid-post?postId=${post.id}`,
    );
  const reportPost = () =>
    openReportSheet({
      targetType: post.type,
      targetId: post.id,
      author: post.star,
      text: isActivity ? post.text : post.title,
      onReported: onGone,
    });
  const confirmDeletion = () =>
    confirmAction(
      {
        title: t(`deletion.${post.type}.title`),
        message: t(`deletion.${post.type}.message`),
        confirmLabel: t(`deletion.${post.type}.action`),
        isDestructive: true,
      },
      deletion.run,
    );

  return () =>
    showActionMenu([
      post.visibility === 'visible' && {
        label: t('common:share'),
        icon: Share,
        onPress: () =>
          shareLink(t('shareText', { name: post.star.displayName }), getPostPath(post)),
      },
      isAuthor && { label: t('common:edit'), icon: Pencil, onPress: editPost },
      isAuthor && {
        label: t(`deletion.${post.type}.action`),
        icon: Trash,
        isDestructive: true,
        onPress: confirmDeletion,
      },
      !isAuthor && {
        label: t('common:report'),
        icon: Flag,
        isDestructive: true,
        onPress: reportPost,
      },
    ]);
}
