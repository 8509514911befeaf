import { configSchema, loadConfig } from '../src/config.js';
import { openDatabase } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { seedTestAccount } from './seed.js';
import { verifyTestIdToken } from './test-verifier.js';

const config = loadConfig(
  configSchema.pick({ PORT: true, LOG_LEVEL: true }).extend({
    // A separate file keeps test sessions out of a production database.
    DATABASE_URL: configSchema.shape.DATABASE_URL.default('file:flamacue-dev.db'),
  }),
);

const db = await openDatabase(config.DATABASE_URL);
await seedTestAccount(db);

startServer(config.PORT, {
  db,
  logger: createLogger(config.LOG_LEVEL),
  verifyIdToken: verifyTestIdToken,
  // The browser preview's origin depends on Metro's port and on the address that opens it.
  corsOrigins: '*',
  trustProxy: false,
});
