import { execFileSync } from 'node:child_process';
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
import { buyItem } from './support/api';
import { createAccount, expect, test } from './support/fixtures';
import { createPaidPost } from './support/posts';
import { createEmail, signUp } from './support/signIn';

function createVideoFile(): string {
  const outputPath = test.info().outputPath('clip.mov');
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    'testsrc=duration=2:size=320x240:rate=15',
    '-pix_fmt',
    'yuv420p',
    outputPath,
  ]);
  return outputPath;
}

async function expectDecodedImage(page: Page, name: string) {
  const image = page.getByRole('img', { name }).first();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(360);
}

test('acceptance 1: a new fan sees the empty feed', async ({ devices }) => {
  const page = await devices.openSignedOut();

  await signUp(page, createEmail(), 'Hana Sato');

  await expect(getText(page, 'Follow stars to fill your feed')).toBeVisible();
});

test('acceptance 2: a pending star cannot publish', async ({ devices }) => {
  const { page } = await devices.open(await createAccount('applicant', 'Omar Bell'), '/studio');

  await page.getByRole('button', { name: 'Post', exact: true }).click();

  await expect(getText(page, 'Awaiting verification.')).toBeVisible();
});

test('acceptance 3: a bought post opens on both devices of the account', async ({ devices }) => {
  const postId = await createPaidPost();
  const fan = await createAccount('fan', 'Lucy West');
  const firstDevice = await devices.open(fan, `/paid-posts/${postId}`);

  await tapButton(firstDevice.page, 'Unlock for $2.99');
  await choosePayment(firstDevice.page);

  await expectDecodedImage(firstDevice.page, 'Photo 1 of 1');
  const secondDevice = await devices.open(fan.email, `/paid-posts/${postId}`);
  await expectDecodedImage(secondDevice.page, 'Photo 1 of 1');
});

test('acceptance 4: a cancelled purchase leaves the post blurred', async ({ devices }) => {
  const postId = await createPaidPost();
  const { page, api } = await devices.open(
    await createAccount('fan', 'Lucy West'),
    `/paid-posts/${postId}`,
  );

  await tapButton(page, 'Unlock for $2.99');
  await choosePayment(page, 'Cancel payment');

  await expect(getText(page, 'Payment cancelled')).toBeVisible();
  await expect(getButton(page, 'Unlock for $2.99')).toBeEnabled();
  expect((await api.get(`/paid-posts/${postId}`)).images).toBeNull();
});

test('a locked post downloads only its blurred preview', async ({ devices }) => {
  const postId = await createPaidPost();
  const { page } = await devices.open(await createAccount('fan', 'Lucy West'), '/profile');
  const fileNames = new Set<string | undefined>();
  page.on(
    'request',
    (request) =>
      request.url().includes('/media/') && fileNames.add(request.url().split('/').at(-1)),
  );

  await page.goto(`/paid-posts/${postId}`, { waitUntil: 'networkidle' });

  await expect.poll(() => [...fileNames]).toEqual(['blurred.webp']);
});

test('a pending payment unlocks the post when it completes', async ({ devices }) => {
  const { page } = await devices.open(
    await createAccount('fan', 'Lucy West'),
    `/paid-posts/${await createPaidPost()}`,
  );

  await tapButton(page, 'Unlock for $2.99');
  await choosePayment(page, 'Leave pending');

  await expectDecodedImage(page, 'Photo 1 of 1');
});

test('the feed and orders stay readable after a restart without the server', async ({
  devices,
}) => {
  const fan = await createAccount('fan', 'Lucy West');
  const postId = await createPaidPost();
  await buyItem(fan.api, 'post', postId);
  await fan.api.put(`/stars/${(await fan.api.get(`/paid-posts/${postId}`)).star.id}/follow`);
  const { page } = await devices.open(fan, '/orders');
  const readCache = () => page.evaluate(() => localStorage.getItem('queryCache') ?? '');
  await expect.poll(readCache).toContain('"purchases"');
  await page.goto('/');
  await expect.poll(readCache).toContain('"paid_post"');

  await page.route(/\/(feed|purchases|me)\b/, (route) => route.abort());

  await page.goto('/');
  await expect(getText(page, 'Backstage pass')).toBeVisible();
  await page.goto('/orders');
  await expect(getText(page, 'Backstage pass')).toBeVisible();
});

