import type { ChartContent, Measure, TimeSig } from './model';

interface TimeSigInfo {
  /** The numerator. */
  beatCount: number;
  /** The denominator: the note value that one count lasts. */
  beatUnit: 4 | 8;
  /** Length of each beamed group, in eighth notes. */
  groupEighths: readonly (2 | 3)[];
}

export const TIME_SIGS: Readonly<Record<TimeSig, TimeSigInfo>> = {
  '1/4': { beatCount: 1, beatUnit: 4, groupEighths: [2] },
  '2/4': { beatCount: 2, beatUnit: 4, groupEighths: [2, 2] },
  '3/4': { beatCount: 3, beatUnit: 4, groupEighths: [2, 2, 2] },
  '4/4': { beatCount: 4, beatUnit: 4, groupEighths: [2, 2, 2, 2] },
  '5/4': { beatCount: 5, beatUnit: 4, groupEighths: [2, 2, 2, 2, 2] },
  '6/4': { beatCount: 6, beatUnit: 4, groupEighths: [2, 2, 2, 2, 2, 2] },
  '7/4': { beatCount: 7, beatUnit: 4, groupEighths: [2, 2, 2, 2, 2, 2, 2] },
  '3/8': { beatCount: 3, beatUnit: 8, groupEighths: [3] },
  '5/8': { beatCount: 5, beatUnit: 8, groupEighths: [2, 3] },
  '6/8': { beatCount: 6, beatUnit: 8, groupEighths: [3, 3] },
  '7/8': { beatCount: 7, beatUnit: 8, groupEighths: [2, 2, 3] },
  '9/8': { beatCount: 9, beatUnit: 8, groupEighths: [3, 3, 3] },
  '12/8': { beatCount: 12, beatUnit: 8, groupEighths: [3, 3, 3, 3] },
};

export const COMMON_TIME_SIGS: readonly TimeSig[] = ['2/4', '3/4', '4/4', '5/4', '6/8', '7/8'];
export const ADDITIONAL_TIME_SIGS: readonly TimeSig[] = [
  '1/4',
  '6/4',
  '7/4',
  '3/8',
  '5/8',
  '9/8',
  '12/8',
];

/** A measure's own `timeSig` applies to that measure alone. */
export function getMeasureTimeSig(
  content: Pick<ChartContent, 'timeSig'>,
  measure: Measure,
): TimeSig {
  return measure.timeSig ?? content.timeSig;
}

/** Only a quarter-note beat can have a triplet grid. */
export function supportsTuplets(timeSig: TimeSig): boolean {
  return TIME_SIGS[timeSig].beatUnit === 4;
}
