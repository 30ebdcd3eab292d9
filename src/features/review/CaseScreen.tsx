import { router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { CaseDecision, CaseDetail } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { useAccount } from '@/stores/authStore';
import { CaseCard } from './components/CaseCard';
import { CaseContent } from './components/CaseContent';
import { CaseMedia } from './components/CaseMedia';
import { CaseNotices } from './components/CaseNotices';
import { DecisionBar } from './components/DecisionBar';
import { DecisionSummary } from './components/DecisionSummary';
import { EscalationButton } from './components/EscalationButton';
import { HistorySummary } from './components/HistorySummary';
import { ReportsCard } from './components/ReportsCard';
import { SeverityPill } from './components/SeverityPill';
import { SignalsCard } from './components/SignalsCard';
import { useCaseClaim } from './hooks/useCaseClaim';
import { useCase } from './hooks/useReview';
import { getSanctionPath } from './paths';

/** Says why the signed-in staff member cannot decide the case; `undefined` if they can. */
function useReadOnlyReason({
  decision,
  queue,
  number,
  claimedBy,
  isEligibleReviewer,
}: CaseDetail): string | undefined {
  const { t } = useTranslation('review');
  const { id: staffId } = useAccount();
  if (decision)
    return t(`decided.${queue === 'appeals' ? 'appeal' : 'content'}.${decision.outcome}`, {
      number,
    });
  if (!isEligibleReviewer) return t('errors.reviewer_conflict');
  return claimedBy && claimedBy.id !== staffId
    ? t('claimedBy', { name: claimedBy.displayName })
    : undefined;
}

function AttributedDecision({ decision }: { decision: CaseDecision }) {
  const { t } = useTranslation('review');
  const name = decision.staff?.displayName ?? t('automatedCheck');
  return (
    <DecisionSummary
      decision={decision}
      byline={t('decidedBy', { name, createdAt: decision.createdAt })}
    />
  );
}

function LoadedCase({
  detail,
  onRefresh,
}: {
  detail: CaseDetail;
  onRefresh: () => Promise<unknown>;
}) {
  const { t } = useTranslation('review');
  const { appeal, decision, author } = detail;
  const readOnlyReason = useReadOnlyReason(detail);
  useCaseClaim(detail);

  const footer =
    readOnlyReason === undefined ? (
      <DecisionBar detail={detail} />
    ) : (
      <ActionBar>
        <VStack isFlexible>
          <Notice icon={Info} title={readOnlyReason} />
        </VStack>
      </ActionBar>
    );

  return (
    <Screen
      title={t('caseNumber', { number: detail.number })}
      headerRight={<SeverityPill severity={detail.severity} />}
      gap={8}
      footer={footer}
      onRefresh={onRefresh}
    >
      <CaseNotices detail={detail} />
      {decision && (
        <CaseCard title={t('decision.title')}>
          <AttributedDecision decision={decision} />
        </CaseCard>
      )}
      {appeal && (
        <CaseCard title={t('caseTitles.appeals')}>
          <AppText>{t('quote', { text: appeal.statement })}</AppText>
          <Divider />
          <AttributedDecision decision={appeal.decision} />
        </CaseCard>
      )}
      <CaseMedia assets={detail.media} />
      <CaseContent detail={detail} />
      <SignalsCard signals={detail.signals} />
      <CaseCard
        title={t('history.title')}
        onPress={() => router.push(getSanctionPath(author.user.id))}
      >
        <HistorySummary history={author} />
      </CaseCard>
      <ReportsCard detail={detail} />
      {readOnlyReason === undefined && !detail.isQuarantined && !appeal && (
        <EscalationButton caseId={detail.id} />
      )}
    </Screen>
  );
}

export function CaseScreen() {
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const query = useCase(caseId);
  return (
    <QueryScreen query={query} skeleton={{ heights: [190, 100, 100, 80] }}>
      {(detail) => <LoadedCase key={detail.id} detail={detail} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
