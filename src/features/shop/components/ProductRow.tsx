import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { radii } from '@/constants/theme';

interface ProductRowProps {
  imageUrl: string | null | undefined;
  title: string;
  subtitle: string;
  /** Below the subtitle, such as a pill. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** A thumbnail with a product's name, for a row of a card. */
export function ProductRow({ imageUrl, title, subtitle, children, trailing }: ProductRowProps) {
  return (
    <HStack gap={12}>
      <RemoteImage url={imageUrl} style={styles.image} />
      <VStack gap={3} isFlexible>
        <AppText variant="productName" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textTertiary" numberOfLines={2}>
          {subtitle}
        </AppText>
        {children && (
          <HStack wraps gap={6} style={styles.footer}>
            {children}
          </HStack>
        )}
      </VStack>
      {trailing}
    </HStack>
  );
}

const styles = StyleSheet.create({
  image: { width: 72, height: 72, borderRadius: radii.medium },
  footer: { marginTop: 2 },
});
