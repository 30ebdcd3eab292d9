import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  addFiles,
  choosePayment,
  fillField,
  getArtworkPath,
  getButton,
  getText,
  tapButton,
} from './support/actions';
import { devApi } from './support/api';
import { createAccount, expect, test } from './support/fixtures';
import { addAddress, createAuction, sendBid } from './support/shop';

const HOUR_SECONDS = 3600;
const createFan = () => createAccount('fan', 'Hana Sato');

async function readRemainingSeconds(page: Page): Promise<number> {
  const [minutes = 0, seconds = 0] = (await page.getByRole('timer').innerText())
    .split(':')
    .map(Number);
  return minutes * 60 + seconds;
}

test('acceptance 6: a low bid is rejected with the minimum shown', async ({ devices }) => {
  const auctionPath = await createAuction(HOUR_SECONDS, 500_000);
  const { page, api } = await devices.open(await createFan(), auctionPath);

  await fillField(page, 'Your bid', '5,200');
  await tapButton(page, 'Place bid');

  await expect(page.getByRole('alert')).toHaveText('Minimum bid is $5,500');
  await expect(sendBid(api, auctionPath, 520_000)).rejects.toThrow('"minimumCents":550000');
  expect((await api.get(auctionPath)).currentBidCents).toBe(500_000);
});

test('acceptance 7: a late bid extends the auction for every viewer', async ({ devices }) => {
  const bidder = await devices.open(await createFan(), '/shop');
  const viewer = await devices.open(await createAccount('fan', 'Omar Reed'), '/shop');
  const auctionPath = await createAuction(60);
  const { endsAt } = await viewer.api.get(auctionPath);
  await Promise.all([bidder.page.goto(auctionPath), viewer.page.goto(auctionPath)]);
  await expect(getText(viewer.page, 'No bids yet.')).toBeVisible();

  await tapButton(bidder.page, 'Place bid');
  await tapButton(bidder.page, 'Accept and bid $5,000');

  await Promise.all(
    [bidder, viewer].map(({ page }) =>
      expect(getText(page, 'Extended by 2:00')).toBeVisible({ timeout: 3000 }),
    ),
  );
  await expect(getText(viewer.page, 'Hana')).toBeVisible();
  expect(await readRemainingSeconds(viewer.page)).toBeGreaterThan(60);
  expect(Date.parse((await viewer.api.get(auctionPath)).endsAt) - Date.parse(endsAt)).toBe(120_000);
});

test('acceptance 8: a souvenir’s timeline shows each step and the note', async ({ devices }) => {
  const account = await createFan();
  const { id } = await devApi.post('/dev/souvenirs', { fanId: account.id, title: 'Old guitar' });
  const fan = await devices.open(account, `/souvenirs/${id}`);
  const staff = await devices.open(
    await createAccount('staff', 'Jo Lane'),
    `/console/souvenirs/${id}`,
  );

  await tapButton(staff.page, 'Mark picked up');
  await tapButton(staff.page, 'Update the timeline');
  await expect(staff.page.getByRole('dialog')).toBeHidden();
  await tapButton(staff.page, 'Reject');
  await fillField(staff.page, 'Note for the fan', 'The neck is cracked.');
  await tapButton(staff.page, 'Update the timeline');

  await expect(fan.page.getByRole('listitem')).toContainText([
    /Requested\w+ \d+/,
    /Picked up\w+ \d+/,
    /We couldn’t accept it\w+ \d+.*The neck is cracked\./,
  ]);
});

test('acceptance 11: no bid is sent offline, nor after reconnecting', async ({ devices }) => {
  const auctionPath = await createAuction(HOUR_SECONDS);
  const { page, api } = await devices.open(await createFan(), auctionPath);
  const bidRequests: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/bids'))
      bidRequests.push(request.url());
  });
  await expect(getButton(page, 'Place bid')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await getButton(page, 'Place bid').click({ force: true });
  await expect(getButton(page, 'Place bid')).toBeDisabled();
  await page.context().setOffline(false);
  await sendBid((await createAccount('fan', 'Omar Reed')).api, auctionPath, 700_000);

  await expect(page.getByTestId('auction-price')).toHaveText('$7,000');
  expect(bidRequests).toEqual([]);
  expect(await api.get(auctionPath)).toMatchObject({ bidCount: 1, ownHighestBidCents: null });
});

test('a fan pays for a cart after a failed attempt, and staff ship it', async ({ devices }) => {
  const title = `Vinyl ${randomUUID().slice(0, 4)}`;
  const { id } = await devApi.post('/dev/market-items', { title, stock: 3 });
  const { page, api } = await devices.open(await createFan(), `/market/${id}`);
  await tapButton(page, 'Add to cart');
  await tapButton(page, 'Increase quantity');
  await tapButton(page, 'Check out');
  await tapButton(page, /^Delivery address/);
  await addAddress(page);
  await expect(getText(page, '418 Alder Street, Chicago 60614')).toBeVisible();

  await tapButton(page, 'Pay $138');
  await choosePayment(page, 'Fail payment');
  expect((await api.get('/purchases')).items).toMatchObject([{ status: 'pending_payment' }]);
  await tapButton(page, 'Pay $138');
  await choosePayment(page);
  await expect(getButton(page, 'Cancel order')).toBeVisible();

  const staff = await devices.open(await createAccount('staff', 'Jo Lane'), '/console/orders');
  await tapButton(staff.page, title);
  await tapButton(staff.page, 'Ship order');
  await fillField(staff.page, 'Carrier', 'UPS');
  await fillField(staff.page, 'Tracking number', '1Z999');
  await tapButton(staff.page, 'Save as shipped');

  await expect(getText(page, 'UPS · 1Z999')).toBeVisible();
  await expect(getButton(page, 'Cancel order')).toBeHidden();
  expect((await api.get('/purchases')).items).toHaveLength(1);
});

test('a star takes souvenirs, and a fan requests one', async ({ devices }) => {
  const star = await devices.open(await createAccount('star', 'Milo Hart'), '/studio/souvenirs');
  await tapButton(star.page, /^Not accepting items/);
  await fillField(star.page, 'Signing fee', '$40.00');
  await tapButton(star.page, 'Save');
  await expect(getText(star.page, '$40 for each signature')).toBeVisible();

  const { page } = await devices.open(await createFan(), `/souvenirs/new?starId=${star.id}`);
  await fillField(page, 'What is it?', 'My first guitar');
  await fillField(page, 'Description', 'Please sign the body.');
  await addFiles(page, 'Add photo', [getArtworkPath('product-guitar')]);
  await tapButton(page, /^Where do we collect it/);
  await addAddress(page);
  await expect(getText(page, '418 Alder Street, Chicago 60614')).toBeVisible();
  await tapButton(page, 'Pay $56');
  await choosePayment(page);

  await expect(getText(page, 'Its journey')).toBeVisible();
});

test('a star lists an auction, which waits for the review of its photo', async ({ devices }) => {
  const { page } = await devices.open(await createAccount('star', 'Milo Hart'), '/studio/shop');
  await page.getByRole('tab', { name: 'Auction' }).click();
  await tapButton(page, 'New auction');
  await addFiles(page, 'Add photo', [getArtworkPath('product-jacket')]);
  await fillField(page, 'Name', 'Stage jacket');
  await fillField(page, 'Starting bid', '1,200');
  await fillField(page, 'Minimum raise', '50');

  await tapButton(page, 'Send for review');

  await expect(getButton(page, /^Stage jacket/)).toContainText('$1,200 · 0 bidsIn review');
});
