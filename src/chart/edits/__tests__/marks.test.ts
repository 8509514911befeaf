import { buildChart } from '@/test/chart-builders';

import { createRange } from '../../measure-range';
import {
  setCue,
  setEnding,
  setRangeRepeat,
  setRepeatCount,
  setRepeatEnd,
  setSectionName,
} from '../marks';

describe('repeats', () => {
  it('puts a pair of barlines around a range', () => {
    const edited = setRangeRepeat(buildChart([{}, {}, {}]), createRange(0, 2), true);

    expect(edited).toStrictEqual(buildChart([{ repeatStart: true }, {}, { repeatEnd: true }]));
  });

  it('keeps the count while the end barline is off', () => {
    const chart = buildChart([{ repeatEnd: true, repeatCount: 5 }]);

    expect(setRepeatEnd(setRepeatEnd(chart, 0, false), 0, true)).toStrictEqual(chart);
  });

  it.each([
    [1, 2],
    [17, 16],
  ])('clamps a count of %i to %i', (count, expectedCount) => {
    const edited = setRepeatCount(buildChart([{ repeatCount: 4 }]), 0, count);

    expect(edited.measures.m1.repeatCount).toBe(expectedCount);
  });
});

describe('setEnding', () => {
  it('marks every measure of the range', () => {
    const edited = setEnding(buildChart([{}, {}, {}]), createRange(1, 2), 1);

    expect(edited).toStrictEqual(buildChart([{}, { ending: 1 }, { ending: 1 }]));
  });

  it('removes the field for no ending', () => {
    const edited = setEnding(buildChart([{ ending: 2 }]), createRange(0), undefined);

    expect(edited).toStrictEqual(buildChart([{}]));
  });
});

describe.each([
  ['section', 40, setSectionName],
  ['cue', 80, setCue],
])('%s text', (field, maxLength, setText) => {
  it(`is trimmed and cut to ${maxLength} code points`, () => {
    const edited = setText(buildChart(), 0, ` ${'🥁'.repeat(maxLength + 1)}`);

    expect(edited.measures.m1[field]).toBe('🥁'.repeat(maxLength));
  });

  it('is removed when blank', () => {
    expect(setText(buildChart([{ [field]: 'Tag' }]), 0, ' ')).toStrictEqual(buildChart([{}]));
  });
});
