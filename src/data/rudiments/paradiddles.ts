import { defineCategory, SIXTEENTHS, TRIPLETS, type Pattern } from '../pattern';

export const PARADIDDLE_RUDIMENTS: readonly Pattern[] = defineCategory('Paradiddle', [
  {
    name: 'Single paradiddle',
    ...SIXTEENTHS,
    measures: [{ snare: 'axxx axxx axxx axxx', sticking: 'RLRR LRLL RLRR LRLL' }],
  },
  {
    name: 'Double paradiddle',
    ...TRIPLETS,
    measures: [{ snare: 'axx xxx axx xxx', sticking: 'RLR LRR LRL RLL' }],
  },
  {
    name: 'Triple paradiddle',
    ...SIXTEENTHS,
    measures: [{ snare: 'axxx xxxx axxx xxxx', sticking: 'RLRL RLRR LRLR LRLL' }],
  },
  {
    name: 'Paradiddle-diddle',
    ...TRIPLETS,
    measures: [{ snare: 'axx xxx axx xxx', sticking: 'RLR RLL RLR RLL' }],
  },
]);
