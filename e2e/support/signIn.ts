import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { fillField, tapButton } from './actions';
import { readSignInCode } from './api';

export const createEmail = () => `${randomUUID()}@example.com`;

/** From the Welcome screen, through the code that the dev server received. */
export async function signInWithCode(
  page: Page,
  identifier: string,
  buttonName = 'Continue as a fan',
  recipient = identifier,
) {
  await fillField(page, 'Email or phone number', identifier);
  await tapButton(page, buttonName);
  const codeField = page.getByLabel('Six-digit code');
  await expect(codeField).toBeAttached();
  await codeField.fill(await readSignInCode(recipient));
}

export async function signUp(page: Page, email: string, displayName: string, buttonName?: string) {
  await signInWithCode(page, email, buttonName);
  await fillField(page, 'Your name', displayName);
  await fillField(page, 'Date of birth', '1995-04-12');
  await page.getByRole('checkbox').click();
  await tapButton(page, 'Create my account');
}
