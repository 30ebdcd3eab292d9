import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildDevEnvironment, DATABASE_URL } from '../../../dev/config.js';
import { startJanus } from '../../../test/janus.js';
import { publishFeed, testMediaServerContract } from '../../../test/media-server-contract.js';
import { getMediaEnvironment } from '../../../test/webrtc.js';
import { parseConfig } from '../../config.js';
import { createJanusMediaServer } from './media-server.js';

const createServer = (environment: Record<string, string>) =>
  createJanusMediaServer(parseConfig({ ...buildDevEnvironment(DATABASE_URL), ...environment }));

describe('Janus media server', () => {
  testMediaServerContract(() => createServer(getMediaEnvironment()));

  it('reports its connections as failed when Janus stops', async () => {
    const janus = await startJanus();
    onTestFinished(janus.stop);
    const { states } = await publishFeed(createServer(janus.environment), randomUUID());

    await janus.stop();

    await expect.poll(() => states.at(-1)).toBe('failed');
  });

  it('connects again after its socket closed', async () => {
    const server = createServer(getMediaEnvironment());
    onTestFinished(() => server.close());
    await publishFeed(server, randomUUID());
    await server.close();

    const { states } = await publishFeed(server, randomUUID());

    expect(states).toContain('up');
  });

  it('is refused with a wrong API secret', async () => {
    const server = createServer({ ...getMediaEnvironment(), JANUS_API_SECRET: randomUUID() });
    await expect(server.destroyRoom(randomUUID())).rejects.toThrow('Janus error 403');
  });
});
