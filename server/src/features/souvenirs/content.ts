import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { souvenirEvents, souvenirs } from '../../db/schema/souvenirs.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { abortSouvenir, lockSouvenir, settlePayment, type Souvenir } from './transitions.js';

/** Apart from staff, only the star reads a request, and only once the item has reached them. */
async function hasReachedStar(context: AppContext, souvenir: Souvenir, userId: string) {
  const isArrival = and(
    eq(souvenirEvents.souvenirId, souvenir.id),
    eq(souvenirEvents.status, 'at_star'),
  );
  return souvenir.starId === userId && (await context.db.$count(souvenirEvents, isArrival)) > 0;
}

export const souvenirContentHandlers: ContentHandlers<'souvenir'> = {
  souvenir: {
    async findContent(context, id, reporterId) {
      const [souvenir] = await context.db.select().from(souvenirs).where(eq(souvenirs.id, id));
      if (!souvenir) return undefined;
      if (reporterId && !(await hasReachedStar(context, souvenir, reporterId))) return undefined;
      return {
        ...souvenir,
        authorId: souvenir.fanId,
        text: `${souvenir.title}\n${souvenir.description}`,
        path: `/souvenirs/${id}`,
      };
    },

    async setVisibility(context, id, visibility) {
      const souvenir = await lockSouvenir(context, id);
      await context.db.update(souvenirs).set({ visibility }).where(eq(souvenirs.id, id));
      const status = visibility === 'removed' ? await abortSouvenir(context, souvenir) : undefined;
      if (status) await settlePayment(context, souvenir, status, 'content_removed');
    },

    // Each photo is shown by its own status, so a review never holds up the courier.
    onMediaDecided: () => Promise.resolve(),
  },
};
