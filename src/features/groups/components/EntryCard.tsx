import { useQueryClient } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GroupActivity, GroupEntry } from '@/api/generated/api.schemas';
import { deleteGroupEntry } from '@/api/generated/group-activities';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { StatusPill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { UserName } from '@/components/ui/UserName';
import { VisibilityPill } from '@/components/VisibilityPill';
import { colors, sizes } from '@/constants/theme';
import { MediaGallery } from '@/features/media/components/MediaGallery';
import { formatCompactNumber, getFirstName } from '@/lib/format';
import { showActionMenu } from '@/stores/dialogStore';
import { useEntryLike } from '../hooks/useGroupActivities';
import { groupKeys } from '../hooks/useGroups';
import { useModerationActions } from '../hooks/useModerationActions';
import { getSideName } from '../labels';

function LikeButton({ activityId, entry }: { activityId: string; entry: GroupEntry }) {
  const { t } = useTranslation('groupActivities');
  const toggleLike = useEntryLike(activityId, entry);
  return (
    <Touchable
      role="checkbox"
      aria-checked={entry.isLiked}
      aria-label={t('like', { count: entry.likeCount })}
      onPress={toggleLike}
      style={styles.like}
    >
      <Heart
        size={16}
        color={entry.isLiked ? colors.danger : colors.textSecondary}
        fill={entry.isLiked ? colors.danger : colors.transparent}
      />
      <AppText variant="numberSmall" color="textSecondary">
        {formatCompactNumber(entry.likeCount)}
      </AppText>
    </Touchable>
  );
}

export function EntryCard({ activity, entry }: { activity: GroupActivity; entry: GroupEntry }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isSideA = entry.groupId === activity.sideA.group.id;
  const side = isSideA ? activity.sideA : activity.sideB;
  const listModerationActions = useModerationActions(async (entryId) => {
    await deleteGroupEntry(activity.id, entryId);
    await queryClient.invalidateQueries({ queryKey: groupKeys.entries(activity.id) });
  });
  const openMenu = () =>
    showActionMenu(
      listModerationActions({ ...entry, targetType: 'group_entry', role: side.viewerRole }),
    );

  return (
    <Card gap={8} style={styles.card} testID={`entry-${entry.id}`}>
      <HStack gap={0} style={styles.header}>
        <HStack isFlexible>
          <Avatar user={entry.author} size={24} />
          <UserName user={entry.author} variant="captionStrong">
            {getFirstName(entry.author.displayName)}
          </UserName>
          <StatusPill label={getSideName(side)} tone={isSideA ? 'warning' : 'neutral'} />
        </HStack>
        {entry.visibility === 'visible' && <LikeButton activityId={activity.id} entry={entry} />}
        <IconButton icon={Ellipsis} label={t('more')} variant="plain" onPress={openMenu} />
      </HStack>
      <MediaGallery assets={entry.media} />
      <AppText>{entry.text}</AppText>
      {entry.visibility !== 'visible' && (
        <HStack>
          <VisibilityPill visibility={entry.visibility} />
        </HStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
  header: { marginVertical: -8, marginRight: -8 },
  like: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingLeft: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
