import { AppText } from '@/components/ui/AppText';
import type { Fact } from '@/components/ui/Facts';
import { HStack, VStack } from '@/components/ui/Stack';

export function AmountColumns({ amounts }: { amounts: Fact[] }) {
  return (
    <HStack justify="space-between" align="flex-start" gap={10} wraps>
      {amounts.map(({ label, value }) => (
        <VStack key={label} gap={2}>
          <AppText variant="footnote" color="textTertiary">
            {label}
          </AppText>
          <AppText variant="number">{value}</AppText>
        </VStack>
      ))}
    </HStack>
  );
}
