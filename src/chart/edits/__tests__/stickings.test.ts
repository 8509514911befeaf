import { buildChart } from '@/test/chart-builders';

import { clearStickings, cycleSticking, fillStickings, setSticking, swapHands } from '../stickings';

describe('cycleSticking', () => {
  it.each([
    [undefined, 'R'],
    ['R', 'L'],
    ['L', undefined],
  ])('turns %s into %s', (sticking, expected) => {
    expect(cycleSticking(buildChart([{ sticking }]), 0, 0)).toStrictEqual(
      buildChart([{ sticking: expected }]),
    );
  });
});

describe('setSticking', () => {
  it('ignores a slot beyond the measure', () => {
    const chart = buildChart();

    expect(setSticking(chart, 0, 16, 'R')).toBe(chart);
  });
});

describe('fillStickings', () => {
  it.each([
    ['alternate', 'RLRL RLRL RLRL RLRL'],
    ['double', 'RRLL RRLL RRLL RRLL'],
    ['paradiddle', 'RLRR LRLL RLRR LRLL'],
  ])('fills an empty measure with the %s sticking', (fill, sticking) => {
    expect(fillStickings(buildChart([{}]), 0, fill)).toStrictEqual(buildChart([{ sticking }]));
  });

  it('skips rests and slots that only a foot plays', () => {
    const rows = { snare: 'xx-- x', tom1: '---- -x', kick: '--x- x' };

    expect(fillStickings(buildChart([rows]), 0, 'alternate')).toStrictEqual(
      buildChart([{ ...rows, sticking: 'RL-- RL' }]),
    );
  });
});

describe('swapHands', () => {
  it('exchanges R and L', () => {
    expect(swapHands(buildChart([{ sticking: 'RL-R' }]), 0)).toStrictEqual(
      buildChart([{ sticking: 'LR-L' }]),
    );
  });
});

describe('clearStickings', () => {
  it('removes the field and keeps the notes', () => {
    expect(clearStickings(buildChart([{ snare: 'x', sticking: 'R' }]), 0)).toStrictEqual(
      buildChart([{ snare: 'x' }]),
    );
  });
});
