import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createAuction } from '../dev/shop-factories.js';
import { startApiNode } from './api-process.js';
import { createGroup, createMember, sendMessage } from './fan-groups.js';
import { sanctionUser } from './moderation.js';
import { createLockedQuiz, joinQuizzesChannel, sendSettlement } from './quizzes.js';
import { startTestServer } from './server.js';
import { createBuyer, sendBid } from './shop.js';
import { connectSocket } from './socket.js';
import { createFan, createStaff } from './users.js';

const server = await startTestServer();
const star = await createGroup(server);
const [writerNode, readerNode] = await Promise.all([startApiNode(server), startApiNode(server)]);
const staff = writerNode.routeUser(await createStaff(server));

beforeEach(() => void vi.useRealTimers());
afterAll(() => Promise.all([writerNode.kill(), readerNode.kill()]));

async function connectMember() {
  const member = await createMember(server, star.id);
  const socket = await connectSocket(readerNode, member);
  await socket.joinChannel(`group:${star.id}`);
  return { member, socket };
}

describe('two API processes', () => {
  it('deliver a chat message', async () => {
    const { socket } = await connectMember();

    await sendMessage(
      writerNode.routeUser(await createMember(server, star.id)),
      star.id,
      'See you on Friday',
    );

    expect((await socket.waitForEvent('message')).message.text).toBe('See you on Friday');
  });

  it('deliver a bid', async () => {
    const auctionId = await createAuction(server.context, star.id);
    const socket = await connectSocket(readerNode, await createFan(server));
    await socket.joinChannel(`auction:${auctionId}`);

    await sendBid(writerNode.routeUser(await createBuyer(server)), auctionId, 500_000);

    expect((await socket.waitForEvent('bid')).bidCount).toBe(1);
  });

  it('deliver a quiz result', async () => {
    const fan = await createFan(server);
    const quizId = await createLockedQuiz(server, [[fan, 0]]);
    const socket = await joinQuizzesChannel(readerNode, fan);

    await sendSettlement(staff, quizId, 0);

    expect((await socket.waitForEvent('quiz_settled')).quizId).toBe(quizId);
  });

  it('apply a suspension to an open socket', async () => {
    const { member, socket } = await connectMember();

    await sanctionUser(staff, member.id, { kind: 'suspension', durationHours: 24 });

    expect((await socket.waitForEvent('channel_denied')).channel).toBe(`group:${star.id}`);
  });
});
