import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import document from '../openapi.json' with { type: 'json' };
import { startTestServer } from './server.js';
import { createFan, createStar, type TestUser } from './users.js';

const server = await startTestServer();
const fan = await createFan(server);
const star = await createStar(server);

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;
const paths: Record<
  string,
  Partial<Record<(typeof METHODS)[number], { 'x-access': string }>>
> = document.paths;
const operations = Object.entries(paths).flatMap(([path, pathItem]) =>
  METHODS.filter((method) => pathItem[method]).map((method) => ({
    method,
    path,
    access: pathItem[method]?.['x-access'],
  })),
);

function sendRequest(api: TestUser['api'], { method, path }: (typeof operations)[number]) {
  return api[method](path.replace(/\{\w+\}/g, () => randomUUID()));
}

describe('authorization', () => {
  it.each(operations.filter(({ access }) => access !== 'public'))(
    'refuses an anonymous caller at $method $path',
    async (operation) => {
      expect((await sendRequest(server.api, operation)).status).toBe(401);
    },
  );

  it.each(operations.filter(({ access }) => access === 'star' || access === 'staff'))(
    'refuses a fan at $method $path',
    async (operation) => {
      expect((await sendRequest(fan.api, operation)).status).toBe(403);
    },
  );

  it.each(operations.filter(({ access }) => access === 'staff'))(
    'refuses a star at $method $path',
    async (operation) => {
      expect((await sendRequest(star.api, operation)).status).toBe(403);
    },
  );

  it('declares every operation under /staff as a staff operation', () => {
    expect(
      operations.filter(({ path, access }) => path.startsWith('/staff/') && access !== 'staff'),
    ).toEqual([]);
  });
});
