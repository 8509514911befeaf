import { TICKS_PER_EIGHTH, TICKS_PER_WHOLE } from '@/src/chart/slot-grid';
import { sumBy } from 'es-toolkit';
import { assertMeasureCount } from '../import-limits';
import { formatMeter, getMeterTicks, type Meter } from '../import-meter';
import type { WarningCollector } from '../import-warnings';
import { isColumnEmpty, type TabBar } from './bars';
import { readCountTimings, spreadTicks, type MeasureTiming } from './count-timing';

const SIXTEENTH_TICKS = TICKS_PER_WHOLE / 16;
/** The note values that one column can stand for, as columns per whole note. */
const STRAIGHT_DIVISIONS = [4, 8, 16, 32];
const TRIPLET_DIVISIONS = [12, 24];

export interface BarTiming {
  /** 1 when the bar starts with a column of padding, otherwise 0. */
  firstColumn: number;
  measures: MeasureTiming[];
}

export interface TimingContext {
  meter: Meter;
  /** The user chose `meter`, so it also wins over a count line. */
  isMeterForced: boolean;
  /** The most common bar width in the tab. */
  commonWidth: number;
  /** The first column is empty in every bar of the system. */
  isSystemPadded: boolean;
}

/** Takes the timing from the bar's count line, or else from its width. */
export function readBarTiming(
  bar: TabBar,
  context: TimingContext,
  warnings: WarningCollector,
): BarTiming {
  const countedTiming = fitTimings(
    bar,
    readCountTimings(bar.countText, bar.width, context.meter),
    context,
  );
  const isCountAccepted =
    !context.isMeterForced || countedTiming?.measures.every(({ meter }) => meter === context.meter);
  if (countedTiming && isCountAccepted) return countedTiming;

  const evenTiming = fitMeter(bar, context);
  if (evenTiming) return evenTiming;

  const timing = countedTiming ?? inferTiming(bar, context, warnings);
  for (const { meter } of timing.measures) {
    if (formatMeter(meter) === formatMeter(context.meter)) continue;
    const reason = `the length doesn’t fit ${formatMeter(context.meter)}`;
    warnings.addCount('measure', `read as ${formatMeter(meter)}, because ${reason}`);
  }
  return timing;
}

/** Reads the bar as one measure of the stated meter. An exact width wins over a padded one. */
function fitMeter(bar: TabBar, context: TimingContext): BarTiming | undefined {
  const { meter, commonWidth } = context;
  const isPickup = bar.width <= 6 && commonWidth >= 16;
  if (isPickup) return undefined;

  const divisions = [...STRAIGHT_DIVISIONS, ...(meter.beatUnit <= 4 ? TRIPLET_DIVISIONS : [])];
  return divisions
    .map((division) => (division * meter.beatCount) / meter.beatUnit)
    .filter((width) => Number.isInteger(width) && width >= meter.beatCount)
    .filter((width) => width <= bar.width && width >= bar.width - 2)
    .sort((a, b) => b - a)
    .map((width) => fitTimings(bar, [buildEvenTiming(meter, width)], context))
    .find(Boolean);
}

/** Returns undefined unless `measures` cover the bar, apart from an empty column at either end. */
function fitTimings(
  bar: TabBar,
  measures: MeasureTiming[],
  { isSystemPadded }: TimingContext,
): BarTiming | undefined {
  if (measures.length === 0) return undefined;
  const paddingWidth = bar.width - sumBy(measures, ({ columnTicks }) => columnTicks.length);
  const isLastEmpty = isColumnEmpty(bar, bar.width - 1);
  const isFirstPadding =
    isColumnEmpty(bar, 0) && (isSystemPadded || !isLastEmpty || !isColumnEmpty(bar, 1));

  if (paddingWidth === 0) return { firstColumn: 0, measures };
  if (paddingWidth === 1 && isFirstPadding) return { firstColumn: 1, measures };
  if (paddingWidth === 1 && isLastEmpty) return { firstColumn: 0, measures };
  if (paddingWidth === 2 && isSystemPadded && isLastEmpty) return { firstColumn: 1, measures };
  return undefined;
}

/** Gives each column the tab's usual note value, and derives the meter from the bar's length. */
function inferTiming(bar: TabBar, context: TimingContext, warnings: WarningCollector): BarTiming {
  const ticksPerColumn = getUsualColumnTicks(context);
  const measureWidth = getMeterTicks(context.meter) / ticksPerColumn;
  const isPadded = context.isSystemPadded && context.commonWidth % 2 === 1;
  const width = bar.width - (isPadded ? 1 : 0);
  const measureCount = Math.round(width / measureWidth);
  assertMeasureCount(measureCount);

  const isStatedMeter =
    Number.isInteger(measureWidth) &&
    measureCount > 0 &&
    Math.abs(width - measureCount * measureWidth) * ticksPerColumn < TICKS_PER_EIGHTH;
  const measures = isStatedMeter
    ? Array<MeasureTiming>(measureCount).fill(buildEvenTiming(context.meter, measureWidth))
    : [buildOddTiming(Math.max(width, 1), ticksPerColumn)];

  const timing = fitTimings(bar, measures, context);
  if (!timing) warnings.addCount('measure', 'slightly too long or short in the tab and may be off');
  return timing ?? { firstColumn: 0, measures };
}

function getUsualColumnTicks({ commonWidth }: TimingContext): number {
  if (commonWidth <= 10) return TICKS_PER_EIGHTH;
  return commonWidth === 32 ? SIXTEENTH_TICKS / 2 : SIXTEENTH_TICKS;
}

/** Rounds the measure up to a whole number of eighths. */
function buildOddTiming(width: number, ticksPerColumn: number): MeasureTiming {
  const eighthCount = Math.ceil((width * ticksPerColumn) / TICKS_PER_EIGHTH);
  const meter =
    eighthCount % 2 === 0
      ? { beatCount: eighthCount / 2, beatUnit: 4 }
      : { beatCount: eighthCount, beatUnit: 8 };
  return buildEvenTiming(meter, getMeterTicks(meter) / ticksPerColumn);
}

function buildEvenTiming(meter: Meter, width: number): MeasureTiming {
  return {
    meter,
    columnTicks: spreadTicks(0, getMeterTicks(meter), width),
    isTripletFeel: TRIPLET_DIVISIONS.includes((width * meter.beatUnit) / meter.beatCount),
  };
}
