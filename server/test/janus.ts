import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { getListeningPort } from '../src/lib/listening-port.js';

const EXAMPLE_DIRECTORY = fileURLToPath(new URL('../deploy/janus', import.meta.url).href);
const START_TIMEOUT_MS = 30_000;
const RETRY_DELAY_MS = 50;

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const port = getListeningPort(server);
  await once(server.close(), 'close');
  return port;
}

/** The example configuration, with its own port and secret. */
async function writeConfiguration(port: number, apiSecret: string): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'footlight-janus-'));
  for (const fileName of await readdir(EXAMPLE_DIRECTORY)) {
    const text = await readFile(path.join(EXAMPLE_DIRECTORY, fileName), 'utf8');
    await writeFile(
      path.join(directory, fileName),
      text
        .replace(/ws_port = \d+/, `ws_port = ${port}`)
        .replace(/api_secret = ".*"/, `api_secret = "${apiSecret}"`),
    );
  }
  return directory;
}

async function waitForPort(port: number): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  for (;;) {
    const socket = connect(port, '127.0.0.1');
    const isOpen = await once(socket, 'connect').catch(() => false);
    socket.destroy();
    if (isOpen) return;
    await delay(RETRY_DELAY_MS, undefined, { signal });
  }
}

/** Starts the installed `janus` program. `environment` holds the API's settings for it. */
export async function startJanus() {
  const port = await findFreePort();
  const apiSecret = randomUUID();
  const directory = await writeConfiguration(port, apiSecret);
  const janus = spawn('janus', ['-F', directory, '-C', path.join(directory, 'janus.jcfg'), '-o'], {
    stdio: process.env.JANUS_LOG ? 'inherit' : 'ignore',
  });
  await once(janus, 'spawn');
  const exited = once(janus, 'exit');

  async function stop() {
    janus.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true, force: true });
  }

  await waitForPort(port).catch(async (error: unknown) => {
    await stop();
    throw new Error(`Janus did not listen on port ${port}; set JANUS_LOG=1`, { cause: error });
  });
  return {
    environment: { JANUS_URL: `ws://127.0.0.1:${port}`, JANUS_API_SECRET: apiSecret },
    stop,
  };
}
