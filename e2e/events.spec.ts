import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { choosePayment, fillField, getButton, getText, tapButton } from './support/actions';
import { buyItem } from './support/api';
import { API_URL } from './support/environment';
import { createEvent, findOwnEventId, skipToMinute } from './support/events';
import { createAccount, expect, test } from './support/fixtures';
import { waitForRemoteFrames } from './support/rooms';

const getRemoteVideos = (page: Page) => page.getByTestId('remote-video');

async function expectDecodedVideo(page: Page, videoCount = 1) {
  await expect(getRemoteVideos(page)).toHaveCount(videoCount);
  await waitForRemoteFrames(page);
  for (const video of await getRemoteVideos(page).all()) {
    await expect
      .poll(() => video.evaluate((element: HTMLVideoElement) => element.videoWidth))
      .toBeGreaterThan(0);
  }
}

async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await tapButton(page, buttonName);
  return readFile(await (await download).path());
}

test('a star schedules a class, and a fan books a seat and cancels it', async ({ devices }) => {
  const star = await devices.open(
    await createAccount('star', 'Pia Romano'),
    '/studio/sessions/new',
  );
  await fillField(star.page, 'Title', 'Gnocchi at home');
  await fillField(star.page, 'Seats', '2');
  await fillField(
    star.page,
    'What they’ll learn (optional)',
    '- Choose a floury potato\n\n- Shape by hand',
  );
  await tapButton(star.page, 'Put on sale');
  await tapButton(star.page, /Gnocchi at home/);
  await expect(getText(star.page, '2 seats left')).toBeVisible();

  const { page } = await devices.open(
    await createAccount('fan', 'Ada Byrne'),
    `/stars/${star.id}?tab=sessions`,
  );
  await tapButton(page, /Gnocchi at home/);
  await expect(getText(page, /^Shape by hand$/)).toBeVisible();
  await tapButton(page, 'Save my seat');
  await choosePayment(page);
  await expect(getText(page, 'You’re booked')).toBeVisible();
  await expect(getText(star.page, '1 seat left')).toBeVisible();
  expect(String(await downloadFile(page, 'Add to calendar'))).toContain('Gnocchi at home');

  await tapButton(page, 'More options');
  await tapButton(page, 'Cancel my booking');
  await tapButton(page, 'Cancel and get a refund');
  await expect(getButton(page, 'Save my seat')).toBeVisible();
  await expect(getText(star.page, '2 seats left')).toBeVisible();
});

test(
  'a star teaches three learners live, and one who passes gets a certificate',
  { tag: '@room' },
  async ({ devices }) => {
    test.slow();
    const starAccount = await createAccount('star', 'Remy Faure');
    const adaAccount = await createAccount('fan', 'Ada Byrne');
    const benAccount = await createAccount('fan', 'Ben Cole');
    const cleoAccount = await createAccount('fan', 'Cleo Diaz');
    const { id } = await createEvent('session', starAccount, [adaAccount, benAccount, cleoAccount]);
    await skipToMinute(id, 0);

    const { page: ada } = await devices.open(adaAccount, `/sessions/${id}`);
    await tapButton(ada, 'Join the class');
    await expect(getText(ada, 'Waiting for Remy')).toBeVisible();
    const { page: star } = await devices.open(starAccount, `/sessions/${id}`);
    await tapButton(star, 'Open the room');
    await expectDecodedVideo(ada);
    await expect(getButton(star, /^End$/)).toBeVisible();
    // Without any permission: watching must not ask for a device.
    const { page: ben } = await devices.open(benAccount, `/sessions/${id}/room`, {
      permissions: [],
    });
    await expectDecodedVideo(ben);
    await expect(ben.getByText(/can’t use your/)).toHaveCount(0);
    await skipToMinute(id, 20);
    const { page: cleo } = await devices.open(cleoAccount, `/sessions/${id}/room`);
    await expectDecodedVideo(cleo);

    await test.step('a question reaches the star', async () => {
      await tapButton(ben, 'Ask Remy');
      await fillField(ben, 'Your question', 'Can I use plain flour?');
      await tapButton(ben, 'Send question');
      await tapButton(star, 'Questions, unanswered: 1');
      await star.getByRole('checkbox', { name: /Can I use plain flour/ }).click();
      await expect(getText(ben, 'Answered')).toBeVisible();
      await star.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    });

    await test.step('a learner goes on stage and is muted', async () => {
      await tapButton(ada, 'Raise hand');
      await tapButton(star, 'Bring on stage');
      await expectDecodedVideo(star);
      await expectDecodedVideo(cleo, 2);
      await tapButton(star, 'People');
      await tapButton(star, /Ada Byrne/);
      await tapButton(star, 'Mute for everyone');
      await expect(getText(ada, 'The host has muted you')).toBeVisible();
      await tapButton(ada, 'Step down');
      await expect(getRemoteVideos(cleo)).toHaveCount(1);
    });

    await test.step('the star ends the class and passes those who attended', async () => {
      await skipToMinute(id, 55);
      await tapButton(star, /^End$/);
      await tapButton(star, 'End now');
      await tapButton(star, 'Continue');
      await tapButton(star, 'Choose who passed');
      await expect(star.getByRole('checkbox', { name: /Cleo Diaz/ })).toBeDisabled();
      await star.getByRole('checkbox', { name: /Ada Byrne/ }).click();
      await tapButton(star, 'Pass 1 learner');
      await tapButton(star, 'Send the certificate');
    });

    await test.step('the certificate is shared and verified', async () => {
      await tapButton(ada, 'Continue');
      await tapButton(ada, 'View my certificate');
      await expect(getText(ada, 'You passed, Ada.')).toBeVisible();
      const image = await downloadFile(ada, 'Share or save certificate');
      expect(image.subarray(1, 4).toString()).toBe('PNG');
      const code = (await getText(ada, /^Code FL-/).textContent())?.replace('Code ', '');
      await ben.goto(`${API_URL}/verify`);
      await ben.getByLabel('Certificate code').fill(code ?? '');
      await tapButton(ben, 'Verify');
      await expect(ben.getByText('Ada Byrne')).toBeVisible();
    });
  },
);

