import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { Star } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { CoverCard } from '@/components/ui/CoverCard';
import { StatusPill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import { UserName } from '@/components/ui/UserName';
import { formatCompactNumber } from '@/lib/format';

export function StarCard({ star }: { star: Star }) {
  const { t } = useTranslation('stars');
  return (
    <CoverCard
      imageUrl={star.portraitUrl}
      placeholderText={star.displayName}
      height={216}
      header={star.isFollowing && <StatusPill label={t('following')} icon={Check} tone="overlay" />}
      onPress={() => router.push(`/stars/${star.id}`)}
    >
      <UserName user={star} variant="title3" numberOfLines={2} />
      <HStack>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} isFlexible>
          {star.occupation}
        </AppText>
        <AppText variant="numberSmall" color="textSecondary">
          {formatCompactNumber(star.followerCount)}
        </AppText>
      </HStack>
    </CoverCard>
  );
}
