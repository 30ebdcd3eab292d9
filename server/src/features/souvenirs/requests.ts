import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { souvenirs } from '../../db/schema/souvenirs.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { copyAddress } from '../addresses/service.js';
import { assertAdult, type SessionUser } from '../users/session-user.js';
import type { SouvenirInput } from './schemas.js';
import { getCourierFeeCents, getSigningFeeCents } from './terms.js';
import { attachSouvenirMedia } from './transitions.js';

/** Saves the request that checkout then sells. It can be edited until it is paid. */
export function saveSouvenir(
  context: AppContext,
  fan: Pick<SessionUser, 'id' | 'birthDate'>,
  id: string,
  { starId, addressId, ...input }: SouvenirInput,
): Promise<void> {
  assertAdult(fan);
  if (starId === fan.id) throw new AppError(403, 'own_item', `starId ${starId} is the requester`);
  return runTransaction(context, async (context) => {
    const values = {
      ...input,
      address: await copyAddress(context, fan.id, addressId),
      signingFeeCents: await getSigningFeeCents(context, fan.id, starId),
    };
    const [saved] = await context.db
      .insert(souvenirs)
      .values({
        ...values,
        id,
        starId,
        fanId: fan.id,
        courierFeeCents: getCourierFeeCents(context),
        visibility: 'visible',
      })
      .onConflictDoUpdate({
        target: souvenirs.id,
        set: values,
        setWhere: and(
          eq(souvenirs.fanId, fan.id),
          eq(souvenirs.starId, starId),
          eq(souvenirs.status, 'unpaid'),
        ),
      })
      .returning({ id: souvenirs.id });
    requireFound(saved, `Unpaid souvenir ${id}`);
    await attachSouvenirMedia(context, fan.id, id, input.mediaIds);
  });
}

/** The star tells staff that the item is ready to collect. Staff change the status. */
export async function reportSigning(context: AppContext, starId: string, id: string) {
  const [souvenir] = await context.db
    .update(souvenirs)
    .set({ signingReportedAt: sql`coalesce(${souvenirs.signingReportedAt}, ${new Date()})` })
    .where(and(eq(souvenirs.id, id), eq(souvenirs.starId, starId), eq(souvenirs.status, 'at_star')))
    .returning({ id: souvenirs.id });
  requireFound(souvenir, `Souvenir ${id} at star ${starId}`);
}
