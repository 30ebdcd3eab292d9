import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import type { Tone } from '@/constants/theme';

export function MetricBar({
  label,
  value,
  progress,
  tone,
}: {
  label: string;
  value: string;
  progress: number;
  tone: Tone;
}) {
  return (
    <VStack gap={6}>
      <HStack>
        <AppText variant="caption" color="textSecondary" isFlexible>
          {label}
        </AppText>
        <AppText variant="number">{value}</AppText>
      </HStack>
      <ProgressBar label={label} progress={progress} tone={tone} />
    </VStack>
  );
}
