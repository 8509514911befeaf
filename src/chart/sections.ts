import type { MeasureRange } from './measure-range';
import { listMeasures } from './measures';
import type { ChartContent } from './model';

const EXERCISE_NAME = /^Exercise (\d{1,4})\b/;

export interface Section {
  /** Undefined for the measures before the first section name. */
  name: string | undefined;
  range: MeasureRange;
}

/** Partitions the chart: a section runs from its named measure up to the next named measure. */
export function listSections(content: ChartContent): Section[] {
  const sections: Section[] = [];
  listMeasures(content).forEach((measure, index) => {
    if (index === 0 || measure.section !== undefined) {
      sections.push({ name: measure.section, range: { startIndex: index, endIndex: index } });
    } else {
      sections[sections.length - 1].range.endIndex = index;
    }
  });
  return sections;
}

/** Returns "Exercise n", numbered after the last exercise that starts before `measureIndex`. */
export function getNextExerciseName(content: ChartContent, measureIndex: number): string {
  const previousNumber = listMeasures(content)
    .slice(0, measureIndex)
    .map(({ section }) => section?.match(EXERCISE_NAME)?.[1])
    .findLast((digits) => digits !== undefined);
  return `Exercise ${Number(previousNumber ?? 0) + 1}`;
}
