import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { listNotificationTypes } from '../../../test/inbox.js';
import { buyItem, listEarnings, listRefunds, requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { connectSocket } from '../../../test/socket.js';
import { createFan, createStar, type TestUser } from '../../../test/users.js';
import { blocks } from '../../db/schema/blocks.js';
import { DAY_MS, MINUTE_MS } from '../../lib/time.js';
import { cancelPurchases } from '../checkout/cancellations.js';
import type { Visibility } from '../visibility/schemas.js';
import { qaContentHandlers } from './content.js';

const server = await startTestServer();
let star: TestUser;
let fan: TestUser;
let offerId: string;
let threadId: string;
let purchaseId: string;

const putOffer = (questionCount: number, id: string = randomUUID()) =>
  star.api.put(`/studio/qa-offers/${id}`).send({ questionCount, priceCents: 999 });

async function buyBundle(buyer: TestUser) {
  const purchaseId = await buyItem(server, buyer, 'qa', offerId);
  const catalog = await buyer.api.get(`/stars/${star.id}/qa-catalog`).expect(200);
  return { purchaseId, threadId: String(catalog.body.thread.id) };
}

beforeEach(async () => {
  star = await createStar(server);
  fan = await createFan(server);
  offerId = randomUUID();
  await putOffer(3, offerId).expect(204);
  ({ purchaseId, threadId } = await buyBundle(fan));
});

const sendQuestion = (body: object = {}, id = randomUUID(), sender = fan, thread = threadId) =>
  sender.api
    .put(`/qa-threads/${thread}/questions/${id}`)
    .send({ text: 'Which dish made you want to cook?', ...body });
const sendReply = (body: object = {}, sender = star) =>
  sender.api
    .put(`/studio/qa-threads/${threadId}/replies/${randomUUID()}`)
    .send({ text: 'Lemon ravioli.', ...body });
const createQuestion = async (body?: object): Promise<string> =>
  (await sendQuestion(body).expect(200)).body.id;
const declineQuestion = (id: string, user = star) =>
  user.api.post(`/studio/qa-questions/${id}/decline`);
const getRemaining = async () => (await fan.api.get(`/qa-threads/${threadId}`)).body.remaining;
const listMessages = async (user: TestUser) =>
  (await user.api.get(`/qa-threads/${threadId}/messages`).expect(200)).body.items;
const setVisibility = (id: string, visibility: Visibility) =>
  qaContentHandlers.qa_message.setVisibility?.(server.context, id, visibility);
const ABUSIVE_TEXT = 'you are a fucking idiot';

describe('the question counter', () => {
  it('accepts three of ten concurrent questions and stops at zero', async () => {
    const responses = await Promise.all(Array.from({ length: 10 }, () => sendQuestion()));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(responses.filter(({ body }) => body.code === 'no_questions_left')).toHaveLength(7);
    expect(await getRemaining()).toBe(0);
  });

  it('charges a retried question once', async () => {
    const messageId = randomUUID();

    await Promise.all([1, 2, 3].map(() => sendQuestion({}, messageId).expect(200)));

    expect(await getRemaining()).toBe(2);
  });

  it('lets the star reply for free at zero', async () => {
    await Promise.all([createQuestion(), createQuestion(), createQuestion()]);

    await sendReply().expect(200);

    expect(await getRemaining()).toBe(0);
  });

  it('charges nothing for a question that the text check refuses', async () => {
    await sendQuestion({ text: ABUSIVE_TEXT }).expect(422);

    expect(await getRemaining()).toBe(3);
  });

  it('adds another bundle to the same thread', async () => {
    await createQuestion();

    expect((await buyBundle(fan)).threadId).toBe(threadId);
    expect(await getRemaining()).toBe(5);
  });

  it('returns a declined question once', async () => {
    const id = await createQuestion();

    await Promise.all([declineQuestion(id).expect(204), declineQuestion(id).expect(204)]);
    await server.advanceTime(8 * DAY_MS);

    expect(await getRemaining()).toBe(3);
    expect(await listNotificationTypes(fan)).toEqual(['qa.declined']);
  });

  it('returns a question after 7 days without an answer', async () => {
    await createQuestion();

    await server.advanceTime(7 * DAY_MS - MINUTE_MS);
    expect(await getRemaining()).toBe(2);

    await server.advanceTime(MINUTE_MS);
    expect(await getRemaining()).toBe(3);
  });

  it('keeps an answered question spent', async () => {
    const id = await createQuestion();
    await sendReply();

    await declineQuestion(id).expect(409);
    await server.advanceTime(8 * DAY_MS);

    expect(await getRemaining()).toBe(2);
  });

  it('keeps a question that staff remove spent', async () => {
    await setVisibility(await createQuestion(), 'removed');

    await server.advanceTime(8 * DAY_MS);

    expect(await getRemaining()).toBe(2);
  });
});

describe('a thread', () => {
  it('sends the question and the counter to the star live', async () => {
    const socket = await connectSocket(server, star);
    await socket.joinChannel(`qa:${threadId}`);

    const id = await createQuestion();

    expect((await socket.waitForEvent('message')).qaMessage).toMatchObject({ id, bundleTotal: 3 });
    expect(await socket.waitForEvent('counter')).toMatchObject({ remaining: 2, total: 3 });
  });

  it('answers the oldest waiting question unless the reply names one', async () => {
    const ids = [await createQuestion(), await createQuestion(), await createQuestion()];

    expect((await sendReply({ questionId: ids[1] })).body.questionId).toBe(ids[1]);
    expect((await sendReply()).body.questionId).toBe(ids[0]);
    expect((await sendReply()).body.questionId).toBe(ids[2]);
  });

  it('refuses a reply before any question', async () => {
    await sendReply().expect(409);
  });

  it('shows a held question to the star only after its release', async () => {
    const id = await createQuestion({ text: ABUSIVE_TEXT, sendAnyway: true });
    expect(await listMessages(star)).toEqual([]);
    expect(await listNotificationTypes(star)).toEqual([]);

    await setVisibility(id, 'visible');

    expect(await listMessages(star)).toMatchObject([{ id }]);
  });

  it('does not count a held reply as an answer', async () => {
    await createQuestion();

    await sendReply({ text: ABUSIVE_TEXT, sendAnyway: true }).expect(200);

    expect(await listMessages(fan)).toMatchObject([{ questionStatus: 'waiting' }]);
    expect(await listEarnings(server, purchaseId)).toEqual([]);
  });

  it('hides a message from the participant who reports it', async () => {
    const report = { targetType: 'qa_message', category: 'harassment', note: '' };

    await star.api
      .post('/reports')
      .send({ ...report, targetId: await createQuestion() })
      .expect(204);

    expect(await listMessages(star)).toEqual([]);
  });

  it('is closed to a third user', async () => {
    const id = await createQuestion();
    const stranger = await createStar(server);
    const socket = await connectSocket(server, stranger);

    await stranger.api.get(`/qa-threads/${threadId}/messages`).expect(404);
    await sendQuestion({}, randomUUID(), stranger).expect(404);
    await sendReply({}, stranger).expect(404);
    await declineQuestion(id, stranger).expect(404);
    await stranger.api.delete(`/studio/qa-offers/${offerId}`).expect(404);
    expect((await socket.joinChannel(`qa:${threadId}`)).type).toBe('channel_denied');
  });

  it('is closed to both sides after a block', async () => {
    await createQuestion();

    await server.db.insert(blocks).values({ blockerId: star.id, blockedId: fan.id });

    await sendQuestion().expect(404);
    expect((await star.api.get('/studio/qa-threads?state=all')).body.items).toEqual([]);
  });
});

describe('the payment for a bundle', () => {
  it('goes to the star with the first reply, and is then not refunded', async () => {
    await createQuestion();
    await sendReply();
    await sendReply();

    await server.advanceTime(15 * DAY_MS);

    expect(await listEarnings(server, purchaseId)).toHaveLength(1);
    expect(await listRefunds(server, purchaseId)).toEqual([]);
  });

  it('is refunded when no reply arrives within 14 days of the first question', async () => {
    await server.advanceTime(5 * DAY_MS);
    await createQuestion();
    await server.advanceTime(14 * DAY_MS - MINUTE_MS);
    await createQuestion();
    expect(await listRefunds(server, purchaseId)).toEqual([]);

    await server.advanceTime(8 * DAY_MS);

    expect(await listRefunds(server, purchaseId)).toMatchObject([{ reason: 'not_delivered' }]);
    expect(await getRemaining()).toBe(0);
  });

  it('cannot be claimed by a reply after the deadline, before the refund job has run', async () => {
    await createQuestion();

    vi.setSystemTime(Date.now() + 14 * DAY_MS + MINUTE_MS);

    await sendReply().expect(409);
  });

  it('takes the questions with it when checkout cancels the purchase', async () => {
    await createQuestion();

    await cancelPurchases(server.context, { sellerId: star.id }, 'cancelled_by_staff');
    await server.advanceTime(15 * DAY_MS);

    expect(await getRemaining()).toBe(0);
    expect(await listRefunds(server, purchaseId)).toHaveLength(1);
  });
});

describe("the star's tools", () => {
  it('lists waiting threads with the oldest question first', async () => {
    const otherFan = await createFan(server);
    const other = await buyBundle(otherFan);
    await sendQuestion({ text: 'First question' }, randomUUID(), otherFan, other.threadId);
    await createQuestion();
    await sendQuestion({ text: 'Third question' }, randomUUID(), otherFan, other.threadId);

    const response = await star.api.get('/studio/qa-threads?state=waiting').expect(200);

    expect(response.body.items).toMatchObject([
      { id: other.threadId, waitingCount: 2, text: 'First question' },
      { id: threadId, waitingCount: 1 },
    ]);
    expect((await star.api.get('/studio/qa-summary')).body.waitingCount).toBe(3);
  });

  it('keeps an answered thread only in the list of all threads', async () => {
    await createQuestion();
    await sendReply();

    expect((await star.api.get('/studio/qa-threads?state=waiting')).body.items).toEqual([]);
    expect((await star.api.get('/studio/qa-threads?state=all')).body.items).toMatchObject([
      { text: 'Lemon ravioli.', waitingCount: 0 },
    ]);
  });

  it('refuses a second offer of the same size', async () => {
    expect((await putOffer(3)).body.code).toBe('qa_offer_exists');
  });

  it('stops selling a withdrawn offer and keeps the bundles already bought', async () => {
    await star.api.delete(`/studio/qa-offers/${offerId}`).expect(204);

    await requestIntent(fan, 'qa', offerId).expect(409);
    expect(await getRemaining()).toBe(3);
  });
});
