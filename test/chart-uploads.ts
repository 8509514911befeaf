import { randomUUID } from 'node:crypto';

import type { ChartUpload } from '@/src/api/generated/types.gen';
import { FORMAT_VERSION } from '@/src/chart/model';

import { buildChart } from './chart-builders';

const TIMESTAMP = '2026-03-01T10:00:00.000Z';

export function buildUpload(overrides: Partial<ChartUpload> = {}): ChartUpload {
  return {
    version: 1,
    writeId: randomUUID(),
    formatVersion: FORMAT_VERSION,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    content: buildChart(),
    ...overrides,
  };
}
