import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAddress, SAMPLE_ADDRESS } from '../../../dev/shop-factories.js';
import { startTestServer } from '../../../test/server.js';
import { fetchBody } from '../../../test/shop.js';
import { createFan, type TestUser } from '../../../test/users.js';

const server = await startTestServer();

const sendAddress = (user: TestUser, overrides = {}, id: string = randomUUID()) =>
  user.api.put(`/addresses/${id}`).send({ ...SAMPLE_ADDRESS, ...overrides });

describe('address book', () => {
  it.each(['(312) 555-0142', '312.555.0142', ' +1 312 555 0142 ', '\u202a3125550142\u202c'])(
    'reads the phone number %j as a number of the country',
    async (phone) => {
      const response = await sendAddress(await createFan(server), { phone }).expect(200);

      expect(response.body.address.phone).toBe('+13125550142');
    },
  );

  it('names the field of an impossible phone number', async () => {
    const response = await sendAddress(await createFan(server), { phone: '555' }).expect(400);

    expect(response.body).toMatchObject({ code: 'invalid_phone', details: { fields: ['phone'] } });
  });

  it('refuses an unknown country', async () => {
    const response = await sendAddress(await createFan(server), { country: 'ZZ' }).expect(400);

    expect(response.body.details.fields).toEqual(['country']);
  });

  it("neither overwrites nor deletes another user's address", async () => {
    const [owner, stranger] = [await createFan(server), await createFan(server)];
    const addressId = await createAddress(server.context, owner.id);

    await sendAddress(stranger, { city: 'Boston' }, addressId).expect(404);
    await stranger.api.delete(`/addresses/${addressId}`);

    expect(await fetchBody(stranger, '/addresses')).toEqual([]);
    expect(await fetchBody(owner, '/addresses')).toEqual([
      { id: addressId, address: SAMPLE_ADDRESS },
    ]);
  });

  it('refuses a twenty-first address', async () => {
    const fan = await createFan(server);
    for (let index = 0; index < 20; index++) await createAddress(server.context, fan.id);

    expect((await sendAddress(fan).expect(400)).body.code).toBe('address_limit');
  });

  it('names the countries in the requested language', async () => {
    const countries = await fetchBody(await createFan(server), '/countries?language=es');

    expect(countries).toContainEqual({ code: 'DE', name: 'Alemania' });
  });
});
