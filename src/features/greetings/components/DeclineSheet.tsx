import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GreetingDeclineReason, type GreetingOrder } from '@/api/generated/api.schemas';
import { declineGreeting } from '@/api/generated/greetings';
import { useAction } from '@/api/useAction';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { getFirstName } from '@/lib/format';
import { greetingKeys } from '../hooks/useGreetings';

interface DeclineProps {
  order: GreetingOrder;
  onClose: () => void;
}

function DeclineForm({ order, onClose }: DeclineProps) {
  const { t } = useTranslation('greetings');
  const [reason, setReason] = useState<GreetingDeclineReason>('no_time');
  const decline = useAction(() => declineGreeting(order.id, { reason }), {
    invalidates: [greetingKeys.all],
    successMessage: t('decline.done'),
    onSuccess: onClose,
  });
  return (
    <>
      <VStack gap={8}>
        {Object.values(GreetingDeclineReason).map((value) => (
          <OptionRow
            key={value}
            label={t(`decline.reasons.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </VStack>
      <Button
        label={t('decline.confirm')}
        variant="danger"
        isLoading={decline.isPending}
        onPress={() => decline.run()}
      />
    </>
  );
}

export function DeclineSheet({ isOpen, ...props }: DeclineProps & { isOpen: boolean }) {
  const { t } = useTranslation('greetings');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={props.onClose}
      title={t('decline.title')}
      subtitle={t('decline.subtitle', { name: getFirstName(props.order.fan.displayName) })}
    >
      <DeclineForm {...props} />
    </Sheet>
  );
}
