import type { FeedItem } from '@/api/generated/api.schemas';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { Wordmark } from '@/components/ui/Wordmark';
import { FeedAdSlot } from '@/features/ads/FeedAdSlot';
import { UpcomingCallCard } from '@/features/calls/sections';
import { InboxButton } from '@/features/notifications/components/InboxButton';
import { EmptyFeed } from '@/features/posts/components/EmptyFeed';
import { FeedCard } from '@/features/posts/components/FeedCard';
import { useFeed } from '@/features/posts/hooks/usePosts';
import { OpenQuizzesSection } from '@/features/quizzes/sections';
import { FollowedStarsRow } from '@/features/stars/components/FollowedStarsRow';
import { RoleNavigationCard } from './RoleNavigationCard';

const AD_INTERVAL = 8;
/** Open quizzes follow this item, or the last one of a shorter feed. */
const QUIZ_POSITION = 2;

export function HomeScreen() {
  const feed = useFeed();
  const quizPosition = Math.min(QUIZ_POSITION, feed.data?.length ?? 0);

  function renderItem(item: FeedItem, index: number) {
    const position = index + 1;
    return (
      <VStack gap={12}>
        <FeedCard item={item} />
        {position === quizPosition && <OpenQuizzesSection />}
        {position % AD_INTERVAL === 0 && <FeedAdSlot slotIndex={position / AD_INTERVAL - 1} />}
      </VStack>
    );
  }

  return (
    <Screen isTab layout="fill" headerContent={<Wordmark />} headerRight={<InboxButton />}>
      <PagedList
        query={feed}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        skeleton={{ heights: [272, 272] }}
        header={
          <>
            <RoleNavigationCard />
            <UpcomingCallCard />
            <FollowedStarsRow />
          </>
        }
        empty={
          <VStack gap={32}>
            <EmptyFeed />
            <OpenQuizzesSection />
          </VStack>
        }
      />
    </Screen>
  );
}
