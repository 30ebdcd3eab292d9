import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/ListRow';
import { HStack, VStack } from '@/components/ui/Stack';
import type { Room } from '../hooks/useRoom';

/** Explains why a device is needed and offers the fix. Renders nothing while both work. */
export function DeviceProblemNotice({ room }: { room: Room }) {
  const { t } = useTranslation('rooms');
  const { camera, microphone } = room.localMedia;
  const devices = [camera, microphone].filter(({ problem }) => problem);
  const [device] = devices;
  if (!device?.problem) return null;
  const subject = camera.problem === microphone.problem ? 'both' : device.kind;

  return (
    <Card tone="warning">
      <HStack gap={12} align="flex-start">
        <IconTile icon={device.kind === 'camera' ? VideoOff : MicOff} tone="warning" />
        <VStack gap={2} isFlexible>
          <AppText role="alert" variant="bodyStrong">
            {t(`problems.${device.problem}.${subject}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`problems.${device.problem}.message`)}
          </AppText>
        </VStack>
      </HStack>
      <Button
        label={t(`problems.${device.problem}.action`)}
        variant="inverse"
        isCompact
        onPress={() => devices.forEach(({ fixProblem }) => fixProblem())}
      />
    </Card>
  );
}
