import {
  createTuplets,
  defineCategory,
  EIGHTHS,
  SEXTUPLETS,
  SIXTEENTHS,
  TRIPLETS,
  type Pattern,
} from '../pattern';

/** A sticking names the hand of the main stroke; the other hand plays the grace notes. */
export const DRAG_RUDIMENTS: readonly Pattern[] = defineCategory('Drag', [
  {
    name: 'Drag',
    ...EIGHTHS,
    measures: [{ snare: 'd- d- d- d-', sticking: 'R- L- R- L-' }],
  },
  {
    name: 'Single drag tap',
    ...EIGHTHS,
    measures: [{ snare: 'da da da da', sticking: 'RL LR RL LR' }],
  },
  {
    name: 'Double drag tap',
    ...TRIPLETS,
    measures: [{ snare: 'dda dda dda dda', sticking: 'RRL LLR RRL LLR' }],
  },
  {
    name: 'Lesson 25',
    ...SIXTEENTHS,
    measures: [{ snare: 'dxa- dxa- dxa- dxa-', sticking: 'RLR- RLR- RLR- RLR-' }],
  },
  {
    name: 'Single dragadiddle',
    timeSig: '4/4',
    subdivision: 32,
    measures: [
      {
        snare: 'axx-x-x- axx-x-x- axx-x-x- axx-x-x-',
        sticking: 'RRL-R-R- LLR-L-L- RRL-R-R- LLR-L-L-',
      },
    ],
  },
  {
    name: 'Drag paradiddle #1',
    timeSig: '6/8',
    subdivision: 16,
    measures: [{ snare: 'a-dxxx a-dxxx', sticking: 'R-RLRR L-LRLL' }],
  },
  {
    name: 'Drag paradiddle #2',
    ...SIXTEENTHS,
    measures: [{ snare: 'a-d- dxxx a-d- dxxx', sticking: 'R-R- RLRR L-L- LRLL' }],
  },
  {
    name: 'Single ratamacue',
    ...SEXTUPLETS,
    measures: [{ snare: 'dxxa-- dxxa-- dxxa-- dxxa--', sticking: 'RLRL-- LRLR-- RLRL-- LRLR--' }],
  },
  {
    name: 'Double ratamacue',
    timeSig: '3/4',
    subdivision: 16,
    tuplets: createTuplets(6, [0, 1, 2]),
    measures: [{ snare: 'd--dxx a--d-- dxxa--', sticking: 'R--RLR L--L-- LRLR--' }],
  },
  {
    name: 'Triple ratamacue',
    timeSig: '4/4',
    subdivision: 8,
    tuplets: createTuplets(6, [1, 3]),
    measures: [{ snare: 'dd dxxa-- dd dxxa--', sticking: 'RR RLRL-- LL LRLR--' }],
  },
]);
