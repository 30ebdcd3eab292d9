import type { Feature } from '../../feature.js';
import { handleJob } from '../../jobs/job.js';
import { QUIZZES_CHANNEL_ID, quizEventSchemas } from './events.js';
import {
  announceQuizJob,
  lockQuizJob,
  maintainQuizzesJob,
  notifyPlayersJob,
  rebuildScoresJob,
  scoreQuizJob,
  tallyGroupsJob,
} from './jobs.js';
import { leaderboardRoutes } from './leaderboards/routes.js';
import { lockQuiz, tallyGroups } from './lock.js';
import { maintainQuizzes } from './maintenance.js';
import { quizNotifications } from './notification-kinds.js';
import { announceQuiz } from './reminders.js';
import { notifyPlayers } from './result-notifications.js';
import { playerRoutes, studioRoutes } from './routes.js';
import { rebuildScores, scoreQuiz } from './scoring.js';
import { staffRoutes } from './staff/routes.js';

export const quizzesFeature: Feature = {
  routes: [...playerRoutes, ...leaderboardRoutes, ...studioRoutes, ...staffRoutes],
  jobs: [
    handleJob(announceQuizJob, announceQuiz),
    handleJob(lockQuizJob, lockQuiz),
    handleJob(tallyGroupsJob, tallyGroups),
    handleJob(scoreQuizJob, scoreQuiz),
    handleJob(notifyPlayersJob, notifyPlayers),
    handleJob(rebuildScoresJob, rebuildScores),
    { ...handleJob(maintainQuizzesJob, maintainQuizzes), schedule: '* * * * *' },
  ],
  channels: { quizzes: (_context, _user, id) => Promise.resolve(id === QUIZZES_CHANNEL_ID) },
  events: quizEventSchemas,
  notifications: quizNotifications,
};
