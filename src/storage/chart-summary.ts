import { deburr, isSubset, pick } from 'es-toolkit';
import { z } from 'zod';

import type { ChartContent } from '@/src/chart/model';

import { chartRecordSchema, contentSchema, type ChartRecord, type SyncState } from './chart-record';

const PREVIEW_MEASURE_COUNT = 2;

/** The fields of a summary that the index file stores. */
export const storedSummarySchema = chartRecordSchema
  .pick({
    id: true,
    ownerId: true,
    updatedAt: true,
    deletedAt: true,
    version: true,
    syncState: true,
    syncError: true,
  })
  .extend({
    measureCount: z.int().min(1),
    /** The chart cut to two measures from its first note on, for the thumbnail. */
    preview: contentSchema,
  });

export type StoredSummary = z.infer<typeof storedSummarySchema>;

export interface ChartSummary
  extends StoredSummary, Pick<ChartContent, 'title' | 'timeSig' | 'bpm'> {
  searchKey: string;
}

export function summarizeRecord(record: ChartRecord): ChartSummary {
  return completeSummary({
    ...pick(record, [
      'id',
      'ownerId',
      'updatedAt',
      'deletedAt',
      'version',
      'syncState',
      'syncError',
    ]),
    measureCount: record.content.measureOrder.length,
    preview: createPreview(record.content),
  });
}

export function completeSummary(stored: StoredSummary): ChartSummary {
  const { title, timeSig, bpm } = stored.preview;
  return { ...stored, title, timeSig, bpm, searchKey: getSearchKey(title) };
}

/** Keeps the charts whose title contains every word of `query`, ignoring case and accents. */
export function searchSummaries(
  summaries: readonly ChartSummary[],
  query: string,
): readonly ChartSummary[] {
  const words = getSearchKey(query).match(/\S+/g);
  if (!words) return summaries;
  return summaries.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
}

/** A chart shows its sync state only while its owner, `userId`, is signed in. */
export function getSyncBadge(summary: ChartSummary, userId: string | undefined): SyncState {
  return summary.ownerId === userId ? summary.syncState : 'local';
}

/** Upper case, because the lower case of a Greek sigma depends on its position in the word. */
function getSearchKey(text: string): string {
  return deburr(text.normalize('NFD')).toUpperCase();
}

function createPreview(content: ChartContent): ChartContent {
  const firstNotesIndex = content.measureOrder.findIndex(
    (id) => content.measures[id].notes.length > 0,
  );
  const endIndex = Math.max(firstNotesIndex, 0) + PREVIEW_MEASURE_COUNT;
  const measureOrder = content.measureOrder.slice(0, endIndex).slice(-PREVIEW_MEASURE_COUNT);
  return {
    ...content,
    measureOrder,
    measures: pick(content.measures, measureOrder),
    hairpins: content.hairpins.filter(({ startMeasureId, endMeasureId }) =>
      isSubset(measureOrder, [startMeasureId, endMeasureId]),
    ),
  };
}
