import { parseConfig } from '../config.js';
import { createDatabase, createPool } from '../db/client.js';
import { createStaffAccount } from '../features/auth/staff.js';
import { createLogger } from '../logger.js';

const [email] = process.argv.slice(2);
if (!email) {
  console.error('Usage: npm run create-staff -- EMAIL');
  process.exit(2);
}

const config = parseConfig(process.env);
const pool = createPool(config, createLogger(config));
try {
  console.log(`User ${await createStaffAccount(createDatabase(pool), email)} has the role staff`);
} finally {
  await pool.end();
}
