import { defineCategory, type Pattern } from '../pattern';

export const OTHER_METER_GROOVES: readonly Pattern[] = [
  ...defineCategory('Compound meter', [
    {
      name: 'Six-eight ballad',
      timeSig: '6/8',
      subdivision: 8,
      measures: [
        {
          hhClosed: 'xxx xxx',
          snare: '--- x--',
          kick: 'x-- --x',
        },
      ],
    },
    {
      name: 'Gospel waltz',
      timeSig: '9/8',
      subdivision: 8,
      measures: [
        {
          hhClosed: 'xxx xxx xxx',
          snare: '--- x-- x--',
          kick: 'x-x --- --x',
        },
      ],
    },
    {
      name: 'Slow blues',
      timeSig: '12/8',
      subdivision: 8,
      measures: [
        {
          ride: 'xxx xxx xxx xxx',
          snare: '--- x-- --- x--',
          kick: 'x-- --x x-- --x',
        },
      ],
    },
  ]),
  ...defineCategory('Odd meter', [
    {
      name: 'Five-four rock',
      timeSig: '5/4',
      subdivision: 8,
      measures: [
        {
          hhClosed: 'xx xx xx xx xx',
          snare: '-- x- -- -- x-',
          kick: 'x- -x -x x- --',
        },
      ],
    },
    {
      name: 'Seven-four rock',
      timeSig: '7/4',
      subdivision: 8,
      measures: [
        {
          hhClosed: 'xx xx xx xx xx xx xx',
          snare: '-- x- -- x- -- x- --',
          kick: 'x- -- x- -- x- -- xx',
        },
      ],
    },
    {
      name: 'Five-eight rock',
      timeSig: '5/8',
      subdivision: 8,
      measures: [
        {
          hhClosed: 'xx xxx',
          snare: '-- x--',
          kick: 'x- --x',
        },
      ],
    },
    {
      name: 'Seven-eight rock',
      timeSig: '7/8',
      subdivision: 8,
      measures: [
        {
          hhClosed: 'xx xx xxx',
          snare: '-- x- --x',
          kick: 'x- -- x--',
        },
      ],
    },
  ]),
];
