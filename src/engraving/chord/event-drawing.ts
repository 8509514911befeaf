import { translateItem, type DisplayItem } from '../display-list';
import { GLYPHS } from '../generated/glyphs';
import type { EventDrawing, EventShape } from './event-shape';
import { createStem } from './stems';

const FIRST_MARK_GAP = 0.5;
export const NEXT_MARK_GAP = 0.3;

/** Completes `shape` with a stem that ends at `stemTop`, and with the marks above that stem. */
export function getEventDrawing(shape: EventShape, stemTop: number): EventDrawing {
  const { drawingCache } = shape;
  for (let index = 0; index < drawingCache.length; index++) {
    if (drawingCache[index].stemTop === stemTop) return drawingCache[index];
  }
  const drawing = drawEvent(shape, stemTop);
  drawingCache.push(drawing);
  return drawing;
}

function drawEvent(shape: EventShape, stemTop: number): EventDrawing {
  const items: DisplayItem[] = [...shape.items];
  if (shape.stem) items.push(createStem(stemTop, shape.stem.bottom));
  // Marks never lie inside the staff.
  let nextMarkY = Math.min(stemTop, 0) - FIRST_MARK_GAP;
  for (const mark of shape.marks) {
    items.push(translateItem(mark, 0, nextMarkY));
    nextMarkY += GLYPHS[mark.glyph].top * mark.scale - NEXT_MARK_GAP;
  }
  return { stemTop, items, nextMarkY };
}
