import { tapButton } from '../support/actions';
import { findStarId } from '../support/api';
import { captureRoute, captureScreen } from '../support/capture';
import { createAccount, test } from '../support/fixtures';

/** The seed's calls are relative to the server's own day. */
const SEED_ZONE = { timezoneId: new Intl.DateTimeFormat().resolvedOptions().timeZone };

test('booking a call', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test', '/', SEED_ZONE);
  const starId = await findStarId(api, 'Lena');
  await captureScreen(page, 'calls/home-up-next');
  await captureRoute(page, '/calls/hosts', 'calls/hosts');
  await captureRoute(page, `/stars/${starId}?tab=calls`, 'calls/profile-tab');
  await page.goto(`/stars/${starId}/book-call`);
  await page.getByRole('radio', { name: '10:30 PM' }).click();
  await captureScreen(page, 'calls/slot-picker');
  await tapButton(page, 'Book this time');
  await captureScreen(page, 'calls/rules');
  await captureRoute(page, `/stars/${await findStarId(api, 'Kiko')}/book-call`, 'calls/no-slots');
  await captureRoute(page, `/calls/${(await api.get('/calls')).items[0].id}`, 'calls/booking');
  await tapButton(page, 'Test camera');
  await page.getByRole('button', { name: 'Start recording', disabled: false }).waitFor();
  await captureScreen(page, 'calls/camera-test');

  const { items } = await api.get('/purchases?filter=calls');
  await page.goto(
    `${items.find(({ status }: { status: string }) => status === 'delivered').path}/summary`,
  );
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByText('So warm').click();
  await captureScreen(page, 'calls/summary');
});

test('scheduling calls', async ({ devices }) => {
  const { page } = await devices.open('star@footlight.test', '/studio', SEED_ZONE);
  await captureScreen(page, 'calls/studio');
  await captureRoute(page, '/studio/calls', 'calls/studio-today');
  await captureRoute(page, '/studio/calls?pane=slots', 'calls/studio-slots');
  await tapButton(page, 'Call settings');
  await captureScreen(page, 'calls/studio-settings');
  await page.goto('/studio/calls/new');
  await page.getByRole('tab', { name: 'Repeating' }).click();
  await tapButton(page, 'Increase Calls in a row');
  await captureScreen(page, 'calls/slot-editor');
});

test('calls on a small phone in Spanish', async ({ devices }) => {
  const star = await createAccount('star', 'Maximiliano Etxeberria');
  await star.api.put('/me/language', { language: 'es' });
  const viewport = { width: 320, height: 640 };
  const { page } = await devices.open(star, '/studio/calls', { viewport });
  await captureScreen(page, 'calls/studio-empty-es');
  await page.goto(`/stars/${await findStarId(star.api, 'Amara')}/book-call`);
  await page
    .getByRole('radio', { name: /^\d+:\d\d$/ })
    .first()
    .click();
  await captureScreen(page, 'calls/slot-picker-es');
});
