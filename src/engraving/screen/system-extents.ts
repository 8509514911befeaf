/** Reserves height from a system's marks and never from its notes, so that a tap moves nothing. */
import type { Score } from '../score/score';
import { STAFF_HEIGHT } from '../staff-positions';
import { ENDING_HOOK_LENGTH } from '../system/ending-brackets';
import { CUE_GAP } from '../system/marks-above';
import { MARK_CLEARANCE } from '../system/skyline';
import { CLEF } from '../system/staff-symbols';
import { getLineHeight, wrapText } from '../text';
import type { SystemRange } from './system-breaks';

/** Holds an accented open hi-hat under the beam of a crash. */
const NOTES_HEIGHT_ABOVE = 7.2;
/** Holds most of a hi-hat foot note; the rest borrows from the space above. */
const NOTES_HEIGHT_BELOW = 0.8;
const TUPLET_HEIGHT = 1.2;
const SWING_HEIGHT = 3.2;
const STICKING_ROW_HEIGHT = 2.1;
const HAIRPIN_ROW_HEIGHT = 2.5;

/** Distances from the top staff line. */
interface SystemExtents {
  above: number;
  below: number;
}

export function estimateSystemExtents(
  score: Score,
  range: SystemRange,
  width: number,
): SystemExtents {
  let tupletHeight = 0;
  let playCountHeight = 0;
  let endingHeight = 0;
  let stickingHeight = 0;
  let hairpinHeight = 0;
  let cueHeight = 0;
  let nextCueIndex = range.endIndex;
  for (let index = range.endIndex - 1; index >= range.startIndex; index--) {
    const { measure, lastMeasure, measureIndex, playCount } = score.staffMeasures[index];
    if (measure.tuplets) tupletHeight = TUPLET_HEIGHT;
    if (playCount || (measure.ending && lastMeasure.repeatEnd))
      playCountHeight = getLineHeight('repeatCount');
    if (measure.ending) endingHeight = ENDING_HOOK_LENGTH + MARK_CLEARANCE;
    if (measure.stickings) stickingHeight = STICKING_ROW_HEIGHT;
    if (score.hasHairpin[measureIndex]) hairpinHeight = HAIRPIN_ROW_HEIGHT;
    if (measure.cue) {
      const measureWidth = (width - CLEF.width) / (range.endIndex - range.startIndex);
      const cueWidth = measureWidth * (nextCueIndex - index) - CUE_GAP;
      cueHeight = Math.max(cueHeight, getParagraphHeight('cue', measure.cue, cueWidth));
      nextCueIndex = index;
    }
  }

  const sectionLabel = score.sectionLabels.get(score.staffMeasures[range.startIndex].measureIndex);
  const sectionHeight = sectionLabel ? getParagraphHeight('section', sectionLabel, width) : 0;
  const swingHeight = score.swing && range.startIndex === 0 ? SWING_HEIGHT : 0;
  const textHeight = playCountHeight + cueHeight + sectionHeight + swingHeight;
  return {
    above: NOTES_HEIGHT_ABOVE + tupletHeight + endingHeight + textHeight,
    below: STAFF_HEIGHT + NOTES_HEIGHT_BELOW + stickingHeight + hairpinHeight,
  };
}

function getParagraphHeight(role: 'cue' | 'section', text: string, maxWidth: number): number {
  return wrapText(role, text, maxWidth).length * getLineHeight(role);
}
