import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createOpenSlot } from '../../../../dev/call-factories.js';
import { createCall, enterLobby, startCall } from '../../../../test/live-calls.js';
import { sendReport } from '../../../../test/moderation.js';
import { joinRoom } from '../../../../test/rooms.js';
import { startTestServer } from '../../../../test/server.js';
import { createFan } from '../../../../test/users.js';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../../lib/time.js';

const server = await startTestServer();
const ALL_KINDS = ['audio', 'video'];

describe('lobby', () => {
  it('stays closed until ten minutes before the start', async () => {
    const { fan, slot } = await createCall(server, 11 * MINUTE_MS);
    expect((await enterLobby(fan, slot.id).expect(409)).body.code).toBe('lobby_not_open');
    await server.advanceTime(MINUTE_MS);
    await enterLobby(fan, slot.id).expect(204);
  });

  it('forwards media only from the start', async () => {
    const call = await createCall(server);
    const { sender } = await call.connect(call.star);
    const { receiver } = await call.connect(call.fan);
    await receiver.waitForConnection();
    await sender.waitForSentPackets();
    expect(receiver.counts).toEqual({ audio: 0, video: 0 });

    await call.advanceToStart();

    await expect.poll(() => receiver.getArrivingKinds(sender)).toEqual(ALL_KINDS);
  });

  it('does not start while a connected side is not ready', async () => {
    const call = await createCall(server);
    await call.connect(call.star);
    const { socket, sessionId } = await call.connect(call.fan);
    const devices = { sessionId, isMicrophoneOn: true, isCameraOn: true };
    await socket.sendCommand('room_set_devices', { ...devices, isReady: false });
    await call.waitForDisconnection(call.fan);
    await server.advanceTime(2 * MINUTE_MS);
    expect((await call.getState()).status).toBe('waiting');

    await socket.sendCommand('room_set_devices', { ...devices, isReady: true });

    await expect.poll(async () => (await call.getState()).status).toBe('running');
  });

  it('tells the next fan that the star is finishing a call', async () => {
    const { star } = await startCall(server);
    const nextCall = await createCall(server, 13 * MINUTE_MS, star);
    expect((await nextCall.getState()).partnerStatus).toBe('in_other_call');
  });

  it('hides every operation of the call from a third account', async () => {
    const { slot, path } = await startCall(server);
    const stranger = await createFan(server);
    const responses = await Promise.all([
      enterLobby(stranger, slot.id),
      stranger.api.get(`${path}/live`),
      stranger.api.get(`${path}/record`),
      stranger.api.post(`${path}/hang-up`),
      stranger.api.post(`${path}/topic-prompts`),
      stranger.api.put(`${path}/extra-minutes`).send({ extraMinutes: 1 }),
      stranger.api.put(`${path}/photo-consent`),
      stranger.api.delete(`${path}/photo-consent`),
      sendReport(stranger, slot.id, { targetType: 'call' }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
    expect((await joinRoom(server, stranger, slot.id)).error.status).toBe(404);
  });
});

describe("the star's tools", () => {
  it('adds one minute for a repeated request', async () => {
    const { star, path, getState } = await startCall(server);
    await star.api.put(`${path}/extra-minutes`).send({ extraMinutes: 1 }).expect(204);
    await star.api.put(`${path}/extra-minutes`).send({ extraMinutes: 1 }).expect(204);
    await server.advanceTime(10 * MINUTE_MS);
    expect(await getState()).toMatchObject({ status: 'running', lengthMs: 11 * MINUTE_MS });
  });

  it('refuses a minute that would run into the next slot', async () => {
    const { star, slot, path } = await startCall(server);
    const startAt = addMilliseconds(slot.startAt, 12 * MINUTE_MS);
    await createOpenSlot(server.context, { starId: star.id, startAt });
    await star.api.put(`${path}/extra-minutes`).send({ extraMinutes: 1 }).expect(204);

    const response = await star.api.put(`${path}/extra-minutes`).send({ extraMinutes: 2 });

    expect(response.body.code).toBe('extra_minute_unavailable');
  });

  it('shows the topic prompt to the fan', async () => {
    const { star, path, getState } = await startCall(server);
    await star.api.post(`${path}/topic-prompts`).expect(204);
    expect((await getState()).topicPromptAt).toEqual(expect.any(String));
  });

  it('refuses the tools to the fan', async () => {
    const { fan, path } = await startCall(server);
    await fan.api.post(`${path}/topic-prompts`).expect(403);
    await fan.api.put(`${path}/extra-minutes`).send({ extraMinutes: 1 }).expect(403);
  });

  it('reaches the next fan while the previous fan receives nothing', async () => {
    const call = await startCall(server);
    const nextCall = await createCall(server, 13 * MINUTE_MS, call.star);
    await server.advanceTime(10 * MINUTE_MS);
    expect((await call.getState(call.star)).nextCall.slotId).toBe(nextCall.slot.id);

    const { sender } = await nextCall.connect(call.star);
    const { receiver } = await nextCall.connect(nextCall.fan);
    await nextCall.advanceToStart();

    await expect.poll(() => receiver.getArrivingKinds(sender)).toEqual(ALL_KINDS);
    expect(await call.fanMember.receiver.getArrivingKinds(sender)).toEqual([]);
  });
});

describe('photo', () => {
  async function startCountdown() {
    const call = await startCall(server);
    await call.fan.api.put(`${call.path}/photo-consent`).expect(204);
    await call.star.api.put(`${call.path}/photo-consent`).expect(204);
    return call;
  }

  it('composes a card that only a signed URL serves', async () => {
    const { star, getRecord } = await startCountdown();
    await server.advanceTime(3 * SECOND_MS);

    const { url } = (await getRecord(star)).photo;
    const { body } = await server.api.get(url).expect(200);
    expect(await sharp(body).metadata()).toMatchObject({ width: 1200, height: 1200 });
    await server.api.get(url.split('?')[0]).expect(403);
  });

  it("takes none on one side's repeated consent", async () => {
    const { fan, path, getState } = await startCall(server);
    await fan.api.put(`${path}/photo-consent`).expect(204);
    await fan.api.put(`${path}/photo-consent`).expect(204);
    await server.advanceTime(5 * SECOND_MS);
    expect((await getState()).photo.status).toBe('requested');
  });

  it('treats consent to an expired request as a new request', async () => {
    const { fan, star, path, getState } = await startCall(server);
    await fan.api.put(`${path}/photo-consent`).expect(204);
    await server.advanceTime(31 * SECOND_MS);
    await star.api.put(`${path}/photo-consent`).expect(204);
    expect((await getState()).photo).toMatchObject({ status: 'requested', isOwnRequest: false });
  });

  it('takes none when a side withdraws during the countdown', async () => {
    const { star, path, getRecord } = await startCountdown();
    await star.api.delete(`${path}/photo-consent`).expect(204);
    await server.advanceTime(5 * SECOND_MS);
    expect(await getRecord()).toMatchObject({ photo: null, isPhotoPending: false });
  });

  it('needs both cameras on', async () => {
    const { fan, path, starMember } = await startCall(server);
    const devices = { sessionId: starMember.sessionId, isMicrophoneOn: true, isCameraOn: false };
    await starMember.socket.sendCommand('room_set_devices', devices);
    expect((await fan.api.put(`${path}/photo-consent`)).body.code).toBe('photo_needs_cameras');
  });

  it('reports a failure when a side sends no frame', async () => {
    const { starMember, getState } = await startCountdown();
    starMember.sender.setSending(false);
    await server.advanceTime(3 * SECOND_MS);
    expect((await getState()).photo.status).toBe('failed');
  });
});
