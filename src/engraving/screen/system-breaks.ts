import type { StaffMeasure } from '../score/staff-measures';
import { CLEF, getTimeSigSymbol } from '../system/staff-symbols';
import { estimateMeasureWidth } from './measure-width';

/** `startIndex` and the exclusive `endIndex` are indexes into the score's `staffMeasures`. */
export interface SystemRange {
  startIndex: number;
  endIndex: number;
  estimatedWidth: number;
}

/** Puts as many measures on each system as fit `width`, and at least one. */
export function breakSystems(
  staffMeasures: readonly StaffMeasure[],
  width: number,
  isEditing: boolean,
): SystemRange[] {
  const ranges: SystemRange[] = [];
  let range: SystemRange | undefined;
  let index = 0;
  while (index < staffMeasures.length) {
    const staffMeasure = staffMeasures[index];
    const { measure, timeSig, playCount } = staffMeasure;
    let addedWidth = estimateMeasureWidth(staffMeasure, isEditing);
    if (playCount) addedWidth += estimateMeasureWidth(staffMeasures[index + 1], isEditing);
    if (index === 0 || timeSig !== staffMeasures[index - 1].timeSig)
      addedWidth += getTimeSigSymbol(timeSig).width;

    if (!range || measure.section !== undefined || range.estimatedWidth + addedWidth > width) {
      range = { startIndex: index, endIndex: index, estimatedWidth: CLEF.width };
      ranges.push(range);
    }
    index += playCount ? 2 : 1;
    range.endIndex = index;
    range.estimatedWidth += addedWidth;
  }
  return ranges;
}
