import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { fillField, tapButton } from './actions';
import { devApi, type ApiClient } from './api';

/** Returns the auction's route. Its step is $500. */
export async function createAuction(
  remainingSeconds: number,
  currentBidCents?: number,
): Promise<string> {
  const { id } = await devApi.post('/dev/auctions', { remainingSeconds, currentBidCents });
  return `/auctions/${id}`;
}

export async function sendBid(api: ApiClient, auctionPath: string, amountCents: number) {
  await api.put('/auction-policy/acceptance');
  await api.post(`${auctionPath}/bids`, { id: randomUUID(), amountCents });
}

export async function addAddress(page: Page) {
  await fillField(page, 'Street address', '418 Alder Street');
  await fillField(page, 'City', 'Chicago');
  await fillField(page, 'Postcode', '60614');
  await fillField(page, 'Phone', '(312) 555-0142');
  await tapButton(page, 'Save address');
}
