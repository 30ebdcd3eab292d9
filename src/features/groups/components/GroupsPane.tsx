import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FanGroup } from '@/api/generated/api.schemas';
import { HorizontalScroll } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { PagedList, PagedSection } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { useActivityList } from '../hooks/useGroupActivities';
import { useGroupList } from '../hooks/useGroups';
import { ActivityCard } from './ActivityCard';
import { GroupRow } from './GroupRow';

const MAX_FEATURED_COUNT = 6;
const FEATURED_CARD_WIDTH = 300;

function CurrentActivities() {
  const { t } = useTranslation('groupActivities');
  const activities = useActivityList({ period: 'current' }).data ?? [];
  if (activities.length === 0) return null;
  return (
    <Section title={t('title')}>
      <HorizontalScroll gap={12}>
        {activities.slice(0, MAX_FEATURED_COUNT).map((activity) => (
          <View key={activity.id} style={{ width: FEATURED_CARD_WIDTH }}>
            <ActivityCard activity={activity} />
          </View>
        ))}
      </HorizontalScroll>
    </Section>
  );
}

export function GroupsPane() {
  const { t } = useTranslation('fanGroups');
  const joinedGroups = useGroupList('joined');
  const renderGroup = (group: FanGroup) => <GroupRow group={group} />;
  const joinHint = (
    <Notice
      icon={MessagesSquare}
      tone="warning"
      title={t('pane.joinTitle')}
      message={t('pane.joinMessage')}
    />
  );
  return (
    <PagedList
      query={useGroupList('other')}
      renderItem={renderGroup}
      gap={8}
      skeleton={{ heights: [76, 76, 76] }}
      empty={{ icon: Users, title: t('pane.emptyTitle'), message: t('pane.emptyMessage') }}
      header={
        <VStack gap={24}>
          <Section title={t('pane.joined')}>
            <PagedSection
              query={joinedGroups}
              renderItem={renderGroup}
              gap={8}
              skeleton={{ heights: [76, 76] }}
              empty={joinHint}
            />
          </Section>
          <CurrentActivities />
          <Section title={t('pane.other')} />
        </VStack>
      }
    />
  );
}
