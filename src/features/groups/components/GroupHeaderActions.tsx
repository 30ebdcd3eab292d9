import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import type { FanGroup } from '@/api/generated/api.schemas';
import { leaveFanGroup } from '@/api/generated/fan-groups';
import { useAction } from '@/api/useAction';
import { IconButton } from '@/components/ui/IconButton';
import { getFirstName } from '@/lib/format';
import { shareLink } from '@/lib/shareLink';
import { confirmAction, showActionMenu } from '@/stores/dialogStore';
import { groupKeys, useGroupUpdate } from '../hooks/useGroups';
import { getGroupName, isModerator } from '../labels';

function RaidModeButton({ group }: { group: FanGroup }) {
  const { t } = useTranslation('fanGroups');
  const update = useGroupUpdate(group.id);
  return (
    <IconButton
      icon={ShieldAlert}
      label={t(group.isRaidModeOn ? 'raid.turnOff' : 'raid.turnOn')}
      variant={group.isRaidModeOn ? 'danger' : 'filled'}
      onPress={() => update.run({ isRaidModeOn: !group.isRaidModeOn })}
    />
  );
}

export function GroupHeaderActions({ group }: { group: FanGroup }) {
  const { t } = useTranslation(['fanGroups', 'common']);
  const name = getGroupName(group);
  const path = `/groups/${group.id}`;
  const leaving = useAction(() => leaveFanGroup(group.id), {
    invalidates: [groupKeys.lists(), groupKeys.group(group.id), groupKeys.activities()],
    successMessage: t('leave.done'),
  });

  const confirmLeaving = () =>
    confirmAction(
      {
        title: t('leave.title', { name }),
        message: t('leave.message'),
        confirmLabel: t('leave.action'),
        isDestructive: true,
      },
      leaving.run,
    );

  const openMenu = () =>
    showActionMenu(
      [
        isModerator(group.role) && {
          label: t('controls.title'),
          icon: SlidersHorizontal,
          onPress: () => router.push(`${path}/controls`),
        },
        {
          label: t('viewStar', { name: getFirstName(group.star.displayName) }),
          icon: UserRound,
          onPress: () => router.push(`/stars/${group.id}`),
        },
        {
          label: t('common:share'),
          icon: Share,
          onPress: () => shareLink(t('shareText', { name }), path),
        },
        group.role === 'member' && {
          label: t('leave.action'),
          icon: LogOut,
          isDestructive: true,
          onPress: confirmLeaving,
        },
      ],
      name,
    );

  return (
    <>
      {isModerator(group.role) && <RaidModeButton group={group} />}
      <IconButton icon={Ellipsis} label={t('common:more')} variant="plain" onPress={openMenu} />
    </>
  );
}
