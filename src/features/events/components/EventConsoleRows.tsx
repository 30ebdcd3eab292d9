import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HostedEventKind } from '@/api/generated/api.schemas';
import { ListRow } from '@/components/ui/ListRow';
import { EVENT_KINDS } from '../eventKinds';

export function EventConsoleRows() {
  const { t } = useTranslation('events');
  return Object.values(HostedEventKind).map((kind) => (
    <ListRow
      key={kind}
      icon={EVENT_KINDS[kind].icon}
      title={t(`${kind}.plural`)}
      subtitle={t(`${kind}.consoleHint`)}
      onPress={() => router.push(EVENT_KINDS[kind].path)}
    />
  ));
}
