import { captureRef } from 'react-native-view-shot';
import type { CalendarEvent, Files } from '@/services/types';

const fetchBlob = async (url: string) => (await fetch(url)).blob();

/** A download stands in for the share sheet. */
function downloadBlob(blob: Blob, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
  return Promise.resolve();
}

export const browserFiles: Files = {
  appendToForm: async (form, fieldName, { uri }) =>
    form.append(fieldName, await fetchBlob(uri), 'upload'),
  shareRemoteFile: async (url, { fileName }) => downloadBlob(await fetchBlob(url), fileName),
  shareTextFile: (text, { fileName, mimeType }) =>
    downloadBlob(new Blob([text], { type: mimeType }), fileName),
  shareViewImage: async (view) =>
    downloadBlob(
      await fetchBlob(await captureRef(view, { format: 'png', result: 'data-uri' })),
      'footlight.png',
    ),
  clearCache: () => Promise.resolve(),
};

export function downloadCalendarEvent({ title, startDate, endDate }: CalendarEvent): Promise<void> {
  const formatDate = (date: Date) => date.toISOString().replace(/[-:]|\.\d+/g, '');
  const summary = title.replace(/[\\;,]/g, '\\$&').replace(/\s+/g, ' ');
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'BEGIN:VEVENT',
    `DTSTART:${formatDate(startDate)}`,
    `DTEND:${formatDate(endDate)}`,
    `SUMMARY:${summary}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return downloadBlob(new Blob([lines.join('\r\n')], { type: 'text/calendar' }), 'footlight.ics');
}
