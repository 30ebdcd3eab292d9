import { activityContentHandlers } from '../activities/content.js';
import { adContentHandlers } from '../ads/content.js';
import { auctionContentHandlers } from '../auctions/content.js';
import { auditionContentHandlers } from '../auditions/content.js';
import { callContentHandlers } from '../calls/live/content.js';
import type { ContentHandlers } from '../cases/content-handler.js';
import { fanGroupContentHandlers } from '../fan-groups/content.js';
import { greetingContentHandlers } from '../greetings/content.js';
import { groupActivityContentHandlers } from '../group-activities/content.js';
import { learningSessionContentHandlers } from '../learning-sessions/content.js';
import { marketplaceContentHandlers } from '../marketplace/content.js';
import { meetupContentHandlers } from '../meetups/content.js';
import { paidPostContentHandlers } from '../paid-posts/content.js';
import { profileContentHandlers } from '../profiles/content.js';
import { qaContentHandlers } from '../qa/content.js';
import { quizContentHandlers } from '../quizzes/content.js';
import { souvenirContentHandlers } from '../souvenirs/content.js';

export const contentHandlers: ContentHandlers = {
  ...activityContentHandlers,
  ...adContentHandlers,
  ...auctionContentHandlers,
  ...auditionContentHandlers,
  ...callContentHandlers,
  ...fanGroupContentHandlers,
  ...greetingContentHandlers,
  ...groupActivityContentHandlers,
  ...learningSessionContentHandlers,
  ...marketplaceContentHandlers,
  ...meetupContentHandlers,
  ...paidPostContentHandlers,
  ...profileContentHandlers,
  ...qaContentHandlers,
  ...quizContentHandlers,
  ...souvenirContentHandlers,
};
