import { omit, uniqBy } from 'es-toolkit';

import { isInEnding } from '../endings';
import { listHairpinSpans, type SlotSpan } from '../hairpin-spans';
import { createRangeOfLength, isInRange, type MeasureRange } from '../measure-range';
import { listRangeMeasures } from '../measures';
import type { ChartContent, CreateId, HairpinType, Measure } from '../model';
import { listRepeats, type Repeat } from '../repeats';
import { getMeasureTimeSig } from '../time-signatures';
import { setMeasurePatterns, type MeasurePattern } from './grid';
import { addHairpins } from './hairpins';
import { updateMeasures, type MeasureChanges } from './update';

/** Copied measures, independent of the chart that they came from. */
export interface MeasureClip {
  patterns: MeasurePattern[];
  /** For each pattern, only the marks that are set: barlines, ending, section name and cue. */
  marks: MeasureChanges[];
  /** Measure indexes count from the start of the clip. */
  hairpins: { type: HairpinType; span: SlotSpan }[];
}

/** Copies `range` with its section names and cues, and the repeats and hairpins wholly inside it. */
export function createClip(content: ChartContent, range: MeasureRange): MeasureClip {
  const measures = listRangeMeasures(content, range);
  // Unmatched ends all repeat from measure 0, but one start barline can open only one of them.
  const repeats = uniqBy(listRepeats(content), (repeat) => repeat.startIndex).filter(
    ({ startIndex, endIndex }) => isInRange(range, startIndex) && isInRange(range, endIndex),
  );
  return {
    patterns: measures.map((measure) => ({
      ...measure,
      timeSig: getMeasureTimeSig(content, measure),
    })),
    marks: measures.map((measure, offset) => getMarks(measure, range.startIndex + offset, repeats)),
    hairpins: listHairpinSpans(content)
      .filter(({ start, end }) => [start, end].every((item) => isInRange(range, item.measureIndex)))
      .map((span) => ({ type: span.hairpin.type, span: shiftSpan(span, -range.startIndex) })),
  };
}

/**
 * Like `createClip`, but a single measure has no marks, and a range within one section has no
 * section name, so that the copy continues the section that it lands in.
 */
export function copyMeasures(content: ChartContent, range: MeasureRange): MeasureClip {
  const clip = createClip(content, range);
  const [firstMarks, ...laterMarks] = clip.marks;
  if (laterMarks.length === 0) return { ...clip, marks: [{}] };
  if (laterMarks.some((marks) => marks.section)) return clip;
  return { ...clip, marks: [omit(firstMarks, ['section']), ...laterMarks] };
}

/** Concatenates `copyCount` copies of `clip`. */
export function repeatClip(clip: MeasureClip, copyCount: number): MeasureClip {
  const offsets = Array.from({ length: copyCount }, (_, index) => index * clip.patterns.length);
  return {
    patterns: offsets.flatMap(() => clip.patterns),
    marks: offsets.flatMap(() => clip.marks),
    hairpins: offsets.flatMap((offset) =>
      clip.hairpins.map(({ type, span }) => ({ type, span: shiftSpan(span, offset) })),
    ),
  };
}

/** Overwrites the measures from `startIndex`, which must exist, and adds the clip's marks. */
export function writeClip(
  content: ChartContent,
  startIndex: number,
  { patterns, marks, hairpins }: MeasureClip,
  createId: CreateId,
): ChartContent {
  const range = createRangeOfLength(startIndex, patterns.length);
  const withPatterns = setMeasurePatterns(content, startIndex, patterns);
  const withMarks = updateMeasures(withPatterns, range, (_, offset) => marks[offset]);
  return addHairpins(
    withMarks,
    hairpins.map(({ type, span }) => ({ id: createId(), type, span: shiftSpan(span, startIndex) })),
  );
}

function getMarks(
  { section, cue, ending, repeatCount }: Measure,
  measureIndex: number,
  repeats: readonly Repeat[],
): MeasureChanges {
  const startsRepeat = repeats.some((repeat) => repeat.startIndex === measureIndex);
  const endsRepeat = repeats.some((repeat) => repeat.endIndex === measureIndex);
  return {
    ...(startsRepeat && { repeatStart: true }),
    ...(endsRepeat && { repeatEnd: true, repeatCount }),
    ...(ending && isInEnding(repeats, measureIndex) && { ending }),
    ...(section && { section }),
    ...(cue && { cue }),
  };
}

function shiftSpan({ start, end }: SlotSpan, measureOffset: number): SlotSpan {
  return {
    start: { ...start, measureIndex: start.measureIndex + measureOffset },
    end: { ...end, measureIndex: end.measureIndex + measureOffset },
  };
}
