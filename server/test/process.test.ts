import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { describe, expect, it } from 'vitest';
import { buildUpload } from './support/builders.js';
import { runScript, startServerProcess } from './support/server-process.js';
import { createSignedInApp, createTemporaryDirectory } from './support/test-app.js';

describe('the production entry', () => {
  it('names every invalid variable and exits', async () => {
    const { exitCode, stderr } = await runScript(['src/main.ts'], {
      PORT: 'http',
      DATABASE_URL: 'charts.db',
      CORS_ORIGINS: 'https://app.example.com/path',
    });

    expect(exitCode).toBe(1);
    for (const variable of ['PORT', 'DATABASE_URL', 'GOOGLE_CLIENT_IDS', 'CORS_ORIGINS']) {
      expect(stderr).toContain(variable);
    }
  });

  it('refuses the test login', async () => {
    const { guest } = await startServerProcess('src/main.ts', createTemporaryDirectory(), {
      GOOGLE_CLIENT_IDS: 'ios.apps.googleusercontent.com, web.apps.googleusercontent.com',
    });

    await expect(guest.signIn()).rejects.toThrow('401');
  });
});

it('stores exactly one of 50 concurrent uploads of a version', async () => {
  const { guest } = await startServerProcess('dev/main.ts', createTemporaryDirectory());
  const client = await guest.signIn();
  const id = randomUUID();

  for (const version of [1, 2]) {
    const uploads = Array.from({ length: 50 }, () => buildUpload({ version }));
    const responses = await Promise.all(uploads.map((upload) => client.putChart(id, upload)));

    const statuses = responses.map((response) => response.status);
    expect(statuses.toSorted()).toEqual([200, ...Array(49).fill(409)]);
    expect(await client.listCharts()).toEqual([{ id, ...uploads[statuses.indexOf(200)] }]);
  }
});

it('loses no acknowledged write when it is killed during writes', async () => {
  const directory = createTemporaryDirectory();
  const server = await startServerProcess('dev/main.ts', directory);
  const client = await server.guest.signIn();
  const acknowledgedVersions = new Map();
  let writeCount = 0;

  async function writeUntilFailure(id) {
    for (let version = 1; ; version += 1) {
      const { body } = await client.putChart(id, { version });
      acknowledgedVersions.set(id, body.version);
      writeCount += 1;
      if (writeCount === 200) await server.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, () => writeUntilFailure(randomUUID())));

  const restarted = await createSignedInApp({ directory });
  const storedCharts = await restarted.client.listCharts();
  expect(writeCount).toBeGreaterThanOrEqual(200);
  for (const [id, version] of acknowledgedVersions) {
    expect(storedCharts.find((chart) => chart.id === id).version).toBeGreaterThanOrEqual(version);
  }
});

/** Starts a server and an upload whose headers it has received, on a keep-alive connection. */
async function startUpload() {
  const server = await startServerProcess('dev/main.ts', createTemporaryDirectory());
  const { session } = await server.guest.signIn();
  const upload = request(`${server.url}/charts/${randomUUID()}`, {
    method: 'PUT',
    agent: new Agent({ keepAlive: true }),
    headers: {
      Authorization: `Bearer ${session.idToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  return { server, upload };
}

it('finishes an open request after SIGTERM, closes its connection and exits with code 0', async () => {
  const { server, upload } = await startUpload();

  const exitCode = server.stop('SIGTERM');
  await server.waitForLog('Server stopping');
  const [response] = await once(upload.end(JSON.stringify(buildUpload())), 'response');

  expect(response.resume()).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
  expect(await exitCode).toBe(0);
});

it('logs an upload whose connection breaks as a client error', async () => {
  const { server, upload } = await startUpload();
  const logEntry = server.waitForLog('"PUT"');

  await once(upload.destroy(), 'error');

  expect(await logEntry).toMatchObject({ status: 400 });
});
