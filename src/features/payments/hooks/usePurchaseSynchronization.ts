import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRealtimeEvents } from '@/api/useRealtime';
import { useServices } from '@/services/ServicesContext';
import { restorePurchases, submitTransaction } from '../checkout';

/** A transaction that fails to submit stays unfinished, and is submitted on the next connection. */
const ignoreFailure = () => undefined;

/** Submits transactions that completed outside a checkout, and applies purchases made elsewhere. */
export function usePurchaseSynchronization(): void {
  const { billing } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      billing.onTransaction(
        (transaction) => void submitTransaction(billing, transaction).catch(ignoreFailure),
      ),
    [billing],
  );

  useRealtimeEvents((event) => {
    if (event.type === 'ready') restorePurchases(billing).catch(ignoreFailure);
    if (event.type === 'purchase_changed') void queryClient.invalidateQueries();
  });
}
