import { z } from 'zod';
import type { AppContext } from '../../src/context.js';
import { saveSettings } from '../../src/features/souvenirs/terms.js';
import { definePublicRoute, type Route } from '../../src/http/route.js';
import { addMilliseconds, SECOND_MS } from '../../src/lib/time.js';
import { createUser } from '../factories.js';
import { setArtworkAvatar } from '../seed/artwork.js';
import { createPhotos } from '../seed/shop/listings.js';
import {
  createAddress,
  createAuction,
  createBid,
  createMarketItem,
  createSouvenir,
} from '../shop-factories.js';

const idSchema = z.object({ id: z.string() });

async function createSeller(context: AppContext): Promise<string> {
  const { id } = await createUser(context, 'star', { displayName: 'Milo Hart' });
  await setArtworkAvatar(context, id, 'portrait-guitarist');
  return id;
}

export const shopDevRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/dev/auctions',
    operationId: 'createDevAuction',
    body: z.object({ remainingSeconds: z.int(), currentBidCents: z.int().optional() }),
    response: idSchema,
    async handler({ context, body }) {
      const starId = await createSeller(context);
      const id = await createAuction(context, starId, {
        ...(await createPhotos(context, 'auction', starId, ['product-guitar'])),
        endsAt: addMilliseconds(new Date(), body.remainingSeconds * SECOND_MS),
      });
      if (body.currentBidCents === undefined) return { id };
      const bidder = await createUser(context, 'fan', { displayName: 'Ada Quinn' });
      await createBid(context, bidder.id, id, body.currentBidCents);
      return { id };
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/dev/market-items',
    operationId: 'createDevMarketItem',
    body: z.object({ title: z.string(), stock: z.int() }),
    response: idSchema,
    async handler({ context, body }) {
      const starId = await createSeller(context);
      const photos = await createPhotos(context, 'market_item', starId, ['product-vinyl']);
      return { id: await createMarketItem(context, starId, { ...body, ...photos }) };
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/dev/souvenirs',
    operationId: 'createDevSouvenir',
    body: z.object({ fanId: z.uuid(), title: z.string() }),
    response: idSchema,
    async handler({ context, body: { fanId, title } }) {
      const starId = await createSeller(context);
      await saveSettings(context, starId, { signingFeeCents: 4000, isAccepting: true });
      const { id, mediaIds } = await createPhotos(context, 'souvenir', fanId, ['product-guitar']);
      await createSouvenir(context, fanId, id, {
        starId,
        title,
        mediaIds,
        description: 'Please sign the body.',
        addressId: await createAddress(context, fanId),
      });
      return { id };
    },
  }),
];
