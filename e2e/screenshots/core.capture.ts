import {
  addFiles,
  choosePayment,
  fillField,
  getArtworkPath,
  getText,
  tapButton,
} from '../support/actions';
import { findStarId } from '../support/api';
import { captureRoute, captureScreen } from '../support/capture';
import { createAccount, expect, test } from '../support/fixtures';
import { createEmail, signInWithCode } from '../support/signIn';

test('sign-in', async ({ devices }) => {
  const page = await devices.openSignedOut();
  await captureScreen(page, 'core/welcome');
  await fillField(page, 'Email or phone number', 'niamh@example.com');
  await tapButton(page, 'Continue as a fan');
  await page.getByLabel('Six-digit code').fill('4827');
  await captureScreen(page, 'core/code');

  await page.goto('/');
  await signInWithCode(page, createEmail());
  await tapButton(page, 'Create my account');
  await captureScreen(page, 'core/onboarding');
});

test('fan', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test');
  await captureScreen(page, 'core/home');
  await captureRoute(page, '/discover', 'core/discover');
  await captureRoute(page, `/stars/${await findStarId(api, 'Lena')}`, 'core/star-profile');
  const { items } = await api.get('/feed');
  await captureRoute(
    page,
    `/activities/${items.find((item: { media?: [] }) => Number(item.media?.length) > 1).id}`,
    'core/activity',
  );
  await captureRoute(
    page,
    `/paid-posts/${items.find((item: { images?: null }) => item.images === null).id}`,
    'core/paid-post-locked',
  );
  await tapButton(page, /^Unlock for/);
  await choosePayment(page);
  await expect(getText(page, /^Photo 1 of/)).toBeVisible();
  await captureScreen(page, 'core/paid-post-unlocked');
});

test('account', async ({ devices }) => {
  const { page } = await devices.open('fan@footlight.test');
  for (const route of [
    'profile',
    'orders',
    'credits',
    'notifications',
    'settings',
    'settings/profile',
    'settings/notifications',
    'settings/devices',
    'settings/delete-data',
  ]) {
    await captureRoute(page, `/${route}`, `account/${route.replace('/', '-')}`);
  }
});

test('new fan', async ({ devices }) => {
  const { page, api, email } = await devices.open(await createAccount('fan', 'Hana Sato'));
  await captureScreen(page, 'core/home-empty');
  await page.context().setOffline(true);
  await captureScreen(page, 'core/home-offline');
  await page.context().setOffline(false);
  await page.route(/\/purchases/, (route) => route.abort());
  await captureRoute(page, '/orders', 'core/load-failed');
  await captureRoute(page, '/apply', 'core/application');

  await api.put('/me/deletion');
  await captureScreen((await devices.open(email)).page, 'account/deletion-scheduled');
});

test('narrow screen in Spanish', async ({ devices }) => {
  const viewport = { width: 320, height: 640 };
  await captureScreen(
    await devices.openSignedOut('/', { viewport, locale: 'es-ES' }),
    'core/welcome-narrow',
  );
  const fan = await createAccount('fan', 'María de los Ángeles Fernández Ochoa');
  await fan.api.put('/me/language', { language: 'es' });
  const { page } = await devices.open(fan, '/profile', { viewport });
  await captureScreen(page, 'account/profile-narrow');
});

test('star', async ({ devices }) => {
  const { page } = await devices.open('star@footlight.test', '/studio');
  await captureScreen(page, 'core/studio');
  await captureRoute(page, '/studio/posts', 'core/own-posts');
  await captureRoute(page, '/studio/paid-post', 'core/paid-post-editor');
  await page.goto('/studio/activity');
  await addFiles(page, 'Add photo or video', [getArtworkPath('scene-concert')]);
  await captureScreen(page, 'core/activity-editor');
});

test('applicant', async ({ devices }) => {
  const { page } = await devices.open('applicant@footlight.test', '/studio/activity');
  await captureScreen(page, 'core/awaiting-verification');
});

test('staff', async ({ devices }) => {
  const { page } = await devices.open('staff@footlight.test', '/console');
  await captureScreen(page, 'core/console');
  await captureRoute(page, '/console/stars', 'core/application-queue');
  await captureRoute(page, '/console/paid-posts', 'core/paid-post-queue');
});
