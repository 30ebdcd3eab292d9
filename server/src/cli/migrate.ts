import { parseConfig } from '../config.js';
import { migrateDatabase } from '../db/client.js';

await migrateDatabase(parseConfig(process.env).DATABASE_URL);
console.log('Database schema is up to date');
