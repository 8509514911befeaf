import { createTuplets, defineCategory, TRIPLETS, type Pattern } from '../pattern';

export const SWING_GROOVES: readonly Pattern[] = [
  ...defineCategory('Shuffle', [
    {
      name: 'Blues shuffle',
      ...TRIPLETS,
      measures: [
        {
          hhClosed: 'x-x x-x x-x x-x',
          snare: '--- x-- --- x--',
          kick: 'x-- --x x-- ---',
        },
      ],
    },
    {
      name: 'Texas shuffle',
      ...TRIPLETS,
      measures: [
        {
          ride: 'x-x x-x x-x x-x',
          snare: 'g-g a-g g-g a-g',
          kick: 'x-- x-- x-- x--',
        },
      ],
    },
    {
      name: 'Half-time shuffle',
      ...TRIPLETS,
      measures: [
        {
          hhClosed: 'x-x x-x x-x x-x',
          snare: '-g- -g- ag- -g-',
          kick: 'x-- --x --- --x',
        },
      ],
    },
  ]),
  ...defineCategory('Jazz', [
    {
      name: 'Jazz ride',
      ...TRIPLETS,
      measures: [{ ride: 'x-- x-x x-- x-x', hhPedal: '--- x-- --- x--' }],
    },
    {
      name: 'Charleston comping',
      ...TRIPLETS,
      measures: [
        {
          ride: 'x-- x-x x-- x-x',
          snare: '--- --x --- ---',
          kick: 'x-- --- --- ---',
          hhPedal: '--- x-- --- x--',
        },
      ],
    },
    {
      name: 'Jazz waltz',
      timeSig: '3/4',
      subdivision: 8,
      tuplets: createTuplets(3, [0, 1, 2]),
      measures: [
        {
          ride: 'x-- x-x x--',
          snare: '--x --- ---',
          kick: 'x-- --- ---',
          hhPedal: '--- x-- x--',
        },
      ],
    },
  ]),
];
