import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Souvenir } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { formatDay } from '@/lib/format';
import { ProductRow } from '../components/ProductRow';
import { SouvenirStatusPill } from './SouvenirStatusPill';

interface SouvenirCardProps {
  souvenir: Souvenir;
  subtitle: string;
  path: string;
  /** Beside the status. */
  children?: ReactNode;
}

export function SouvenirCard({ souvenir, subtitle, path, children }: SouvenirCardProps) {
  return (
    <Card onPress={() => router.push(path)}>
      <ProductRow
        imageUrl={souvenir.media[0]?.smallUrl}
        title={souvenir.title}
        subtitle={subtitle}
        trailing={
          <AppText variant="caption" color="textTertiary">
            {formatDay(souvenir.statusChangedAt)}
          </AppText>
        }
      >
        <SouvenirStatusPill souvenir={souvenir} />
        {children}
      </ProductRow>
    </Card>
  );
}
