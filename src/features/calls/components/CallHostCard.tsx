import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import type { StyleProp, ViewStyle } from 'react-native';
import type { CallHost } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { CoverCard } from '@/components/ui/CoverCard';
import { PricePill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import { UserName } from '@/components/ui/UserName';
import { formatMoney } from '@/lib/format';

export const HOST_CARD_HEIGHT = 216;

export function CallHostCard({ host, style }: { host: CallHost; style?: StyleProp<ViewStyle> }) {
  return (
    <CoverCard
      imageUrl={host.star.portraitUrl}
      placeholderText={host.star.displayName}
      height={HOST_CARD_HEIGHT}
      style={style}
      onPress={() => router.push(`/stars/${host.id}/book-call`)}
    >
      <UserName user={host.star} variant="title3" numberOfLines={2} />
      <HStack gap={4}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} isFlexible>
          {host.occupation}
        </AppText>
        <PricePill icon={Video} label={formatMoney(host.minPriceCents)} />
      </HStack>
    </CoverCard>
  );
}
