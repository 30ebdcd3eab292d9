import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { UserName } from '@/components/ui/UserName';
import { useAccount } from '@/stores/authStore';
import { RoleNavigationCard } from '../RoleNavigationCard';

const COLLECTION_LINKS = [
  { name: 'orders', icon: Receipt, tone: 'accent', path: '/orders' },
  { name: 'certificates', icon: Award, tone: 'warning', path: '/certificates' },
  { name: 'quizRecord', icon: Trophy, tone: 'success', path: '/quizzes/record' },
] as const;

const ACCOUNT_LINKS = [
  { name: 'addresses', icon: MapPin, path: '/addresses' },
  { name: 'credits', icon: Wallet, path: '/credits' },
  { name: 'standing', icon: ShieldCheck, path: '/account-standing' },
] as const;

function ProfileHeading() {
  const { t } = useTranslation('account');
  const account = useAccount();
  return (
    <HStack gap={16}>
      <Avatar user={account} size={84} />
      <VStack gap={2} align="flex-start" isFlexible>
        <UserName user={account} variant="title2" numberOfLines={2} />
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {account.email ?? account.phone}
        </AppText>
        <AppText variant="footnote" color="textTertiary">
          {t('profile.joined', { createdAt: account.createdAt })}
        </AppText>
        {account.isAvatarInReview && (
          <StatusPill label={t('profile.photoInReview')} tone="warning" />
        )}
      </VStack>
      <IconButton
        icon={Pencil}
        label={t('edit.title')}
        onPress={() => router.push('/settings/profile')}
      />
    </HStack>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { role, starStatus } = useAccount();
  return (
    <Screen
      isTab
      title={t('common:tabs.profile')}
      glow="accent"
      gap={20}
      headerRight={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <ProfileHeading />
      <RoleNavigationCard />
      <ListGroup>
        {COLLECTION_LINKS.map(({ name, path, ...row }) => (
          <ListRow
            key={name}
            {...row}
            title={t(`profile.${name}.title`)}
            subtitle={t(`profile.${name}.hint`)}
            onPress={() => router.push(path)}
          />
        ))}
      </ListGroup>
      <Section title={t('profile.account')} isMinor>
        <ListGroup>
          {ACCOUNT_LINKS.map(({ name, icon, path }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`profile.${name}`)}
              onPress={() => router.push(path)}
            />
          ))}
          {role === 'fan' && starStatus === null && (
            <ListRow
              icon={Star}
              title={t('common:starGate.action')}
              onPress={() => router.push('/apply')}
            />
          )}
        </ListGroup>
      </Section>
    </Screen>
  );
}
