import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { buildContent } from './support/builders.js';
import { createSignedInApp } from './support/test-app.js';

async function putCharts(client, chartCount, overrides = {}) {
  const ids = Array.from({ length: chartCount }, () => randomUUID());
  for (const id of ids) await client.putChart(id, overrides);
  return ids;
}

async function getPageSummary(client, since = 0) {
  const { charts, ...page } = (await client.getPage(since)).body;
  return { ...page, ids: charts.map((chart) => chart.id) };
}

it('returns an empty page for a new account', async () => {
  const { client } = await createSignedInApp();

  expect((await client.send('GET', '/charts')).body).toEqual({
    charts: [],
    cursor: 0,
    hasMore: false,
  });
});

it('returns the charts and tombstones that changed after the cursor, oldest change first', async () => {
  const { client } = await createSignedInApp();
  const [first, , third] = await putCharts(client, 3);
  await client.deleteChart(third, 2);
  await client.putChart(first, { version: 2 });

  expect(await getPageSummary(client, 3)).toEqual({
    ids: [third, first],
    cursor: 5,
    hasMore: false,
  });
});

it('keeps the cursor when only another user has written', async () => {
  const { client, guest } = await createSignedInApp();
  await putCharts(client, 2);
  await putCharts(await guest.signIn('ben@example.com'), 3);

  expect(await getPageSummary(client, 2)).toEqual({ ids: [], cursor: 2, hasMore: false });
});

it('ends a page after 100 charts', async () => {
  const { client } = await createSignedInApp();
  const ids = await putCharts(client, 101);

  expect(await getPageSummary(client)).toEqual({
    ids: ids.slice(0, 100),
    cursor: 100,
    hasMore: true,
  });
  expect(await getPageSummary(client, 1)).toEqual({
    ids: ids.slice(1),
    cursor: 101,
    hasMore: false,
  });
});

it('ends a page before it exceeds 2 MB', async () => {
  const { client } = await createSignedInApp();
  const content = buildContent({ measureCount: 32, noteCount: 500 }); // About 0.8 MB.
  const ids = await putCharts(client, 3, { content });

  expect(await getPageSummary(client)).toEqual({ ids: ids.slice(0, 2), cursor: 2, hasMore: true });
});

it('returns a chart of more than 2 MB on a page of its own', async () => {
  const { client } = await createSignedInApp();
  const content = buildContent({ measureCount: 100, noteCount: 500 }); // About 2.5 MB.
  const ids = await putCharts(client, 2, { content });

  expect(await getPageSummary(client)).toEqual({ ids: [ids[0]], cursor: 1, hasMore: true });
});

it('answers a request without changes from index lookups alone', async () => {
  const { client, db } = await createSignedInApp();
  await putCharts(client, 3);
  const execute = vi.spyOn(db.$client, 'execute');

  await client.getPage(3);

  const plans = await db.$client.batch(
    execute.mock.calls.map(([{ sql, args }]) => ({ sql: `EXPLAIN QUERY PLAN ${sql}`, args })),
  );
  expect(plans.flatMap((plan) => plan.rows.map((row) => row.detail))).toEqual([
    expect.stringMatching(/^SEARCH session_tokens .*\(token_hash=\?\)/),
    expect.stringMatching(/^SEARCH users .*\(id=\?\)/),
    expect.stringMatching(/^SEARCH charts USING COVERING INDEX .*change_number>\?\)/),
  ]);
});
