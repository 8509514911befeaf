import { MAX_MEASURE_COUNT } from '@/src/chart/model';
import { ImportError } from './import-result';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const SIZE_LIMITS = {
  text: { name: 'text', megabytes: 2 },
  midi: { name: 'MIDI file', megabytes: 2 },
  /** A chart file, or a file whose format is not known yet. */
  file: { name: 'file', megabytes: 20 },
} as const;

/** Throws an ImportError when `byteCount` exceeds the limit for `inputType`. */
export function assertInputSize(inputType: keyof typeof SIZE_LIMITS, byteCount: number): void {
  const { name, megabytes } = SIZE_LIMITS[inputType];
  if (byteCount > megabytes * BYTES_PER_MEGABYTE) {
    throw new ImportError(`This ${name} is too large to import. The limit is ${megabytes} MB.`);
  }
}

/** Throws an ImportError when a chart cannot hold `measureCount` measures. */
export function assertMeasureCount(measureCount: number): void {
  if (measureCount > MAX_MEASURE_COUNT) {
    throw new ImportError(
      `This has more than ${MAX_MEASURE_COUNT} measures, the most that a chart holds. Import a shorter part.`,
    );
  }
}
