import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2026-03-01T10:00:00.000Z';

export function buildContent({ measureCount = 1, noteCount = 1, measure = {}, ...overrides } = {}) {
  const notes = Array.from({ length: noteCount }, (_, index) => ({
    piece: 'kick',
    slot: index % 56,
    articulation: 'normal',
  }));
  const measureOrder = Array.from({ length: measureCount }, () => randomUUID());
  const fields = {
    subdivision: 16,
    notes,
    repeatStart: false,
    repeatEnd: false,
    repeatCount: 2,
    ...measure,
  };
  return {
    title: 'Test chart',
    timeSig: '4/4',
    bpm: 120,
    defaultSubdivision: 16,
    measureOrder,
    measures: Object.fromEntries(measureOrder.map((id) => [id, { id, ...fields }])),
    hairpins: [],
    ...overrides,
  };
}

export function buildUpload(overrides = {}) {
  return {
    version: 1,
    writeId: randomUUID(),
    formatVersion: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    content: buildContent(),
    ...overrides,
  };
}
