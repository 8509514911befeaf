import { defineCategory, EIGHTHS, SIXTEENTHS, TRIPLETS, type Pattern } from '../pattern';

export const LATIN_GROOVES: readonly Pattern[] = [
  ...defineCategory('Latin', [
    {
      name: 'Bossa nova',
      ...EIGHTHS,
      measures: [
        {
          hhClosed: 'xx xx xx xx',
          snare: 'r- -r -- r-',
          kick: 'x- -x x- -x',
        },
        {
          hhClosed: 'xx xx xx xx',
          snare: '-- r- -r --',
          kick: 'x- -x x- -x',
        },
      ],
    },
    {
      name: 'Samba',
      ...SIXTEENTHS,
      measures: [
        {
          ride: 'x-xx x-xx x-xx x-xx',
          snare: 'r-r- rr-r -r-r -rr-',
          kick: 'x--x x--x x--x x--x',
          hhPedal: '--x- --x- --x- --x-',
        },
      ],
    },
    {
      name: 'Cha-cha-chá',
      ...EIGHTHS,
      measures: [
        {
          cowbell: 'x- x- x- x-',
          tom1: '-- -- -- xx',
          snare: '-- r- -- --',
          kick: 'x- -x -- --',
          hhPedal: '-- x- -- x-',
        },
      ],
    },
    {
      name: 'Cáscara with 2-3 clave',
      ...EIGHTHS,
      measures: [
        {
          ride: 'x- x- xx -x',
          snare: '-- r- r- --',
          kick: '-- -x -- x-',
        },
        {
          ride: 'x- xx -x -x',
          snare: 'r- -r -- r-',
          kick: '-- -x -- x-',
        },
      ],
    },
    {
      name: 'Songo',
      ...SIXTEENTHS,
      measures: [
        {
          cowbell: 'x--- x--- x--- x---',
          snare: '--a- -g-g -ga- -g-g',
          kick: '---x --x- ---x --x-',
        },
      ],
    },
    {
      name: 'Bembé',
      timeSig: '6/8',
      subdivision: 8,
      measures: [
        {
          cowbell: 'x-x -xx',
          tom1: '--- -xx',
          snare: '--r ---',
          kick: 'x-- ---',
          hhPedal: 'x-- x--',
        },
        {
          cowbell: '-x- x-x',
          snare: '--r ---',
          tom3: '--- -xx',
          kick: '--- --x',
          hhPedal: 'x-- x--',
        },
      ],
    },
    {
      name: 'Reggaeton',
      ...SIXTEENTHS,
      measures: [
        {
          hhClosed: 'x-x- x-x- x-x- x-x-',
          snare: '---x --x- ---x --x-',
          kick: 'x--- x--- x--- x---',
        },
      ],
    },
  ]),
  ...defineCategory('Reggae', [
    {
      name: 'Reggae one drop',
      ...TRIPLETS,
      measures: [
        {
          hhClosed: 'x-x x-x x-x x-x',
          snare: '--- --- r-- ---',
          kick: '--- --- x-- ---',
        },
      ],
    },
    {
      name: 'Reggae steppers',
      ...EIGHTHS,
      measures: [
        {
          hhClosed: 'xx xx xx xx',
          snare: '-- -- r- --',
          kick: 'x- x- x- x-',
        },
      ],
    },
    {
      name: 'Ska',
      ...EIGHTHS,
      measures: [
        {
          hhClosed: '-a -a -a -a',
          snare: '-- r- -- r-',
          kick: '-- x- -- x-',
        },
      ],
    },
  ]),
];
