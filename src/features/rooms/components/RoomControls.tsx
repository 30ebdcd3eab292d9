import type { LucideIcon } from 'lucide-react-native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import type { Room } from '../hooks/useRoom';

const VARIANTS = {
  filled: { backgroundColor: colors.track, color: colors.textPrimary },
  inverse: { backgroundColor: colors.textPrimary, color: colors.onAccent },
  danger: { backgroundColor: colors.danger, color: colors.onAccent },
  disabled: { backgroundColor: colors.border, color: colors.textTertiary },
};

interface RoomControlProps {
  icon: LucideIcon;
  label: string;
  /** For screen readers, when `label` alone does not name the action. */
  actionLabel?: string;
  onPress: () => void;
  variant?: 'filled' | 'inverse' | 'danger';
  isDisabled?: boolean;
}

export function RoomControl({
  icon: Icon,
  label,
  actionLabel = label,
  onPress,
  variant = 'filled',
  isDisabled,
}: RoomControlProps) {
  const { backgroundColor, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={actionLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon size={sizes.icon} color={color} />
      </View>
      <AppText
        variant="footnote"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function RoomControlBar({ children }: PropsWithChildren) {
  return <View style={styles.bar}>{children}</View>;
}

/** Mute, camera and flip, as the props of a `RoomControl`. */
export function useDeviceControls({ localMedia, isMutedByHost }: Room) {
  const { t } = useTranslation('rooms');
  const { microphone, camera, flipCamera } = localMedia;
  const isAudible = microphone.isOn && !isMutedByHost;
  return [
    {
      id: 'microphone',
      icon: isAudible ? Mic : MicOff,
      label: isAudible ? t('controls.mute') : t('controls.muted'),
      actionLabel: isAudible ? t('controls.muteMicrophone') : t('controls.unmuteMicrophone'),
      variant: isAudible ? 'filled' : 'inverse',
      isDisabled: isMutedByHost,
      onPress: microphone.toggle,
    },
    {
      id: 'camera',
      icon: camera.isOn ? Video : VideoOff,
      label: t('controls.camera'),
      actionLabel: camera.isOn ? t('controls.turnCameraOff') : t('controls.turnCameraOn'),
      variant: camera.isOn ? 'filled' : 'inverse',
      isDisabled: false,
      onPress: camera.toggle,
    },
    {
      id: 'flip',
      icon: SwitchCamera,
      label: t('controls.flip'),
      actionLabel: t('controls.flipCamera'),
      variant: 'filled',
      isDisabled: !camera.isOn,
      onPress: flipCamera,
    },
  ] as const;
}

export function DeviceControls({ room }: { room: Room }) {
  return useDeviceControls(room).map(({ id, ...props }) => <RoomControl key={id} {...props} />);
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: radii.extraLarge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  control: { flex: 1, maxWidth: 76, alignItems: 'center', gap: 6 },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
