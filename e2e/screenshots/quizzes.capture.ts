import { fillField, getText, tapButton } from '../support/actions';
import type { ApiClient } from '../support/api';
import { captureRoute, captureScreen } from '../support/capture';
import { createAccount, expect, test } from '../support/fixtures';

async function findQuizId(api: ApiClient, status: string, text: string): Promise<string> {
  const { items } = await api.get(`/quizzes?status=${status}`);
  return items.find((quiz: { question: string }) => quiz.question.includes(text)).id;
}

test('playing', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test', '/play');
  await captureScreen(page, 'quizzes/play');
  await tapButton(page, /How many sixes/);
  await page.getByRole('radio', { name: '11 to 15' }).click();
  await expect(getText(page, 'Pick saved')).toBeVisible();
  await captureScreen(page, 'quizzes/open');
  await captureRoute(
    page,
    `/quizzes/${await findQuizId(api, 'locked', 'Best Lead')}`,
    'quizzes/locked',
  );
  await captureRoute(
    page,
    `/quizzes/${await findQuizId(api, 'decided', 'wickets')}`,
    'quizzes/settled',
  );
  await tapButton(page, 'Share the result');
  await captureScreen(page, 'quizzes/share');
  await captureRoute(
    page,
    `/quizzes/${await findQuizId(api, 'decided', 'secret')}`,
    'quizzes/missed',
  );
  await tapButton(page, 'Dispute this result');
  await captureScreen(page, 'quizzes/dispute');
  await captureRoute(page, '/quizzes/record', 'quizzes/record');
  await captureRoute(page, '/quizzes/rules', 'quizzes/rules');
});

test('leaderboards', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test', '/quizzes/leaderboard');
  await captureScreen(page, 'quizzes/leaderboard');
  await page.getByRole('tab', { name: 'Groups' }).click();
  await captureScreen(page, 'quizzes/leaderboard-groups');
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'quizzes/leaderboard-group');
  await page.goto(`/quizzes/leaderboard?quizId=${await findQuizId(api, 'decided', 'wickets')}`);
  await page.getByRole('tab', { name: 'This quiz' }).click();
  await captureScreen(page, 'quizzes/leaderboard-quiz');
});

test('new player', async ({ devices }) => {
  const { page, api } = await devices.open(
    await createAccount('fan', 'Hana Sato'),
    '/quizzes/record',
  );
  await captureScreen(page, 'quizzes/record-empty');
  await api.put('/quiz-preferences', { hideQuizResults: true, remindersEnabled: false });
  await captureRoute(
    page,
    `/quizzes/${await findQuizId(api, 'decided', 'wickets')}`,
    'quizzes/hidden',
  );
});

test('Spanish at 320 points', async ({ devices }) => {
  const account = await createAccount('fan', 'Lucía Fernández');
  await account.api.put('/me/language', { language: 'es' });
  const { page, api } = await devices.open(account, '/play', {
    viewport: { width: 320, height: 640 },
  });
  await captureScreen(page, 'quizzes/small-play');
  await captureRoute(
    page,
    `/quizzes/${await findQuizId(api, 'open', 'sixes')}`,
    'quizzes/small-open',
  );
  await captureRoute(
    page,
    `/quizzes/leaderboard?quizId=${await findQuizId(api, 'decided', 'wickets')}`,
    'quizzes/small-leaderboard',
  );
});

test('featured star', async ({ devices }) => {
  const { page } = await devices.open('star@footlight.test', '/studio/quizzes');
  await captureScreen(page, 'quizzes/studio');
  await tapButton(page, 'Make your pick');
  await captureScreen(page, 'quizzes/studio-answer');
});

test('staff', async ({ devices }) => {
  const { page, api } = await devices.open('staff@footlight.test', '/console/quizzes');
  await captureScreen(page, 'quizzes/console');
  await tapButton(page, /Best Lead/);
  await tapButton(page, 'Settle quiz');
  await page.getByRole('dialog').getByRole('radio', { name: 'Amara Voss' }).click();
  await fillField(page, 'Source, shown to fans', 'Lantern Awards winners list');
  await fillField(page, 'Link (optional)', 'lanternawards.example/winners');
  await captureScreen(page, 'quizzes/console-settle');
  await captureRoute(
    page,
    `/console/quizzes/${await findQuizId(api, 'decided', 'derby')}`,
    'quizzes/console-dispute',
  );
  const openQuizPath = `/console/quizzes/${await findQuizId(api, 'open', 'sixes')}`;
  await captureRoute(page, openQuizPath, 'quizzes/console-open');
  await tapButton(page, /The event started early/);
  await captureScreen(page, 'quizzes/console-retroactive');
  await captureRoute(page, `${openQuizPath}/edit`, 'quizzes/console-edit');
  await captureRoute(page, '/console/quizzes/new', 'quizzes/console-new');
});
