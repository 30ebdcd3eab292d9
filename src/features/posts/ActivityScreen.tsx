import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import type { Activity } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { Byline } from '@/components/ui/UserName';
import { MediaGallery } from '@/features/media/components/MediaGallery';
import { formatRelativeTime } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { ActivityActions } from './components/ActivityActions';
import { usePostMenu } from './hooks/usePostMenu';
import { useActivity } from './hooks/usePosts';

function ReviewNotice({ activity: { visibility, media } }: { activity: Activity }) {
  const { t } = useTranslation(['posts', 'common', 'media']);
  if (visibility === 'visible') return null;
  if (visibility !== 'rejected')
    return (
      <Notice
        icon={EyeOff}
        tone="warning"
        title={t(`common:visibility.${visibility}`)}
        message={t('onlyYou')}
      />
    );
  const reason = media.find((asset) => asset.status === 'rejected')?.rejectionReason;
  const message = t(`media:rejectionReasons.${reason}`, {
    defaultValue: t('media:rejectionReasons.other'),
  });
  return (
    <Notice
      icon={EyeOff}
      tone="danger"
      title={t('common:visibility.rejected')}
      message={`${message} ${t('replaceMedia')}`}
    />
  );
}

function ActivityDetail({ activity }: { activity: Activity }) {
  const { t } = useTranslation(['posts', 'common']);
  const openMenu = usePostMenu(activity, navigateBack);
  const subtitle = [formatRelativeTime(activity.publishedAt), activity.editedAt && t('edited')]
    .filter(Boolean)
    .join(' · ');
  return (
    <Screen
      title={t('post')}
      headerRight={<IconButton icon={Ellipsis} label={t('common:more')} onPress={openMenu} />}
    >
      <ReviewNotice activity={activity} />
      <Touchable onPress={() => router.push(`/stars/${activity.star.id}`)}>
        <Byline user={activity.star} subtitle={subtitle} avatarSize={44} />
      </Touchable>
      <MediaGallery assets={activity.media} />
      {activity.text !== '' && (
        <AppText selectable variant={activity.text.length > 200 ? 'body' : 'title2'}>
          {activity.text}
        </AppText>
      )}
      {activity.visibility === 'visible' && (
        <Card style={{ padding: 2 }}>
          <ActivityActions activity={activity} />
        </Card>
      )}
    </Screen>
  );
}

export function ActivityScreen() {
  const { t } = useTranslation('posts');
  const { activityId } = useLocalSearchParams<{ activityId: string }>();
  return (
    <QueryScreen query={useActivity(activityId)} title={t('post')}>
      {(activity) => <ActivityDetail activity={activity} />}
    </QueryScreen>
  );
}
