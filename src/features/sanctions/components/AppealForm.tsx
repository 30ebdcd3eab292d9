import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/api/errorMessage';
import { appealDecision } from '@/api/generated/sanctions';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/stores/draftStore';
import { accountStatusKeys } from '../hooks/useAccountStatus';

export function AppealForm({ decisionId, onSent }: { decisionId: string; onSent: () => void }) {
  const { t } = useTranslation('sanctions');
  const [statement, setStatement] = useDraft(`appeal:${decisionId}`);
  const appeal = useAction(() => appealDecision(decisionId, { statement }), {
    invalidates: [accountStatusKeys.all],
    successMessage: t('appeal.sent'),
    onSuccess() {
      setStatement('');
      onSent();
    },
    onError: () => true,
  });
  return (
    <>
      <TextField
        label={t('appeal.statement')}
        hint={t('appeal.hint')}
        error={appeal.error ? getErrorMessage(appeal.error) : undefined}
        value={statement}
        onChangeText={setStatement}
        multiline
        maxLength={1000}
      />
      <Button
        label={t('appeal.send')}
        isDisabled={statement.trim() === ''}
        isLoading={appeal.isPending}
        onPress={appeal.run}
      />
    </>
  );
}
