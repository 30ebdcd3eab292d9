import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';

const NOTIFY_CHANNEL = 'footlight_events';
/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more. */
const CHUNK_PATTERN = /.{1,7800}/g;
const RETRY_DELAY_MS = 500;

const busMessageSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('event'),
    channel: z.string(),
    json: z.string(),
    authorIds: z.array(z.string()),
  }),
  z.object({ kind: z.literal('reauthorize'), userId: z.string() }),
  /** For server code on every node; never forwarded to a socket. */
  z.object({ kind: z.literal('internal'), topic: z.string(), payload: z.unknown() }),
  /** Messages may have been lost while a database connection was down. */
  z.object({ kind: z.literal('resynchronize') }),
]);
export type BusMessage = z.infer<typeof busMessageSchema>;
type BusListener = (message: BusMessage) => void;

export interface EventBus {
  publish: (message: BusMessage) => void;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: BusListener) => () => void;
  close: () => Promise<void>;
}

function encodeChunks(nodeId: string, messages: BusMessage[]): string[] {
  const chunks =
    Buffer.from(JSON.stringify(messages)).toString('base64').match(CHUNK_PATTERN) ?? [];
  return chunks.map((chunk, index) => `${nodeId} ${chunks.length - index - 1} ${chunk}`);
}

/** The notifications of one transaction arrive contiguously, so chunks never interleave. */
function createChunkDecoder(nodeId: string, onMessage: BusListener) {
  let encoded = '';
  return ({ payload = '' }: pg.Notification) => {
    const [senderId, remainingCount, chunk] = payload.split(' ');
    if (senderId === nodeId) return;
    encoded += chunk;
    if (remainingCount !== '0') return;
    const messages: unknown = JSON.parse(Buffer.from(encoded, 'base64').toString());
    encoded = '';
    z.array(busMessageSchema).parse(messages).forEach(onMessage);
  };
}

/** Delivers to local listeners at once, and to other nodes through LISTEN/NOTIFY. */
export async function createEventBus(databaseUrl: string, logger: Logger): Promise<EventBus> {
  const nodeId = randomUUID();
  const listeners = new Set<BusListener>();
  let outgoingMessages: BusMessage[] = [];
  let flushPromise: Promise<void> | undefined;
  let client: pg.Client | undefined;
  let isClosed = false;

  const deliverMessage = (message: BusMessage) =>
    listeners.forEach((listener) => listener(message));
  const logError = (error: unknown) => logger.warn({ err: error }, 'Event bus connection failed');

  async function connectClient() {
    const nextClient = new pg.Client(databaseUrl);
    nextClient.on('error', logError).on('notification', createChunkDecoder(nodeId, deliverMessage));
    await nextClient.connect();
    await nextClient.query(`listen ${NOTIFY_CHANNEL}`);
    nextClient.once('end', () => {
      client = undefined;
      void reconnectClient();
    });
    client = nextClient;
  }

  async function reconnectClient() {
    while (!isClosed && !client) {
      await connectClient().catch((error) => {
        logError(error);
        return delay(RETRY_DELAY_MS);
      });
    }
    if (isClosed) await client?.end();
    else publishMessage({ kind: 'resynchronize' });
  }

  async function flushMessages() {
    while (outgoingMessages.length > 0) {
      const chunks = encodeChunks(nodeId, outgoingMessages);
      outgoingMessages = [];
      const query = client?.query('select pg_notify($1, chunk) from unnest($2::text[]) chunk', [
        NOTIFY_CHANNEL,
        chunks,
      ]);
      await query?.catch(logError);
    }
    flushPromise = undefined;
  }

  function publishMessage(message: BusMessage) {
    deliverMessage(message);
    outgoingMessages.push(message);
    flushPromise ??= flushMessages();
  }

  await connectClient();
  return {
    publish: publishMessage,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      isClosed = true;
      await flushPromise;
      await client?.end();
    },
  };
}
