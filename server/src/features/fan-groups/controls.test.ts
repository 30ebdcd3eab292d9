import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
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
import { auditEntries } from '../../db/schema/audit.js';
import { cases } from '../../db/schema/cases.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/time.js';

const server = await startTestServer();

async function createModeratedGroup(settings: object = {}) {
  const star = await createGroup(server);
  const member = await createMember(server, star.id);
  await updateGroup(star, star.id, settings).expect(200);
  return { star, groupId: star.id, member };
}

const updateGroup = (user: TestUser, groupId: string, settings: object) =>
  user.api.patch(`/groups/${groupId}`).send(settings);

const muteMember = (moderator: TestUser, groupId: string, userId: string) =>
  moderator.api.put(`/groups/${groupId}/mutes/${userId}`).send({ durationMinutes: 60 });

describe('group settings', () => {
  it('changes only the submitted settings', async () => {
    const { star, groupId } = await createModeratedGroup({ isRaidModeOn: true });
    const response = await updateGroup(star, groupId, { name: ' Night Drivers ' });

    expect(response.body).toMatchObject({ name: 'Night Drivers', isRaidModeOn: true });
  });

  it("refuses every control to a member and to another group's star", async () => {
    const { groupId, member } = await createModeratedGroup();
    const messageId = await sendMessage(await createMember(server, groupId), groupId, 'Hello');

    for (const user of [member, await createGroup(server)]) {
      await updateGroup(user, groupId, { slowModeSeconds: 30 }).expect(403);
      await muteMember(user, groupId, member.id).expect(403);
      await user.api.get(`/groups/${groupId}/mutes`).expect(403);
      await user.api.delete(`/groups/${groupId}/mutes/${member.id}`).expect(403);
      await user.api.delete(`/groups/${groupId}/messages/${messageId}`).expect(403);
    }
  });
});

describe('throttles', () => {
  it('accepts one message per slow mode interval', async () => {
    const { groupId, member } = await createModeratedGroup({ slowModeSeconds: 30 });
    const responses = await Promise.all(
      ['One', 'Two'].map((text) => putMessage(member, groupId, { text })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 429]);

    await server.advanceTime(30 * SECOND_MS);
    await putMessage(member, groupId, { text: 'Three' }).expect(200);
  });

  it('exempts the star from slow mode', async () => {
    const { star, groupId } = await createModeratedGroup({ slowModeSeconds: 30 });
    await sendMessage(star, groupId, 'One');

    await putMessage(star, groupId, { text: 'Two' }).expect(200);
  });

  it('refuses a repeated message for a minute, whatever its case and punctuation', async () => {
    const { groupId, member } = await createModeratedGroup();
    await sendMessage(member, groupId, 'Play Paper Moons');
    const response = await putMessage(member, groupId, { text: 'PLAY  paper moons!!' });
    expect(response.body.code).toBe('message_repeated');

    await server.advanceTime(MINUTE_MS);
    await putMessage(member, groupId, { text: 'Play Paper Moons' }).expect(200);
  });

  it('accepts two different messages that have only emoji', async () => {
    const { groupId, member } = await createModeratedGroup();
    await sendMessage(member, groupId, '🎉');

    await putMessage(member, groupId, { text: '🔥' }).expect(200);
  });
});

describe('raid mode', () => {
  it("holds a new member's message for staff and shows it to its sender only", async () => {
    const { star, groupId, member } = await createModeratedGroup({ isRaidModeOn: true });
    const socket = await connectSocket(server, star);
    await socket.joinChannel(`group:${groupId}`);
    const messageId = await sendMessage(member, groupId, 'Held');
    await sendMessage(star, groupId, 'Visible');

    expect((await socket.waitForEvent('message')).message.text).toBe('Visible');
    expect(await listMessageTexts(star, groupId)).toEqual(['Visible']);
    expect(await listMessageTexts(member, groupId)).toEqual(['Visible', 'Held']);
    expect(await server.db.$count(cases, eq(cases.targetId, messageId))).toBe(1);
  });

  it('does not hold the message of a member who joined more than a day earlier', async () => {
    const { star, groupId, member } = await createModeratedGroup();
    await server.advanceTime(DAY_MS + MINUTE_MS);
    await updateGroup(star, groupId, { isRaidModeOn: true }).expect(200);
    await sendMessage(member, groupId, 'Hello');

    expect(await listMessageTexts(star, groupId)).toEqual(['Hello']);
  });
});

describe('removal', () => {
  it('audits a removal by staff and tells the sender', async () => {
    const { groupId, member } = await createModeratedGroup();
    const messageId = await sendMessage(member, groupId, 'Off topic');
    const staff = await createStaff(server);
    await staff.api.delete(`/groups/${groupId}/messages/${messageId}`).expect(204);

    expect(await listMessageTexts(member, groupId)).toEqual([]);
    expect(await server.db.$count(auditEntries, eq(auditEntries.targetId, messageId))).toBe(1);
    expect((await member.api.get('/notifications')).body.items).toMatchObject([
      { type: 'fanGroups.postRemoved', params: { excerpt: 'Off topic' } },
    ]);
  });
});

describe('mutes', () => {
  it("refuses a muted member's messages until the mute expires", async () => {
    const { star, groupId, member } = await createModeratedGroup();
    await muteMember(star, groupId, member.id).expect(204);
    expect((await putMessage(member, groupId, { text: 'Hello' })).body.code).toBe('group_muted');

    await server.advanceTime(HOUR_MS);
    await putMessage(member, groupId, { text: 'Hello' }).expect(200);
  });

  it('applies to a member who left before it and joined again', async () => {
    const { star, groupId, member } = await createModeratedGroup();
    await sendMessage(member, groupId, 'Bye');
    await member.api.delete(`/groups/${groupId}/membership`).expect(204);
    await muteMember(star, groupId, member.id).expect(204);
    await member.api.put(`/groups/${groupId}/membership`).expect(204);

    await putMessage(member, groupId, { text: 'Hello' }).expect(403);
  });

  it('lists a mute until a moderator ends it', async () => {
    const { star, groupId, member } = await createModeratedGroup();
    await muteMember(star, groupId, member.id).expect(204);
    expect((await star.api.get(`/groups/${groupId}/mutes`)).body.items).toMatchObject([
      { user: { id: member.id } },
    ]);

    await star.api.delete(`/groups/${groupId}/mutes/${member.id}`).expect(204);
    await putMessage(member, groupId, { text: 'Hello' }).expect(200);
  });

  it('refuses to mute someone who never took part in the group', async () => {
    const { star, groupId } = await createModeratedGroup();

    await muteMember(star, groupId, (await createFan(server)).id).expect(404);
  });
});
