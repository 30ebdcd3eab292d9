import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { fillField, getButton, getText, tapButton } from './support/actions';
import { createAccount, expect, test, type Account } from './support/fixtures';

/** The undo window, plus time for the job that makes a decision final. */
const FINAL_DECISION = { timeout: 30_000 };

async function createFollowedPost(text: string) {
  const star = await createAccount('star', 'Iris Calloway');
  const fan = await createAccount('fan', 'Hana Sato');
  const activityId = randomUUID();
  await star.api.put(`/activities/${activityId}`, { text, mediaIds: [] });
  await fan.api.put(`/stars/${star.id}/follow`);
  return { star, fan, activityId };
}

const sendReport = (reporter: Account, targetType: string, targetId: string) =>
  reporter.api.post('/reports', { targetType, targetId, category: 'harassment' });

/** Returns the case's path. The claim keeps the staff of parallel tests away from it. */
async function claimCase(staff: Account, queue: string, targetId: string): Promise<string> {
  const { items } = await staff.api.get(`/staff/cases?queue=${queue}&limit=50`);
  const { id } = items.find((item: { targetId: string }) => item.targetId === targetId);
  await staff.api.put(`/staff/cases/${id}/claim`);
  return `/console/cases/${id}`;
}

async function chooseCategory(page: Page) {
  await tapButton(page, /^Report/);
  await page.getByRole('radio', { name: 'Bullying or hate' }).click();
}

test('three reports hide a message live; it is removed, explained, appealed and reinstated', async ({
  devices,
}) => {
  test.slow();
  const staffAccount = await createAccount('staff', 'Jo Park');
  const colleagueAccount = await createAccount('staff', 'Marek Holub');
  const text = 'Delete it before anyone else hears it';
  const star = await createAccount('star', 'Iris Calloway');
  const joinGroup = async (displayName: string) => {
    const fan = await createAccount('fan', displayName);
    await expect(() => fan.api.put(`/groups/${star.id}/membership`)).toPass();
    return fan;
  };
  const author = await joinGroup('Rex Calder');
  const messageId = randomUUID();
  await author.api.put(`/groups/${star.id}/messages/${messageId}`, { text });
  const viewer = await devices.open(await joinGroup('Hana Sato'), `/groups/${star.id}`);
  await expect(getText(viewer.page, text)).toBeVisible();

  for (const name of ['Ana Ruiz', 'Ben Cole'])
    await sendReport(await joinGroup(name), 'group_message', messageId);
  await claimCase(staffAccount, 'reports', messageId);
  const reporter = await devices.open(await joinGroup('Ines Haddad'), `/groups/${star.id}`);
  await getText(reporter.page, text).click();
  await chooseCategory(reporter.page);
  await tapButton(reporter.page, 'Send report');
  await expect(getText(viewer.page, text)).toBeHidden();

  const staff = await devices.open(staffAccount, '/console/review');
  await staff.page.getByTestId(`case-${messageId}`).click();
  await expect(getText(staff.page, text)).toBeVisible();
  await tapButton(staff.page, /^Remove$/);

  const { page } = await devices.open(author, '/account-standing');
  await expect(getText(page, 'We removed your message')).toBeVisible(FINAL_DECISION);
  await expect(getText(page, text)).toBeVisible();
  await expect(getText(page, 'Rule 1: Be kind')).toBeVisible();
  await expect(getText(page, 'One warning')).toBeVisible();
  await tapButton(page, 'Appeal this decision');
  await fillField(page, 'What should the reviewer know?', 'It was about my own recording.');
  await tapButton(page, 'Send appeal');
  await expect(getText(page, 'Your appeal is in review')).toBeVisible();

  const appealPath = await claimCase(colleagueAccount, 'appeals', messageId);
  await staff.page.goto(appealPath);
  await expect(getText(staff.page, /a colleague decides it/)).toBeVisible();
  const colleague = await devices.open(colleagueAccount, appealPath);
  await expect(getText(colleague.page, 'It was about my own recording.')).toBeVisible();
  await tapButton(colleague.page, 'Reinstate');

  await expect(getText(page, 'All good')).toBeVisible(FINAL_DECISION);
  await expect(getText(viewer.page, text)).toBeVisible();
});

test('a post leaves an open feed with its third report', async ({ devices }) => {
  const text = 'Rehearsal ran late again';
  const { fan, activityId } = await createFollowedPost(text);
  const { page } = await devices.open(fan);
  await expect(getText(page, text)).toBeVisible();

  for (const name of ['Ana Ruiz', 'Ben Cole', 'Cleo Marsh'])
    await sendReport(await createAccount('fan', name), 'activity', activityId);

  await expect(getText(page, text)).toBeHidden();
});

test('undo reopens the case and shows the post again', async ({ devices }) => {
  const { fan, activityId } = await createFollowedPost('Soundcheck at five');
  const staff = await createAccount('staff', 'Jo Park');
  await sendReport(await createAccount('fan', 'Ana Ruiz'), 'activity', activityId);
  const casePath = await claimCase(staff, 'reports', activityId);
  const { page } = await devices.open(staff, casePath);

  await tapButton(page, /^Remove$/);
  await tapButton(page, 'Undo');

  await expect(page).toHaveURL(casePath);
  await expect(getButton(page, /^Remove$/)).toBeVisible();
  expect((await fan.api.get(`/activities/${activityId}`)).visibility).toBe('visible');
});

test('a fan reports and blocks a star, then unblocks them', async ({ devices }) => {
  const text = 'New single on Friday';
  const { fan } = await createFollowedPost(text);
  const { page } = await devices.open(fan);
  await tapButton(page, 'More options');
  await chooseCategory(page);
  await page.getByRole('switch', { name: 'Also block Iris' }).click();
  await tapButton(page, 'Send report');
  await expect(getText(page, text)).toBeHidden();

  await page.goto('/blocked');
  await tapButton(page, 'Unblock Iris Calloway');
  await tapButton(page, /^Unblock Iris$/);
  await expect(getText(page, 'Nobody is blocked')).toBeVisible();
});

test('a suspension closes the running app until staff lift it', async ({ devices }) => {
  const fan = await devices.open(await createAccount('fan', 'Rex Calder'));
  await expect(fan.page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  const { page } = await devices.open(
    await createAccount('staff', 'Jo Park'),
    `/console/users/${fan.id}/sanction`,
  );

  await tapButton(page, 'Issue a penalty');
  await page.getByRole('radio', { name: 'Suspension' }).click();
  await tapButton(page, 'Apply: Suspension, 7 days');
  await expect(getText(fan.page, /^Your account opens again/)).toBeVisible();
  await expect(getButton(fan.page, 'Your orders')).toBeVisible();

  await tapButton(page, 'Lift penalty');
  await page.getByRole('dialog').getByRole('button', { name: 'Lift penalty' }).click();
  await expect(getText(fan.page, 'All good')).toBeVisible();
  await tapButton(fan.page, 'Back');
  await expect(fan.page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});
