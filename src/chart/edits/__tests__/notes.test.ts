import { buildChart } from '@/test/chart-builders';

import { findNote } from '../../measures';
import { clearBeat, clearRow, cycleNote, removeNote, setNote } from '../notes';

function listTapResults(piece, tapCount) {
  let chart = buildChart();
  return Array.from({ length: tapCount }, () => {
    chart = cycleNote(chart, 0, piece, 5);
    return findNote(chart.measures.m1, piece, 5)?.articulation ?? 'empty';
  });
}

describe('cycleNote', () => {
  it('takes the snare through rim click to empty', () => {
    expect(listTapResults('snare', 6).join(' ')).toBe('normal accent ghost flam rim empty');
  });

  it.each(['kick', 'ride', 'tom1', 'cowbell'])('ends the cycle of %s after flam', (piece) => {
    expect(listTapResults(piece, 5).join(' ')).toBe('normal accent ghost flam empty');
  });

  it('removes a note whose articulation is outside the cycle', () => {
    expect(cycleNote(buildChart([{ snare: 'z' }]), 0, 'snare', 0)).toStrictEqual(buildChart([{}]));
  });

  it('shares everything but the tapped measure with the original', () => {
    const chart = buildChart();

    const edited = cycleNote(chart, 0, 'kick', 0);

    expect(edited.measures.m2).toBe(chart.measures.m2);
    expect(edited.measureOrder).toBe(chart.measureOrder);
    expect(edited.hairpins).toBe(chart.hairpins);
  });

  it('reads no measure but the tapped one', () => {
    const chart = buildChart();
    const readNotes = jest.fn(() => []);
    Object.defineProperty(chart.measures.m2, 'notes', { get: readNotes });

    cycleNote(chart, 0, 'kick', 0);

    expect(readNotes).not.toHaveBeenCalled();
  });
});

describe('setNote', () => {
  it('replaces the note in its cell', () => {
    const edited = setNote(buildChart([{ snare: 'xx' }]), 0, {
      piece: 'snare',
      slot: 1,
      articulation: 'drag',
    });

    expect(edited).toStrictEqual(buildChart([{ snare: 'xd' }]));
  });

  it.each([
    ['hhOpen', 'hhClosed'],
    ['hhClosed', 'hhOpen'],
  ])('makes %s remove %s from its slot only', (piece, excludedPiece) => {
    const chart = buildChart([{ [excludedPiece]: 'xx', hhPedal: '-x' }]);

    const edited = setNote(chart, 0, { piece, slot: 1, articulation: 'normal' });

    expect(edited).toStrictEqual(
      buildChart([{ [excludedPiece]: 'x', [piece]: '-x', hhPedal: '-x' }]),
    );
  });

  it.each([
    ['the same note', { piece: 'snare', slot: 0, articulation: 'accent' }],
    ['a rim click on a tom', { piece: 'tom1', slot: 0, articulation: 'rim' }],
    ['a slot beyond the measure', { piece: 'kick', slot: 16, articulation: 'normal' }],
    ['a negative slot', { piece: 'kick', slot: -1, articulation: 'normal' }],
  ])('returns the same chart for %s', (_, note) => {
    const chart = buildChart([{ snare: 'a' }]);

    expect(setNote(chart, 0, note)).toBe(chart);
  });
});

describe('removeNote', () => {
  it('keeps the other notes of the row and of the slot', () => {
    const edited = removeNote(buildChart([{ snare: 'xx', kick: 'x' }]), 0, 'snare', 0);

    expect(edited).toStrictEqual(buildChart([{ snare: '-x', kick: 'x' }]));
  });

  it('returns the same chart for an empty cell, whatever the order of the stored notes', () => {
    const chart = buildChart([{ snare: 'xx' }]);
    chart.measures.m1.notes.reverse();

    expect(removeNote(chart, 0, 'kick', 0)).toBe(chart);
  });
});

describe('clearRow', () => {
  it('removes one piece from one measure', () => {
    const edited = clearRow(buildChart([{ ride: 'x-x-', kick: 'x' }, { ride: 'x' }]), 0, 'ride');

    expect(edited).toStrictEqual(buildChart([{ kick: 'x' }, { ride: 'x' }]));
  });
});

describe('clearBeat', () => {
  it('removes the notes and stickings of a triplet beat and keeps its grid', () => {
    const tuplets = [{ beatIndex: 1, slotCount: 3 }];
    const chart = buildChart([{ tuplets, snare: 'xxxx xxx xx', sticking: 'RLRL RLR LR' }]);

    expect(clearBeat(chart, 0, 1)).toStrictEqual(
      buildChart([{ tuplets, snare: 'xxxx --- xx', sticking: 'RLRL --- LR' }]),
    );
  });
});
