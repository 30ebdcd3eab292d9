import { fillField, tapButton } from '../support/actions';
import { buyItem, findStarId } from '../support/api';
import { captureScreen } from '../support/capture';
import { createAccount, signInAccount, test } from '../support/fixtures';

test('asking questions', async ({ devices }) => {
  const fan = await signInAccount('fan@footlight.test');
  const { page } = await devices.open(fan, `/stars/${await findStarId(fan.api, 'Paolo')}?tab=qa`);
  await captureScreen(page, 'qa/profile-tab');
  await tapButton(page, 'Open chat');
  await fillField(page, 'Ask a question', 'Would you share her recipe?');
  await captureScreen(page, 'qa/thread');
  await tapButton(page, 'Get more');
  await captureScreen(page, 'qa/bundles');
});

test('answering questions', async ({ devices }) => {
  const { page } = await devices.open('star@footlight.test', '/studio/qa');
  await captureScreen(page, 'qa/inbox');
  await tapButton(page, /bundles on sale/);
  await captureScreen(page, 'qa/bundle-editor');
  await page.reload();
  await tapButton(page, /Ruth Adler/);
  await captureScreen(page, 'qa/star-thread');
});

test('an empty thread on a small phone in Spanish', async ({ devices }) => {
  const fan = await createAccount('fan', 'Itziar Goikoetxea');
  await fan.api.put('/me/language', { language: 'es' });
  const catalogPath = `/stars/${await findStarId(fan.api, 'Maya')}/qa-catalog`;
  await buyItem(fan.api, 'qa', (await fan.api.get(catalogPath)).offers[1].id);
  const { thread } = await fan.api.get(catalogPath);
  const viewport = { width: 320, height: 640 };
  const { page } = await devices.open(fan, `/questions/${thread.id}`, { viewport });
  await captureScreen(page, 'qa/thread-empty-es');
});
