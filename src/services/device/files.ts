import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Files } from '../types';

declare global {
  interface FormData {
    /** React Native's form parts refer to a file by its URI. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

const getShareDirectory = () => new Directory(Paths.cache, 'shared');

function createShareFile(fileName: string): File {
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const deviceFiles: Files = {
  appendToForm: (form, fieldName, { uri, mimeType }) =>
    Promise.resolve(form.append(fieldName, { uri, name: 'upload', type: mimeType })),

  async shareRemoteFile(url, { fileName, mimeType }) {
    const file = await File.downloadFileAsync(url, createShareFile(fileName), { idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },

  async shareTextFile(text, { fileName, mimeType }) {
    const file = createShareFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareViewImage(view) {
    const location = await captureRef(view, { format: 'png' });
    // iOS returns a path, and Android a URI.
    await shareAsync(location.startsWith('/') ? `file://${location}` : location, {
      mimeType: 'image/png',
    });
  },

  async clearCache() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
