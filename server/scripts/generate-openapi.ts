import { writeFile } from 'node:fs/promises';
import { createApp } from '../src/app.js';
import { createGoogleVerifier } from '../src/auth/google-verifier.js';
import { connectDatabase } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

const app = createApp({
  db: connectDatabase(':memory:'),
  logger: createLogger('silent'),
  verifyIdToken: createGoogleVerifier([]),
  corsOrigins: [],
  trustProxy: false,
});
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Flamacue', version: '1' },
});

await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
