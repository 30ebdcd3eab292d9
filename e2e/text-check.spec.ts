import type { Page } from '@playwright/test';
import {
  addFiles,
  fillField,
  getArtworkPath,
  getButton,
  getText,
  tapButton,
} from './support/actions';
import { createAccount, expect, test } from './support/fixtures';

const POST_LABEL = 'What’s happening?';

async function submitPost(page: Page, text: string) {
  await fillField(page, POST_LABEL, text);
  await tapButton(page, 'Publish');
}

test('a warned post keeps its draft, and is held when sent anyway', async ({ devices }) => {
  const star = await devices.open(await createAccount('star', 'Wren Sable'), '/studio/activity');
  await submitPost(star.page, 'honestly your voice is a joke');
  await tapButton(star.page, 'Edit message');
  await expect(getText(star.page, 'This may hurt')).toBeHidden();
  await expect(star.page.getByLabel(POST_LABEL)).toHaveValue('honestly your voice is a joke');

  await tapButton(star.page, 'Publish');
  await tapButton(star.page, 'Send anyway');

  const listPosts = async (api: typeof star.api) =>
    (await api.get(`/stars/${star.id}/activities`)).items;
  await expect.poll(() => listPosts(star.api)).toMatchObject([{ visibility: 'held' }]);
  expect(await listPosts((await createAccount('fan', 'Ivo Marsh')).api)).toEqual([]);
});

test('a term that staff block is refused at once and shows in the audit log', async ({
  devices,
}) => {
  const staff = await devices.open(await createAccount('staff', 'Quill Baxter'), '/console/terms');
  const star = await devices.open(await createAccount('star', 'Juno Pike'), '/studio/activity');
  await fillField(staff.page, 'Block a word or phrase', 'zorblax');
  await tapButton(staff.page, 'Add to the list');
  await expect(getButton(staff.page, 'Remove “zorblax”')).toBeVisible();

  await submitPost(star.page, 'Ask me about Z0RBLAX');
  await expect(getText(star.page, 'This can’t be sent')).toBeVisible();

  await staff.page.goto('/console/users');
  await fillField(staff.page, 'Name, email, phone or ID', staff.email);
  await tapButton(staff.page, /Quill Baxter/);
  await tapButton(staff.page, 'Audit log');
  await expect(getText(staff.page, 'Saved a term')).toBeVisible();
});

test('staff approve one upload of the grid and reject another', async ({ devices }) => {
  test.slow();
  const star = await devices.open(await createAccount('star', 'Odile Ferro'), '/studio/activity');
  await addFiles(
    star.page,
    'Add photo or video',
    ['product-boots', 'product-jersey'].map(getArtworkPath),
  );
  await submitPost(star.page, 'Kit day');
  const listStatuses = async () => {
    const [post] = (await star.api.get(`/stars/${star.id}/activities`)).items;
    return post?.media.map(({ status }: { status: string }) => status).sort();
  };
  await expect
    .poll(listStatuses, { timeout: 90_000 })
    .toEqual(['pending_review', 'pending_review']);

  const { page } = await devices.open(
    await createAccount('staff', 'Rafe Lund'),
    '/console/uploads',
  );
  const checkboxes = page.getByRole('checkbox', { name: 'Select Post from Odile Ferro' });
  await checkboxes.first().click();
  await tapButton(page, 'Approve 1');
  await expect(checkboxes).toHaveCount(1);
  await tapButton(page, 'Post from Odile Ferro');
  await tapButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Scam or spam' }).click();
  await tapButton(page, 'Reject upload');

  await expect.poll(listStatuses).toEqual(['approved', 'rejected']);
});

test('a signed-out visitor reads the legal pages', async ({ devices }) => {
  const page = await devices.openSignedOut('/legal/terms');
  await expect(getText(page, 'Who can join')).toBeVisible();
  await page.getByRole('radio', { name: 'Child safety' }).click();
  await expect(page.getByRole('heading', { name: 'Child safety standards' })).toBeInViewport();
});
