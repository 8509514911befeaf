import { partition } from 'es-toolkit';

import type { TimeSig } from '@/src/chart/model';
import { formatCount } from '@/src/chart/text';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { FILLS } from '@/src/data/fills';
import { GROOVES } from '@/src/data/grooves';
import type { Pattern } from '@/src/data/pattern';
import { RUDIMENTS } from '@/src/data/rudiments';

export const COLLECTION_NAMES = ['Grooves', 'Fills', 'Rudiments'] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** Lists a collection, starting with the patterns that suit a measure in `timeSig`. */
export function listPatterns(collectionName: CollectionName, timeSig: TimeSig): readonly Pattern[] {
  if (collectionName === 'Rudiments') return RUDIMENTS;
  if (collectionName === 'Grooves') {
    return partition(GROOVES, (groove) => groove.timeSig === timeSig).flat();
  }
  const { beatUnit } = TIME_SIGS[timeSig];
  return partition(FILLS, (fill) => TIME_SIGS[fill.timeSig].beatUnit === beatUnit).flat();
}

/** Returns "Rock · 4/4" or "Latin · 2 measures", and for a fill "Rock · 2 beats". */
export function describePattern(collectionName: CollectionName, pattern: Pattern): string {
  const { category, timeSig, measures } = pattern;
  if (collectionName === 'Fills') {
    const { beatCount, beatUnit } = TIME_SIGS[timeSig];
    return `${category} · ${formatCount(beatCount, beatUnit === 4 ? 'beat' : 'eighth')}`;
  }
  return `${category} · ${measures.length > 1 ? formatCount(measures.length, 'measure') : timeSig}`;
}
