import { tapButton } from '../support/actions';
import type { ApiClient } from '../support/api';
import { captureRoute, captureScreen } from '../support/capture';
import { createAccount, expect, test } from '../support/fixtures';

async function findAuditionPath(api: ApiClient, field: string, scope = 'current') {
  return `/auditions/${(await api.get(`/auditions?scope=${scope}&field=${field}`)).items[0].id}`;
}

test('fan', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test', '/play?pane=auditions');
  await captureScreen(page, 'auditions/list');
  await captureRoute(page, await findAuditionPath(api, 'music'), 'auditions/open');
  await tapButton(page, 'Enter with a video');
  await captureScreen(page, 'auditions/video');
  await captureRoute(page, await findAuditionPath(api, 'cooking'), 'auditions/shortlisted');
  await page.getByText('Only our team sees').scrollIntoViewIfNeeded();
  await captureScreen(page, 'auditions/rounds');
  await captureRoute(
    page,
    await findAuditionPath(api, 'sports', 'completed'),
    'auditions/completed',
  );
});

test('new fan', async ({ devices }) => {
  const { page } = await devices.open(
    await createAccount('fan', 'Hana Sato'),
    '/play?pane=auditions',
  );
  await page.getByRole('radio', { name: 'My entries' }).click();
  await captureScreen(page, 'auditions/list-empty');
});

test('staff', async ({ devices }) => {
  const { page, api } = await devices.open('staff@footlight.test', '/console/auditions');
  await captureScreen(page, 'auditions/staff-list');
  await captureRoute(
    page,
    `/console${await findAuditionPath(api, 'acting')}`,
    'auditions/staff-round',
  );
  await tapButton(page, 'Judge the next video');
  await captureScreen(page, 'auditions/staff-judging');
  await captureRoute(page, '/console/audition', 'auditions/staff-editor');
});

test('ads', async ({ devices }) => {
  const fan = await devices.open('fan@footlight.test');
  const ad = fan.page.getByTestId('ad').first();
  await fan.page.mouse.move(195, 500);
  await expect(async () => {
    await fan.page.mouse.wheel(0, 500);
    await expect(ad).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [100] });
  await fan.page.mouse.wheel(0, ((await ad.boundingBox())?.y ?? 0) - 240);
  await captureScreen(fan.page, 'ads/feed');

  const { page } = await devices.open('staff@footlight.test', '/console/ads');
  await captureScreen(page, 'ads/staff-list');
  await tapButton(page, 'Groove Cellar');
  await captureScreen(page, 'ads/staff-editor');
});
