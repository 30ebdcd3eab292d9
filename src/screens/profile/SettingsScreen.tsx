import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Language } from '@/api/generated/api.schemas';
import { setLanguage } from '@/api/generated/settings';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors } from '@/constants/theme';
import { useDataExport } from '@/features/account/hooks/useDataExport';
import { signOut } from '@/features/auth/session';
import { QuizSettingsRows } from '@/features/quizzes/sections';
import { useServices } from '@/services/ServicesContext';
import { setAccount, useAccount } from '@/stores/authStore';
import { confirmAction } from '@/stores/dialogStore';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];
const LEGAL_PAGES = ['rules', 'terms', 'privacy', 'child-safety', 'contact'] as const;

export function SettingsScreen() {
  const { t } = useTranslation('account');
  const services = useServices();
  const account = useAccount();
  const isActive = account.accountStatus === 'active';
  const languageChange = useAction((language: Language) => setLanguage({ language }), {
    onSuccess: setAccount,
  });
  const dataExport = useDataExport();
  const confirmSignOut = () =>
    confirmAction(
      {
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
      },
      () => void signOut(services),
    );

  return (
    <Screen title={t('settings.title')} isTitleLarge gap={20}>
      <Section title={t('settings.language')} isMinor>
        <SegmentedControl
          options={LANGUAGE_OPTIONS}
          value={account.language}
          onChange={languageChange.run}
        />
      </Section>
      <Section title={t('settings.preferences')} isMinor>
        <ListGroup>
          <ListRow
            icon={Bell}
            title={t('notifications.title')}
            onPress={() => router.push('/settings/notifications')}
          />
          {isActive && <QuizSettingsRows />}
        </ListGroup>
      </Section>
      <Section title={t('settings.privacy')} isMinor>
        <ListGroup>
          {isActive && (
            <ListRow
              icon={Ban}
              title={t('settings.blocked')}
              onPress={() => router.push('/blocked')}
            />
          )}
          <ListRow
            icon={Smartphone}
            title={t('devices.title')}
            onPress={() => router.push('/settings/devices')}
          />
          <ListRow
            icon={Download}
            title={t('export')}
            trailing={
              dataExport.isPending ? <ActivityIndicator color={colors.textTertiary} /> : undefined
            }
            onPress={dataExport.run}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('deletion.title')}
            onPress={() => router.push('/settings/delete-data')}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.about')} isMinor>
        <ListGroup>
          {LEGAL_PAGES.map((page) => (
            <ListRow
              key={page}
              title={t(`legal.${page}`)}
              onPress={() => router.push(`/legal/${page}`)}
            />
          ))}
        </ListGroup>
      </Section>
      <Button
        label={t('signOut.action')}
        icon={LogOut}
        variant="secondary"
        onPress={confirmSignOut}
      />
    </Screen>
  );
}
