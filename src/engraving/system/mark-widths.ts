import { sumBy } from 'es-toolkit';

import type { HairpinSpan } from '@/src/chart/hairpin-spans';

import { HEAD_WIDTH } from '../chord/noteheads';
import { getLongestWordWidth } from '../text';
import { HAIRPIN_GAP, MIN_HAIRPIN_LENGTH } from './hairpins';
import type { MeasureFrame } from './types';

/** A longer word in a cue is broken instead of widening its measure further. */
const MAX_CUE_WORD_WIDTH = 18;

interface TickRange {
  frame: MeasureFrame;
  startTick: number;
  endTick: number;
}

/** Widens `minGaps` so that each hairpin has its minimum length and no word of a cue is broken. */
export function reserveMarkWidths(
  frames: readonly MeasureFrame[],
  hairpins: readonly HairpinSpan[],
): void {
  for (const hairpin of hairpins) {
    reserveWidth(listHairpinRanges(frames, hairpin), MIN_HAIRPIN_LENGTH + HAIRPIN_GAP);
  }
  for (const frame of frames) {
    const { cue } = frame.staffMeasure.measure;
    if (cue === undefined) continue;
    const width = Math.min(getLongestWordWidth('cue', cue), MAX_CUE_WORD_WIDTH);
    reserveWidth([{ frame, startTick: 0, endTick: frame.grid.durationTicks }], width);
  }
}

function listHairpinRanges(
  frames: readonly MeasureFrame[],
  { start, end }: HairpinSpan,
): TickRange[] {
  return frames.flatMap((frame) => {
    const { measureIndex } = frame.staffMeasure;
    if (measureIndex < start.measureIndex || measureIndex > end.measureIndex) return [];
    const { slots } = frame.grid;
    const firstSlot = slots[measureIndex === start.measureIndex ? start.slot : 0];
    const lastSlot = slots[measureIndex === end.measureIndex ? end.slot : slots.length - 1];
    return { frame, startTick: firstSlot.tick, endTick: lastSlot.tick + lastSlot.durationTicks };
  });
}

/** Makes `ranges` at least `width` wide in total, as `getTickX` measures them. */
function reserveWidth(ranges: readonly TickRange[], width: number): void {
  const widthPerTick = width / sumBy(ranges, (range) => range.endTick - range.startTick);
  for (const { frame, startTick, endTick } of ranges) {
    const { columns } = frame.layout;
    frame.minGaps = frame.minGaps.map((minGap, index) => {
      const next = columns.at(index + 1);
      const gapStartTick = columns[index].tick;
      const gapEndTick = next?.tick ?? frame.grid.durationTicks;
      if (gapEndTick <= startTick || gapStartTick >= endTick) return minGap;
      return Math.max(minGap, (gapEndTick - gapStartTick) * widthPerTick + (next ? 0 : HEAD_WIDTH));
    });
  }
}
