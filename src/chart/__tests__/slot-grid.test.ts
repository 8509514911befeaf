import { buildChart } from '@/test/chart-builders';

import { getMeasureGrid, getSlotGrid } from '../slot-grid';

describe('getSlotGrid', () => {
  it.each([
    ['4/4', 16, 16],
    ['6/8', 32, 24],
    ['6/8', 4, 3],
    ['7/8', 8, 7],
  ])('divides %s at 1/%i into %i slots', (timeSig, subdivision, slotCount) => {
    expect(getSlotGrid(timeSig, subdivision).slots).toHaveLength(slotCount);
  });
});

describe('getMeasureGrid', () => {
  it('numbers the slots of a triplet beat in order with the straight ones', () => {
    const chart = buildChart([
      { timeSig: '2/4', subdivision: 8, tuplets: [{ beatIndex: 0, slotCount: 3 }] },
    ]);

    const { slots } = getMeasureGrid(chart, chart.measures.m1);

    expect(slots.map((slot) => slot.tick)).toEqual([0, 160, 320, 480, 720]);
  });
});
