import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { choosePayment, fillField, getButton, getText, tapButton } from './support/actions';
import { buyItem } from './support/api';
import { createAccount, test } from './support/fixtures';

const getCounter = (page: Page) => page.getByTestId('question-counter').filter({ visible: true });

async function sendMessage(page: Page, label: string, text: string) {
  await fillField(page, label, text);
  await tapButton(page, /^Send$/);
  await expect(page.getByLabel(label)).toHaveValue('');
}

test('acceptance 5: three questions take the counter to 0 and disable the input', async ({
  devices,
}) => {
  const star = await createAccount('star', 'Cosima Hart');
  const fan = await createAccount('fan', 'Wren Abbott');
  const offerId = randomUUID();
  await star.api.put(`/studio/qa-offers/${offerId}`, { questionCount: 3, priceCents: 999 });
  await buyItem(fan.api, 'qa', offerId);
  const { page } = await devices.open(fan, `/stars/${star.id}?tab=qa`);
  await tapButton(page, 'Open chat');

  for (const text of ['Favorite song?', 'First concert?', 'Next album?']) {
    await sendMessage(page, 'Ask a question', text);
  }

  await expect(getCounter(page)).toHaveText('0');
  await expect(page.getByLabel('Ask a question')).not.toBeEditable();
  await expect(getButton(page, /^Send$/)).toBeDisabled();
  await expect(getButton(page, 'Get more')).toBeEnabled();
});

test('a star sells a bundle, answers one question live and declines another', async ({
  devices,
}) => {
  const star = await devices.open(await createAccount('star', 'Ilan Frost'), '/studio/qa');
  await tapButton(star.page, /No bundles on sale/);
  await tapButton(star.page, 'Add bundle');
  await expect(getText(star.page, '3 questions')).toBeVisible();
  await tapButton(star.page, 'Close');

  const fan = await createAccount('fan', 'Mina Cole');
  const { page } = await devices.open(fan, `/stars/${star.id}?tab=qa`);
  await tapButton(page, 'Get 3 questions for $9.99');
  await choosePayment(page);
  await sendMessage(page, 'Ask a question', 'What was your first guitar?');
  await sendMessage(page, 'Ask a question', 'Who is the new song about?');
  await expect(getCounter(page)).toHaveText('1');

  await tapButton(star.page, /Mina Cole/);
  await expect(getText(star.page, 'Answering: What was your first guitar?')).toBeVisible();
  await sendMessage(star.page, 'Write a reply', 'A borrowed one with five strings.');
  await expect(getText(page, 'A borrowed one with five strings.')).toBeVisible();
  await expect(getText(star.page, 'Answering: Who is the new song about?')).toBeVisible();

  await tapButton(star.page, /^Decline$/);
  await tapButton(star.page, 'Decline and return it');
  await expect(getText(page, 'Declined · returned')).toBeVisible();
  await expect(getCounter(page)).toHaveText('2');
});
