import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { Ad } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { openReportSheet } from '@/features/reports/reportStore';
import { showToast } from '@/lib/toast';
import { showActionMenu } from '@/stores/dialogStore';
import { reportAdEvent, useAdViewCount, useSlotAd } from './hooks/useAds';
import { getLinkHost } from './links';

function AdCard({ ad }: { ad: Ad }) {
  const { t } = useTranslation('ads');
  const view = useAdViewCount(ad.id);

  function openLink() {
    reportAdEvent(ad.id, 'tap');
    Linking.openURL(ad.linkUrl).catch(() =>
      showToast({ message: t('linkFailed'), tone: 'danger' }),
    );
  }

  const reportAd = () => openReportSheet({ targetType: 'ad', targetId: ad.id, text: ad.text });
  const openMenu = () =>
    showActionMenu(
      [{ label: t('report'), icon: Flag, isDestructive: true, onPress: reportAd }],
      t('untargeted'),
    );

  return (
    <View ref={view} collapsable={false} testID="ad" style={styles.card}>
      <HStack style={styles.header}>
        <StatusPill label={t('label')} />
        <AppText variant="bodyStrong" numberOfLines={1} isFlexible>
          {ad.advertiser}
        </AppText>
        <IconButton icon={Ellipsis} label={t('options')} variant="plain" onPress={openMenu} />
      </HStack>
      <Touchable role="link" onPress={openLink}>
        <RemoteImage url={ad.image.mediumUrl} blurhash={ad.image.blurhash} style={styles.image} />
        <HStack gap={12} style={styles.footer}>
          <VStack gap={4} isFlexible>
            <AppText>{ad.text}</AppText>
            <AppText
              variant="numberSmall"
              color="textTertiary"
              numberOfLines={1}
              ellipsizeMode="head"
            >
              {getLinkHost(ad.linkUrl)}
            </AppText>
          </VStack>
          <ArrowUpRight size={sizes.icon} color={colors.textSecondary} />
        </HStack>
      </Touchable>
    </View>
  );
}

/** Renders nothing without a running ad, so the feed has no gap. */
export function FeedAdSlot({ slotIndex }: { slotIndex: number }) {
  const ad = useSlotAd(slotIndex);
  // The key gives a recycled list row a new view count.
  return ad ? <AdCard key={`${slotIndex}:${ad.id}`} ad={ad} /> : null;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: 12, paddingRight: 4, paddingVertical: 2 },
  image: { aspectRatio: 16 / 9 },
  footer: { padding: 12 },
});
