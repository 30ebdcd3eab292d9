import { fillField, tapButton } from '../support/actions';
import { findStarId } from '../support/api';
import { captureRoute, captureScreen } from '../support/capture';
import { createAccount, expect, test } from '../support/fixtures';

test('sign-in', async ({ devices }) => {
  const page = await devices.openSignedOut();
  await captureScreen(page, 'core/welcome');
  await fillField(page, 'Email or phone number', 'niamh@example.com');
  await tapButton(page, 'Continue as a fan');
  await page.getByLabel('Six-digit code').fill('4827');
  await captureScreen(page, 'core/code');
});

test('fan', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test');
  await captureScreen(page, 'core/home');
  await captureRoute(page, '/discover', 'core/discover');
  await captureRoute(page, `/stars/${await findStarId(api, 'Lena')}`, 'core/star-profile');
  const { items } = await api.get('/feed');
  await captureRoute(
    page,
    `/paid-posts/${items.find((item: { images?: null }) => item.images === null).id}`,
    'core/paid-post-locked',
  );
  await tapButton(page, /^Unlock for/);
  await expect(page.getByText('Sandbox store')).toBeVisible();
  await captureScreen(page, 'core/payment-sheet');
});

test('new fan', async ({ devices }) => {
  const { page } = await devices.open(await createAccount('fan', 'Hana Sato'));
  await captureScreen(page, 'core/home-empty');
  await page.context().setOffline(true);
  await captureScreen(page, 'core/home-offline');
});

test('star', async ({ devices }) => {
  const { page } = await devices.open('star@footlight.test', '/studio');
  await captureScreen(page, 'core/studio');
  await captureRoute(page, '/studio/paid-post', 'core/paid-post-editor');
});
