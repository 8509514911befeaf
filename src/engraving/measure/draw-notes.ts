import { createStem } from '../chord/stems';
import { translateItem, type DisplayItem } from '../display-list';
import { drawBeamGroup } from './beams';
import type { MeasureLayout } from './measure-layout';
import { drawMarks, drawTuplet, getFirstMarkY } from './stem-marks';

export interface MeasureDrawing {
  items: DisplayItem[];
  /** No item is above this. */
  top: number;
}

/** Draws the chords, rests, beams and stem marks of a measure whose columns are at `columnXs`. */
export function drawNotes(layout: MeasureLayout, columnXs: readonly number[]): MeasureDrawing {
  const items: DisplayItem[] = [];
  let top = 0;
  let tupletX = 0;
  let tupletY = 0;
  layout.columns.forEach(({ event, shape, stemTop }, columnIndex) => {
    if (!event || !shape) return;
    const x = columnXs[columnIndex];
    for (let index = 0; index < shape.items.length; index++) {
      items.push(translateItem(shape.items[index], x));
    }
    if (shape.stem) items.push(createStem(x, stemTop, shape.stem.bottom));

    let nextMarkY = getFirstMarkY(stemTop);
    if (shape.marks.length > 0) nextMarkY = drawMarks(items, shape.marks, x, nextMarkY);

    const { tuplet } = event;
    if (tuplet) {
      if (tuplet.isFirst) tupletX = x;
      tupletY = tuplet.isFirst ? nextMarkY : Math.min(tupletY, nextMarkY);
      if (tuplet.isLast) nextMarkY = drawTuplet(items, tuplet, tupletX, x, tupletY);
    }
    if (nextMarkY < top) top = nextMarkY;
  });
  for (const group of layout.beamGroups) drawBeamGroup(items, group, columnXs);
  return { items, top };
}
