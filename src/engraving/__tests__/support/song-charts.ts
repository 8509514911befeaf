import { buildChart, buildHairpin, type MeasureSpec } from '@/test/chart-builders';

import { FUNK, repeatSpec, ROCK, TOM_FILL } from './sample-measures';

const RIM_GROOVE: MeasureSpec = { ...ROCK, snare: '--r---r-', kick: 'x--xx---' };
const RIDE_GROOVE: MeasureSpec = {
  subdivision: 8,
  ride: 'xxxxxxxx',
  snare: '--x---x-',
  kick: 'x---xx--',
  hhPedal: '--x---x-',
};
const OPEN_GROOVE: MeasureSpec = {
  snare: '---- a--- ---- a---',
  kick: 'x--x ---- x-x- ----',
  hhClosed: 'x-x- x-x- x-x- x---',
  hhOpen: '---- ---- ---- --x-',
};
const TOM_GROOVE: MeasureSpec = {
  tom3: 'x-xx x-x- x-xx x-x-',
  snare: '---- a--- ---- a---',
  kick: 'x--- ---- x---',
};
const DISCO: MeasureSpec = {
  subdivision: 8,
  hhClosed: 'x-x-x-x-',
  hhOpen: '-x-x-x-x',
  snare: '--x---x-',
  kick: 'x-x-x-x-',
};
const CRASH: MeasureSpec = { crash: 'a', kick: 'x' };

function buildSection(
  section: string,
  groove: MeasureSpec,
  length: number,
  fill = TOM_FILL,
): MeasureSpec[] {
  return [{ ...groove, section }, ...repeatSpec(groove, length - 2), fill];
}

/** 120 measures in nine sections, each a run of one groove and a fill. */
export const COVER_CHART = buildChart(
  [
    { section: 'Intro' },
    ...repeatSpec({}, 3),
    ...repeatSpec(RIM_GROOVE, 3),
    TOM_FILL,
    ...buildSection('Verse', FUNK, 16),
    ...buildSection('Chorus', RIDE_GROOVE, 16),
    ...buildSection('Verse', FUNK, 16),
    ...buildSection('Chorus', RIDE_GROOVE, 16),
    ...buildSection('Bridge', TOM_GROOVE, 8, { timeSig: '2/4', snare: 'f-xx xxxx' }),
    ...buildSection('Solo', DISCO, 16),
    ...buildSection('Chorus', RIDE_GROOVE, 16),
    ...buildSection('Outro', OPEN_GROOVE, 8),
  ],
  { title: 'Friday Cover', bpm: 112 },
);

const CRASH_AND_RIDE: MeasureSpec = { ...RIDE_GROOVE, crash: 'a', ride: '--xxxxxx' };
const GHOSTED_RIDE: MeasureSpec = {
  ride: 'x-x- x-x- x-x- x-x-',
  snare: '---- x--g ---- x---',
  kick: 'x--- ---- --x- ----',
  hhPedal: '---- x--- ---- x---',
};

export const SONG_CHART = buildChart(
  [
    ...buildSection('Intro', RIM_GROOVE, 4, {
      hhClosed: 'x-x- x-x-',
      snare: '---- r--- f',
      tom1: '---- ---- --xx',
      tom2: '---- ---- ---- xx',
      tom3: '---- ---- ---- --xx',
      kick: 'x',
    }),
    { ...FUNK, section: 'Verse', repeatStart: true },
    OPEN_GROOVE,
    FUNK,
    { ...OPEN_GROOVE, repeatEnd: true, repeatCount: 3 },
    { section: 'Build', subdivision: 8, snare: 'xxxxxxxx', tom3: 'xxxxxxxx', kick: 'x-x-x-x-' },
    { snare: 'x-xx x-xx x-xx x-xx', kick: 'x--- x--- x--- x---' },
    { ...TOM_FILL, snare: 'xxxx', kick: 'x--- x--- x--- x---' },
    { ...CRASH, kick: 'x--- ---- --x-', snare: '---- ---- ---- f' },
    { ...CRASH_AND_RIDE, section: 'Chorus', repeatStart: true },
    GHOSTED_RIDE,
    CRASH_AND_RIDE,
    {
      subdivision: 32,
      ride: 'x---x--- x---x---',
      snare: '-------- x------- xxxx',
      tom1: '-------- -------- ----x-x-',
      tom2: '-------- -------- -------- x-x-----',
      tom3: '-------- -------- -------- ----x-x-',
      kick: 'x',
      repeatEnd: true,
    },
    { ...CRASH, section: 'Bridge' },
    {},
    TOM_GROOVE,
    {
      tom1: '---x',
      tom2: '---- --x-',
      tom3: 'x--- ---- -x--',
      snare: '---- ---- ---- xx-x',
      kick: 'x--- ---- ---x',
    },
    { ...CRASH_AND_RIDE, section: 'Solo' },
    GHOSTED_RIDE,
    FUNK,
    { ...ROCK, kick: 'x---xx--' },
    ...buildSection('Outro', RIM_GROOVE, 3, {
      hhClosed: 'x-x- x---',
      hhOpen: '---- --a- --a-',
      snare: '---- r--- ---- -x--',
      tom1: '---- ---- ---- --x-',
      tom3: '---- ---- ---- ---x',
      kick: 'x--- --x- --x-',
    }),
    CRASH,
  ],
  {
    title: 'Last Train',
    bpm: 96,
    hairpins: [
      buildHairpin('cresc', ['m9', 0], ['m11', 15]),
      buildHairpin('dim', ['m24', 0], ['m26', 7]),
    ],
  },
);
