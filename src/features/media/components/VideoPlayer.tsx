import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { resolveUrl } from '@/api/client';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { colors, radii } from '@/constants/theme';

function ActivePlayer({ url }: { url: string }) {
  // A renewed signature must not restart playback, so it is applied only after a failed request.
  const [initialUrl] = useState(url);
  const player = useVideoPlayer(resolveUrl(initialUrl));
  const [loadedUrl, setLoadedUrl] = useState(url);
  const resumeWithLatestUrl = useEffectEvent(async () => {
    if (url === loadedUrl) return;
    const { currentTime } = player;
    setLoadedUrl(url);
    await player.replaceAsync(resolveUrl(url));
    player.seekBy(currentTime);
    player.play();
  });

  useEffect(() => {
    player.play();
    const subscription = player.addListener(
      'statusChange',
      ({ status }) => status === 'error' && void resumeWithLatestUrl(),
    );
    return () => subscription.remove();
  }, [player]);

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      playsInline
      style={styles.video}
    />
  );
}

interface VideoPlayerProps {
  /** An API URL or a local URI. */
  url: string;
  posterUrl?: string;
  aspectRatio?: number;
  startsPlaying?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The native player exists only while playing on the focused screen: on iOS it would silence a call. */
export function VideoPlayer({
  url,
  posterUrl,
  aspectRatio = 3 / 4,
  startsPlaying = false,
  style,
}: VideoPlayerProps) {
  const { t } = useTranslation('media');
  const [isStarted, setIsStarted] = useState(startsPlaying);
  const isFocused = useIsFocused();
  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      {isStarted && isFocused ? (
        <ActivePlayer key={url.split('?')[0]} url={url} />
      ) : (
        <>
          <RemoteImage url={posterUrl} style={StyleSheet.absoluteFill} />
          <IconButton
            icon={Play}
            label={t('playVideo')}
            variant="inverse"
            onPress={() => setIsStarted(true)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.large,
    backgroundColor: colors.black,
  },
  video: { width: '100%', height: '100%' },
});
