import {
  and,
  count,
  eq,
  getTableColumns,
  sql,
  type Column,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import mapValues from 'lodash/mapValues';

import type { Database } from './types';

/** Returns a getter that prepares the statement once for each database. */
export function defineStatement<Statement>(
  buildQuery: (database: Database) => { prepare(): Statement },
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const cachedStatement = statements.get(database);
    if (cachedStatement) return cachedStatement;
    const statement = buildQuery(database).prepare();
    statements.set(database, statement);
    return statement;
  };
}

/** A named parameter, in a form that `set` accepts too. Its value must be a number, text or null. */
export function bindParameter(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

// SQLite compiles a statement again on every run when its limit is a bare parameter, which is how Drizzle
// writes any limit. Drizzle also accepts an SQL expression there, although its types do not say so.
const toLimit = (expression: SQL) => expression as SQLWrapper as Placeholder;

/** The limit of a prepared statement that returns one row. */
export const ONE_ROW = toLimit(sql`1`);

/** The limit of a prepared statement that takes a `limit` parameter. */
export const LIMIT_PARAMETER = toLimit(sql`+${sql.placeholder('limit')}`);

/** Compares each of `columns` with the parameter that has the column's name. */
export function matchColumns(...columns: SQLiteColumn[]): SQL | undefined {
  return and(...columns.map((column) => eq(column, sql.placeholder(column.name))));
}

/** Like `inArray`, with one SQL text for any number of `values` and no limit on that number. */
export function matchAny(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${Array.isArray(values) ? JSON.stringify(values) : values}))`;
}

/**
 * Like `inArray`, for a `subquery` that can return most of a table. The unary plus makes SQLite scan the
 * index of the sort order and stop at the limit, instead of reading and sorting every match.
 */
export function matchInSortOrder(column: SQLiteColumn, subquery: SQLWrapper): SQL {
  return sql`+${column} in ${subquery}`;
}

/** Compares with a literal, because SQLite chooses a partial index before parameters are bound. */
export function isTrue(column: SQLiteColumn): SQL {
  return sql`${column} = 1`;
}

export function isFalse(column: SQLiteColumn): SQL {
  return sql`${column} = 0`;
}

export function sumIntegers(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}

/** Drizzle binds a value several times faster when it need not pass it through the column's encoder. */
function createColumnParameter(column: Column, name: string): SQL | Placeholder {
  const needsEncoding = column.dataType !== 'string' && column.dataType !== 'number';
  return needsEncoding ? sql.placeholder(name) : bindParameter(name);
}

function insertPlaceholders<Table extends SQLiteTable>(database: Database, table: Table) {
  const placeholders = mapValues(getTableColumns(table), createColumnParameter);
  return database.insert(table).values(placeholders as SQLiteInsertValue<Table>);
}

type RowWriter<Table extends SQLiteTable> = (database: Database, row: Table['$inferSelect']) => void;

export function defineInsert<Table extends SQLiteTable>(table: Table): RowWriter<Table> {
  const getStatement = defineStatement((database) => insertPlaceholders(database, table));
  return (database, row) => void getStatement(database).run(row);
}

type MergeColumn = (storedValue: SQLiteColumn, newValue: SQL) => SQL;

export const addValues: MergeColumn = (storedValue, newValue) => sql`${storedValue} + ${newValue}`;

/** On a conflict of `keyColumns`, every other column takes the result of `mergeColumn`. */
export function defineUpsert<Table extends SQLiteTable>(
  table: Table,
  keyColumns: SQLiteColumn[],
  mergeColumn: MergeColumn = (_storedValue, newValue) => newValue,
): RowWriter<Table> {
  const valueColumns = Object.values<SQLiteColumn>(getTableColumns(table)).filter(
    (column) => !keyColumns.includes(column),
  );
  const set: object = Object.fromEntries(
    valueColumns.map((column) => [
      column.name,
      mergeColumn(column, sql`excluded.${sql.identifier(column.name)}`),
    ]),
  );
  const getStatement = defineStatement((database) =>
    insertPlaceholders(database, table).onConflictDoUpdate({ target: keyColumns, set }),
  );
  return (database, row) => void getStatement(database).run(row);
}

/** The returned function takes the value of each of `columns`, by column name. */
export function defineDelete(
  table: SQLiteTable,
  ...columns: SQLiteColumn[]
): (database: Database, values: Record<string, unknown>) => void {
  const getStatement = defineStatement((database) => database.delete(table).where(matchColumns(...columns)));
  return (database, values) => void getStatement(database).run(values);
}

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ value: count() }).from(table).where(condition).get()?.value ?? 0;
}
