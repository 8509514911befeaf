import { listHairpinSpans, type HairpinSpan } from '@/src/chart/hairpin-spans';
import { listMeasures } from '@/src/chart/measures';
import type { ChartContent, Swing, TimeSig } from '@/src/chart/model';
import { formatPlayedMeasureCount, listPlayedSections } from '@/src/chart/repeats';
import { getMeasureTimeSig, TIME_SIGS } from '@/src/chart/time-signatures';

import { listEndingBrackets, type EndingBracket } from './endings';
import { compactStaffMeasures, createStaffMeasure, type StaffMeasure } from './staff-measures';

/** What a chart writes on the staff, before it is divided into systems. It holds no geometry. */
export interface Score {
  readonly staffMeasures: readonly StaffMeasure[];
  readonly hairpins: readonly HairpinSpan[];
  /** By measure index. */
  readonly hasHairpin: readonly boolean[];
  readonly endings: readonly EndingBracket[];
  /** Labels such as "VERSE · 16", by the index of the section's first measure. */
  readonly sectionLabels: ReadonlyMap<number, string>;
  /** Undefined when the chart's swing changes no note. */
  readonly swing: Swing | undefined;
}

/** The part of a score on one system. Equal values give equal drawings. */
export interface SystemContent extends Pick<Score, 'staffMeasures' | 'hairpins' | 'endings'> {
  readonly sectionLabel: string | undefined;
  /** Undefined on the first system. */
  readonly previousTimeSig: TimeSig | undefined;
  /** Undefined on the last system. */
  readonly nextTimeSig: TimeSig | undefined;
  /** Applies unless a repeat ends there. */
  readonly closingBarline: 'single' | 'double' | 'final';
}

export function buildScore(content: ChartContent, isCompact = false): Score {
  const measures = listMeasures(content);
  const hairpins = listHairpinSpans(content);
  const hasHairpin = new Array<boolean>(measures.length).fill(false);
  for (const { start, end } of hairpins)
    hasHairpin.fill(true, start.measureIndex, end.measureIndex + 1);
  const staffMeasures = measures.map((measure, measureIndex) =>
    createStaffMeasure(measure, measureIndex, getMeasureTimeSig(content, measure)),
  );
  const hasSections = measures.some((measure) => measure.section !== undefined);
  return {
    staffMeasures: isCompact ? compactStaffMeasures(staffMeasures, hasHairpin) : staffMeasures,
    hairpins,
    hasHairpin,
    endings: listEndingBrackets(measures),
    sectionLabels: new Map(hasSections ? listSectionLabels(content) : []),
    swing:
      content.swing && isSwingAudible(content.swing, staffMeasures) ? content.swing : undefined,
  };
}

/** `startIndex` and the exclusive `endIndex` are indexes into `score.staffMeasures`. */
export function sliceScore(score: Score, startIndex: number, endIndex: number): SystemContent {
  const staffMeasures = score.staffMeasures.slice(startIndex, endIndex);
  const next = score.staffMeasures.at(endIndex);
  const firstMeasureIndex = staffMeasures[0].measureIndex;
  const overlapsSystem = (first: number, last: number): boolean =>
    last >= firstMeasureIndex && first < (next?.measureIndex ?? Infinity);
  return {
    staffMeasures,
    hairpins: score.hairpins.filter(({ start, end }) =>
      overlapsSystem(start.measureIndex, end.measureIndex),
    ),
    endings: score.endings.filter((ending) => overlapsSystem(ending.startIndex, ending.endIndex)),
    sectionLabel: score.sectionLabels.get(firstMeasureIndex),
    previousTimeSig: startIndex > 0 ? score.staffMeasures[startIndex - 1].timeSig : undefined,
    nextTimeSig: next?.timeSig,
    closingBarline: getBarlineBefore(next),
  };
}

function listSectionLabels(content: ChartContent): [measureIndex: number, label: string][] {
  return listPlayedSections(content).map(({ startIndex, name, playedMeasureCount }) => [
    startIndex,
    `${name.toUpperCase()} · ${formatPlayedMeasureCount(playedMeasureCount)}`,
  ]);
}

function getBarlineBefore(next: StaffMeasure | undefined): SystemContent['closingBarline'] {
  if (!next) return 'final';
  return next.measure.section === undefined ? 'single' : 'double';
}

/** Eighth notes do not swing in x/8. */
function isSwingAudible(
  { percent, subdivision }: Swing,
  staffMeasures: readonly StaffMeasure[],
): boolean {
  return (
    percent > 0 && staffMeasures.some(({ timeSig }) => subdivision > TIME_SIGS[timeSig].beatUnit)
  );
}
