import { and, asc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { qaBundles, qaOffers, qaThreads } from '../../db/schema/qa.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { getSellingStar } from '../users/selling-star.js';
import type { OfferInput } from './schemas.js';
import { getThread } from './threads.js';

const MAX_OFFERS = 4;

function listOffers({ db }: AppContext, starId: string) {
  return db
    .select()
    .from(qaOffers)
    .where(and(eq(qaOffers.starId, starId), eq(qaOffers.isWithdrawn, false)))
    .orderBy(asc(qaOffers.questionCount));
}

export async function getCatalog(context: AppContext, viewerId: string, starId: string) {
  const star = await getSellingStar(context, viewerId, starId);
  const [thread] = await context.db
    .select({ id: qaThreads.id })
    .from(qaThreads)
    .innerJoin(qaBundles, eq(qaBundles.threadId, qaThreads.id))
    .where(and(eq(qaThreads.fanId, viewerId), eq(qaThreads.starId, starId)))
    .limit(1);
  return {
    star,
    offers: await listOffers(context, starId),
    thread: thread ? await getThread(context, viewerId, thread.id) : null,
  };
}

/** The app chooses `offerId`, so a retry acts once. */
export async function createOffer(
  context: AppContext,
  starId: string,
  offerId: string,
  input: OfferInput,
): Promise<void> {
  await runTransaction(context, async (context) => {
    await lockId(context, starId);
    const offers = await listOffers(context, starId);
    if (offers.some(({ id }) => id === offerId)) return;
    if (offers.some(({ questionCount }) => questionCount === input.questionCount)) {
      throw new AppError(
        409,
        'qa_offer_exists',
        `An offer with questionCount ${input.questionCount} is on sale`,
      );
    }
    if (offers.length >= MAX_OFFERS) {
      throw new AppError(409, 'too_many_qa_offers', `Star ${starId} has ${MAX_OFFERS} offers`, {
        maxCount: MAX_OFFERS,
      });
    }
    await context.db
      .insert(qaOffers)
      .values({ id: offerId, starId, ...input })
      .onConflictDoNothing();
  });
}

/** Bundles already bought keep their questions. */
export async function withdrawOffer({ db }: AppContext, starId: string, offerId: string) {
  const [offer] = await db
    .update(qaOffers)
    .set({ isWithdrawn: true })
    .where(and(eq(qaOffers.id, offerId), eq(qaOffers.starId, starId)))
    .returning();
  requireFound(offer, `Offer ${offerId}`);
}
