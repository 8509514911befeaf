import { sliceScore, type Score } from '../score/score';
import { planSystem } from '../system/system-plan';
import type { SystemPlan } from '../system/types';

export interface PrintedSystemPlan {
  readonly plan: SystemPlan;
  /** Replaces `plan` at the top of a page, where a measure repeat sign has nothing to refer to. */
  readonly pageStartPlan: SystemPlan;
  /** The width at which both plans fit. */
  readonly minWidth: number;
}

interface BreakOptions {
  measuresPerSystem: number;
  showCounts: boolean;
  /** The width of a line at the smallest staff size. */
  maxWidth: number;
}

/** Groups `measuresPerSystem` measures at a time, and halves a group until its parts fit. */
export function planPrintedSystems(score: Score, options: BreakOptions): PrintedSystemPlan[] {
  const plans: PrintedSystemPlan[] = [];
  let startIndex = 0;
  while (startIndex < score.staffMeasures.length) {
    const endIndex = findGroupEnd(score, startIndex, options.measuresPerSystem);
    plans.push(...splitToFit(score, startIndex, endIndex, options));
    startIndex = endIndex;
  }
  return plans;
}

function findGroupEnd(score: Score, startIndex: number, maxCount: number): number {
  const { staffMeasures } = score;
  const maxIndex = Math.min(startIndex + maxCount, staffMeasures.length);
  let endIndex = startIndex + 1;
  while (endIndex < maxIndex && staffMeasures[endIndex].measure.section === undefined) endIndex++;
  return canBreakBefore(score, endIndex) ? endIndex : endIndex - 1;
}

function splitToFit(
  score: Score,
  startIndex: number,
  endIndex: number,
  options: BreakOptions,
): PrintedSystemPlan[] {
  const plan = planPrintedSystem(score, startIndex, endIndex, options.showCounts);
  if (plan.minWidth <= options.maxWidth) return [plan];

  const middleIndex = Math.ceil((startIndex + endIndex) / 2);
  const breakIndex = [middleIndex, middleIndex - 1].find(
    (index) => index > startIndex && index < endIndex && canBreakBefore(score, index),
  );
  if (breakIndex === undefined) return [plan];
  return [
    ...splitToFit(score, startIndex, breakIndex, options),
    ...splitToFit(score, breakIndex, endIndex, options),
  ];
}

function canBreakBefore({ staffMeasures }: Score, index: number): boolean {
  return staffMeasures[index - 1].playCount === undefined;
}

function planPrintedSystem(
  score: Score,
  startIndex: number,
  endIndex: number,
  showCounts: boolean,
): PrintedSystemPlan {
  const options = { showCounts, showCourtesyTimeSig: true };
  const content = sliceScore(score, startIndex, endIndex);
  const plan = planSystem(content, options);
  const [first, ...others] = content.staffMeasures;
  const pageStartPlan =
    first.sign === 'measureRepeat'
      ? planSystem(
          { ...content, staffMeasures: [{ ...first, sign: undefined }, ...others] },
          options,
        )
      : plan;
  return { plan, pageStartPlan, minWidth: Math.max(plan.minWidth, pageStartPlan.minWidth) };
}
