import { getEventDrawing } from '../chord/event-drawing';
import { createGroup, type DisplayItem } from '../display-list';
import { drawBeams } from './beams';
import type { MeasureLayout } from './measure-layout';
import { drawTuplet } from './tuplets';

export interface MeasureDrawing {
  items: DisplayItem[];
  /** No item is above this. */
  top: number;
}

/** Draws the chords, rests, beams and tuplets of a measure whose columns are at `columnXs`. */
export function drawNotes({ columns }: MeasureLayout, columnXs: readonly number[]): MeasureDrawing {
  const items: DisplayItem[] = [];
  let top = 0;
  let tupletX = 0;
  let tupletY = 0;
  for (let index = 0; index < columns.length; index++) {
    const { shape, stemTop, tuplet } = columns[index];
    if (!shape) continue;
    const x = columnXs[index];
    const drawing = getEventDrawing(shape, stemTop);
    items.push(createGroup('event', drawing.items, x, 0));

    let { nextMarkY } = drawing;
    if (tuplet) {
      if (tuplet.isFirst) tupletX = x;
      tupletY = tuplet.isFirst ? nextMarkY : Math.min(tupletY, nextMarkY);
      if (tuplet.isLast) nextMarkY = drawTuplet(items, tuplet, tupletX, x, tupletY);
    }
    if (nextMarkY < top) top = nextMarkY;
  }
  drawBeams(items, columns, columnXs);
  return { items, top };
}
