import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SanctionKind, type UserModerationHistory } from '@/api/generated/api.schemas';
import { issueSanction } from '@/api/generated/sanctions';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import type { DecisionDraft } from '../decisionDraft';
import { reviewKeys } from '../hooks/useReview';
import { useSanctionLabels } from '../hooks/useSanctionLabels';
import { DecisionFields } from './DecisionFields';

export function SanctionForm({
  history,
  onIssued,
}: {
  history: UserModerationHistory;
  onIssued: () => void;
}) {
  const { t } = useTranslation('review');
  const { formatSanction } = useSanctionLabels();
  const { user, suggestedSanction } = history;
  const [id] = useState(randomUUID);
  const [draft, setDraft] = useState<DecisionDraft>({
    rule: 'harassment',
    sanction: suggestedSanction,
    note: '',
  });
  const sanction = draft.sanction ?? suggestedSanction;
  const issue = useAction(() => issueSanction(user.id, { ...draft, id, sanction }), {
    invalidates: [reviewKeys.all],
    successMessage: t('sanction.issued'),
    onSuccess: onIssued,
  });
  return (
    <>
      <DecisionFields
        draft={draft}
        onChange={setDraft}
        sanctionKinds={Object.values(SanctionKind)}
        suggestion={suggestedSanction}
      />
      <Button
        label={t('sanction.confirm', { sanction: formatSanction(sanction) })}
        variant="danger"
        isLoading={issue.isPending}
        onPress={issue.run}
      />
    </>
  );
}
