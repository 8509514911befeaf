import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { verifyTestIdToken } from '../../dev/test-verifier.js';
import { createApp } from '../../src/app.js';
import { openDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { createClient } from './client.js';

/** The bindings that @hono/node-server passes with each request. */
const NODE_BINDINGS = { incoming: { socket: { remoteAddress: '127.0.0.1' } } };

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'flamacue-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function getDatabaseUrl(directory) {
  return `file:${join(directory, 'test.db')}`;
}

export function readAllFiles(directory) {
  return readdirSync(directory)
    .map((name) => readFileSync(join(directory, name), 'latin1'))
    .join('');
}

/** Runs the app in this process, on a SQLite file that is removed after the test. */
export async function createTestApp({ directory = createTemporaryDirectory(), ...options } = {}) {
  const db = await openDatabase(getDatabaseUrl(directory));
  onTestFinished(() => db.$client.close());
  const logLines = [];
  const app = createApp({
    db,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    verifyIdToken: verifyTestIdToken,
    corsOrigins: [],
    trustProxy: false,
    ...options,
  });
  const fetchPath = (path, init) => app.request(path, init, NODE_BINDINGS);
  return { db, directory, logLines, fetchPath, guest: createClient(fetchPath) };
}

export async function createSignedInApp(options?) {
  const testApp = await createTestApp(options);
  return { ...testApp, client: await testApp.guest.signIn() };
}
