import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Share from 'lucide-react-native/icons/share';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Activity } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes } from '@/constants/theme';
import { formatCompactNumber } from '@/lib/format';
import { shareLink } from '@/lib/shareLink';
import { getPostPath } from '../hooks/usePostMenu';
import { useLikeAction } from '../hooks/usePosts';

export function ActivityActions({ activity }: { activity: Activity }) {
  const { t } = useTranslation(['posts', 'common']);
  const like = useLikeAction();
  return (
    <HStack gap={16} style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={activity.isLiked}
        aria-label={t('like', { count: activity.likeCount })}
        onPress={() => like.run(activity)}
        style={styles.action}
      >
        <Heart
          size={18}
          color={activity.isLiked ? colors.danger : colors.textSecondary}
          fill={activity.isLiked ? colors.danger : colors.transparent}
        />
        <AppText variant="numberSmall" color="textSecondary">
          {formatCompactNumber(activity.likeCount)}
        </AppText>
      </Touchable>
      <Touchable
        onPress={() => router.push(`/groups/${activity.star.id}`)}
        style={[styles.action, styles.groupAction]}
      >
        <UsersRound size={17} color={colors.textSecondary} />
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {t('openGroup')}
        </AppText>
      </Touchable>
      <IconButton
        icon={Share}
        label={t('common:share')}
        variant="plain"
        onPress={() =>
          shareLink(t('shareText', { name: activity.star.displayName }), getPostPath(activity))
        }
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 12, paddingRight: 4 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  groupAction: { flex: 1 },
});
