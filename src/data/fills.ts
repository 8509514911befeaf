import {
  createTuplets,
  defineCategory,
  EIGHTHS,
  SIXTEENTHS,
  TRIPLETS,
  type Pattern,
} from './pattern';

/** Each fill is one measure whose time signature is the length of the fill. */
export const FILLS: readonly Pattern[] = [
  ...defineCategory('Rock', [
    {
      name: 'Snare sixteenths',
      timeSig: '2/4',
      subdivision: 16,
      measures: [{ snare: 'xxxx xxxx' }],
    },
    {
      name: 'Down the toms',
      timeSig: '2/4',
      subdivision: 16,
      measures: [
        {
          tom1: '--xx ----',
          tom2: '---- xx--',
          snare: 'xx-- ----',
          tom3: '---- --xx',
        },
      ],
    },
    {
      name: 'Flams and kicks',
      timeSig: '2/4',
      subdivision: 8,
      measures: [{ snare: 'f- f-', kick: '-x -x' }],
    },
    {
      name: 'Gallop',
      timeSig: '2/4',
      subdivision: 16,
      measures: [
        {
          tom1: '---- x---',
          snare: 'x-xx ----',
          tom3: '---- --xx',
        },
      ],
    },
    {
      name: 'One-beat pickup',
      timeSig: '1/4',
      subdivision: 16,
      measures: [{ snare: 'x-xx' }],
    },
    {
      name: 'Around the kit',
      ...SIXTEENTHS,
      measures: [
        {
          tom1: '---- xxxx ---- ----',
          tom2: '---- ---- xxxx ----',
          snare: 'xxxx ---- ---- ----',
          tom3: '---- ---- ---- xxxx',
        },
      ],
    },
    {
      name: 'Eighth-note build',
      ...EIGHTHS,
      measures: [
        {
          snare: 'xx xx xx xx',
          tom3: 'xx xx xx xx',
          kick: 'x- x- x- x-',
        },
      ],
    },
    {
      name: 'Three, three, two',
      ...SIXTEENTHS,
      measures: [
        {
          tom1: '---- ---- -xx- ----',
          snare: 'axxa xxax a--a --a-',
          tom3: '---- ---- ---- xx-x',
          kick: 'x--x --x- x--x --x-',
        },
      ],
    },
    {
      name: 'Thirty-second burst',
      timeSig: '1/4',
      subdivision: 32,
      measures: [
        {
          tom1: '----xx--',
          snare: 'xxxx----',
          tom3: '------xx',
        },
      ],
    },
  ]),
  ...defineCategory('Funk', [
    {
      name: 'Soul pickup',
      timeSig: '2/4',
      subdivision: 16,
      measures: [
        {
          tom1: 'xx-- ----',
          snare: '--a- xxx-',
          kick: '---- ---x',
        },
      ],
    },
    {
      name: 'Linear sixteenths',
      timeSig: '2/4',
      subdivision: 16,
      measures: [
        {
          tom1: '---x x---',
          snare: 'xx-- ----',
          tom3: '---- --xx',
          kick: '--x- -x--',
        },
      ],
    },
    {
      name: 'Ghost notes and bark',
      timeSig: '2/4',
      subdivision: 16,
      measures: [
        {
          hhOpen: '---- --x-',
          snare: 'agga gg--',
          kick: '---- --x-',
        },
      ],
    },
  ]),
  ...defineCategory('Triplet', [
    {
      name: 'Triplet toms',
      timeSig: '2/4',
      subdivision: 8,
      tuplets: createTuplets(3, [0, 1]),
      measures: [
        {
          tom1: '--- xx-',
          snare: 'xxx ---',
          tom3: '--- --x',
        },
      ],
    },
    {
      name: 'Hand, hand, foot',
      timeSig: '2/4',
      subdivision: 16,
      tuplets: createTuplets(6, [0, 1]),
      measures: [
        {
          tom1: 'x--x-- x--x--',
          tom3: '-x--x- -x--x-',
          kick: '--x--x --x--x',
        },
      ],
    },
    {
      name: 'Triplets around the kit',
      ...TRIPLETS,
      measures: [
        {
          tom1: '--- xxx --- ---',
          tom2: '--- --- xxx ---',
          snare: 'xxx --- --- ---',
          tom3: '--- --- --- xxx',
          kick: 'x-- x-- x-- x--',
        },
      ],
    },
  ]),
  ...defineCategory('Compound meter', [
    {
      name: 'Three-eighth pickup',
      timeSig: '3/8',
      subdivision: 16,
      measures: [
        {
          tom1: '--xx--',
          snare: 'xx----',
          tom3: '----xx',
        },
      ],
    },
    {
      name: 'Six-eight toms',
      timeSig: '6/8',
      subdivision: 16,
      measures: [
        {
          tom1: '------ xx----',
          tom2: '------ --xx--',
          snare: 'x-xxxx ------',
          tom3: '------ ----xx',
          kick: 'x----- x-----',
        },
      ],
    },
  ]),
];
