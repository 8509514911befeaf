import { MIN_REPEAT_COUNT } from '@/src/chart/model';
import { sortBy, uniqBy } from 'es-toolkit';
import type { MeasureDraft } from '../import-chart';
import { assertMeasureCount } from '../import-limits';
import type { WarningCollector } from '../import-warnings';
import type { HeadedSystem } from './annotations';
import type { TabBar } from './bars';
import { isCountLine } from './count-line';
import { isBracketLine, isRepeatLine, parseRepeatCount } from './repeat-marks';

/** The text of one bracket: "--x3--" in "|--x3--|" or "<--x3-->". */
const BRACKET_TEXT = /[^|<>[\]/\\ ][^|<>[\]/\\]*/g;

export interface AnnotatedSystem extends HeadedSystem {
  bars: TabBar[];
  /** Index of the system's first bar among all bars of the tab. */
  firstBarIndex: number;
}

/** The indexes are inclusive and refer to all bars of the tab. */
interface BarRepeat {
  startIndex: number;
  endIndex: number;
  count: number;
}

/** Returns the measures of all bars, with the repeats that the tab marks. */
export function applyRepeats(
  measuresByBar: readonly MeasureDraft[][],
  systems: readonly AnnotatedSystem[],
  warnings: WarningCollector,
): MeasureDraft[] {
  const repeats = [
    ...systems.flatMap(listBracketRepeats),
    ...listBarlineRepeats(systems),
    ...listSectionRepeats(systems, measuresByBar.length),
  ].filter(({ count }) => count >= MIN_REPEAT_COUNT);
  const uniqueRepeats = uniqBy(repeats, (repeat) => Object.values(repeat).join());

  // Inner repeats come first. Each moves its measures into the group of its first bar.
  const groups: (MeasureDraft[] | null)[] = [...measuresByBar];
  for (const repeat of sortBy(uniqueRepeats, [
    ({ startIndex, endIndex }) => endIndex - startIndex,
  ])) {
    const { startIndex, endIndex, count } = repeat;
    if (groups[startIndex] === null || groups[endIndex + 1] === null) {
      warnings.addCount('repeat', 'left out for overlapping another');
      continue;
    }
    const measures = groups.slice(startIndex, endIndex + 1).flatMap((group) => group ?? []);
    groups.fill(null, startIndex, endIndex + 1);
    groups[startIndex] = repeatMeasures(measures, count, warnings);
  }
  return groups.flatMap((group) => group ?? []);
}

/** A barline starts or ends one repeat only, so a repeat that shares a barline is written out. */
function repeatMeasures(
  measures: readonly MeasureDraft[],
  count: number,
  warnings: WarningCollector,
): MeasureDraft[] {
  const lastIndex = measures.length - 1;
  if (!measures[0].repeatStart && measures[lastIndex].repeatCount === undefined) {
    return measures.map((measure, index) => ({
      ...measure,
      ...(index === 0 && { repeatStart: true }),
      ...(index === lastIndex && { repeatCount: count }),
    }));
  }

  assertMeasureCount(measures.length * count);
  warnings.addCount('repeat', 'written out in full around an inner repeat');
  const copy = measures.map((measure) => ({ ...measure, section: undefined }));
  return [measures, ...Array<MeasureDraft[]>(count - 1).fill(copy)].flat();
}

/** A bracket applies to the bars whose centre it covers. */
function listBracketRepeats(system: AnnotatedSystem): BarRepeat[] {
  const { linesAbove, linesBelow, bars, firstBarIndex } = system;
  const lines = [...linesAbove, ...linesBelow].filter(isBracketLine).filter(isRepeatLine);
  const brackets = lines.flatMap((line) => [...line.matchAll(BRACKET_TEXT)].slice(0, bars.length));

  return brackets.map(({ 0: text, index: startColumn }) => {
    const isCovered = (bar: TabBar): boolean => {
      const centerColumn = (bar.startColumn + bar.endColumn) / 2;
      return centerColumn >= startColumn && centerColumn <= startColumn + text.length;
    };
    const coversBars = bars.some(isCovered);
    return {
      startIndex: firstBarIndex + (coversBars ? bars.findIndex(isCovered) : 0),
      endIndex: firstBarIndex + (coversBars ? bars.findLastIndex(isCovered) : bars.length - 1),
      count: parseRepeatCount(text) ?? 1,
    };
  });
}

/** A system's count belongs to its last ":|" sign, or without one to the whole system. */
function listBarlineRepeats(systems: readonly AnnotatedSystem[]): BarRepeat[] {
  const repeats: BarRepeat[] = [];
  let startIndex: number | undefined;
  for (const system of systems) {
    const { bars, firstBarIndex } = system;
    const systemCount = findSystemRepeatCount(system);
    const countedBar = bars.findLast(({ hasRepeatEnd }) => hasRepeatEnd) ?? bars[bars.length - 1];

    bars.forEach((bar, index) => {
      if (bar.hasRepeatStart) startIndex = firstBarIndex + index;
      const count = bar === countedBar ? systemCount : undefined;
      if (!bar.hasRepeatEnd && count === undefined) return;
      repeats.push({
        startIndex: startIndex ?? firstBarIndex,
        endIndex: firstBarIndex + index,
        count: count ?? MIN_REPEAT_COUNT,
      });
      startIndex = undefined;
    });
  }
  return repeats;
}

function findSystemRepeatCount(system: AnnotatedSystem): number | undefined {
  const lines = [...system.linesBelow, ...system.linesAbove].filter(
    (line) => isCountLine(line) || (isRepeatLine(line) && !isBracketLine(line)),
  );
  const texts = [...system.rows.map(({ trailingText }) => trailingText), ...lines];
  const cueCounts = system.cues.map(({ repeatCount }) => repeatCount);
  return [...texts.map(parseRepeatCount), ...cueCounts].find((count) => count !== undefined);
}

/** "Verse x2" repeats everything up to the next section. */
function listSectionRepeats(systems: readonly AnnotatedSystem[], barCount: number): BarRepeat[] {
  return systems
    .filter(({ section }) => section !== undefined)
    .map(({ section, firstBarIndex }, index, sectionSystems) => ({
      startIndex: firstBarIndex,
      endIndex: (sectionSystems.at(index + 1)?.firstBarIndex ?? barCount) - 1,
      count: section?.repeatCount ?? 1,
    }));
}
