import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBookedSlot } from '../../../dev/call-factories.js';
import {
  canSeeActivity,
  closeCase,
  createReportedActivity,
  getLatestDecision,
  getRestrictions,
  REMOVAL,
  sanctionUser,
} from '../../../test/moderation.js';
import { createActivity, createPaidPost } from '../../../test/posts.js';
import { requestIntent } from '../../../test/purchases.js';
import { startTestServer } from '../../../test/server.js';
import { connectSocket } from '../../../test/socket.js';
import { createFan, createStaff, createStar, type TestUser } from '../../../test/users.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time.js';
import { isIdentifierBanned } from '../cases/banned-identifiers.js';

const server = await startTestServer();
const staff = await createStaff(server);

const SUSPENSION = { kind: 'suspension', durationHours: 24 } as const;
const publishActivity = (star: TestUser) =>
  star.api.put(`/activities/${randomUUID()}`).send({ text: 'Good morning', mediaIds: [] });
const getSuggestion = async (userId: string) =>
  (await staff.api.get(`/staff/users/${userId}/moderation-history`).expect(200)).body
    .suggestedSanction;

describe('the suggested sanction', () => {
  it('rises with each violation', async () => {
    const fan = await createFan(server);
    const kinds: string[] = [];
    for (let index = 0; index < 4; index++) {
      const suggestion = await getSuggestion(fan.id);
      kinds.push(suggestion.kind);
      await sanctionUser(staff, fan.id, suggestion);
    }
    expect(kinds).toEqual(['warning', 'mute', 'suspension', 'ban']);
  });

  it('ignores a violation after 90 days', async () => {
    const fan = await createFan(server);
    await sanctionUser(staff, fan.id, { kind: 'warning' });
    await server.advanceTime(89 * DAY_MS);
    expect((await getSuggestion(fan.id)).kind).toBe('mute');
    await server.advanceTime(DAY_MS + 1);
    const laterStaff = await createStaff(server);
    expect(
      (await laterStaff.api.get(`/staff/users/${fan.id}/moderation-history`)).body.suggestedSanction
        .kind,
    ).toBe('warning');
  });
});

describe('issuing a sanction', () => {
  it('acts once when the request is repeated', async () => {
    const fan = await createFan(server);
    const body = { id: randomUUID(), rule: 'scam', sanction: { kind: 'warning' } };
    await Promise.all(
      [1, 2].map(() => staff.api.post(`/staff/users/${fan.id}/sanctions`).send(body).expect(204)),
    );
    expect((await getRestrictions(fan)).violationCount).toBe(1);
  });

  it('needs a duration for a mute', async () => {
    const fan = await createFan(server);
    await staff.api
      .post(`/staff/users/${fan.id}/sanctions`)
      .send({ id: randomUUID(), rule: 'scam', sanction: { kind: 'mute' } })
      .expect(400);
  });

  it('is refused for a staff account', async () => {
    const response = await staff.api
      .post(`/staff/users/${staff.id}/sanctions`)
      .send({ id: randomUUID(), rule: 'scam', sanction: { kind: 'ban' } });
    expect(response.body.code).toBe('cannot_sanction_staff');
  });

  it('reaches an open socket', async () => {
    const fan = await createFan(server);
    const socket = await connectSocket(server, fan);
    await sanctionUser(staff, fan.id, SUSPENSION);
    expect(await socket.waitForEvent('account_changed')).toMatchObject({
      channel: `user:${fan.id}`,
    });
  });
});

describe('a mute', () => {
  it('refuses text until it ends', async () => {
    const star = await createStar(server);
    await sanctionUser(staff, star.id, { kind: 'mute', durationHours: 1 });
    expect((await publishActivity(star)).body.code).toBe('account_muted');
    await server.advanceTime(HOUR_MS + 1);
    await publishActivity(star).expect(200);
  });
});

describe('a suspension', () => {
  it('closes the app except for orders and decisions', async () => {
    const fan = await createFan(server);
    await sanctionUser(staff, fan.id, SUSPENSION);
    expect((await fan.api.get('/feed')).body.code).toBe('account_suspended');
    await fan.api.get('/purchases').expect(200);
    expect(await getLatestDecision(fan)).toMatchObject({ sanction: 'suspension', canAppeal: true });
  });

  it('ends by itself', async () => {
    const fan = await createFan(server);
    await sanctionUser(staff, fan.id, SUSPENSION);
    await server.advanceTime(DAY_MS + 1);
    await fan.api.get('/feed').expect(200);
  });

  it('does not end a later ban when it expires', async () => {
    const fan = await createFan(server);
    await sanctionUser(staff, fan.id, SUSPENSION);
    await sanctionUser(staff, fan.id, { kind: 'ban' });
    await server.advanceTime(DAY_MS + 1);
    expect((await fan.api.get('/me')).body.accountStatus).toBe('banned');
  });

  it('stops a star’s sales and refunds open bookings', async () => {
    const [star, fan] = await Promise.all([createStar(server), createFan(server)]);
    await createBookedSlot(server.context, {
      starId: star.id,
      fanId: fan.id,
      startAt: addMilliseconds(new Date(), 2 * HOUR_MS),
    });
    const postId = await createPaidPost(server, star.id);

    await sanctionUser(staff, star.id, SUSPENSION);

    expect((await fan.api.get('/purchases')).body.items).toMatchObject([{ status: 'refunded' }]);
    expect((await requestIntent(fan, 'post', postId)).body.code).toBe('item_unavailable');
  });
});

describe('a ban', () => {
  it('hides the user’s content and bars their identifier', async () => {
    const star = await createStar(server);
    const activityId = await createActivity(server, star.id);
    await sanctionUser(staff, star.id, { kind: 'ban' });
    expect(await canSeeActivity(await createFan(server), activityId)).toBe(false);
    expect(await isIdentifierBanned(server.context, star.email)).toBe(true);
  });
});

describe('lifting a sanction', () => {
  it('restores the account and its identifier', async () => {
    const fan = await createFan(server);
    const decisionId = await sanctionUser(staff, fan.id, { kind: 'ban' });
    await staff.api.delete(`/staff/decisions/${decisionId}/sanction`).expect(204);
    await fan.api.get('/feed').expect(200);
    expect(await isIdentifierBanned(server.context, fan.email)).toBe(false);
  });

  it('leaves removed content removed', async () => {
    const { star, activityId, caseId } = await createReportedActivity(server);
    await closeCase(server, staff, caseId, REMOVAL);
    await staff.api
      .delete(`/staff/decisions/${(await getLatestDecision(star)).id}/sanction`)
      .expect(204);
    expect((await getRestrictions(star)).violationCount).toBe(0);
    expect(await canSeeActivity(await createFan(server), activityId)).toBe(false);
  });
});
