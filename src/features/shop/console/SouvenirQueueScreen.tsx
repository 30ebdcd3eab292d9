import SearchCheck from 'lucide-react-native/icons/search-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SouvenirQueue, type Souvenir } from '@/api/generated/api.schemas';
import { listStaffSouvenirs } from '@/api/generated/souvenirs';
import { usePagedQuery } from '@/api/usePagedQuery';
import { ChipGroup } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { shopKeys } from '../shopKeys';
import { SouvenirCard } from '../souvenirs/SouvenirCard';

export function SouvenirQueueScreen() {
  const { t } = useTranslation(['souvenirs', 'common']);
  const [queue, setQueue] = useState<SouvenirQueue>('pickup');
  const query = usePagedQuery(shopKeys.console('souvenirs', queue), (cursor) =>
    listStaffSouvenirs({ queue, cursor }),
  );
  const options = Object.values(SouvenirQueue).map((value) => ({
    value,
    label: t(`console.queues.${value}`),
  }));
  const renderSouvenir = (souvenir: Souvenir) => (
    <SouvenirCard
      souvenir={souvenir}
      subtitle={`${souvenir.reference} · ${souvenir.fan.displayName}`}
      path={`/console/souvenirs/${souvenir.id}`}
    >
      {souvenir.status === 'at_star' && souvenir.signingReportedAt !== null && (
        <StatusPill label={t('console.ready')} tone="success" />
      )}
    </SouvenirCard>
  );
  return (
    <Screen
      title={t('plural')}
      eyebrow={t('common:staffConsole')}
      toolbar={<ChipGroup options={options} value={queue} onChange={setQueue} />}
      layout="fill"
    >
      <PagedList
        query={query}
        renderItem={renderSouvenir}
        skeleton={{ heights: [100, 100, 100] }}
        empty={{
          icon: SearchCheck,
          title: t('console.emptyTitle'),
          message: t('console.emptyMessage'),
        }}
      />
    </Screen>
  );
}
