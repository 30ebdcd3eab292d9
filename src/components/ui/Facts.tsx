import { AppText } from './AppText';
import { HStack, VStack } from './Stack';

export interface Fact {
  label: string;
  value: string;
}

/** Labelled values side by side, as on a ticket. */
export function FactColumns({ facts }: { facts: Fact[] }) {
  return (
    <HStack justify="space-between" align="flex-start" gap={12} wraps>
      {facts.map(({ label, value }) => (
        <VStack key={label}>
          <AppText variant="label" color="textTertiary">
            {label}
          </AppText>
          <AppText variant="headline">{value}</AppText>
        </VStack>
      ))}
    </HStack>
  );
}

/** One line of a receipt. */
export function FactRow({ label, value }: Fact) {
  return (
    <HStack justify="space-between" align="flex-start" gap={16}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText align="right">{value}</AppText>
    </HStack>
  );
}
