import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import document from '../../../openapi.json' with { type: 'json' };
import { createGroup, createMember, sendMessage } from '../../../test/fan-groups.js';
import {
  APPROVAL,
  closeCase,
  getLatestCase,
  REMOVAL,
  reportItem,
  sanctionUser,
  sendReport,
} from '../../../test/moderation.js';
import { createActivity, createPaidPost } from '../../../test/posts.js';
import { startTestServer } from '../../../test/server.js';
import { connectSocket } from '../../../test/socket.js';
import { createStaff, type TestUser } from '../../../test/users.js';
import { MODERATION_CHANNEL } from './events.js';

const server = await startTestServer();
const staff = await createStaff(server);

const paths: Record<string, { get?: { 'x-access': string }; [method: string]: unknown }> =
  document.paths;
const readablePaths = Object.keys(paths).filter((path) =>
  ['user', 'account'].includes(paths[path]?.get?.['x-access'] ?? ''),
);

/** Calls every GET operation that is open to a fan, with each of `ids` as its parameters. */
async function findPathsContaining(
  viewer: TestUser,
  ids: string[],
  text: string,
): Promise<string[]> {
  const matchingPaths = new Set<string>();
  for (const path of readablePaths) {
    for (const url of new Set(ids.map((id) => path.replace(/\{\w+\}/g, id)))) {
      if ((await viewer.api.get(url)).text?.includes(text)) matchingPaths.add(path);
    }
  }
  return [...matchingPaths];
}

/** A star's group, with a follower who is connected to its chat and has sent a message. */
async function createAudience() {
  const star = await createGroup(server);
  const viewer = await createMember(server, star.id);
  const author = await createMember(server, star.id, {
    displayName: `Author ${randomUUID().slice(0, 8)}`,
  });
  await viewer.api.put(`/stars/${star.id}/follow`).expect(204);
  const viewerMessageId = await sendMessage(viewer, star.id, 'Who is going on Friday?');
  const socket = await connectSocket(server, viewer);
  await socket.joinChannel(`group:${star.id}`);

  /** Events of one channel arrive in order, so this returns all that were published before it. */
  async function readEvents(): Promise<string> {
    const messageId = await sendMessage(star, star.id, 'See you all there');
    await socket.waitForEvent((event) => event.message?.id === messageId);
    return JSON.stringify(socket.events);
  }
  return { star, viewer, author, viewerMessageId, socket, readEvents };
}

async function reportMessage(groupId: string, messageId: string): Promise<string> {
  for (let index = 0; index < 3; index++) {
    await sendReport(await createMember(server, groupId), messageId, {
      targetType: 'group_message',
    }).expect(204);
  }
  return (await getLatestCase(server, messageId)).id;
}

