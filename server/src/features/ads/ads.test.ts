import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMedia } from '../../../test/media.js';
import { startTestServer } from '../../../test/server.js';
import { createFan, createStaff, type TestUser } from '../../../test/users.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time.js';

const server = await startTestServer();
const staff = await createStaff(server);
const fan = await createFan(server);

async function saveAd(overrides: object = {}) {
  return staff.api.put(`/staff/ads/${randomUUID()}`).send({
    advertiser: 'Groove Cellar',
    text: 'Records worth the shelf space.',
    linkUrl: 'https://groove.example/sale',
    mediaId: await createMedia(server, staff.id, 'ad'),
    startAt: new Date(),
    endAt: addMilliseconds(new Date(), DAY_MS),
    ...overrides,
  });
}

async function listAdIds(viewer: TestUser): Promise<string[]> {
  const response = await viewer.api.get('/ads').expect(200);
  return response.body.items.map(({ id }: { id: string }) => id);
}

describe('ads', () => {
  it('lists an ad only between its dates', async () => {
    const { id } = (await saveAd({ startAt: addMilliseconds(new Date(), HOUR_MS) })).body;
    expect(await listAdIds(fan)).not.toContain(id);

    await server.advanceTime(HOUR_MS);
    expect(await listAdIds(fan)).toContain(id);

    await server.advanceTime(DAY_MS);
    expect(await listAdIds(fan)).not.toContain(id);
  });

  it.each([
    'http://groove.example',
    'javascript:alert(1)',
    'https://bank.example@groove.example',
    'https://localhost',
    'groove',
  ])('refuses the link %s', async (linkUrl) => {
    expect((await saveAd({ linkUrl })).status).toBe(400);
  });

  it('normalizes the case and spacing of a link', async () => {
    const response = await saveAd({ linkUrl: ' HTTPS://Groove.Example/Sale ' });

    expect(response.body.linkUrl).toBe('https://groove.example/Sale');
  });

  it('omits an ad whose image has not passed the automated check', async () => {
    const mediaId = await createMedia(server, staff.id, 'ad', { status: 'processing' });
    const { id } = (await saveAd({ mediaId })).body;

    expect(await listAdIds(staff)).not.toContain(id);
  });

  it('counts views and taps for staff', async () => {
    const { id } = (await saveAd()).body;
    for (const type of ['view', 'view', 'tap'])
      await fan.api.post(`/ads/${id}/events`).send({ type }).expect(204);

    const response = await staff.api.get(`/staff/ads/${id}`);
    expect(response.body).toMatchObject({ viewCount: 2, tapCount: 1 });
  });

  it('hides a reported ad from its reporter only', async () => {
    const { id } = (await saveAd()).body;
    const reporter = await createFan(server);
    await reporter.api
      .post('/reports')
      .send({ targetType: 'ad', targetId: id, category: 'scam', note: '' });

    expect(await listAdIds(reporter)).not.toContain(id);
    expect(await listAdIds(fan)).toContain(id);
  });

  it('stops listing a deleted ad', async () => {
    const { id } = (await saveAd()).body;
    await staff.api.delete(`/staff/ads/${id}`).expect(204);

    expect(await listAdIds(fan)).not.toContain(id);
  });
});
