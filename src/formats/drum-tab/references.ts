/** A heading without measures, such as "Chorus x2" or "Repeat verse", stands for an earlier section. */
import { sumBy } from 'es-toolkit';
import { assertInputSize, assertMeasureCount } from '../import-limits';
import type { WarningCollector } from '../import-warnings';
import type { HeadedSystem, TabAnnotations } from './annotations';
import { REFERENCE_PREFIX, type Heading } from './headings';

/** Returns `systems` with the systems of each referenced section inserted at its reference. */
export function expandReferences(
  { systems, closingHeadings }: TabAnnotations,
  warnings: WarningCollector,
): HeadedSystem[] {
  const expandedSystems: HeadedSystem[] = [];
  const systemsBySection = new Map<string, HeadedSystem[]>();
  let copiedBarCount = 0;
  let copiedCharacterCount = 0;

  /** Each copy is read like the original, so the limits on input also bound the copies. */
  function appendCopy(system: HeadedSystem): void {
    copiedBarCount += Math.max(...system.rows.map(({ cells }) => cells.length));
    copiedCharacterCount += countCharacters(system);
    assertMeasureCount(copiedBarCount);
    assertInputSize('text', copiedCharacterCount);
    expandedSystems.push(system);
  }

  function expandReference({ text, remark, isSection, isReference, repeatCount }: Heading): void {
    const name = text.replace(REFERENCE_PREFIX, '').trim().toLowerCase();
    const [firstSystem, ...otherSystems] = systemsBySection.get(name) ?? [];
    if (firstSystem?.section) {
      const { section } = firstSystem;
      const copiedSection = { ...section, remark, repeatCount: repeatCount ?? section.repeatCount };
      [{ ...firstSystem, section: copiedSection }, ...otherSystems].forEach(appendCopy);
      warnings.addMessage(
        `“${text}” has no measures under it, so the earlier “${section.text}” was copied.`,
      );
    } else if (isSection || isReference || repeatCount !== undefined) {
      warnings.addMessage(`“${text}” has no measures under it and was left out.`);
    }
  }

  let sectionSystems: HeadedSystem[] = [];
  for (const system of systems) {
    system.unusedHeadings.forEach(expandReference);
    if (system.section) {
      sectionSystems = [];
      systemsBySection.set(system.section.text.toLowerCase(), sectionSystems);
    }
    sectionSystems.push(system);
    expandedSystems.push(system);
  }
  closingHeadings.forEach(expandReference);
  return expandedSystems;
}

function countCharacters({ linesAbove, rows, linesBelow }: HeadedSystem): number {
  const lines = [...linesAbove, ...rows.map(({ line }) => line), ...linesBelow];
  return sumBy(lines, (line) => line.length + 1);
}
