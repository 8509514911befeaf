import { clamp } from 'es-toolkit';

import type { ChartContent } from '@/src/chart/model';
import { TIME_SIGS } from '@/src/chart/time-signatures';

import type { PaperSize } from '../paper';
import { buildScore } from '../score/score';
import type { Layer } from '../svg';
import { drawSystem } from '../system/draw-system';
import type { MarkOptions } from '../system/marks-above';
import { getNaturalWidth } from '../system/spacing';
import type { SystemPlan } from '../system/types';
import { getPageGeometry, MIN_STAFF_SPACE, NORMAL_STAFF_SPACE } from './page-geometry';
import { drawRunningHeader, drawTitleHeader } from './page-headers';
import { planPrintedSystems } from './system-breaks';
import {
  getMinStackHeight,
  spreadSystems,
  type PageSystem,
  type PrintedSystem,
} from './vertical-spacing';

export interface PageOptions {
  paperSize: PaperSize;
  /** Prints equal measures as repeat signs, and empty ones as multi-measure rests. */
  isCompact?: boolean;
  showCounts?: boolean;
  showDrumKey?: boolean;
  /** 4 by default. */
  measuresPerSystem?: 2 | 4;
}

export interface Page {
  header: Layer;
  systems: PageSystem[];
}

const LATER_SYSTEM_MARKS: MarkOptions = { numberedMeasureCount: 1 };

/** Lazy, so that an export keeps the display lists of only one page in memory. */
export function* layoutPages(content: ChartContent, options: PageOptions): Generator<Page> {
  const { showCounts = false, showDrumKey = false, measuresPerSystem = 4 } = options;
  const { lineWidth, contentBottom } = getPageGeometry(options.paperSize);
  const score = buildScore(content, options.isCompact);
  const maxWidth = lineWidth / MIN_STAFF_SPACE;
  const plans = planPrintedSystems(score, { measuresPerSystem, showCounts, maxWidth });
  const widestWidth = Math.max(...plans.map((plan) => plan.minWidth));
  const chartStaffSpace = clamp(lineWidth / widestWidth, MIN_STAFF_SPACE, NORMAL_STAFF_SPACE);

  const printSystem = (plan: SystemPlan, marks: MarkOptions): PrintedSystem => {
    // Only a single measure that is too wide for the smallest staff is reduced further.
    const staffSpace = Math.min(chartStaffSpace, lineWidth / plan.minWidth);
    const marginX = lineWidth / staffSpace;
    const width = keepsNaturalWidth(plan, measuresPerSystem)
      ? Math.min(getNaturalWidth(plan), marginX)
      : marginX;
    return { ...drawSystem(plan, { width, marginX, marks }), staffSpace };
  };

  const tempo = { bpm: content.bpm, beatUnit: TIME_SIGS[content.timeSig].beatUnit };
  let header = drawTitleHeader(content, lineWidth, showDrumKey);
  let systems = [
    printSystem(plans[0].plan, { numberedMeasureCount: 0, tempo, swing: score.swing }),
  ];
  let pageNumber = 1;
  const finishPage = (): Page => ({
    header: header.layer,
    systems: spreadSystems(systems, header.bottom, contentBottom),
  });

  for (const { plan, pageStartPlan } of plans.slice(1)) {
    const system = printSystem(plan, LATER_SYSTEM_MARKS);
    if (header.bottom + getMinStackHeight([...systems, system]) <= contentBottom) {
      systems.push(system);
    } else {
      yield finishPage();
      pageNumber += 1;
      header = drawRunningHeader(content.title, pageNumber, lineWidth);
      systems = [pageStartPlan === plan ? system : printSystem(pageStartPlan, LATER_SYSTEM_MARKS)];
    }
  }
  yield finishPage();
}

/**
 * True for the short last system of a chart or section. A section that is a single system is
 * justified instead, so that a page of exercises or a compact song has one right edge.
 */
function keepsNaturalWidth({ content }: SystemPlan, measuresPerSystem: number): boolean {
  const { staffMeasures, closingBarline, sectionLabel, previousTimeSig } = content;
  if (closingBarline === 'single' || staffMeasures.length === measuresPerSystem) return false;
  const isOnlySystem = previousTimeSig === undefined && closingBarline === 'final';
  return sectionLabel === undefined || isOnlySystem;
}
