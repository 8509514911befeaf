import type { ChartContent, CreateId } from '../model';
import { listRepeats } from '../repeats';
import { listSections, type Section } from '../sections';
import { reorderMeasures } from './arrangement';
import { createClip } from './clips';
import { insertClip } from './paste';
import { updateMeasure } from './update';

/** Given to an unnamed opening that moves, which would otherwise merge with the section before. */
export const OPENING_SECTION_NAME = 'Opening';

/**
 * Inserts a copy of a section directly after it, with its name, repeats, endings, cues and
 * hairpins. Does nothing when the chart would exceed the measure limit.
 */
export function duplicateSection(
  content: ChartContent,
  sectionIndex: number,
  createId: CreateId,
): ChartContent {
  const { range } = listSections(content)[sectionIndex];
  return insertClip(content, range.endIndex + 1, createClip(content, range), createId);
}

/** Both indexes are into `listSections`. Does nothing when `toIndex` is outside that list. */
export function moveSection(
  content: ChartContent,
  fromIndex: number,
  toIndex: number,
): ChartContent {
  const sections = listSections(content);
  if (fromIndex === toIndex || !(toIndex in sections)) return content;
  const isOpeningMoved = fromIndex === 0 || toIndex === 0;
  const prepared = isOpeningMoved ? markOpening(content, sections[0]) : content;

  const moved = sections.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, sections[fromIndex]);
  const measureOrder = moved.flatMap(({ range }) =>
    content.measureOrder.slice(range.startIndex, range.endIndex + 1),
  );
  return reorderMeasures(prepared, measureOrder);
}

/** Writes out what the start of the chart implies: a section boundary and a repeat start. */
function markOpening(content: ChartContent, { range }: Section): ChartContent {
  const repeatsFromStart = listRepeats(content).some(
    ({ startIndex, endIndex }) => startIndex === 0 && endIndex <= range.endIndex,
  );
  return updateMeasure(content, 0, ({ section, repeatStart }) => ({
    section: section ?? OPENING_SECTION_NAME,
    repeatStart: repeatStart || repeatsFromStart,
  }));
}
