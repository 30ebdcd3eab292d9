import { fillField, getButton, getText, tapButton } from '../support/actions';
import { captureRoute, captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { createAccount, expect, test } from '../support/fixtures';

const PROMPTS = [
  { name: 'warning', text: 'honestly your voice is a joke', button: 'Edit message' },
  { name: 'blocked', text: 'Spare tickets, message me on Telegram', button: 'Edit text' },
  { name: 'support', text: 'I don’t want to live anymore', button: 'Go back' },
];

test('send prompts', async ({ devices }) => {
  const { page } = await devices.open('star@footlight.test', '/studio/activity');
  for (const { name, text, button } of PROMPTS) {
    await fillField(page, 'What’s happening?', text);
    await tapButton(page, 'Publish');
    await expect(getButton(page, button)).toBeInViewport();
    await captureScreen(page, `text-check/prompt-${name}`);
    await tapButton(page, button);
    await expect(getButton(page, button)).toBeHidden();
  }
});

test('upload grid', async ({ devices }) => {
  const { page } = await devices.open('staff@footlight.test', '/console/uploads');
  await tapButton(page, 'Select all unflagged');
  await captureScreen(page, 'text-check/uploads');
  await tapButton(page, /Flagged/);
  await expect(getButton(page, 'Tap to reveal')).toBeInViewport();
  await captureScreen(page, 'text-check/upload-flagged');
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('radio', { name: 'Scam or spam' }).click();
  await captureScreen(page, 'text-check/upload-rejection');
});

test('oversight', async ({ devices }) => {
  const { page } = await devices.open('staff@footlight.test', '/console/dashboard');
  await captureScreen(page, 'text-check/dashboard');
  await captureRoute(page, '/console/audit-log', 'text-check/audit-log');
  await fillField(page, 'Name, action or ID', 'no such entry');
  await expect(getText(page, 'No entries')).toBeVisible();
  await captureScreen(page, 'text-check/audit-log-empty');
  await captureRoute(page, '/console/users', 'text-check/users');
  await page.getByRole('button', { name: /Fan ·/ }).first().click();
  await expect(getButton(page, 'Audit log')).toBeInViewport();
  await captureScreen(page, 'text-check/user');
  await captureRoute(page, '/console/terms', 'text-check/terms');
  await tapButton(page, 'Try a message');
  await fillField(page, 'Sample message', 'who wants the L3AKED setlist');
  await expect(getText(page, 'Abuse score')).toBeInViewport();
  await captureScreen(page, 'text-check/terms-tester');
});

test('legal pages', async ({ devices }) => {
  const page = await devices.openSignedOut('/legal/rules');
  await captureScreen(page, 'text-check/legal-rules');
  await page.goto(`${API_URL}/legal/child-safety`);
  await page.screenshot({ path: 'screenshots/text-check/legal-web.png' });
});

test('narrow and in Spanish', async ({ devices }) => {
  const account = await createAccount('staff', 'Inés Robledo');
  await account.api.put('/me/language', { language: 'es' });
  const { page } = await devices.open(account, '/console/uploads', {
    viewport: { width: 320, height: 640 },
    locale: 'es-ES',
  });
  await tapButton(page, 'Seleccionar los no marcados');
  await captureScreen(page, 'text-check/uploads-es-320');
  await captureRoute(page, '/console/dashboard', 'text-check/dashboard-es-320');
});
