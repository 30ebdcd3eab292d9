import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { MarketItem } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PricePill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { formatMoney } from '@/lib/format';
import { StarLine } from '../components/StarLine';
import { StockPill } from './StockPill';

export function MarketItemCard({ item }: { item: MarketItem }) {
  const [cover] = item.media;
  return (
    <Card gap={0} style={styles.card} onPress={() => router.push(`/market/${item.id}`)}>
      <View style={styles.cover}>
        <RemoteImage
          url={cover?.mediumUrl}
          blurhash={cover?.blurhash}
          style={[StyleSheet.absoluteFill, item.availableCount === 0 && styles.soldOutImage]}
        />
        <HStack>
          <StockPill item={item} tone="overlay" />
        </HStack>
        <HStack justify="flex-end">
          <PricePill label={formatMoney(item.priceCents)} />
        </HStack>
      </View>
      <VStack gap={6} style={styles.caption}>
        <AppText variant="productName" numberOfLines={2}>
          {item.title}
        </AppText>
        <StarLine star={item.star} />
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, flexGrow: 1 },
  cover: { aspectRatio: 1.03, padding: 8, justifyContent: 'space-between' },
  soldOutImage: { opacity: 0.45 },
  caption: { padding: 12 },
});
