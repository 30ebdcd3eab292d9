import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { IconText } from '@/components/ui/Notice';
import { useServices } from '@/services/ServicesContext';

/** Says whether a refund would be money or a credit. Show it before every payment. */
export function RefundTerms({ paymentMethod = 'store' }: { paymentMethod?: 'store' | 'card' }) {
  const { t } = useTranslation('payments');
  const { billing } = useServices();
  return (
    <IconText
      icon={ShieldCheck}
      tone="success"
      text={t(`refundTerms.${paymentMethod === 'card' ? 'card' : billing.store}`)}
    />
  );
}
