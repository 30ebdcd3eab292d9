import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { UserSummary } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { useServices } from '@/services/ServicesContext';
import type { VideoViewProps } from '@/services/webrtc';
import { useAccount } from '@/stores/authStore';
import type { RoomParticipant } from '../client/types';
import type { Room } from '../hooks/useRoom';

interface TileProps {
  /** `small` has a small avatar and no caption; `full` has no name tag. */
  size?: 'small' | 'medium' | 'full';
  /** Lies above another tile. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface TileContent {
  user: UserSummary;
  name: string;
  isMuted: boolean;
  video: Omit<VideoViewProps, 'style'> | undefined;
  /** Says why there is no video. */
  caption: string;
}

const AVATAR_SIZES = { small: 44, medium: 64, full: 112 };

function Tile({
  size = 'medium',
  isOverlay,
  style,
  children,
  ...content
}: TileProps & TileContent) {
  const { t } = useTranslation('rooms');
  const { VideoView } = useServices().webRtc;
  const { user, name, isMuted, video, caption } = content;
  return (
    <View style={[styles.tile, size !== 'full' && styles.rounded, style]}>
      {video ? (
        <VideoView {...video} isOverlay={isOverlay} style={StyleSheet.absoluteFill} />
      ) : (
        <VStack gap={10} align="center" justify="center" style={styles.placeholder}>
          <Avatar user={user} size={AVATAR_SIZES[size]} />
          {size !== 'small' && (
            <AppText variant="caption" color="textSecondary" align="center">
              {caption}
            </AppText>
          )}
        </VStack>
      )}
      {size !== 'full' && (
        <HStack gap={4} style={styles.tag}>
          <AppText variant="footnote" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {name}
          </AppText>
          {isMuted && (
            <View role="img" aria-label={t('muted')}>
              <MicOff size={12} color={colors.danger} />
            </View>
          )}
        </HStack>
      )}
      {children}
    </View>
  );
}

export function VideoTile({ participant, ...props }: TileProps & { participant: RoomParticipant }) {
  const { t } = useTranslation('rooms');
  const { user, videoTrack, isConnected, isCameraOn, isMicrophoneOn, isMutedByHost } = participant;
  const hasVideo = isConnected && isCameraOn && videoTrack;
  const connectedCaption = isCameraOn ? t('audioOnly') : t('cameraPaused');
  return (
    <Tile
      {...props}
      user={user}
      name={getFirstName(user.displayName)}
      isMuted={!isMicrophoneOn || isMutedByHost}
      video={hasVideo ? { track: videoTrack, testID: 'remote-video' } : undefined}
      caption={isConnected ? connectedCaption : t('connecting')}
    />
  );
}

export function SelfTile({ room, ...props }: TileProps & { room: Room }) {
  const { t } = useTranslation('rooms');
  const { camera, microphone, isMirrored } = room.localMedia;
  const track = camera.isOn ? camera.track : undefined;
  return (
    <Tile
      {...props}
      user={useAccount()}
      name={t('you')}
      isMuted={!microphone.isOn || room.isMutedByHost}
      video={track && { track, isMirrored, testID: 'local-video' }}
      caption={camera.isOn ? t('startingCamera') : t('cameraOff')}
    />
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: colors.card },
  rounded: { borderRadius: radii.large },
  placeholder: { ...StyleSheet.absoluteFill, padding: 8 },
  tag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '88%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