describe('withheld content', () => {
  it('leaves every list once three reports hide it', async () => {
    const { star, viewer, author, viewerMessageId } = await createAudience();
    const text = 'Purple lanterns everywhere';
    const activityId = await createActivity(server, star.id, { text });
    const postId = await createPaidPost(server, star.id, { title: text });
    const messageId = await sendMessage(author, star.id, text, { replyToId: viewerMessageId });
    await sendMessage(star, star.id, 'Lovely', { replyToId: messageId });
    const ids = [star.id, activityId, postId, messageId];
    expect(await findPathsContaining(viewer, ids, text)).toEqual(
      expect.arrayContaining(['/feed', '/groups/{groupId}/messages', '/stars/{starId}/paid-posts']),
    );

    await reportItem(server, activityId, { reportCount: 3 });
    await reportItem(server, postId, { targetType: 'paid_post', reportCount: 3 });
    await reportMessage(star.id, messageId);

    expect(await findPathsContaining(viewer, ids, text)).toEqual([]);
    expect((await viewer.api.get('/notifications')).body.items).toEqual([]);
  });

  it('is announced to running apps when reports hide a post', async () => {
    const { star, socket } = await createAudience();
    const activityId = await createActivity(server, star.id);
    await socket.joinChannel(MODERATION_CHANNEL);
    await reportItem(server, activityId, { reportCount: 3 });
    expect(await socket.waitForEvent('content_withdrawn')).toMatchObject({ targetId: activityId });
  });

  it('reaches no list, event or notification while it is held', async () => {
    const { star, viewer, author, viewerMessageId, readEvents } = await createAudience();
    const text = 'you are a fucking idiot';
    const activityId = randomUUID();
    await star.api
      .put(`/activities/${activityId}`)
      .send({ text, mediaIds: [], sendAnyway: true })
      .expect(200);
    const messageId = await sendMessage(author, star.id, text, {
      replyToId: viewerMessageId,
      sendAnyway: true,
    });
    await server.runJobs();

    expect(await readEvents()).not.toContain(text);
    expect(await findPathsContaining(viewer, [star.id, activityId, messageId], text)).toEqual([]);
    expect((await viewer.api.get('/notifications')).body.items).toEqual([]);
  });

  it('is withdrawn from open chats by the third report, and returns after a granted appeal', async () => {
    const { star, viewer, author, socket } = await createAudience();
    const messageId = await sendMessage(author, star.id, 'Green umbrellas only');
    const caseId = await reportMessage(star.id, messageId);
    expect(await socket.waitForEvent('group_message_withdrawn')).toMatchObject({ messageId });

    await closeCase(server, staff, caseId, REMOVAL);
    const [decision] = (await author.api.get('/me/decisions')).body.items;
    await author.api
      .put(`/me/decisions/${decision.id}/appeal`)
      .send({ statement: 'It is a lyric.' })
      .expect(204);
    await closeCase(
      server,
      await createStaff(server),
      (await getLatestCase(server, messageId)).id,
      APPROVAL,
    );

    expect(await findPathsContaining(viewer, [star.id], 'Green umbrellas only')).toContain(
      '/groups/{groupId}/messages',
    );
  });
});

describe('a blocked person', () => {
  it('reaches me by neither name nor text, also when someone quotes them', async () => {
    const { star, viewer, author, viewerMessageId, socket, readEvents } = await createAudience();
    const { displayName } = (await author.api.get('/me')).body;
    await viewer.api.put(`/blocks/${author.id}`).expect(204);
    // The socket handles this frame after it has reloaded its blocks.
    await socket.joinChannel(`group:${star.id}`);

    const messageId = await sendMessage(author, star.id, 'Orange kites tonight', {
      replyToId: viewerMessageId,
    });
    await sendMessage(await createMember(server, star.id), star.id, 'Agreed', {
      replyToId: messageId,
    });

    expect(await readEvents()).not.toMatch(new RegExp(`Orange kites|${displayName}`));
    expect(await findPathsContaining(viewer, [star.id, messageId], 'Orange kites')).toEqual([]);
    expect(await findPathsContaining(viewer, [star.id, messageId], displayName)).toEqual([
      '/blocks',
    ]);
  });
});

describe('a suspended person', () => {
  it('loses their open chat at once', async () => {
    const { star, viewer, socket } = await createAudience();
    await sanctionUser(staff, viewer.id, { kind: 'suspension', durationHours: 24 });
    expect(await socket.waitForEvent('channel_denied')).toMatchObject({
      channel: `group:${star.id}`,
    });
  });
});

describe('the case of a message', () => {
  it('shows the surrounding messages and warns of reporters from one rival group', async () => {
    const { star, author } = await createAudience();
    const rivalStar = await createGroup(server);
    const messageId = await sendMessage(author, star.id, 'Our group will win');
    await sendMessage(star, star.id, 'Good luck to both');
    for (let index = 0; index < 3; index++) {
      const rival = await createMember(server, rivalStar.id);
      await rival.api.put(`/groups/${star.id}/membership`).expect(204);
      await sendReport(rival, messageId, { targetType: 'group_message' }).expect(204);
    }

    const response = await staff.api.get(
      `/staff/cases/${(await getLatestCase(server, messageId)).id}`,
    );

    expect(response.body.surroundingMessages).toMatchObject([
      { text: 'Who is going on Friday?', isEarlier: true },
      { text: 'Good luck to both', isEarlier: false },
    ]);
    expect(response.body.coordinationSignals).toContain('rival_group');
  });
});
