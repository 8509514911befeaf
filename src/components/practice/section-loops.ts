import { createRange, isInRange, type MeasureRange } from '@/src/chart/measure-range';
import type { ChartContent } from '@/src/chart/model';
import { listSections } from '@/src/chart/sections';

interface SectionLoop {
  label: string;
  range: MeasureRange;
}

/** Lists the named sections. Those that share a name are numbered: "Verse 1", "Verse 2". */
export function listSectionLoops(content: ChartContent): SectionLoop[] {
  const sections = listSections(content);
  return sections.flatMap((section) => {
    const { name, range } = section;
    if (name === undefined) return [];
    const equallyNamed = sections.filter((other) => other.name === name);
    const label = equallyNamed.length > 1 ? `${name} ${equallyNamed.indexOf(section) + 1}` : name;
    return { label, range };
  });
}

/** Returns the named section around `measureIndex`, or that measure alone if it is in none. */
export function findSectionRange(content: ChartContent, measureIndex: number): MeasureRange {
  const section = listSectionLoops(content).find(({ range }) => isInRange(range, measureIndex));
  return section?.range ?? createRange(measureIndex);
}
