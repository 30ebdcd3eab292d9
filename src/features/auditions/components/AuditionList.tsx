import MicVocal from 'lucide-react-native/icons/mic-vocal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditionSummary, ListAuditionsScope } from '@/api/generated/api.schemas';
import { ChipGroup } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { useAuditionList } from '../hooks/useAuditions';
import { AuditionCard } from './AuditionCard';

interface AuditionListProps {
  scopes: ListAuditionsScope[];
  getPath: (audition: AuditionSummary) => string;
}

export function AuditionList({ scopes, getPath }: AuditionListProps) {
  const { t } = useTranslation('auditions');
  const [scope, setScope] = useState<ListAuditionsScope>('current');
  const options = scopes.map((value) => ({ value, label: t(`scopes.${value}.label`) }));
  const showCurrent = { label: t('seeCurrent'), onPress: () => setScope('current') };
  return (
    <PagedList
      query={useAuditionList(scope)}
      renderItem={(audition) => <AuditionCard audition={audition} path={getPath(audition)} />}
      header={<ChipGroup options={options} value={scope} onChange={setScope} />}
      skeleton={{ heights: [210, 210] }}
      empty={{
        icon: MicVocal,
        title: t(`scopes.${scope}.emptyTitle`),
        message: t(`scopes.${scope}.emptyMessage`),
        action: scope === 'current' ? undefined : showCurrent,
      }}
    />
  );
}
