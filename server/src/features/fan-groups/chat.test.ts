import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import document from '../../../openapi.json' with { type: 'json' };
import {
  createGroup,
  createMember,
  listMessageTexts,
  putMessage,
  sendMessage,
} from '../../../test/fan-groups.js';
import { startTestServer } from '../../../test/server.js';
import { connectSocket } from '../../../test/socket.js';
import { createFan, createStaff, type TestUser } from '../../../test/users.js';
import { blocks } from '../../db/schema/blocks.js';
import { SECOND_MS } from '../../lib/time.js';
import { setMessageVisibility } from './messages.js';

const server = await startTestServer();

async function createChat() {
  const star = await createGroup(server);
  const sender = await createMember(server, star.id, { displayName: 'Rex Calder' });
  const reader = await createMember(server, star.id);
  return { star, groupId: star.id, sender, reader };
}

async function subscribeToGroup(user: TestUser, groupId: string) {
  const socket = await connectSocket(server, user);
  expect((await socket.joinChannel(`group:${groupId}`)).type).toBe('joined');
  return socket;
}

const blockUser = (blocker: TestUser, blocked: TestUser) =>
  server.db.insert(blocks).values({ blockerId: blocker.id, blockedId: blocked.id });

const getGroup = async (viewer: TestUser, groupId: string) =>
  (await viewer.api.get(`/groups/${groupId}`).expect(200)).body;

const listNotifications = async (user: TestUser) =>
  (await user.api.get('/notifications').expect(200)).body.items;

const reportMessage = (reporter: TestUser, targetId: string) =>
  reporter.api
    .post('/reports')
    .send({ targetType: 'group_message', targetId, category: 'harassment', note: '' });

describe('membership', () => {
  it('counts a member once after a repeated join', async () => {
    const { groupId, reader } = await createChat();
    await reader.api.put(`/groups/${groupId}/membership`).expect(204);

    expect(await getGroup(reader, groupId)).toMatchObject({ role: 'member', memberCount: 2 });
  });

  it('lists a joined group in the scope joined only', async () => {
    const { groupId, reader } = await createChat();
    const joined = await reader.api.get('/groups?scope=joined').expect(200);
    const other = await reader.api.get('/groups?scope=other&limit=50').expect(200);

    expect(joined.body.items).toMatchObject([{ id: groupId }]);
    expect(JSON.stringify(other.body)).not.toContain(groupId);
  });

  it('keeps the chat closed to a visitor', async () => {
    const { groupId, sender } = await createChat();
    const messageId = await sendMessage(sender, groupId, 'Members only');
    const visitor = await createFan(server);
    const socket = await connectSocket(server, visitor);

    await visitor.api.get(`/groups/${groupId}/messages`).expect(403);
    await visitor.api.get(`/groups/${groupId}/messages/${messageId}`).expect(403);
    await putMessage(visitor, groupId, { text: 'Hello' }).expect(403);
    await reportMessage(visitor, messageId).expect(404);
    expect((await socket.joinChannel(`group:${groupId}`)).type).toBe('channel_denied');
    expect((await getGroup(visitor, groupId)).lastMessage).toBeNull();
  });

  it('removes the subscription of a member who leaves', async () => {
    const { groupId, reader } = await createChat();
    const socket = await subscribeToGroup(reader, groupId);
    await reader.api.delete(`/groups/${groupId}/membership`).expect(204);

    await socket.waitForEvent('channel_denied');
    expect(await getGroup(reader, groupId)).toMatchObject({ role: 'visitor', memberCount: 1 });
  });
});

