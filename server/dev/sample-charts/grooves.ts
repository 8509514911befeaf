import type { ChartSpec } from './build-chart.js';

const BOSSA = { hhClosed: 'xx xx xx xx', kick: 'x- -x x- -x' };
const ONE_DROP = {
  hhClosed: 'x-xx x-xx x-xx x-xx',
  snare: '---- r--- ---- r---',
  kick: '---- x--- ---- x---',
};
const WALTZ = { ride: 'x- xx x-', hhPedal: '-- x- --' };
const SEVEN = { hhClosed: 'ax ax axx', snare: '-- x- --x', kick: 'x- -- xx-' };

export const GROOVES: ChartSpec[] = [
  {
    title: 'Bossa verse',
    timeSig: '4/4',
    bpm: 132,
    defaultSubdivision: 8,
    measures: [
      { repeatStart: true, rows: { ...BOSSA, snare: 'r- -r -- r-' } },
      { rows: { ...BOSSA, snare: '-- r- -r --' } },
      { rows: { ...BOSSA, snare: 'r- -r -- r-' } },
      { repeatEnd: true, repeatCount: 4, rows: { ...BOSSA, snare: '-r -r -r --' } },
    ],
  },
  {
    title: 'One drop',
    timeSig: '4/4',
    bpm: 74,
    defaultSubdivision: 16,
    swing: { subdivision: 16, percent: 25 },
    measures: [
      { repeatStart: true, rows: ONE_DROP },
      { rows: { ...ONE_DROP, snare: '---- r--r --r- r---' } },
      { rows: ONE_DROP },
      {
        repeatEnd: true,
        rows: {
          ...ONE_DROP,
          hhClosed: 'x-xx x-xx ---- ----',
          tom1: '---- ---- ---x -x--',
          snare: '---- r--- F-x- ----',
        },
      },
    ],
  },
  {
    title: 'Jazz waltz comping',
    timeSig: '3/4',
    bpm: 156,
    defaultSubdivision: 8,
    swing: { subdivision: 8, percent: 33 },
    measures: [
      { repeatStart: true, rows: { ...WALTZ, snare: '-x -- x-', kick: 'x- -- --' } },
      { rows: { ...WALTZ, snare: '-- -x --', kick: 'x- -- --' } },
      { rows: { ...WALTZ, snare: '-g -- -x', kick: '-- -x --' } },
      { repeatEnd: true, rows: { ...WALTZ, snare: '-x -x --', kick: '-- -- -x' } },
    ],
  },
  {
    title: 'Seven as 2+2+3',
    timeSig: '7/8',
    bpm: 210,
    defaultSubdivision: 8,
    measures: [
      { repeatStart: true, rows: SEVEN },
      { rows: { ...SEVEN, kick: 'xx -- x--' } },
      { rows: SEVEN },
      {
        repeatEnd: true,
        subdivision: 16,
        rows: {
          tom1: '---- axxx ------',
          snare: 'axxx ---- ------',
          tom3: '---- ---- axxx--',
          kick: '---- ---- ----xx',
        },
      },
    ],
  },
  {
    title: 'Cha-cha with cowbell',
    timeSig: '4/4',
    bpm: 118,
    defaultSubdivision: 8,
    measures: [
      {
        repeatStart: true,
        rows: {
          cowbell: 'a- x- a- x-',
          tom1: '-- -- -- xx',
          snare: '-- r- -- --',
          kick: 'x- -x -- --',
        },
      },
      {
        repeatEnd: true,
        repeatCount: 8,
        rows: {
          cowbell: 'a- x- a- x-',
          snare: '-- r- -- --',
          tom3: '-- -- -- xx',
          kick: 'x- -x x- --',
        },
      },
    ],
  },
];
