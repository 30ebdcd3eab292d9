import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { HStack, VStack } from './Stack';
import { TextLink } from './TextLink';

interface SectionProps {
  title: string;
  /** A small mono heading in place of the serif one. */
  isMinor?: boolean;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, isMinor, action, children }: SectionProps) {
  return (
    <VStack gap={isMinor ? 8 : 10}>
      <HStack>
        <AppText
          role="heading"
          variant={isMinor ? 'label' : 'title3'}
          color={isMinor ? 'textTertiary' : 'textPrimary'}
          isFlexible
        >
          {title}
        </AppText>
        {action && <TextLink {...action} />}
      </HStack>
      {children}
    </VStack>
  );
}
