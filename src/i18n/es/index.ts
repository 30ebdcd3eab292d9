import account from './account.json';
import addresses from './addresses.json';
import ads from './ads.json';
import auctions from './auctions.json';
import auditions from './auditions.json';
import auth from './auth.json';
import blocks from './blocks.json';
import calls from './calls.json';
import camera from './camera.json';
import common from './common.json';
import earnings from './earnings.json';
import events from './events.json';
import fanGroups from './fanGroups.json';
import greetings from './greetings.json';
import groupActivities from './groupActivities.json';
import home from './home.json';
import legal from './legal.json';
import liveCalls from './liveCalls.json';
import marketplace from './marketplace.json';
import media from './media.json';
import notifications from './notifications.json';
import orders from './orders.json';
import oversight from './oversight.json';
import paidPosts from './paidPosts.json';
import payments from './payments.json';
import posts from './posts.json';
import qa from './qa.json';
import quizzes from './quizzes.json';
import reports from './reports.json';
import review from './review.json';
import rooms from './rooms.json';
import sanctions from './sanctions.json';
import shipments from './shipments.json';
import shop from './shop.json';
import souvenirs from './souvenirs.json';
import stars from './stars.json';
import textCheck from './textCheck.json';

export const es = {
  account,
  addresses,
  ads,
  auctions,
  auditions,
  auth,
  blocks,
  calls,
  camera,
  common,
  earnings,
  events,
  fanGroups,
  greetings,
  groupActivities,
  home,
  legal,
  liveCalls,
  marketplace,
  media,
  notifications,
  orders,
  oversight,
  paidPosts,
  payments,
  posts,
  qa,
  quizzes,
  reports,
  review,
  rooms,
  sanctions,
  shipments,
  shop,
  souvenirs,
  stars,
  textCheck,
};
