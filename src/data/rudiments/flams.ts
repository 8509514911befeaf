import { defineCategory, EIGHTHS, SIXTEENTHS, TRIPLETS, type Pattern } from '../pattern';

/** A sticking names the hand of the main stroke; the other hand plays the grace note. */
export const FLAM_RUDIMENTS: readonly Pattern[] = defineCategory('Flam', [
  {
    name: 'Flam',
    ...EIGHTHS,
    measures: [{ snare: 'f- f- f- f-', sticking: 'R- L- R- L-' }],
  },
  {
    name: 'Flam accent',
    ...TRIPLETS,
    measures: [{ snare: 'Fxx Fxx Fxx Fxx', sticking: 'RLR LRL RLR LRL' }],
  },
  {
    name: 'Flam tap',
    ...EIGHTHS,
    measures: [{ snare: 'Fx Fx Fx Fx', sticking: 'RR LL RR LL' }],
  },
  {
    name: 'Flamacue',
    ...SIXTEENTHS,
    measures: [{ snare: 'faxx f--- faxx f---', sticking: 'RLRL R--- LRLR L---' }],
  },
  {
    name: 'Flam paradiddle',
    ...SIXTEENTHS,
    measures: [{ snare: 'Fxxx Fxxx Fxxx Fxxx', sticking: 'RLRR LRLL RLRR LRLL' }],
  },
  {
    name: 'Single flammed mill',
    ...SIXTEENTHS,
    measures: [{ snare: 'Fxxx Fxxx Fxxx Fxxx', sticking: 'RRLR LLRL RRLR LLRL' }],
  },
  {
    name: 'Flam paradiddle-diddle',
    ...TRIPLETS,
    measures: [{ snare: 'Fxx xxx Fxx xxx', sticking: 'RLR RLL LRL LRR' }],
  },
  {
    name: 'Pataflafla',
    ...SIXTEENTHS,
    measures: [{ snare: 'FxxF FxxF FxxF FxxF', sticking: 'RLRL RLRL RLRL RLRL' }],
  },
  {
    name: 'Swiss Army triplet',
    ...TRIPLETS,
    measures: [{ snare: 'Fxx Fxx Fxx Fxx', sticking: 'RRL RRL RRL RRL' }],
  },
  {
    name: 'Inverted flam tap',
    ...EIGHTHS,
    measures: [{ snare: 'Fx Fx Fx Fx', sticking: 'RL LR RL LR' }],
  },
  {
    name: 'Flam drag',
    ...TRIPLETS,
    measures: [{ snare: 'F/x F/x F/x F/x', sticking: 'RLR LRL RLR LRL' }],
  },
]);
