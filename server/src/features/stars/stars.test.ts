import { describe, expect, it } from 'vitest';
import { createMedia } from '../../../test/media.js';
import { startTestServer } from '../../../test/server.js';
import {
  createApplicant,
  createFan,
  createStaff,
  createStar,
  type TestUser,
} from '../../../test/users.js';
import { auditEntries } from '../../db/schema/audit.js';

const server = await startTestServer();
const fan = await createFan(server);
const staff = await createStaff(server);
await createStar(server, { displayName: 'Julián Reyes', star: { field: 'acting' } });
await createStar(server, { displayName: 'Lena Marlowe', star: { followerCount: 10 } });
await createStar(server, { displayName: 'Lina Østby', star: { followerCount: 99 } });

async function listNames(query: object): Promise<string[]> {
  const response = await fan.api.get('/stars').query(query).expect(200);
  return response.body.items.map((star: { displayName: string }) => star.displayName);
}

async function submitApplication(user: TestUser) {
  const proofMediaIds = [await createMedia(server, user.id, 'proof', { status: 'pending_review' })];
  return user.api
    .put('/me/star-application')
    .send({ field: 'music', occupation: 'Cellist', bio: 'Twenty years on stage.', proofMediaIds });
}

const decideApplication = (user: TestUser, decision: object) =>
  staff.api.post(`/staff/star-applications/${user.id}/decision`).send(decision);

describe('star search', () => {
  it.each([
    ['JULIAN', 'Julián Reyes'],
    ['  reyes  julián ', 'Julián Reyes'],
    ['ostby', 'Lina Østby'],
    ['marlow', 'Lena Marlowe'],
    ['malrowe', 'Lena Marlowe'],
    ['marrlowe', 'Lena Marlowe'],
    ['lena marlwe', 'Lena Marlowe'],
  ])('finds %j', async (search, expectedName) => {
    expect(await listNames({ search })).toEqual([expectedName]);
  });

  it('lists an exact match before a more popular match with a typo', async () => {
    expect(await listNames({ search: 'lena' })).toEqual(['Lena Marlowe', 'Lina Østby']);
  });

  it.each(['%', '.*', '(', '\\'])('treats %j as text', async (search) => {
    expect(await listNames({ search })).toEqual([]);
  });

  it('filters by field', async () => {
    expect(await listNames({ field: 'acting' })).toEqual(['Julián Reyes']);
  });

  it('omits a star whose profile the viewer has reported', async () => {
    const star = await createStar(server, { displayName: 'Quentin Ash' });

    await fan.api
      .post('/reports')
      .send({ targetType: 'profile', targetId: star.id, category: 'scam' })
      .expect(204);

    expect(await listNames({ search: 'Quentin' })).toEqual([]);
  });

  it('omits an applicant', async () => {
    await createApplicant(server, { displayName: 'Noor Bellamy' });

    expect(await listNames({ search: 'Noor' })).toEqual([]);
  });
});

describe('star profile', () => {
  it('contains no contact detail', async () => {
    const star = await createStar(server);

    expect((await fan.api.get(`/stars/${star.id}`).expect(200)).text).not.toContain(star.email);
  });

  it('counts concurrent follows of one fan once', async () => {
    const star = await createStar(server);

    await Promise.all([1, 2, 3].map(() => fan.api.put(`/stars/${star.id}/follow`)));

    expect((await fan.api.get(`/stars/${star.id}`)).body).toMatchObject({
      followerCount: 1,
      isFollowing: true,
    });
  });

  it('ignores an unfollow by someone who does not follow', async () => {
    const star = await createStar(server, { star: { followerCount: 5 } });

    await fan.api.delete(`/stars/${star.id}/follow`);

    expect((await fan.api.get(`/stars/${star.id}`)).body.followerCount).toBe(5);
  });
});

describe('star application', () => {
  it('is refused under the age of 18', async () => {
    const minor = await createFan(server, { birthDate: `${new Date().getFullYear() - 15}-01-01` });

    expect((await submitApplication(minor)).body.code).toBe('adults_only');
  });

  it('makes the applicant a star when staff approve it', async () => {
    const applicant = await createFan(server);
    await submitApplication(applicant);

    await decideApplication(applicant, { decision: 'approve' });

    expect((await applicant.api.get('/me')).body.role).toBe('star');
  });

  it('shows the reason of a rejection', async () => {
    const applicant = await createApplicant(server);

    await decideApplication(applicant, { decision: 'reject', reason: 'The photo is blurry.' });

    expect((await applicant.api.get('/me/star-application')).body.rejectionReason).toBe(
      'The photo is blurry.',
    );
  });

  it('can be sent again after a rejection', async () => {
    const applicant = await createApplicant(server, { star: { status: 'rejected' } });

    expect((await submitApplication(applicant)).body.status).toBe('pending');
  });

  it('is decided only once', async () => {
    const applicant = await createApplicant(server);
    await decideApplication(applicant, { decision: 'approve' });

    expect(
      (await decideApplication(applicant, { decision: 'reject', reason: 'Too late.' })).status,
    ).toBe(409);
  });

  it('leaves an audit entry that cannot be deleted', async () => {
    await decideApplication(await createApplicant(server), { decision: 'approve' });

    await expect(server.db.delete(auditEntries)).rejects.toMatchObject({
      cause: { message: expect.stringContaining('append-only') },
    });
  });
});
