import { cursors } from './schema';
import { defineStatement, defineUpsert, matchColumns } from './statements';
import type { Database } from './types';

const writeCursor = defineUpsert(cursors, [cursors.name]);
const selectCursor = defineStatement((database) =>
  database.select().from(cursors).where(matchColumns(cursors.name)),
);

export function getCursor(database: Database, name: string): string | null {
  return selectCursor(database).get({ name })?.value ?? null;
}

export function setCursor(database: Database, name: string, value: string): void {
  writeCursor(database, { name, value });
}
