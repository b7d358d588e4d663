import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

// Arguments, such as --name and --custom, go to drizzle-kit.
execFileSync('npx', ['drizzle-kit', 'generate', ...process.argv.slice(2)], { stdio: 'inherit' });

// Metro, Jest and tsx all import JSON, and none imports .sql files without a plugin.
const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/statements.json`, JSON.stringify(migrations));

execFileSync('npx', ['prettier', '--write', MIGRATIONS_DIRECTORY], { stdio: 'inherit' });
