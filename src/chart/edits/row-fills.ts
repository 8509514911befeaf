import { findNote, getMeasureAt } from '../measures';
import type { ChartContent, Piece, Subdivision } from '../model';
import { getMeasureGrid, getOffsetInGroup, type SlotGrid } from '../slot-grid';
import { getMeasureTimeSig, TIME_SIGS } from '../time-signatures';
import { setSubdivision } from './grid';
import { addNote } from './notes';
import { updateMeasure } from './update';

export type RowFill = 'quarters' | 'eighths' | 'sixteenths' | 'offBeats' | 'shuffle';

interface RowFillInfo {
  /** The coarsest subdivision that holds the fill. */
  subdivision: Subdivision;
  /** Onsets in ticks from the start of a beat group, which is a quarter or a dotted quarter. */
  straightOffsets: readonly number[];
  tripletOffsets: readonly number[];
}

const ROW_FILLS: Readonly<Record<RowFill, RowFillInfo>> = {
  quarters: { subdivision: 4, straightOffsets: [0], tripletOffsets: [0] },
  eighths: { subdivision: 8, straightOffsets: [0, 240, 480], tripletOffsets: [0, 160, 320] },
  sixteenths: {
    subdivision: 16,
    straightOffsets: [0, 120, 240, 360, 480, 600],
    tripletOffsets: [0, 80, 160, 240, 320, 400],
  },
  offBeats: { subdivision: 8, straightOffsets: [240, 480], tripletOffsets: [320] },
  shuffle: { subdivision: 8, straightOffsets: [0, 240, 480], tripletOffsets: [0, 320] },
};

/**
 * Replaces a row with a regular rhythm, on a finer grid if the fill needs one. A note that already
 * lies on the rhythm keeps its articulation.
 */
export function fillRow(
  content: ChartContent,
  measureIndex: number,
  piece: Piece,
  fill: RowFill,
): ChartContent {
  const refined = refineGrid(content, measureIndex, ROW_FILLS[fill].subdivision);
  return updateMeasure(refined, measureIndex, (measure) => {
    const otherNotes = measure.notes.filter((note) => note.piece !== piece);
    const rowNotes = listFillSlots(getMeasureGrid(refined, measure), fill).map((slot) => ({
      piece,
      slot,
      articulation: findNote(measure, piece, slot)?.articulation ?? 'normal',
    }));
    return { notes: rowNotes.reduce(addNote, otherNotes) };
  });
}

/** Makes the grid at least as fine as `minSubdivision` and as the measure's beat unit. */
function refineGrid(
  content: ChartContent,
  measureIndex: number,
  minSubdivision: Subdivision,
): ChartContent {
  const measure = getMeasureAt(content, measureIndex);
  const { beatUnit } = TIME_SIGS[getMeasureTimeSig(content, measure)];
  const subdivision = Math.max(measure.subdivision, minSubdivision, beatUnit) as Subdivision;
  return setSubdivision(content, measureIndex, subdivision);
}

function listFillSlots(grid: SlotGrid, fill: RowFill): number[] {
  const { straightOffsets, tripletOffsets } = ROW_FILLS[fill];
  return grid.slots.flatMap(({ tick, isTriplet }, slot) => {
    const offsets = isTriplet ? tripletOffsets : straightOffsets;
    return offsets.includes(getOffsetInGroup(grid.timeSig, tick)) ? [slot] : [];
  });
}
