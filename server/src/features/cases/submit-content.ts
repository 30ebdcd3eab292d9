import type { AppContext } from '../../context.js';
import { AppError } from '../../http/errors.js';
import { attachMedia, getMediaVisibility } from '../media/attachments.js';
import type { MediaPurpose } from '../media/purposes.js';
import type { ContentType, Visibility } from '../visibility/schemas.js';
import { openCase } from './service.js';

interface ContentSubmission {
  targetType: ContentType;
  targetId: string;
  authorId: string;
  text: string;
  isTextHeld: boolean;
  media?: { purpose: MediaPurpose; mediaIds: string[] };
  /** For an edit: the visibility before it. */
  currentVisibility?: Visibility;
}

/** An edit must not release an item that staff still have to decide, or have removed. */
export function assertContentEditable(targetId: string, visibility: Visibility | undefined): void {
  if (
    visibility === 'held' ||
    visibility === 'hidden' ||
    visibility === 'removed' ||
    visibility === 'deleted'
  ) {
    throw new AppError(409, 'content_locked', `Content ${targetId} is ${visibility}`);
  }
}

/**
 * Attaches the uploads of new or edited content, opens a case for held text, and returns the
 * visibility to store. Call it in the transaction that saves the content.
 */
export async function submitContent(
  context: AppContext,
  submission: ContentSubmission,
): Promise<Visibility> {
  const { targetType, targetId, authorId, text, media } = submission;
  assertContentEditable(targetId, submission.currentVisibility);
  if (media) await attachMedia(context, { ...media, ownerId: authorId, targetType, targetId });

  if (submission.isTextHeld) {
    await openCase(context, {
      source: 'held_text',
      targetType,
      targetId,
      authorId,
      snapshot: { text, mediaIds: media?.mediaIds ?? [] },
    });
    return 'held';
  }
  return media ? getMediaVisibility(context, media.mediaIds) : 'visible';
}
