import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import type { LiveCall } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/lib/navigation';

export function LobbyClosed({ call }: { call: LiveCall }) {
  const { t } = useTranslation('liveCalls');
  return (
    <Screen title={t('lobby.title')} backButton="close">
      <EmptyState
        icon={Clock}
        title={t('closed.title')}
        message={t('closed.message', { opensAt: call.lobbyOpensAt })}
        action={{ label: t('closed.action'), onPress: navigateBack }}
      />
    </Screen>
  );
}

export function ReplacedByDevice({ onRejoin }: { onRejoin: () => void }) {
  const { t } = useTranslation('liveCalls');
  return (
    <Screen backButton="close">
      <EmptyState
        icon={Smartphone}
        tone="neutral"
        title={t('replaced.title')}
        message={t('replaced.message')}
        action={{ label: t('replaced.action'), variant: 'primary', onPress: onRejoin }}
      />
    </Screen>
  );
}
