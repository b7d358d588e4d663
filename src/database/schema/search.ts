import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// drizzle-kit cannot create FTS4 tables, so a custom migration does and index.ts does not export them.

const createSearchColumns = () => ({ docid: integer().notNull(), terms: text().notNull() });

/** `docid` comes from `getItemDocid`. */
export const itemSearch = sqliteTable('itemSearch', createSearchColumns());

/** `docid` is `vouchers.key`. */
export const voucherSearch = sqliteTable('voucherSearch', createSearchColumns());
