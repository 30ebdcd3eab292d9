import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Receipt from 'lucide-react-native/icons/receipt';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { resolveUrl } from '@/api/client';
import type { GreetingOrder, MediaAsset } from '@/api/generated/api.schemas';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { openReportSheet } from '@/features/reports/reportStore';
import { formatDateTime, getFirstName } from '@/lib/format';
import { useServices } from '@/services/ServicesContext';
import { showActionMenu } from '@/stores/dialogStore';
import { toDisplayedDeadline } from '../deadlines';
import { useGreetingTitle } from './GreetingCard';
import { GreetingHeading } from './GreetingHeading';
import { GreetingStatusPill } from './GreetingStatusPill';
import { GreetingVideo } from './GreetingVideo';
import { RequestCard } from './RequestCard';

const VIDEO_FILE = { fileName: 'footlight-greeting.mp4', mimeType: 'video/mp4' };

function ShareActionBar({ video }: { video: MediaAsset }) {
  const { t } = useTranslation('greetings');
  const { files } = useServices();
  const sharing = useAction(() => files.shareRemoteFile(resolveUrl(video.url), VIDEO_FILE));
  return (
    <ActionBar>
      <Button
        label={t('fan.share')}
        icon={Share}
        isFlexible
        isLoading={sharing.isPending}
        onPress={() => sharing.run()}
      />
    </ActionBar>
  );
}

function MenuButton({ order: { purchaseId, video, star } }: { order: GreetingOrder }) {
  const { t } = useTranslation(['greetings', 'common']);
  const openMenu = () =>
    showActionMenu([
      {
        label: t('fan.viewOrder'),
        icon: Receipt,
        onPress: () => router.push(purchaseId ? `/orders/${purchaseId}` : '/orders'),
      },
      video !== null && {
        label: t('common:report'),
        icon: Flag,
        isDestructive: true,
        onPress: () =>
          openReportSheet({ targetType: 'greeting', targetId: video.id, author: star }),
      },
    ]);
  return <IconButton icon={Ellipsis} label={t('common:more')} onPress={openMenu} />;
}

/** Says why there is no video to play. */
function StatusNotice({ order }: { order: GreetingOrder }) {
  const { t } = useTranslation('greetings');
  const { status, declineReason } = order;
  const name = getFirstName(order.star.displayName);
  if (status === 'paid') {
    const day = formatDateTime(toDisplayedDeadline(order.dueAt));
    return (
      <Notice
        icon={ShieldCheck}
        tone="success"
        title={t('arrivesBy', { day })}
        message={t('refundPromise', { name })}
      />
    );
  }
  return (
    <Notice
      icon={status === 'delivered' ? EyeOff : CircleAlert}
      title={t(`fan.${status}.title`, { name })}
      message={t(declineReason ? `fan.reasons.${declineReason}` : `fan.${status}.message`)}
    />
  );
}

interface FanGreetingProps {
  order: GreetingOrder;
  onRefresh: () => Promise<unknown>;
}

export function FanGreeting({ order, onRefresh }: FanGreetingProps) {
  const { t } = useTranslation('greetings');
  const { star, video } = order;
  const title = useGreetingTitle(order);
  const eyebrow = t('from', { name: star.displayName });
  return (
    <Screen
      title={t('fan.title')}
      glow="accent"
      headerRight={<MenuButton order={order} />}
      footer={video ? <ShareActionBar video={video} /> : undefined}
      onRefresh={onRefresh}
    >
      {video ? (
        <>
          <VStack gap={4} align="center">
            <AppText variant="label" color="warning" align="center">
              {eyebrow}
            </AppText>
            <AppText role="heading" variant="title1" align="center">
              {title}
            </AppText>
          </VStack>
          <GreetingVideo video={video} />
        </>
      ) : (
        <>
          <GreetingHeading user={star} eyebrow={eyebrow} title={title}>
            <GreetingStatusPill order={order} />
          </GreetingHeading>
          <StatusNotice order={order} />
        </>
      )}
      <RequestCard order={order} />
    </Screen>
  );
}
