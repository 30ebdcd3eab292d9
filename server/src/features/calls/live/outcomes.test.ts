import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  createCall,
  enterLobby,
  PAID_ONCE,
  REFUNDED_ONCE,
  startCall,
  UNSETTLED,
} from '../../../../test/live-calls.js';
import {
  APPROVAL,
  closeCase,
  getLatestCase,
  REMOVAL,
  sendReport,
} from '../../../../test/moderation.js';
import { startTestNode, startTestServer } from '../../../../test/server.js';
import { createStaff } from '../../../../test/users.js';
import { callSlots } from '../../../db/schema/calls.js';
import { media } from '../../../db/schema/media.js';
import { roomMembers, roomNodes } from '../../../db/schema/rooms.js';
import { MINUTE_MS, SECOND_MS } from '../../../lib/time.js';
import { syncCall } from './sync.js';

const server = await startTestServer();
const staff = await createStaff(server);

type TestCall = Awaited<ReturnType<typeof createCall>>;

/** Repeats the settlement concurrently first, as retried jobs would. */
async function getSettlement(call: TestCall) {
  await Promise.all([1, 2].map(() => syncCall(server.context, call.slot.id)));
  const [slot] = await server.db.select().from(callSlots).where(eq(callSlots.id, call.slot.id));
  const { outcome } = await call.getRecord();
  return { outcome, status: slot?.status, ...(await call.getMoneyMoves()) };
}

const expectSecondsNear = (actual: number, expected: number) =>
  expect(Math.abs(actual - expected)).toBeLessThan(15);

describe('a call that takes place', () => {
  it('ends at zero, closes the room and pays the star', async () => {
    const call = await startCall(server);
    await server.advanceTime(10 * MINUTE_MS);

    expect((await call.fanMember.socket.waitForEvent('room_closed')).reason).toBe('ended');
    expect(await call.getRecord(call.star)).toMatchObject({ connectedSeconds: 600 });
    expect(await getSettlement(call)).toEqual({
      outcome: 'completed',
      status: 'done',
      ...PAID_ONCE,
    });
  });

  it('holds the clock while a side is disconnected', async () => {
    const call = await startCall(server);
    await call.fanMember.disconnect();
    const { remainingMs } = await call.getState();
    await server.advanceTime(30 * SECOND_MS);
    expect(await call.getState()).toMatchObject({ status: 'paused', remainingMs });
  });

  it('keeps two participants and counts time once across four network changes', async () => {
    const call = await startCall(server);
    for (let index = 0; index < 4; index += 1) {
      await server.advanceTime(MINUTE_MS);
      await call.connect(call.fan);
    }
    await expect.poll(() => call.starMember.getState()?.connectedCount).toBe(2);
    await server.advanceTime(7 * MINUTE_MS);
    expect(await call.getRecord()).toMatchObject({ outcome: 'completed', connectedSeconds: 600 });
  });

  it.each([
    ['star', 7, { outcome: 'cut_short', status: 'refunded', ...REFUNDED_ONCE }],
    ['star', 9, { outcome: 'completed', status: 'done', ...PAID_ONCE }],
    ['fan', 1, { outcome: 'completed', status: 'done', ...PAID_ONCE }],
  ] as const)(
    'settles a hang-up by the %s after %i of 10 minutes',
    async (side, minutes, expected) => {
      const call = await startCall(server);
      await server.advanceTime(minutes * MINUTE_MS);
      await Promise.all([1, 2].map(() => call[side].api.post(`${call.path}/hang-up`).expect(204)));

      expect(await getSettlement(call)).toEqual(expected);
      expectSecondsNear((await call.getRecord()).connectedSeconds, minutes * 60);
    },
  );

  it.each([
    ['starMember', { outcome: 'cut_short', ...REFUNDED_ONCE }],
    ['fanMember', { outcome: 'completed', ...PAID_ONCE }],
  ] as const)('settles a lasting outage of the %s', async (member, expected) => {
    const call = await startCall(server);
    await call[member].disconnect();
    await server.advanceTime(12 * MINUTE_MS);
    expect(await getSettlement(call)).toMatchObject(expected);
  });

  it('pays the star who returns after the fan hung up during a short outage', async () => {
    const call = await startCall(server);
    await call.starMember.disconnect();
    await call.fan.api.post(`${call.path}/hang-up`).expect(204);
    expect((await call.getState(call.star)).status).toBe('paused');

    await call.connect(call.star);

    expect(await getSettlement(call)).toMatchObject({ outcome: 'completed', ...PAID_ONCE });
  });

  it('refunds a call that staff end', async () => {
    const call = await startCall(server);
    await staff.api.post(`/staff/rooms/${call.slot.id}/end`).expect(204);
    await server.runJobs();
    expect(await getSettlement(call)).toMatchObject({
      outcome: 'ended_by_staff',
      ...REFUNDED_ONCE,
    });
  });

  it('closes the lobby of a call that the star cancels, with one refund', async () => {
    const call = await createCall(server);
    const { socket } = await call.connect(call.fan);
    await call.star.api.post(`${call.path}/cancellation`).expect(204);
    await server.advanceTime(7 * MINUTE_MS);

    expect((await socket.waitForEvent('room_closed')).reason).toBe('ended');
    expect(await getSettlement(call)).toMatchObject({ outcome: 'cancelled', ...REFUNDED_ONCE });
  });
});

