import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import type { Star } from '@/api/generated/api.schemas';
import { IconButton } from '@/components/ui/IconButton';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Tabs } from '@/components/ui/Tabs';
import { BookCallActionBar, StarCallsTab } from '@/features/calls/sections';
import { StarMeetupsTab, StarSessionsTab } from '@/features/events/sections';
import { StarGreetingsTab } from '@/features/greetings/sections';
import { StarGroupTab } from '@/features/groups/sections';
import { StarActivitiesTab, StarPaidPostsTab } from '@/features/posts/components/StarPostGrids';
import { StarQaTab } from '@/features/qa/sections';
import { openReportSheet } from '@/features/reports/reportStore';
import { useBlockPrompt } from '@/features/reports/useBlockPrompt';
import { StarShopTab } from '@/features/shop/sections';
import { StarHero } from '@/features/stars/components/StarHero';
import { useStar } from '@/features/stars/hooks/useStars';
import { navigateBack } from '@/lib/navigation';
import { shareLink } from '@/lib/shareLink';
import { useAccount } from '@/stores/authStore';
import { showActionMenu } from '@/stores/dialogStore';

const TABS = [
  { value: 'activities', Content: StarActivitiesTab },
  { value: 'paid-posts', Content: StarPaidPostsTab },
  { value: 'sessions', Content: StarSessionsTab },
  { value: 'calls', Content: StarCallsTab },
  { value: 'meetups', Content: StarMeetupsTab },
  { value: 'greetings', Content: StarGreetingsTab },
  { value: 'qa', Content: StarQaTab },
  { value: 'shop', Content: StarShopTab },
  { value: 'group', Content: StarGroupTab },
] as const;

function HeaderButtons({ star }: { star: Star }) {
  const { t } = useTranslation(['stars', 'common']);
  const isOwnProfile = useAccount().id === star.id;
  const promptBlock = useBlockPrompt(navigateBack);
  const openMenu = () =>
    showActionMenu([
      isOwnProfile && {
        label: t('details.title'),
        icon: Pencil,
        onPress: () => router.push('/studio/details'),
      },
      !isOwnProfile && {
        label: t('common:report'),
        icon: Flag,
        isDestructive: true,
        onPress: () =>
          openReportSheet({
            targetType: 'profile',
            targetId: star.id,
            author: star,
            text: star.bio,
          }),
      },
      !isOwnProfile && {
        label: t('common:block'),
        icon: Ban,
        isDestructive: true,
        onPress: () => promptBlock(star),
      },
    ]);
  return (
    <>
      <IconButton
        icon={Share}
        label={t('common:share')}
        variant="overlay"
        onPress={() => shareLink(t('shareText', { name: star.displayName }), `/stars/${star.id}`)}
      />
      <IconButton icon={Ellipsis} label={t('common:more')} variant="overlay" onPress={openMenu} />
    </>
  );
}

function StarProfile({ star, tab }: { star: Star; tab?: string }) {
  const { t } = useTranslation('stars');
  const queryClient = useQueryClient();
  const { value, Content } = TABS.find((entry) => entry.value === tab) ?? TABS[0];
  const options = TABS.map((entry) => ({ value: entry.value, label: t(`tabs.${entry.value}`) }));
  return (
    <Screen
      title={star.displayName}
      headerRight={<HeaderButtons star={star} />}
      hero={<StarHero star={star} />}
      pinnedBar={
        <Tabs
          options={options}
          value={value}
          onChange={(nextTab) => router.setParams({ tab: nextTab })}
        />
      }
      footer={<BookCallActionBar star={star} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <Content star={star} />
    </Screen>
  );
}

export function StarProfileScreen() {
  const { starId, tab } = useLocalSearchParams<{ starId: string; tab?: string }>();
  return (
    <QueryScreen query={useStar(starId)}>
      {(star) => <StarProfile star={star} tab={tab} />}
    </QueryScreen>
  );
}
