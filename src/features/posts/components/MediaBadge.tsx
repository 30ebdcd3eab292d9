import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { MediaAsset } from '@/api/generated/api.schemas';
import { StatusPill } from '@/components/ui/Pill';
import { formatDuration } from '@/lib/format';

/** Says that a cover stands for a video or for several files. */
export function MediaBadge({ media }: { media: MediaAsset[] }) {
  const { t } = useTranslation('posts');
  const [cover] = media;
  if (cover?.kind === 'video')
    return (
      <StatusPill
        icon={Play}
        tone="overlay"
        label={cover.durationMs === null ? t('video') : formatDuration(cover.durationMs)}
      />
    );
  return media.length > 1 ? (
    <StatusPill icon={Images} tone="overlay" label={String(media.length)} />
  ) : null;
}
