import { buildChart } from '@/test/chart-builders';

import { layOutStaff } from '../staff-layout';

const EXERCISE = buildChart([{ section: 'Exercise', snare: 'xxxx', sticking: 'RLRR' }]);
const SHORT_VIEWPORT = { width: 375, height: 90 };

describe('layOutStaff', () => {
  it.each([
    [320, 2],
    [430, 2],
    [820, 4],
  ])('fills a width of %i points with %i measures of sixteenths', (width, expectedCount) => {
    const options = { size: { width, height: 300 }, isEditing: true };
    const { systems } = layOutStaff(buildChart(Array(8).fill({})), options);
    expect(systems[0].measureCount).toBe(expectedCount);
  });

  it('enlarges a chart that is shorter than one system', () => {
    const options = { size: { width: 1180, height: 300 }, isEditing: true };
    const { systems, staffSpace } = layOutStaff(buildChart(Array(4).fill({})), options);
    expect([systems.length, staffSpace]).toEqual([1, 10]);
  });

  it('shrinks the notation until a whole system fits the viewport', () => {
    const { systems, staffSpace } = layOutStaff(EXERCISE, { size: SHORT_VIEWPORT });
    expect(systems[0].height * staffSpace).toBeCloseTo(SHORT_VIEWPORT.height);
  });

  it('keeps a given staff space', () => {
    expect(layOutStaff(EXERCISE, { size: SHORT_VIEWPORT, staffSpace: 12 }).staffSpace).toBe(12);
  });
});
