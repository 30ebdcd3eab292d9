import { and, eq, ne, or } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { greetingOrders, greetingSettings } from '../../db/schema/greetings.js';
import { getSellingStar } from '../users/selling-star.js';
import { settingsSchema, type GreetingSettings } from './schemas.js';

const DEFAULT_SETTINGS: GreetingSettings = {
  isEnabled: false,
  priceCents: 3999,
  maxOpenOrders: null,
};

export async function getSettings(context: AppContext, starId: string): Promise<GreetingSettings> {
  const [settings] = await context.db
    .select()
    .from(greetingSettings)
    .where(eq(greetingSettings.starId, starId));
  return settings ? settingsSchema.parse(settings) : DEFAULT_SETTINGS;
}

export async function saveSettings(
  context: AppContext,
  starId: string,
  settings: GreetingSettings,
): Promise<GreetingSettings> {
  await context.db
    .insert(greetingSettings)
    .values({ starId, ...settings })
    .onConflictDoUpdate({ target: greetingSettings.starId, set: settings });
  return settings;
}

/** Counts paid orders and reservations, except those of `ignoredFanId`. */
export async function isQueueFull(
  context: AppContext,
  starId: string,
  ignoredFanId?: string,
): Promise<boolean> {
  const { maxOpenOrders } = await getSettings(context, starId);
  if (maxOpenOrders === null) return false;
  const isReserved = and(
    eq(greetingOrders.isReserved, true),
    ignoredFanId === undefined ? undefined : ne(greetingOrders.fanId, ignoredFanId),
  );
  const openCount = await context.db.$count(
    greetingOrders,
    and(eq(greetingOrders.starId, starId), or(eq(greetingOrders.status, 'paid'), isReserved)),
  );
  return openCount >= maxOpenOrders;
}

export async function getOffer(context: AppContext, viewerId: string, starId: string) {
  const star = await getSellingStar(context, viewerId, starId);
  const { isEnabled, priceCents } = await getSettings(context, starId);
  return {
    star,
    priceCents: isEnabled ? priceCents : null,
    isFull: await isQueueFull(context, starId, viewerId),
  };
}
