import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import type { SignedInDevice } from '@/api/generated/api.schemas';
import { signOutDevice } from '@/api/generated/settings';
import { useAction } from '@/api/useAction';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { accountKeys, useDevices } from './hooks/useAccountQueries';

function DeviceRow({ device }: { device: SignedInDevice }) {
  const { t } = useTranslation('account');
  const revocation = useAction(() => signOutDevice(device.id), {
    invalidates: [accountKeys.devices()],
    successMessage: t('devices.signedOut'),
  });
  return (
    <ListRow
      icon={Smartphone}
      title={device.deviceName ?? t('devices.unknown')}
      subtitle={t('devices.since', { createdAt: device.createdAt })}
      trailing={
        device.isCurrent ? (
          <StatusPill label={t('devices.current')} tone="success" />
        ) : (
          <Button
            label={t('signOut.action')}
            variant="secondary"
            isCompact
            isLoading={revocation.isPending}
            onPress={revocation.run}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('account');
  const query = useDevices();
  return (
    <Screen title={t('devices.title')} onRefresh={query.refetch}>
      <AppText color="textSecondary">{t('devices.message')}</AppText>
      <QueryView query={query} skeleton={{ heights: [64, 64] }}>
        {(devices) => (
          <ListGroup>
            {devices.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Screen>
  );
}
