import type { HairpinSpan, SlotPosition } from '@/src/chart/hairpin-spans';

import { HEAD_WIDTH } from '../chord/noteheads';
import { createLine, type DisplayItem } from '../display-list';
import { ENGRAVING_DEFAULTS } from '../generated/glyphs';
import { BARLINE_PADDING } from '../measure/columns';
import { getTickX } from './spacing';
import type { PositionedMeasure } from './types';

export const MIN_HAIRPIN_LENGTH = 3;
/** The smallest distance between consecutive hairpins. */
export const HAIRPIN_GAP = 0.4;

const { hairpinThickness } = ENGRAVING_DEFAULTS;
const FULL_OPENING = 1.33;

export const HAIRPIN_HEIGHT = FULL_OPENING + hairpinThickness;

/** Draws the parts of `hairpins`, which are sorted by start, that lie under `measures`. */
export function drawHairpins(
  hairpins: readonly HairpinSpan[],
  measures: readonly PositionedMeasure[],
  top: number,
): DisplayItem[] {
  const centerY = top + HAIRPIN_HEIGHT / 2;
  const systemRight = measures[measures.length - 1].contentRight;
  const startXs = hairpins.map(({ start }) => findSlotX(measures, start));
  return hairpins.flatMap(({ hairpin, end }, index) => {
    const startX = startXs[index];
    const endX = findSlotX(measures, end);
    const left = startX ?? measures[0].contentLeft + BARLINE_PADDING;
    const right = Math.min(
      endX === undefined ? systemRight : Math.max(endX + HEAD_WIDTH, left + MIN_HAIRPIN_LENGTH),
      (startXs[index + 1] ?? Infinity) - HAIRPIN_GAP,
    );
    const [leftOpening, rightOpening] =
      hairpin.type === 'cresc'
        ? getOpenings(startX !== undefined, endX !== undefined)
        : getOpenings(endX !== undefined, startX !== undefined).reverse();
    return [-0.5, 0.5].map((side) => {
      const dy = side * (rightOpening - leftOpening);
      return createLine(
        'hairpin',
        left,
        centerY + side * leftOpening,
        right - left,
        dy,
        hairpinThickness,
      );
    });
  });
}

/** Returns the openings at the narrow and the wide end of a part that a system break may cut. */
function getOpenings(hasNarrowEnd: boolean, hasWideEnd: boolean): number[] {
  return [hasNarrowEnd ? 0 : 1 / 3, hasWideEnd ? 1 : 2 / 3].map(
    (fraction) => fraction * FULL_OPENING,
  );
}

/** Returns undefined when the slot is on another system. */
function findSlotX(
  measures: readonly PositionedMeasure[],
  { measureIndex, slot }: SlotPosition,
): number | undefined {
  const measure = measures.find(({ frame }) => frame.staffMeasure.measureIndex === measureIndex);
  return measure && getTickX(measure, measure.frame.grid.slots[slot].tick);
}
