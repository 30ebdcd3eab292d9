import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/lib/toast';
import { showActionMenu } from '@/stores/dialogStore';
import { pickMedia, type MediaKind } from '../pickMedia';
import type { MediaUploads } from './useMediaUploads';

/** Returns the function that asks for camera or gallery, and adds the chosen files. */
export function useMediaPicker({ kinds, maxCount, items, addFile }: MediaUploads): () => void {
  const { t } = useTranslation('media');

  function pickFiles(source: 'camera' | 'gallery', sourceKinds: MediaKind[]) {
    pickMedia(source, sourceKinds, Math.max(1, maxCount - items.length)).then(
      (files) => files.forEach(addFile),
      () => showToast({ message: t('pickFailed'), tone: 'danger' }),
    );
  }

  return () =>
    showActionMenu([
      { label: t('chooseFromGallery'), icon: Images, onPress: () => pickFiles('gallery', kinds) },
      kinds.includes('image') && {
        label: t('takePhoto'),
        icon: Camera,
        onPress: () => pickFiles('camera', ['image']),
      },
      kinds.includes('video') && {
        label: t('recordVideo'),
        icon: Video,
        onPress: () => pickFiles('camera', ['video']),
      },
    ]);
}
