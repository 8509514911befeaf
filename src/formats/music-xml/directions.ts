import type { HairpinSpan } from '@/src/chart/hairpin-spans';
import { getMeasureAt } from '@/src/chart/measures';
import type { ChartContent, HairpinType, Swing } from '@/src/chart/model';
import { getBeatTicks, getMeasureGrid, TICKS_PER_QUARTER } from '@/src/chart/slot-grid';
import { TIME_SIGS } from '@/src/chart/time-signatures';
import { getSwingLabel } from '@/src/engraving/system/tempo-mark';

import { NOTE_TYPES } from './note-parts';
import { createElement, type OptionalElement, type XmlElement } from './xml';

const WEDGE_TYPES: Readonly<Record<HairpinType, string>> = {
  cresc: 'crescendo',
  dim: 'diminuendo',
};

/** The start or the end of a hairpin. */
export interface Wedge {
  tick: number;
  type: string;
}

export function createTempo({ timeSig, bpm }: ChartContent): XmlElement {
  const metronome = createElement('metronome', [
    createElement('beat-unit', NOTE_TYPES[TIME_SIGS[timeSig].beatUnit]),
    createElement('per-minute', bpm),
  ]);
  const quartersPerMinute = (bpm * getBeatTicks(timeSig)) / TICKS_PER_QUARTER;
  return createDirection(
    'above',
    metronome,
    createElement('sound', [], { tempo: quartersPerMinute }),
  );
}

export function createSwing(swing: Swing): XmlElement {
  const ratio = createElement('swing', [
    createElement('first', 100 + swing.percent),
    createElement('second', 100 - swing.percent),
    createElement('swing-type', NOTE_TYPES[swing.subdivision]),
  ]);
  const words = createElement('words', `${getSwingLabel(swing)} ${swing.subdivision}ths`, {
    'font-weight': 'bold',
    halign: 'left',
  });
  return createDirection('above', words, createElement('sound', [ratio]));
}

export function createSection(name: string): XmlElement {
  return createDirection(
    'above',
    createElement('rehearsal', name, { 'font-weight': 'bold', halign: 'left' }),
  );
}

export function createCue(text: string): XmlElement {
  return createDirection('above', createElement('words', text, { 'font-style': 'italic' }));
}

/** Most programs play the `times` of a repeat barline without printing it. */
export function createRepeatCount(count: number): XmlElement {
  return createDirection('above', createElement('words', `×${count}`, { halign: 'right' }));
}

/** Returns the wedges of each measure, in time order. A hairpin stops after its last slot. */
export function listMeasureWedges(
  content: ChartContent,
  hairpins: readonly HairpinSpan[],
): Wedge[][] {
  const measureWedges = content.measureOrder.map((): Wedge[] => []);
  for (const { hairpin, start, end } of hairpins) {
    const [firstSlot, lastSlot] = [start, end].map(
      ({ measureIndex, slot }) =>
        getMeasureGrid(content, getMeasureAt(content, measureIndex)).slots[slot],
    );
    measureWedges[start.measureIndex].push({
      tick: firstSlot.tick,
      type: WEDGE_TYPES[hairpin.type],
    });
    measureWedges[end.measureIndex].push({
      tick: lastSlot.tick + lastSlot.durationTicks,
      type: 'stop',
    });
  }
  return measureWedges;
}

/** Returns the wedges from `startTick` up to `endTick`, to be written at `startTick`. */
export function createWedges(
  wedges: readonly Wedge[],
  startTick: number,
  endTick: number,
): XmlElement[] {
  return wedges
    .filter(({ tick }) => tick >= startTick && tick < endTick)
    .map(({ tick, type }) =>
      createDirection(
        'below',
        createElement('wedge', [], { type }),
        tick > startTick && createElement('offset', tick - startTick, { sound: 'yes' }),
      ),
    );
}

function createDirection(
  placement: 'above' | 'below',
  mark: XmlElement,
  detail?: OptionalElement,
): XmlElement {
  return createElement('direction', [createElement('direction-type', [mark]), detail], {
    placement,
  });
}
