import { appendTap, bpmTextSchema, getDraggedBpm, getTappedBpm } from '../tempo-input';

describe('bpmTextSchema', () => {
  it.each([
    ['30', 30],
    [' 300 ', 300],
  ])('parses "%s"', (text, bpm) => {
    expect(bpmTextSchema.parse(text)).toBe(bpm);
  });

  it.each(['', '29', '301', '99.5', '1e2', 'fast'])('names the range for "%s"', (text) => {
    expect(bpmTextSchema.safeParse(text).error.issues[0].message).toBe(
      'Enter a whole number from 30 to 300.',
    );
  });
});

describe('getDraggedBpm', () => {
  it('changes by one step for a short drag', () => {
    expect(getDraggedBpm(100, 4)).toBe(101);
  });

  it.each([
    [300, 300],
    [-300, 30],
  ])('stops at the limit after a drag of %i points', (distance, bpm) => {
    expect(getDraggedBpm(100, distance)).toBe(bpm);
  });
});

describe('tap tempo', () => {
  it('has no tempo after one tap', () => {
    expect(getTappedBpm([0])).toBeUndefined();
  });

  it('averages uneven taps', () => {
    expect(getTappedBpm([0, 480, 1020, 1500])).toBe(120);
  });

  it('starts a new series after a pause', () => {
    expect(appendTap([0, 500], 5000)).toEqual([5000]);
  });

  it('continues the series at the slowest tempo', () => {
    expect(getTappedBpm(appendTap([0], 2000))).toBe(30);
  });
});
