import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprovalInput } from '@/api/generated/api.schemas';
import { Button } from './ui/Button';
import { Sheet } from './ui/Sheet';
import { HStack } from './ui/Stack';
import { TextField } from './ui/TextField';

interface ApprovalButtonsProps {
  approveLabel: string;
  isPending: boolean;
  onDecide: (approval: ApprovalInput) => void;
}

function RejectionForm({ isPending, onDecide }: Omit<ApprovalButtonsProps, 'approveLabel'>) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  return (
    <>
      <TextField
        label={t('approval.reason')}
        value={reason}
        onChangeText={setReason}
        multiline
        maxLength={300}
      />
      <Button
        label={t('approval.confirmRejection')}
        variant="danger"
        isDisabled={reason.trim() === ''}
        isLoading={isPending}
        onPress={() => onDecide({ decision: 'reject', reason })}
      />
    </>
  );
}

/** A staff decision on a submission. Rejecting asks for the reason that the submitter will read. */
export function ApprovalButtons({ approveLabel, isPending, onDecide }: ApprovalButtonsProps) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <HStack>
      <Button
        label={t('approval.reject')}
        icon={X}
        variant="danger"
        isCompact
        isFlexible
        onPress={() => setIsRejecting(true)}
      />
      <Button
        label={approveLabel}
        icon={Check}
        variant="inverse"
        isCompact
        isFlexible
        isLoading={isPending && !isRejecting}
        onPress={() => onDecide({ decision: 'approve' })}
      />
      <Sheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('approval.rejectionTitle')}
      >
        <RejectionForm isPending={isPending} onDecide={onDecide} />
      </Sheet>
    </HStack>
  );
}
