import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import type { GroupRole, UserSummary } from '@/api/generated/api.schemas';
import { muteGroupMember } from '@/api/generated/fan-groups';
import { useAction } from '@/api/useAction';
import { openReportSheet } from '@/features/reports/reportStore';
import { useBlockPrompt } from '@/features/reports/useBlockPrompt';
import { getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { confirmAction, showActionMenu, type MenuAction } from '@/stores/dialogStore';
import { isModerator } from '../labels';
import { groupKeys } from './useGroups';

const MUTE_DURATIONS = [
  { name: 'hour', durationMinutes: 60 },
  { name: 'day', durationMinutes: 24 * 60 },
  { name: 'week', durationMinutes: 7 * 24 * 60 },
] as const;

interface Post {
  id: string;
  targetType: 'group_message' | 'group_entry';
  author: UserSummary;
  text: string;
  groupId: string;
  /** The viewer's role in that group. */
  role: GroupRole;
}

function useMutePrompt() {
  const { t } = useTranslation('fanGroups');
  const muting = useAction(
    ({ post, durationMinutes }: { post: Post; durationMinutes: number }) =>
      muteGroupMember(post.groupId, post.author.id, { durationMinutes }),
    { invalidates: [groupKeys.all], successMessage: t('mute.done') },
  );
  return (post: Post) =>
    showActionMenu(
      MUTE_DURATIONS.map(({ name, durationMinutes }) => ({
        label: t(`mute.durations.${name}`),
        icon: Clock,
        onPress: () => muting.run({ post, durationMinutes }),
      })),
      t('mute.action', { name: getFirstName(post.author.displayName) }),
    );
}

/** Returns the function that lists what the viewer can do about a message or an entry. */
export function useModerationActions(deletePost: (postId: string) => Promise<unknown>) {
  const { t } = useTranslation(['fanGroups', 'common']);
  const viewerId = useAccount().id;
  const promptMute = useMutePrompt();
  const promptBlock = useBlockPrompt();
  const deletion = useAction(deletePost);

  function createDeletionAction(post: Post, kind: 'delete' | 'remove'): MenuAction {
    const label = t(`${kind}.action`);
    const confirmation = { title: t(`${kind}.title`), message: t(`${kind}.message`) };
    return {
      label,
      icon: Trash2,
      isDestructive: true,
      onPress: () =>
        confirmAction({ ...confirmation, confirmLabel: label, isDestructive: true }, () =>
          deletion.run(post.id),
        ),
    };
  }

  return (post: Post): MenuAction[] => {
    const { id: targetId, targetType, author, text, role } = post;
    if (author.id === viewerId) return [createDeletionAction(post, 'delete')];
    const name = getFirstName(author.displayName);
    const actions = [
      isModerator(role) &&
        author.id !== post.groupId && {
          label: t('mute.action', { name }),
          icon: VolumeX,
          onPress: () => promptMute(post),
        },
      isModerator(role) && createDeletionAction(post, 'remove'),
      role !== 'staff' && {
        label: t('block', { name }),
        icon: Ban,
        onPress: () => promptBlock(author),
      },
      {
        label: t('common:report'),
        icon: Flag,
        isDestructive: true,
        onPress: () => openReportSheet({ targetType, targetId, author, text }),
      },
    ];
    return actions.filter((action) => action !== false);
  };
}
