import {
  getFollowOffset,
  getPageTurnOffset,
  getRevealOffset,
  getTopMeasureIndex,
} from '../scroll-offsets';

const SYSTEMS = [0, 15, 30, 45, 60].map((y) => ({ y, height: 15 }));

describe('getRevealOffset', () => {
  it.each([
    ['keeps the offset for a visible system', 1, 10],
    ['scrolls up to a system above', 0, 0],
    ['scrolls down just far enough for a system below', 3, 20],
  ])('%s', (_name, systemIndex, expectedOffset) => {
    expect(getRevealOffset(SYSTEMS[systemIndex], { y: 10, height: 40 })).toBe(expectedOffset);
  });
});

describe('getFollowOffset', () => {
  const layout = { systems: SYSTEMS, findSystemIndex: (measureIndex) => measureIndex };
  const repeats = [{ startIndex: 1, endIndex: 2 }];

  it('puts the playing system at the top', () => {
    expect(getFollowOffset(layout, repeats, 3, 45)).toBe(45);
  });

  it('keeps the start of the playing repeat in view', () => {
    expect(getFollowOffset(layout, repeats, 2, 45)).toBe(15);
  });

  it('scrolls through a repeat that would hide the system after it', () => {
    expect(getFollowOffset(layout, repeats, 2, 40)).toBe(30);
  });
});

describe('getTopMeasureIndex', () => {
  const systems = SYSTEMS.map((system, index) => ({ ...system, startMeasureIndex: 2 * index }));

  it.each([
    ['counts a system whose top edge is cut off', 17, 2],
    ['skips a system that is mostly cut off', 28, 4],
  ])('%s', (_name, offset, expectedIndex) => {
    expect(getTopMeasureIndex(systems, offset)).toBe(expectedIndex);
  });
});

describe('getPageTurnOffset', () => {
  it('starts the next page on the first system that was cut off', () => {
    expect(getPageTurnOffset(SYSTEMS, { y: 0, height: 40 }, 'next')).toBe(30);
  });

  it('stays on the last page', () => {
    expect(getPageTurnOffset(SYSTEMS, { y: 35, height: 40 }, 'next')).toBe(35);
  });

  it('turns back by the whole systems that fit', () => {
    expect(getPageTurnOffset(SYSTEMS, { y: 45, height: 30 }, 'previous')).toBe(15);
  });

  it.each([
    ['next', 45],
    ['previous', 15],
  ])('moves to the %s system when a system is taller than the viewport', (direction, offset) => {
    expect(getPageTurnOffset(SYSTEMS, { y: 30, height: 10 }, direction)).toBe(offset);
  });
});
