import { createURL } from 'expo-linking';
import { Share } from 'react-native';

/** Opens the system share sheet with a link to the app route `path`. */
export function shareLink(text: string, path: string): void {
  // The promise rejects when the sheet is dismissed on some platforms; there is nothing to report.
  Share.share({ message: `${text}\n${createURL(path)}` }).catch(() => undefined);
}
