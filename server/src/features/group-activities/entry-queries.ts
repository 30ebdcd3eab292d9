import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage } from '../../db/pagination.js';
import { groupEntries, groupEntryLikes } from '../../db/schema/group-activities.js';
import { requireFound } from '../../http/errors.js';
import { buildGroupContentFilter, type Viewer } from '../group-access/access.js';
import { selectMediaRows, toMediaAsset } from '../media/assets.js';
import { selectUserSummary } from '../users/summary.js';
import type { EntryKey, EntryQuery, GroupEntry } from './schemas.js';

function selectEntries({ db }: AppContext, viewer: Viewer) {
  return db
    .select({
      entry: groupEntries,
      author: selectUserSummary(groupEntries.authorId),
      media: selectMediaRows(groupEntries.mediaIds),
      isLiked: sql<boolean>`${groupEntryLikes.userId} is not null`,
    })
    .from(groupEntries)
    .leftJoin(
      groupEntryLikes,
      and(eq(groupEntryLikes.userId, viewer.id), eq(groupEntryLikes.entryId, groupEntries.id)),
    );
}

const buildEntryFilter = (viewer: Viewer, activityId: string) =>
  and(eq(groupEntries.activityId, activityId), buildGroupContentFilter(viewer, groupEntries));

function toEntry(
  context: AppContext,
  { entry, media, ...row }: Awaited<ReturnType<typeof selectEntries>>[number],
): GroupEntry {
  return { ...entry, ...row, media: media.map((mediaRow) => toMediaAsset(context, mediaRow)) };
}

export async function findEntry(
  context: AppContext,
  viewer: Viewer,
  { activityId, entryId }: EntryKey,
): Promise<GroupEntry | undefined> {
  const [row] = await selectEntries(context, viewer).where(
    and(eq(groupEntries.id, entryId), buildEntryFilter(viewer, activityId)),
  );
  return row && toEntry(context, row);
}

export async function getEntry(
  context: AppContext,
  viewer: Viewer,
  key: EntryKey,
): Promise<GroupEntry> {
  return requireFound(await findEntry(context, viewer, key), `Group entry ${key.entryId}`);
}

export async function listEntries(
  context: AppContext,
  viewer: Viewer,
  activityId: string,
  query: EntryQuery,
) {
  const sortKey = query.order === 'top' ? 'likeCount' : 'createdAt';
  const keyset = buildKeyset(query, groupEntries[sortKey], groupEntries.id);
  const rows = await selectEntries(context, viewer)
    .where(and(buildEntryFilter(viewer, activityId), keyset.filter))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const entries = rows.map((row) => toEntry(context, row));
  return buildPage(entries, query, (entry) => entry[sortKey]);
}
