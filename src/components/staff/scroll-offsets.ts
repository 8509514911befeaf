import { isInRange, type MeasureRange } from '@/src/chart/measure-range';
import type { ScreenLayout } from '@/src/engraving/screen-layout';

export type PageDirection = 'previous' | 'next';

/** A vertical extent in staff spaces. */
interface Extent {
  y: number;
  height: number;
}

/** Scroll offsets are rounded to pixels, so extents compare with this tolerance. */
const TOLERANCE = 0.5;

/** Returns the offset nearest to the viewport's that shows `system`, or its bottom if it is too tall. */
export function getRevealOffset(system: Extent, viewport: Extent): number {
  return Math.max(Math.min(viewport.y, system.y), system.y + system.height - viewport.height);
}

/**
 * Returns the offset that puts the playing system at the top. Inside a repeat that fits the
 * viewport together with the system after it, the repeat's first system stays at the top instead.
 */
export function getFollowOffset(
  { systems, findSystemIndex }: Pick<ScreenLayout, 'systems' | 'findSystemIndex'>,
  repeats: readonly MeasureRange[],
  measureIndex: number,
  viewportHeight: number,
): number {
  const visibleRepeat = repeats.findLast((repeat) => {
    if (!isInRange(repeat, measureIndex)) return false;
    const first = systems[findSystemIndex(repeat.startIndex)];
    const next = systems[Math.min(findSystemIndex(repeat.endIndex) + 1, systems.length - 1)];
    return next.y + next.height - first.y <= viewportHeight;
  });
  return systems[findSystemIndex(visibleRepeat?.startIndex ?? measureIndex)].y;
}

/** Returns the first measure of the first system that is mostly below `offset`. */
export function getTopMeasureIndex(systems: ScreenLayout['systems'], offset: number): number {
  const topSystem = systems.find(({ y, height }) => y + height / 2 >= offset) ?? systems.at(-1);
  return topSystem?.startMeasureIndex ?? 0;
}

/** Returns the offset of the adjacent page, which starts on a system and skips none. */
export function getPageTurnOffset(
  systems: readonly Extent[],
  viewport: Extent,
  direction: PageDirection,
): number {
  if (direction === 'next') {
    const bottom = viewport.y + viewport.height;
    const firstHidden = systems.find(
      ({ y, height }) => y > viewport.y + TOLERANCE && y + height > bottom + TOLERANCE,
    );
    return firstHidden?.y ?? viewport.y;
  }
  const systemsAbove = systems.filter(({ y }) => y < viewport.y - TOLERANCE);
  const first =
    systemsAbove.find(({ y }) => y >= viewport.y - viewport.height - TOLERANCE) ??
    systemsAbove.at(-1);
  return first?.y ?? 0;
}
