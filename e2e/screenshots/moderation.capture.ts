import { randomUUID } from 'node:crypto';
import { fillField, getText, tapButton } from '../support/actions';
import { captureRoute, captureScreen } from '../support/capture';
import { createAccount, expect, signInAccount, test } from '../support/fixtures';

test('report sheet', async ({ devices }) => {
  const { page } = await devices.open('fan@footlight.test');
  await page.getByRole('button', { name: 'More options' }).first().click();
  await tapButton(page, 'Report');
  await page.getByRole('radio', { name: 'Bullying or hate' }).click();
  await page.getByRole('switch', { name: /^Also block/ }).click();
  await captureScreen(page, 'moderation/report-sheet');
});

test('review queue', async ({ devices }) => {
  const { page, api } = await devices.open('staff@footlight.test', '/console/review');
  await captureScreen(page, 'moderation/queue');
  await tapButton(page, /Violence or self-harm/);
  await expect(getText(page, 'Tap to reveal')).toBeVisible();
  await captureScreen(page, 'moderation/case-media');
  await getText(page, 'Escalate as child safety').scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation/case-reports');

  await page.goto('/console/review');
  await tapButton(page, /Bullying or hate/);
  await expect(getText(page, 'Automated signals')).toBeVisible();
  await captureScreen(page, 'moderation/case-message');
  await tapButton(page, 'Policy reason, shown to the author');
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.9 });
  await captureScreen(page, 'moderation/case-reason');

  const [appeal] = (await api.get('/staff/cases?queue=appeals')).items;
  await captureRoute(page, `/console/cases/${appeal.id}`, 'moderation/case-appeal');
  const { author } = await api.get(`/staff/cases/${appeal.id}`);
  await captureRoute(page, `/console/users/${author.user.id}/sanction`, 'moderation/user-history');
});

test('account standing', async ({ devices }) => {
  const { page } = await devices.open('fan@footlight.test', '/account-standing');
  await captureScreen(page, 'moderation/standing');
  await tapButton(page, 'Appeal this decision');
  await fillField(page, 'What should the reviewer know?', 'I was offering them at face value.');
  await captureScreen(page, 'moderation/appeal');
  await captureRoute(page, '/blocked', 'moderation/blocked');
});

test('empty states', async ({ devices }) => {
  const { page } = await devices.open('fan2@footlight.test', '/account-standing');
  await captureScreen(page, 'moderation/standing-good');
  await captureRoute(page, '/blocked', 'moderation/blocked-empty');
});

test('Spanish on a small phone', async ({ devices }) => {
  const options = { viewport: { width: 320, height: 640 }, locale: 'es-ES' };
  const staff = await createAccount('staff', 'Pilar Ortega');
  const fan = await createAccount('fan', 'Mateo Ruiz', 'portrait-fan-4');
  for (const { api } of [staff, fan]) await api.put('/me/language', { language: 'es' });
  await (
    await signInAccount('staff@footlight.test')
  ).api.post(`/staff/users/${fan.id}/sanctions`, {
    id: randomUUID(),
    rule: 'harassment',
    sanction: { kind: 'suspension', durationHours: 168 },
  });

  await captureScreen(
    (await devices.open(fan, '/account-standing', options)).page,
    'moderation/suspended-es',
  );
  const { page } = await devices.open(staff, '/console/review', options);
  await captureScreen(page, 'moderation/queue-es');
  await tapButton(page, /Estafa o spam/);
  await expect(getText(page, 'Toca para mostrar')).toBeVisible();
  await captureScreen(page, 'moderation/case-es');
});
