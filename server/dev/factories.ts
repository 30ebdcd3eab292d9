import { randomUUID } from 'node:crypto';
import type { AppContext } from '../src/context.js';
import { starProfiles } from '../src/db/schema/stars.js';
import { users } from '../src/db/schema/users.js';
import { runTransaction } from '../src/db/transaction.js';
import { completePayment } from '../src/features/checkout/complete-payment.js';
import { createIntent } from '../src/features/checkout/intents.js';
import type { ProductKind } from '../src/features/ledger/product-handler.js';
import { setUpStarJob } from '../src/features/users/jobs.js';
import { toSearchName } from '../src/features/users/search-name.js';
import { enqueueJob } from '../src/jobs/job.js';

export type UserKind = 'fan' | 'star' | 'applicant' | 'staff';
export type UserOverrides = Partial<typeof users.$inferInsert> & {
  star?: Partial<typeof starProfiles.$inferInsert>;
};

/** Inserts an onboarded adult. */
export async function createUser(
  context: AppContext,
  kind: UserKind,
  { star, ...overrides }: UserOverrides = {},
) {
  const id = randomUUID();
  const displayName = overrides.displayName ?? `Test ${kind}`;
  const email = overrides.email ?? `${kind}-${id}@footlight.test`;
  const role = kind === 'applicant' ? 'fan' : kind;
  await runTransaction(context, async (context) => {
    await context.db.insert(users).values({
      id,
      role,
      displayName,
      searchName: toSearchName(displayName),
      birthDate: '1994-05-17',
      termsAcceptedAt: new Date(),
      ...overrides,
      email,
    });
    if (kind !== 'star' && kind !== 'applicant') return;
    const status = kind === 'star' ? 'verified' : 'pending';
    await context.db.insert(starProfiles).values({
      userId: id,
      status,
      field: 'music',
      occupation: 'Singer',
      bio: 'New songs soon.',
      ...star,
    });
    if (kind === 'star') await enqueueJob(context, setUpStarJob, { starId: id });
  });
  return { id, email };
}

/** Buys an item through checkout, with a payment that counts as confirmed. Returns the purchase id. */
export async function createPurchase(
  context: AppContext,
  buyerId: string,
  productKind: ProductKind,
  itemId: string,
): Promise<string> {
  const intent = await createIntent(context, buyerId, { productKind, itemId });
  const provider = intent.paymentMethod === 'card' ? 'card' : 'google_play';
  const result = await completePayment(context, buyerId, intent.id, {
    provider,
    transactionId: `${provider}_${intent.id}`,
  });
  return result.purchaseId;
}
