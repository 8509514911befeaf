import { compact } from 'es-toolkit';
import type { MeasureDraft } from '../import-chart';
import { assertMeasureCount } from '../import-limits';
import { findMostFrequent, getMeterTicks, type Meter } from '../import-meter';
import type { WarningCollector } from '../import-warnings';
import { readBarTiming } from './bar-timing';
import { isColumnEmpty, type TabBar } from './bars';
import { parseMeter } from './headers';
import { readBarNotes } from './notes';
import type { AnnotatedSystem } from './repeats';
import { listHitSymbols, type TabRow } from './rows';
import type { Voice } from './symbols';
import { isSplitSystem, type TabSystem } from './systems';

const DEFAULT_METER: Meter = { beatCount: 4, beatUnit: 4 };

/** Returns the measures of each bar of the tab, with their section names and cues. */
export function readMeasures(
  systems: readonly AnnotatedSystem[],
  voices: ReadonlyMap<TabRow, Voice>,
  forcedMeter: Meter | undefined,
  warnings: WarningCollector,
): MeasureDraft[][] {
  const commonWidth = findMostFrequent(systems.flatMap(({ bars }) => bars.map((bar) => bar.width)));
  const measuresByBar: MeasureDraft[][] = [];
  // Many tabs count only their first bar, so a count also applies to later bars of that width.
  const countTextsByWidth = new Map<number, string>();
  const openingMeter = getOpeningMeter(systems);
  let statedMeter = openingMeter;
  let measures: MeasureDraft[] = [];
  let measureCount = 0;

  for (const [systemIndex, system] of systems.entries()) {
    if (systemIndex > 0 && isSplitSystem(systems[systemIndex - 1], system)) {
      warnings.addMessage(
        `The ${system.rows[0].label} row starts measure ${measureCount + 1}. If it’s played with the rows above it, remove the empty line between them.`,
      );
    }
    const newMeter = findStatedMeter(system);
    if (newMeter) countTextsByWidth.clear();
    statedMeter = newMeter ?? statedMeter;
    const rowVoices = system.rows.map((row) => ({ label: row.label, voice: voices.get(row) }));
    const context = {
      isMeterForced: forcedMeter !== undefined,
      commonWidth,
      isSystemPadded: system.bars.every((bar) => isColumnEmpty(bar, 0)),
    };

    system.bars.forEach((bar, barIndex) => {
      if (bar.countText.trim() !== '') countTextsByWidth.set(bar.width, bar.countText);
      if (!isMeasureRepeatSign(bar) || measures.length === 0) {
        const countText = countTextsByWidth.get(bar.width) ?? '';
        const meter = forcedMeter ?? getBarMeter(bar, statedMeter, openingMeter, commonWidth);
        const timing = readBarTiming({ ...bar, countText }, { ...context, meter }, warnings);
        measures = readBarNotes(bar, timing, rowVoices, warnings);
      }
      if (hasUnevenRows(bar)) {
        warnings.addMessage(`The rows of measure ${measureCount + 1} differ in length. Check it.`);
      }
      measureCount += measures.length;
      assertMeasureCount(measureCount);
      measuresByBar.push([
        { ...measures[0], ...getBarText(system, barIndex) },
        ...measures.slice(1),
      ]);
    });
  }
  return measuresByBar;
}

export function getOpeningMeter(systems: readonly TabSystem[]): Meter {
  return findStatedMeter(systems[0]) ?? DEFAULT_METER;
}

function findStatedMeter({ linesAbove }: TabSystem): Meter | undefined {
  return linesAbove.map(parseMeter).findLast(Boolean);
}

/** Tabs mark a half measure ("2/4") but rarely the return, which the usual width shows. */
function getBarMeter(
  bar: TabBar,
  statedMeter: Meter,
  openingMeter: Meter,
  commonWidth: number,
): Meter {
  const isHalfMeasure = getMeterTicks(statedMeter) * 2 === getMeterTicks(openingMeter);
  return isHalfMeasure && bar.width === commonWidth ? openingMeter : statedMeter;
}

function isMeasureRepeatSign({ rowTexts }: TabBar): boolean {
  const text = rowTexts.join('');
  return text.includes('%') && listHitSymbols(text).length === 0;
}

function hasUnevenRows({ rowTexts, width }: TabBar): boolean {
  return rowTexts.some((text) => text.length !== width && listHitSymbols(text).length > 0);
}

function getBarText(
  { bars, section, cues }: AnnotatedSystem,
  barIndex: number,
): Pick<MeasureDraft, 'section' | 'cue'> {
  const isFirstBar = barIndex === 0;
  const startColumn = isFirstBar ? 0 : bars[barIndex - 1].endColumn;
  const endColumn = barIndex === bars.length - 1 ? Infinity : bars[barIndex].endColumn;
  const cueTexts = cues
    .filter(({ column }) => column >= startColumn && column < endColumn)
    .flatMap(({ text, remark }) => [text, remark]);
  const barSection = isFirstBar ? section : undefined;
  return { section: barSection?.text, cue: compact([barSection?.remark, ...cueTexts]).join(', ') };
}
