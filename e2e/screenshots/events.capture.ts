import { fillField, getButton, getText, tapButton } from '../support/actions';
import type { ApiClient } from '../support/api';
import { captureRoute, captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { createEvent, skipToMinute } from '../support/events';
import { createAccount, expect, test, type Person } from '../support/fixtures';
import { showPortraitOnCamera } from '../support/rooms';

const NARROW_SCREEN = { viewport: { width: 320, height: 640 } };

async function findEventId(api: ApiClient, title: string, query = ''): Promise<string> {
  const { items } = await api.get(`/events?${query}`);
  return items.find((event: { title: string }) => event.title.includes(title)).id;
}

async function enterRoom({ page }: Person, portrait: string, path: string) {
  await showPortraitOnCamera(page, portrait);
  await page.goto(path);
}

test('fan', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test', '/sessions');
  await captureScreen(page, 'events/classes');
  await captureRoute(page, `/sessions/${await findEventId(api, 'Fresh pasta')}`, 'events/class');
  await captureRoute(page, `/sessions/${await findEventId(api, 'chorus')}`, 'events/class-booked');
  await captureRoute(page, '/meetups', 'events/meetups');
  await captureRoute(page, `/meetups/${await findEventId(api, 'Kickabout')}`, 'events/meetup');
  await captureRoute(page, `/meetups/${await findEventId(api, 'Coffee')}/ticket`, 'events/ticket');
  await captureRoute(page, '/certificates', 'events/certificates');
  const [certificate] = (await api.get('/certificates')).items;
  await captureRoute(page, `/sessions/${certificate.sessionId}`, 'events/class-passed');
  await captureRoute(page, `/certificates/${certificate.id}`, 'events/certificate');
  await page.goto(`${API_URL}/verify?code=${certificate.code}`);
  await page.screenshot({ path: 'screenshots/events/verification-page.png' });
});

test('star and staff', async ({ devices }) => {
  const { page, api, id } = await devices.open('star@footlight.test', '/studio');
  await getText(page, 'Today’s schedule').evaluate((heading) =>
    heading.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'earnings/studio');
  await captureRoute(page, '/studio/earnings', 'earnings/week');
  await page.getByRole('tab', { name: '30 days' }).click();
  await captureScreen(page, 'earnings/month');
  await captureRoute(page, '/studio/earnings/payouts', 'earnings/payouts');
  await captureRoute(page, '/studio/sessions/new', 'events/class-editor');
  await captureRoute(page, '/studio/meetups', 'events/own-meetups');
  await tapButton(page, 'New meetup');
  await page.getByRole('tab', { name: 'In person' }).click();
  await tapButton(page, 'Put on sale');
  await captureScreen(page, 'events/meetup-editor');
  await captureRoute(
    page,
    `/meetups/${await findEventId(api, 'Coffee')}/check-in`,
    'events/check-in',
  );
  const pastId = await findEventId(api, 'Warm up', 'scope=hosted&period=past');
  await captureRoute(page, `/sessions/${pastId}/attendees`, 'events/grading');

  const { page: staff } = await devices.open('staff@footlight.test', '/console/payouts');
  await captureScreen(staff, 'earnings/balances');
  await staff.goto(`/console/payouts/${id}`);
  await tapButton(staff, 'Record a payout');
  await captureScreen(staff, 'earnings/record-payout');
});

test('empty states, and Spanish on a narrow screen', async ({ devices }) => {
  const account = await createAccount('star', 'Paloma Echeverría', 'portrait-baker');
  const { id } = await createEvent(
    'session',
    await createAccount('star', 'Remy Faure', 'portrait-chef'),
  );
  await account.api.put('/me/language', { language: 'es' });
  const { page } = await devices.open(account, `/sessions/${id}`, NARROW_SCREEN);
  await captureScreen(page, 'events/class-es');
  await captureRoute(page, '/certificates', 'events/certificates-empty-es');
  await captureRoute(page, '/studio/earnings', 'earnings/empty-es');
});

test('class room', async ({ devices }) => {
  const star = await devices.open(await createAccount('star', 'Paolo Serra', 'portrait-chef'));
  const fan = await devices.open(await createAccount('fan', 'Niamh Carter', 'portrait-fan-1'));
  const { id } = await createEvent('session', star, [fan]);
  await skipToMinute(id, -6);
  await enterRoom(fan, 'portrait-fan-1', `/sessions/${id}/room`);
  await expect(getText(fan.page, 'You’re in')).toBeVisible();
  await captureScreen(fan.page, 'events/room-lobby');

  await skipToMinute(id, 0);
  await enterRoom(star, 'portrait-chef', `/sessions/${id}/room`);
  await tapButton(fan.page, 'Raise hand');
  await tapButton(fan.page, 'Ask Paolo');
  await fillField(fan.page, 'Your question', 'My dough keeps tearing. Is it too dry?');
  await tapButton(fan.page, 'Send question');
  await expect(getButton(star.page, 'Questions, unanswered: 1')).toBeVisible();
  await captureScreen(fan.page, 'events/room-question');
  await fan.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await captureScreen(star.page, 'events/room-host');
  await tapButton(star.page, 'Bring on stage');
  await expect(star.page.getByTestId('remote-video')).toBeVisible();
  await captureScreen(fan.page, 'events/room-on-stage');
});

test('meetup room', async ({ devices }) => {
  const star = await devices.open(await createAccount('star', 'Lena Marlowe', 'portrait-singer'));
  const fan = await devices.open(await createAccount('fan', 'Niamh Carter', 'portrait-fan-1'));
  const otherFan = await devices.open(await createAccount('fan', 'Tomas Berg', 'portrait-fan-2'));
  const { id } = await createEvent('online', star, [fan, otherFan]);
  await skipToMinute(id, 0);
  await enterRoom(star, 'portrait-singer', `/meetups/${id}/room`);
  await enterRoom(otherFan, 'portrait-fan-2', `/meetups/${id}/room`);
  await enterRoom(fan, 'portrait-fan-1', `/meetups/${id}/room`);
  await expect(fan.page.getByTestId('remote-video')).toHaveCount(2);
  await captureScreen(fan.page, 'events/room-meetup');
});
