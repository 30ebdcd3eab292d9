import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import type { ContentRecord } from '../cases/content-handler.js';
import { submitContent } from '../cases/submit-content.js';
import { toMediaAsset, type MediaRow } from '../media/assets.js';
import { setMediaWithheld } from '../media/attachments.js';
import { createMediaIdsSchema, mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema } from '../text-check/schemas.js';
import { userSummarySchema, type UserSummary } from '../users/summary.js';
import { isReportable } from '../visibility/reportable.js';
import { visibilitySchema, type Visibility } from '../visibility/schemas.js';

/** What a marketplace item and an auction have in common. */
interface Listing {
  id: string;
  starId: string;
  title: string;
  description: string;
  mediaIds: string[];
  visibility: Visibility;
}

export const listingInputShape = {
  title: createCheckedTextSchema(60, 1, 'label'),
  description: createCheckedTextSchema(2000, 0),
  mediaIds: createMediaIdsSchema(1),
};

export const listingShape = {
  id: z.string(),
  star: userSummarySchema,
  title: z.string(),
  description: z.string(),
  media: z.array(mediaAssetSchema),
  visibility: visibilitySchema,
  createdAt: z.date(),
};

const getListingText = ({ title, description }: Pick<Listing, 'title' | 'description'>) =>
  `${title}\n${description}`.trim();

/** Flattens a row of `{ listing, star, media }` and any further columns. */
export function toListing<Row extends { listing: Listing; star: UserSummary; media: MediaRow[] }>(
  context: AppContext,
  row: Row,
) {
  const listing: Row['listing'] = row.listing;
  return { ...listing, ...row, media: row.media.map((upload) => toMediaAsset(context, upload)) };
}

/** Attaches the photos of a new or edited listing and returns the visibility to store. */
export async function submitListing(
  context: AppContext,
  targetType: 'market_item' | 'auction',
  listing: Omit<Listing, 'visibility'>,
  previous: Listing | undefined,
): Promise<Visibility> {
  const { id, starId, mediaIds } = listing;
  if (previous) requireFound(previous.starId === starId ? previous : null, `${targetType} ${id}`);
  const visibility = await submitContent(context, {
    targetType,
    targetId: id,
    authorId: starId,
    text: getListingText(listing),
    isTextHeld: false,
    media: { purpose: 'shop_item', mediaIds },
    currentVisibility: previous?.visibility,
  });
  const removedMediaIds = previous?.mediaIds.filter((mediaId) => !mediaIds.includes(mediaId));
  await setMediaWithheld(context, removedMediaIds ?? [], true);
  return visibility;
}

export function toListingContent(
  listing: Listing | undefined,
  path: string,
  reporterId: string | undefined,
): ContentRecord | undefined {
  if (!listing || (reporterId && !isReportable(listing.visibility))) return undefined;
  return { ...listing, authorId: listing.starId, text: getListingText(listing), path };
}
