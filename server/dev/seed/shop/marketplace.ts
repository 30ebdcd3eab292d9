import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../../src/context.js';
import { purchases } from '../../../src/db/schema/ledger.js';
import { shipments } from '../../../src/db/schema/shipments.js';
import { saveOrder } from '../../../src/features/marketplace/orders.js';
import { deliverShipment, shipShipment } from '../../../src/features/shipments/lifecycle.js';
import { createPurchase } from '../../factories.js';
import { createMarketItem } from '../../shop-factories.js';
import type { People } from '../people.js';
import { createPhotos, getPastTime, type AddressIds } from './listings.js';

interface DemoOrder {
  fan: keyof AddressIds;
  ageDays: number;
  status: 'paid' | 'shipped' | 'delivered';
}

interface DemoItem {
  star: keyof People['stars'];
  title: string;
  description: string;
  artworks: string[];
  priceCents: number;
  stock: number;
  orders?: DemoOrder[];
}

const ITEMS: DemoItem[] = [
  {
    star: 'lena',
    title: 'Paper Moons vinyl',
    description:
      'The first pressing on 180-gram vinyl, with the lyric booklet. I signed each sleeve in gold at my kitchen table, so no two are quite the same.',
    artworks: ['product-vinyl', 'scene-recording-studio', 'scene-concert'],
    priceCents: 6500,
    stock: 7,
    orders: [
      { fan: 'niamh', ageDays: 3, status: 'shipped' },
      { fan: 'kofi', ageDays: 1, status: 'paid' },
      { fan: 'ruth', ageDays: 12, status: 'delivered' },
    ],
  },
  {
    star: 'nina',
    title: 'Home jersey',
    description: 'This season’s number 7, size M, signed under the number.',
    artworks: ['product-jersey', 'scene-football-pitch'],
    priceCents: 14_000,
    stock: 25,
    orders: [{ fan: 'niamh', ageDays: 27, status: 'delivered' }],
  },
  {
    star: 'paolo',
    title: 'The Sunday Table',
    description:
      'Ninety family recipes in hardback, signed on the cover. Flour stains not included.',
    artworks: ['product-cookbook', 'scene-plated-dish', 'scene-kitchen'],
    priceCents: 4200,
    stock: 60,
    orders: [{ fan: 'tomas', ageDays: 2, status: 'paid' }],
  },
  {
    star: 'amara',
    title: 'Final-day slate',
    description:
      'A replica of the slate from our last shot of “The Last Lighthouse”, signed in gold.',
    artworks: ['product-clapperboard', 'scene-film-set'],
    priceCents: 18_000,
    stock: 1,
  },
  {
    star: 'dev',
    title: 'Willow bat',
    description: 'Full size, the same grade that I take to the crease, signed on the blade.',
    artworks: ['product-cricket-bat', 'scene-cricket-stadium'],
    priceCents: 26_000,
    stock: 12,
  },
  {
    star: 'lena',
    title: 'Tour jacket',
    description: 'The crew jacket from the Paper Moons tour, size L, signed inside the collar.',
    artworks: ['product-jacket', 'scene-backstage'],
    priceCents: 22_000,
    stock: 0,
  },
];

async function seedOrder(
  context: AppContext,
  people: People,
  addressId: string,
  itemId: string,
  { fan, ageDays, status }: DemoOrder,
) {
  const orderId = randomUUID();
  await saveOrder(context, people.fans[fan], orderId, {
    addressId,
    lines: [{ itemId, quantity: 1 }],
  });
  const purchaseId = await createPurchase(context, people.fans[fan], 'market', orderId);
  const tracking = { carrier: 'UPS', trackingNumber: `1Z84E20X03${71_942_800 + ageDays}` };
  if (status !== 'paid') await shipShipment(context, people.staff.jo, orderId, tracking);
  if (status === 'delivered') await deliverShipment(context, people.staff.jo, orderId);

  const paidAt = getPastTime(ageDays);
  const deliveredAt = status === 'delivered' ? getPastTime(ageDays - 4) : null;
  const shippedAt = status === 'paid' ? null : getPastTime(ageDays - 1);
  const times = { createdAt: paidAt, paidAt, deliveredAt };
  await context.db.update(purchases).set(times).where(eq(purchases.id, purchaseId));
  await context.db
    .update(shipments)
    .set({ ...times, shippedAt })
    .where(eq(shipments.id, orderId));
}

export async function seedMarketplace(context: AppContext, people: People, addressIds: AddressIds) {
  for (const [index, { star, artworks, orders = [], ...item }] of ITEMS.entries()) {
    const starId = people.stars[star];
    const itemId = await createMarketItem(context, starId, {
      ...item,
      ...(await createPhotos(context, 'market_item', starId, artworks)),
      createdAt: getPastTime(30 + index),
    });
    for (const order of orders) {
      await seedOrder(context, people, addressIds[order.fan], itemId, order);
    }
  }
}
