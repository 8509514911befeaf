import { clamp } from 'es-toolkit';

import { getMeasureGrid } from '@/src/chart/slot-grid';

import { getUnionBounds } from './bounds';
import { HEAD_CENTER_X } from './chord/noteheads';
import type { DisplayItem } from './display-list';
import type { SystemContent } from './score/score';
import { drawSystem } from './system/draw-system';
import type { MarkOptions } from './system/marks-above';
import { getNaturalWidth, getTickX } from './system/spacing';
import { planSystem } from './system/system-plan';
import { drawTempoMark } from './system/tempo-mark';
import type { PositionedMeasure, System } from './system/types';

/** Where a measure is within its system, with the system's `scale` already applied. */
export interface MeasureRegion {
  readonly measureIndex: number;
  /** The measures behind one compact sign share its range. */
  readonly left: number;
  readonly right: number;
  /** The centre of each slot. */
  readonly slotXs: readonly number[];
}

/** To draw it, translate by (0, `staffY`) from the top left of its box, then scale by `scale`. */
export interface SystemDrawing {
  readonly items: readonly DisplayItem[];
  /** Below 1 when the notation is too wide or too tall for its box at full size. */
  readonly scale: number;
  readonly staffY: number;
  readonly measures: readonly MeasureRegion[];
}

export interface SystemBox {
  readonly width: number;
  readonly height: number;
  /** The staff is this wide unless its notes need more. */
  readonly preferredWidth: number;
  /** The top staff line is here unless marks would leave the box. */
  readonly preferredStaffY: number;
  /** The part of `height` that stays empty at the top, and again at the bottom. */
  readonly padding: number;
}

/** Ignores the rounding error of a scale that fits exactly. */
const HEIGHT_TOLERANCE = 1e-6;

/** Draws a system inside a box whose size was chosen without laying the system out. */
export function fitSystem(
  content: SystemContent,
  box: SystemBox,
  marks?: MarkOptions,
): SystemDrawing {
  const plan = planSystem(content, { showAllMeasureNumbers: marks !== undefined });
  const naturalWidth = getNaturalWidth(plan);
  const drawAtScale = (scale: number): System => {
    const marginX = box.width / scale;
    const width = clamp(naturalWidth, box.preferredWidth / scale, marginX);
    return drawSystem(plan, { width, marginX, marks });
  };

  const maxHeight = box.height - 2 * box.padding;
  const tempoRight = getUnionBounds(drawTempoMark(marks?.tempo, marks?.swing)).right;
  let scale = Math.min(1, box.width / Math.max(plan.minWidth, tempoRight));
  let system = drawAtScale(scale);
  // A new scale moves the notes under the marks, so the height can change with it.
  while ((system.bottom - system.top) * scale > maxHeight + HEIGHT_TOLERANCE) {
    scale = maxHeight / (system.bottom - system.top);
    system = drawAtScale(scale);
  }

  const minStaffY = box.padding - system.top * scale;
  const maxStaffY = box.height - box.padding - system.bottom * scale;
  return {
    items: system.items,
    scale,
    staffY: clamp(box.preferredStaffY, minStaffY, maxStaffY),
    measures: system.measures.flatMap((measure) => listRegions(measure, scale)),
  };
}

/** The slots of the measures behind a compact sign advance across it once in total. */
function listRegions(measure: PositionedMeasure, scale: number): MeasureRegion[] {
  const { staffMeasure, grid } = measure.frame;
  return staffMeasure.measures.map((sourceMeasure, offset) => ({
    measureIndex: staffMeasure.measureIndex + offset,
    left: measure.left * scale,
    right: measure.right * scale,
    slotXs: getMeasureGrid(staffMeasure, sourceMeasure).slots.map(({ tick }) => {
      const signTick = (offset * grid.durationTicks + tick) / staffMeasure.measures.length;
      return (getTickX(measure, signTick) + HEAD_CENTER_X) * scale;
    }),
  }));
}
