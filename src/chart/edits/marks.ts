import { clamp } from 'es-toolkit';

import type { MeasureRange } from '../measure-range';
import {
  MAX_CUE_LENGTH,
  MAX_REPEAT_COUNT,
  MAX_SECTION_LENGTH,
  MIN_REPEAT_COUNT,
  type ChartContent,
  type Measure,
} from '../model';
import { truncateText } from '../text';
import { updateMeasure, updateMeasures } from './update';

export function setRepeatStart(
  content: ChartContent,
  measureIndex: number,
  repeatStart: boolean,
): ChartContent {
  return updateMeasure(content, measureIndex, () => ({ repeatStart }));
}

/** The measure keeps its `repeatCount` while it has no end barline. */
export function setRepeatEnd(
  content: ChartContent,
  measureIndex: number,
  repeatEnd: boolean,
): ChartContent {
  return updateMeasure(content, measureIndex, () => ({ repeatEnd }));
}

/** Clamps `count` to the valid range. */
export function setRepeatCount(
  content: ChartContent,
  measureIndex: number,
  count: number,
): ChartContent {
  const repeatCount = clamp(count, MIN_REPEAT_COUNT, MAX_REPEAT_COUNT);
  return updateMeasure(content, measureIndex, () => ({ repeatCount }));
}

/** Adds or removes the pair of repeat barlines around `range`. */
export function setRangeRepeat(
  content: ChartContent,
  range: MeasureRange,
  isRepeated: boolean,
): ChartContent {
  const withStart = setRepeatStart(content, range.startIndex, isRepeated);
  return setRepeatEnd(withStart, range.endIndex, isRepeated);
}

/** An undefined `ending` removes the bracket from `range`. */
export function setEnding(
  content: ChartContent,
  range: MeasureRange,
  ending: Measure['ending'],
): ChartContent {
  return updateMeasures(content, range, () => ({ ending }));
}

/** Trims and truncates `name`. A blank name joins the measures to the preceding section. */
export function setSectionName(
  content: ChartContent,
  measureIndex: number,
  name: string,
): ChartContent {
  const section = truncateText(name, MAX_SECTION_LENGTH);
  return updateMeasure(content, measureIndex, () => ({ section }));
}

/** Trims and truncates `text`. Blank text removes the cue. */
export function setCue(content: ChartContent, measureIndex: number, text: string): ChartContent {
  const cue = truncateText(text, MAX_CUE_LENGTH);
  return updateMeasure(content, measureIndex, () => ({ cue }));
}
