import { uniq } from 'es-toolkit';

import type { TimeSig } from '@/src/chart/model';
import { getSlotGrid } from '@/src/chart/slot-grid';
import { TIME_SIGS } from '@/src/chart/time-signatures';

import { getRowHeight, layOutColumns } from '../grid/grid-layout';

const PHONE_WIDTH = 326;
const SIXTEENTHS = getSlotGrid('4/4', 16);
const THIRTY_SECONDS = getSlotGrid('4/4', 32);

function listColumnNames(grid) {
  return layOutColumns(grid, PHONE_WIDTH, false).columns.map((column) => column.name);
}

describe('layOutColumns', () => {
  it('fits sixteen slots to the width', () => {
    expect(layOutColumns(SIXTEENTHS, PHONE_WIDTH, false)).toMatchObject({
      contentWidth: PHONE_WIDTH,
      isScrollable: false,
    });
  });

  it('scrolls thirty-two slots on a phone but not on a tablet', () => {
    expect(layOutColumns(THIRTY_SECONDS, PHONE_WIDTH, false).isScrollable).toBe(true);
    expect(layOutColumns(THIRTY_SECONDS, 766, false).isScrollable).toBe(false);
  });

  it('makes zoomed pads 44 points wide', () => {
    expect(layOutColumns(SIXTEENTHS, PHONE_WIDTH, true).padWidth).toBe(44);
  });

  it('leaves no space between touch areas', () => {
    const { columns, padWidth } = layOutColumns(SIXTEENTHS, PHONE_WIDTH, false);
    const leftEdges = columns.map(({ x, gapWidth }) => x - gapWidth);
    const rightEdges = columns.map(({ x }) => x + padWidth);
    expect(leftEdges).toEqual([0, ...rightEdges.slice(0, -1)]);
  });

  it('groups 7/8 as 2 + 2 + 3', () => {
    const { columns } = layOutColumns(getSlotGrid('7/8', 8), PHONE_WIDTH, false);
    expect(columns.filter((column) => column.isGroupStart).map((column) => column.name)).toEqual([
      '1',
      '3',
      '5',
    ]);
  });

  it('names the slots of triplet beats', () => {
    const grid = getSlotGrid('2/4', 16, [
      { beatIndex: 0, slotCount: 3 },
      { beatIndex: 1, slotCount: 6 },
    ]);
    expect(listColumnNames(grid).join(', ')).toBe(
      '1, 1 trip, 1 let, 2, 2 ta, 2 trip, 2 &, 2 let, 2 let ta',
    );
  });

  it.each(Object.keys(TIME_SIGS) as TimeSig[])(
    'gives each thirty-second of %s its own name',
    (timeSig) => {
      const names = listColumnNames(getSlotGrid(timeSig, 32));
      expect(uniq(names)).toEqual(names);
    },
  );
});

describe('getRowHeight', () => {
  it('keeps rows 30 points tall when they do not fit', () => {
    expect(getRowHeight(290, 12)).toBe(30);
  });
});
