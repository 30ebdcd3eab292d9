import Gift from 'lucide-react-native/icons/gift';
import Settings from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListStudioGreetingsState, type GreetingSettings } from '@/api/generated/api.schemas';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { GreetingCard } from './components/GreetingCard';
import { GreetingSettingsForm } from './components/GreetingSettingsForm';
import { useGreetingQueue, useGreetingSettings } from './hooks/useGreetings';

function SettingsRow({ settings }: { settings: GreetingSettings }) {
  const { t } = useTranslation('greetings');
  const [isEditing, setIsEditing] = useState(false);
  const { isEnabled, priceCents, maxOpenOrders } = settings;
  const capText =
    maxOpenOrders === null ? t('settings.noCap') : t('settings.capValue', { count: maxOpenOrders });
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Settings}
          tone={isEnabled ? 'success' : 'accent'}
          title={isEnabled ? t('settings.onSale', { priceCents }) : t('settings.off')}
          subtitle={isEnabled ? capText : t('settings.offHint')}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      <Sheet isOpen={isEditing} onClose={() => setIsEditing(false)} title={t('settings.title')}>
        <GreetingSettingsForm initialSettings={settings} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}

export function GreetingQueueScreen() {
  const { t } = useTranslation('greetings');
  const [state, setState] = useState<ListStudioGreetingsState>('open');
  const settings = useGreetingSettings().data;
  const options = Object.values(ListStudioGreetingsState).map((value) => ({
    value,
    label: t(`queue.${value}.label`),
  }));
  return (
    <Screen
      layout="fill"
      title={t('queue.title')}
      toolbar={<SegmentedControl options={options} value={state} onChange={setState} />}
    >
      <PagedList
        query={useGreetingQueue(state)}
        header={settings && <SettingsRow settings={settings} />}
        skeleton={{ heights: [140, 140, 140] }}
        renderItem={(order) => <GreetingCard order={order} />}
        empty={{
          icon: Gift,
          title: t(`queue.${state}.emptyTitle`),
          message: t(`queue.${state}.emptyMessage`),
        }}
      />
    </Screen>
  );
}
