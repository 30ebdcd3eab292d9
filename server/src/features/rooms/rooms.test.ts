import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildJoinInput, joinAndPublish, joinRoom } from '../../../test/rooms.js';
import { startTestServer } from '../../../test/server.js';
import { connectSocket } from '../../../test/socket.js';
import { createFan, createStaff, createStar } from '../../../test/users.js';
import { createTestSender, getMediaEnvironment } from '../../../test/webrtc.js';
import { auditEntries } from '../../db/schema/audit.js';
import { users } from '../../db/schema/users.js';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '../../lib/time.js';
import { reauthorizeUser } from '../../realtime/publish.js';
import { listPresenceIntervals } from './presence.js';
import {
  admitRoomMember,
  createRoom,
  endRoom,
  setForwardingWindow,
  updateRoomMember,
} from './service.js';

const server = await startTestServer({ environment: getMediaEnvironment() });
const { context } = server;
const ALL_KINDS = ['audio', 'video'];

const getFutureTime = (durationMs: number) => addMilliseconds(new Date(), durationMs);

async function createSessionRoom(startsAt: Date | null = new Date()) {
  const [star, fan, roomId] = [await createStar(server), await createFan(server), randomUUID()];
  await createRoom(context, { id: roomId, kind: 'session' });
  await admitRoomMember(context, { roomId, userId: star.id, role: 'publisher' });
  await admitRoomMember(context, { roomId, userId: fan.id, role: 'viewer' });
  await setForwardingWindow(context, roomId, { startsAt, endsAt: null });
  return { star, fan, roomId };
}

async function createJoinedRoom(startsAt?: Date | null) {
  const room = await createSessionRoom(startsAt);
  const host = await joinAndPublish(server, room.star, room.roomId);
  const viewer = await joinRoom(server, room.fan, room.roomId);
  await viewer.receiver.waitForConnection();
  const getArrivingKinds = () => viewer.receiver.getArrivingKinds(host.sender);
  return { ...room, host, viewer, getArrivingKinds };
}

describe('forwarding', () => {
  it('forwards no media before the start', async () => {
    const { host, viewer } = await createJoinedRoom(getFutureTime(HOUR_MS));
    await host.sender.waitForSentPackets();
    expect(viewer.receiver.counts).toEqual({ audio: 0, video: 0 });
  });

  it('starts at startsAt without a job', async () => {
    const { roomId, getArrivingKinds } = await createJoinedRoom(null);
    await setForwardingWindow(context, roomId, {
      startsAt: getFutureTime(SECOND_MS),
      endsAt: null,
    });
    await expect.poll(getArrivingKinds).toEqual(ALL_KINDS);
  });

  it('stops at endsAt although the clients stay connected', async () => {
    const { roomId, viewer, getArrivingKinds } = await createJoinedRoom();
    await expect.poll(getArrivingKinds).toEqual(ALL_KINDS);

    const endsAt = getFutureTime(SECOND_MS);
    await setForwardingWindow(context, roomId, { startsAt: new Date(), endsAt });

    await expect.poll(() => viewer.getState()?.isForwarding).toBe(false);
    expect(await getArrivingKinds()).toEqual([]);
  });

  it('forwards no media after the room ended', async () => {
    const { roomId, viewer, getArrivingKinds } = await createJoinedRoom();
    await endRoom(context, roomId);
    expect(await viewer.socket.waitForEvent('room_closed')).toMatchObject({ reason: 'ended' });
    expect(await getArrivingKinds()).toEqual([]);
  });

  it("keeps a host's mute when the member rejoins", async () => {
    const { roomId, star, viewer } = await createJoinedRoom();
    await updateRoomMember(context, { roomId, userId: star.id }, { isMutedByHost: true });
    const { sender } = await joinAndPublish(server, star, roomId);
    await expect.poll(() => viewer.receiver.getArrivingKinds(sender)).toEqual(['video']);
  });

  it('forwards a promoted viewer until the role is withdrawn', async () => {
    const { roomId, fan, host, viewer } = await createJoinedRoom();
    await updateRoomMember(context, { roomId, userId: fan.id }, { role: 'publisher' });
    await expect.poll(() => viewer.getState()?.role).toBe('publisher');
    const sender = await viewer.publish();
    await expect.poll(() => host.receiver.getArrivingKinds(sender)).toEqual(ALL_KINDS);

    await updateRoomMember(context, { roomId, userId: fan.id }, { role: 'viewer' });

    await expect.poll(() => host.receiver.getArrivingKinds(sender)).toEqual([]);
  });
});

