import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SouvenirDetail, SouvenirStatus } from '@/api/generated/api.schemas';
import { getStaffSouvenir } from '@/api/generated/souvenirs';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { getFirstName } from '@/lib/format';
import { AddressCard } from '../addresses/AddressCard';
import { shopKeys } from '../shopKeys';
import { SouvenirDescription, SouvenirSummary } from '../souvenirs/SouvenirSummary';
import { SouvenirTimeline } from '../souvenirs/SouvenirTimeline';
import { isAbortStatus, SouvenirStatusForm } from './SouvenirStatusForm';

function SouvenirDetails({ souvenir }: { souvenir: SouvenirDetail }) {
  const { t } = useTranslation(['souvenirs', 'common']);
  const [targetStatus, setTargetStatus] = useState<SouvenirStatus>();
  const closeSheet = () => setTargetStatus(undefined);
  const buttons = [...souvenir.nextStatuses]
    .reverse()
    .map((status) => (
      <Button
        key={status}
        label={t(`console.actions.${status}`)}
        variant={isAbortStatus(status) ? 'danger' : 'primary'}
        isFlexible={!isAbortStatus(status)}
        onPress={() => setTargetStatus(status)}
      />
    ));
  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={souvenir.reference}
      footer={buttons.length > 0 && <ActionBar>{buttons}</ActionBar>}
    >
      <SouvenirSummary souvenir={souvenir} />
      {souvenir.status === 'at_star' && souvenir.signingReportedAt !== null && (
        <Notice
          icon={PenLine}
          tone="success"
          title={t('console.signedNotice', {
            name: getFirstName(souvenir.star.displayName),
            time: souvenir.signingReportedAt,
          })}
        />
      )}
      {souvenir.address && <AddressCard address={souvenir.address} />}
      <SouvenirTimeline souvenir={souvenir} />
      <SouvenirDescription souvenir={souvenir} />
      <Sheet
        isOpen={targetStatus !== undefined}
        onClose={closeSheet}
        title={targetStatus && t(`console.actions.${targetStatus}`)}
        subtitle={`${souvenir.reference} · ${souvenir.title}`}
      >
        {targetStatus && (
          <SouvenirStatusForm souvenir={souvenir} status={targetStatus} onDone={closeSheet} />
        )}
      </Sheet>
    </Screen>
  );
}

export function StaffSouvenirScreen() {
  const { souvenirId } = useLocalSearchParams<{ souvenirId: string }>();
  const query = useQuery({
    queryKey: shopKeys.console('souvenir', souvenirId),
    queryFn: () => getStaffSouvenir(souvenirId),
  });
  return (
    <QueryScreen query={query}>{(souvenir) => <SouvenirDetails souvenir={souvenir} />}</QueryScreen>
  );
}
