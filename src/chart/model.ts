import type { Hairpin, Sticking } from '@/src/api/generated/types.gen';

export type {
  Articulation,
  ChartContent,
  Hairpin,
  Measure,
  Note,
  Piece,
  Sticking,
  Subdivision,
  Swing,
  TimeSig,
  Tuplet,
} from '@/src/api/generated/types.gen';

export type HairpinType = Hairpin['type'];
export type Hand = Sticking['hand'];

/** Returns a new unique id. Pure modules take it as a parameter. */
export type CreateId = () => string;

/** Version of the stored and synced chart format. Every new field or enum value increments it. */
export const FORMAT_VERSION = 1;

export const MAX_MEASURE_COUNT = 500;
export const MIN_BPM = 30;
export const MAX_BPM = 300;
export const MIN_REPEAT_COUNT = 2;
export const MAX_REPEAT_COUNT = 16;
export const MAX_SWING_PERCENT = 50;
export const DEFAULT_SWING_PERCENT = 33;

// Text limits are in Unicode code points.
export const MAX_TITLE_LENGTH = 80;
export const MAX_SECTION_LENGTH = 40;
export const MAX_CUE_LENGTH = 80;
