import type { StaffMeasure } from '../score/staff-measures';
import { CLEF, getTimeSigSymbol, SYMBOL_PADDING } from '../system/staff-symbols';
import { estimateMeasureWidth } from './measure-width';

/** `startIndex` and the exclusive `endIndex` are indexes into the score's `staffMeasures`. */
export interface SystemRange {
  startIndex: number;
  endIndex: number;
  estimatedWidth: number;
}

const EMPTY_SYSTEM_WIDTH = CLEF.width + SYMBOL_PADDING;

export function breakSystems(
  staffMeasures: readonly StaffMeasure[],
  width: number,
  isEditing: boolean,
): SystemRange[] {
  const measureWidths = staffMeasures.map((staffMeasure, index) => {
    const { timeSig } = staffMeasure;
    const showsTimeSig = index === 0 || timeSig !== staffMeasures[index - 1].timeSig;
    const timeSigWidth = showsTimeSig ? getTimeSigSymbol(timeSig).width : 0;
    return timeSigWidth + estimateMeasureWidth(staffMeasure, isEditing);
  });

  const ranges: SystemRange[] = [];
  let startIndex = 0;
  while (startIndex < staffMeasures.length) {
    const range = fillSystem(staffMeasures, measureWidths, startIndex, width);
    ranges.push(range);
    startIndex = range.endIndex;
  }
  return ranges;
}

/**
 * Takes the rest of the section if it fits `width`. Otherwise it prefers to end at a compact sign or
 * after an even number of measures, so that phrases line up from one system to the next.
 */
function fillSystem(
  staffMeasures: readonly StaffMeasure[],
  measureWidths: readonly number[],
  startIndex: number,
  width: number,
): SystemRange {
  const range = { startIndex, endIndex: startIndex, estimatedWidth: EMPTY_SYSTEM_WIDTH };
  let estimatedWidth = EMPTY_SYSTEM_WIDTH;
  for (let endIndex = startIndex + 1; ; endIndex++) {
    estimatedWidth += measureWidths[endIndex - 1];
    const { playCount, sign } = staffMeasures[endIndex - 1];
    if (playCount) continue;

    const isEmpty = range.endIndex === startIndex;
    if (!isEmpty && estimatedWidth > width) return range;
    const endsSection =
      endIndex === staffMeasures.length || staffMeasures[endIndex].measure.section !== undefined;
    const endsPhrase = sign !== undefined || (endIndex - startIndex) % 2 === 0;
    if (isEmpty || endsSection || endsPhrase) {
      range.endIndex = endIndex;
      range.estimatedWidth = estimatedWidth;
    }
    if (endsSection) return range;
  }
}
