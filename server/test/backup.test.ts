import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { runScript, startServerProcess } from './support/server-process.js';
import { createClient } from './support/client.js';
import { createSignedInApp, createTemporaryDirectory, getDatabaseUrl } from './support/test-app.js';

function runCommand(name, directory, backupPath) {
  return runScript([`src/cli/${name}.ts`, backupPath], { DATABASE_URL: getDatabaseUrl(directory) });
}

/** Starts a server, and takes a backup between version 1 and version 2 of its one chart. */
async function startServerWithBackup() {
  const directory = createTemporaryDirectory();
  const backupPath = join(createTemporaryDirectory(), "Monday's backup.db");
  const server = await startServerProcess('dev/main.ts', directory);
  const client = await server.guest.signIn();
  const id = randomUUID();
  await client.putChart(id);
  expect(await runCommand('backup', directory, backupPath)).toMatchObject({ exitCode: 0 });
  await client.putChart(id, { version: 2 });
  return { directory, backupPath, server, client };
}

it('restores the charts of a backup, revokes the sessions and changes the epoch', async () => {
  const { directory, backupPath, server, client } = await startServerWithBackup();
  await server.stop('SIGKILL');

  expect(await runCommand('restore', directory, backupPath)).toMatchObject({ exitCode: 0 });

  const restored = await createSignedInApp({ directory });
  const previousClient = createClient(restored.fetchPath, client.session.idToken);
  expect(await restored.client.listCharts()).toMatchObject([{ version: 1 }]);
  expect(await previousClient.send('POST', '/auth/refresh')).toMatchObject({ status: 401 });
  expect(restored.client.session.userId).toBe(client.session.userId);
  expect(restored.client.session.epoch).not.toBe(client.session.epoch);
});

it('restores into a directory without a database', async () => {
  const { backupPath } = await startServerWithBackup();
  const directory = createTemporaryDirectory();

  await runCommand('restore', directory, backupPath);

  const { client } = await createSignedInApp({ directory });
  expect(await client.listCharts()).toMatchObject([{ version: 1 }]);
});

it('restores the database file of a stopped server with its last write and a new epoch', async () => {
  const { directory, server, client } = await startServerWithBackup();
  await server.stop('SIGTERM');
  const newDirectory = createTemporaryDirectory();

  await runCommand('restore', newDirectory, fileURLToPath(getDatabaseUrl(directory)));

  const restored = await createSignedInApp({ directory: newDirectory });
  expect(await restored.client.listCharts()).toMatchObject([{ version: 2 }]);
  expect(restored.client.session.epoch).not.toBe(client.session.epoch);
});

it('refuses to restore while the server runs', async () => {
  const { directory, backupPath, client } = await startServerWithBackup();

  expect(await runCommand('restore', directory, backupPath)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('database is locked'),
  });
  expect(await client.listCharts()).toMatchObject([{ version: 2 }]);
});

it('keeps the database when the backup file is not a database', async () => {
  const { directory, backupPath, server } = await startServerWithBackup();
  await server.stop('SIGTERM');
  writeFileSync(backupPath, 'Not a database');

  expect(await runCommand('restore', directory, backupPath)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('not a database'),
  });

  const { client } = await createSignedInApp({ directory });
  expect(await client.listCharts()).toMatchObject([{ version: 2 }]);
});

it('writes no backup when DATABASE_URL names no database', async () => {
  const directory = createTemporaryDirectory();
  const backupPath = join(directory, 'backup.db');

  expect(await runCommand('backup', directory, backupPath)).toMatchObject({ exitCode: 1 });
  expect(existsSync(backupPath)).toBe(false);
});
