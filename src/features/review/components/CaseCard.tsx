import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

interface CaseCardProps {
  title: string;
  onPress?: () => void;
  children: ReactNode;
}

export function CaseCard({ title, onPress, children }: CaseCardProps) {
  return (
    <Card gap={8} onPress={onPress}>
      <AppText role="heading" variant="label" color="textTertiary">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
