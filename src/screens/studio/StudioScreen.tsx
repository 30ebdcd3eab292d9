import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { HorizontalScroll } from '@/components/ui/Chip';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { NextCallCard } from '@/features/calls/sections';
import { EarningsSection, TodayScheduleSection } from '@/features/earnings/sections';
import { GreetingQueueRow } from '@/features/greetings/sections';
import { QuestionQueueRow } from '@/features/qa/sections';
import { QuizPickQueueRow } from '@/features/quizzes/sections';
import { SouvenirQueueRow } from '@/features/shop/sections';
import { getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';

const CREATE_TOOLS = [
  { name: 'post', path: '/studio/activity' },
  { name: 'paidPost', path: '/studio/paid-post' },
  { name: 'callSlots', path: '/studio/calls/new' },
  { name: 'session', path: '/studio/sessions/new' },
  { name: 'meetup', path: '/studio/meetups/new' },
  { name: 'shopItem', path: '/studio/shop/new' },
] as const;

const MANAGE_TOOLS = [
  { name: 'posts', icon: Images, path: '/studio/posts' },
  { name: 'calls', icon: Video, path: '/studio/calls' },
  { name: 'sessions', icon: GraduationCap, path: '/studio/sessions' },
  { name: 'meetups', icon: Ticket, path: '/studio/meetups' },
  { name: 'greetings', icon: Gift, path: '/studio/greetings' },
  { name: 'qa', icon: MessageCircle, path: '/studio/qa' },
  { name: 'shop', icon: ShoppingBag, path: '/studio/shop' },
] as const;

function getDayPeriod() {
  const hour = dayjs().hour();
  if (hour < 5 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function StarSections() {
  const { t } = useTranslation('home');
  return (
    <>
      <Section title={t('studio.waiting')}>
        <ListGroup>
          <GreetingQueueRow />
          <QuestionQueueRow />
          <SouvenirQueueRow />
          <QuizPickQueueRow />
        </ListGroup>
      </Section>
      <EarningsSection />
      <TodayScheduleSection />
    </>
  );
}

export function StudioScreen() {
  const { t } = useTranslation(['home', 'common']);
  const account = useAccount();
  const queryClient = useQueryClient();
  const isVerified = account.role === 'star';
  return (
    <Screen
      eyebrow={t('common:studio')}
      title={t(`studio.greeting.${getDayPeriod()}`, { name: getFirstName(account.displayName) })}
      glow="warning"
      headerRight={<Avatar user={account} size={44} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {isVerified && <NextCallCard />}
      {account.starStatus === 'pending' && (
        <Notice
          icon={Hourglass}
          tone="warning"
          title={t('studio.pendingTitle')}
          message={t('common:starGate.pendingMessage')}
        />
      )}
      <HorizontalScroll>
        {CREATE_TOOLS.map(({ name, path }) => (
          <Button
            key={name}
            label={t(`studio.create.${name}`)}
            icon={Plus}
            variant="secondary"
            isCompact
            onPress={() => router.push(path)}
          />
        ))}
      </HorizontalScroll>
      {isVerified && <StarSections />}
      <Section title={t('studio.manage.title')}>
        <ListGroup>
          {MANAGE_TOOLS.map(({ name, icon, path }) => (
            <ListRow
              key={name}
              title={t(`studio.manage.${name}`)}
              icon={icon}
              onPress={() => router.push(path)}
            />
          ))}
          {isVerified && (
            <ListRow
              title={t('studio.manage.group')}
              icon={UsersRound}
              onPress={() => router.push(`/groups/${account.id}`)}
            />
          )}
          {isVerified && (
            <ListRow
              title={t('studio.manage.profile')}
              icon={UserRound}
              onPress={() => router.push(`/stars/${account.id}`)}
            />
          )}
        </ListGroup>
      </Section>
    </Screen>
  );
}
