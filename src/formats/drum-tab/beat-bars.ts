/** Some tabs draw a barline after every beat: "|x-x-|x-x-|x-x-|x-x-|" is one measure. */
import { chunk, sumBy } from 'es-toolkit';
import { findMostFrequent, type Meter } from '../import-meter';
import type { TabBar } from './bars';

const MAX_USUAL_BEAT_WIDTH = 4;
const MAX_BEAT_WIDTH = 8;
/** In 2/4, four columns are a whole measure of eighths. */
const MIN_BEAT_COUNT = 3;

export function hasBeatBars(barsBySystem: readonly TabBar[][], meter: Meter): boolean {
  const widths = barsBySystem.flat().map(({ width }) => width);
  return (
    meter.beatUnit === 4 &&
    meter.beatCount >= MIN_BEAT_COUNT &&
    barsBySystem.every((bars) => bars.length % meter.beatCount === 0) &&
    barsBySystem.some(([bar]) => bar.rowTexts.length > 1) &&
    widths.every((width) => width >= 2 && width <= MAX_BEAT_WIDTH) &&
    findMostFrequent(widths) <= MAX_USUAL_BEAT_WIDTH
  );
}

/** Joins each `beatCount` of `bars`. The result's count text keeps the width of each beat. */
export function joinBeatBars(bars: readonly TabBar[], beatCount: number): TabBar[] {
  return chunk(bars, beatCount).map((beats) => {
    const [firstBeat] = beats;
    const lastBeat = beats[beats.length - 1];
    const joinTexts = (getText: (beat: TabBar, beatIndex: number) => string): string =>
      beats.map((beat, beatIndex) => getText(beat, beatIndex).padEnd(beat.width, '-')).join('');
    return {
      ...firstBeat,
      endColumn: lastBeat.endColumn,
      hasRepeatEnd: lastBeat.hasRepeatEnd,
      width: sumBy(beats, ({ width }) => width),
      rowTexts: firstBeat.rowTexts.map((_, index) => joinTexts((beat) => beat.rowTexts[index])),
      countText: joinTexts((_, beatIndex) => String(beatIndex + 1)),
      stickingText: joinTexts((beat) => beat.stickingText),
    };
  });
}
