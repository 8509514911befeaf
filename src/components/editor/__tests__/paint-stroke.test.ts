import { getSlotGrid } from '@/src/chart/slot-grid';

import { layOutColumns } from '../grid/grid-layout';
import { createStrokeTracker } from '../grid/paint-stroke';

// Pads are 20 points wide and 30 points tall.
const GEOMETRY = {
  layout: layOutColumns(getSlotGrid('4/4', 16), 326, false),
  rows: ['tom1', 'snare', 'kick'] as const,
  rowHeight: 30,
};

function listPaintedCells([startX, startY], [x, y]) {
  const stroke = createStrokeTracker();
  stroke.startAt(GEOMETRY, { x: startX, y: startY });
  return stroke.moveTo(GEOMETRY, { x, y }).cells.map(({ row, slot }) => `${row} ${slot}`);
}

describe('a paint stroke', () => {
  it('includes both ends of a drag to the left', () => {
    expect(listPaintedCells([50, 45], [10, 45])).toEqual(['snare 2', 'snare 1', 'snare 0']);
  });

  it('follows a diagonal with one cell per slot', () => {
    expect(listPaintedCells([10, 15], [50, 75])).toEqual(['tom1 0', 'snare 1', 'kick 2']);
  });

  it('stays in its row when the finger is just past the edge', () => {
    expect(listPaintedCells([10, 55], [30, 68])).toEqual(['snare 0', 'snare 1']);
  });

  it('enters the next row at its centre', () => {
    expect(listPaintedCells([10, 45], [10, 75])).toEqual(['snare 0', 'kick 0']);
  });

  it('stops at the edge of the grid', () => {
    expect(listPaintedCells([300, 75], [900, 75])).toEqual(['kick 14', 'kick 15']);
  });

  it('finds nothing outside the grid', () => {
    expect(listPaintedCells([-5, 15], [-5, 200])).toEqual([]);
  });
});
