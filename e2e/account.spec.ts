import { readFile } from 'node:fs/promises';
import { fillField, getButton, getText, tapButton } from './support/actions';
import { readSignInCode } from './support/api';
import { API_URL } from './support/environment';
import { createAccount, expect, test } from './support/fixtures';
import { signInWithCode } from './support/signIn';

test('acceptance 12: deleting my data signs me out, and signing in shows the schedule', async ({
  devices,
}) => {
  const { page, email } = await devices.open(await createAccount('fan', 'Hana Sato'), '/settings');

  await tapButton(page, 'Delete my data');
  await expect(getText(page, 'Here’s what happens')).toBeVisible();
  await tapButton(page, 'Delete my data');
  await tapButton(page, 'Yes, delete my data');
  await signInWithCode(page, email);

  await expect(page.getByRole('heading', { name: 'Account scheduled for deletion' })).toBeVisible();
});

test('a scheduled deletion can be cancelled', async ({ devices }) => {
  const account = await createAccount('fan', 'Hana Sato');
  await account.api.put('/me/deletion');
  const { page } = await devices.open(account.email);

  await tapButton(page, 'Keep my account');

  await expect(getText(page, 'Follow stars to fill your feed')).toBeVisible();
});

test('deletion works from the public web page', async ({ devices }) => {
  const { email } = await createAccount('fan', 'Hana Sato');
  const page = await devices.openSignedOut(`${API_URL}/delete-account`);

  await page.getByLabel(/^Email/).fill(email);
  await tapButton(page, 'Send me a code');
  await expect(getButton(page, 'Delete my data')).toBeVisible();
  await page.getByLabel(/six-digit code/).fill(await readSignInCode(email));
  await tapButton(page, 'Delete my data');

  await expect(page.getByRole('heading', { name: 'Account scheduled for deletion' })).toBeVisible();
});

test('my data downloads as a file', async ({ devices }) => {
  const { page, email } = await devices.open(await createAccount('fan', 'Hana Sato'), '/settings');
  const download = page.waitForEvent('download');

  await tapButton(page, 'Download my data');

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).account.email).toBe(
    email,
  );
});

test('a link that is opened while signed out opens after sign-in', async ({ devices }) => {
  const star = await createAccount('star', 'Mara Quill');
  const { email } = await createAccount('fan', 'Hana Sato');
  const page = await devices.openSignedOut(`/stars/${star.id}`);

  await signInWithCode(page, email);

  await expect(page.getByRole('heading', { name: 'Mara Quill' })).toBeVisible();
});

test('a phone number in a local format signs in', async ({ devices }) => {
  const page = await devices.openSignedOut();

  await signInWithCode(page, '(312) 555-0147', 'Continue as a fan', '+13125550147');

  await expect(getText(page, 'Welcome to the front row')).toBeVisible();
});

test('a test login signs in with one tap', async ({ devices }) => {
  const page = await devices.openSignedOut();

  await tapButton(page, 'Test logins');
  await tapButton(page, 'Lena, a star');

  await expect(getText(page, 'Your Studio')).toBeVisible();
});

test('the app switches to Spanish', async ({ devices }) => {
  const { page } = await devices.open(await createAccount('fan', 'Hana Sato'), '/settings');

  await page.getByRole('tab', { name: 'Español' }).click();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test('signing out removes drafts from the device', async ({ devices }) => {
  const { page } = await devices.open(
    await createAccount('star', 'Mara Quill'),
    '/studio/activity',
  );
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await fillField(page, 'What’s happening?', 'An unfinished thought');
  await expect.poll(readStorage).toContain('An unfinished thought');

  await page.goto('/settings');
  await tapButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(readStorage).not.toMatch(/An unfinished thought|Mara Quill|footlight\.token/);
});
