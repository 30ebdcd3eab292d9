import { choosePayment, fillField, getText, tapButton } from './support/actions';
import { recordClip, waitForPlayback } from './support/camera';
import { createAccount, expect, test, type Account } from './support/fixtures';

async function approveVideo(star: Account): Promise<void> {
  const staff = await createAccount('staff', 'Greeting Reviewer');
  const getVideo = async () => (await star.api.get('/studio/greetings?state=open')).items[0].video;
  await expect
    .poll(async () => (await getVideo())?.status, { timeout: 90_000 })
    .toBe('pending_review');
  await staff.api.post('/staff/uploads/decisions', {
    mediaIds: [(await getVideo()).id],
    decision: { status: 'approved' },
  });
}

test('a greeting is ordered, recorded, approved, played and shared', async ({ devices }) => {
  const star = await devices.open(await createAccount('star', 'Bruno Vale'), '/studio/greetings');
  await tapButton(star.page, /Greetings are off/);
  await star.page.getByRole('switch', { name: 'Take orders' }).click();
  await tapButton(star.page, /^Save$/);
  await expect(getText(star.page, 'On sale for $39.99')).toBeVisible();

  const fan = await createAccount('fan', 'Petra Lind');
  const { page } = await devices.open(fan, `/stars/${star.id}?tab=greetings`);
  await tapButton(page, 'Order for $39.99');
  await fillField(page, 'Who is it for?', 'Rosa');
  await fillField(page, 'The big day', `${new Date().getFullYear() + 1}-06-15`);
  await fillField(page, 'What should Bruno know?', 'She turns 60 and loves your songs.');
  await tapButton(page, 'Order greeting');
  await choosePayment(page);
  await expect(getText(page, 'Ordered')).toBeVisible();

  await tapButton(star.page, /For Rosa/);
  await tapButton(star.page, 'Record video');
  await expect(getText(star.page, 'She turns 60 and loves your songs.')).toBeVisible();
  await recordClip(star.page);
  await tapButton(star.page, 'Send for review');
  await expect(getText(star.page, 'With our review team')).toBeVisible();

  await approveVideo(star);

  await tapButton(page, 'Play video');
  await waitForPlayback(page);
  const videoFile = page.waitForEvent('download');
  await tapButton(page, 'Save or share video');
  expect((await videoFile).suggestedFilename()).toBe('footlight-greeting.mp4');
  await expect(getText(star.page, 'Your fan has the video')).toBeVisible();
});
