import type { Feature } from './feature.js';
import { accountDeletionFeature } from './features/account-deletion/feature.js';
import { activitiesFeature } from './features/activities/feature.js';
import { addressesFeature } from './features/addresses/feature.js';
import { adsFeature } from './features/ads/feature.js';
import { auctionsFeature } from './features/auctions/feature.js';
import { auditionsFeature } from './features/auditions/feature.js';
import { authFeature } from './features/auth/feature.js';
import { blocksFeature } from './features/blocks/feature.js';
import { callsFeature } from './features/calls/feature.js';
import { liveCallsFeature } from './features/calls/live/feature.js';
import { checkoutFeature } from './features/checkout/feature.js';
import { consoleFeature } from './features/console/feature.js';
import { earningsFeature } from './features/earnings/feature.js';
import { fanGroupsFeature } from './features/fan-groups/feature.js';
import { feedFeature } from './features/feed/feature.js';
import { greetingsFeature } from './features/greetings/feature.js';
import { groupActivitiesFeature } from './features/group-activities/feature.js';
import { healthFeature } from './features/health/feature.js';
import { learningSessionsFeature } from './features/learning-sessions/feature.js';
import { ledgerFeature } from './features/ledger/feature.js';
import { legalFeature } from './features/legal/feature.js';
import { marketplaceFeature } from './features/marketplace/feature.js';
import { mediaFeature } from './features/media/feature.js';
import { meetupsFeature } from './features/meetups/feature.js';
import { notificationsFeature } from './features/notifications/feature.js';
import { oversightFeature } from './features/oversight/feature.js';
import { paidPostsFeature } from './features/paid-posts/feature.js';
import { profilesFeature } from './features/profiles/feature.js';
import { qaFeature } from './features/qa/feature.js';
import { quizzesFeature } from './features/quizzes/feature.js';
import { reportsFeature } from './features/reports/feature.js';
import { reviewFeature } from './features/review/feature.js';
import { roomsFeature } from './features/rooms/feature.js';
import { sanctionsFeature } from './features/sanctions/feature.js';
import { seatsFeature } from './features/seats/feature.js';
import { settingsFeature } from './features/settings/feature.js';
import { souvenirsFeature } from './features/souvenirs/feature.js';
import { starsFeature } from './features/stars/feature.js';
import { textCheckFeature } from './features/text-check/feature.js';
import { uploadReviewFeature } from './features/upload-review/feature.js';

/** A key is the OpenAPI tag of the feature's operations, and names the app's generated module. */
export const features: Record<string, Feature> = {
  'account-deletion': accountDeletionFeature,
  activities: activitiesFeature,
  addresses: addressesFeature,
  ads: adsFeature,
  auctions: auctionsFeature,
  auditions: auditionsFeature,
  auth: authFeature,
  blocks: blocksFeature,
  calls: callsFeature,
  checkout: checkoutFeature,
  console: consoleFeature,
  earnings: earningsFeature,
  'fan-groups': fanGroupsFeature,
  feed: feedFeature,
  greetings: greetingsFeature,
  'group-activities': groupActivitiesFeature,
  health: healthFeature,
  'learning-sessions': learningSessionsFeature,
  ledger: ledgerFeature,
  legal: legalFeature,
  'live-calls': liveCallsFeature,
  marketplace: marketplaceFeature,
  media: mediaFeature,
  meetups: meetupsFeature,
  notifications: notificationsFeature,
  oversight: oversightFeature,
  'paid-posts': paidPostsFeature,
  profiles: profilesFeature,
  qa: qaFeature,
  quizzes: quizzesFeature,
  reports: reportsFeature,
  review: reviewFeature,
  rooms: roomsFeature,
  sanctions: sanctionsFeature,
  seats: seatsFeature,
  settings: settingsFeature,
  souvenirs: souvenirsFeature,
  stars: starsFeature,
  'text-check': textCheckFeature,
  'upload-review': uploadReviewFeature,
};

export const jobHandlers = Object.values(features).flatMap((feature) => feature.jobs ?? []);
