import { MAX_SWING_PERCENT, type Swing, type TimeSig } from '@/src/chart/model';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { assertMeasureCount } from '../import-limits';
import type { Meter } from '../import-meter';
import { ImportError } from '../import-result';
import type { WarningCollector } from '../import-warnings';
import type { GrooveParameters } from './link';

const DIVISIONS = [4, 6, 8, 12, 16, 24, 32, 48];
const TIME_SIG_PATTERN = /^([1-9]|[12]\d|3[0-2])\/(2|4|8|16)$/;
const DEFAULT_NUMBERS = { div: 16, measures: 1, tempo: 80, swing: 0 };

export interface GrooveSettings {
  meter: Meter;
  /** Slots per whole note. */
  division: number;
  measureCount: number;
  quartersPerMinute: number;
  swingPercent: number;
}

/** Throws an ImportError for a setting without which the rows cannot be placed in time. */
export function readSettings(parameters: GrooveParameters): GrooveSettings {
  const timeSigMatch = TIME_SIG_PATTERN.exec(parameters.get('timesig') ?? '4/4');
  if (!timeSigMatch) throw new ImportError('The time signature in this link can’t be read.');

  const division = readNumber(parameters, 'div');
  if (!DIVISIONS.includes(division)) {
    throw new ImportError(`This link uses 1/${division} notes, which a chart can’t write.`);
  }

  const measureCount = readNumber(parameters, 'measures');
  assertMeasureCount(measureCount);
  return {
    meter: { beatCount: Number(timeSigMatch[1]), beatUnit: Number(timeSigMatch[2]) },
    division,
    measureCount,
    quartersPerMinute: readNumber(parameters, 'tempo'),
    swingPercent: readNumber(parameters, 'swing'),
  };
}

export function buildSwing(
  { division, swingPercent }: GrooveSettings,
  timeSig: TimeSig,
  warnings: WarningCollector,
): Swing | undefined {
  if (swingPercent === 0) return undefined;

  const subdivision = division < 16 ? 8 : 16;
  if (subdivision === TIME_SIGS[timeSig].beatUnit) {
    warnings.addMessage(`The swing was left out, because eighths don’t swing in ${timeSig}.`);
    return undefined;
  }
  if (swingPercent > MAX_SWING_PERCENT) {
    warnings.addMessage(`The swing was reduced from ${swingPercent}% to ${MAX_SWING_PERCENT}%.`);
  }
  return { subdivision, percent: Math.min(swingPercent, MAX_SWING_PERCENT) };
}

/** Like Groove Scribe, uses the default for a value that is not a positive number. */
function readNumber(parameters: GrooveParameters, name: keyof typeof DEFAULT_NUMBERS): number {
  const value = Number.parseInt(parameters.get(name) ?? '', 10);
  return value > 0 ? value : DEFAULT_NUMBERS[name];
}
