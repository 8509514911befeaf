import { buildChart, buildHairpin, type MeasureSpec } from '@/test/chart-builders';

const CRASH = { crash: 'a' };
const INTRO = {
  subdivision: 8,
  hhClosed: 'xxxx xxxx',
  snare: '--r- --r-',
  kick: 'x--- xx--',
} as const;
const VERSE = {
  hhClosed: 'x-x- x-x- x-x- x-x-',
  snare: '---- a--g -g-- a---',
  kick: 'x-x- ---- --x- -x--',
};
const CHORUS = {
  subdivision: 8,
  ride: 'xxxx xxxx',
  snare: '--a- --a-',
  kick: 'x--x x--x',
} as const;
const BRIDGE = {
  subdivision: 8,
  tom3: 'xxxx xxxx',
  snare: '---- a---',
  kick: 'x--x ----',
} as const;
const SOLO = {
  subdivision: 8,
  hhClosed: 'x-x- x-x-',
  hhOpen: '-x-x -x-x',
  snare: '--a- --a-',
  kick: 'x-x- x-x-',
} as const;
const FILL = {
  snare: 'axxx',
  tom1: '---- xxxx',
  tom2: '---- ---- xx',
  tom3: '---- ---- --xx f',
  kick: '---- ---- ---- --x-',
};

function repeatSpec(spec: MeasureSpec, count: number): MeasureSpec[] {
  return Array(count).fill(spec);
}

function buildSection(
  section: string,
  groove: MeasureSpec,
  length: number,
  last: MeasureSpec = FILL,
) {
  return [{ ...groove, section }, ...repeatSpec(groove, length - 2), last];
}

const CHORUS_SECTION: MeasureSpec[] = [
  { ...CHORUS, ...CRASH, ride: '-xxx xxxx', section: 'Chorus', repeatStart: true },
  ...repeatSpec(CHORUS, 2),
  { ...FILL, repeatEnd: true, repeatCount: 4 },
];

/** A cover that plays 120 measures. Each chorus is four measures, repeated four times. */
export const SONG = buildChart(
  [
    { section: 'Intro', cue: 'guitar alone' },
    ...repeatSpec({}, 3),
    ...repeatSpec(INTRO, 3),
    FILL,
    ...buildSection('Verse', VERSE, 16),
    ...CHORUS_SECTION,
    ...buildSection('Verse', VERSE, 16),
    ...CHORUS_SECTION,
    ...buildSection('Bridge', BRIDGE, 8, { timeSig: '2/4', snare: 'f-xx xxxx' }),
    ...buildSection('Solo', SOLO, 16),
    ...CHORUS_SECTION,
    ...buildSection('Outro', INTRO, 8, { ...CRASH, kick: 'x', cue: 'let it ring' }),
  ],
  { title: 'Last Train Home', bpm: 112, hairpins: [buildHairpin('cresc', ['m8', 0], ['m8', 14])] },
);
