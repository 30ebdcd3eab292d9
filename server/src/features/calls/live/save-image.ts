import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { AppContext } from '../../../context.js';
import { attachMedia } from '../../media/attachments.js';
import { getIncomingDirectory, ingestMedia } from '../../media/upload.js';

interface CallImage {
  slotId: string;
  ownerId: string;
  purpose: 'call_photo' | 'call_evidence';
  image: Buffer;
}

/** Sends the image through the same processing and check as an upload. Returns its media id. */
export async function saveCallImage(
  context: AppContext,
  { slotId, ownerId, purpose, image }: CallImage,
): Promise<string> {
  const directory = getIncomingDirectory(context);
  const filePath = path.join(directory, randomUUID());
  await mkdir(directory, { recursive: true });
  await writeFile(filePath, image);
  const { id } = await ingestMedia(context, { ownerId, purpose, filePath });
  await attachMedia(context, {
    ownerId,
    purpose,
    mediaIds: [id],
    targetType: 'call',
    targetId: slotId,
  });
  return id;
}
