import { eq, not, notInArray, sql } from 'drizzle-orm';
import { activityLikes } from '../../db/schema/activities.js';
import { addresses } from '../../db/schema/addresses.js';
import { bidders, bids } from '../../db/schema/auctions.js';
import { auditionEntries } from '../../db/schema/auditions.js';
import { authSessions } from '../../db/schema/auth.js';
import { blocks } from '../../db/schema/blocks.js';
import {
  callRatings,
  callRuleAcceptances,
  callSlotAlerts,
  callSlots,
} from '../../db/schema/calls.js';
import { reports } from '../../db/schema/cases.js';
import {
  groupMembers,
  groupMessageReactions,
  groupMessages,
  groupMutes,
  groupReadMarkers,
} from '../../db/schema/fan-groups.js';
import { greetingOrders } from '../../db/schema/greetings.js';
import { groupEntries, groupEntryLikes, groupVotes } from '../../db/schema/group-activities.js';
import { sessionQuestions } from '../../db/schema/learning-sessions.js';
import { credits, entitlements, purchaseIntents, purchases } from '../../db/schema/ledger.js';
import { notifications } from '../../db/schema/notifications.js';
import { qaMessages } from '../../db/schema/qa.js';
import { quizAnswers, quizDisputes, quizPreferences } from '../../db/schema/quizzes.js';
import { presenceIntervals, roomMembers } from '../../db/schema/rooms.js';
import { decisions } from '../../db/schema/sanctions.js';
import { seats } from '../../db/schema/seats.js';
import { shipments } from '../../db/schema/shipments.js';
import { souvenirEvents, souvenirs } from '../../db/schema/souvenirs.js';
import { follows } from '../../db/schema/stars.js';
import { defineDataSet, type DataSet } from './data-set.js';

const DELETE = { erasure: 'delete' } as const;
/** Ids and amounts only, or erased by `purgeModerationData`. */
const KEEP = { erasure: 'keep' } as const;

export const isShipmentInTransit = eq(shipments.status, 'shipped');
export const isSouvenirInTransit = notInArray(souvenirs.status, [
  'unpaid',
  'delivered',
  'cancelled',
]);

/** What any account can have. */
export const FAN_DATA_SETS: DataSet[] = [
  defineDataSet(authSessions, authSessions.userId, { ...DELETE, privateColumns: ['tokenHash'] }),
  defineDataSet(addresses, addresses.userId, DELETE),
  defineDataSet(follows, follows.fanId, DELETE),
  defineDataSet(activityLikes, activityLikes.userId, DELETE),
  defineDataSet(notifications, notifications.userId, DELETE),
  defineDataSet(blocks, blocks.blockerId, KEEP),
  defineDataSet(reports, reports.reporterId, { ...KEEP, privateColumns: ['editedText'] }),
  defineDataSet(decisions, decisions.userId, { ...KEEP, privateColumns: ['staffId', 'note'] }),

  defineDataSet(purchases, purchases.buyerId, { erasure: { title: '', imageMediaId: null } }),
  defineDataSet(purchaseIntents, purchaseIntents.buyerId, {
    erasure: { title: '', imageMediaId: null },
    privateColumns: 'all',
  }),
  defineDataSet(entitlements, entitlements.userId, DELETE),
  defineDataSet(credits, credits.userId, DELETE),
  defineDataSet(bids, bids.bidderId, KEEP),
  defineDataSet(bidders, bidders.userId, DELETE),
  defineDataSet(shipments, shipments.buyerId, {
    erasure: { address: null, trackingNumber: null, cancellationNote: null },
    erasableWhere: not(isShipmentInTransit),
  }),
  defineDataSet(souvenirs, souvenirs.fanId, {
    erasure: {
      address: null,
      trackingNumber: null,
      title: '',
      description: '',
      mediaIds: [],
      visibility: 'deleted',
    },
    erasableWhere: not(isSouvenirInTransit),
  }),
  defineDataSet(
    souvenirEvents,
    (userId) =>
      sql`${souvenirEvents.souvenirId} in (select id from souvenirs where fan_id = ${userId})`,
    {
      erasure: { note: null, mediaId: null },
      privateColumns: ['staffId'],
    },
  ),

  defineDataSet(callSlots, callSlots.bookedBy, { erasure: { namePronunciation: '', note: '' } }),
  defineDataSet(callRatings, callRatings.raterId, DELETE),
  defineDataSet(callRuleAcceptances, callRuleAcceptances.userId, DELETE),
  defineDataSet(callSlotAlerts, callSlotAlerts.fanId, DELETE),
  defineDataSet(roomMembers, roomMembers.userId, { ...DELETE, privateColumns: 'all' }),
  defineDataSet(presenceIntervals, presenceIntervals.userId, DELETE),
  defineDataSet(seats, seats.userId, DELETE),
  defineDataSet(sessionQuestions, sessionQuestions.authorId, DELETE),
  defineDataSet(greetingOrders, greetingOrders.fanId, {
    erasure: {
      recipient: '',
      note: '',
      occasionDate: '1970-01-01',
      videoMediaId: null,
      videoVisibility: null,
      declineReason: null,
    },
  }),
  defineDataSet(qaMessages, qaMessages.senderId, { erasure: { text: '', visibility: 'deleted' } }),

  defineDataSet(groupMembers, groupMembers.userId, DELETE),
  defineDataSet(groupReadMarkers, groupReadMarkers.userId, DELETE),
  defineDataSet(groupMutes, groupMutes.userId, DELETE),
  defineDataSet(groupMessages, groupMessages.senderId, DELETE),
  defineDataSet(groupMessageReactions, groupMessageReactions.userId, DELETE),
  defineDataSet(groupEntries, groupEntries.authorId, DELETE),
  defineDataSet(groupEntryLikes, groupEntryLikes.userId, DELETE),
  defineDataSet(groupVotes, groupVotes.userId, DELETE),
  defineDataSet(auditionEntries, auditionEntries.userId, DELETE),
  defineDataSet(quizAnswers, quizAnswers.userId, DELETE),
  defineDataSet(quizDisputes, quizDisputes.userId, DELETE),
  defineDataSet(quizPreferences, quizPreferences.userId, DELETE),
];
