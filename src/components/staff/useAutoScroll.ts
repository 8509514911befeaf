import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { MeasureRange } from '@/src/chart/measure-range';
import type { ChartContent } from '@/src/chart/model';
import { listRepeats } from '@/src/chart/repeats';

import { getFollowOffset, getRevealOffset, getTopMeasureIndex } from './scroll-offsets';
import type { StaffLayout } from './staff-layout';
import type { StaffScroll } from './useStaffScroll';

interface AutoScrollOptions {
  content: ChartContent;
  layout: StaffLayout;
  selection?: MeasureRange;
  playingMeasureIndex?: number;
  upcomingMeasureIndex?: number;
  /** After playback or a change of layout, the top measure stays instead of the selection. */
  isReading: boolean;
}

/** Keeps the playing, selected or top measure in view. */
export function useAutoScroll(
  { getViewport, scrollToOffset, scrollY }: StaffScroll,
  {
    content,
    layout,
    selection,
    playingMeasureIndex,
    upcomingMeasureIndex,
    isReading,
  }: AutoScrollOptions,
): void {
  const previousLayoutRef = useRef(layout);
  const startIndex = selection?.startIndex;
  const endIndex = selection?.endIndex;

  const revealMeasure = useEffectEvent((measureIndex: number | undefined): void => {
    if (measureIndex === undefined) return;
    const system = layout.systems[layout.findSystemIndex(measureIndex)];
    scrollToOffset(getRevealOffset(system, getViewport()));
  });

  const showCurrentMeasure = useEffectEvent((): void => {
    if (playingMeasureIndex !== undefined) {
      const { height } = getViewport();
      scrollToOffset(getFollowOffset(layout, listRepeats(content), playingMeasureIndex, height));
    } else if (!isReading) {
      revealMeasure(endIndex);
    }
  });

  const restorePosition = useEffectEvent(({ systems, staffSpace }: StaffLayout): void => {
    if (!isReading || playingMeasureIndex !== undefined) return showCurrentMeasure();
    const topMeasureIndex = getTopMeasureIndex(systems, scrollY.get() / staffSpace);
    scrollToOffset(layout.systems[layout.findSystemIndex(topMeasureIndex)].y);
  });

  // A layout effect, so that it runs before the scroll view reports its new content size.
  useLayoutEffect(() => {
    restorePosition(previousLayoutRef.current);
    previousLayoutRef.current = layout;
  }, [layout]);

  // One effect for each end, so that extending a range reveals the end that moved.
  useEffect(() => revealMeasure(startIndex), [startIndex]);
  useEffect(() => revealMeasure(endIndex), [endIndex]);
  useEffect(() => showCurrentMeasure(), [playingMeasureIndex]);
  useEffect(() => revealMeasure(upcomingMeasureIndex), [upcomingMeasureIndex]);
}
