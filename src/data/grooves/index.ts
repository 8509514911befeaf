import type { Pattern } from '../pattern';
import { FOLK_GROOVES } from './folk';
import { FUNK_GROOVES } from './funk';
import { LATIN_GROOVES } from './latin';
import { OTHER_METER_GROOVES } from './meters';
import { ROCK_GROOVES } from './rock';
import { SWING_GROOVES } from './swing';

export const GROOVES: readonly Pattern[] = [
  ...ROCK_GROOVES,
  ...FUNK_GROOVES,
  ...SWING_GROOVES,
  ...LATIN_GROOVES,
  ...FOLK_GROOVES,
  ...OTHER_METER_GROOVES,
];
