import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../../src/context.js';
import { addMilliseconds, DAY_MS } from '../../../src/lib/time.js';
import { createArtworkMedia } from '../artwork.js';

/** Saved address ids by the fan's first name. */
export type AddressIds = Record<'niamh' | 'tomas' | 'kofi' | 'ruth', string>;

export const getPastTime = (ageDays: number) => addMilliseconds(new Date(), -ageDays * DAY_MS);

/** Chooses the id of a listing or a souvenir, and stores its approved photos. */
export async function createPhotos(
  context: AppContext,
  targetType: 'market_item' | 'auction' | 'souvenir',
  ownerId: string,
  artworks: string[],
) {
  const id = randomUUID();
  const purpose = targetType === 'souvenir' ? 'souvenir' : 'shop_item';
  const mediaIds: string[] = [];
  for (const artwork of artworks) {
    mediaIds.push(
      await createArtworkMedia(context, artwork, { ownerId, purpose, targetType, targetId: id }),
    );
  }
  return { id, mediaIds };
}
