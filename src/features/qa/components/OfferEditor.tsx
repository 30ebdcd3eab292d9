import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PriceTier, QaOffer } from '@/api/generated/api.schemas';
import { createQaOffer, withdrawQaOffer } from '@/api/generated/qa';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { PriceTierField } from '@/features/payments/components/PriceTierField';
import { formatMoney } from '@/lib/format';
import { qaKeys } from '../hooks/useQa';

const MAX_OFFER_COUNT = 4;
const SUGGESTED_QUESTION_COUNTS = [3, 1, 5, 10];

function OfferRow({ offer }: { offer: QaOffer }) {
  const { t } = useTranslation('qa');
  const title = t('questionCount', { count: offer.questionCount });
  const withdrawal = useAction(() => withdrawQaOffer(offer.id), { invalidates: [qaKeys.all] });
  return (
    <ListRow
      title={title}
      subtitle={formatMoney(offer.priceCents)}
      trailing={
        <IconButton
          icon={Trash}
          label={t('editor.withdraw', { title })}
          variant="plain"
          isDisabled={withdrawal.isPending}
          onPress={() => withdrawal.run()}
        />
      }
    />
  );
}

function NewOfferForm({ initialQuestionCount = 1 }) {
  const { t } = useTranslation('qa');
  const [offerId] = useState(() => randomUUID());
  const [questionCount, setQuestionCount] = useState(initialQuestionCount);
  const [priceCents, setPriceCents] = useState<PriceTier>(999);
  const creation = useAction(() => createQaOffer(offerId, { questionCount, priceCents }), {
    invalidates: [qaKeys.all],
  });
  return (
    <>
      <Field label={t('editor.size')}>
        <Stepper
          label={t('editor.size')}
          value={questionCount}
          minimum={1}
          maximum={20}
          onChange={setQuestionCount}
        />
      </Field>
      <PriceTierField value={priceCents} onChange={setPriceCents} />
      <Button
        label={t('editor.add')}
        isLoading={creation.isPending}
        onPress={() => creation.run()}
      />
    </>
  );
}

export function OfferEditor({ offers }: { offers: QaOffer[] }) {
  const unusedCount = SUGGESTED_QUESTION_COUNTS.find((count) =>
    offers.every(({ questionCount }) => questionCount !== count),
  );
  return (
    <>
      {offers.length > 0 && (
        <ListGroup>
          {offers.map((offer) => (
            <OfferRow key={offer.id} offer={offer} />
          ))}
        </ListGroup>
      )}
      {offers.length < MAX_OFFER_COUNT && (
        // The key gives the form a new `offerId` once its offer is in the list.
        <NewOfferForm key={offers.length} initialQuestionCount={unusedCount} />
      )}
    </>
  );
}
