import { and, eq, getTableColumns, getTableName, notInArray, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client.js';

/** The rows of one table that belong to a user: what the export lists and the purge erases. */
export interface DataSet {
  name: string;
  /** Absent for rows that are another person's record of the user. */
  listRows?: (db: Database, userId: string) => Promise<Record<string, unknown>[]>;
  /** Skips the rows of `heldIds`. Returns the ids of the erased rows, where the table has UUIDs. */
  eraseRows: (db: Database, userId: string, heldIds: string[]) => Promise<string[]>;
}

interface DataSetOptions<Table extends PgTable> {
  /** `delete` removes the rows. Values overwrite rows that other records depend on. */
  erasure: 'delete' | 'keep' | PgUpdateSetSource<Table>;
  /** Columns that the export omits, or `all`. */
  privateColumns?: 'all' | (keyof Table['$inferSelect'] & string)[];
  /** The purge leaves rows that do not match, for a later run. */
  erasableWhere?: SQL;
}

/** `owner` is the column that holds the user's id, or builds the condition for one user. */
export function defineDataSet<Table extends PgTable>(
  table: Table,
  owner: PgColumn | ((userId: string) => SQL),
  options: DataSetOptions<Table>,
): DataSet {
  const { erasure, privateColumns = [], erasableWhere } = options;
  const anyTable: PgTable = table;
  const columns: Record<string, PgColumn> = getTableColumns(anyTable);
  const buildOwnerFilter = (userId: string) =>
    typeof owner === 'function' ? owner(userId) : eq(owner, userId);
  const exportedColumns = Object.entries(columns).filter(
    ([name]) => privateColumns !== 'all' && !privateColumns.some((column) => column === name),
  );

  return {
    name: getTableName(table),
    listRows:
      privateColumns === 'all'
        ? undefined
        : (db, userId) =>
            db
              .select(Object.fromEntries(exportedColumns))
              .from(anyTable)
              .where(buildOwnerFilter(userId)),
    async eraseRows(db, userId, heldIds) {
      if (erasure === 'keep') return [];
      const idColumn = columns.id?.columnType === 'PgUUID' ? columns.id : undefined;
      const filter = and(
        buildOwnerFilter(userId),
        erasableWhere,
        idColumn && notInArray(idColumn, heldIds),
      );
      const rows = idColumn ? await db.select({ id: idColumn }).from(anyTable).where(filter) : [];
      await (erasure === 'delete'
        ? db.delete(table).where(filter)
        : db.update(table).set(erasure).where(filter));
      return rows.map(({ id }) => String(id));
    },
  };
}
