import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { escalateCase } from '@/api/generated/review';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/stores/dialogStore';
import { reviewKeys } from '../hooks/useReview';

export function EscalationButton({ caseId }: { caseId: string }) {
  const { t } = useTranslation('review');
  const escalation = useAction(() => escalateCase(caseId), {
    invalidates: [reviewKeys.all],
    successMessage: t('escalation.done'),
  });
  const confirmEscalation = () =>
    confirmAction(
      {
        title: t('escalation.title'),
        message: t('escalation.message'),
        confirmLabel: t('escalation.confirm'),
        isDestructive: true,
      },
      escalation.run,
    );
  return (
    <Button
      label={t('escalation.action')}
      icon={Siren}
      variant="secondary"
      isCompact
      isLoading={escalation.isPending}
      onPress={confirmEscalation}
    />
  );
}
