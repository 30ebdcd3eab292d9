import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { CaseDetail } from '@/api/generated/api.schemas';
import { claimCase, releaseCaseClaim } from '@/api/generated/review';
import { reviewKeys } from './useReview';

const RENEWAL_INTERVAL_MS = 60_000;

/**
 * Holds the case while its screen has the focus. A refused claim needs no message: the refetched
 * case names the holder, and the server checks the claim again with the decision.
 */
export function useCaseClaim({ id, status, isEligibleReviewer }: CaseDetail): void {
  const queryClient = useQueryClient();
  const isClaimable = status === 'open' && isEligibleReviewer;
  useFocusEffect(
    useCallback(() => {
      if (!isClaimable) return;
      const refetchAfter = (request: Promise<void>) =>
        void Promise.allSettled([request]).then(() =>
          queryClient.invalidateQueries({ queryKey: reviewKeys.all }),
        );
      refetchAfter(claimCase(id));
      const timer = setInterval(() => refetchAfter(claimCase(id)), RENEWAL_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        refetchAfter(releaseCaseClaim(id));
      };
    }, [id, isClaimable, queryClient]),
  );
}
