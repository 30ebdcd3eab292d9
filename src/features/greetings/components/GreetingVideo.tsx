import type { MediaAsset } from '@/api/generated/api.schemas';
import { VideoPlayer } from '@/features/media/components/VideoPlayer';

/** A taller video is letterboxed, so that its controls stay on screen. */
const MIN_ASPECT_RATIO = 3 / 4;

/** Renders nothing until the server has encoded the upload. */
export function GreetingVideo({ video }: { video: MediaAsset }) {
  if (video.height === 0) return null;
  return (
    <VideoPlayer
      url={video.url}
      posterUrl={video.mediumUrl}
      aspectRatio={Math.max(MIN_ASPECT_RATIO, video.width / video.height)}
    />
  );
}
