import type { Pattern } from '../pattern';
import { DRAG_RUDIMENTS } from './drags';
import { FLAM_RUDIMENTS } from './flams';
import { PARADIDDLE_RUDIMENTS } from './paradiddles';
import { ROLL_RUDIMENTS } from './rolls';

/** The forty standard snare drum rudiments. */
export const RUDIMENTS: readonly Pattern[] = [
  ...PARADIDDLE_RUDIMENTS,
  ...ROLL_RUDIMENTS,
  ...FLAM_RUDIMENTS,
  ...DRAG_RUDIMENTS,
];
