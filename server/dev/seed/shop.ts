import { eq } from 'drizzle-orm';
import { notifications } from '../../src/db/schema/notifications.js';
import { createAddress } from '../shop-factories.js';
import { seedAuctions } from './shop/auctions.js';
import { seedMarketplace } from './shop/marketplace.js';
import { seedSouvenirs } from './shop/souvenirs.js';
import type { SeedStep } from './types.js';

export const seedShop: SeedStep = async (context, people) => {
  const { niamh, tomas, kofi, ruth } = people.fans;
  await createAddress(context, niamh, { line: '200 West Lake Street, Floor 9', postcode: '60606' });
  const addressIds = {
    niamh: await createAddress(context, niamh),
    tomas: await createAddress(context, tomas, {
      recipient: 'Tomas Berg',
      line: '77 Juniper Avenue',
      city: 'Minneapolis',
      region: 'MN',
      postcode: '55408',
      phone: '+16125550117',
    }),
    kofi: await createAddress(context, kofi, {
      recipient: 'Kofi Mensah',
      line: '12 Orchard Row',
      city: 'Atlanta',
      region: 'GA',
      postcode: '30307',
      phone: '+14045550163',
    }),
    ruth: await createAddress(context, ruth, {
      recipient: 'Ruth Adler',
      line: '9 Harbor Lane, Apt 4',
      city: 'Portland',
      region: 'ME',
      postcode: '04101',
      phone: '+12075550129',
    }),
  };
  await seedMarketplace(context, people, addressIds);
  await seedSouvenirs(context, people, addressIds);
  // These steps are backdated, so their notifications would arrive days late.
  await context.db.delete(notifications).where(eq(notifications.category, 'shop'));
  await seedAuctions(context, people);
};
