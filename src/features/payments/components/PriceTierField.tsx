import { useTranslation } from 'react-i18next';
import { PriceTier } from '@/api/generated/api.schemas';
import { Field } from '@/components/ui/Field';
import { Stepper } from '@/components/ui/Stepper';
import { formatMoney } from '@/lib/format';

const PRICE_TIERS = Object.values(PriceTier);

/** The tier of an amount that the server returned. */
export const toPriceTier = (amountCents: number): PriceTier =>
  PRICE_TIERS.find((tier) => tier >= amountCents) ?? 99_999;

interface PriceTierFieldProps {
  label?: string;
  value: PriceTier;
  onChange: (value: PriceTier) => void;
}

export function PriceTierField({ label, value, onChange }: PriceTierFieldProps) {
  const { t } = useTranslation('payments');
  const getTier = (index: number) => PRICE_TIERS[index] ?? value;
  return (
    <Field label={label ?? t('price')} hint={t('priceHint')}>
      <Stepper
        label={label ?? t('price')}
        value={PRICE_TIERS.indexOf(value)}
        minimum={0}
        maximum={PRICE_TIERS.length - 1}
        formatValue={(index) => formatMoney(getTier(index))}
        onChange={(index) => onChange(getTier(index))}
      />
    </Field>
  );
}