describe('access', () => {
  it('refuses an account that was not admitted', async () => {
    const { roomId } = await createSessionRoom();
    const { error } = await joinRoom(server, await createFan(server), roomId);
    expect(error.status).toBe(404);
  });

  it.each(['room_publish', 'room_answer', 'room_set_devices', 'room_receive_video', 'room_leave'])(
    "refuses %s for another member's session",
    async (name) => {
      const { roomId, star } = await createSessionRoom();
      const { sessionId } = await joinRoom(server, star, roomId);
      const socket = await connectSocket(server, await createFan(server));
      const { offerSdp: sdp } = await createTestSender();
      const payload = { ...buildJoinInput(roomId), sessionId, sdp, isEnabled: false };

      expect((await socket.sendCommand(name, payload)).error.status).toBe(404);
    },
  );

  it('refuses to publish for a viewer', async () => {
    const { roomId, fan } = await createSessionRoom();
    const { socket, sessionId } = await joinRoom(server, fan, roomId);
    const { offerSdp: sdp } = await createTestSender();
    expect((await socket.sendCommand('room_publish', { sessionId, sdp })).error.status).toBe(403);
  });

  it('refuses an offer with a data channel', async () => {
    const { roomId, star } = await createSessionRoom();
    const { socket, sessionId } = await joinRoom(server, star, roomId);
    const sdp = `${(await createTestSender()).offerSdp}m=application 9 UDP/DTLS/SCTP webrtc-datachannel\r\n`;
    expect((await socket.sendCommand('room_publish', { sessionId, sdp })).error.status).toBe(400);
  });

  it("passes none of a publisher's candidates or ICE credentials to another member", async () => {
    const { host, viewer } = await createJoinedRoom();
    const privateValues = [
      ...host.sender.offerSdp.matchAll(/a=candidate:\S+ \d \w+ \d+ (\S+ \d+)|a=ice-pwd:(\S+)/g),
    ].map(([, address, password]) => address ?? password ?? '');
    const receivedText = JSON.stringify(viewer.socket.events);

    expect(privateValues.length).toBeGreaterThan(1);
    expect(privateValues.filter((value) => receivedText.includes(value))).toEqual([]);
  });

  it('disconnects a removed member and refuses their return', async () => {
    const { roomId, fan, viewer, getArrivingKinds } = await createJoinedRoom();
    await updateRoomMember(context, { roomId, userId: fan.id }, { isRemoved: true });

    expect(await viewer.socket.waitForEvent('room_closed')).toMatchObject({ reason: 'removed' });
    expect(await getArrivingKinds()).toEqual([]);
    expect((await joinRoom(server, fan, roomId)).error.details).toEqual({ reason: 'removed' });
  });

  it('disconnects a member who is suspended', async () => {
    const { roomId, fan } = await createSessionRoom();
    const { socket } = await joinRoom(server, fan, roomId);
    await server.db.update(users).set({ accountStatus: 'suspended' }).where(eq(users.id, fan.id));
    reauthorizeUser(context, fan.id);
    expect(await socket.waitForEvent('room_closed')).toMatchObject({ reason: 'forbidden' });
  });
});

describe('devices', () => {
  it('replaces the first device with the second', async () => {
    const { roomId, fan, viewer, getArrivingKinds } = await createJoinedRoom();
    await joinRoom(server, fan, roomId);
    expect(await viewer.socket.waitForEvent('room_closed')).toMatchObject({ reason: 'replaced' });
    expect(await getArrivingKinds()).toEqual([]);
  });

  it("refuses the first device's automatic rejoin after a second one joined", async () => {
    const { roomId, fan } = await createSessionRoom();
    const { clientId } = await joinRoom(server, fan, roomId);
    await joinRoom(server, fan, roomId);
    const { error } = await joinRoom(server, fan, roomId, { clientId, isRejoin: true });
    expect(error.details).toEqual({ reason: 'replaced' });
  });

  it('tells the others when a camera is turned off', async () => {
    const { host, viewer } = await createJoinedRoom();
    const devices = { isMicrophoneOn: true, isCameraOn: false };
    await host.socket.sendCommand('room_set_devices', { sessionId: host.sessionId, ...devices });
    await expect.poll(() => viewer.getState()?.publishers).toMatchObject([devices]);
  });

  it('closes the presence interval when the socket is lost', async () => {
    const { roomId, star } = await createSessionRoom();
    const { socket } = await joinAndPublish(server, star, roomId);
    socket.socket.terminate();
    await expect
      .poll(() => listPresenceIntervals(context, roomId))
      .toMatchObject([{ disconnectedAt: expect.any(Date), isServerFault: false }]);
  });
});

describe('staff', () => {
  it('lists a live room with its publishers and connected count', async () => {
    const { roomId, star } = await createJoinedRoom();
    const staff = await createStaff(server);
    const findRoom = async () =>
      (await staff.api.get('/staff/rooms')).body.items.find(({ id = '' }) => id === roomId);
    await expect.poll(findRoom).toMatchObject({ connectedCount: 2, publishers: [{ id: star.id }] });
  });

  it('ends a live room and writes one audit entry', async () => {
    const { roomId, fan } = await createSessionRoom();
    const { socket } = await joinRoom(server, fan, roomId);
    const staff = await createStaff(server);

    await staff.api.post(`/staff/rooms/${roomId}/end`).expect(204);
    await staff.api.post(`/staff/rooms/${roomId}/end`).expect(204);

    expect(await socket.waitForEvent('room_closed')).toMatchObject({ reason: 'ended_by_staff' });
    expect(await server.db.$count(auditEntries, eq(auditEntries.targetId, roomId))).toBe(1);
  });
});
