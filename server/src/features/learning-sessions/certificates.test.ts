import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  advanceToMinute,
  createBookedSession,
  enterLobby,
  recordPresence,
} from '../../../test/events.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { users } from '../../db/schema/users.js';

const server = await startTestServer();

/** An ended session of 100 minutes, so that a minute is one percent. */
async function createAttendedSession(minuteRanges: [number, number][], title = 'Fresh pasta') {
  const { event, star, fan } = await createBookedSession(server, { durationMin: 100, title });
  await enterLobby(event, [star, fan]);
  await recordPresence(server, event, star, [[0]]);
  await recordPresence(server, event, fan, minuteRanges);
  await advanceToMinute(server, event, 100);
  return { event, star, fan };
}

const passLearner = (star: TestUser, sessionId: string, fan: TestUser) =>
  star.api.post(`/studio/sessions/${sessionId}/passes`).send({ userIds: [fan.id] });

const listCertificates = async (fan: TestUser) =>
  (await fan.api.get('/certificates').expect(200)).body.items;

async function createCertificate(title?: string) {
  const { event, star, fan } = await createAttendedSession([[0, 95]], title);
  await passLearner(star, event.id, fan).expect(204);
  const [certificate] = await listCertificates(fan);
  return { event, star, fan, certificate };
}

describe('issuing a certificate', () => {
  it.each<{ name: string; ranges: [number, number][]; expectedSeconds: number }>([
    { name: '80% attendance', ranges: [[20, 100]], expectedSeconds: 4800 },
    {
      name: 'reconnects that add up to 80%',
      ranges: [
        [0, 30],
        [35, 60],
        [75, 100],
      ],
      expectedSeconds: 4800,
    },
    {
      name: 'two devices that cover 90% together',
      ranges: [
        [0, 60],
        [40, 90],
      ],
      expectedSeconds: 5400,
    },
  ])('succeeds with $name', async ({ ranges, expectedSeconds }) => {
    const { event, star, fan } = await createAttendedSession(ranges);

    await passLearner(star, event.id, fan).expect(204);

    expect(await listCertificates(fan)).toMatchObject([{ attendedSeconds: expectedSeconds }]);
  });

  it.each<{ name: string; ranges: [number, number][] }>([
    { name: '79% attendance', ranges: [[21, 100]] },
    {
      name: 'two devices that cover the same 50%',
      ranges: [
        [0, 50],
        [0, 50],
      ],
    },
    { name: '75% and ten minutes in the lobby', ranges: [[-10, 75]] },
  ])('is refused with $name', async ({ ranges }) => {
    const { event, star, fan } = await createAttendedSession(ranges);

    expect((await passLearner(star, event.id, fan)).body.code).toBe('attendance_too_low');
    expect(await listCertificates(fan)).toEqual([]);
  });

  it('needs the pass of the session’s own star', async () => {
    const { event, fan } = await createAttendedSession([[0, 100]]);

    await passLearner(await createStar(server), event.id, fan).expect(404);

    expect(await listCertificates(fan)).toEqual([]);
  });

  it('is refused before the session has ended', async () => {
    const { event, star, fan } = await createBookedSession(server);

    expect((await passLearner(star, event.id, fan)).body.code).toBe('session_not_ended');
  });

  it('keeps the first certificate when the star passes a learner again', async () => {
    const { event, star, fan, certificate } = await createCertificate();

    await passLearner(star, event.id, fan).expect(204);

    expect(await listCertificates(fan)).toEqual([certificate]);
  });

  it('hides it from other users', async () => {
    const { certificate } = await createCertificate();

    await (await createFan(server)).api.get(`/certificates/${certificate.id}`).expect(404);
  });
});

describe('the verification page', () => {
  const verifyCode = (code: string) => server.api.get('/verify').query({ code });

  it('confirms a code however it is typed', async () => {
    const { certificate } = await createCertificate();
    const code: string = certificate.code;

    for (const input of [code, ` ${code.toLowerCase().replaceAll('-', ' ')} `, code.slice(3)]) {
      expect((await verifyCode(input).expect(200)).text).toContain('Fresh pasta');
    }
  });

  it('says that an unknown code matches no certificate', async () => {
    expect((await verifyCode('FL-0000-0000').expect(404)).text).toContain(
      'No certificate has this code',
    );
  });

  it('shows markup in a title as text', async () => {
    const { certificate } = await createCertificate('<b>Pasta</b>');

    expect((await verifyCode(certificate.code)).text).toContain('&lt;b&gt;Pasta&lt;/b&gt;');
  });

  it('no longer names a learner who asked for deletion', async () => {
    const { fan, certificate } = await createCertificate();

    await server.db
      .update(users)
      .set({ deletionRequestedAt: new Date() })
      .where(eq(users.id, fan.id));

    await verifyCode(certificate.code).expect(404);
  });
});
