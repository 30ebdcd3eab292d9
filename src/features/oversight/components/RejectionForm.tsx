import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadRejectionReason } from '@/api/generated/api.schemas';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { VStack } from '@/components/ui/Stack';

interface RejectionFormProps {
  uploadCount: number;
  isPending: boolean;
  onReject: (reason: UploadRejectionReason) => void;
}

export function RejectionForm({ uploadCount, isPending, onReject }: RejectionFormProps) {
  const { t } = useTranslation('oversight');
  const [reason, setReason] = useState<UploadRejectionReason>();
  return (
    <>
      <VStack gap={8}>
        {Object.values(UploadRejectionReason).map((option) => (
          <OptionRow
            key={option}
            label={t(`uploads.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </VStack>
      <Button
        label={t('uploads.confirmRejection', { count: uploadCount })}
        variant="danger"
        isDisabled={!reason}
        isLoading={isPending}
        onPress={() => reason && onReject(reason)}
      />
    </>
  );
}
