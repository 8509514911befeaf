import type { Note } from '@/src/chart/model';

import { getItemBounds, getUnionBounds } from '../bounds';
import {
  createGlyph,
  createRectangle,
  type DisplayItem,
  type RectangleItem,
} from '../display-list';
import { ENGRAVING_DEFAULTS, GLYPHS } from '../generated/glyphs';
import { BEAM_COUNTS, type SpelledEvent } from '../rhythm';
import { HEAD_HALF_HEIGHT, HEAD_WIDTH } from './noteheads';

const { beamSpacing, beamThickness, stemThickness } = ENGRAVING_DEFAULTS;

export const STEM_LENGTH = 3.5;
export const STEM_LEFT_X = HEAD_WIDTH - stemThickness;
export const BEAM_DISTANCE = beamThickness + beamSpacing;

const THREE_BEAM_STEM_LENGTH = 4;
const TREMOLO_CLEARANCE = 0.5;
const FLAG_CLEARANCE = 0.1;
const FLAG_GLYPHS = [undefined, 'flag8thUp', 'flag16thUp', 'flag32ndUp'] as const;

interface StemLayout {
  top: number;
  /** The flag and the tremolo. */
  items: DisplayItem[];
}

export function getBeamStackHeight(beamCount: number): number {
  return Math.max(0, beamCount * BEAM_DISTANCE - beamSpacing);
}

export function createStem(top: number, bottom: number, scale = 1): RectangleItem {
  return createRectangle('stem', STEM_LEFT_X * scale, top, stemThickness * scale, bottom - top);
}

/** Finds the shortest stem that keeps its flag or beams clear of `chordItems` and of a tremolo. */
export function layoutStem(
  event: SpelledEvent,
  highestHeadY: number,
  chordItems: readonly DisplayItem[],
): StemLayout {
  const beamCount = BEAM_COUNTS[event.value];
  const flag = event.beams.length === 0 ? FLAG_GLYPHS[beamCount] : undefined;
  const flagOffset = flag ? -GLYPHS[flag].stemUpNW.y : 0;
  const flagOrBeamHeight = flag ? flagOffset + GLYPHS[flag].bottom : getBeamStackHeight(beamCount);
  const items: DisplayItem[] = [];
  let top = highestHeadY - (beamCount === 3 ? THREE_BEAM_STEM_LENGTH : STEM_LENGTH);

  const tremolo = getTremoloGlyph(event.notes);
  if (tremolo) {
    const headTop = highestHeadY - HEAD_HALF_HEIGHT;
    const tremoloHeight = GLYPHS[tremolo].bottom - GLYPHS[tremolo].top + 2 * TREMOLO_CLEARANCE;
    top = Math.min(top, headTop - tremoloHeight - flagOrBeamHeight);
    const y = (headTop + top + flagOrBeamHeight) / 2;
    items.push(createGlyph('tremolo', tremolo, STEM_LEFT_X + stemThickness / 2, y));
  }

  if (flag) {
    const itemsUnderFlag = chordItems.filter(
      (item) => getItemBounds(item).right > HEAD_WIDTH + FLAG_CLEARANCE,
    );
    top = Math.min(top, getUnionBounds(itemsUnderFlag).top - FLAG_CLEARANCE - flagOrBeamHeight);
    items.push(createGlyph('flag', flag, STEM_LEFT_X, top + flagOffset));
  }
  return { top, items };
}

function getTremoloGlyph(notes: readonly Note[]): 'buzzRoll' | 'tremolo1' | undefined {
  if (notes.some((note) => note.articulation === 'buzz')) return 'buzzRoll';
  return notes.some((note) => note.articulation === 'diddle') ? 'tremolo1' : undefined;
}
