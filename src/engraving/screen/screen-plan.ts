import { isEqual } from 'es-toolkit';

import type { ChartContent, Measure } from '@/src/chart/model';

import { buildScore, type Score } from '../score/score';
import { createStaffMeasure } from '../score/staff-measures';
import { estimateMeasureWidth } from './measure-width';
import { breakSystems, type SystemRange } from './system-breaks';
import { estimateSystemExtents } from './system-extents';

interface PlanOptions {
  width: number;
  isCompact: boolean;
  isEditing: boolean;
}

/** The box reserved for a system, in staff spaces. */
export interface PlannedSystem {
  readonly y: number;
  readonly height: number;
  readonly startMeasureIndex: number;
  readonly measureCount: number;
  readonly range: SystemRange;
  /** From the top of the box to the top staff line. */
  readonly staffY: number;
}

interface ScreenPlan {
  readonly content: ChartContent;
  readonly options: PlanOptions;
  readonly score: Score;
  readonly systems: readonly PlannedSystem[];
}

/** Half the smallest distance between the marks of neighbouring systems. */
export const SYSTEM_PADDING = 1;

/** The latest plan of each chart. Edits within a measure keep the identity of `measureOrder`. */
const planCache = new WeakMap<ChartContent['measureOrder'], ScreenPlan>();

export function getScreenPlan(content: ChartContent, options: PlanOptions): ScreenPlan {
  const previous = planCache.get(content.measureOrder);
  const plan = (previous && updatePlan(previous, content, options)) ?? buildPlan(content, options);
  planCache.set(content.measureOrder, plan);
  return plan;
}

function buildPlan(content: ChartContent, options: PlanOptions): ScreenPlan {
  const { width, isCompact, isEditing } = options;
  const score = buildScore(content, isCompact);
  const { staffMeasures } = score;
  let nextY = 0;
  const systems = breakSystems(staffMeasures, width, isEditing).map((range): PlannedSystem => {
    const { above, below } = estimateSystemExtents(score, range, width);
    const startMeasureIndex = staffMeasures[range.startIndex].measureIndex;
    const last = staffMeasures[range.endIndex - 1];
    const measureCount = last.measureIndex + last.measures.length - startMeasureIndex;
    const y = nextY;
    const height = above + below + 2 * SYSTEM_PADDING;
    nextY += height;
    return { y, height, startMeasureIndex, measureCount, range, staffY: SYSTEM_PADDING + above };
  });
  return { content, options, score, systems };
}

/** Reuses the systems of `plan`. Returns undefined when `content` or `options` may move one. */
function updatePlan(
  plan: ScreenPlan,
  content: ChartContent,
  options: PlanOptions,
): ScreenPlan | undefined {
  const { timeSig, hairpins, swing, measureOrder, measures } = content;
  const hasSameChartMarks =
    timeSig === plan.content.timeSig &&
    hairpins === plan.content.hairpins &&
    swing === plan.content.swing;
  if (!hasSameChartMarks || !isEqual(options, plan.options)) return undefined;
  if (measures === plan.content.measures) return plan;
  if (options.isCompact) return undefined;

  const staffMeasures = plan.score.staffMeasures.slice();
  for (let index = 0; index < measureOrder.length; index++) {
    const measure = measures[measureOrder[index]];
    const previous = staffMeasures[index];
    if (measure === previous.measure) continue;
    if (!isEqual(pickMarks(measure), pickMarks(previous.measure))) return undefined;
    staffMeasures[index] = createStaffMeasure(measure, index, previous.timeSig);
    const measureWidth = estimateMeasureWidth(staffMeasures[index], options.isEditing);
    if (measureWidth !== estimateMeasureWidth(previous, options.isEditing)) return undefined;
  }
  return { ...plan, content, score: { ...plan.score, staffMeasures } };
}

/** Returns everything but the notes. Stickings reserve one row, whichever hands they name. */
function pickMarks(measure: Measure): object {
  return { ...measure, notes: undefined, stickings: measure.stickings !== undefined };
}
