import { isEqual } from 'es-toolkit';

import type { ChartContent, Measure } from '@/src/chart/model';

import { fitSystem, type SystemDrawing } from './fitted-system';
import { sliceScore, type Score } from './score/score';
import { getScreenPlan, SYSTEM_PADDING, type PlannedSystem } from './screen/screen-plan';

interface ScreenOptions {
  /** In staff spaces. */
  width: number;
  isCompact?: boolean;
  /** Reserves width for a note on every slot, so that taps do not move line breaks. */
  isEditing?: boolean;
}

export interface ScreenLayout {
  readonly height: number;
  /** In staff spaces. Each system starts where the previous one ends. */
  readonly systems: readonly Omit<PlannedSystem, 'range' | 'staffY'>[];
  /** A `measureIndex` outside the chart gives the nearest system. */
  findSystemIndex(measureIndex: number): number;
  /** Engraves one system. The result keeps its identity across layouts until that system changes. */
  getDrawing(systemIndex: number): SystemDrawing;
}

/** The last system of a chart or section is justified when it fills this much of the width. */
const MIN_JUSTIFIED_FILL = 0.52;

type DrawingInputs = Parameters<typeof fitSystem>;

/** Keyed by the first measure of a system. */
const drawingCache = new WeakMap<Measure, { inputs: DrawingInputs; drawing: SystemDrawing }>();

/** Divides a chart into systems from estimated sizes. No measure is laid out until it is drawn. */
export function layoutScreen(
  content: ChartContent,
  { width, isCompact = false, isEditing = false }: ScreenOptions,
): ScreenLayout {
  const { score, systems } = getScreenPlan(content, { width, isCompact, isEditing });
  const lastSystem = systems[systems.length - 1];
  const drawings = new Array<SystemDrawing | undefined>(systems.length);
  return {
    height: lastSystem.y + lastSystem.height,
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
  { range, height, staffY }: PlannedSystem,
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