test('a star is verified and publishes, and a new fan follows, reads and buys', async ({
  devices,
}) => {
  const starName = `Vera ${randomUUID()
    .replace(/[^a-f]/g, '')
    .slice(0, 8)}`;
  const star = await devices.openSignedOut();
  const staff = await devices.open(await createAccount('staff', 'Jo Staff'), '/console');

  await test.step('apply', async () => {
    await signUp(star, createEmail(), starName, 'Apply as star');
    await fillField(star, 'What you do', 'Cellist');
    await fillField(star, 'Bio', 'Twenty years on stage.');
    await addFiles(star, 'Add photo', [getArtworkPath('scene-concert')]);
    await tapButton(star, 'Send application');
    await expect(getText(star, 'Your application is in')).toBeVisible();
  });

  await test.step('verify', async () => {
    await tapButton(staff.page, 'Star applications');
    await decideQueueItem(staff.page, /^application-/, starName, 'Verify');
    await tapButton(star, 'Open Studio');
  });

  await test.step('publish', async () => {
    for (const [text, filePath] of [
      ['A photo from rehearsal', getArtworkPath('scene-backstage')],
      ['A clip from rehearsal', createVideoFile()],
    ] as const) {
      await star.getByRole('button', { name: 'Post', exact: true }).click();
      await fillField(star, 'What’s happening?', text);
      await addFiles(star, 'Add photo or video', [filePath]);
      await star.getByRole('button', { name: 'Publish', exact: true }).click();
    }
    await star.getByRole('button', { name: 'Paid post', exact: true }).click();
    await addFiles(star, 'Add photo', [getArtworkPath('scene-red-carpet')]);
    await fillField(star, 'Title', 'Opening night');
    await tapButton(star, 'Send for review');
  });

  await test.step('approve', async () => {
    const listUploadIds = async () =>
      (await staff.api.get('/staff/uploads?limit=50')).items
        .filter(
          (upload: { owner: { displayName: string } }) => upload.owner.displayName === starName,
        )
        .map((upload: { id: string }) => upload.id);
    await expect.poll(listUploadIds, { timeout: 120_000 }).toHaveLength(2);
    await staff.api.post('/staff/uploads/decisions', {
      mediaIds: await listUploadIds(),
      decision: { status: 'approved' },
    });
    await expect(async () => {
      await staff.page.goto('/console/paid-posts');
      await decideQueueItem(staff.page, /^revision-/, starName, 'Approve');
    }).toPass({ timeout: 90_000 });
  });

  await test.step('follow, read and buy', async () => {
    const { page: fan } = await devices.open(await createAccount('fan', 'Hana Sato'), '/discover');
    await fillField(fan, 'Search stars by name', starName);
    await tapButton(fan, starName);
    await fan.getByRole('button', { name: 'Follow', exact: true }).click();
    await expect(getButton(fan, 'Following')).toBeVisible();
    await fan.goto('/');
    await expect(getText(fan, 'A photo from rehearsal')).toBeVisible();
    await tapButton(fan, 'A clip from rehearsal');
    await tapButton(fan, 'Play video');
    await expect
      .poll(() => fan.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
      .toBeGreaterThan(0);
    await tapButton(fan, 'Back');
    await tapButton(fan, 'Opening night');
    await fan.getByRole('button', { name: 'Unlock for $2.99', exact: true }).click();
    await choosePayment(fan);
    await expectDecodedImage(fan, 'Photo 1 of 1');
  });
});

/** The queue is virtualized and shared with other tests, so it is scrolled until the card exists. */
async function decideQueueItem(page: Page, testId: RegExp, authorName: string, buttonName: string) {
  const cards = page.getByTestId(testId);
  const card = cards.filter({ hasText: authorName });
  await expect(async () => {
    await cards.last().scrollIntoViewIfNeeded({ timeout: 2000 });
    await expect(card).toHaveCount(1, { timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await card.getByRole('button', { name: buttonName }).click();
  await expect(card).toHaveCount(0);
}
