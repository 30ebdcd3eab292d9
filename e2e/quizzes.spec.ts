import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { fillField, getText, tapButton } from './support/actions';
import { devApi } from './support/api';
import { createAccount, expect, test, type Account } from './support/fixtures';

const DAY_MS = 24 * 3600_000;
const CLOSE_REASON = { reason: 'The match has started.' };

const getOption = (page: Page, name: string) => page.getByRole('radio', { name }).last();

/** Its options are Home, Draw and Away. */
async function createQuiz(closesInMs: number, featuredStarId?: string): Promise<string> {
  const question = 'Who wins the harbor final?';
  return (await devApi.post('/dev/quizzes', { question, closesInMs, featuredStarId })).id;
}

/** `player` picked Draw, and the result is Home. */
async function createLostQuiz(staff: Account, player: Account): Promise<string> {
  const quizId = await createQuiz(DAY_MS);
  await player.api.put(`/quizzes/${quizId}/answer`, { choice: 1, revision: 1 });
  await staff.api.post(`/staff/quizzes/${quizId}/close`, CLOSE_REASON);
  await staff.api.post(`/staff/quizzes/${quizId}/settle`, {
    correctIndex: 0,
    sourceName: 'Match report',
  });
  return quizId;
}

async function expectOptionsDisabled(page: Page) {
  for (const name of ['Home', 'Draw', 'Away']) await expect(getOption(page, name)).toBeDisabled();
}

async function selectOption(page: Page, name: string) {
  await getOption(page, name).click();
  await expect(getText(page, 'Pick saved')).toBeVisible();
}

test('acceptance 10: the options of a quiz past closesAt are disabled', async ({ devices }) => {
  const quizId = await createQuiz(-1000);
  const { page, api } = await devices.open(
    await createAccount('fan', 'Late Fan'),
    `/quizzes/${quizId}`,
  );

  await expectOptionsDisabled(page);
  await getOption(page, 'Home').click({ force: true });

  await expect(api.put(`/quizzes/${quizId}/answer`, { choice: 0, revision: 1 })).rejects.toThrow(
    'quiz_locked',
  );
  expect((await api.get(`/quizzes/${quizId}`)).myChoice).toBeNull();
});

test('the options disable at closesAt on a screen that stays open', async ({ devices }) => {
  const staff = await createAccount('staff', 'Quiz Editor');
  const quizId = await createQuiz(DAY_MS);
  const { page } = await devices.open(await createAccount('fan', 'Idle Fan'), `/quizzes/${quizId}`);
  await expect(getOption(page, 'Home')).toBeEnabled();

  const quiz = await staff.api.get(`/staff/quizzes/${quizId}`);
  const closesAt = new Date(Date.now() + 4000).toISOString();
  await staff.api.put(`/staff/quizzes/${quizId}`, {
    ...quiz,
    closesAt,
    featuredStarId: null,
    coverMediaId: null,
    isDraft: false,
  });

  await expectOptionsDisabled(page);
});

