import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { groupMembers } from '../src/db/schema/fan-groups.js';
import { runTransaction } from '../src/db/transaction.js';
import { CLOSE_CODES } from '../src/realtime/frames.js';
import { defineEvent, getUserChannel, publishEvent } from '../src/realtime/publish.js';
import { createGroup, createMember } from './fan-groups.js';
import { startTestNode, startTestServer } from './server.js';
import { connectSocket, openSocket } from './socket.js';
import { createFan, type TestUser } from './users.js';

const server = await startTestServer();

const testEvent = defineEvent('TestEvent', 'test', { text: z.string() });
const publishText = (user: TestUser, text: string, context = server.context) =>
  publishEvent(context, testEvent, { type: 'test', channel: getUserChannel(user.id), text });

describe('realtime gateway', () => {
  it.each([
    ['an unknown token', { type: 'auth', token: 'unknown' }, CLOSE_CODES.unauthorized],
    [
      'a join before authentication',
      { type: 'join', channel: 'quizzes' },
      CLOSE_CODES.unauthorized,
    ],
    ['an unknown frame', { type: 'unknown' }, CLOSE_CODES.invalidFrame],
    ['a frame above 128 kB', { type: 'auth', token: 'a'.repeat(130_000) }, 1009],
  ])('closes the socket after %s', async (_description, frame, expectedCode) => {
    const socket = await openSocket(server);

    socket.sendFrame(frame);

    expect(await socket.closeCode).toBe(expectedCode);
  });

  it('denies the channel of another user', async () => {
    const socket = await connectSocket(server, await createFan(server));

    expect((await socket.joinChannel(getUserChannel((await createFan(server)).id))).type).toBe(
      'channel_denied',
    );
  });

  it('denies a 51st channel', async () => {
    const group = await createGroup(server);
    const member = await createMember(server, group.id);
    const socket = await connectSocket(server, member);
    for (let index = 0; index < 50; index += 1) {
      const otherGroup = await createGroup(server);
      await server.db.insert(groupMembers).values({ groupId: otherGroup.id, userId: member.id });
      await socket.joinChannel(`group:${otherGroup.id}`);
    }

    expect((await socket.joinChannel(`group:${group.id}`)).code).toBe('channel_limit');
  });

  it('closes the socket when its session is revoked', async () => {
    const fan = await createFan(server);
    const socket = await connectSocket(server, fan);

    await fan.api.post('/auth/sign-out');

    expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it('drops the events of a transaction that rolls back', async () => {
    const fan = await createFan(server);
    const socket = await connectSocket(server, fan);

    await runTransaction(server.context, (context) => {
      publishText(fan, 'rolled back', context);
      throw new Error('rollback');
    }).catch(() => undefined);
    publishText(fan, 'committed');

    expect((await socket.waitForEvent('test')).text).toBe('committed');
  });

  it('delivers an event above the NOTIFY size limit to another node', async ({
    onTestFinished,
  }) => {
    const otherNode = await startTestNode(server.context.config.DATABASE_URL);
    onTestFinished(() => otherNode.stop());
    const fan = await createFan(server);
    const socket = await connectSocket(otherNode, fan);
    const text = `${'🎸'.repeat(5000)}${randomUUID()}`;

    publishText(fan, text);

    expect((await socket.waitForEvent('test')).text).toBe(text);
  });

  it('makes clients reconnect after the event bus lost its connection', async () => {
    const socket = await connectSocket(server, await createFan(server));

    await server.context.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and query ~ 'footlight_events|pg_notify'`);

    expect(await socket.closeCode).toBe(CLOSE_CODES.restart);
  });
});
