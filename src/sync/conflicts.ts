import { pick } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';
import { markAsCopy } from '@/src/storage/chart-repository';
import type { ChartSummary } from '@/src/storage/chart-summary';
import type { RecordStore } from '@/src/storage/record-store';

import { rebaseRecord } from './merge';
import { commitCopy, type CopyOptions } from './ownership';

export type ConflictChoice = 'mine' | 'theirs' | 'both';

export interface Conflict {
  mine: { content: ChartContent; updatedAt: string };
  /** `content` is null when the chart was deleted on another device. */
  theirs: { content: ChartContent | null; updatedAt: string };
}

export function getConflict(records: RecordStore, summary: ChartSummary): Conflict | undefined {
  const record = summary.syncState === 'conflict' ? records.getRecord(summary.id) : undefined;
  if (!record?.conflict) return undefined;
  return {
    mine: pick(record, ['content', 'updatedAt']),
    theirs: pick(record.conflict, ['content', 'updatedAt']),
  };
}

/** Throws a StorageError, and keeps the conflict, when the copy for `both` cannot be saved. */
export function resolveConflict(options: CopyOptions, id: string, choice: ConflictChoice): void {
  const { records } = options;
  const record = records.getRecord(id);
  if (!record?.conflict) return;
  const { version, updatedAt, content } = record.conflict;
  // The error describes a server version after the conflicting one, so it outlasts the choice.
  const rebased = { ...rebaseRecord(record, version), syncError: record.syncError };

  if (choice === 'both') {
    commitCopy(options, { ...record, content: markAsCopy(record.content) }, record.ownerId);
  }
  if (choice === 'mine') records.putRecord(rebased);
  else if (content) records.putRecord({ ...rebased, content, updatedAt, syncState: 'synced' });
  else records.removeRecord(id);
  records.flush();
}
