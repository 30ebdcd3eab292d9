import { BlurView } from 'expo-blur';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MediaAsset, PaidPost } from '@/api/generated/api.schemas';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HorizontalScroll } from '@/components/ui/Chip';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { Byline } from '@/components/ui/UserName';
import { colors, radii, sizes } from '@/constants/theme';
import { MediaPager, MediaThumbnails } from '@/features/media/components/MediaPager';
import { RefundTerms } from '@/features/payments/components/RefundTerms';
import { usePurchase, useRestorePurchases } from '@/features/payments/hooks/usePurchase';
import { formatRelativeTime } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { useServices } from '@/services/ServicesContext';
import { LockMark } from './components/FeedCard';
import { PaidPostStatus } from './components/StarPostGrids';
import { usePostMenu } from './hooks/usePostMenu';
import { usePaidPost } from './hooks/usePosts';

function PostHeading({ post }: { post: PaidPost }) {
  const { t } = useTranslation('posts');
  return (
    <VStack gap={6}>
      <HStack justify="space-between">
        <Touchable onPress={() => router.push(`/stars/${post.star.id}`)} style={styles.byline}>
          <Byline
            user={post.star}
            subtitle={`${t('paidPost')} · ${formatRelativeTime(post.publishedAt)}`}
          />
        </Touchable>
        <PaidPostStatus post={post} />
      </HStack>
      <AppText role="heading" variant="title1">
        {post.title}
      </AppText>
      {post.caption !== '' && <AppText color="textSecondary">{post.caption}</AppText>}
    </VStack>
  );
}

function MenuButton({ post }: { post: PaidPost }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Ellipsis}
      label={t('more')}
      variant="overlay"
      onPress={usePostMenu(post, navigateBack)}
    />
  );
}

function LockedPost({ post }: { post: PaidPost }) {
  const { t } = useTranslation('posts');
  const isOnline = useIsOnline();
  const purchase = usePurchase(
    () => ({ productKind: 'post', itemId: post.id, expectedAmountCents: post.priceCents }),
    { successMessage: t('unlockedToast') },
  );
  const restore = useRestorePurchases();
  const hero = (
    <Hero imageUrl={post.previewUrls[0]} height={useWindowDimensions().height * 0.63}>
      <VStack gap={12} align="center" justify="center" style={styles.lockArea}>
        <LockMark size={88} />
        <StatusPill
          label={t('photoCount', { count: post.previewUrls.length })}
          icon={Images}
          tone="overlay"
        />
      </VStack>
      <PostHeading post={post} />
    </Hero>
  );

  return (
    <Screen
      title={post.title}
      backButton="close"
      headerRight={<MenuButton post={post} />}
      hero={hero}
      footer={
        <ActionBar>
          <Button
            label={t('unlock', { amountCents: post.priceCents })}
            icon={LockOpen}
            isFlexible
            isDisabled={!isOnline}
            isLoading={purchase.isPending}
            onPress={purchase.run}
          />
        </ActionBar>
      }
    >
      <HorizontalScroll gap={6}>
        {post.previewUrls.map((url) => (
          <View key={url} style={styles.lockedThumbnail}>
            <RemoteImage url={url} style={StyleSheet.absoluteFill} />
            <BlurView tint="dark" intensity={20} style={StyleSheet.absoluteFill} />
            <Lock size={16} color={colors.textPrimary} />
          </View>
        ))}
      </HorizontalScroll>
      <HStack>
        <AppText variant="caption" color="textTertiary" isFlexible>
          {t('payOnce')}
        </AppText>
        <TextLink label={t('restore')} isUnderlined onPress={restore.run} />
      </HStack>
      <RefundTerms />
    </Screen>
  );
}

function UnlockedPost({ post, images }: { post: PaidPost; images: MediaAsset[] }) {
  const { t } = useTranslation('media');
  const [index, setIndex] = useState(0);
  const pagerHeight = useWindowDimensions().height * 0.5;
  useFocusEffect(useServices().preventScreenCapture);
  return (
    <Screen
      title={t('photoOf', { number: index + 1, total: images.length })}
      backButton="close"
      headerRight={<MenuButton post={post} />}
    >
      <MediaPager
        assets={images}
        index={index}
        onIndexChange={setIndex}
        style={[styles.pager, { height: pagerHeight }]}
      />
      <MediaThumbnails assets={images} index={index} onIndexChange={setIndex} />
      <PostHeading post={post} />
    </Screen>
  );
}

export function PaidPostScreen() {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  return (
    <QueryScreen query={usePaidPost(postId)} backButton="close">
      {(post) =>
        post.images ? <UnlockedPost post={post} images={post.images} /> : <LockedPost post={post} />
      }
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  lockArea: { flexGrow: 1, paddingBottom: 24 },
  lockedThumbnail: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.medium,
  },
  pager: { marginHorizontal: -sizes.gutter, backgroundColor: colors.black },
});
