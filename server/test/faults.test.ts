import { randomUUID } from 'node:crypto';
import { and, inArray, isNotNull } from 'drizzle-orm';
import type { Response } from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAuction } from '../dev/shop-factories.js';
import { bids } from '../src/db/schema/auctions.js';
import { groupMessages } from '../src/db/schema/fan-groups.js';
import { entitlements, purchases, refunds } from '../src/db/schema/ledger.js';
import { quizAnswers } from '../src/db/schema/quizzes.js';
import { startApiNode, type ApiNode } from './api-process.js';
import { createGroup, putMessage } from './fan-groups.js';
import { createPaidPost } from './posts.js';
import { requestIntent } from './purchases.js';
import { createOpenQuiz, sendAnswer } from './quizzes.js';
import { startTestServer } from './server.js';
import { createBuyer, sendBid, type TestBuyer } from './shop.js';
import { connectSocket } from './socket.js';

const USER_COUNT = 12;
const MAX_ATTEMPT_COUNT = 20;
/** Covers the heartbeat timeout, after which the jobs of a killed node run again. */
const RECOVERY_OPTIONS = { timeout: 90_000 };

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { db } = server;
const star = await createGroup(server);

beforeEach(() => void vi.useRealTimers());

/** Retries on the next node, as a client behind a load balancer does. */
async function sendWithRetry(
  nodes: ApiNode[],
  user: TestBuyer,
  send: (user: TestBuyer) => Promise<Response>,
): Promise<Response> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const node = nodes[attempt % nodes.length];
    const response = node && (await send(node.routeUser(user)).catch(() => undefined));
    if (response && response.status < 500) return response;
  }
  throw new Error(`No node answered within ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Each user chats, picks, bids, and pays twice for one post: one grant and one refund. */
async function runLoad(nodes: ApiNode[], injectFault: () => Promise<unknown>) {
  const [postId, quizId] = [await createPaidPost(server, star.id), await createOpenQuiz(server)];
  const users = await Promise.all(Array.from({ length: USER_COUNT }, () => createBuyer(server)));
  const auctionIds = await Promise.all(users.map(() => createAuction(server.context, star.id)));
  let responseCount = 0;

  async function runJourney(user: TestBuyer, index: number) {
    async function sendWrite(send: (user: TestBuyer) => Promise<Response>) {
      const response = await sendWithRetry(nodes, user, send);
      expect(response.ok, response.text).toBe(true);
      // The users progress at different speeds, so the fault meets every kind of request.
      if (++responseCount === USER_COUNT * 3) await injectFault();
      return response.body;
    }
    const [messageId, bidId] = [randomUUID(), randomUUID()];
    await sendWrite((client) => client.api.put(`/groups/${star.id}/membership`));
    const intent = await sendWrite((client) => requestIntent(client, 'post', postId));
    const receipts = [1, 2].map(
      () =>
        server.storeGateway.createTransaction({
          store: 'google_play',
          productId: intent.productId,
          intentId: intent.id,
        }).receipt,
    );
    await Promise.all([
      sendWrite((client) => putMessage(client, star.id, { text: 'See you on Friday' }, messageId)),
      sendWrite((client) => sendAnswer(client, quizId, 0)),
      sendWrite((client) => sendBid(client, auctionIds[index] ?? '', 500_000, bidId)),
      ...receipts.map((receipt) =>
        sendWrite((client) => client.api.post('/entitlements/verify').send({ receipt })),
      ),
    ]);
  }

  await Promise.all(users.map(runJourney));
  return { userIds: users.map(({ id }) => id) };
}

async function countRecords(userIds: string[]) {
  const purchaseIds = db
    .select({ id: purchases.id })
    .from(purchases)
    .where(inArray(purchases.buyerId, userIds));
  return {
    messages: await db.$count(groupMessages, inArray(groupMessages.senderId, userIds)),
    answers: await db.$count(quizAnswers, inArray(quizAnswers.userId, userIds)),
    bids: await db.$count(bids, inArray(bids.bidderId, userIds)),
    entitlements: await db.$count(entitlements, inArray(entitlements.userId, userIds)),
    completedRefunds: await db.$count(
      refunds,
      and(inArray(refunds.purchaseId, purchaseIds), isNotNull(refunds.completedAt)),
    ),
  };
}

const cutDatabaseConnections = () =>
  server.context.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'faulty_node'`,
  );

describe.each([
  ['is killed', (node: ApiNode) => node.kill()],
  ['loses its database connections', cutDatabaseConnections],
])('when a node %s under load', (_description, injectFault) => {
  it(
    'stores every write once, runs its jobs and makes its clients reconnect',
    { timeout: 240_000 },
    async () => {
      const nodes = await Promise.all([
        startApiNode(server, { PGAPPNAME: 'faulty_node' }),
        startApiNode(server),
      ]);
      onTestFinished(async () => void (await Promise.all(nodes.map((node) => node.kill()))));
      const socket = await connectSocket(nodes[0], star);

      const { userIds } = await runLoad(nodes, () => injectFault(nodes[0]));

      await socket.closeCode;
      await expect
        .poll(() => countRecords(userIds), RECOVERY_OPTIONS)
        .toEqual({
          messages: USER_COUNT,
          answers: USER_COUNT,
          bids: USER_COUNT,
          entitlements: USER_COUNT,
          completedRefunds: USER_COUNT,
        });
    },
  );
});
