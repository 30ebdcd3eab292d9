import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listStaffAds } from '@/api/generated/ads';
import type { StaffAd } from '@/api/generated/api.schemas';
import { usePagedQuery } from '@/api/usePagedQuery';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { FactColumns } from '@/components/ui/Facts';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { VisibilityPill } from '@/components/VisibilityPill';
import { radii } from '@/constants/theme';
import { formatDay, formatNumber } from '@/lib/format';
import { useHasPassed } from '@/lib/useServerTime';
import { adKeys } from './hooks/useAds';

function SchedulePill({ ad }: { ad: StaffAd }) {
  const { t } = useTranslation('ads');
  const hasStarted = useHasPassed(ad.startAt);
  const hasEnded = useHasPassed(ad.endAt);
  if (ad.visibility !== 'visible') return <VisibilityPill visibility={ad.visibility} />;
  if (hasEnded) return <StatusPill label={t('status.ended')} />;
  return hasStarted ? (
    <StatusPill label={t('status.running')} tone="success" />
  ) : (
    <StatusPill label={t('status.scheduled')} tone="warning" />
  );
}

function StaffAdCard({ ad }: { ad: StaffAd }) {
  const { t } = useTranslation('ads');
  const tapPercentage =
    ad.viewCount === 0 ? 0 : Math.round((ad.tapCount / ad.viewCount) * 1000) / 10;
  const facts = [
    { label: t('viewCount'), value: formatNumber(ad.viewCount) },
    { label: t('tapCount'), value: formatNumber(ad.tapCount) },
    { label: t('tapRate'), value: `${formatNumber(tapPercentage)}%` },
  ];
  return (
    <Card onPress={() => router.push(`/console/ad?adId=${ad.id}`)}>
      <HStack gap={12} align="flex-start">
        <RemoteImage
          url={ad.image.status === 'processing' ? null : ad.image.smallUrl}
          style={styles.image}
        />
        <VStack gap={2} isFlexible>
          <HStack justify="space-between">
            <AppText variant="headline" numberOfLines={1}>
              {ad.advertiser}
            </AppText>
            <SchedulePill ad={ad} />
          </HStack>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {ad.text}
          </AppText>
          <AppText variant="footnote" color="textTertiary">
            {formatDay(ad.startAt)} – {formatDay(ad.endAt)}
          </AppText>
        </VStack>
      </HStack>
      <Divider />
      <FactColumns facts={facts} />
    </Card>
  );
}

export function StaffAdsScreen() {
  const { t } = useTranslation(['ads', 'common']);
  return (
    <Screen
      layout="fill"
      eyebrow={t('common:staffConsole')}
      title={t('title')}
      footer={
        <ActionBar>
          <Button
            label={t('editor.create')}
            icon={Plus}
            isFlexible
            onPress={() => router.push('/console/ad')}
          />
        </ActionBar>
      }
    >
      <PagedList
        query={usePagedQuery(adKeys.staffList(), (cursor) => listStaffAds({ cursor }))}
        renderItem={(ad) => <StaffAdCard ad={ad} />}
        skeleton={{ heights: [170, 170] }}
        empty={{ icon: Megaphone, title: t('emptyTitle'), message: t('emptyMessage') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ image: { width: 72, height: 72, borderRadius: radii.medium } });
