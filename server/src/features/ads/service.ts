import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { ads } from '../../db/schema/ads.js';
import { media } from '../../db/schema/media.js';
import { runTransaction } from '../../db/transaction.js';
import { requireFound } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { submitContent } from '../cases/submit-content.js';
import { toMediaAsset } from '../media/assets.js';
import { setMediaWithheld } from '../media/attachments.js';
import { buildItemFilter } from '../visibility/filter.js';
import type { AdEvent, AdInput, StaffAd } from './schemas.js';

const MAX_INVENTORY_SIZE = 20;

const isStored = ne(ads.visibility, 'deleted');

const buildRunningFilter = () =>
  and(eq(ads.visibility, 'visible'), lte(ads.startAt, new Date()), gt(ads.endAt, new Date()));

function selectAds({ db }: AppContext) {
  return db.select({ ad: ads, image: media }).from(ads).innerJoin(media, eq(media.id, ads.mediaId));
}

function toAd(context: AppContext, row: Awaited<ReturnType<typeof selectAds>>[number]): StaffAd {
  return { ...row.ad, image: toMediaAsset(context, row.image) };
}

/** The running ads in random order. Nothing about the viewer matters but their own reports. */
export async function listRunningAds(context: AppContext, viewerId: string): Promise<StaffAd[]> {
  const columns = { id: ads.id, authorId: ads.creatorId, visibility: ads.visibility };
  const rows = await selectAds(context)
    .where(and(buildRunningFilter(), buildItemFilter(viewerId, columns)))
    .orderBy(sql`random()`)
    .limit(MAX_INVENTORY_SIZE);
  return rows.map((row) => toAd(context, row));
}

export async function countAdEvent(context: AppContext, adId: string, { type }: AdEvent) {
  const column = type === 'view' ? 'viewCount' : 'tapCount';
  await context.db
    .update(ads)
    .set({ [column]: sql`${ads[column]} + 1` })
    .where(and(eq(ads.id, adId), buildRunningFilter()));
}

export async function listStaffAds(context: AppContext, query: PageQuery) {
  const keyset = buildKeyset(query, ads.endAt, ads.id);
  const rows = await selectAds(context)
    .where(and(isStored, keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => toAd(context, row));
  return buildPage(items, query, (ad) => ad.endAt);
}

export async function getStaffAd(context: AppContext, adId: string): Promise<StaffAd> {
  const [row] = await selectAds(context).where(and(eq(ads.id, adId), isStored));
  return toAd(context, requireFound(row, `Ad ${adId}`));
}

export function saveAd(
  context: AppContext,
  staffId: string,
  adId: string,
  input: AdInput,
): Promise<StaffAd> {
  return runTransaction(context, async (context) => {
    await lockId(context, adId);
    const [previous] = await context.db.select().from(ads).where(eq(ads.id, adId));
    const visibility = await submitContent(context, {
      targetType: 'ad',
      targetId: adId,
      authorId: staffId,
      text: input.text,
      isTextHeld: false,
      media: { purpose: 'ad', mediaIds: [input.mediaId] },
      currentVisibility: previous?.visibility,
    });
    await context.db
      .insert(ads)
      .values({ ...input, id: adId, creatorId: staffId, visibility })
      .onConflictDoUpdate({ target: ads.id, set: { ...input, visibility } });
    const action = previous ? 'ad.update' : 'ad.create';
    await recordAuditEntry(context, { actorId: staffId, action, targetId: adId });
    return getStaffAd(context, adId);
  });
}

export async function deleteAd(context: AppContext, staffId: string, adId: string): Promise<void> {
  await runTransaction(context, async (context) => {
    const [ad] = await context.db
      .update(ads)
      .set({ visibility: 'deleted' })
      .where(eq(ads.id, adId))
      .returning();
    await setMediaWithheld(context, [requireFound(ad, `Ad ${adId}`).mediaId], true);
    await recordAuditEntry(context, { actorId: staffId, action: 'ad.delete', targetId: adId });
  });
}
