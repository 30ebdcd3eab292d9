import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Star } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { HStack } from '@/components/ui/Stack';
import { UserName } from '@/components/ui/UserName';
import { formatCompactNumber } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { useFollowAction } from '../hooks/useStars';

export function StarHero({ star }: { star: Star }) {
  const { t } = useTranslation(['stars', 'common']);
  const follow = useFollowAction(star);
  const isOwnProfile = useAccount().id === star.id;
  return (
    <Hero
      imageUrl={star.portraitUrl}
      height={star.portraitUrl ? 490 : 300}
      eyebrow={`${t(`common:fields.${star.field}`)} · ${star.occupation}`}
    >
      <UserName role="heading" user={star} variant="display" numberOfLines={2} />
      <AppText color="textSecondary">{star.bio}</AppText>
      <HStack gap={6} style={{ marginTop: 6 }}>
        <AppText variant="headline">{formatCompactNumber(star.followerCount)}</AppText>
        <AppText variant="caption" color="textTertiary" isFlexible>
          {t('followers', { count: star.followerCount })}
        </AppText>
        {!isOwnProfile && (
          <Button
            label={t(star.isFollowing ? 'following' : 'follow')}
            icon={star.isFollowing ? Check : Plus}
            variant={star.isFollowing ? 'secondary' : 'inverse'}
            isCompact
            isLoading={follow.isPending}
            onPress={() => follow.run(!star.isFollowing)}
          />
        )}
      </HStack>
    </Hero>
  );
}
