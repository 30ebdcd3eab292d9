import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import type { GroupActivity } from '@/api/generated/api.schemas';
import { useCountdownText } from '@/components/ui/Countdown';
import { StatusPill } from '@/components/ui/Pill';
import { useActivityStatus } from '../hooks/useGroupActivities';

export const ACTIVITY_ICONS = { debate: Swords, competition: Trophy };

function CountdownPill({
  activity,
  status,
}: {
  activity: GroupActivity;
  status: 'live' | 'scheduled';
}) {
  const { t } = useTranslation('groupActivities');
  const timeLeft = useCountdownText(status === 'live' ? activity.endAt : activity.startAt);
  const label = `${t(`${activity.type}.name`)} · ${t(`status.${status}`, { timeLeft })}`;
  return <StatusPill icon={Timer} label={label} tone="overlay" />;
}

export function ActivityStatusPill({ activity }: { activity: GroupActivity }) {
  const { t } = useTranslation('groupActivities');
  const status = useActivityStatus(activity);
  if (status === 'live' || status === 'scheduled')
    return <CountdownPill activity={activity} status={status} />;
  const label = `${t(`${activity.type}.name`)} · ${t(`status.${status}`, { endAt: activity.endAt })}`;
  return <StatusPill icon={ACTIVITY_ICONS[activity.type]} label={label} tone="overlay" />;
}
