import { fillField, getText, tapButton } from '../support/actions';
import { findStarId } from '../support/api';
import { captureRoute, captureScreen } from '../support/capture';
import {
  createGroup,
  createMember,
  getMessage,
  postMessage,
  sendChatMessage,
} from '../support/fan-groups';
import { expect, test } from '../support/fixtures';

test('fan', async ({ devices }) => {
  const { page, api } = await devices.open('fan@footlight.test', '/play?pane=groups');
  await captureScreen(page, 'fan-groups/list');
  const groupId = await findStarId(api, 'Lena');
  await captureRoute(page, `/groups/${groupId}`, 'fan-groups/chat');
  await getMessage(page, 'Who else is going').click();
  await captureScreen(page, 'fan-groups/message-menu');
  await page.reload();
  await page.getByRole('tab', { name: 'Votes' }).click();
  await captureScreen(page, 'fan-groups/record');
  await captureRoute(page, `/groups/${await findStarId(api, 'Theo')}`, 'fan-groups/join');
  await captureRoute(page, `/stars/${groupId}?tab=group`, 'fan-groups/star-tab');

  const [debate, competition] = (await api.get('/group-activities?period=current')).items;
  await captureRoute(page, `/group-activities/${debate.id}`, 'fan-groups/debate');
  await captureRoute(page, `/group-activities/${competition.id}/entry`, 'fan-groups/entry-form');
  await captureRoute(page, `/group-activities/${competition.id}`, 'fan-groups/competition');
  const [endedDebate] = (await api.get('/group-activities?period=past')).items;
  await captureRoute(page, `/group-activities/${endedDebate.id}`, 'fan-groups/result');
});

test('chat states', async ({ devices }) => {
  const star = await createGroup('Nadia Bloom', 'portrait-actress');
  const member = await devices.open(await createMember(star.id, 'Hana Sato'), `/groups/${star.id}`);
  const { page } = member;
  await captureScreen(page, 'fan-groups/chat-empty');
  await postMessage(star, star.id, 'Welcome in! What should I sing first on Friday?');
  await star.api.patch(`/groups/${star.id}`, { isRaidModeOn: true });
  await getMessage(page, 'Welcome in!').click();
  await tapButton(page, 'Reply');
  await sendChatMessage(page, 'The slow one, please');
  await expect(getText(page, 'Only you can see this')).toBeVisible();
  await page.route('**/messages/*', (route) => route.abort());
  await sendChatMessage(page, 'And then the loud one');
  await expect(getText(page, 'Not sent. Try again')).toBeVisible();
  await captureScreen(page, 'fan-groups/chat-held-and-failed');
  await page.unrouteAll();
  await sendChatMessage(page, 'honestly you are a fucking idiot');
  await expect(getText(page, 'This may hurt')).toBeVisible();
  await captureScreen(page, 'fan-groups/chat-text-warning');

  const owner = await devices.open(star, `/groups/${star.id}`);
  await captureScreen(owner.page, 'fan-groups/chat-as-star');
  await star.api.put(`/groups/${star.id}/mutes/${member.id}`, { durationMinutes: 60 });
  await captureRoute(owner.page, `/groups/${star.id}/controls`, 'fan-groups/controls');
});

test('staff', async ({ devices }) => {
  const { page } = await devices.open('staff@footlight.test', '/console/group-activities');
  await captureScreen(page, 'fan-groups/staff-activities');
  await tapButton(page, 'New contest');
  await fillField(page, 'Question or title', 'Vinyl or streaming?');
  await captureScreen(page, 'fan-groups/staff-editor');
  await tapButton(page, 'First group');
  await captureScreen(page, 'fan-groups/staff-group-picker');
});

test('narrow Spanish', async ({ devices }) => {
  const { api } = await devices.open('fan@footlight.test');
  const groupId = await findStarId(api, 'Lena');
  const member = await createMember(groupId, 'Lucía Prado');
  await member.api.put('/me/language', { language: 'es' });
  const options = { viewport: { width: 320, height: 640 }, locale: 'es-ES' };
  const { page } = await devices.open(member, `/groups/${groupId}`, options);
  await captureScreen(page, 'fan-groups/chat-es-320');
  const [debate] = (await api.get('/group-activities?period=current')).items;
  await captureRoute(page, `/group-activities/${debate.id}`, 'fan-groups/debate-es-320');
});
