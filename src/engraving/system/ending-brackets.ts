import { createLine, type DisplayItem } from '../display-list';
import { ENGRAVING_DEFAULTS } from '../generated/glyphs';
import type { EndingBracket } from '../score/endings';
import { createText } from '../text';
import type { PositionedMeasure } from './types';

export const ENDING_HOOK_LENGTH = 2;

const THICKNESS = ENGRAVING_DEFAULTS.repeatEndingLineThickness;
/** Separates the brackets of consecutive endings. */
const BARLINE_INSET = 0.25;
const LABEL_INSET = 0.6;
const LABEL_BASELINE = 1.75;

/** Draws the part of `ending` that lies over `measures`, with its line at y = 0. */
export function drawEndingBracket(
  ending: EndingBracket,
  measures: readonly PositionedMeasure[],
): DisplayItem[] {
  const coveredMeasures = measures.filter(({ frame }) => {
    const { measureIndex } = frame.staffMeasure;
    return measureIndex >= ending.startIndex && measureIndex <= ending.endIndex;
  });
  const first = coveredMeasures[0];
  const last = coveredMeasures[coveredMeasures.length - 1];
  const left = first.left + BARLINE_INSET;
  const right = last.right - BARLINE_INSET;

  const items: DisplayItem[] = [createLine('ending', left, 0, right - left, 0, THICKNESS)];
  if (first.frame.staffMeasure.measureIndex === ending.startIndex) {
    items.push(
      createHook(left),
      createText('ending', ending.label, left + LABEL_INSET, LABEL_BASELINE),
    );
  }
  const { staffMeasure } = last.frame;
  const reachesEnd = staffMeasure.measureIndex + staffMeasure.measures.length > ending.endIndex;
  if (ending.isClosed && reachesEnd) items.push(createHook(right));
  return items;
}

function createHook(x: number): DisplayItem {
  return createLine('ending', x, -THICKNESS / 2, 0, ENDING_HOOK_LENGTH, THICKNESS);
}
