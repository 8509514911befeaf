import { getMeasureAt } from '@/src/chart/measures';
import type { TimeSig } from '@/src/chart/model';
import { getMeasureTimeSig } from '@/src/chart/time-signatures';
import { MEASURE_LIMIT_MESSAGE } from '@/src/components/arrange/messages';
import { useEditor } from '@/src/context/editor-context';
import { useServices } from '@/src/context/services-context';
import { canInsertFill, insertFill } from '@/src/data/insert-fill';
import { canInsertPattern, getInsertionRange, insertPattern } from '@/src/data/insert-pattern';
import type { Pattern } from '@/src/data/pattern';

import type { InsertOptions } from './insert-options';

interface PatternInsertion {
  /** The time signature of the selected measure. */
  timeSig: TimeSig;
  /** Returns why `pattern` cannot be inserted, or undefined if it can. */
  getDisabledReason: (pattern: Pattern) => string | undefined;
  /** Inserts `pattern` as one undo step and selects the last measure written. */
  applyPattern: (pattern: Pattern) => void;
}

export function usePatternInsertion({
  collectionName,
  measureCount,
  isRudimentTitled,
}: InsertOptions): PatternInsertion {
  const content = useEditor((state) => state.content);
  const measureIndex = useEditor((state) => state.selectedMeasureIndex);
  const applyEdit = useEditor((state) => state.applyEdit);
  const { createId } = useServices();
  const timeSig = getMeasureTimeSig(content, getMeasureAt(content, measureIndex));

  if (collectionName === 'Fills') {
    return {
      timeSig,
      getDisabledReason: (fill) =>
        canInsertFill(timeSig, fill) ? undefined : `Does not fit a ${timeSig} measure.`,
      applyPattern: (fill) =>
        applyEdit('Insert fill', (current) => insertFill(current, measureIndex, fill)),
    };
  }

  const isTitled = collectionName === 'Rudiments' && isRudimentTitled;
  const placement = { measureIndex, measureCount, isTitled };
  return {
    timeSig,
    getDisabledReason: (pattern) =>
      canInsertPattern(content, { ...placement, pattern }) ? undefined : MEASURE_LIMIT_MESSAGE,
    applyPattern: (pattern) => {
      const insertion = { ...placement, pattern };
      applyEdit(
        `Insert ${pattern.name}`,
        (current) => insertPattern(current, insertion, createId),
        {
          selectedMeasureIndex: getInsertionRange(content, insertion).endIndex,
        },
      );
    },
  };
}
