import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { sendRequest } from '@/api/client';
import type { MediaAsset, MediaPurpose } from '@/api/generated/api.schemas';
import { useServices } from '@/services/ServicesContext';
import type { MediaKind, PickedFile } from '../pickMedia';

export interface Upload {
  key: string;
  kind: MediaKind;
  /** A still to show; null for a video that has not been processed. */
  previewUrl: string | null;
  file?: PickedFile;
  /** From 0 to 1. */
  progress: number;
  /** Set once the server has the file. */
  mediaId?: string;
  error?: unknown;
}

interface UploadOptions {
  purpose: MediaPurpose;
  kinds?: MediaKind[];
  maxCount?: number;
  /** The files of the item that is being edited. */
  initialAssets?: MediaAsset[];
}

export type MediaUploads = ReturnType<typeof useMediaUploads>;

const toUpload = (asset: MediaAsset): Upload => ({
  key: asset.id,
  kind: asset.kind,
  previewUrl: asset.smallUrl,
  progress: 1,
  mediaId: asset.id,
});

/** The files of one form. Each starts uploading when it is added. */
export function useMediaUploads({
  purpose,
  kinds = ['image'],
  maxCount = 10,
  initialAssets = [],
}: UploadOptions) {
  const { files } = useServices();
  const [items, setItems] = useState(() => initialAssets.map(toUpload));
  const controllers = useRef(new Map<string, AbortController>());
  useEffect(() => {
    const activeControllers = controllers.current;
    return () => activeControllers.forEach((controller) => controller.abort());
  }, []);

  const updateItem = (key: string, changes: Partial<Upload>) =>
    setItems((current) =>
      current.map((item) => (item.key === key ? { ...item, ...changes } : item)),
    );

  async function sendFile(key: string, file: PickedFile) {
    const controller = new AbortController();
    controllers.current.set(key, controller);
    updateItem(key, { progress: 0, error: undefined });
    try {
      const form = new FormData();
      form.append('purpose', purpose);
      await files.appendToForm(form, 'file', file);
      const asset = await sendRequest<MediaAsset>({
        method: 'POST',
        url: '/media',
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: ({ progress = 0 }) => updateItem(key, { progress }),
      });
      updateItem(key, { progress: 1, mediaId: asset.id });
    } catch (error) {
      updateItem(key, { error });
    }
  }

  function removeItem(key: string) {
    controllers.current.get(key)?.abort();
    setItems((current) => current.filter((item) => item.key !== key));
  }

  /** With `maxCount` 1, the file replaces the present one. */
  function addFile(file: PickedFile) {
    if (maxCount === 1) items.forEach((item) => removeItem(item.key));
    const key = randomUUID();
    setItems((current) => [
      ...current,
      {
        key,
        file,
        kind: file.kind,
        previewUrl: file.kind === 'image' ? file.uri : null,
        progress: 0,
      },
    ]);
    void sendFile(key, file);
  }

  const mediaIds = items.flatMap((item) => item.mediaId ?? []);
  return {
    items,
    kinds,
    maxCount,
    mediaIds,
    /** False while a file is uploading or has failed. */
    isComplete: mediaIds.length === items.length,
    hasChanges:
      items.map((item) => item.key).join() !== initialAssets.map((asset) => asset.id).join(),
    addFile,
    removeItem,
    retryItem: ({ key, file }: Upload) => file && void sendFile(key, file),
  };
}
