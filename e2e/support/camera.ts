import { expect, type Page } from '@playwright/test';
import { getText, tapButton } from './actions';

/** Records about two seconds in the shared recorder, which then plays them back. */
export async function recordClip(page: Page): Promise<void> {
  await tapButton(page, 'Start recording');
  await expect(getText(page, /^00:0[2-7]$/)).toBeVisible();
  await tapButton(page, 'Stop recording');
}

export async function waitForPlayback(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.querySelectorAll('video')).some(
      (video) => video.srcObject === null && video.videoWidth > 0 && video.currentTime > 0,
    ),
  );
}
