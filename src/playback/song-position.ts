import { sumBy, without } from 'es-toolkit';

import { isInRange } from '@/src/chart/measure-range';
import type { ChartContent } from '@/src/chart/model';
import { countPlayedMeasures, listPlayedSections, type PlayedSection } from '@/src/chart/repeats';

import { cacheByContent } from './content-cache';
import { countCompletedPasses, getRepeats, type OrderPosition } from './measure-order';

const getSections = cacheByContent(listPlayedSections);

/** Numbers count from 1. */
interface SongPosition {
  /** `playedMeasureNumber` runs up to `playedMeasureCount`, through the section's own repeats. */
  section?: PlayedSection & { playedMeasureNumber: number };
  /** The innermost repeat. */
  repeat?: { passNumber: number; passCount: number };
}

/** Returns what a drummer counts at `position`: measures of the section and passes of the repeat. */
export function getSongPosition(content: ChartContent, position: OrderPosition): SongPosition {
  const section = getSections(content).find((range) => isInRange(range, position.measureIndex));
  const repeat = getRepeats(content).find((range) => isInRange(range, position.measureIndex));
  return {
    section: section && {
      ...section,
      playedMeasureNumber: countCompletedMeasures(content, section, position) + 1,
    },
    repeat: repeat && {
      passNumber: countCompletedPasses(content, repeat, position.repeatPasses) + 1,
      passCount: repeat.count,
    },
  };
}

function countCompletedMeasures(
  content: ChartContent,
  section: PlayedSection,
  { measureIndex, repeatPasses }: OrderPosition,
): number {
  const repeats = getRepeats(content).filter(
    ({ startIndex, endIndex }) => isInRange(section, startIndex) && isInRange(section, endIndex),
  );
  const repeatedCount = sumBy(repeats, (repeat) => {
    const passCount = countCompletedPasses(content, repeat, repeatPasses);
    return passCount && passCount * countPlayedMeasures(content, repeat, without(repeats, repeat));
  });
  const earlierRange = { startIndex: section.startIndex, endIndex: measureIndex - 1 };
  return repeatedCount + countPlayedMeasures(content, earlierRange, repeats);
}
