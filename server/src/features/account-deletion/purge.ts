import { and, eq, inArray, lte, notInArray, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { media } from '../../db/schema/media.js';
import { notifications } from '../../db/schema/notifications.js';
import { shipments } from '../../db/schema/shipments.js';
import { souvenirs } from '../../db/schema/souvenirs.js';
import { users } from '../../db/schema/users.js';
import { runTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { revokeAuthSessions } from '../auth/sessions.js';
import { purgeModerationData } from '../cases/legal-hold.js';
import { FAN_DATA_SETS, isShipmentInTransit, isSouvenirInTransit } from './fan-data.js';
import { PURGE_DELAY_MS, purgeAccountJob } from './requests.js';
import { STAR_DATA_SETS } from './star-data.js';

const ERASED_USER = {
  displayName: '',
  searchName: '',
  email: null,
  phone: null,
  birthDate: null,
  avatarMediaId: null,
  pendingAvatarMediaId: null,
};

/** The user's uploads, and those of others that show the user or were made for them. */
async function purgeMedia(
  { db, adapters }: AppContext,
  userId: string,
  heldMediaIds: string[],
): Promise<void> {
  const relatedMediaIds = sql`(
    select photo_media_id from live_calls join call_slots on call_slots.id = slot_id where ${userId} in (star_id, booked_by)
    union all select media_id from souvenir_events join souvenirs on souvenirs.id = souvenir_id where fan_id = ${userId}
  )`;
  const isGreetingForUser = sql`${media.targetId} in (select id from greeting_orders where fan_id = ${userId})`;
  const rows = await db
    .update(media)
    .set({ status: 'rejected', isWithheld: true, blurhash: null, perceptualHashes: [] })
    .where(
      and(
        or(eq(media.ownerId, userId), inArray(media.id, relatedMediaIds), isGreetingForUser),
        notInArray(media.id, heldMediaIds),
      ),
    )
    .returning({ id: media.id });
  for (const { id } of rows) await adapters.mediaStorage.deleteDirectory(id);
}

/** Runs before the user's follows, likes and memberships are deleted. */
async function decrementCounters({ db }: AppContext, userId: string): Promise<void> {
  await db.execute(
    sql`update star_profiles set follower_count = follower_count - 1 where user_id in (select star_id from follows where fan_id = ${userId})`,
  );
  await db.execute(
    sql`update activities set like_count = like_count - 1 where id in (select activity_id from activity_likes where user_id = ${userId})`,
  );
  await db.execute(
    sql`update group_entries set like_count = like_count - 1 where id in (select entry_id from group_entry_likes where user_id = ${userId})`,
  );
  await db.execute(
    sql`update fan_groups set member_count = member_count - 1 where id in (select group_id from group_members where user_id = ${userId})`,
  );
}

/** Other people's notifications can quote the title of an erased record that they link to. */
async function deleteRelatedNotifications(
  { db }: AppContext,
  userId: string,
  erasedIds: string[],
): Promise<void> {
  const linkedId = sql`substring(${notifications.path} from '[0-9a-f-]{36}')`;
  await db
    .delete(notifications)
    .where(
      or(
        eq(notifications.actorId, userId),
        sql`${linkedId} = any(${sql.param([userId, ...erasedIds])})`,
      ),
    );
}

async function hasGoodsInTransit({ db }: AppContext, userId: string): Promise<boolean> {
  const shipmentCount = await db.$count(
    shipments,
    and(eq(shipments.buyerId, userId), isShipmentInTransit),
  );
  const souvenirCount = await db.$count(
    souvenirs,
    and(eq(souvenirs.fanId, userId), isSouvenirInTransit),
  );
  return shipmentCount + souvenirCount > 0;
}

/** The address of goods in transit is still needed, so the job repeats daily until they arrive. */
export async function purgeAccount(
  context: AppContext,
  { userId }: { userId: string },
): Promise<void> {
  await runTransaction(context, async (context) => {
    const isDue = lte(users.deletionRequestedAt, addMilliseconds(new Date(), -PURGE_DELAY_MS));
    const erasedUsers = await context.db
      .update(users)
      .set(ERASED_USER)
      .where(and(eq(users.id, userId), isDue))
      .returning({ id: users.id });
    if (erasedUsers.length === 0) return;

    const legalHold = await purgeModerationData(context, userId);
    await revokeAuthSessions(context, userId);
    await purgeMedia(context, userId, legalHold.mediaIds);
    await decrementCounters(context, userId);
    const erasedIds: string[][] = [];
    for (const dataSet of [...FAN_DATA_SETS, ...STAR_DATA_SETS])
      erasedIds.push(await dataSet.eraseRows(context.db, userId, legalHold.targetIds));
    await deleteRelatedNotifications(context, userId, erasedIds.flat());

    if (await hasGoodsInTransit(context, userId)) {
      await enqueueJob(
        context,
        purgeAccountJob,
        { userId },
        { runAt: addMilliseconds(new Date(), DAY_MS) },
      );
    }
  });
}
