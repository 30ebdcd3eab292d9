import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FanGroup } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { QueryScreen, Screen, type ScreenProps } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { Tabs } from '@/components/ui/Tabs';
import { GroupActivityList } from './components/GroupActivityList';
import { GroupChat } from './components/GroupChat';
import { GroupHeaderActions } from './components/GroupHeaderActions';
import { GroupImage } from './components/GroupImage';
import { GroupRules } from './components/GroupRules';
import { useGroup, useGroupJoin } from './hooks/useGroups';
import { formatMemberCount, getGroupName } from './labels';

const TABS = ['chat', 'activities', 'votes', 'rules'] as const;
type GroupTab = (typeof TABS)[number];

function GroupTitle({ group }: { group: FanGroup }) {
  return (
    <HStack gap={10}>
      <GroupImage star={group.star} size={40} />
      <VStack isFlexible>
        <AppText role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {getGroupName(group)}
        </AppText>
        <AppText
          variant="caption"
          color="textTertiary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {formatMemberCount(group.memberCount)}
        </AppText>
      </VStack>
    </HStack>
  );
}

function JoinBar({ groupId }: { groupId: string }) {
  const { t } = useTranslation('fanGroups');
  const joining = useGroupJoin(groupId);
  return (
    <ActionBar>
      <Button
        label={t('join.action')}
        isFlexible
        isLoading={joining.isPending}
        onPress={joining.run}
      />
    </ActionBar>
  );
}

function GroupTabs({ group }: { group: FanGroup }) {
  const { t } = useTranslation('fanGroups');
  const [tab, setTab] = useState<GroupTab>('chat');
  const isVisitor = group.role === 'visitor';
  const options = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));
  const screenProps: ScreenProps = {
    layout: 'fill',
    headerContent: <GroupTitle group={group} />,
    headerRight: <GroupHeaderActions group={group} />,
    toolbar: <Tabs options={options} value={tab} onChange={setTab} />,
  };

  if (tab === 'activities' || tab === 'votes') {
    return (
      <Screen {...screenProps}>
        <GroupActivityList
          key={tab}
          groupId={group.id}
          period={tab === 'votes' ? 'past' : 'current'}
        />
      </Screen>
    );
  }
  if (tab === 'chat' && !isVisitor) return <GroupChat group={group} screenProps={screenProps} />;
  return (
    <Screen {...screenProps} footer={isVisitor && <JoinBar groupId={group.id} />}>
      <GroupRules group={group} isJoining={tab === 'chat'} />
    </Screen>
  );
}

export function GroupScreen() {
  const { starId } = useLocalSearchParams<{ starId: string }>();
  return (
    <QueryScreen query={useGroup(starId)} skeleton={{ heights: [64, 72, 72, 72] }}>
      {(group) => <GroupTabs group={group} />}
    </QueryScreen>
  );
}
