import { z } from 'zod';
import { defineJob } from '../../jobs/job.js';

const quizPayloadSchema = z.object({ quizId: z.uuid() });

export const announceQuizJob = defineJob('announce_quiz', quizPayloadSchema);
export const lockQuizJob = defineJob('lock_quiz', quizPayloadSchema);
export const tallyGroupsJob = defineJob('tally_quiz_groups', quizPayloadSchema);
export const scoreQuizJob = defineJob(
  'score_quiz',
  quizPayloadSchema.extend({ periodKey: z.string() }),
);
export const notifyPlayersJob = defineJob('notify_quiz_players', quizPayloadSchema);
/** Enqueued by the trigger `users_rebuild_quiz_scores`. */
export const rebuildScoresJob = defineJob('rebuild_quiz_scores', z.object({ userId: z.uuid() }));
export const maintainQuizzesJob = defineJob('maintain_quizzes', z.object({}));
