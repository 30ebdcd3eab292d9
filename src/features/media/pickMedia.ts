import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import type { MediaAsset } from '@/api/generated/api.schemas';
import { i18n } from '@/i18n';
import type { LocalFile } from '@/services/types';
import { confirmAction } from '@/stores/dialogStore';

/** The server keeps nothing wider than this. */
const MAX_IMAGE_WIDTH = 1600;
const MAX_VIDEO_SECONDS = 300;

export type MediaKind = MediaAsset['kind'];

export interface PickedFile extends LocalFile {
  kind: MediaKind;
}

async function convertImage({ uri, width }: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  if (width > MAX_IMAGE_WIDTH) context.resize({ width: MAX_IMAGE_WIDTH });
  const result = await (
    await context.renderAsync()
  ).saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return { kind: 'image', uri: result.uri, mimeType: 'image/jpeg' };
}

/** Shrinks a photo, and converts the HEIC that iOS returns. */
async function prepareFile(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
  const original: PickedFile = {
    kind: asset.type === 'video' ? 'video' : 'image',
    uri: asset.uri,
    mimeType: asset.mimeType ?? 'application/octet-stream',
  };
  // A file that the device cannot decode is sent as it is: the server accepts it or names the cause.
  return original.kind === 'video' ? original : convertImage(asset).catch(() => original);
}

/** Explains why a permission is needed, with a link to the system settings. */
export function explainPermission(message: string): void {
  confirmAction(
    {
      title: i18n.t('media:permission.title'),
      message,
      confirmLabel: i18n.t('media:permission.openSettings'),
    },
    () => void Linking.openSettings(),
  );
}

export async function pickMedia(
  source: 'camera' | 'gallery',
  kinds: MediaKind[],
  maxCount: number,
): Promise<PickedFile[]> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    explainPermission(i18n.t('media:permission.camera'));
    return [];
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: kinds.map((kind) => (kind === 'image' ? 'images' : 'videos')),
    allowsMultipleSelection: source === 'gallery' && maxCount > 1,
    selectionLimit: maxCount,
    videoMaxDuration: MAX_VIDEO_SECONDS,
  });
  return Promise.all((assets ?? []).slice(0, maxCount).map(prepareFile));
}
