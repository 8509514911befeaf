import { isEqual } from 'es-toolkit';

import type { ChartContent, Measure } from '@/src/chart/model';

import { fitSystem, type SystemDrawing } from './fitted-system';
import { buildScore, sliceScore, type Score } from './score/score';
import { breakSystems, type SystemRange } from './screen/system-breaks';
import { estimateSystemExtents } from './screen/system-extents';

interface ScreenOptions {
  /** In staff spaces. */
  width: number;
  isCompact?: boolean;
  /** Reserves width for a note on every slot, so that taps do not move line breaks. */
  isEditing?: boolean;
}

/** In staff spaces. Each system starts where the previous one ends. */
export interface ScreenSystem {
  readonly y: number;
  readonly height: number;
  readonly startMeasureIndex: number;
  readonly measureCount: number;
}

export interface ScreenLayout {
  readonly height: number;
  readonly systems: readonly ScreenSystem[];
  /** A `measureIndex` outside the chart gives the nearest system. */
  findSystemIndex(measureIndex: number): number;
  /** Engraves one system. The result keeps its identity across layouts until that system changes. */
  getDrawing(systemIndex: number): SystemDrawing;
}

interface ReservedSystem extends ScreenSystem {
  readonly range: SystemRange;
  readonly staffY: number;
}

/** Half the smallest distance between the marks of neighbouring systems. */
const SYSTEM_PADDING = 1;
/** The last system of a chart or section is justified when it fills this much of the width. */
const MIN_JUSTIFIED_FILL = 0.55;

type DrawingInputs = Parameters<typeof fitSystem>;

/** Keyed by the first measure of a system. */
const drawingCache = new WeakMap<Measure, { inputs: DrawingInputs; drawing: SystemDrawing }>();

/** Divides a chart into systems from estimated sizes. No measure is laid out until it is drawn. */
export function layoutScreen(
  content: ChartContent,
  { width, isCompact = false, isEditing = false }: ScreenOptions,
): ScreenLayout {
  const score = buildScore(content, isCompact);
  let totalHeight = 0;
  const systems = breakSystems(score.staffMeasures, width, isEditing).map(
    (range): ReservedSystem => {
      const { above, below } = estimateSystemExtents(score, range, width);
      const startMeasureIndex = score.staffMeasures[range.startIndex].measureIndex;
      const last = score.staffMeasures[range.endIndex - 1];
      const measureCount = last.measureIndex + last.measures.length - startMeasureIndex;
      const y = totalHeight;
      const height = above + below + 2 * SYSTEM_PADDING;
      totalHeight += height;
      return { y, height, startMeasureIndex, measureCount, range, staffY: SYSTEM_PADDING + above };
    },
  );

  const drawings = new Array<SystemDrawing | undefined>(systems.length);
  return {
    height: totalHeight,
    systems,
    findSystemIndex: (measureIndex) =>
      Math.max(
        0,
        systems.findLastIndex((system) => system.startMeasureIndex <= measureIndex),
      ),
    getDrawing: (systemIndex) =>
      (drawings[systemIndex] ??= getCachedDrawing(
        getDrawingInputs(score, systems[systemIndex], width),
      )),
  };
}

function getDrawingInputs(
  score: Score,
  { range, height, staffY }: ReservedSystem,
  width: number,
): DrawingInputs {
  const { startIndex, endIndex, estimatedWidth } = range;
  const content = sliceScore(score, startIndex, endIndex);
  const isShort =
    content.closingBarline !== 'single' && estimatedWidth < width * MIN_JUSTIFIED_FILL;
  const preferredWidth = isShort ? estimatedWidth : width;
  return [
    content,
    { width, height, preferredWidth, preferredStaffY: staffY, padding: SYSTEM_PADDING },
    { numberedMeasureCount: Infinity, swing: startIndex === 0 ? score.swing : undefined },
  ];
}

function getCachedDrawing(inputs: DrawingInputs): SystemDrawing {
  const cacheKey = inputs[0].staffMeasures[0].measure;
  const entry = drawingCache.get(cacheKey);
  if (entry && isEqual(entry.inputs, inputs)) return entry.drawing;
  const drawing = fitSystem(...inputs);
  drawingCache.set(cacheKey, { inputs, drawing });
  return drawing;
}
