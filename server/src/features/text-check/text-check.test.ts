import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { canSeeActivity } from '../../../test/moderation.js';
import { startTestNode, startTestServer } from '../../../test/server.js';
import { createApiClient, createFan, createStaff, createStar } from '../../../test/users.js';

const server = await startTestServer();
const star = await createStar(server);
const fan = await createFan(server);
const staff = await createStaff(server);

function sendPost(text: string, sendAnyway?: boolean) {
  return star.api.put(`/activities/${randomUUID()}`).send({ text, mediaIds: [], sendAnyway });
}

const saveTerm = (kind: string, text: string) => staff.api.put('/staff/terms').send({ kind, text });

describe('a checked field', () => {
  it('is refused with the rule and the matched span, even with sendAnyway', async () => {
    const response = await sendPost('Just kill yourself', true).expect(422);
    expect(response.body.code).toBe('text_blocked');
    expect(response.body.details).toEqual({
      field: 'text',
      text: 'Just kill yourself',
      rule: 'self_harm_incitement',
      spans: [{ start: 5, end: 18 }],
      canSendAnyway: false,
    });
  });

  it('draws a warning that can be overridden', async () => {
    expect((await sendPost('you are a fucking idiot').expect(422)).body).toMatchObject({
      code: 'text_warning',
      details: { rule: 'insult', canSendAnyway: true },
    });
  });

  it('is visible only to its author after a warning is overridden', async () => {
    const { body: activity } = await sendPost('you are a fucking idiot', true);
    expect(activity.visibility).toBe('held');
    expect(await canSeeActivity(star, activity.id)).toBe(true);
    expect(await canSeeActivity(fan, activity.id)).toBe(false);
  });

  it('is checked when its schema is refined further', async () => {
    const response = await fan.api.put('/me/profile').send({ displayName: 'Fuck you' }).expect(422);
    expect(response.body.details).toMatchObject({ field: 'displayName', canSendAnyway: false });
  });

  it('offers support to an author who writes of self-harm', async () => {
    expect((await sendPost('I want to end my life')).body.details).toMatchObject({
      rule: 'self_harm',
      canSendAnyway: true,
    });
  });

  it('publishes that author’s text without holding it', async () => {
    expect((await sendPost('I want to end my life', true)).body.visibility).toBe('visible');
  });
});

describe('staff terms', () => {
  it('block a term at once, in any spelling', async () => {
    await sendPost('Lovely grapefruit').expect(200);
    await saveTerm('blocked', 'Grapefruit').expect(204);
    expect((await sendPost('Lovely/GR4PEFRUIT')).body.details.rule).toBe('blocked_term');
  });

  it('reach another node', async () => {
    const node = await startTestNode(server.context.config.DATABASE_URL);
    const checkOnNode = async () =>
      (
        await createApiClient(node, staff.token)
          .post('/staff/text-checks')
          .send({ text: 'kumquat' })
      ).body.result;
    expect(await checkOnNode()).toBe('allow');
    await saveTerm('blocked', 'kumquat');
    await expect.poll(checkOnNode).toBe('block');
    await node.stop();
  });

  it('allow a phrase that a built-in rule matches', async () => {
    await sendPost('Tonight we play Coon Rapids').expect(422);
    await saveTerm('allowed', 'Coon Rapids');
    await sendPost('Tonight we play Coon Rapids').expect(200);
  });

  it('stop applying when deleted', async () => {
    await saveTerm('blocked', 'papaya');
    const { body: page } = await staff.api.get('/staff/terms?kind=blocked');
    await staff.api.delete(`/staff/terms/${page.items[0].id}`).expect(204);
    await sendPost('Fresh papaya').expect(200);
  });

  it('move to the other list when saved again', async () => {
    await saveTerm('blocked', 'lychee');
    await saveTerm('allowed', 'Lychee');
    await sendPost('Fresh lychee').expect(200);
  });

  it('are matched as text, not as a pattern', async () => {
    await saveTerm('blocked', '(mango|the).*').expect(204);
    await sendPost('See the new video').expect(200);
  });

  it('need letters or digits', async () => {
    expect((await saveTerm('blocked', '?!')).body.code).toBe('term_too_short');
  });
});
