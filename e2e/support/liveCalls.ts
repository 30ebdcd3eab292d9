import type { Page } from '@playwright/test';
import { tapButton } from './actions';
import { devApi } from './api';
import { createAccount, type Account } from './fixtures';

export interface CallPair {
  star: Account;
  fan: Account;
}

export async function createCallPair(): Promise<CallPair> {
  return {
    star: await createAccount('star', 'Mara Quill'),
    fan: await createAccount('fan', 'Ines Duarte'),
  };
}

/** A booked call. It replaces any call of the star that it overlaps. */
export async function createCall(
  { star, fan }: CallPair,
  options: { startsInSeconds: number; lengthMin?: number },
): Promise<{ id: string; path: string; startTime: number }> {
  const body = { starEmail: star.email, fanEmail: fan.email, ...options };
  const { id, startAt } = await devApi.post('/dev/calls', body);
  return { id, path: `/calls/${id}/room`, startTime: Date.parse(startAt) };
}

/** Taps "I’m ready", unless the lobby or the call has got there first. */
export async function confirmReady(page: Page): Promise<void> {
  const readyButton = page.getByRole('button', { name: 'I’m ready' });
  const isConfirmed = page.getByRole('button', { name: /^(Ready\.|Safety$)/ });
  await Promise.any([readyButton.click(), isConfirmed.waitFor()]);
}

export async function hangUp(page: Page): Promise<void> {
  await tapButton(page, /^End$/);
  await tapButton(page, 'End call');
}
