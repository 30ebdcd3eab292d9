import type { Page } from '@playwright/test';
import { getButton, getText, tapButton } from '../support/actions';
import { captureRoute, captureScreen } from '../support/capture';
import { createAccount, expect, test } from '../support/fixtures';
import { confirmReady, createCall, hangUp } from '../support/liveCalls';
import { showPortraitOnCamera, waitForRemoteFrames } from '../support/rooms';

async function createPair() {
  const star = await createAccount('star', 'Lena Marlowe', 'portrait-singer');
  await star.api.put('/studio/call-settings', {
    excludedTopics: ['Family', 'Relationships'],
    isPaused: false,
  });
  return { star, fan: await createAccount('fan', 'Niamh Carter', 'portrait-fan-1') };
}

async function openRoom(page: Page, portrait: string, path: string) {
  await showPortraitOnCamera(page, portrait);
  await page.goto(path);
}

test('a call', async ({ devices }) => {
  const pair = await createPair();
  const [star, fan] = [await devices.open(pair.star), await devices.open(pair.fan)];
  const call = await createCall(pair, { startsInSeconds: 30, lengthMin: 5 });
  const nextFan = await createAccount('fan', 'Tomas Reyes', 'portrait-fan-2');
  await createCall({ star, fan: nextFan }, { startsInSeconds: 540 });
  await openRoom(star.page, 'portrait-singer', call.path);
  await openRoom(fan.page, 'portrait-fan-1', call.path);
  await confirmReady(star.page);
  await expect(getText(fan.page, 'We can hear you')).toBeVisible();
  await captureScreen(fan.page, 'live-calls/lobby');
  await captureScreen(star.page, 'live-calls/lobby-star');

  await waitForRemoteFrames(fan.page, 20);
  await captureScreen(fan.page, 'live-calls/call');
  await tapButton(fan.page, 'Ask for a photo');
  await expect(getButton(star.page, 'Take it')).toBeVisible();
  await captureScreen(star.page, 'live-calls/call-star');
  await tapButton(star.page, 'Take it');
  await expect(getButton(fan.page, 'Cancel photo')).toBeVisible();
  await fan.page.screenshot({ path: 'screenshots/live-calls/countdown.png' });
  await expect(getButton(fan.page, 'Photo taken')).toBeVisible();

  await tapButton(fan.page, 'Safety');
  await captureScreen(fan.page, 'live-calls/safety');
  const staff = await devices.open('staff@footlight.test', '/console/rooms');
  await captureScreen(staff.page, 'live-calls/console');
  await fan.page.goto('/');
  await expect(getText(star.page, 'The clock is paused.')).toBeVisible();
  await captureScreen(star.page, 'live-calls/paused');

  await fan.page.goto(call.path);
  await waitForRemoteFrames(fan.page);
  await hangUp(fan.page);
  await expect(getButton(star.page, 'Next fan')).toBeVisible();
  await captureScreen(star.page, 'live-calls/next-fan');
  await captureScreen(fan.page, 'live-calls/summary');
});

test('a lobby that is closed, and one without permissions', async ({ devices }) => {
  const pair = await createPair();
  const { page } = await devices.open(pair.fan, '/', { permissions: [] });
  const laterCall = await createCall(pair, { startsInSeconds: 3600 });
  await captureRoute(page, laterCall.path, 'live-calls/lobby-closed');
  await page.goto((await createCall(pair, { startsInSeconds: 300 })).path);
  await expect(getText(page, /^(Footlight can’t use|Your camera and)/)).toBeVisible();
  await captureScreen(page, 'live-calls/lobby-denied');
  await tapButton(page, 'Call rules');
  await captureScreen(page, 'live-calls/rules');
});

test('a small phone in Spanish', async ({ devices }) => {
  const pair = await createPair();
  await pair.star.api.put('/me/language', { language: 'es' });
  const star = await devices.open(pair.star, '/', { viewport: { width: 320, height: 640 } });
  const fan = await devices.open(pair.fan);
  const call = await createCall(pair, { startsInSeconds: 20 });
  await openRoom(star.page, 'portrait-singer', call.path);
  await openRoom(fan.page, 'portrait-fan-1', call.path);
  await expect(getText(star.page, 'Niamh ya está aquí')).toBeVisible();
  await captureScreen(star.page, 'live-calls/lobby-es-320');
  await waitForRemoteFrames(star.page);
  await captureScreen(star.page, 'live-calls/call-es-320');
});
