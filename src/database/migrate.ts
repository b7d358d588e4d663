import { sql } from 'drizzle-orm';

import migrations from './migrations/statements.json';
import type { Database } from './types';

/** Applies the migrations that `database` lacks, each in its own transaction. */
export function migrateDatabase(database: Database): void {
  const appliedCount = database.values<[number]>(sql`pragma user_version`)[0]?.[0] ?? 0;
  migrations.slice(appliedCount).forEach((statements, index) => {
    database.transaction(() => {
      for (const statement of statements) database.run(sql.raw(statement));
      database.run(sql.raw(`pragma user_version = ${appliedCount + index + 1}`));
    });
  });
}
