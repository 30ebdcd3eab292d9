import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatMoney } from '@/lib/format';
import { usePaymentPromptStore, type PaymentChoice } from './fakes/payments';

export function FakePaymentSheet() {
  const prompt = usePaymentPromptStore((state) => state.prompt);
  function choose(choice: PaymentChoice) {
    usePaymentPromptStore.setState({ prompt: null });
    prompt?.resolve(choice);
  }
  return (
    <Sheet
      isOpen={prompt !== null}
      onClose={() => choose('cancelled')}
      eyebrow="Development only"
      title={prompt?.title}
      subtitle="No money moves. Choose how this payment ends."
    >
      <AppText variant="numberLarge">
        {prompt && formatMoney(prompt.amountCents, { showsCents: true })}
      </AppText>
      <VStack gap={8}>
        <Button label="Approve payment" onPress={() => choose('success')} />
        <HStack>
          <Button
            label="Leave pending"
            variant="secondary"
            isFlexible
            onPress={() => choose('pending')}
          />
          <Button
            label="Fail payment"
            variant="danger"
            isFlexible
            onPress={() => choose('failed')}
          />
        </HStack>
        <Button label="Cancel payment" variant="plain" onPress={() => choose('cancelled')} />
      </VStack>
    </Sheet>
  );
}
