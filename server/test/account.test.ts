import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { charts, sessionTokens, users } from '../src/db/schema.js';
import { buildContent, buildUpload } from './support/builders.js';
import { createSignedInApp, readAllFiles } from './support/test-app.js';

it('removes the user with all sessions, charts and tombstones', async () => {
  const { client, guest, db } = await createSignedInApp();
  await guest.signIn();
  await client.putChart();
  await client.deleteChart(randomUUID(), 1);

  expect(await client.send('DELETE', '/account')).toMatchObject({ status: 204 });
  expect(
    await Promise.all([users, sessionTokens, charts].map((table) => db.$count(table))),
  ).toEqual([0, 0, 0]);
});

it("refuses the refresh of the account's other device", async () => {
  const { client, guest } = await createSignedInApp();
  const otherDevice = await guest.signIn();

  await client.send('DELETE', '/account');

  expect(await otherDevice.send('POST', '/auth/refresh')).toMatchObject({ status: 401 });
});

it('gives a re-created account another id', async () => {
  const { client, guest } = await createSignedInApp();

  await client.send('DELETE', '/account');

  expect((await guest.signIn()).session.userId).not.toBe(client.session.userId);
});

it('leaves no title, earlier title or email in the database files', async () => {
  const { client, guest, directory } = await createSignedInApp();
  const otherUser = await guest.signIn('ben@example.com');
  // Rows of two users in several sizes share pages, split them and overflow them.
  for (let noteCount = 0; noteCount < 300; noteCount += 5) {
    const id = randomUUID();
    await client.putChart(id, { content: buildContent({ title: 'Earlier title', noteCount }) });
    await otherUser.putChart(id, { content: buildContent({ title: 'Retained title' }) });
    await client.putChart(id, {
      version: 2,
      content: buildContent({ title: 'Current title', noteCount: 300 - noteCount }),
    });
  }

  await client.send('DELETE', '/account');

  const fileContent = readAllFiles(directory);
  const texts = [
    'Earlier title',
    'Current title',
    'ana@example.com',
    'Retained title',
    'ben@example.com',
  ];
  expect(texts.filter((text) => fileContent.includes(text))).toEqual([
    'Retained title',
    'ben@example.com',
  ]);
});

it('answers 401 to an upload whose body arrives after the deletion', async () => {
  const { client, fetchPath, db } = await createSignedInApp();
  const body = new ReadableStream(
    {
      async pull(controller) {
        await client.send('DELETE', '/account');
        controller.enqueue(Buffer.from(JSON.stringify(buildUpload())));
        controller.close();
      },
    },
    { highWaterMark: 0 },
  );

  const response = await fetchPath(`/charts/${randomUUID()}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${client.session.idToken}`,
      'Content-Type': 'application/json',
    },
    body,
    duplex: 'half',
  });

  expect(await response.json()).toEqual({
    code: 'unauthorized',
    message: 'The account was deleted',
  });
  expect(await db.$count(charts)).toBe(0);
});
