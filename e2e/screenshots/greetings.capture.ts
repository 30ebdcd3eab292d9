import { fillField, tapButton } from '../support/actions';
import { findStarId } from '../support/api';
import { recordClip, waitForPlayback } from '../support/camera';
import { captureRoute, captureScreen } from '../support/capture';
import { createAccount, test } from '../support/fixtures';

test('ordering a greeting', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test');
  const starId = await findStarId(api, 'Sam');
  await captureRoute(page, `/stars/${starId}?tab=greetings`, 'greetings/profile-tab');
  await tapButton(page, /^Order for/);
  await fillField(page, 'Who is it for?', 'Rosa');
  await fillField(page, 'The big day', `${new Date().getFullYear() + 1}-01-16`);
  await fillField(
    page,
    'What should Sam know?',
    'My mom turns 60. Please tease her about her suitcases.',
  );
  await captureScreen(page, 'greetings/request');
  for (const { path, status } of (await api.get('/purchases?filter=greetings')).items) {
    await captureRoute(page, path, `greetings/order-${status}`);
  }
});

test('recording a greeting', async ({ devices }) => {
  const { page } = await devices.open('star@footlight.test', '/studio/greetings');
  await captureScreen(page, 'greetings/queue');
  await tapButton(page, /^On sale for/);
  await captureScreen(page, 'greetings/settings');
  await page.reload();
  await tapButton(page, /For Abena/);
  await captureScreen(page, 'greetings/star-request');
  await tapButton(page, 'Decline');
  await captureScreen(page, 'greetings/decline');
  await page.reload();
  await tapButton(page, 'Record video');
  await page.getByRole('button', { name: 'Start recording', disabled: false }).waitFor();
  await captureScreen(page, 'greetings/recorder');
  await recordClip(page);
  await waitForPlayback(page);
  await captureScreen(page, 'greetings/playback');
});

test('greetings on a small phone in Spanish', async ({ devices }) => {
  const star = await createAccount('star', 'Maximiliano Etxeberria');
  await star.api.put('/me/language', { language: 'es' });
  const viewport = { width: 320, height: 640 };
  const { page } = await devices.open(star, '/studio/greetings', { viewport });
  await captureScreen(page, 'greetings/queue-empty-es');
  const starId = await findStarId(star.api, 'Sam');
  await captureRoute(page, `/stars/${starId}/order-greeting`, 'greetings/request-es');
});
