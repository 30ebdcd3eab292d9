import { useTranslation } from 'react-i18next';
import type { ProductKind, Purchase } from '@/api/generated/api.schemas';
import { getFirstName } from '@/lib/format';

/** The stored title of these kinds is only a detail, such as "10 min". */
const PERSONAL_KINDS: ProductKind[] = ['call', 'greeting', 'qa'];

export const isParcel = ({ productKind }: Purchase) =>
  productKind === 'market' || productKind === 'auction';

export function usePurchaseText(purchase: Purchase) {
  const { t } = useTranslation('orders');
  const { productKind, title, seller, status, refund } = purchase;
  const kindLabel = t(`kinds.${productKind}`);
  const isPersonal = PERSONAL_KINDS.includes(productKind) && !!seller?.displayName;
  const isPhysical = isParcel(purchase) || productKind === 'souvenir';

  function getStatusLabel() {
    if (refund?.method === 'credit') return t('credited');
    if (status === 'delivered' && !isPhysical)
      return t(productKind === 'post' ? 'unlocked' : 'completed');
    return t(`statuses.${status}`);
  }

  return {
    kindLabel,
    title: isPersonal
      ? t('withStar', { kind: kindLabel, name: getFirstName(seller.displayName) })
      : title || kindLabel,
    statusLabel: getStatusLabel(),
  };
}
