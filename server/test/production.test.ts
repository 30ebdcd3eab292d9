import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../dev/databases.js';
import { startOutbox } from '../dev/fakes/outbox.js';
import { getListeningPort } from '../src/lib/listening-port.js';

const STAFF_EMAIL = 'operator@example.com';
const BUILD_TIMEOUT_MS = 300_000;

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const port = getListeningPort(listener);
  await once(listener.close(), 'close');
  return port;
}

const directory = mkdtempSync(path.join(tmpdir(), 'footlight-production-'));
const outbox = await startOutbox();
const environment = {
  PATH: process.env.PATH,
  PORT: String(await findFreePort()),
  METRICS_PORT: String(await findFreePort()),
  DATABASE_URL: getSiblingDatabaseUrl('test_production'),
  PUBLIC_URL: 'https://api.example.com',
  SIGNING_SECRET: 'a-production-secret-of-sufficient-length',
  MEDIA_DIRECTORY: path.join(directory, 'media'),
  SMTP_URL: outbox.smtpUrl,
  MAIL_FROM: 'hello@example.com',
  CONTACT_EMAIL: 'safety@example.com',
  TRUSTED_PROXY_COUNT: '1',
  SIGN_IN_CODES_PER_IP_PER_HOUR: '2',
};
const api = supertest.agent(`http://127.0.0.1:${environment.PORT}`);

const runNode = (args: string[], overrides = {}) =>
  promisify(execFile)(process.execPath, args, {
    cwd: directory,
    env: { ...environment, ...overrides },
  });
const requestCode = (identifier: string, clientAddress: string) =>
  api.post('/auth/code').set('X-Forwarded-For', clientAddress).send({ identifier });

async function startBuild() {
  // Only these files are copied, so the build cannot depend on dev/ or test/.
  for (const name of [
    'src',
    'migrations',
    'moderation/model',
    'package.json',
    'tsconfig.json',
    'tsconfig.build.json',
  ]) {
    cpSync(name, path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  // `npm run check` does the type check.
  await runNode(['node_modules/typescript/bin/tsc', '-p', 'tsconfig.build.json', '--noCheck']);
  await dropDatabase(environment.DATABASE_URL);
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await runNode(['dist/cli/migrate.js']);
  await runNode(['dist/cli/create-staff.js', STAFF_EMAIL]);

  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: directory,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logLines: string[] = [];
  child.stdout.on('data', (data) => logLines.push(String(data)));
  await vi.waitUntil(() => logLines.join('').includes('Server started'), { timeout: 60_000 });
  return { child, readLog: () => logLines.join('') };
}

let server: Awaited<ReturnType<typeof startBuild>>;
beforeAll(async () => void (server = await startBuild()), BUILD_TIMEOUT_MS);
afterAll(async () => {
  server.child.kill('SIGKILL');
  await outbox.close();
  await dropDatabase(environment.DATABASE_URL);
  rmSync(directory, { recursive: true });
});

describe('production build', () => {
  it('signs the first staff account in through SMTP, and logs no secret', async () => {
    await requestCode(STAFF_EMAIL, '203.0.113.1').expect(204);
    const code = outbox.listMessages(STAFF_EMAIL)[0]?.body.match(/\d{6}/)?.[0];

    const { body } = await api.post('/auth/verify').send({ identifier: STAFF_EMAIL, code });

    expect(body.user.role).toBe('staff');
    await expect.poll(server.readLog).toContain('verifyCode');
    expect(server.readLog()).not.toMatch(new RegExp(`${body.token}|\\b${code}\\b|${STAFF_EMAIL}`));
  });

  it('contains no test login, fake or development secret', () => {
    const paths = readdirSync(path.join(directory, 'dist'), {
      recursive: true,
      encoding: 'utf8',
    }).filter((name) => name.endsWith('.js'));

    expect(
      paths.filter((name) =>
        /footlight\.test|class Fake|development-only/.test(
          readFileSync(path.join(directory, 'dist', name), 'utf8'),
        ),
      ),
    ).toEqual([]);
  });

  it.each([
    ['/ready', 200],
    ['/dev/outbox?recipient=a', 404],
    ['/metrics', 404],
  ])('answers %s with %i', async (url, expectedStatus) => {
    expect((await api.get(url)).status).toBe(expectedStatus);
  });

  it('serves metrics on their own port', async () => {
    await api.get('/health');

    expect(
      (await supertest(`http://127.0.0.1:${environment.METRICS_PORT}`).get('/metrics')).text,
    ).toContain('operation="getHealth"');
  });

  it('refuses a phone code without an SMS provider', async () => {
    expect((await requestCode('+13125550147', '203.0.113.2')).body.code).toBe('sms_unavailable');
  });

  it('limits codes by the client address behind the proxy', async () => {
    await requestCode('a@example.com', '203.0.113.3');
    await requestCode('b@example.com', '203.0.113.3');

    const responses = [
      await requestCode('c@example.com', '203.0.113.3'),
      await requestCode('c@example.com', '203.0.113.4'),
    ];

    expect(responses.map(({ status }) => status)).toEqual([429, 204]);
  });

  it('stops with the name of a missing variable', async () => {
    await expect(runNode(['dist/main.js'], { SIGNING_SECRET: undefined })).rejects.toThrow(
      'SIGNING_SECRET',
    );
  });

  it('exits with code 0 on SIGTERM', async () => {
    server.child.kill('SIGTERM');

    expect(await once(server.child, 'exit')).toEqual([0, null]);
  });
});
