import { and, asc, count, eq, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { callSlots } from '../../db/schema/calls.js';
import { starProfiles } from '../../db/schema/stars.js';
import { users } from '../../db/schema/users.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { getSellingStar } from '../users/selling-star.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import { hasSlotAlert } from './alerts.js';
import { buildUpcomingFilter } from './scheduling.js';
import { buildOnSaleFilter, getCallSettings, type CallSlot } from './slots.js';

const HOST_WINDOW_MS = 7 * DAY_MS;

/** A viewer's own reservation stays available, so that an interrupted payment can resume. */
function getAvailability(slot: CallSlot, viewerId: string): 'available' | 'taken' | 'own' {
  if (slot.bookedBy === viewerId) return 'own';
  const isHeldByOther = slot.reservedBy !== null && slot.reservedBy !== viewerId;
  return slot.status === 'open' && !isHeldByOther ? 'available' : 'taken';
}

export async function getCallOffer(context: AppContext, viewerId: string, starId: string) {
  const star = await getSellingStar(context, viewerId, starId);
  const { excludedTopics, isPaused } = await getCallSettings(context, starId);
  const slots = await context.db
    .select()
    .from(callSlots)
    .where(
      and(buildUpcomingFilter(starId), isPaused ? eq(callSlots.bookedBy, viewerId) : undefined),
    )
    .orderBy(asc(callSlots.startAt));
  return {
    star,
    excludedTopics,
    slots: slots.map((slot) => ({ ...slot, availability: getAvailability(slot, viewerId) })),
    hasAlert: await hasSlotAlert(context, viewerId, starId),
  };
}

/** The stars with a slot on sale in the next 7 days, the soonest first. */
export async function listCallHosts(context: AppContext, viewerId: string, query: PageQuery) {
  const nextStartAt = sql`min(${callSlots.startAt})`.mapWith(callSlots.startAt);
  const keyset = buildKeyset(query, nextStartAt, callSlots.starId, 'asc');
  const hosts = await context.db
    .select({
      id: callSlots.starId,
      star: selectUserSummary(callSlots.starId),
      occupation: starProfiles.occupation,
      nextStartAt,
      minPriceCents: sql<number>`min(${callSlots.priceCents})`,
      slotCount: count(),
    })
    .from(callSlots)
    .innerJoin(starProfiles, eq(starProfiles.userId, callSlots.starId))
    .innerJoin(users, and(eq(users.id, callSlots.starId), eq(users.accountStatus, 'active')))
    .where(
      and(
        buildOnSaleFilter(),
        lt(callSlots.startAt, addMilliseconds(new Date(), HOST_WINDOW_MS)),
        buildAuthorFilter(viewerId, callSlots.starId),
      ),
    )
    .groupBy(callSlots.starId, starProfiles.userId)
    .having(keyset.filter)
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(hosts, query, (host) => host.nextStartAt);
}
