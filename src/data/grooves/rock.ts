import { defineCategory, EIGHTHS, SIXTEENTHS, type Pattern } from '../pattern';

export const ROCK_GROOVES: readonly Pattern[] = defineCategory('Rock', [
  {
    name: 'Eighth-note rock',
    ...EIGHTHS,
    measures: [
      {
        hhClosed: 'xx xx xx xx',
        snare: '-- x- -- x-',
        kick: 'x- -- x- --',
      },
    ],
  },
  {
    name: 'Pop rock',
    ...EIGHTHS,
    measures: [
      {
        hhClosed: 'xx xx xx xx',
        snare: '-- x- -- x-',
        kick: 'x- -x x- --',
      },
    ],
  },
  {
    name: 'Ride chorus',
    ...EIGHTHS,
    measures: [
      {
        ride: 'xx xx xx xx',
        snare: '-- x- -- x-',
        kick: 'xx -- xx -x',
      },
    ],
  },
  {
    name: 'Open hi-hat rock',
    ...EIGHTHS,
    measures: [
      {
        hhOpen: 'x- x- x- x-',
        snare: '-- x- -- x-',
        kick: 'x- -- xx --',
      },
    ],
  },
  {
    name: 'Half-time rock',
    ...EIGHTHS,
    measures: [
      {
        hhClosed: 'xx xx xx xx',
        snare: '-- -- x- --',
        kick: 'x- -x -- -x',
      },
    ],
  },
  {
    name: 'Floor tom rock',
    ...EIGHTHS,
    measures: [
      {
        snare: '-- x- -- x-',
        tom3: 'xx xx xx xx',
        kick: 'x- -- xx --',
      },
    ],
  },
  {
    name: 'Sixteenth-note rock',
    ...SIXTEENTHS,
    measures: [
      {
        hhClosed: 'xxxx -xxx xxxx -xxx',
        snare: '---- x--- ---- x---',
        kick: 'x--- ---- x-x- ----',
      },
    ],
  },
  {
    name: 'Rim click ballad',
    ...SIXTEENTHS,
    measures: [
      {
        hhClosed: 'x-x- x-x- x-x- x-x-',
        snare: '---- r--- ---- r---',
        kick: 'x--- ---x x--- ----',
      },
    ],
  },
  {
    name: 'Punk D-beat',
    ...EIGHTHS,
    measures: [
      {
        hhOpen: 'x- x- x- x-',
        snare: '-- x- -- x-',
        kick: 'x- -x -x --',
      },
    ],
  },
  {
    name: 'Double bass metal',
    ...SIXTEENTHS,
    measures: [
      {
        ride: 'b--- b--- b--- b---',
        snare: '---- x--- ---- x---',
        kick: 'xxxx xxxx xxxx xxxx',
      },
    ],
  },
]);