describe('absence', () => {
  it.each([
    [['fan'], { outcome: 'star_absent', ...REFUNDED_ONCE }],
    [[], { outcome: 'star_absent', ...REFUNDED_ONCE }],
    [['star'], { outcome: 'fan_absent', ...PAID_ONCE }],
  ] as const)('marks the call missed when only %j came', async (sides, expected) => {
    const call = await createCall(server);
    for (const side of sides) await call.connect(call[side]);
    await server.advanceTime(6 * MINUTE_MS);

    expect((await call.getRecord()).outcome).toBe(expected.outcome);
    expect(await getSettlement(call)).toEqual({ status: 'missed', ...expected });
  });

  it('refuses the lobby after five minutes, before any job has run', async () => {
    const call = await createCall(server);
    vi.setSystemTime(Date.now() + 6 * MINUTE_MS);
    expect((await enterLobby(call.star, call.slot.id).expect(409)).body.code).toBe('call_over');
  });
});

describe('a report during the call', () => {
  it.each([
    ['fan', REMOVAL, REFUNDED_ONCE],
    ['fan', APPROVAL, PAID_ONCE],
    ['star', REMOVAL, PAID_ONCE],
    ['star', APPROVAL, REFUNDED_ONCE],
  ] as const)(
    'by the %s holds the money until the decision %j',
    async (side, decision, expected) => {
      const call = await startCall(server);
      await sendReport(call[side], call.slot.id, { targetType: 'call' }).expect(204);
      await server.advanceTime(15 * MINUTE_MS);
      expect(await getSettlement(call)).toMatchObject({ outcome: 'reported', ...UNSETTLED });

      await closeCase(server, staff, (await getLatestCase(server, call.slot.id)).id, decision);

      expect(await getSettlement(call)).toMatchObject(expected);
    },
  );

  it('cuts the reported person off and keeps one frame of them', async () => {
    const { star, fan, slot, fanMember, starMember } = await startCall(server);
    await sendReport(star, slot.id, { targetType: 'call' }).expect(204);

    const frames = await server.db.select().from(media).where(eq(media.targetId, slot.id));
    expect(frames).toMatchObject([{ ownerId: fan.id, purpose: 'call_evidence' }]);
    expect((await getLatestCase(server, slot.id)).snapshot.mediaIds).toEqual([frames[0]?.id]);
    expect(await fanMember.receiver.getArrivingKinds(starMember.sender)).toEqual([]);
  });

  it("refunds a completed call when the fan's later report is upheld", async () => {
    const call = await startCall(server);
    await server.advanceTime(10 * MINUTE_MS);
    await sendReport(call.fan, call.slot.id, { targetType: 'call' }).expect(204);
    await closeCase(server, staff, (await getLatestCase(server, call.slot.id)).id, REMOVAL);
    expect(await getSettlement(call)).toMatchObject({ status: 'refunded', ...REFUNDED_ONCE });
  });
});

describe('a server restart', () => {
  async function startCallAndStopNode() {
    const node = await startTestNode(server.context.config.DATABASE_URL);
    const call = await startCall(server, node);
    await server.advanceTime(2 * MINUTE_MS);
    await node.stop();
    return call;
  }

  it('lets both rejoin with the clock where it was', async () => {
    const call = await startCallAndStopNode();
    await server.advanceTime(30 * SECOND_MS);
    const starMember = await call.connect(call.star);
    const fanMember = await call.connect(call.fan);

    await expect
      .poll(() => fanMember.receiver.getArrivingKinds(starMember.sender))
      .toEqual(['audio', 'video']);
    expectSecondsNear((await call.getState()).remainingMs / 1000, 480);
    await server.advanceTime(9 * MINUTE_MS);
    expect(await call.getRecord()).toMatchObject({ outcome: 'completed', connectedSeconds: 600 });
  });

  it('refunds the fan when the outage takes more than a fifth', async () => {
    const call = await startCallAndStopNode();
    await server.advanceTime(4 * MINUTE_MS);
    await call.connect(call.star);
    await call.connect(call.fan);
    await server.advanceTime(6 * MINUTE_MS);
    expect(await getSettlement(call)).toMatchObject({ outcome: 'cut_short', ...REFUNDED_ONCE });
  });

  it("counts a crashed node's sessions as lost from its last heartbeat", async () => {
    const call = await startCall(server);
    await server.advanceTime(2 * MINUTE_MS);
    // A crashed node leaves these rows behind, and no advisory lock.
    const nodeId = randomUUID();
    await server.db.insert(roomNodes).values({ id: nodeId });
    await server.db.update(roomMembers).set({ nodeId }).where(eq(roomMembers.roomId, call.slot.id));

    await server.advanceTime(10 * MINUTE_MS);

    expect(await getSettlement(call)).toMatchObject({ outcome: 'cut_short', ...REFUNDED_ONCE });
    expectSecondsNear((await call.getRecord()).connectedSeconds, 120);
  });
});
