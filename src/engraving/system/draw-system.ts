import { getUnionBounds } from '../bounds';
import { translateItems } from '../display-list';
import { drawNotes, type MeasureDrawing } from '../measure/draw-notes';
import { drawMeasureSign } from '../measure/measure-signs';
import { stackMarksAbove, type MarkOptions } from './marks-above';
import { drawMarksBelow } from './marks-below';
import { Skyline } from './skyline';
import { justifyMeasures } from './spacing';
import { drawStaff } from './staff-symbols';
import type { PositionedMeasure, System, SystemPlan } from './types';

interface SystemOptions {
  /** The length of the staff; at least the plan's `minWidth`. */
  width: number;
  /** Where text wraps; at least `width`. */
  marginX: number;
  /** Undefined omits all text and brackets above the staff. */
  marks: MarkOptions | undefined;
}

export function drawSystem(plan: SystemPlan, { width, marginX, marks }: SystemOptions): System {
  const measures = justifyMeasures(plan, width);
  const items = drawStaff(width);
  let top = 0;
  const itemSpans = measures.map((measure) => {
    const { frame, left, contentRight, right } = measure;
    const drawing = drawMeasureContent(measure);
    items.push(
      ...translateItems(frame.opening.items, left),
      ...translateItems(frame.closing.items, contentRight),
    );
    items.push(...drawing.items);
    top = Math.min(top, drawing.top);
    return { left: measure.contentLeft, right, items: drawing.items };
  });
  items.push(...translateItems(plan.courtesy.items, width - plan.courtesy.width));

  const skyline = new Skyline(itemSpans);
  if (marks) stackMarksAbove(skyline, plan.content, measures, marginX, marks);
  const marksBelow = drawMarksBelow(measures, plan.content.hairpins);
  items.push(...skyline.marks, ...marksBelow.items);
  return { items, measures, top: Math.min(top, skyline.top), bottom: marksBelow.bottom };
}

function drawMeasureContent({
  frame,
  columnXs,
  contentLeft,
  contentRight,
}: PositionedMeasure): MeasureDrawing {
  const { layout, staffMeasure } = frame;
  if (!layout.sign) return drawNotes(layout, columnXs);
  const items = drawMeasureSign(
    layout.sign,
    staffMeasure.measures.length,
    contentLeft,
    contentRight,
  );
  return { items, top: getUnionBounds(items).top };
}
