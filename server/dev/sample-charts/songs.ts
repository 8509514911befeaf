import { buildHairpin, buildTriplets, type ChartSpec } from './build-chart.js';

const FUNK_VERSE = {
  hhClosed: 'x-x- x-x- x-x- x-x-',
  snare: '---- a--g -g-- a---',
  kick: 'x-x- ---- --x- -x--',
};
const FUNK_CHORUS = {
  ride: 'b-x- b-x- b-x- b-x-',
  snare: '---- a--- -g-- a--g',
  kick: 'x--x --x- x-x- ----',
};
const FUNK_FILL = {
  tom1: '---- xxxx ---- ----',
  tom2: '---- ---- xx-x ----',
  snare: 'axxx ---- ---- ----',
  tom3: '---- ---- ---- xxx-',
  kick: '---- ---- --x- ---x',
};
const ROCK_VERSE = { hhClosed: 'xx xx xx xx', snare: '-- x- -- x-', kick: 'x- -x x- --' };
const ROCK_CHORUS = { ride: 'xx xx xx xx', snare: '-- a- -- a-', kick: 'xx -- xx -x' };
const BALLAD = { hhClosed: 'x-x-x- x-x-x-', snare: '------ r-----', kick: 'x----- ----x-' };
const BALLAD_CHORUS = { ride: 'x-xxx- x-x-x-', snare: '------ a-----', kick: 'x---x- ----xx' };
const SHUFFLE = { hhClosed: 'ax ax ax ax', snare: '-g a- -g a-', kick: 'x- x- x- x-' };

export const SONGS: ChartSpec[] = [
  {
    title: 'Saturday Funk',
    timeSig: '4/4',
    bpm: 96,
    defaultSubdivision: 16,
    measures: [
      {
        section: 'Intro',
        rows: {
          crash: 'x',
          hhClosed: '--x- x-x- x-x- x-x-',
          snare: '---- a--- ---- a---',
          kick: 'x--- ---- x-x- ----',
        },
      },
      { rows: { ...FUNK_VERSE, hhOpen: '---- ---- ---- --x-', hhClosed: 'x-x- x-x- x-x- x---' } },
      { section: 'Verse', cue: 'Bass enters', repeatStart: true, rows: FUNK_VERSE },
      { rows: { ...FUNK_VERSE, kick: 'x--x --x- --x- ----' } },
      { rows: FUNK_VERSE },
      { repeatEnd: true, repeatCount: 3, rows: { ...FUNK_VERSE, snare: '---- a--g -g-- a-gg' } },
      { rows: FUNK_VERSE },
      { rows: FUNK_FILL },
      {
        section: 'Chorus',
        repeatStart: true,
        rows: { ...FUNK_CHORUS, crash: 'a', ride: '--x- b-x- b-x- b-x-' },
      },
      { rows: FUNK_CHORUS },
      { ending: 1, repeatEnd: true, rows: FUNK_FILL },
      {
        ending: 2,
        rows: {
          crash: '---- ---- --a- ----',
          snare: 'f--f --f- ---- ----',
          kick: '-xx- xx-- --x- ----',
        },
      },
    ],
    hairpins: [buildHairpin('cresc', 8, 15)],
  },
  {
    title: 'Garage Door',
    timeSig: '4/4',
    bpm: 138,
    defaultSubdivision: 8,
    measures: [
      { section: 'Verse', repeatStart: true, rows: ROCK_VERSE },
      { repeatEnd: true, repeatCount: 4, rows: { ...ROCK_VERSE, kick: 'x- -x -x --' } },
      {
        section: 'Build',
        rows: { snare: 'xx xx xx xx', tom3: 'xx xx xx xx', kick: 'x- x- x- x-' },
      },
      { timeSig: '2/4', cue: 'Band stops', rows: { snare: 'f- f-' } },
      {
        section: 'Chorus',
        repeatStart: true,
        rows: { ...ROCK_CHORUS, crash: 'a', ride: '-x xx xx xx' },
      },
      { rows: ROCK_CHORUS },
      { rows: ROCK_CHORUS },
      {
        repeatEnd: true,
        subdivision: 16,
        rows: {
          tom1: '---- ---- x-xx ----',
          snare: 'x-xx x-xx ---- ----',
          tom3: '---- ---- ---- xxxx',
        },
      },
    ],
    hairpins: [buildHairpin('cresc', 3, 7)],
  },
  {
    title: 'Last Ferry Home',
    timeSig: '6/8',
    bpm: 150,
    defaultSubdivision: 16,
    measures: [
      { section: 'Verse', repeatStart: true, rows: BALLAD },
      { repeatEnd: true, repeatCount: 3, rows: { ...BALLAD, kick: 'x---x- ----x-' } },
      { rows: BALLAD },
      { rows: { tom1: '----xx xx----', snare: 'x-xx-- ------', tom3: '------ --xxxx' } },
      { section: 'Chorus', rows: { ...BALLAD_CHORUS, crash: 'a', ride: '--xxx- x-x-x-' } },
      { rows: BALLAD_CHORUS },
      { rows: BALLAD_CHORUS },
      { cue: 'Let ring', rows: { crash: 'x', kick: 'x' } },
    ],
    hairpins: [buildHairpin('cresc', 4, 11), buildHairpin('dim', 7, 11)],
  },
  {
    title: 'Back Porch Shuffle',
    timeSig: '4/4',
    bpm: 112,
    defaultSubdivision: 8,
    swing: { subdivision: 8, percent: 33 },
    measures: [
      { section: 'Head', repeatStart: true, rows: SHUFFLE },
      { repeatEnd: true, repeatCount: 5, rows: { ...SHUFFLE, snare: '-g a- -g ag' } },
      { section: 'Turnaround', rows: SHUFFLE },
      {
        tuplets: buildTriplets(0, 1, 2, 3),
        rows: {
          tom1: '--- --- axx ---',
          snare: 'axx axx --- ---',
          tom3: '--- --- --- axx',
          kick: 'x-- x-- x-- x--',
        },
      },
    ],
  },
];