describe('messages', () => {
  it('delivers a message live to another member', async () => {
    const { groupId, sender, reader } = await createChat();
    const socket = await subscribeToGroup(reader, groupId);
    await sendMessage(sender, groupId, 'Who is going on Friday?');

    expect((await socket.waitForEvent('message')).message).toMatchObject({
      text: 'Who is going on Friday?',
      sender: { id: sender.id },
    });
  });

  it('has no operation that sends a message to a user', () => {
    const directPaths = Object.keys(document.paths).filter((path) =>
      /direct|\bdms?\b|(users|profiles|fans)\/.*messages/i.test(path),
    );

    expect(directPaths).toEqual([]);
  });

  it('stores one message for parallel retries', async () => {
    const { groupId, sender } = await createChat();
    const id = randomUUID();
    await Promise.all(
      [1, 2, 3].map(() => putMessage(sender, groupId, { text: 'Hello' }, id).expect(200)),
    );

    expect(await listMessageTexts(sender, groupId)).toEqual(['Hello']);
  });

  it("refuses to overwrite another member's message", async () => {
    const { groupId, sender, reader } = await createChat();
    const id = randomUUID();
    await putMessage(sender, groupId, { text: 'Original' }, id).expect(200);

    await putMessage(reader, groupId, { text: 'Replaced' }, id).expect(409);
    expect(await listMessageTexts(reader, groupId)).toEqual(['Original']);
  });

  it('pages through the history, newest first', async () => {
    const { groupId, sender } = await createChat();
    for (const text of ['One', 'Two', 'Three']) await sendMessage(sender, groupId, text);
    const path = `/groups/${groupId}/messages?limit=2`;
    const firstPage = (await sender.api.get(path)).body;
    const secondPage = (await sender.api.get(path).query({ cursor: firstPage.nextCursor })).body;

    expect(firstPage.items).toMatchObject([{ text: 'Three' }, { text: 'Two' }]);
    expect(secondPage).toMatchObject({ items: [{ text: 'One' }], nextCursor: null });
  });

  it('refuses more than 1,000 characters', async () => {
    const { groupId, sender } = await createChat();

    await putMessage(sender, groupId, { text: 'la '.repeat(334) }).expect(400);
  });

  it('withdraws a deleted message live', async () => {
    const { groupId, sender, reader } = await createChat();
    const messageId = await sendMessage(sender, groupId, 'Wrong group');
    const socket = await subscribeToGroup(reader, groupId);
    await sender.api.delete(`/groups/${groupId}/messages/${messageId}`).expect(204);

    expect(await socket.waitForEvent('group_message_withdrawn')).toMatchObject({ messageId });
    expect(await listMessageTexts(reader, groupId)).toEqual([]);
  });

  it("refuses to delete another member's message", async () => {
    const { groupId, sender, reader } = await createChat();
    const messageId = await sendMessage(sender, groupId, 'Mine');

    await reader.api.delete(`/groups/${groupId}/messages/${messageId}`).expect(403);
  });

  it('accepts a report of a message that its sender has just deleted', async () => {
    const { groupId, sender, reader } = await createChat();
    const messageId = await sendMessage(sender, groupId, 'Gone soon');
    await sender.api.delete(`/groups/${groupId}/messages/${messageId}`).expect(204);

    expect((await reportMessage(reader, messageId)).ok).toBe(true);
  });

  it('keeps a deleted message deleted when staff approve it', async () => {
    const { groupId, sender, reader } = await createChat();
    const messageId = await sendMessage(sender, groupId, 'Gone soon');
    await sender.api.delete(`/groups/${groupId}/messages/${messageId}`).expect(204);
    await setMessageVisibility(server.context, messageId, 'visible');

    expect(await listMessageTexts(reader, groupId)).toEqual([]);
  });

  it("counts others' messages as unread until the read marker moves", async () => {
    const { groupId, sender, reader } = await createChat();
    await server.advanceTime(SECOND_MS);
    await sendMessage(sender, groupId, 'One');
    await sendMessage(reader, groupId, 'Two');
    expect(await getGroup(reader, groupId)).toMatchObject({
      unreadCount: 1,
      lastMessage: { text: 'Two' },
    });

    await reader.api.put(`/groups/${groupId}/read-marker`).expect(204);
    expect((await getGroup(reader, groupId)).unreadCount).toBe(0);
  });

  it('counts a reaction once per member and publishes the counts', async () => {
    const { groupId, sender, reader } = await createChat();
    const path = `/groups/${groupId}/messages/${await sendMessage(sender, groupId, 'Encore!')}`;
    const socket = await subscribeToGroup(sender, groupId);
    const setHeart = (user: TestUser, isSelected: boolean) =>
      user.api.put(`${path}/reactions`).send({ reaction: 'heart', isSelected }).expect(204);
    await Promise.all([setHeart(reader, true), setHeart(reader, true), setHeart(sender, true)]);
    await setHeart(sender, false);

    await socket.waitForEvent('group_reactions');
    expect((await reader.api.get(path)).body).toMatchObject({
      reactionCounts: [{ reaction: 'heart', count: 1 }],
      ownReactions: ['heart'],
    });
  });
});

