import dayjs from 'dayjs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { cancelDeletion } from '@/api/generated/account-deletion';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { signOut } from '@/features/auth/session';
import { useServices } from '@/services/ServicesContext';
import { setAccount, useAccount } from '@/stores/authStore';
import { useDataExport } from './hooks/useDataExport';

const PURGE_DELAY_HOURS = 30 * 24;

export function DeletionScheduledScreen() {
  const { t } = useTranslation('account');
  const services = useServices();
  const purgeAt = dayjs(useAccount().deletionRequestedAt).add(PURGE_DELAY_HOURS, 'hour');
  const dataExport = useDataExport();
  const cancellation = useAction(() => cancelDeletion(), {
    successMessage: t('scheduled.cancelled'),
    onSuccess: setAccount,
  });
  return (
    <Screen
      glow="warning"
      backButton="none"
      footer={
        <ActionBar>
          <Button
            label={t('signOut.action')}
            variant="secondary"
            onPress={() => void signOut(services)}
          />
          <Button
            label={t('deletion.keep')}
            isFlexible
            isLoading={cancellation.isPending}
            onPress={cancellation.run}
          />
        </ActionBar>
      }
    >
      <VStack isFlexible justify="center">
        <EmptyState
          icon={CalendarClock}
          title={t('scheduled.title')}
          message={t('scheduled.message', { purgeAt })}
          action={{ label: t('export'), icon: Download, onPress: dataExport.run }}
        />
      </VStack>
    </Screen>
  );
}
