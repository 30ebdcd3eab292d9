import type { LucideIcon } from 'lucide-react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/ListRow';
import { HStack, VStack } from '@/components/ui/Stack';

/** One thing that a seat includes. */
export function FeatureRow({
  icon,
  title,
  text,
}: {
  icon: LucideIcon;
  title: string;
  text: string;
}) {
  return (
    <HStack gap={12}>
      <IconTile icon={icon} tone="warning" />
      <VStack isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textTertiary" selectable>
          {text}
        </AppText>
      </VStack>
    </HStack>
  );
}