describe('replies', () => {
  it('quotes the original and notifies its sender', async () => {
    const { groupId, sender, reader } = await createChat();
    const replyToId = await sendMessage(sender, groupId, 'Which song?');
    const response = await putMessage(reader, groupId, { text: 'Paper Moons', replyToId });

    expect(response.body.quote).toMatchObject({ text: 'Which song?', sender: { id: sender.id } });
    expect(await listNotifications(sender)).toMatchObject([{ type: 'fanGroups.replied' }]);
  });

  it('does not quote a message of another group', async () => {
    const { groupId, sender } = await createChat();
    const other = await createChat();
    const replyToId = await sendMessage(other.sender, other.groupId, 'Elsewhere');
    const response = await putMessage(sender, groupId, { text: 'Hello', replyToId }).expect(200);

    expect(response.body).toMatchObject({ replyToId: null, quote: null });
  });

  it('deletes the notification of a reply that is hidden', async () => {
    const { groupId, sender, reader } = await createChat();
    const replyToId = await sendMessage(sender, groupId, 'Which song?');
    const replyId = await sendMessage(reader, groupId, 'Paper Moons', { replyToId });
    await setMessageVisibility(server.context, replyId, 'hidden');

    expect(await listNotifications(sender)).toEqual([]);
  });
});

describe('blocks', () => {
  it('delivers no name or text of a blocked person through a reply that quotes them', async () => {
    const { groupId, sender, reader } = await createChat();
    const replier = await createMember(server, groupId);
    const readerMessageId = await sendMessage(reader, groupId, 'First');
    await blockUser(reader, sender);
    const socket = await subscribeToGroup(reader, groupId);

    const replyToId = await sendMessage(sender, groupId, 'Secret words', {
      replyToId: readerMessageId,
    });
    await sendMessage(replier, groupId, 'I agree', { replyToId });

    expect((await socket.waitForEvent('message')).message.text).toBe('I agree');
    const history = (await reader.api.get(`/groups/${groupId}/messages`)).body;
    const received = JSON.stringify([socket.events, history, await listNotifications(reader)]);
    expect(received).not.toMatch(new RegExp(`Secret words|Rex|${sender.id}`));
  });

  it.each(['star', 'staff'])("shows a blocker's messages to the %s", async (role) => {
    const { star, groupId, sender } = await createChat();
    const moderator = role === 'star' ? star : await createStaff(server);
    await blockUser(sender, moderator);
    const socket = await subscribeToGroup(moderator, groupId);
    await sendMessage(sender, groupId, 'Still here');

    expect((await socket.waitForEvent('message')).message.text).toBe('Still here');
    expect(await listMessageTexts(moderator, groupId)).toEqual(['Still here']);
  });

  it('closes the group to a fan whom its star blocks', async () => {
    const { star, groupId, sender } = await createChat();
    await blockUser(star, sender);

    await sender.api.get(`/groups/${groupId}`).expect(404);
    await putMessage(sender, groupId, { text: 'Hello' }).expect(404);
  });
});
