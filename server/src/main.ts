import { createGoogleVerifier } from './auth/google-verifier.js';
import { configSchema, loadConfig } from './config.js';
import { openDatabase } from './db/database.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const config = loadConfig(configSchema);

startServer(config.PORT, {
  db: await openDatabase(config.DATABASE_URL),
  logger: createLogger(config.LOG_LEVEL),
  verifyIdToken: createGoogleVerifier(config.GOOGLE_CLIENT_IDS),
  corsOrigins: config.CORS_ORIGINS,
  trustProxy: config.TRUST_PROXY,
});
