import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { HStack } from '@/components/ui/Stack';
import { colors, sizes } from '@/constants/theme';
import type { LocalDevice } from '@/features/rooms/hooks/useLocalMedia';
import type { Room } from '@/features/rooms/hooks/useRoom';

const AUDIBLE_LEVEL = 0.02;

const RESULTS = {
  passed: { Icon: CircleCheck, color: colors.success },
  pending: { Icon: CircleDashed, color: colors.textTertiary },
  failed: { Icon: CircleAlert, color: colors.warning },
};

interface Check {
  result: keyof typeof RESULTS;
  text: string;
  advice?: string;
  fix?: { label: string; onPress: () => void };
}

function CheckRow({ icon: Icon, title, check }: { icon: LucideIcon; title: string; check: Check }) {
  const result = RESULTS[check.result];
  return (
    <View style={styles.row}>
      <HStack gap={12} style={styles.summary}>
        <Icon size={sizes.icon} color={colors.textSecondary} />
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary" align="right" isFlexible>
          {check.text}
        </AppText>
        {check.fix ? (
          <Button {...check.fix} variant="secondary" isCompact />
        ) : (
          <result.Icon size={sizes.icon} color={result.color} />
        )}
      </HStack>
      {check.advice !== undefined && (
        <AppText variant="caption" color="warning" style={styles.advice}>
          {check.advice}
        </AppText>
      )}
    </View>
  );
}

export function DeviceChecks({ room }: { room: Room }) {
  const { t } = useTranslation('liveCalls');
  const { localMedia, onMicrophoneLevel, status, quality } = room;
  const [isHeard, setIsHeard] = useState(false);
  useEffect(
    () => onMicrophoneLevel((level) => level > AUDIBLE_LEVEL && setIsHeard(true)),
    [onMicrophoneLevel],
  );
  const pending: Check = { result: 'pending', text: t('checks.checking') };

  /** `DeviceProblemNotice` offers the fix for a device that did not open. */
  function checkDevice({ problem, track, isOn, toggle }: LocalDevice, whenOn: Check): Check {
    if (problem) return { result: 'failed', text: t(`checks.${problem}`) };
    if (isOn) return track ? whenOn : pending;
    const fix = { label: t('checks.turnOn'), onPress: toggle };
    return { result: 'failed', text: t('checks.off'), fix };
  }

  function checkNetwork(): Check {
    if (status === 'reconnecting')
      return { result: 'failed', text: t('checks.retrying'), advice: t('checks.retryingAdvice') };
    if (quality === 'poor')
      return { result: 'failed', text: t('checks.poor'), advice: t('checks.poorAdvice') };
    return quality ? { result: 'passed', text: t(`checks.${quality}`) } : pending;
  }

  const hearing: Check = isHeard
    ? { result: 'passed', text: t('checks.heard') }
    : { result: 'pending', text: t('checks.speak') };
  const cameraCheck = checkDevice(localMedia.camera, {
    result: 'passed',
    text: t('checks.working'),
  });
  return (
    <ListGroup>
      <CheckRow icon={Video} title={t('checks.camera')} check={cameraCheck} />
      <CheckRow
        icon={Mic}
        title={t('checks.microphone')}
        check={checkDevice(localMedia.microphone, hearing)}
      />
      <CheckRow icon={Wifi} title={t('checks.network')} check={checkNetwork()} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: 4, borderTopWidth: 1, borderColor: colors.border },
  summary: { minHeight: 48, paddingVertical: 2 },
  advice: { paddingLeft: 32, paddingBottom: 12 },
});
