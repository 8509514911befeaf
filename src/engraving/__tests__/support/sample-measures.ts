import { range } from 'es-toolkit';

import type { MeasureSpec } from '@/test/chart-builders';

export const ROCK: MeasureSpec = {
  subdivision: 8,
  hhClosed: 'xxxxxxxx',
  snare: '--x---x-',
  kick: 'x---x---',
};
export const TOM_FILL: MeasureSpec = {
  snare: 'axxx',
  tom1: '---- xxxx',
  tom2: '---- ---- xxxx',
  tom3: '---- ---- ---- xxxx',
};
export const FUNK: MeasureSpec = {
  hhClosed: 'x-x- x-x- x-x- x-x-',
  snare: '---- a--g -g-- a---',
  kick: 'x--- ---- --x- ----',
};
export const THIRTY_SECONDS: MeasureSpec = {
  subdivision: 32,
  snare: 'xxxxxxxx',
  tom1: '-------- xxxxxxxx',
  tom2: '-------- -------- xxxxxxxx',
  tom3: '-------- -------- -------- xxxxxxxx',
};

export function repeatSpec(spec: MeasureSpec, count: number): MeasureSpec[] {
  return range(count).map(() => spec);
}

export function buildTuplets(slotCount: 3 | 6, beatCount = 4) {
  return range(beatCount).map((beatIndex) => ({ beatIndex, slotCount }));
}

export const TRIPLETS = buildTuplets(3);
export const SEXTUPLETS = buildTuplets(6);