test(
  'an online meetup shows everyone, and the star removes an attendee',
  { tag: '@room' },
  async ({ devices }) => {
    const starAccount = await createAccount('star', 'Tova Lind');
    const benAccount = await createAccount('fan', 'Ben Cole');
    const { id } = await createEvent('online', starAccount, [benAccount]);
    const { page: ada } = await devices.open(
      await createAccount('fan', 'Ada Byrne'),
      `/meetups/${id}`,
    );
    await tapButton(ada, 'Book my seat');
    await choosePayment(ada);
    await expect(getText(ada, 'You’re booked')).toBeVisible();

    await skipToMinute(id, 0);
    await tapButton(ada, 'Join the meetup');
    const { page: ben } = await devices.open(benAccount, `/meetups/${id}/room`);
    const { page: star } = await devices.open(starAccount, `/meetups/${id}/room`);
    for (const page of [ada, ben, star]) await expectDecodedVideo(page, 2);

    await tapButton(star, 'People');
    await tapButton(star, /Ben Cole/);
    await tapButton(star, 'Remove from the room');
    await tapButton(star, 'Remove them');
    await expect(getText(ben, 'You were removed from the room')).toBeVisible();
    await expect(getRemoteVideos(ada)).toHaveCount(1);
  },
);

test('a ticket paid by card opens offline and is checked in once', async ({ devices }) => {
  const star = await devices.open(await createAccount('star', 'Ugo Bassi'), '/studio/meetups/new');
  await star.page.getByRole('tab', { name: 'In person' }).click();
  await fillField(star.page, 'Title', 'Lunch by the river');
  await fillField(star.page, 'Venue', 'Casa do Rio');
  await fillField(star.page, 'Address', 'Rua das Flores 12, Lisbon');
  await tapButton(star.page, /^Venue’s time zone/);
  await fillField(star.page, 'Nearest large city, in English', 'lisbon');
  await star.page.getByRole('radio', { name: 'Lisbon, Europe' }).click();
  await fillField(star.page, 'Ticket price', '$32,50');
  await tapButton(star.page, 'Put on sale');
  await tapButton(star.page, /Lunch by the river/);
  await tapButton(star.page, 'Check in tickets');
  const meetupPath = `/meetups/${await findOwnEventId(star)}`;

  const { page } = await devices.open(await createAccount('fan', 'Ada Byrne'), meetupPath);
  await expect(getText(page, '$32.50')).toBeVisible();
  await expect(getText(page, /^6:00 PM$/)).toBeVisible();
  await tapButton(page, 'Get my ticket');
  await choosePayment(page);
  await tapButton(page, 'Show my ticket');
  const code = (await getText(page, /^\w{4}-\w{4}$/).textContent()) ?? '';

  await page.waitForFunction((text) => localStorage.getItem('queryCache')?.includes(text), code);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('img', { name: 'QR code of your ticket' })).toBeVisible();
  await expect(getText(page, code)).toBeVisible();

  for (const expectedText of ['Ada Byrne is in', /ticket was already used/]) {
    await fillField(star.page, 'Or type the ticket code', code.toLowerCase());
    await tapButton(star.page, /^Check in$/);
    await expect(getText(star.page, expectedText)).toBeVisible();
  }
  await expect(getText(star.page, /^1 of 1$/)).toBeVisible();
});

test('a star exports an earning, and staff record its payout', async ({ devices }) => {
  const starAccount = await createAccount('star', 'Vera Quist');
  const { id, title } = await createEvent('offline', starAccount);
  await buyItem((await createAccount('fan', 'Ada Byrne')).api, 'meetup', id);
  await skipToMinute(id, 60);

  const { page } = await devices.open(starAccount, '/studio/earnings');
  await expect(getText(page, `Meetup · ${title}`)).toBeVisible();
  const csvText = String(await downloadFile(page, 'Export as CSV'));
  expect(csvText).toMatch(/^\uFEFF"Date"/);
  expect(csvText).toContain(`"${title}","45.00","1.35","8.73","0.00","34.92"`);
  await tapButton(page, /Payouts/);

  const { page: staff } = await devices.open(
    await createAccount('staff', 'Sid Marsh'),
    '/console/payouts',
  );
  await fillField(staff, 'Search stars', 'vera quist');
  await tapButton(staff, /Vera Quist/);
  await tapButton(staff, 'Record a payout');
  await fillField(staff, 'Amount', '30');
  await fillField(staff, 'Transfer reference', 'WIRE-4471');
  await tapButton(staff, 'Record and notify');

  await expect(getText(page, 'WIRE-4471')).toBeVisible();
  await expect(getText(page, /^\$4\.92$/)).toBeVisible();
});
