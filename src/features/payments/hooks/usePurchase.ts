import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PaymentResult, PurchaseIntentInput } from '@/api/generated/api.schemas';
import { useAction, type TextOptions } from '@/api/useAction';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';
import { checkOut, restorePurchases, type CheckoutResult } from '../checkout';

interface PurchaseOptions {
  successMessage?: string;
  onGranted?: (result: PaymentResult & { itemId: string }) => void;
  /** The payment was cancelled, failed or is pending. A card order stays in Orders. */
  onUnpaid?: () => void;
  /** As in `useAction`. */
  onError?: (error: Error) => boolean | void;
}

/**
 * The whole purchase: intent, credit offer, payment sheet, verification and feedback. `getItem`
 * names the item, and may first save it, as a greeting does.
 */
export function usePurchase<Input = void>(
  getItem: (
    input: Input,
    textOptions: TextOptions,
  ) => PurchaseIntentInput | Promise<PurchaseIntentInput>,
  { successMessage, onGranted, onUnpaid, onError }: PurchaseOptions = {},
) {
  const { t } = useTranslation('payments');
  const services = useServices();
  const queryClient = useQueryClient();

  function announceResult(result: CheckoutResult & { itemId: string }) {
    if (result.status === 'granted') {
      playHaptic('success');
      if (successMessage) showToast({ message: successMessage });
      return onGranted?.(result);
    }
    showToast({
      message: t(`results.${result.status}`),
      tone: result.status === 'failed' ? 'danger' : 'warning',
    });
    onUnpaid?.();
  }

  return useAction(
    async (input: Input, textOptions) => {
      const item = await getItem(input, textOptions);
      try {
        return { ...(await checkOut(services, item)), itemId: item.itemId };
      } finally {
        // A purchase changes availability, prices and entitlements on screens of every feature.
        void queryClient.invalidateQueries();
      }
    },
    { onSuccess: announceResult, onError },
  );
}

export function useRestorePurchases() {
  const { t } = useTranslation('payments');
  const { billing } = useServices();
  return useAction(() => restorePurchases(billing), {
    invalidates: [[]],
    onSuccess: (count) =>
      showToast({ message: count > 0 ? t('restored', { count }) : t('nothingToRestore') }),
  });
}
