import { choosePayment, getButton, getText, tapButton } from './support/actions';
import { devApi } from './support/api';
import { expect, signInAccount, test } from './support/fixtures';
import { confirmReady, createCall, createCallPair, hangUp } from './support/liveCalls';
import {
  createNetworkSwitch,
  expectLiveMedia,
  getRemoteVideo,
  measureAudioPeak,
} from './support/rooms';

const SUMMARY_URL = /\/summary$/;

test('a call runs from booking to the rating', { tag: '@room' }, async ({ devices }) => {
  const pair = await createCallPair();
  const star = await devices.open(pair.star);
  const fan = await devices.open(pair.fan);
  const slot = { starEmail: star.email, fanEmail: null, startsInSeconds: 30, lengthMin: 1 };
  const call = await devApi.post('/dev/calls', slot);

  await fan.page.goto(`/stars/${star.id}/book-call`);
  await fan.page.getByRole('radio', { name: /\d:\d\d/ }).click();
  await tapButton(fan.page, 'Book this time');
  await tapButton(fan.page, /^Accept and pay/);
  await choosePayment(fan.page);
  await tapButton(fan.page, 'Join lobby');
  await star.page.goto(`/calls/${call.id}/room`);

  await expect(getText(fan.page, 'Mara is here')).toBeVisible();
  await expect(getText(fan.page, 'We can hear you')).toBeVisible();
  await Promise.all([confirmReady(fan.page), confirmReady(star.page)]);
  // Media starts at `startAt`, which can be further away than the default timeout.
  await expect(fan.page.getByTestId('remote-video').first()).toBeVisible({ timeout: 60_000 });
  await Promise.all([expectLiveMedia(fan.page), expectLiveMedia(star.page)]);

  await tapButton(fan.page, 'Ask for a photo');
  await tapButton(star.page, 'Take it');
  await expect(getButton(fan.page, 'Photo taken')).toBeVisible();

  await expect(fan.page).toHaveURL(SUMMARY_URL, { timeout: 90_000 });
  await expect(star.page).toHaveURL(SUMMARY_URL);
  await expect(fan.page.locator('video, audio')).toHaveCount(0);
  expect(await fan.api.get(`/calls/${call.id}/record`)).toMatchObject({
    outcome: 'completed',
    connectedSeconds: 60,
    photo: { width: 1200 },
  });
  await expect(fan.page.getByRole('img', { name: 'Your photo together' }).first()).toBeVisible();
  await fan.page.getByRole('radio', { name: '5 stars' }).click();
  await expect(getText(fan.page, 'Your rating is saved')).toBeVisible();
});

test(
  'a call survives outages and a restart, until a report ends it',
  { tag: '@room' },
  async ({ devices }) => {
    const pair = await createCallPair();
    const call = await createCall(pair, { startsInSeconds: 2 });
    const star = await devices.open(pair.star, call.path);
    const fan = await devices.open(pair.fan);
    const network = await createNetworkSwitch(fan.page);
    await fan.page.goto(call.path);
    await Promise.all([confirmReady(fan.page), confirmReady(star.page)]);
    const expectMediaBothWays = () =>
      Promise.all([expectLiveMedia(fan.page), expectLiveMedia(star.page)]);
    await expectMediaBothWays();

    await test.step('the network drops every packet', async () => {
      await network.setOutage('silent');
      await expect(getText(star.page, 'The clock is paused.')).toBeVisible();
      await network.setOutage();
      await expectMediaBothWays();
    });

    await test.step('the app restarts', async () => {
      await fan.page.reload();
      await expectMediaBothWays();
    });

    await test.step('the fan mutes and turns the camera off', async () => {
      await tapButton(fan.page, 'Mute microphone');
      await tapButton(fan.page, 'Turn camera off');
      await expect(getText(star.page, 'Camera paused')).toBeVisible();
      await expect.poll(() => measureAudioPeak(star.page)).toBeLessThan(0.001);
      await tapButton(fan.page, 'Unmute microphone');
      await tapButton(fan.page, 'Turn camera on');
      await expectLiveMedia(star.page);
    });

    await test.step('the star reports in two taps', async () => {
      await tapButton(star.page, 'Safety');
      await tapButton(star.page, 'Harassment or hate');
      await expect(fan.page).toHaveURL(SUMMARY_URL);
      await expect(getRemoteVideo(fan.page)).toHaveCount(0);
      expect((await star.api.get(`/calls/${call.id}/record`)).outcome).toBe('reported');
    });
  },
);

test(
  'the star goes to the next fan with the camera still live',
  { tag: '@room' },
  async ({ devices }) => {
    const firstPair = await createCallPair();
    const nextPair = { ...(await createCallPair()), star: firstPair.star };
    const firstCall = await createCall(firstPair, { startsInSeconds: 2, lengthMin: 1 });
    const nextCall = await createCall(nextPair, { startsInSeconds: 200 });
    const star = await devices.open(firstPair.star, firstCall.path);
    const fan = await devices.open(firstPair.fan, firstCall.path);
    await Promise.all([confirmReady(fan.page), confirmReady(star.page)]);
    await expectLiveMedia(star.page);
    const getCameraTrackId = () =>
      star.page
        .getByTestId('local-video')
        .evaluate(({ srcObject }: HTMLVideoElement) =>
          srcObject instanceof MediaStream && srcObject.active
            ? srcObject.getTracks()[0]?.id
            : null,
        );
    const cameraTrackId = await getCameraTrackId();

    await hangUp(fan.page);
    await tapButton(star.page, 'Next fan');

    await expect
      .poll(async () => (await nextPair.fan.api.get(`/calls/${nextCall.id}/live`)).partnerStatus)
      .toBe('connected');
    await expect.poll(getCameraTrackId).toEqual(cameraTrackId ?? 'a live track');
  },
);

test('a second device takes over, and staff end the room', async ({ devices }) => {
  const pair = await createCallPair();
  const call = await createCall(pair, { startsInSeconds: 2 });
  const star = await devices.open(pair.star, call.path);
  const firstDevice = await devices.open(pair.fan, call.path);
  await Promise.all([confirmReady(firstDevice.page), confirmReady(star.page)]);
  await expect(getRemoteVideo(firstDevice.page)).toBeVisible();

  const secondDevice = await devices.open(await signInAccount(pair.fan.email), call.path);
  await expect(getText(firstDevice.page, 'You joined on another device')).toBeVisible();
  await expectLiveMedia(secondDevice.page);

  const staff = await devices.open('staff@footlight.test', '/console/rooms');
  await staff.page.getByTestId(`live-room-${call.id}`).getByRole('button').click();
  await tapButton(staff.page, 'End it now');
  await expect(secondDevice.page).toHaveURL(SUMMARY_URL);
  expect(await pair.fan.api.get(`/calls/${call.id}/record`)).toMatchObject({ isRefunded: true });
});
