import { buildChart } from '@/test/chart-builders';

import { fillRow } from '../row-fills';

describe('fillRow', () => {
  it.each([
    ['quarters', '2/4', 'x--- x---'],
    ['eighths', '2/4', 'x-x- x-x-'],
    ['sixteenths', '2/4', 'xxxx xxxx'],
    ['offBeats', '2/4', '--x- --x-'],
    ['quarters', '6/8', 'x----- x-----'],
    ['offBeats', '6/8', '--x-x- --x-x-'],
    ['quarters', '7/8', 'x--- x--- x-----'],
    ['sixteenths', '5/8', 'xxxx xxxxxx'],
  ])('writes %s in %s as %s', (fill, timeSig, expectedRow) => {
    const edited = fillRow(buildChart([{}], { timeSig }), 0, 'ride', fill);

    expect(edited).toStrictEqual(buildChart([{ ride: expectedRow }], { timeSig }));
  });

  it.each([
    ['eighths', 'xxx x-x-x-'],
    ['sixteenths', 'xxx xxxxxx'],
    ['offBeats', '--x ----x-'],
    ['shuffle', 'x-x x---x-'],
  ])('writes %s in triplet beats as %s', (fill, expectedRow) => {
    const tuplets = [
      { beatIndex: 0, slotCount: 3 },
      { beatIndex: 1, slotCount: 6 },
    ];

    const edited = fillRow(buildChart([{ timeSig: '2/4', tuplets }]), 0, 'ride', fill);

    expect(edited).toStrictEqual(buildChart([{ timeSig: '2/4', tuplets, ride: expectedRow }]));
  });

  it('refines a grid that is too coarse, without moving other notes in time', () => {
    const chart = buildChart([{ timeSig: '2/4', subdivision: 4, kick: 'xx' }]);

    expect(fillRow(chart, 0, 'ride', 'sixteenths')).toStrictEqual(
      buildChart([{ timeSig: '2/4', ride: 'xxxx xxxx', kick: 'x--- x---' }]),
    );
  });

  it('keeps articulations on the rhythm and removes notes off it', () => {
    const edited = fillRow(buildChart([{ snare: 'a-g-' }]), 0, 'snare', 'quarters');

    expect(edited).toStrictEqual(buildChart([{ snare: 'a--- x--- x--- x---' }]));
  });

  it('removes an open hi-hat only where it writes a closed one', () => {
    const edited = fillRow(buildChart([{ hhOpen: 'x-x-' }]), 0, 'hhClosed', 'quarters');

    expect(edited).toStrictEqual(buildChart([{ hhOpen: '--x-', hhClosed: 'x--- x--- x--- x---' }]));
  });
});
