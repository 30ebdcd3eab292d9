import { zodResolver } from '@hookform/resolvers/zod';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type {
  SouvenirDetail,
  SouvenirStatus,
  SouvenirStatusInput,
} from '@/api/generated/api.schemas';
import { setSouvenirStatus } from '@/api/generated/souvenirs';
import { useAction } from '@/api/useAction';
import { markFormErrors } from '@/components/formErrors';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconText } from '@/components/ui/Notice';
import { MediaField } from '@/features/media/components/MediaField';
import { useMediaUploads } from '@/features/media/hooks/useMediaUploads';
import { createRequiredTextSchema } from '../components/requiredText';
import { shopKeys } from '../shopKeys';

export const isAbortStatus = (status: SouvenirStatus) =>
  status === 'rejected' || status === 'cancelled';

interface StatusFormProps {
  souvenir: SouvenirDetail;
  status: SouvenirStatus;
  onDone: () => void;
}

function createStatusSchema(status: SouvenirStatus) {
  const createTextSchema = (isRequired: boolean) =>
    isRequired ? createRequiredTextSchema() : z.string().trim();
  return z.object({
    note: createTextSchema(isAbortStatus(status)),
    carrier: createTextSchema(status === 'out_for_delivery'),
    trackingNumber: createTextSchema(status === 'out_for_delivery'),
  });
}

export function SouvenirStatusForm({ souvenir, status, onDone }: StatusFormProps) {
  const { t } = useTranslation(['souvenirs', 'shipments']);
  const isAbort = isAbortStatus(status);
  const isShipping = status === 'out_for_delivery';
  const uploads = useMediaUploads({ purpose: 'souvenir', maxCount: 1 });
  const form = useForm({
    resolver: zodResolver(createStatusSchema(status)),
    defaultValues: { note: '', carrier: '', trackingNumber: '' },
  });
  const submission = useAction(
    (input: SouvenirStatusInput) => setSouvenirStatus(souvenir.id, input),
    {
      invalidates: [shopKeys.all],
      onSuccess: onDone,
      onError: (error) => markFormErrors(form, error),
    },
  );
  const submitForm = form.handleSubmit(({ note, ...tracking }) =>
    submission.run({
      status,
      note: note || undefined,
      mediaId: uploads.mediaIds[0],
      tracking: isShipping ? tracking : undefined,
    }),
  );
  const refundCents =
    souvenir.signingFeeCents + (status === 'cancelled' ? souvenir.courierFeeCents : 0);

  return (
    <>
      {isShipping && (
        <>
          <FormTextField
            control={form.control}
            name="carrier"
            label={t('shipments:carrier')}
            maxLength={40}
          />
          <FormTextField
            control={form.control}
            name="trackingNumber"
            label={t('shipments:trackingNumber')}
            autoCorrect={false}
            maxLength={60}
          />
        </>
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t(isAbort ? 'console.note' : 'console.optionalNote')}
        multiline
        maxLength={500}
      />
      <MediaField uploads={uploads} label={t('console.photo')} />
      {isAbort && (
        <IconText icon={Undo2} text={t('console.refundHint', { amountCents: refundCents })} />
      )}
      <Button
        label={t('console.confirm')}
        variant={isAbort ? 'danger' : 'primary'}
        isDisabled={!uploads.isComplete}
        isLoading={submission.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
