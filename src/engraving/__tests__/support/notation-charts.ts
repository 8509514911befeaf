/** Charts that each collect the difficult cases of one kind of notation. */
import { range } from 'es-toolkit';

import { buildChart, buildHairpin, type MeasureSpec } from '@/test/chart-builders';

import {
  FUNK,
  repeatSpec,
  ROCK,
  SEXTUPLETS,
  THIRTY_SECONDS,
  TOM_FILL,
  TRIPLETS,
} from './sample-measures';

const SNARE_ROLL: MeasureSpec = { snare: 'xxxx xxxx xxxx xxxx' };

export const CHORDS_CHART = buildChart(
  [
    { hhClosed: 'xxxx x--- x-x- x-x-', snare: 'g-gg x--g g-g- r---', kick: 'x--x ---- x--- ----' },
    { subdivision: 8, hhClosed: 'xxxxxxaa', snare: '--a---xg', kick: 'x---x---' },
    {
      subdivision: 8,
      crash: '----a',
      hhClosed: 'x-x-',
      hhOpen: '-x-a---a',
      snare: '--x',
      kick: 'x---x--x',
    },
    {
      hhClosed: '---- x-x-',
      snare: 'f--- f---',
      tom1: '---- ---- fx--',
      tom2: '---- ---- --ff',
      tom3: '---- ---- ---- f',
      kick: '---- x--- ---- x',
    },
    { subdivision: 8, tom1: 'x---xx--', tom2: 'x-x-xxxg', snare: '--x-x-gx', kick: '-----x--' },
    {
      crash: '---- --x-',
      hhClosed: '---- x-x-',
      ride: '---- x---',
      tom1: 'x--x ---- f--- --x-',
      tom2: 'x--x ---- x--- --x-',
      snare: '---- ---- ---- --x-',
    },
    {
      cowbell: 'x-x- x---',
      crash: '---- x--- g--- f---',
      ride: 'b--- --b- --b-',
      hhPedal: '---- x--- ---- x---',
    },
    {
      snare: '--g- -g-- f-d- d---',
      tom1: '---- -g-- f-f-',
      tom2: '---- ---- ---- -x--',
      tom3: '---- ---- ---- x---',
    },
  ],
  { title: 'Chords and articulations' },
);

export const BEAMS_CHART = buildChart(
  [
    { subdivision: 32, snare: 'xxxx---- x--xxx-- xx-xx--- x------x', tom1: '----xxxx' },
    { subdivision: 32, hhClosed: 'x---x-xx', snare: '-------- -xx-x--- x-x---x- xxx-x---' },
    { timeSig: '6/8', subdivision: 8, hhClosed: 'xxx xxx', snare: '--- x--', kick: 'x' },
    { timeSig: '6/8', hhClosed: 'x-x-x- x---x-', snare: '------ x--g--', kick: 'x--x' },
    { timeSig: '6/8', snare: 'xxxx', tom1: '----xx', crash: '------ x', kick: '------ x' },
    { timeSig: '12/8', subdivision: 8, ride: '--- --- x-x xxx' },
    {
      timeSig: '7/8',
      subdivision: 8,
      hhClosed: 'xx xx xxx',
      snare: '-- x- --x',
      kick: 'x- -- xx-',
    },
    {
      timeSig: '7/8',
      hhClosed: 'xxxx x-x- x',
      snare: '---- x--- --xx',
      tom1: '---- ---- ----x',
      tom3: '---- ---- -----x',
      kick: 'x--- ---x x',
    },
    {
      tuplets: TRIPLETS,
      hhClosed: 'x-x x-x x-x x--',
      hhOpen: '--- --- --- --x',
      snare: '--- a-- -g- x--',
      kick: 'x-- --- x-x',
    },
    { tuplets: TRIPLETS, snare: 'x-x -xx xx- -x-' },
    { tuplets: SEXTUPLETS, snare: 'axxxxx x-xxx- xxxx-- x--x-x' },
    {
      tuplets: SEXTUPLETS,
      snare: '-xxxxx ---xxx',
      kick: '------ ------ x-xx-x',
      hhPedal: '------ ------ ------ x---x-',
    },
  ],
  { title: 'Beams and tuplets' },
);

