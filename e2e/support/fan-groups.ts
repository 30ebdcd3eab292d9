import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { fillField } from './actions';
import { createAccount, expect, type Account } from './fixtures';

/** Returns the star, whose id is also the group's. A job creates the group. */
export async function createGroup(starName: string, portrait?: string): Promise<Account> {
  const star = await createAccount('star', starName, portrait);
  await expect(() => star.api.get(`/groups/${star.id}`)).toPass();
  return star;
}

export async function createMember(groupId: string, displayName: string): Promise<Account> {
  const fan = await createAccount('fan', displayName);
  await fan.api.put(`/groups/${groupId}/membership`);
  return fan;
}

export function postMessage(sender: Account, groupId: string, text: string) {
  return sender.api.put(`/groups/${groupId}/messages/${randomUUID()}`, { text });
}

export async function sendChatMessage(page: Page, text: string) {
  await fillField(page, 'Message the group', text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export const getMessage = (page: Page, text: string) => page.getByRole('button', { name: text });
