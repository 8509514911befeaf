import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildContent, buildUpload } from './support/builders.js';
import { createSignedInApp } from './support/test-app.js';

const id = randomUUID();

describe('PUT /charts/:id', () => {
  it('stores a chart as it was sent', async () => {
    const { client } = await createSignedInApp();
    const upload = buildUpload();

    expect(await client.putChart(id, upload)).toMatchObject({ status: 200, body: { version: 1 } });
    expect(await client.listCharts()).toEqual([{ id, ...upload }]);
  });

  it('accepts any version for an unknown id', async () => {
    const { client } = await createSignedInApp();

    expect(await client.putChart(id, { version: 7 })).toMatchObject({ body: { version: 7 } });
  });

  it('replaces a chart with its next version, whatever the timestamps', async () => {
    const { client } = await createSignedInApp();
    await client.putChart(id);
    const upload = buildUpload({ version: 2, updatedAt: '1999-01-01T00:00:00.000Z' });

    await client.putChart(id, upload);

    expect(await client.listCharts()).toEqual([{ id, ...upload }]);
  });

  it.each([1, 2, 4])('answers 409 with stored version 2 to version %i', async (version) => {
    const { client } = await createSignedInApp();
    const stored = buildUpload({ version: 2 });
    await client.putChart(id, stored);

    expect(await client.putChart(id, { version })).toMatchObject({
      status: 409,
      body: { code: 'version_conflict', chart: { id, ...stored } },
    });
    expect((await client.getPage()).body).toEqual({
      charts: [{ id, ...stored }],
      cursor: 1,
      hasMore: false,
    });
  });

  it.each(["'); DROP TABLE charts; --", '<b>R&B</b> "1/2"', 'a\u0000b', '🥁'.repeat(80)])(
    'keeps the title %j as text',
    async (title) => {
      const { client } = await createSignedInApp();

      await client.putChart(id, { content: buildContent({ title }) });

      expect(await client.listCharts()).toMatchObject([{ content: { title } }]);
    },
  );

  it('restores a deleted chart', async () => {
    const { client } = await createSignedInApp();
    await client.deleteChart(id, 1);
    const upload = buildUpload({ version: 2 });

    await client.putChart(id, upload);

    expect(await client.listCharts()).toEqual([{ id, ...upload }]);
  });
});

describe('DELETE /charts/:id', () => {
  it('leaves a tombstone without content', async () => {
    const { client } = await createSignedInApp();
    const writeId = randomUUID();
    await client.putChart(id);

    expect(await client.deleteChart(id, 2, writeId)).toMatchObject({
      status: 200,
      body: { version: 2 },
    });
    expect(await client.listCharts()).toEqual([
      { id, version: 2, writeId, deletedAt: expect.any(String) },
    ]);
  });

  it('stores a tombstone for an unknown id, which refuses a delayed first upload', async () => {
    const { client } = await createSignedInApp();

    await client.deleteChart(id, 1);

    expect(await client.putChart(id)).toMatchObject({
      status: 409,
      body: { chart: { deletedAt: expect.any(String) } },
    });
  });

  it('answers 409 with the stored chart to a stale version', async () => {
    const { client } = await createSignedInApp();
    const stored = buildUpload({ version: 2 });
    await client.putChart(id, stored);

    expect(await client.deleteChart(id, 2)).toMatchObject({ status: 409, body: { chart: stored } });
  });
});

describe('another user', () => {
  async function createTwoUsers() {
    const { client: owner, guest } = await createSignedInApp();
    const upload = buildUpload();
    await owner.putChart(id, upload);
    return {
      owner,
      otherUser: await guest.signIn('ben@example.com'),
      ownedChart: { id, ...upload },
    };
  }

  it('cannot list the chart', async () => {
    const { otherUser } = await createTwoUsers();

    expect(await otherUser.listCharts()).toEqual([]);
  });

  it('cannot read the chart through a conflict', async () => {
    const { otherUser } = await createTwoUsers();
    const upload = buildUpload();

    expect(await otherUser.putChart(id, upload)).toMatchObject({ status: 200 });
    expect((await otherUser.putChart(id)).body.chart).toEqual({ id, ...upload });
  });

  it('cannot change the chart, even by naming its owner', async () => {
    const { owner, otherUser, ownedChart } = await createTwoUsers();

    await otherUser.putChart(id, { version: 2, ownerId: owner.session.userId });

    expect(await owner.listCharts()).toEqual([ownedChart]);
  });

  it('cannot delete the chart', async () => {
    const { owner, otherUser, ownedChart } = await createTwoUsers();

    await otherUser.deleteChart(id, 2);
    await otherUser.send('DELETE', '/account');

    expect(await owner.listCharts()).toEqual([ownedChart]);
  });
});
