import path from 'node:path';
import { expect, type Page } from '@playwright/test';

export const getArtworkPath = (name: string) => path.resolve('server/dev/art', `${name}.webp`);

/** Screens lower in the stack stay in the document, so only visible matches count. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last();

export const tapButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const fillField = (page: Page, label: string, value: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);

/** Answers the fake store or card sheet. */
export async function choosePayment(
  page: Page,
  choice:
    'Approve payment' | 'Cancel payment' | 'Fail payment' | 'Leave pending' = 'Approve payment',
) {
  await tapButton(page, choice);
  await expect(getButton(page, choice)).toBeHidden();
}

/** Adds files to a `MediaField` through its add button, and waits for the uploads. */
export async function addFiles(page: Page, buttonName: string, filePaths: string[]) {
  await tapButton(page, buttonName);
  const fileChooser = page.waitForEvent('filechooser');
  const removeButtons = page.getByRole('button', { name: 'Remove file' });
  const previousCount = await removeButtons.count();
  await tapButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(filePaths);
  await expect(removeButtons).toHaveCount(previousCount + filePaths.length);
}
