import { buildHairpin, buildTriplets, type ChartSpec } from './build-chart.js';

export const EXERCISES: ChartSpec[] = [
  {
    title: 'Paradiddles, week 3',
    timeSig: '4/4',
    bpm: 70,
    defaultSubdivision: 16,
    measures: [
      {
        repeatStart: true,
        rows: { snare: 'axxx axxx axxx axxx' },
        sticking: 'RLRR LRLL RLRR LRLL',
      },
      { rows: { snare: 'axxx axxx axxx axxx' }, sticking: 'RLLR LRRL RLLR LRRL' },
      { rows: { snare: 'axax xxax axxx axxx' }, sticking: 'RLRL RRLR LRLL RLRR' },
      {
        repeatEnd: true,
        repeatCount: 4,
        rows: {
          tom1: 'a--- ---- a--- ----',
          snare: '-xxx -xxx -xxx -xxx',
          tom3: '---- a--- ---- a---',
        },
        sticking: 'LRLL RLRR LRLL RLRL',
      },
    ],
  },
  {
    title: 'Tom fills',
    timeSig: '4/4',
    bpm: 110,
    defaultSubdivision: 16,
    measures: [
      {
        subdivision: 8,
        rows: {
          tom1: '-- xx -- --',
          tom2: '-- -- xx --',
          snare: 'ax -- -- --',
          tom3: '-- -- -- xx',
        },
      },
      {
        rows: {
          tom1: '---x x--- ---- ----',
          tom2: '---- --xx ---- ----',
          snare: 'xx-- ---- ---- f-f-',
          tom3: '---- ---- -xx- ----',
          kick: '--x- -x-- x--x ----',
        },
      },
      {
        tuplets: buildTriplets(0, 1, 2, 3),
        rows: { tom1: 'x-- x-- x-- x--', tom3: '-x- -x- -x- -x-', kick: '--x --x --x --x' },
      },
      { rows: { crash: 'a', kick: 'x' } },
    ],
    hairpins: [buildHairpin('cresc', 3, 11)],
  },
  {
    title: 'Parade cadence',
    timeSig: '2/4',
    bpm: 108,
    defaultSubdivision: 16,
    measures: [
      { repeatStart: true, rows: { snare: 'F-xx F-xx' }, sticking: 'R-RL R-RL' },
      { rows: { snare: '//a- //a-' }, sticking: 'RLR- LRL-' },
      { rows: { snare: 'faxx f-d-' }, sticking: 'RLRL R-L-' },
      { repeatEnd: true, rows: { snare: 'zzzz a---' }, sticking: 'RLRL R---' },
    ],
    hairpins: [buildHairpin('cresc', 4, 4)],
  },
];
