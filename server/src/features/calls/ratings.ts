import { and, asc, eq, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { callRatings, callSlots } from '../../db/schema/calls.js';
import { AppError } from '../../http/errors.js';
import { getOwnSlot } from './bookings.js';
import type { CallRating } from './schemas.js';

/** The star's average moves only in groups of this size, so no single score can be derived. */
const RATING_GROUP_SIZE = 5;

export async function rateCall(
  context: AppContext,
  raterId: string,
  slotId: string,
  rating: CallRating,
): Promise<void> {
  const slot = await getOwnSlot(context, raterId, slotId);
  if (slot.cancelledAt || (slot.status !== 'done' && slot.status !== 'refunded')) {
    throw new AppError(409, 'call_not_rateable', `Call slot ${slotId} has not taken place`);
  }
  await context.db
    .insert(callRatings)
    .values({ slotId, raterId, ...rating })
    .onConflictDoUpdate({ target: [callRatings.slotId, callRatings.raterId], set: rating });
}

export async function getRatingSummary({ db }: AppContext, starId: string) {
  const ratings = db
    .select({
      score: callRatings.score,
      position: sql`row_number() over (order by ${asc(callRatings.createdAt)})`.as('position'),
      totalCount: sql`count(*) over ()`.as('total_count'),
    })
    .from(callRatings)
    .innerJoin(callSlots, eq(callSlots.id, callRatings.slotId))
    .where(and(eq(callSlots.starId, starId), ne(callRatings.raterId, starId)))
    .as('ratings');
  const [summary] = await db
    .select({
      ratingCount: sql<number>`count(*)::int`,
      averageScore: sql<number | null>`round(avg(${ratings.score}), 1)::float`,
    })
    .from(ratings)
    .where(
      sql`${ratings.position} <= ${ratings.totalCount} - ${ratings.totalCount} % ${RATING_GROUP_SIZE}`,
    );
  return summary ?? { ratingCount: 0, averageScore: null };
}
