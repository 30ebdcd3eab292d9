import { useQuery } from '@tanstack/react-query';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import type { ListGroupActivitiesParams } from '@/api/generated/api.schemas';
import { getFanGroupRecord } from '@/api/generated/group-activities';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { HStack } from '@/components/ui/Stack';
import { useActivityList } from '../hooks/useGroupActivities';
import { groupKeys } from '../hooks/useGroups';
import { ActivityCard } from './ActivityCard';

function GroupRecord({ groupId }: { groupId: string }) {
  const { t } = useTranslation('groupActivities');
  const query = useQuery({
    queryKey: groupKeys.record(groupId),
    queryFn: () => getFanGroupRecord(groupId),
  });
  const columns = [
    { name: 'winCount', color: 'warning' },
    { name: 'drawCount', color: 'textPrimary' },
    { name: 'lossCount', color: 'textPrimary' },
  ] as const;
  if (!query.data) return null;
  return (
    <HStack align="stretch">
      {columns.map(({ name, color }) => (
        <Card key={name} gap={0} style={{ flex: 1 }}>
          <AppText variant="numberLarge" color={color}>
            {query.data[name]}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`record.${name}`)}
          </AppText>
        </Card>
      ))}
    </HStack>
  );
}

/** With a group, its past activities follow its record. */
export function GroupActivityList({ period, groupId }: ListGroupActivitiesParams) {
  const { t } = useTranslation('groupActivities');
  return (
    <PagedList
      query={useActivityList({ period, groupId })}
      renderItem={(activity) => <ActivityCard activity={activity} />}
      header={period === 'past' && groupId ? <GroupRecord groupId={groupId} /> : undefined}
      skeleton={{ heights: [220, 220] }}
      empty={{
        icon: Swords,
        title: t(`empty.${period}.title`),
        message: t(`empty.${period}.message`),
      }}
    />
  );
}
