import { defineCategory, SIXTEENTHS, type Pattern } from '../pattern';

export const FOLK_GROOVES: readonly Pattern[] = defineCategory('Folk', [
  {
    name: 'Train beat',
    ...SIXTEENTHS,
    measures: [{ snare: 'xxax xxax xxax xaax', kick: 'x--- x--- x--- x---' }],
  },
  {
    name: 'Polka',
    timeSig: '2/4',
    subdivision: 8,
    measures: [
      {
        hhClosed: '-x -x',
        snare: '-x -x',
        kick: 'x- x-',
      },
    ],
  },
  {
    name: 'Waltz',
    timeSig: '3/4',
    subdivision: 8,
    measures: [
      {
        hhClosed: 'x- x- x-',
        snare: '-- x- x-',
        kick: 'x- -- --',
      },
    ],
  },
]);
