import { attempt } from 'es-toolkit';
import type { z } from 'zod';

import { FORMAT_VERSION } from '@/src/chart/model';
import { parseChartContent } from '@/src/chart/schema';

import type { StoredChart, Tombstone } from './generated/types.gen';
import { zStoredChart, zTombstone } from './generated/zod.gen';

type ChartRevision = Pick<StoredChart, 'id' | 'version' | 'writeId'>;

export type RemoteChart =
  | ({ kind: 'chart' } & Omit<StoredChart, 'formatVersion'>)
  | ({ kind: 'tombstone' } & Tombstone)
  | ({ kind: 'unreadable'; reason: 'newerFormat' | 'invalid' } & ChartRevision);

/** The fields that a chart has in every format version. The others pass through unchecked. */
export const chartEnvelopeSchema = zStoredChart
  .pick({ id: true, version: true, writeId: true })
  .loose();

export type ChartEnvelope = z.infer<typeof chartEnvelopeSchema>;

const chartMetadataSchema = zStoredChart.omit({ content: true, formatVersion: true });

/** Never throws, so that one unreadable chart does not fail the page that contains it. */
export function parseRemoteChart(envelope: ChartEnvelope): RemoteChart {
  const { id, version, writeId, formatVersion } = envelope;
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    return { kind: 'unreadable', reason: 'newerFormat', id, version, writeId };
  }
  const [, chart] = attempt(() => parseCurrentFormat(envelope));
  return chart ?? { kind: 'unreadable', reason: 'invalid', id, version, writeId };
}

function parseCurrentFormat(envelope: Record<string, unknown>): RemoteChart {
  if ('deletedAt' in envelope) return { kind: 'tombstone', ...zTombstone.parse(envelope) };
  const content = parseChartContent(envelope.content);
  return { kind: 'chart', ...chartMetadataSchema.parse(envelope), content };
}
