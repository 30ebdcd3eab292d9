import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccountDecision, UserModerationHistory } from '@/api/generated/api.schemas';
import { liftSanction } from '@/api/generated/sanctions';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/Facts';
import { PagedList } from '@/components/ui/PagedList';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { formatDate, formatNumber } from '@/lib/format';
import { confirmAction } from '@/stores/dialogStore';
import { CaseCard } from './components/CaseCard';
import { DecisionSummary } from './components/DecisionSummary';
import { HistorySummary } from './components/HistorySummary';
import { SanctionForm } from './components/SanctionForm';
import { reviewKeys, useUserDecisions, useUserHistory } from './hooks/useReview';
import { useSanctionLabels } from './hooks/useSanctionLabels';

function PastDecision({ decision }: { decision: AccountDecision }) {
  const { t } = useTranslation('review');
  const { text, sanction, appeal, isReversed } = decision;
  const lift = useAction(() => liftSanction(decision.id), {
    invalidates: [reviewKeys.all],
    successMessage: t('lift.done'),
  });
  const confirmLift = () =>
    confirmAction(
      { title: t('lift.title'), message: t('lift.message'), confirmLabel: t('lift.action') },
      lift.run,
    );
  const state = appeal ? t(`appealStates.${appeal.status}`) : isReversed && t('lift.done');
  return (
    <CaseCard title={t(`targetTypes.${decision.targetType}`)}>
      {text !== '' && (
        <AppText color="textSecondary" numberOfLines={3}>
          {t('quote', { text })}
        </AppText>
      )}
      <DecisionSummary
        decision={decision}
        byline={[formatDate(decision.createdAt), state].filter(Boolean).join(' · ')}
      />
      {sanction && !isReversed && (
        <Button
          label={t('lift.action')}
          variant="secondary"
          isCompact
          isLoading={lift.isPending}
          onPress={confirmLift}
        />
      )}
    </CaseCard>
  );
}

function HistoryCard({ history }: { history: UserModerationHistory }) {
  const { t } = useTranslation('review');
  const { formatSanction } = useSanctionLabels();
  return (
    <Card>
      <HistorySummary history={history} />
      <Divider />
      <FactRow
        label={t('sanction.activeViolations')}
        value={formatNumber(history.restrictions.violationCount)}
      />
      <FactRow
        label={t('sanction.upheldReports')}
        value={formatNumber(history.upheldReportCount)}
      />
      <FactRow
        label={t('sanction.dismissedReports')}
        value={formatNumber(history.dismissedReportCount)}
      />
      {!history.isStaff && (
        <FactRow label={t('sanction.nextStep')} value={formatSanction(history.suggestedSanction)} />
      )}
    </Card>
  );
}

export function SanctionScreen() {
  const { t } = useTranslation('review');
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const historyQuery = useUserHistory(userId);
  const decisions = useUserDecisions(userId);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const closeForm = () => setIsFormOpen(false);
  return (
    <QueryScreen query={historyQuery} title={t('sanction.title')}>
      {(history) => (
        <Screen
          title={t('sanction.title')}
          layout="fill"
          footer={
            !history.isStaff && (
              <ActionBar>
                <Button
                  label={t('sanction.action')}
                  isFlexible
                  onPress={() => setIsFormOpen(true)}
                />
              </ActionBar>
            )
          }
        >
          <PagedList
            query={decisions}
            header={<HistoryCard history={history} />}
            renderItem={(decision) => <PastDecision decision={decision} />}
            empty={{
              icon: ShieldCheck,
              tone: 'success',
              title: t('sanction.emptyTitle'),
              message: t('sanction.emptyMessage'),
            }}
          />
          <Sheet
            isOpen={isFormOpen}
            onClose={closeForm}
            title={history.user.displayName}
            subtitle={t('sanction.immediate')}
          >
            <SanctionForm history={history} onIssued={closeForm} />
          </Sheet>
        </Screen>
      )}
    </QueryScreen>
  );
}
