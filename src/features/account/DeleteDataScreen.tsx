import CalendarX from 'lucide-react-native/icons/calendar-x';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { requestDeletion } from '@/api/generated/account-deletion';
import type { DeletionImpact } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { endSession } from '@/features/auth/session';
import { useServices } from '@/services/ServicesContext';
import { useAccount } from '@/stores/authStore';
import { confirmAction } from '@/stores/dialogStore';
import { useDeletionImpact } from './hooks/useAccountQueries';
import { useDataExport } from './hooks/useDataExport';

function Consequences({ impact }: { impact: DeletionImpact }) {
  const { t } = useTranslation('account');
  const isStar = useAccount().role === 'star';
  return (
    <ListGroup>
      <ListRow
        icon={EyeOff}
        title={t('deletion.hidden.title')}
        subtitle={t('deletion.hidden.message')}
      />
      <ListRow
        icon={CalendarX}
        title={t('deletion.purchases.title', { count: impact.openPurchaseCount })}
        subtitle={t('deletion.purchases.message')}
      />
      {isStar && (
        <ListRow
          icon={Undo}
          title={t('deletion.sales.title', { count: impact.openSaleCount })}
          subtitle={t('deletion.sales.message')}
        />
      )}
      <ListRow
        icon={Truck}
        title={t('deletion.parcels.title', { count: impact.shippedPurchaseCount })}
        subtitle={t('deletion.parcels.message')}
      />
      <ListRow
        icon={Wallet}
        title={t('deletion.credits.title', { count: impact.creditCount })}
        subtitle={t('deletion.credits.message')}
      />
      <ListRow
        icon={Timer}
        tone="danger"
        title={t('deletion.purge.title')}
        subtitle={t('deletion.purge.message')}
      />
    </ListGroup>
  );
}

export function DeleteDataScreen() {
  const { t } = useTranslation('account');
  const services = useServices();
  const dataExport = useDataExport();
  const deletion = useAction(() => requestDeletion(), {
    successMessage: t('deletion.done'),
    onSuccess: () => endSession(services),
  });
  const confirmDeletion = () =>
    confirmAction(
      {
        title: t('deletion.confirmTitle'),
        message: t('deletion.confirmMessage'),
        confirmLabel: t('deletion.confirm'),
        cancelLabel: t('deletion.keep'),
        isDestructive: true,
      },
      deletion.run,
    );

  return (
    <QueryScreen
      query={useDeletionImpact()}
      title={t('deletion.title')}
      skeleton={{ heights: [420] }}
    >
      {(impact) => (
        <Screen
          title={t('deletion.title')}
          glow="danger"
          footer={
            <ActionBar>
              <Button
                label={t('deletion.title')}
                icon={Trash}
                variant="danger"
                isFlexible
                isLoading={deletion.isPending}
                onPress={confirmDeletion}
              />
            </ActionBar>
          }
        >
          <AppText role="heading" variant="title1">
            {t('deletion.heading')}
          </AppText>
          <Consequences impact={impact} />
          <Button
            label={t('export')}
            icon={Download}
            variant="secondary"
            isLoading={dataExport.isPending}
            onPress={dataExport.run}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
