import path from 'node:path';
import type { Page } from '@playwright/test';
import {
  addFiles,
  fillField,
  getArtworkPath,
  getButton,
  getText,
  tapButton,
} from './support/actions';
import { devApi } from './support/api';
import { createAccount, expect, test, type Account, type Person } from './support/fixtures';

const VIDEO_PATH = path.resolve('server/dev/art/audition-fan-1.mp4');
/** Encoding and the automated check run as jobs. */
const PROCESSING_TIMEOUT_MS = 60_000;

async function createAudition({ page, api }: Person): Promise<string> {
  await fillField(page, 'Title', 'Sing on the roof');
  await fillField(page, 'Brief and prize', 'One singer joins the rooftop show.');
  await addFiles(page, 'Add photo', [getArtworkPath('scene-backstage')]);
  await fillField(page, 'Task for round 1', 'Sing a verse.');
  await tapButton(page, 'Add a round');
  await fillField(page, 'Task for round 2', 'Sing a whole song.');
  await tapButton(page, 'Create audition');
  await page.waitForURL(/console\/auditions\//);
  const auditionPath = new URL(page.url()).pathname.replace('/console', '');
  await expect
    .poll(async () => (await api.get(auditionPath)).visibility, { timeout: PROCESSING_TIMEOUT_MS })
    .toBe('visible');
  return auditionPath;
}

async function sendGalleryVideo(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(VIDEO_PATH);
  await tapButton(page, 'Send to the judges');
}

async function sendRecordedVideo(page: Page) {
  await tapButton(page, 'Record now');
  await tapButton(page, 'Start recording');
  await expect(getText(page, /00:0[2-9]/)).toBeVisible();
  await tapButton(page, 'Stop recording');
  await tapButton(page, 'Use this take');
  await tapButton(page, 'Send to the judges');
}

async function approveVideo(staff: Account, entrant: Account, auditionPath: string, round: number) {
  const getSubmission = async () =>
    (await entrant.api.get(auditionPath)).rounds[round - 1].submission;
  await expect
    .poll(async () => (await getSubmission())?.video.status, { timeout: PROCESSING_TIMEOUT_MS })
    .toBe('pending_review');
  await staff.api.post('/staff/uploads/decisions', {
    decision: { status: 'approved' },
    mediaIds: [(await getSubmission()).video.id],
  });
  await expect.poll(async () => (await getSubmission()).visibility).toBe('visible');
}

async function judgeAndPublish(
  { page }: Person,
  auditionPath: string,
  round: number,
  decision: string,
) {
  await devApi.post(`/dev${auditionPath}/rounds/${round}/close`);
  await page.goto(`/console${auditionPath}`);
  await tapButton(page, 'Judge the next video');
  await fillField(page, 'Feedback (optional)', `A lovely round ${round}.`);
  await expect(page.getByText('Faye')).toHaveCount(0);
  await tapButton(page, decision);
  await tapButton(page, 'Back to the round');
  await tapButton(page, 'Publish results');
  await tapButton(page, 'Publish and notify');
}

test('an audition runs from its creation through two judged rounds to a shown winner', async ({
  devices,
}) => {
  test.slow();
  const staff = await devices.open(await createAccount('staff', 'Joy Adams'), '/console/audition');
  const auditionPath = await createAudition(staff);

  const entrant = await devices.open(await createAccount('fan', 'Faye Novak'), auditionPath);
  await tapButton(entrant.page, 'Enter with a video');
  await sendGalleryVideo(entrant.page);
  await expect(getButton(entrant.page, 'Replace my video')).toBeVisible();
  await approveVideo(staff, entrant, auditionPath, 1);
  await judgeAndPublish(staff, auditionPath, 1, 'Shortlist');
  await expect(getText(entrant.page, 'A lovely round 1.')).toBeVisible();

  await tapButton(entrant.page, 'Send my round 2 video');
  await sendRecordedVideo(entrant.page);
  await approveVideo(staff, entrant, auditionPath, 2);
  await judgeAndPublish(staff, auditionPath, 2, 'Winner');
  await expect(getText(entrant.page, 'The judges chose you. Take a bow.')).toBeVisible();

  const viewer = await devices.open(await createAccount('fan', 'Ben Ito'), auditionPath);
  await expect(getText(viewer.page, '1 winner isn’t shown.')).toBeVisible();
  await entrant.page.getByRole('switch', { name: 'Show me as a winner' }).click();
  await expect(getText(entrant.page, 'Faye Novak')).toBeVisible();
  await viewer.page.reload();
  await expect(getText(viewer.page, 'Faye Novak')).toBeVisible();
});
