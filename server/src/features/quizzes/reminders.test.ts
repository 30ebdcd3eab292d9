import { describe, expect, it } from 'vitest';
import {
  createOpenQuiz,
  listNotificationTypes,
  sendAnswer,
  sendClose,
} from '../../../test/quizzes.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, type TestUser } from '../../../test/users.js';
import { HOUR_MS } from '../../lib/time.js';
import { announceQuiz } from './reminders.js';

const server = await startTestServer();
const staff = await createStaff(server);

const setRemindersEnabled = (fan: TestUser, remindersEnabled: boolean) =>
  fan.api.put('/quiz-preferences').send({ remindersEnabled, hideQuizResults: false }).expect(200);

/** A quiz that opens after the fan chose whether to be reminded. */
async function createAnnouncedQuiz(remindersEnabled = true) {
  const fan = await createFan(server);
  await setRemindersEnabled(fan, remindersEnabled);
  const quizId = await createOpenQuiz(server);
  await announceQuiz(server.context, { quizId });
  return { fan, quizId };
}

async function listReminders(fan: TestUser, quizId: string) {
  const { upcomingReminders } = (await fan.api.get('/notifications/summary').expect(200)).body;
  return upcomingReminders.filter(({ path }: { path: string }) => path === `/quizzes/${quizId}`);
}

describe('quiz reminders', () => {
  it('reminds a player an hour before an unanswered quiz closes', async () => {
    const { fan } = await createAnnouncedQuiz();

    await server.advanceTime(23 * HOUR_MS);

    expect(await listNotificationTypes(fan)).toEqual(['quizzes.closingSoon']);
  });

  it('does not remind a player who did not ask', async () => {
    const { fan, quizId } = await createAnnouncedQuiz(false);

    expect(await listReminders(fan, quizId)).toEqual([]);
  });

  it('schedules one reminder for an open quiz when the player turns reminders on', async () => {
    const { fan, quizId } = await createAnnouncedQuiz(false);

    await setRemindersEnabled(fan, true);
    await setRemindersEnabled(fan, true);

    expect(await listReminders(fan, quizId)).toHaveLength(1);
  });

  it('cancels the reminder when the player turns reminders off', async () => {
    const { fan, quizId } = await createAnnouncedQuiz();

    await setRemindersEnabled(fan, false);

    expect(await listReminders(fan, quizId)).toEqual([]);
  });

  it('cancels the reminder when the player answers', async () => {
    const { fan, quizId } = await createAnnouncedQuiz();

    await sendAnswer(fan, quizId, 0).expect(204);

    expect(await listReminders(fan, quizId)).toEqual([]);
  });

  it('cancels the reminder when staff close the quiz early', async () => {
    const { fan, quizId } = await createAnnouncedQuiz();

    await sendClose(staff, quizId).expect(204);
    await server.runJobs();

    expect(await listReminders(fan, quizId)).toEqual([]);
  });
});
