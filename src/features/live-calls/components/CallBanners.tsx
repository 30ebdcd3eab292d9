import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LiveCall } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii, sizes } from '@/constants/theme';
import type { Room } from '@/features/rooms/hooks/useRoom';
import { getFirstName } from '@/lib/format';
import { getServerTime } from '@/lib/serverTime';
import { useHasPassed } from '@/lib/useServerTime';
import type { CallPhoto } from '../hooks/useCallPhoto';

const PROMPT_DURATION_MS = 8000;

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}

function Banner({ icon: Icon, title, message, children }: BannerProps) {
  return (
    <VStack gap={12} style={styles.banner}>
      <HStack gap={12} role="alert">
        <Icon size={sizes.icon} color={colors.warning} />
        <VStack isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </VStack>
      </HStack>
      {children}
    </VStack>
  );
}

function PhotoBanner({ photo, name }: { photo: CallPhoto; name: string }) {
  const { t } = useTranslation('liveCalls');
  const hasExpired = useHasPassed(photo.dueAt);
  if (photo.status !== 'requested' || hasExpired) return null;
  const decline = { variant: 'secondary', isCompact: true, onPress: photo.decline } as const;
  if (photo.isOwnRequest) {
    return (
      <Banner icon={Camera} title={t('photo.waiting', { name })}>
        <Button {...decline} label={t('photo.withdraw')} />
      </Banner>
    );
  }
  return (
    <Banner icon={Camera} title={t('photo.request', { name })} message={t('photo.privacy')}>
      <HStack>
        <Button {...decline} label={t('photo.decline')} isFlexible />
        <Button label={t('photo.accept')} isCompact isFlexible onPress={photo.consent} />
      </HStack>
    </Banner>
  );
}

/** Whether `count` grew within the last few seconds. */
function useHasJustGrown(count: number): boolean {
  const [change, setChange] = useState({ count, visibleUntil: 0 });
  if (change.count !== count)
    setChange({ count, visibleUntil: getServerTime() + PROMPT_DURATION_MS });
  return !useHasPassed(change.visibleUntil);
}

export function CallBanners({
  call,
  room,
  photo,
}: {
  call: LiveCall;
  room: Room;
  photo: CallPhoto;
}) {
  const { t } = useTranslation('liveCalls');
  const name = getFirstName(call.partner.displayName);
  const promptEnd = new Date(call.topicPromptAt ?? 0).getTime() + PROMPT_DURATION_MS;
  const isPromptVisible = !useHasPassed(promptEnd) && call.side === 'fan';
  const isMinuteVisible = useHasJustGrown(call.extraMinutes) && call.side === 'fan';
  const [partner] = room.publishers;

  if (room.status !== 'connected') {
    return <Banner icon={WifiOff} title={t('outage.own')} message={t('outage.ownMessage')} />;
  }
  if (call.status === 'paused' || call.status === 'interrupted') {
    const isOwnOutage = call.partnerStatus === 'connected';
    const lossMessage = isOwnOutage ? t('outage.ownLoss') : t(`outage.loss.${call.side}`);
    return (
      <Banner
        icon={WifiOff}
        title={isOwnOutage ? t('outage.own') : t('outage.partner', { name })}
        message={call.status === 'paused' ? t('outage.paused') : lossMessage}
      />
    );
  }
  return (
    <>
      {isPromptVisible && <Banner icon={MessageCircle} title={t('topicPrompt', { name })} />}
      {isMinuteVisible && <Banner icon={Gift} title={t('minuteAdded', { name })} />}
      {partner?.isMicrophoneOn === false && (
        <Banner icon={MicOff} title={t('partnerMuted', { name })} />
      )}
      <PhotoBanner photo={photo} name={name} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 14, borderRadius: radii.large, backgroundColor: colors.bar },
});
