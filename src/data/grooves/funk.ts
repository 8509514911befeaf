import { defineCategory, EIGHTHS, SIXTEENTHS, type Pattern } from '../pattern';

export const FUNK_GROOVES: readonly Pattern[] = [
  ...defineCategory('Funk', [
    {
      name: 'Ghost-note funk',
      ...SIXTEENTHS,
      measures: [
        {
          hhOpen: '---- ---- ---- --x-',
          hhClosed: 'x-x- x-x- x-x- x---',
          snare: '---- a--g -g-- a---',
          kick: 'x-x- ---- --x- -x--',
        },
      ],
    },
    {
      name: 'Sixteenth-note funk',
      ...SIXTEENTHS,
      measures: [
        {
          hhClosed: 'xxxx xxxx xxxx xxxx',
          snare: '---- a--g -g-g a--g',
          kick: 'x--x --x- --x- -x--',
        },
      ],
    },
    {
      name: 'Linear funk',
      ...SIXTEENTHS,
      measures: [
        {
          hhClosed: '-xx- -x-- x-x- -xx-',
          snare: '---- a--g -g-- a--g',
          kick: 'x--x --x- ---x ----',
        },
      ],
    },
    {
      name: 'Second line',
      ...SIXTEENTHS,
      measures: [
        {
          snare: 'axxa xxax xxax axxx',
          kick: 'x--x --x- --x- x---',
          hhPedal: '--x- --x- --x- --x-',
        },
      ],
    },
    {
      name: 'Motown',
      ...EIGHTHS,
      measures: [
        {
          hhClosed: 'xx xx xx xx',
          snare: 'x- x- x- x-',
          kick: 'x- -- -x -x',
        },
      ],
    },
  ]),
  ...defineCategory('Dance', [
    {
      name: 'Four on the floor',
      ...EIGHTHS,
      measures: [
        {
          hhClosed: 'xx xx xx xx',
          snare: '-- x- -- x-',
          kick: 'x- x- x- x-',
        },
      ],
    },
    {
      name: 'Disco',
      ...EIGHTHS,
      measures: [
        {
          hhOpen: '-x -x -x -x',
          hhClosed: 'x- x- x- x-',
          snare: '-- x- -- x-',
          kick: 'x- x- x- x-',
        },
      ],
    },
    {
      name: 'Boom bap',
      ...SIXTEENTHS,
      measures: [
        {
          hhClosed: 'x-x- x-x- x-x- x-x-',
          snare: '---- x--- ---- x---',
          kick: 'x--- ---x --x- ---x',
        },
      ],
    },
  ]),
];
