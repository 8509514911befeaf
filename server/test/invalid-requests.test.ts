import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { chartContentSchema } from '../src/schemas/chart-content.js';
import { buildContent, buildUpload } from './support/builders.js';
import { createSignedInApp, createTestApp } from './support/test-app.js';

const CHART_PATH = `/charts/${randomUUID()}`;

function buildRejection(messagePart) {
  return {
    status: 400,
    body: { code: 'invalid_request', message: expect.stringContaining(messagePart) },
  };
}

describe.each([
  ['GET', '/charts'],
  ['PUT', CHART_PATH],
  ['DELETE', CHART_PATH],
  ['DELETE', '/account'],
  ['POST', '/auth/refresh'],
])('%s %s', (method, path) => {
  it.each([undefined, 'Bearer unknown', 'Bearer', 'Basic YTpi'])(
    'answers 401 to the Authorization header %j',
    async (authorization) => {
      const { guest } = await createTestApp();

      const response = await guest.send(method, path, {
        headers: authorization && { Authorization: authorization },
      });

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
      expect(response.headers.get('WWW-Authenticate')).toContain('Bearer');
    },
  );
});

it('answers 401 to a sign-out without a token', async () => {
  const { guest } = await createTestApp();

  expect(await guest.send('POST', '/auth/sign-out')).toMatchObject({ status: 401 });
});

it.each([
  ['version', { version: 0 }],
  ['version', { version: 1.5 }],
  ['version', { version: 1e30 }],
  ['writeId', { writeId: undefined }],
  ['formatVersion', { formatVersion: 2 }],
  ['updatedAt', { updatedAt: 'yesterday' }],
  ['content', { content: null }],
  ['content.title', { content: buildContent({ title: '   ' }) }],
  ['content.title', { content: buildContent({ title: '🥁'.repeat(81) }) }],
  ['content.bpm', { content: buildContent({ bpm: 301 }) }],
  ['content.measureOrder', { content: buildContent({ measureCount: 501 }) }],
  ['content.measures', { content: buildContent({ measureCount: 501, measureOrder: ['m1'] }) }],
  ['notes', { content: buildContent({ noteCount: 617 }) }],
  ['notes.0.piece', { content: buildContent({ measure: { notes: [{ piece: 'gong' }] } }) }],
])('names the invalid field %s of an upload (case %#)', async (field, overrides) => {
  const { client } = await createSignedInApp();

  expect(await client.putChart(randomUUID(), overrides)).toMatchObject(
    buildRejection(`${field}: `),
  );
  expect(await client.listCharts()).toEqual([]);
});

it.each([
  ['notes', { measure: { notes: Array(20_000).fill({}) } }],
  ['hairpins', { hairpins: Array(20_000).fill({}) }],
  ['measureOrder', { measureOrder: Array(20_000).fill({}) }],
  ['measures', { measures: { ...Array(20_000).fill({}) } }],
])('refuses too many %s by their count, before validating them', async (field, overrides) => {
  const { client } = await createSignedInApp();

  const response = await client.putChart(randomUUID(), { content: buildContent(overrides) });

  expect(response).toMatchObject(buildRejection(`${field}: Too big`));
});

it('collects the issues of one invalid measure only', () => {
  const content = buildContent({ measureCount: 500, measure: { repeatCount: 17 } });

  expect(chartContentSchema.safeParse(content).error.issues).toHaveLength(1);
});

it.each([
  ['truncated JSON', '{"version":', 'Malformed JSON'],
  ['an empty body', '', 'Malformed JSON'],
  ['null', 'null', 'expected object'],
  ['deeply nested arrays', '['.repeat(7000) + ']'.repeat(7000), 'expected object'],
])('answers 400 to %s', async (_, body, messagePart) => {
  const { client } = await createSignedInApp();

  expect(await client.send('PUT', CHART_PATH, { body })).toMatchObject(buildRejection(messagePart));
  expect(await client.send('POST', '/auth/google', { body })).toMatchObject(
    buildRejection(messagePart),
  );
});

it.each([
  ['GET', '/charts?since=-1', 'since'],
  ['GET', '/charts?since=2026-03-01', 'since'],
  ['GET', '/charts?since=1e30', 'since'],
  ['GET', '/charts?since=1&since=2', 'since'],
  ['DELETE', `${CHART_PATH}?writeId=${randomUUID()}`, 'version'],
  ['DELETE', `${CHART_PATH}?version=1`, 'writeId'],
  ['PUT', '/charts/%E0%A4%A', 'id'],
])('answers 400 to an invalid parameter of %s (case %#)', async (method, path, parameter) => {
  const { client } = await createSignedInApp();

  expect(await client.send(method, path)).toMatchObject(buildRejection(`${parameter}: `));
});

it('answers 415 to a body that is not declared as JSON', async () => {
  const { client } = await createSignedInApp();

  const response = await client.send('PUT', CHART_PATH, {
    body: buildUpload(),
    headers: { 'Content-Type': 'text/plain' },
  });

  expect(response).toMatchObject({ status: 415, body: { code: 'invalid_request' } });
});

it('answers 404 to an unknown route', async () => {
  const { guest } = await createTestApp();

  expect(await guest.send('GET', '/songs')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
