import type { Swing } from '@/src/chart/model';

import type { DisplayItem } from '../display-list';
import type { SystemContent } from '../score/score';
import { createParagraph, createText, getLineHeight } from '../text';
import { drawEndingBracket } from './ending-brackets';
import type { Skyline } from './skyline';
import { CLEF, SYMBOL_GAP } from './staff-symbols';
import { drawTempoMark, type Tempo } from './tempo-mark';
import type { PositionedMeasure } from './types';

export interface MarkOptions {
  /** How many measures, from the start of the system, show their number. */
  numberedMeasureCount: number;
  tempo?: Tempo;
  swing?: Swing;
}

/** Centres a one-digit measure number on its barline. */
const MEASURE_NUMBER_OFFSET = -0.55;
export const CUE_GAP = 1;

/** Stacks the text and brackets above the staff on `skyline`, from the notes outward. */
export function stackMarksAbove(
  skyline: Skyline,
  content: SystemContent,
  measures: readonly PositionedMeasure[],
  marginX: number,
  { numberedMeasureCount, tempo, swing }: MarkOptions,
): void {
  measures.slice(0, numberedMeasureCount).forEach(({ frame, left }, index) => {
    const followsRepeat = index > 0 && content.staffMeasures[index - 1].lastMeasure.repeatEnd;
    const x = index === 0 ? 0 : left + (followsRepeat ? 0.3 : MEASURE_NUMBER_OFFSET);
    skyline.stackItems([
      createText('measureNumber', String(frame.staffMeasure.measureIndex + 1), x, 0),
    ]);
  });
  for (const { frame, columnXs, right } of measures) {
    const { lastMeasure, playCount } = frame.staffMeasure;
    if (lastMeasure.repeatEnd) {
      skyline.stackItems([
        createText('repeatCount', `×${lastMeasure.repeatCount}`, right, 0, 'end'),
      ]);
    }
    if (playCount)
      skyline.stackItems([createText('playCount', `Play ${playCount}`, columnXs[0], 0)]);
  }
  skyline.stackItems(content.endings.flatMap((ending) => drawEndingBracket(ending, measures)));
  skyline.stackItems(drawCues(measures, marginX));
  if (content.sectionLabel)
    skyline.stackItems(createParagraph('section', content.sectionLabel, 0, marginX));
  skyline.stackItems(drawTempoMark(CLEF.width + SYMBOL_GAP.width, tempo, swing));
}

/** The last lines of all cues share the baseline y = 0. */
function drawCues(measures: readonly PositionedMeasure[], marginX: number): DisplayItem[] {
  const cues = measures.flatMap(({ frame, left }) => {
    const text = frame.staffMeasure.measure.cue;
    return text === undefined ? [] : { text, left };
  });
  return cues.flatMap(({ text, left }, index) => {
    const right = index + 1 < cues.length ? cues[index + 1].left - CUE_GAP : marginX;
    const lines = createParagraph('cue', text, left, right - left);
    const lastBaseline = (lines.length - 1) * getLineHeight('cue');
    return lines.map((line) => ({ ...line, y: line.y - lastBaseline }));
  });
}
