import { fillField, getText, tapButton } from '../support/actions';
import { findStarId } from '../support/api';
import { captureRoute, captureScreen } from '../support/capture';
import { createAccount, expect, signInAccount, test } from '../support/fixtures';
import { createAuction, sendBid } from '../support/shop';

const findId = (page: { items: { id: string; title: string }[] }, title: string) =>
  page.items.find((item) => item.title === title)?.id;

test('marketplace', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test', '/shop');
  await captureScreen(page, 'shop/marketplace');
  await tapButton(page, /^Filter and sort/);
  await captureScreen(page, 'shop/marketplace-filter');
  const items = await api.get('/market/items');
  await captureRoute(page, `/market/${findId(items, 'Paper Moons vinyl')}`, 'shop/item');
  await tapButton(page, 'Add to cart');
  await page.goto(`/market/${findId(items, 'The Sunday Table')}`);
  await tapButton(page, 'Add to cart');
  await tapButton(page, 'Check out');
  await captureScreen(page, 'shop/checkout');
  await tapButton(page, /^Niamh Carter/);
  await captureScreen(page, 'shop/checkout-address');
  await captureRoute(page, '/addresses', 'shop/addresses');
  await captureRoute(page, '/addresses/edit', 'shop/address-editor');
  await tapButton(page, /^Country/);
  await fillField(page, 'Search countries', 'uni');
  await captureScreen(page, 'shop/address-country');
  await captureRoute(page, `/stars/${await findStarId(api, 'Lena')}?tab=shop`, 'shop/star-tab');
  const orders = await api.get('/purchases?filter=goods');
  await captureRoute(page, `/orders/${findId(orders, 'Paper Moons vinyl')}`, 'shop/order');
});

test('auctions', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test', '/shop?pane=auction');
  await captureScreen(page, 'shop/auctions');
  const auctions = await api.get('/auctions?filter=own_bids');
  await captureRoute(page, `/auctions/${findId(auctions, 'Theo’s tour guitar')}`, 'shop/auction');
  await captureRoute(
    page,
    `/auctions/${findId(auctions, 'Kiko’s tour jacket')}`,
    'shop/auction-won',
  );
  const auctionPath = await createAuction(100);
  await sendBid(api, auctionPath, 500_000);
  await sendBid((await signInAccount('fan2@footlight.test')).api, auctionPath, 550_000);
  await page.goto(auctionPath);
  await fillField(page, 'Your bid', '5,700');
  await tapButton(page, 'Place bid');
  await captureScreen(page, 'shop/auction-low-bid');
  await page.context().setOffline(true);
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await captureScreen(page, 'shop/auction-offline');
});

test('souvenirs', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test', '/shop?pane=souvenir');
  await captureScreen(page, 'shop/souvenirs');
  await captureRoute(
    page,
    `/souvenirs/${findId(await api.get('/souvenirs'), 'Grandpa’s bat')}`,
    'shop/souvenir',
  );
  await captureRoute(
    page,
    `/souvenirs/new?starId=${await findStarId(api, 'Dev')}`,
    'shop/souvenir-request',
  );
});

test('new fan on a small phone in Spanish', async ({ devices }) => {
  const account = await createAccount('fan', 'Hana Sato');
  await account.api.put('/me/language', { language: 'es' });
  const { page } = await devices.open(account, '/shop', {
    viewport: { width: 320, height: 640 },
    locale: 'es-ES',
  });
  await captureScreen(page, 'shop/small-marketplace');
  await captureRoute(page, '/cart', 'shop/small-cart-empty');
  await captureRoute(page, await createAuction(7200, 1_250_000), 'shop/small-auction');
  await tapButton(page, 'Pujar');
  await captureScreen(page, 'shop/small-auction-policy');
});

test('star', async ({ devices }) => {
  const { page } = await devices.open('star@footlight.test', '/studio/shop');
  await captureScreen(page, 'shop/studio-items');
  await captureRoute(page, '/studio/shop/new', 'shop/studio-item-editor');
  await captureRoute(page, '/studio/shop/auction', 'shop/studio-auction-editor');
  await captureRoute(page, '/studio/souvenirs', 'shop/studio-souvenirs');
});

test('staff', async ({ devices }) => {
  const { page } = await devices.open('staff@footlight.test', '/console/orders');
  await captureScreen(page, 'shop/console-orders');
  await tapButton(page, /^The Sunday Table/);
  await captureScreen(page, 'shop/console-order');
  await page.goto('/console/souvenirs');
  await page.getByRole('radio', { name: 'To inspect' }).click();
  await captureScreen(page, 'shop/console-souvenirs');
  await tapButton(page, /^My daughter’s boots/);
  await captureScreen(page, 'shop/console-souvenir');
  await tapButton(page, 'Reject');
  await captureScreen(page, 'shop/console-souvenir-rejection');
});
