import { arrayContains, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { activities } from '../../db/schema/activities.js';
import { auctions } from '../../db/schema/auctions.js';
import { callSettings, callSlotAlerts } from '../../db/schema/calls.js';
import { fanGroups } from '../../db/schema/fan-groups.js';
import { greetingOrders, greetingSettings } from '../../db/schema/greetings.js';
import { learningSessions } from '../../db/schema/learning-sessions.js';
import { earnings, purchaseIntents, purchases } from '../../db/schema/ledger.js';
import { marketItems } from '../../db/schema/marketplace.js';
import { meetupVenues } from '../../db/schema/meetups.js';
import { paidPosts } from '../../db/schema/paid-posts.js';
import { payouts } from '../../db/schema/payouts.js';
import { quizStarAnswers } from '../../db/schema/quizzes.js';
import { scheduleEntries } from '../../db/schema/schedule.js';
import { hostedEvents } from '../../db/schema/seats.js';
import { shipmentLines } from '../../db/schema/shipments.js';
import { souvenirSettings } from '../../db/schema/souvenirs.js';
import { follows, starProfiles } from '../../db/schema/stars.js';
import { defineDataSet, type DataSet } from './data-set.js';

const ERASED_LISTING = { title: '', description: '', mediaIds: [], visibility: 'deleted' as const };

/** A title that a star wrote can contain their name, also where a buyer's order copied it. */
const ERASED_SALE = { erasure: { title: '', imageMediaId: null }, privateColumns: 'all' } as const;

const buildEventFilter = (eventId: PgColumn) => (starId: string) =>
  sql`${eventId} in (select id from hosted_events where star_id = ${starId})`;

/** What a star or an applicant has in addition. */
export const STAR_DATA_SETS: DataSet[] = [
  defineDataSet(starProfiles, starProfiles.userId, {
    erasure: {
      occupation: '',
      bio: '',
      rejectionReason: null,
      proofMediaIds: [],
      followerCount: 0,
    },
  }),
  defineDataSet(follows, follows.starId, { erasure: 'delete', privateColumns: 'all' }),
  defineDataSet(activities, activities.starId, { erasure: 'delete' }),
  defineDataSet(paidPosts, paidPosts.starId, { erasure: 'delete' }),
  defineDataSet(fanGroups, fanGroups.id, { erasure: { name: null } }),
  defineDataSet(quizStarAnswers, quizStarAnswers.starId, { erasure: 'delete' }),

  defineDataSet(scheduleEntries, scheduleEntries.starId, { erasure: 'delete' }),
  defineDataSet(callSettings, callSettings.starId, { erasure: 'delete' }),
  defineDataSet(callSlotAlerts, callSlotAlerts.starId, {
    erasure: 'delete',
    privateColumns: 'all',
  }),
  defineDataSet(greetingSettings, greetingSettings.starId, { erasure: 'delete' }),
  defineDataSet(greetingOrders, greetingOrders.starId, {
    erasure: { videoMediaId: null, videoVisibility: null, declineReason: null },
    privateColumns: 'all',
  }),
  defineDataSet(hostedEvents, hostedEvents.starId, {
    erasure: { title: '', description: '', coverMediaId: null, visibility: 'deleted' },
  }),
  defineDataSet(learningSessions, buildEventFilter(learningSessions.id), {
    erasure: { objectives: [] },
  }),
  defineDataSet(meetupVenues, buildEventFilter(meetupVenues.meetupId), {
    erasure: { name: '', address: '' },
  }),

  defineDataSet(marketItems, marketItems.starId, { erasure: ERASED_LISTING }),
  defineDataSet(auctions, auctions.starId, { erasure: ERASED_LISTING }),
  defineDataSet(souvenirSettings, souvenirSettings.starId, { erasure: 'delete' }),
  defineDataSet(shipmentLines, shipmentLines.starId, ERASED_SALE),
  defineDataSet(purchases, (starId) => arrayContains(purchases.sellerIds, [starId]), ERASED_SALE),
  defineDataSet(
    purchaseIntents,
    (starId) => arrayContains(purchaseIntents.sellerIds, [starId]),
    ERASED_SALE,
  ),
  defineDataSet(earnings, earnings.starId, { erasure: 'keep' }),
  defineDataSet(payouts, payouts.starId, { erasure: { reference: '' } }),
];
