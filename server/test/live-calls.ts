import { vi } from 'vitest';
import { createBookedSlot } from '../dev/call-factories.js';
import { listPresenceIntervals } from '../src/features/rooms/presence.js';
import { addMilliseconds, MINUTE_MS } from '../src/lib/time.js';
import { listEarnings, listRefunds } from './purchases.js';
import { joinAndPublish } from './rooms.js';
import type { TestServer } from './server.js';
import { createFan, createStar, type TestUser } from './users.js';
import { WAIT_OPTIONS } from './webrtc.js';

export const PAID_ONCE = { earningCount: 1, refundCount: 0 };
export const REFUNDED_ONCE = { earningCount: 0, refundCount: 1 };
export const UNSETTLED = { earningCount: 0, refundCount: 0 };

export const enterLobby = (user: TestUser, slotId: string) =>
  user.api.post(`/calls/${slotId}/lobby`).send({ timeZone: 'America/Chicago' });

/** A booked call of ten minutes. */
export async function createCall(server: TestServer, startsInMs = MINUTE_MS, host?: TestUser) {
  const star = host ?? (await createStar(server, { displayName: 'Lena Marlowe' }));
  const fan = await createFan(server, { displayName: 'Niamh <b>&' });
  const startAt = addMilliseconds(new Date(), startsInMs);
  const slot = await createBookedSlot(server.context, { starId: star.id, fanId: fan.id, startAt });
  const path = `/calls/${slot.id}`;

  async function waitForDisconnection(user: TestUser) {
    await vi.waitUntil(async () => {
      const intervals = await listPresenceIntervals(server.context, slot.id);
      return intervals.every(({ userId, disconnectedAt }) => userId !== user.id || disconnectedAt);
    }, WAIT_OPTIONS);
    await server.runJobs();
  }

  return {
    star,
    fan,
    slot,
    path,
    waitForDisconnection,
    async connect(user: TestUser, node = server) {
      await enterLobby(user, slot.id).expect(204);
      const member = await joinAndPublish(node, user, slot.id);
      await server.runJobs();
      async function disconnect() {
        member.socket.socket.terminate();
        await waitForDisconnection(user);
      }
      return { ...member, disconnect };
    },
    advanceToStart: () => server.advanceTime(startAt.getTime() - Date.now()),
    getState: async (user = fan) => (await user.api.get(`${path}/live`).expect(200)).body,
    getRecord: async (user = fan) => (await user.api.get(`${path}/record`).expect(200)).body,
    async getMoneyMoves() {
      const earnings = await listEarnings(server, slot.purchaseId);
      return {
        earningCount: earnings.filter(({ reversedAt }) => !reversedAt).length,
        refundCount: (await listRefunds(server, slot.purchaseId)).length,
      };
    },
  };
}

export async function startCall(server: TestServer, node = server) {
  const call = await createCall(server);
  const starMember = await call.connect(call.star, node);
  const fanMember = await call.connect(call.fan, node);
  await call.advanceToStart();
  return { ...call, starMember, fanMember };
}
