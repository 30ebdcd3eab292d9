import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import type { Star } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { HStack, VStack } from '@/components/ui/Stack';
import { getFirstName } from '@/lib/format';
import { useActivityList } from '../hooks/useGroupActivities';
import { useGroup } from '../hooks/useGroups';
import { formatMemberCount, getGroupName } from '../labels';
import { ActivityCard } from './ActivityCard';
import { GroupImage } from './GroupImage';

export function StarGroupTab({ star }: { star: Star }) {
  const { t } = useTranslation('fanGroups');
  const [activity] = useActivityList({ period: 'current', groupId: star.id }).data ?? [];
  return (
    <QueryView query={useGroup(star.id)} skeleton={{ heights: [180] }}>
      {(group) => (
        <VStack gap={12}>
          <Card tone="warning">
            <HStack gap={12}>
              <GroupImage star={group.star} size={56} />
              <VStack gap={2} isFlexible>
                <AppText variant="title3">{getGroupName(group)}</AppText>
                <AppText variant="caption" color="textTertiary">
                  {formatMemberCount(group.memberCount)}
                </AppText>
              </VStack>
            </HStack>
            <AppText color="textSecondary">
              {t('join.message', { name: getFirstName(star.displayName) })}
            </AppText>
            <Button
              label={t(group.role === 'visitor' ? 'join.open' : 'openChat')}
              icon={MessagesSquare}
              variant="inverse"
              isCompact
              onPress={() => router.push(`/groups/${group.id}`)}
            />
          </Card>
          {activity && <ActivityCard activity={activity} />}
        </VStack>
      )}
    </QueryView>
  );
}
