import { clamp } from 'es-toolkit';

import { getCountSyllable } from '@/src/chart/counts';
import { getOffsetInGroup, type SlotGrid } from '@/src/chart/slot-grid';

import { getSlotName } from './slot-names';

export const ROW_LABEL_WIDTH = 50;
export const COUNT_ROW_HEIGHT = 26;

const MIN_ROW_HEIGHT = 30;
const MAX_ROW_HEIGHT = 56;
const BEAT_GAP = 2;
/** A measure with at most this many slots always fits the width. */
const MAX_FITTED_SLOT_COUNT = 16;
const MIN_SCROLLED_PAD_WIDTH = 22;
const MIN_ZOOMED_PAD_WIDTH = 44;

export interface GridColumn {
  slot: number;
  beatIndex: number;
  /** The count above the column, such as "e". Empty between sixteenths. */
  syllable: string;
  /** Unique in the measure, such as "2 e". */
  name: string;
  /** True on each quarter in x/4, and on the first eighth of each beamed group in x/8. */
  isGroupStart: boolean;
  /** Left edge of the pad. */
  x: number;
  /** Space before the pad, which belongs to its touch area. */
  gapWidth: number;
}

export interface ColumnLayout {
  columns: GridColumn[];
  padWidth: number;
  contentWidth: number;
  viewportWidth: number;
  isScrollable: boolean;
}

export function layOutColumns(
  grid: SlotGrid,
  viewportWidth: number,
  isZoomed: boolean,
): ColumnLayout {
  const { timeSig, slots } = grid;
  const groupStarts = slots.map(({ tick }) => getOffsetInGroup(timeSig, tick) === 0);
  const totalGapWidth = (groupStarts.filter(Boolean).length - 1) * BEAT_GAP;
  const fittedPadWidth = (viewportWidth - totalGapWidth) / slots.length;
  const padWidth = Math.max(fittedPadWidth, getMinPadWidth(slots.length, isZoomed));

  let contentWidth = 0;
  const columns = slots.map(({ tick, beatIndex }, slot): GridColumn => {
    const isGroupStart = groupStarts[slot];
    const gapWidth = isGroupStart && slot > 0 ? BEAT_GAP : 0;
    const x = contentWidth + gapWidth;
    contentWidth = x + padWidth;
    const syllable = getCountSyllable(timeSig, tick) ?? '';
    return { slot, beatIndex, syllable, name: getSlotName(grid, slot), isGroupStart, x, gapWidth };
  });
  return {
    columns,
    padWidth,
    contentWidth,
    viewportWidth,
    isScrollable: padWidth > fittedPadWidth,
  };
}

/** Returns the row height that brings the grid, with its counts, nearest to `preferredHeight`. */
export function getRowHeight(preferredHeight: number, rowCount: number): number {
  const rowHeight = Math.floor((preferredHeight - COUNT_ROW_HEIGHT) / rowCount);
  return clamp(rowHeight, MIN_ROW_HEIGHT, MAX_ROW_HEIGHT);
}

function getMinPadWidth(slotCount: number, isZoomed: boolean): number {
  if (isZoomed) return MIN_ZOOMED_PAD_WIDTH;
  return slotCount > MAX_FITTED_SLOT_COUNT ? MIN_SCROLLED_PAD_WIDTH : 0;
}
