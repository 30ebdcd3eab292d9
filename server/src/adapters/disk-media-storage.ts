import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from './types.js';

export function createDiskMediaStorage(rootDirectory: string): MediaStorage {
  const getDirectory = (mediaId: string) =>
    path.resolve(rootDirectory, mediaId.slice(0, 2), mediaId);
  return {
    getFilePath: (mediaId, fileName) => path.join(getDirectory(mediaId), fileName),
    async createDirectory(mediaId) {
      await mkdir(getDirectory(mediaId), { recursive: true });
      return getDirectory(mediaId);
    },
    deleteDirectory: (mediaId) => rm(getDirectory(mediaId), { recursive: true, force: true }),
  };
}
