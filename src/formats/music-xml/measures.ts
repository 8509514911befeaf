import type { ChartContent, TimeSig } from '@/src/chart/model';
import { getMeasureGrid, TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { spellMeasure } from '@/src/engraving/rhythm';
import { buildScore, type Score } from '@/src/engraving/score/score';

import { createLeftBarline, createRightBarline } from './barlines';
import {
  createCue,
  createRepeatCount,
  createSection,
  createSwing,
  createTempo,
  createWedges,
  listMeasureWedges,
  type Wedge,
} from './directions';
import { createNotes } from './notes';
import { createElement, createGroup, type OptionalElement, type XmlElement } from './xml';

export function createMeasures(content: ChartContent): XmlElement[] {
  const score = buildScore(content);
  return listMeasureWedges(content, score.hairpins).map((wedges, measureIndex) =>
    createMeasure(content, score, measureIndex, wedges),
  );
}

function createMeasure(
  content: ChartContent,
  { staffMeasures, endings, swing }: Score,
  measureIndex: number,
  wedges: readonly Wedge[],
): XmlElement {
  const { measure, timeSig } = staffMeasures[measureIndex];
  const { section, cue } = measure;
  const grid = getMeasureGrid(content, measure);
  const isFirst = measureIndex === 0;
  const startingBracket = endings.find(({ startIndex }) => startIndex === measureIndex);
  const endingBracket = endings.find(({ endIndex }) => endIndex === measureIndex);

  const children = [
    !isFirst && section !== undefined && createElement('print', [], { 'new-system': 'yes' }),
    createLeftBarline(measure, startingBracket),
    createAttributes(timeSig, staffMeasures[measureIndex - 1]?.timeSig),
    isFirst && createTempo(content),
    isFirst && swing && createSwing(swing),
    section !== undefined && createSection(section),
    cue !== undefined && createCue(cue),
    ...spellMeasure(measure, grid).flatMap((event) => [
      ...createWedges(wedges, event.tick, event.tick + event.durationTicks),
      ...createNotes(event, measure.stickings),
    ]),
    ...createWedges(wedges, grid.durationTicks, Infinity),
    measure.repeatEnd && createRepeatCount(measure.repeatCount),
    createRightBarline(measure, staffMeasures[measureIndex + 1]?.measure, endingBracket),
  ];
  return createElement('measure', children, { number: measureIndex + 1 });
}

/** `previousTimeSig` is undefined in the first measure. */
function createAttributes(timeSig: TimeSig, previousTimeSig: TimeSig | undefined): OptionalElement {
  const { beatCount, beatUnit } = TIME_SIGS[timeSig];
  const isFirst = previousTimeSig === undefined;
  return createGroup('attributes', [
    isFirst && createElement('divisions', TICKS_PER_QUARTER),
    timeSig !== previousTimeSig &&
      createElement('time', [
        createElement('beats', beatCount),
        createElement('beat-type', beatUnit),
      ]),
    isFirst && createElement('clef', [createElement('sign', 'percussion')]),
  ]);
}