function listPatterns(slotCount: number): string[] {
  return range(2 ** slotCount).map((bits) =>
    bits.toString(2).padStart(slotCount, '0').replaceAll('0', '-').replaceAll('1', 'x'),
  );
}

function groupPatterns(patterns: string[], spec: MeasureSpec): MeasureSpec[] {
  return range(0, patterns.length, 4).map((index) => ({
    ...spec,
    snare: patterns.slice(index, index + 4).join(''),
  }));
}

export const BEAT_PATTERNS_CHART = buildChart(
  [
    ...groupPatterns(listPatterns(4), {}),
    ...groupPatterns(listPatterns(3), { tuplets: TRIPLETS }),
    ...groupPatterns(listPatterns(3), { timeSig: '12/8', subdivision: 8 }),
  ],
  { title: 'Beat patterns' },
);

export const MARKS_CHART = buildChart(
  [
    ...repeatSpec(THIRTY_SECONDS, 4),
    ...repeatSpec(ROCK, 3),
    SNARE_ROLL,
    SNARE_ROLL,
    ROCK,
    {
      repeatStart: true,
      crash: '---- ---- ---- --x-',
      snare: 'axxx axxx -g-- f---',
      tom1: '---- ---- a',
      tom2: '---- ---- --x',
      tom3: '---- ---- ---x',
      kick: '---- ---- x--- x-x-',
      sticking: 'RLRR LRLL RLRR R-L-',
    },
    { ...ROCK, repeatEnd: true, repeatCount: 3 },
    { ...FUNK, repeatStart: true, section: 'Verse', cue: 'tight hats' },
    { ...FUNK, ending: 1, cue: 'watch the singer, and hold back until the horns come in' },
    { ...TOM_FILL, ending: 1, repeatEnd: true, repeatCount: 4, cue: 'fill' },
    { crash: 'a', kick: 'x', ending: 2 },
    { ending: 2 },
    { ...ROCK, repeatStart: true, repeatEnd: true },
    { ...ROCK, repeatStart: true, repeatEnd: true },
  ],
  {
    title: 'Marks',
    hairpins: [
      buildHairpin('cresc', ['m8', 0], ['m9', 15]),
      buildHairpin('dim', ['m11', 0], ['m11', 7]),
    ],
  },
);

export const WORKSHEET_CHART = buildChart(
  [
    { section: 'Paradiddle', snare: 'axxx axxx axxx axxx', sticking: 'RLRR LRLL RLRR LRLL' },
    { snare: 'axxx axxx a', sticking: 'RLRR LRLL R' },
    {
      section: 'Flam accent and drags',
      tuplets: TRIPLETS,
      snare: 'Fxx Fxx Fxx Fxx',
      sticking: 'RLR LRL RLR LRL',
    },
    { subdivision: 8, snare: 'd-d-dada', sticking: 'R-L-RLLR' },
    { section: 'Rolls', snare: '//a- /--x --/- /---', sticking: 'RLR- L--R --L- R---' },
    { snare: 'zzzz z-z- ---z z---' },
    { section: 'Sextuplets', tuplets: SEXTUPLETS, snare: 'axxxxx x-xxx- xxxx-- x-----' },
    {},
    {
      section: 'Jazz ride',
      subdivision: 8,
      ride: 'x-xxx-xx',
      hhPedal: '--x---x-',
      repeatEnd: true,
      repeatStart: true,
    },
    {
      section: 'Six-eight',
      timeSig: '6/8',
      cowbell: 'x---x- x-xx--',
      ride: '------ ----b-',
      snare: '------ r',
      hhOpen: '--x',
      hhClosed: '------ x',
    },
    {
      timeSig: '6/8',
      kick: 'x',
      crash: 'x',
      tom1: '------ x',
      tom2: '------ --x',
      tom3: '------ ----x',
    },
  ],
  { title: 'Week 3: <b>R&B</b> "rudiments"', bpm: 72, swing: { subdivision: 8, percent: 33 } },
);
