import { Redirect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/ui/TabBar';
import { useAccount } from '@/stores/authStore';

const TABS = [
  { name: 'index', icon: House },
  { name: 'discover', icon: Compass },
  { name: 'play', icon: Trophy },
  { name: 'shop', icon: ShoppingBag },
  { name: 'profile', icon: UserRound },
] as const;

function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const items = TABS.map(({ name, icon }) => ({
    icon,
    label: t(`tabs.${name}`),
    isSelected: state.routes[state.index]?.name === name,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar items={items} />;
}

export function TabsLayout() {
  if (useAccount().accountStatus !== 'active') return <Redirect href="/account-standing" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
