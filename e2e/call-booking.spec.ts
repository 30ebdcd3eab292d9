import type { Page } from '@playwright/test';
import { choosePayment, fillField, getText, tapButton } from './support/actions';
import { recordClip, waitForPlayback } from './support/camera';
import { createAccount, expect, test } from './support/fixtures';

const getDateInDays = (dayCount: number) =>
  new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);

async function publishSlots(page: Page) {
  await tapButton(page, 'Call settings');
  await fillField(page, 'Topics that are off limits', 'Family');
  await tapButton(page, /^Save$/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, 'Add call slots');
  await fillField(page, 'Date', getDateInDays(4));
  await fillField(page, 'Starts at', '19:00');
  await tapButton(page, 'Increase Calls in a row');
  await tapButton(page, 'Put 2 slots on sale');
  await expect(getText(page, '7:15 PM')).toBeVisible();
}

test('a fan is told of new slots, books one, prepares and cancels', async ({ devices }) => {
  const star = await devices.open(await createAccount('star', 'Odile Marsh'), '/studio/calls');
  const { page } = await devices.open(
    await createAccount('fan', 'Siobhan Reid'),
    `/stars/${star.id}/book-call`,
    { timezoneId: 'America/New_York' },
  );
  await tapButton(page, 'Tell me when slots open');
  await expect(getText(page, 'You’re on the list')).toBeVisible();

  await publishSlots(star.page);

  // The star is in Chicago, an hour behind the fan.
  await page.getByRole('radio', { name: '8:15 PM' }).click();
  await tapButton(page, 'Book this time');
  await expect(page.getByRole('dialog').getByText('Off limits: Family')).toBeVisible();
  await tapButton(page, 'Accept and pay $49.99');
  await choosePayment(page);
  await expect(getText(page, '10 minutes with Odile Marsh')).toBeVisible();

  await fillField(page, 'How to say your name', 'shiv-AWN');
  await fillField(page, 'What would you like to talk about?', 'Your first album.');
  await tapButton(star.page, /Siobhan Reid/);
  await expect(getText(star.page, 'Pronounced shiv-AWN')).toBeVisible();
  await expect(getText(star.page, 'Your first album.')).toBeVisible();

  const calendarFile = page.waitForEvent('download');
  await tapButton(page, 'Add to calendar');
  expect((await calendarFile).suggestedFilename()).toMatch(/\.ics$/);

  await tapButton(page, 'Test camera');
  await recordClip(page);
  await waitForPlayback(page);
  await tapButton(page, 'Looks good');

  await tapButton(page, 'More options');
  await tapButton(page, 'Cancel call');
  await tapButton(page, 'Cancel and get a refund');
  await expect(getText(page, 'Your $49.99 is going back to you.')).toBeVisible();
  await expect(getText(star.page, 'This call was cancelled')).toBeVisible();
});
