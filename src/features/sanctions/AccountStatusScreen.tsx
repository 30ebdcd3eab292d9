import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountRestrictions } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedSection } from '@/components/ui/PagedList';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { AppealForm } from './components/AppealForm';
import { AppealStatus } from './components/AppealStatus';
import { DecisionCard } from './components/DecisionCard';
import { StatusSummary } from './components/StatusSummary';
import { useOwnDecisions, useOwnRestrictions } from './hooks/useAccountStatus';
import { getStatusLevel, LEVEL_TONES } from './statusLevel';

/** What stays open to a suspended user, for whom this screen replaces the tabs. */
function RemainingFeatures() {
  const { t } = useTranslation('sanctions');
  return (
    <ListGroup>
      <ListRow
        title={t('remaining.orders')}
        icon={Receipt}
        onPress={() => router.push('/orders')}
      />
      <ListRow
        title={t('remaining.settings')}
        icon={Settings}
        onPress={() => router.push('/settings')}
      />
      <ListRow
        title={t('remaining.deleteData')}
        icon={Trash}
        tone="danger"
        onPress={() => router.push('/settings/delete-data')}
      />
    </ListGroup>
  );
}

function AccountStatus({ restrictions }: { restrictions: AccountRestrictions }) {
  const { t } = useTranslation('sanctions');
  const queryClient = useQueryClient();
  const decisions = useOwnDecisions();
  const [appealedId, setAppealedId] = useState<string | null>(null);
  const level = getStatusLevel(restrictions);
  const [latestDecision] = decisions.data ?? [];
  const closeSheet = () => setAppealedId(null);

  return (
    <Screen
      title={t('title')}
      glow={LEVEL_TONES[level]}
      backButton={level === 'suspended' ? 'none' : 'back'}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      footer={
        latestDecision?.canAppeal && (
          <ActionBar>
            <Button
              label={t(decisions.data?.length === 1 ? 'appeal.action' : 'appeal.latestAction')}
              isFlexible
              onPress={() => setAppealedId(latestDecision.id)}
            />
          </ActionBar>
        )
      }
    >
      <StatusSummary restrictions={restrictions} />
      {level === 'suspended' && <RemainingFeatures />}
      <PagedSection
        query={decisions}
        gap={24}
        renderItem={(decision, index) => (
          <VStack gap={8}>
            <DecisionCard decision={decision} />
            <AppealStatus decision={decision} />
            {decision.canAppeal && index > 0 && (
              <Button
                label={t('appeal.action')}
                variant="secondary"
                isCompact
                onPress={() => setAppealedId(decision.id)}
              />
            )}
          </VStack>
        )}
        empty={{
          icon: HeartHandshake,
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('readRules'), onPress: () => router.push('/legal/rules') },
        }}
      />
      <Sheet isOpen={appealedId !== null} onClose={closeSheet} title={t('appeal.title')}>
        {appealedId && <AppealForm decisionId={appealedId} onSent={closeSheet} />}
      </Sheet>
    </Screen>
  );
}

export function AccountStatusScreen() {
  const { t } = useTranslation('sanctions');
  return (
    <QueryScreen query={useOwnRestrictions()} title={t('title')} skeleton={{ heights: [120, 320] }}>
      {(restrictions) => <AccountStatus restrictions={restrictions} />}
    </QueryScreen>
  );
}
