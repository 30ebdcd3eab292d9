import { randomInt } from 'node:crypto';
import { fillField, getButton, getText, tapButton } from './support/actions';
import { devApi } from './support/api';
import {
  createGroup,
  createMember,
  getMessage,
  postMessage,
  sendChatMessage,
} from './support/fan-groups';
import { createAccount, expect, test } from './support/fixtures';

test('acceptance 9: a message reaches another member live, and there is no direct message', async ({
  devices,
}) => {
  const group = await createGroup('Mara Quill');
  const reader = await devices.open(
    await createMember(group.id, 'Omar Said'),
    `/groups/${group.id}`,
  );
  const sender = await devices.open(await createAccount('fan', 'Pia Lund'), `/groups/${group.id}`);
  await expect(getText(sender.page, 'Be kind to other fans')).toBeVisible();
  await tapButton(sender.page, 'Agree and join');
  await expect(getText(reader.page, 'It’s quiet in here')).toBeVisible();

  await sendChatMessage(sender.page, 'Who is going on Friday?');
  await expect(getMessage(reader.page, 'Who is going on Friday?')).toBeVisible({ timeout: 3000 });

  await getMessage(reader.page, 'Who is going on Friday?').click();
  const menu = reader.page.getByRole('dialog');
  await expect(menu.getByRole('button')).toHaveText(['', 'Reply', 'Block Pia', 'Report']);
  await tapButton(reader.page, 'Reply');
  await sendChatMessage(reader.page, 'See you there');
  await expect(getMessage(sender.page, 'See you there')).toContainText('Who is going on Friday?');

  await getMessage(sender.page, 'See you there').click();
  await expect(sender.page.getByRole('dialog').getByRole('button')).toHaveText([
    '',
    'Reply',
    'Block Omar',
    'Report',
  ]);
  await sender.page.getByRole('checkbox', { name: 'Love' }).click();
  await expect(reader.page.getByRole('checkbox', { name: 'Love: 1' })).toBeVisible();
});

test('the star removes a message, mutes its sender and holds new members in a raid', async ({
  devices,
}) => {
  const star = await devices.open(await createGroup('Ida Frost'));
  const newcomer = await createMember(star.id, 'Gus Webb');
  const member = await devices.open(
    await createMember(star.id, 'Hal Moreno'),
    `/groups/${star.id}`,
  );
  await star.page.goto(`/groups/${star.id}`);
  await sendChatMessage(member.page, 'Off topic again');

  await getMessage(star.page, 'Off topic again').click();
  await tapButton(star.page, 'Mute Hal');
  await tapButton(star.page, 'For an hour');
  await expect(getText(member.page, 'You’re muted for now')).toBeVisible();

  await getMessage(star.page, 'Off topic again').click();
  await tapButton(star.page, 'Remove for everyone');
  await star.page
    .getByRole('dialog', { name: 'Remove this?' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(getMessage(member.page, 'Off topic again')).toBeHidden();

  await tapButton(star.page, 'Turn on raid mode');
  await expect(getText(star.page, 'Raid mode is on')).toBeVisible();
  expect((await postMessage(newcomer, star.id, 'Hello all')).visibility).toBe('held');
});

test('a debate runs from scheduling through arguments and a live vote to the record', async ({
  devices,
}) => {
  const suffix = randomInt(100_000, 1_000_000);
  const starA = await createGroup(`Wren ${suffix}`);
  const starB = await createGroup(`Basil ${suffix}`);
  const memberA = await createMember(starA.id, 'Cleo Park');
  const memberB = await createMember(starB.id, 'Dario Neri');

  const { page } = await devices.open(
    await createAccount('staff', 'Eve Stone'),
    '/console/group-activities',
  );
  await tapButton(page, 'New contest');
  await fillField(page, 'Question or title', 'Vinyl or streaming?');
  for (const [label, starName] of [
    ['First group', 'Wren'],
    ['Second group', 'Basil'],
  ] as const) {
    await tapButton(page, label);
    await page
      .getByRole('dialog', { name: label })
      .getByLabel('Search stars')
      .fill(`${starName} ${suffix}`);
    await tapButton(page, `${starName} ${suffix}`);
  }
  await fillField(page, 'The first group argues for', 'Vinyl');
  await fillField(page, 'The second group argues for', 'Streaming');
  await tapButton(page, 'Schedule it');
  await expect(getButton(page, 'Schedule it')).toBeHidden();
  const { items } = await memberA.api.get(`/group-activities?period=current&groupId=${starA.id}`);
  const path = `/group-activities/${items[0].id}`;

  const rival = await devices.open(memberB, path);
  const voter = await devices.open(memberA, `/groups/${starA.id}`);
  await tapButton(voter.page, /Debate with Basil/);
  await tapButton(voter.page, 'Add an argument');
  await fillField(voter.page, 'Your argument', 'You can hold a record.');
  await tapButton(voter.page, 'Post for my side');
  await expect(getText(rival.page, 'You can hold a record.')).toBeVisible();
  await rival.page.getByRole('checkbox', { name: 'Like, 0 likes' }).click();
  await expect(rival.page.getByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked();

  await voter.page.getByRole('tab', { name: 'Vinyl' }).click();
  await tapButton(voter.page, 'Cast my vote');
  await tapButton(voter.page, 'Yes, vote');
  await expect(getText(rival.page, '100%')).toBeVisible();
  await expect(getButton(voter.page, 'Cast my vote')).toBeHidden();

  await devApi.post(`/dev${path}/end`);
  await expect(getText(rival.page, 'The winner is Wren’s fans')).toBeVisible();
  await voter.page.goto(`/groups/${starA.id}`);
  await voter.page.getByRole('tab', { name: 'Votes' }).click();
  await expect(getText(voter.page, /^1Won$/)).toBeVisible();
});
