import {
  createTuplets,
  defineCategory,
  SEXTUPLETS,
  SIXTEENTHS,
  TRIPLETS,
  type Pattern,
} from '../pattern';

/** A diddled note is two strokes with the hand that its sticking names. */
export const ROLL_RUDIMENTS: readonly Pattern[] = defineCategory('Roll', [
  {
    name: 'Single stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: 'xxxx xxxx xxxx xxxx', sticking: 'RLRL RLRL RLRL RLRL' }],
  },
  {
    name: 'Double stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: 'xxxx xxxx xxxx xxxx', sticking: 'RRLL RRLL RRLL RRLL' }],
  },
  {
    name: 'Single stroke four',
    ...SEXTUPLETS,
    measures: [{ snare: 'xxxx-- xxxx-- xxxx-- xxxx--', sticking: 'RLRL-- RLRL-- RLRL-- RLRL--' }],
  },
  {
    name: 'Single stroke seven',
    timeSig: '4/4',
    subdivision: 8,
    tuplets: createTuplets(6, [0, 2]),
    measures: [{ snare: 'xxxxxx x- xxxxxx x-', sticking: 'RLRLRL R- LRLRLR L-' }],
  },
  {
    name: 'Triple stroke roll',
    ...TRIPLETS,
    measures: [{ snare: 'xxx xxx xxx xxx', sticking: 'RRR LLL RRR LLL' }],
  },
  {
    name: 'Multiple bounce roll',
    ...SIXTEENTHS,
    measures: [{ snare: 'zzzz zzzz zzzz zzzz', sticking: 'RLRL RLRL RLRL RLRL' }],
  },
  {
    name: 'Five stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: '//a- //a- //a- //a-', sticking: 'RLR- LRL- RLR- LRL-' }],
  },
  {
    name: 'Six stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: 'a//a a//a a//a a//a', sticking: 'RLRL RLRL RLRL RLRL' }],
  },
  {
    name: 'Seven stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: '///a ///a ///a ///a', sticking: 'RLRL RLRL RLRL RLRL' }],
  },
  {
    name: 'Nine stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: '//// a--- //// a---', sticking: 'RLRL R--- LRLR L---' }],
  },
  {
    name: 'Ten stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: '//// aa-- //// aa--', sticking: 'RLRL RL-- RLRL RL--' }],
  },
  {
    name: 'Eleven stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: '//// /a-- //// /a--', sticking: 'RLRL RL-- RLRL RL--' }],
  },
  {
    name: 'Thirteen stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: '//// //a- //// //a-', sticking: 'RLRL RLR- LRLR LRL-' }],
  },
  {
    name: 'Fifteen stroke roll',
    ...SIXTEENTHS,
    measures: [{ snare: '//// ///a //// ///a', sticking: 'RLRL RLRL RLRL RLRL' }],
  },
  {
    name: 'Seventeen stroke roll',
    ...SIXTEENTHS,
    measures: [
      { snare: '//// //// a--- ----', sticking: 'RLRL RLRL R--- ----' },
      { snare: '//// //// a--- ----', sticking: 'LRLR LRLR L--- ----' },
    ],
  },
]);
