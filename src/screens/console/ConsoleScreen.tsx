import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { getSubmissionCounts } from '@/api/generated/console';
import { CONSOLE_KEY } from '@/api/sharedKeys';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { AdConsoleRows } from '@/features/ads/sections';
import { AuditionConsoleRows } from '@/features/auditions/sections';
import { PayoutConsoleRows } from '@/features/earnings/sections';
import { EventConsoleRows } from '@/features/events/sections';
import { GroupConsoleRows } from '@/features/groups/sections';
import { OversightConsoleRows, UploadConsoleRows } from '@/features/oversight/sections';
import { QuizConsoleRows } from '@/features/quizzes/sections';
import { ReviewConsoleRows } from '@/features/review/sections';
import { RoomConsoleRows } from '@/features/rooms/sections';
import { ShopConsoleRows } from '@/features/shop/sections';
import { useAccount } from '@/stores/authStore';

function SubmissionRows() {
  const { t } = useTranslation('home');
  const { data } = useQuery({
    queryKey: [...CONSOLE_KEY, 'submissions'],
    queryFn: () => getSubmissionCounts(),
  });
  return (
    <>
      <ListRow
        title={t('console.stars')}
        subtitle={t('console.starsHint')}
        icon={BadgeCheck}
        count={data?.starApplicationCount}
        onPress={() => router.push('/console/stars')}
      />
      <ListRow
        title={t('console.paidPosts')}
        subtitle={t('console.paidPostsHint')}
        icon={Lock}
        count={data?.paidPostCount}
        onPress={() => router.push('/console/paid-posts')}
      />
    </>
  );
}

export function ConsoleScreen() {
  const { t } = useTranslation(['home', 'common']);
  const queryClient = useQueryClient();
  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={t('console.title')}
      glow="warning"
      headerRight={<Avatar user={useAccount()} size={44} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <Section title={t('console.safety')}>
        <ListGroup>
          <ReviewConsoleRows />
          <UploadConsoleRows />
          <SubmissionRows />
          <RoomConsoleRows />
        </ListGroup>
      </Section>
      <Section title={t('console.play')}>
        <ListGroup>
          <QuizConsoleRows />
          <AuditionConsoleRows />
          <GroupConsoleRows />
        </ListGroup>
      </Section>
      <Section title={t('console.commerce')}>
        <ListGroup>
          <ShopConsoleRows />
          <EventConsoleRows />
          <PayoutConsoleRows />
          <AdConsoleRows />
        </ListGroup>
      </Section>
      <Section title={t('console.oversight')}>
        <ListGroup>
          <OversightConsoleRows />
        </ListGroup>
      </Section>
    </Screen>
  );
}