test('two fans play a round and see the result and the leaderboard live', async ({ devices }) => {
  const staff = await devices.open(
    await createAccount('staff', 'Quiz Host'),
    '/console/quizzes/new',
  );
  await fillField(staff.page, 'Question', 'Who lifts the Lantern Cup?');
  await fillField(staff.page, 'Option 1', 'Rovers');
  await fillField(staff.page, 'Option 2', 'Wanderers');
  await fillField(staff.page, 'How it’s decided', 'The official match report.');
  await tapButton(staff.page, 'Publish');
  await staff.page.waitForURL(/\/console\/quizzes\/[\da-f-]{36}$/);
  const quizPath = new URL(staff.page.url()).pathname.replace('/console', '');

  const winnerName = `Ada${randomUUID().replace(/\W|\d/g, '')}`;
  const winner = await devices.open(await createAccount('fan', winnerName), quizPath);
  const loser = await devices.open(await createAccount('fan', 'Ben Loser'), quizPath);
  await selectOption(winner.page, 'Rovers');
  await selectOption(loser.page, 'Wanderers');

  await tapButton(staff.page, /^Close now/);
  await fillField(staff.page, 'Reason, shown to fans', CLOSE_REASON.reason);
  await tapButton(staff.page, 'Lock picks');
  for (const { page } of [winner, loser])
    await expect(getOption(page, 'Rovers')).toContainText('50%');

  const winnerBoard = await devices.open(winner, '/quizzes/leaderboard');
  await expect(getText(winnerBoard.page, 'One right pick puts you on the board')).toBeVisible();
  const loserBoard = await devices.open(
    loser,
    `/quizzes/leaderboard?quizId=${quizPath.split('/').at(-1)}`,
  );
  await loserBoard.page.getByRole('tab', { name: 'This quiz' }).click();
  await expect(getText(loserBoard.page, 'Nobody has points from this quiz.')).toBeVisible();

  await tapButton(staff.page, 'Settle quiz');
  await getOption(staff.page, 'Rovers').click();
  await expect(getText(staff.page, 'fan gets +10')).toBeVisible();
  await fillField(staff.page, 'Source, shown to fans', 'Lantern Cup match report');
  await tapButton(staff.page, 'Settle and award points');

  await expect(getText(winner.page, 'You called it.')).toBeVisible();
  await expect(getText(winner.page, /^\+10$/)).toBeVisible();
  await expect(getText(loser.page, 'Not this time.')).toBeVisible();
  await expect(getText(loser.page, 'Source: Lantern Cup match report')).toBeVisible();
  await expect(getText(winnerBoard.page, /right picks? from #\d+|Top of the table/)).toBeVisible();
  await expect(getText(loserBoard.page, winnerName)).toBeVisible();
});

test('a disputed result is corrected, and the player sees why', async ({ devices }) => {
  const staffAccount = await createAccount('staff', 'Quiz Referee');
  const fanAccount = await createAccount('fan', 'Careful Fan');
  const quizId = await createLostQuiz(staffAccount, fanAccount);
  const fan = await devices.open(fanAccount, `/quizzes/${quizId}`);
  await tapButton(fan.page, 'Dispute this result');
  await fillField(fan.page, 'What looks wrong?', 'The last goal was ruled out.');
  await tapButton(fan.page, 'Send dispute');
  await expect(getText(fan.page, 'We’re checking your dispute')).toBeVisible();

  const staff = await devices.open(staffAccount, `/console/quizzes/${quizId}`);
  await expect(getText(staff.page, 'The last goal was ruled out.')).toBeVisible();
  await tapButton(staff.page, 'Correct the result');
  await staff.page.getByRole('dialog').getByRole('radio', { name: 'Draw' }).click();
  await fillField(staff.page, 'Source, shown to fans', 'Amended match report');
  await fillField(staff.page, 'Reason, shown to fans', 'The league amended its report.');
  await tapButton(staff.page, 'Correct and move points');

  await expect(getText(fan.page, 'You called it.')).toBeVisible();
  await expect(getText(fan.page, 'Corrected from “Home” to “Draw”')).toBeVisible();
});

test('the featured star’s pick is revealed at the lock', async ({ devices }) => {
  const staff = await createAccount('staff', 'Quiz Timer');
  const starAccount = await createAccount('star', 'Vera Quill');
  const quizId = await createQuiz(DAY_MS, starAccount.id);
  const star = await devices.open(starAccount, '/studio/quizzes');
  await tapButton(star.page, 'Make your pick');
  await getOption(star.page, 'Away').click();
  await fillField(star.page, 'A word for your fans (optional)', 'They travel well.');
  await tapButton(star.page, 'Save my pick');
  await expect(getText(star.page, 'Vera picked Away')).toBeVisible();
  const fan = await devices.open(await createAccount('fan', 'Curious Fan'), `/quizzes/${quizId}`);
  await expect(getText(fan.page, 'Shown at lock, with Vera’s own pick')).toBeVisible();

  await staff.api.post(`/staff/quizzes/${quizId}/close`, CLOSE_REASON);

  await expect(getText(fan.page, '“They travel well.”')).toBeVisible();
});
