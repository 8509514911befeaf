import type { Swing } from '@/src/chart/model';

import type { DisplayItem } from '../display-list';
import type { SystemContent } from '../score/score';
import { createParagraph, createText, getLineHeight } from '../text';
import { drawEndingBracket } from './ending-brackets';
import { drawMeasureNumbers } from './measure-numbers';
import type { Skyline } from './skyline';
import { drawTempoMark, type Tempo } from './tempo-mark';
import type { PositionedMeasure } from './types';

export interface MarkOptions {
  /** How many measures, from the start of the system, show their number. */
  numberedMeasureCount: number;
  tempo?: Tempo;
  swing?: Swing;
}

/** The least height above the staff of a text baseline, and of an ending's line. */
const MIN_TEXT_RISE = 2.5;
const MIN_ENDING_RISE = 4.5;
export const CUE_GAP = 1;

/** Stacks the text and brackets above the staff on `skyline`, from the notes outward. */
export function stackMarksAbove(
  skyline: Skyline,
  content: SystemContent,
  measures: readonly PositionedMeasure[],
  marginX: number,
  { numberedMeasureCount, tempo, swing }: MarkOptions,
): void {
  skyline.addItems(drawMeasureNumbers(measures.slice(0, numberedMeasureCount)));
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
  skyline.stackItems(
    content.endings.flatMap((ending) => drawEndingBracket(ending, measures)),
    MIN_ENDING_RISE,
  );
  skyline.stackItems(drawCues(measures, marginX), MIN_TEXT_RISE);
  if (content.sectionLabel) {
    skyline.stackItems(createParagraph('section', content.sectionLabel, 0, marginX), MIN_TEXT_RISE);
  }
  skyline.stackItems(drawTempoMark(tempo, swing), MIN_TEXT_RISE);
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
