import { and, eq, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { souvenirEvents, souvenirs } from '../../db/schema/souvenirs.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../http/errors.js';
import { isMediaReleased, selectMediaRow, selectMediaRows, toMediaAsset } from '../media/assets.js';
import { selectUserSummary } from '../users/summary.js';
import { buildVisibilityFilter } from '../visibility/filter.js';
import type { staffQuerySchema } from './schemas.js';
import { TRANSITIONS, type Souvenir } from './transitions.js';

type StaffQuery = z.infer<typeof staffQuerySchema>;

const QUEUE_STATUSES: Record<StaffQuery['queue'], Souvenir['status'][]> = {
  pickup: ['requested'],
  inspection: ['picked_up'],
  signing: ['inspected', 'at_star'],
  return: ['signed', 'rejected', 'out_for_delivery'],
  finished: ['delivered', 'cancelled'],
};

const isPaid = isNotNull(souvenirs.purchaseId);

function selectSouvenirs({ db }: AppContext) {
  return db
    .select({
      souvenir: souvenirs,
      fan: selectUserSummary(souvenirs.fanId),
      star: selectUserSummary(souvenirs.starId),
      media: selectMediaRows(souvenirs.mediaIds),
    })
    .from(souvenirs);
}

type SouvenirRow = Awaited<ReturnType<typeof selectSouvenirs>>[number];

function toSouvenir(context: AppContext, { souvenir, fan, star, media }: SouvenirRow) {
  return {
    ...souvenir,
    fan,
    star,
    reference: `SV-${souvenir.referenceNumber}`,
    media: media.map((upload) => toMediaAsset(context, upload)),
  };
}

async function listEvents(context: AppContext, souvenirId: string) {
  const rows = await context.db
    .select({
      event: souvenirEvents,
      photo: selectMediaRow(souvenirEvents.mediaId),
      staffName: sql<string | null>`split_part(${users.displayName}, ' ', 1)`,
    })
    .from(souvenirEvents)
    .leftJoin(users, eq(users.id, souvenirEvents.staffId))
    .where(eq(souvenirEvents.souvenirId, souvenirId))
    .orderBy(souvenirEvents.id);
  return rows.map(({ event, photo, staffName }) => ({
    ...event,
    staffName,
    photo: photo && isMediaReleased(photo) ? toMediaAsset(context, photo) : null,
  }));
}

/** Without `fanId` it returns anyone's request, for staff. */
export async function getSouvenir(context: AppContext, souvenirId: string, fanId?: string) {
  const isFan = fanId === undefined ? undefined : eq(souvenirs.fanId, fanId);
  const [row] = await selectSouvenirs(context).where(and(eq(souvenirs.id, souvenirId), isFan));
  const souvenir = toSouvenir(context, requireFound(row, `Souvenir ${souvenirId}`));
  return {
    ...souvenir,
    events: await listEvents(context, souvenirId),
    nextStatuses: TRANSITIONS[souvenir.status],
  };
}

async function listSouvenirs(
  context: AppContext,
  query: PageQuery,
  filter: SQL | undefined,
  direction: 'asc' | 'desc',
) {
  const keyset = buildKeyset(query, souvenirs.statusChangedAt, souvenirs.id, direction);
  const rows = await selectSouvenirs(context)
    .where(and(isPaid, filter, keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => toSouvenir(context, row));
  return buildPage(items, query, (souvenir) => souvenir.statusChangedAt);
}

export function listFanSouvenirs(context: AppContext, fanId: string, query: PageQuery) {
  return listSouvenirs(context, query, eq(souvenirs.fanId, fanId), 'desc');
}

export function listStaffSouvenirs(context: AppContext, query: StaffQuery) {
  const isInQueue = inArray(souvenirs.status, QUEUE_STATUSES[query.queue]);
  return listSouvenirs(context, query, isInQueue, query.queue === 'finished' ? 'desc' : 'asc');
}

function buildSigningFilter(starId: string) {
  const { id, fanId: authorId, visibility } = souvenirs;
  return and(
    eq(souvenirs.starId, starId),
    eq(souvenirs.status, 'at_star'),
    buildVisibilityFilter(starId, { id, authorId, visibility }),
  );
}

/** The items that are with the star, with only those photos that staff have approved. */
export async function listSigningQueue(context: AppContext, starId: string, query: PageQuery) {
  const page = await listSouvenirs(context, query, buildSigningFilter(starId), 'asc');
  const items = page.items.map((souvenir) => ({
    ...souvenir,
    media: souvenir.media.filter((photo) => photo.status === 'approved'),
  }));
  return { ...page, items };
}

export async function getSigningSummary({ db }: AppContext, starId: string) {
  const isUnsigned = and(buildSigningFilter(starId), isNull(souvenirs.signingReportedAt));
  return { waitingCount: await db.$count(souvenirs, isUnsigned) };
}

/** Counts the requests whose next step is with staff, not with the star or the carrier. */
export async function getStaffSummary({ db }: AppContext) {
  const isWithStaff = or(
    inArray(souvenirs.status, ['requested', 'picked_up', 'inspected', 'signed', 'rejected']),
    and(eq(souvenirs.status, 'at_star'), isNotNull(souvenirs.signingReportedAt)),
  );
  return { waitingCount: await db.$count(souvenirs, isWithStaff) };
}
