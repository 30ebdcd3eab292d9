import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../test/server.js';
import { createApiClient, createFan } from '../../../test/users.js';
import { authSessions, signInCodes } from '../../db/schema/auth.js';
import { MINUTE_MS, SECOND_MS } from '../../lib/time.js';
import { banIdentifiers } from '../cases/banned-identifiers.js';
import { parseIdentifier } from './identifier.js';
import { createStaffAccount } from './staff.js';

const server = await startTestServer();

const createEmail = () => `${randomUUID()}@example.com`;
const postCodeRequest = (identifier: string) => server.api.post('/auth/code').send({ identifier });
const verifyCode = (identifier: string, code: string) =>
  server.api.post('/auth/verify').send({ identifier, code });

async function requestCode(identifier: string): Promise<string> {
  await postCodeRequest(identifier).expect(204);
  return server.outbox.listMessages(identifier)[0]?.body.match(/\d{6}/)?.[0] ?? '';
}

async function failVerification(identifier: string, code: string, failureCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let index = 0; index < failureCount; index += 1)
    await verifyCode(identifier, wrongCode).expect(401);
}

describe('parseIdentifier', () => {
  it.each([
    ['  Niamh@Example.COM ', undefined, 'niamh@example.com'],
    ['(312) 555-0147', 'US', '+13125550147'],
    ['312.555.0147', 'us', '+13125550147'],
    ['07911 123456', 'GB', '+447911123456'],
    ['\u202a+34 612 34 56 78\u202c', 'US', '+34612345678'],
  ])('normalizes %j in region %s', (input, region, expected) => {
    expect(parseIdentifier(input, region).value).toBe(expected);
  });

  it.each(['niamh', 'a@b.com, c@d.com', 'a@b.com\r\nBcc: c@d.com', '555'])(
    'refuses %j',
    (input) => {
      expect(() => parseIdentifier(input, 'US')).toThrow(
        /neither an email address nor a phone number/,
      );
    },
  );
});

describe('sign-in', () => {
  it.each([createEmail(), '+13125550147'])(
    'signs in with the code sent to %s',
    async (identifier) => {
      const { body } = await verifyCode(identifier, await requestCode(identifier));

      const account = await createApiClient(server, body.token).get('/me');

      expect(account.body.email ?? account.body.phone).toBe(identifier);
    },
  );

  it('returns the existing account of a known address', async () => {
    const fan = await createFan(server);

    const response = await verifyCode(fan.email.toUpperCase(), await requestCode(fan.email));

    expect(response.body.user.id).toBe(fan.id);
  });

  it('accepts a code only once', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('refuses a code after ten minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    await server.advanceTime(10 * MINUTE_MS);

    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  it('refuses the correct code after five failures', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    await failVerification(email, code, 5);

    expect((await verifyCode(email, code)).status).toBe(429);
  });

  it('keeps the failure count across a resend', async () => {
    const email = createEmail();
    await failVerification(email, await requestCode(email), 4);
    await server.advanceTime(31 * SECOND_MS);
    const code = await requestCode(email);

    await failVerification(email, code, 1);

    expect((await verifyCode(email, code)).body.code).toBe('sign_in_locked');
  });

  it('lifts the lock after 15 minutes', async () => {
    const email = createEmail();
    await failVerification(email, await requestCode(email), 5);

    await server.advanceTime(15 * MINUTE_MS);

    expect((await verifyCode(email, await requestCode(email))).status).toBe(200);
  });

  it('leaves existing sessions valid during a lock', async () => {
    const fan = await createFan(server);

    await failVerification(fan.email, await requestCode(fan.email), 5);

    expect((await fan.api.get('/me')).status).toBe(200);
  });

  it('refuses a second code within 30 seconds', async () => {
    const email = createEmail();
    await requestCode(email);

    expect((await postCodeRequest(email)).body.details.limit).toBe('sign_in_resend');
  });

  it('refuses a sixth code within an hour', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index += 1) {
      await requestCode(email);
      await server.advanceTime(31 * SECOND_MS);
    }

    expect((await postCodeRequest(email)).body.details.limit).toBe('sign_in_codes');
  });

  it('stores neither the code nor the token', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const codeRows = await server.db.select().from(signInCodes);
    const { token } = (await verifyCode(email, code)).body;

    const storedText = JSON.stringify([codeRows, await server.db.select().from(authSessions)]);

    expect(storedText).not.toMatch(new RegExp(`"${code}"|${token}`));
  });

  it('names the cause when the SMTP server refuses the message', async () => {
    vi.spyOn(server.context.adapters.mailer, 'sendMail').mockRejectedValue(new Error('refused'));

    expect((await postCodeRequest(createEmail())).body.code).toBe('mail_unavailable');
  });

  it('refuses a new account for the identifier of a banned one', async () => {
    const email = createEmail();
    await banIdentifiers(server.context, { id: (await createFan(server)).id, email, phone: null });

    expect((await verifyCode(email, await requestCode(email))).body.code).toBe('identifier_banned');
  });

  it('signs in as staff after create-staff', async () => {
    const email = createEmail();
    await createStaffAccount(server.db, email);

    expect((await verifyCode(email, await requestCode(email))).body.user.role).toBe('staff');
  });

  it('invalidates the token on sign-out', async () => {
    const fan = await createFan(server);

    await fan.api.post('/auth/sign-out');

    expect((await fan.api.get('/me')).status).toBe(401);
  });
});
