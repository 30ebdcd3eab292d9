import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showError } from '@/api/errorMessage';
import type { CaseDecisionInput, CaseDetail } from '@/api/generated/api.schemas';
import { decideCase, undoCaseDecision } from '@/api/generated/review';
import { useAction } from '@/api/useAction';
import { showToast } from '@/lib/toast';
import { getCasePath, QUEUE_PATH } from '../paths';
import { reviewKeys } from './useReview';

/** Sends a decision, opens the next case of the same queue, and offers to undo. */
export function useCaseDecision({ id, number, queue }: CaseDetail) {
  const { t } = useTranslation('review');
  const queryClient = useQueryClient();
  const refetchReview = () => void queryClient.invalidateQueries({ queryKey: reviewKeys.all });
  const returnToQueue = () => router.dismissTo(`${QUEUE_PATH}?queue=${queue}`);

  // The toast outlives this screen, so undo cannot be a mutation of it.
  async function undoDecision() {
    await undoCaseDecision(id);
    refetchReview();
    returnToQueue();
    router.push(getCasePath(id));
  }

  return useAction((input: CaseDecisionInput) => decideCase(id, input), {
    invalidates: [reviewKeys.all],
    onSuccess({ nextCaseId }, { outcome }) {
      showToast({
        message: t(`decided.${queue === 'appeals' ? 'appeal' : 'content'}.${outcome}`, { number }),
        action: { label: t('undo'), onPress: () => void undoDecision().catch(showError) },
      });
      if (nextCaseId) router.replace(getCasePath(nextCaseId));
      else returnToQueue();
    },
    onError: refetchReview,
  });
}
