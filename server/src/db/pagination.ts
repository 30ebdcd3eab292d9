import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { AppError } from '../http/errors.js';

const MAX_PAGE_SIZE = 50;

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

const timeCursorSchema = z.tuple([z.iso.datetime(), z.uuid()]);
const numberCursorSchema = z.tuple([z.string().regex(/^-?\d{1,15}$/), z.uuid()]);
const cursorSchema = z.union([timeCursorSchema, numberCursorSchema]);

export function decodeCursor(cursor: string): [sortValue: string, id: string] {
  const result = cursorSchema.safeParse(cursor.split('_'));
  if (!result.success) throw new AppError(400, 'invalid_request', `cursor ${cursor} is malformed`);
  return result.data;
}

/**
 * Keyset pagination on `(sortColumn, idColumn)`; `sortColumn` is a time or an integer. Index both
 * columns ascending: PostgreSQL scans such an index in either direction.
 */
export function buildKeyset(
  query: PageQuery,
  sortColumn: SQLWrapper,
  idColumn: SQLWrapper,
  direction: 'asc' | 'desc' = 'desc',
): { filter: SQL | undefined; order: SQL[]; limit: number } {
  const buildOrder = direction === 'asc' ? asc : desc;
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  const cursor = query.cursor === undefined ? undefined : decodeCursor(query.cursor);
  return {
    filter: cursor && sql`(${sortColumn}, ${idColumn}) ${operator} (${cursor[0]}, ${cursor[1]})`,
    order: [buildOrder(sortColumn), buildOrder(idColumn)],
    // The extra row tells `buildPage` whether another page exists.
    limit: query.limit + 1,
  };
}

export function buildPage<Item extends { id: string }>(
  rows: Item[],
  query: PageQuery,
  getSortValue: (item: Item) => Date | number,
): Page<Item> {
  const items = rows.slice(0, query.limit);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length === items.length) return { items, nextCursor: null };
  const sortValue = getSortValue(lastItem);
  return {
    items,
    nextCursor: `${sortValue instanceof Date ? sortValue.toISOString() : sortValue}_${lastItem.id}`,
  };
}
