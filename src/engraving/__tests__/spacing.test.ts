import { buildChart } from '@/test/chart-builders';

import { getUnionBounds } from '../bounds';
import { engraveMeasures, engraveSystems, findBounds, findItems } from './support/engrave';
import { repeatSpec, ROCK } from './support/sample-measures';

test('the gap after a note grows with the square root of its length', () => {
  const [first, second, third] = findItems(engraveMeasures({ snare: 'x--- xxxx' }), 'notehead');
  expect([second.x - first.x, third.x - second.x]).toEqual([expect.closeTo(4), expect.closeTo(2)]);
});

test('one factor stretches every measure of a system', () => {
  const { measures } = engraveMeasures(ROCK, { snare: 'x-x-' }, {}, ROCK);
  const [first, second] = measures.map(({ columnXs }) => columnXs[1] - columnXs[0]);
  expect(second).toBeCloseTo(first);
});

test('the first note of a measure is one space from its barline', () => {
  const system = engraveMeasures({}, { snare: 'x' });
  const gap = findBounds(system, 'notehead')[0].left - findBounds(system, 'barline')[0].right;
  expect(gap).toBeCloseTo(1);
});

test.each([
  ['timeSignature', 0],
  ['clef', 1],
] as const)('the first note of a system is 1.9 spaces from the %s', (role, systemIndex) => {
  const system = engraveSystems(buildChart(repeatSpec({ snare: 'x' }, 5)))[systemIndex];
  const gap = findBounds(system, 'notehead')[0].left - findBounds(system, role)[0].right;
  expect(gap).toBeCloseTo(1.9, 0);
});

test('a grace note is nearer to its own note than to the previous one', () => {
  const system = engraveMeasures({ snare: 'xf' });
  const [previousHead, ownHead] = findBounds(system, 'notehead');
  const { left, right } = getUnionBounds(findItems(system, 'graceNote'));
  expect(left - previousHead.right).toBeGreaterThan(2 * (ownHead.left - right));
});
