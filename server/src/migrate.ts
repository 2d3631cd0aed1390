import { loadConfig } from './config.ts';
import { createDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrations.ts';

const database = createDatabase(loadConfig().DATABASE_URL);
try {
  await migrateDatabase(database);
} finally {
  await database.$client.end();
}
