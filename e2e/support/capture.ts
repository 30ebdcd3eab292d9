import { expect, type Page } from '@playwright/test';

/** Resolves when the screen has rendered and shows no skeleton. */
export async function waitForContent(page: Page) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
}

/** Writes `screenshots/<name>.png` once the screen has stopped changing. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  await (isLoading
    ? expect(page.getByRole('progressbar').first()).toBeVisible()
    : waitForContent(page));
  await page.waitForFunction(() =>
    Array.from(document.images).every(
      (image) =>
        image.complete ||
        image.offsetParent === null ||
        image.getBoundingClientRect().top > innerHeight,
    ),
  );

  // A live video never settles, so the number of attempts is bounded.
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    const image = await page.screenshot({
      path: `screenshots/${name}.png`,
      animations: 'disabled',
    });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

export async function captureRoute(page: Page, route: string, name: string) {
  await page.goto(route);
  await captureScreen(page, name);
}
