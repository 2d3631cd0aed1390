import { mkdirSync, writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

// Metro cannot import .sql files, so the app reads the statements from one JSON file.
const migrations = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });
const statementsByMigration = migrations.map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);

mkdirSync('src/database/generated', { recursive: true });
writeFileSync(
  'src/database/generated/migrations.json',
  `${JSON.stringify(statementsByMigration, null, 2)}\n`,
);
