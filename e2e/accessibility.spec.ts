import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { waitForContent } from './support/capture';
import { expect, test } from './support/fixtures';

const MIN_TOUCH_TARGET = 44;

/** The rules that also apply to a native screen. */
const RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'nested-interactive',
];

const ROUTES_BY_LOGIN = {
  fan: [
    '/',
    '/discover',
    '/play',
    '/shop',
    '/profile',
    '/orders',
    '/settings',
    '/quizzes/leaderboard',
  ],
  star: ['/studio', '/studio/paid-post', '/studio/calls', '/studio/earnings'],
  staff: ['/console', '/console/review', '/console/uploads'],
};

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator('[role=button], [role=tab], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minimum) =>
        elements
          .filter(
            (element) =>
              element instanceof HTMLElement &&
              Math.min(element.offsetWidth, element.offsetHeight) < minimum,
          )
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TOUCH_TARGET,
    );
}

for (const [login, routes] of Object.entries(ROUTES_BY_LOGIN)) {
  test(`the main screens of ${login} meet the contrast, label and touch target rules`, async ({
    devices,
  }) => {
    const { page } = await devices.open(`${login}@footlight.test`);
    for (const route of routes) {
      await page.goto(route);
      await waitForContent(page);
      const { violations } = await new AxeBuilder({ page }).withRules(RULES).analyze();

      expect
        .soft(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          route,
        )
        .toEqual([]);
      expect.soft(await listSmallTargets(page), route).toEqual([]);
    }
  });
}
