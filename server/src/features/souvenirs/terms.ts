import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { buildKeyset, buildPage, type PageQuery } from '../../db/pagination.js';
import { souvenirSettings } from '../../db/schema/souvenirs.js';
import { users } from '../../db/schema/users.js';
import { AppError, requireFound } from '../../http/errors.js';
import { selectUserSummary } from '../users/summary.js';
import { buildAuthorFilter } from '../visibility/filter.js';
import type { SettingsInput } from './schemas.js';

/** The flat delivery fee, once for the pickup and once for the return. */
export const getCourierFeeCents = ({ config }: AppContext) => 2 * config.DELIVERY_FEE_CENTS;

function selectTerms({ db }: AppContext) {
  return db
    .select({ star: selectUserSummary(users.id), settings: souvenirSettings })
    .from(users)
    .leftJoin(souvenirSettings, eq(souvenirSettings.starId, users.id));
}

function toTerms(
  context: AppContext,
  { star, settings }: Awaited<ReturnType<typeof selectTerms>>[number],
) {
  return {
    id: star.id,
    star,
    isAccepting: settings?.isAccepting ?? false,
    signingFeeCents: settings?.signingFeeCents ?? null,
    courierFeeCents: getCourierFeeCents(context),
  };
}

export async function getTerms(context: AppContext, viewerId: string, starId: string) {
  const isStar = starId === viewerId ? undefined : eq(users.role, 'star');
  const [row] = await selectTerms(context).where(
    and(eq(users.id, starId), isStar, buildAuthorFilter(viewerId, users.id)),
  );
  return toTerms(context, requireFound(row, `Star ${starId}`));
}

/** Throws unless the star accepts items. */
export async function getSigningFeeCents(context: AppContext, fanId: string, starId: string) {
  const { isAccepting, signingFeeCents } = await getTerms(context, fanId, starId);
  if (isAccepting && signingFeeCents !== null) return signingFeeCents;
  throw new AppError(409, 'souvenirs_not_accepted', `Star ${starId} does not accept items`);
}

/** The stars who accept items, the lowest fee first. */
export async function listTerms(context: AppContext, viewerId: string, query: PageQuery) {
  const { signingFeeCents, starId, isAccepting } = souvenirSettings;
  const keyset = buildKeyset(query, signingFeeCents, starId, 'asc');
  const rows = await selectTerms(context)
    .where(
      and(
        eq(isAccepting, true),
        eq(users.accountStatus, 'active'),
        buildAuthorFilter(viewerId, users.id),
        keyset.filter,
      ),
    )
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const items = rows.map((row) => toTerms(context, row));
  return buildPage(items, query, (terms) => terms.signingFeeCents ?? 0);
}

export async function saveSettings(context: AppContext, starId: string, input: SettingsInput) {
  await context.db
    .insert(souvenirSettings)
    .values({ ...input, starId })
    .onConflictDoUpdate({ target: souvenirSettings.starId, set: input });
}
