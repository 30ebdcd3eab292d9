import { randomUUID } from 'node:crypto';
import {
  addFiles,
  fillField,
  getArtworkPath,
  getButton,
  getText,
  tapButton,
} from './support/actions';
import { createAccount, expect, test } from './support/fixtures';

const POST_COUNT = 25;

test('an ad follows every 8 feed items, also across a page boundary', async ({ devices }) => {
  const star = await createAccount('star', 'Remy Vale');
  for (let position = POST_COUNT; position >= 1; position--) {
    await star.api.put(`/activities/${randomUUID()}`, {
      text: `Tour diary ${position}.`,
      mediaIds: [],
    });
  }
  const fan = await createAccount('fan', 'Ada Wynn');
  await fan.api.put(`/stars/${star.id}/follow`);
  // The list then renders every row at once.
  const { page } = await devices.open(fan, '/', { viewport: { width: 390, height: 9000 } });
  await expect(getText(page, `Tour diary ${POST_COUNT}.`)).toBeVisible();
  await expect(page.getByTestId('ad')).toHaveCount(3);

  const listOffsets = (locator: ReturnType<typeof page.locator>) =>
    locator.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().y));
  const countPostsAboveAds = async () => {
    const postOffsets = await listOffsets(page.getByText(/^Tour diary/));
    const adOffsets = (await listOffsets(page.getByTestId('ad'))).sort(
      (left, right) => left - right,
    );
    return adOffsets.map((adOffset) => postOffsets.filter((offset) => offset < adOffset).length);
  };
  await expect.poll(countPostsAboveAds).toEqual([8, 16, 24]);
});

test('staff create an ad from a link typed without its scheme', async ({ devices }) => {
  const { page } = await devices.open(await createAccount('staff', 'Noa Reed'), '/console/ads');
  await tapButton(page, 'New ad');
  await addFiles(page, 'Add photo', [getArtworkPath('product-guitar')]);
  await fillField(page, 'Advertiser', 'Fret Works');
  await fillField(page, 'Text', 'Guitars made by hand.');
  await fillField(page, 'Link', 'http://fretworks.example');
  await tapButton(page, 'Save');
  await expect(getText(page, 'Enter a secure web address')).toBeVisible();

  await fillField(page, 'Link', ' Fretworks.example/shop ');
  await tapButton(page, 'Save');
  await getButton(page, 'Fret Works').click();
  await expect(page.getByLabel('Link', { exact: true }).last()).toHaveValue(
    'https://fretworks.example/shop',
  );
});
