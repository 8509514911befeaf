import { createFakeClock } from '@/test/fake-clock';

import { forEachInTimeSlices } from '../clock';

test('forEachInTimeSlices yields to the event loop once a slice is used up', async () => {
  const clock = createFakeClock();
  const visitItem = jest.fn(() => clock.advance(8));
  const iteration = forEachInTimeSlices(clock, ['a', 'b', 'c'], visitItem);
  expect(visitItem.mock.calls).toEqual([['a'], ['b']]);

  clock.advance(0);
  await iteration;
  expect(visitItem).toHaveBeenLastCalledWith('c');
});
