import { integer, text } from 'drizzle-orm/sqlite-core';

export const createBooleanColumn = () => integer({ mode: 'boolean' }).notNull();

export const createJsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>().notNull();

export const createTaxColumns = () => ({
  taxablePaise: integer().notNull(),
  cgstPaise: integer().notNull(),
  sgstPaise: integer().notNull(),
  igstPaise: integer().notNull(),
});

export const createPostingColumns = () => ({
  debitPaise: integer().notNull(),
  creditPaise: integer().notNull(),
});
