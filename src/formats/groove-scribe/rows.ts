import { TICKS_PER_WHOLE } from '@/src/chart/slot-grid';
import { range } from 'es-toolkit';
import type { TimedNote, TimedRhythm, TimedSticking } from '../import-measure';
import { getMeterTicks } from '../import-meter';
import type { WarningCollector } from '../import-warnings';
import type { GrooveParameters } from './link';
import type { GrooveSettings } from './settings';
import { getSymbolsByRow, type RowSymbols, type SymbolMeaning } from './symbols';

const REST = '-';
const SEPARATORS = /[|:!()[\]]/g;
const TRIPLET_DIVISIONS = [6, 12, 24];
/** Holds both sixteenths and triplets. */
const MIXED_DIVISION = 48;

interface RowEvent {
  slot: number;
  meaning: SymbolMeaning;
}

/** Returns the notes and stickings of each measure. */
export function readRows(
  parameters: GrooveParameters,
  settings: GrooveSettings,
  warnings: WarningCollector,
): TimedRhythm[] {
  const measureTicks = getMeterTicks(settings.meter);
  const slotTicks = TICKS_PER_WHOLE / settings.division;
  const slotsPerMeasure = Math.ceil(measureTicks / slotTicks);
  const slotCount = slotsPerMeasure * settings.measureCount;
  const rhythms = range(settings.measureCount).map(() => ({
    notes: [] as TimedNote[],
    stickings: [] as TimedSticking[],
    isTripletFeel: TRIPLET_DIVISIONS.includes(settings.division),
  }));

  const symbolsByRow = getSymbolsByRow(/[ox]/.test(parameters.get('t4') ?? ''));
  for (const [rowName, symbols] of Object.entries(symbolsByRow)) {
    const row = parameters.get(rowName) ?? buildDefaultRow(rowName, slotsPerMeasure, settings);
    for (const { slot, meaning } of listRowEvents(row, symbols, slotCount, warnings)) {
      const { pieces = [], articulation = 'normal', hand, warning } = meaning;
      const { notes, stickings } = rhythms[Math.floor(slot / slotsPerMeasure)];
      const tick = (slot % slotsPerMeasure) * slotTicks;
      notes.push(...pieces.map((piece) => ({ tick, piece, articulation })));
      if (hand) stickings.push({ tick, hand });
      if (warning) warnings.addCount(...warning);
    }
  }
  return rhythms;
}

/**
 * Fits `row` to `slotCount` as Groove Scribe does: a row at most half as long is spread evenly,
 * one at least twice as long is sampled evenly, and any other is padded or cut.
 */
function listRowEvents(
  row: string,
  symbols: RowSymbols,
  slotCount: number,
  warnings: WarningCollector,
): RowEvent[] {
  const characters = [...row.replace(SEPARATORS, '')];
  const slotsPerCharacter = getScaleFactor(slotCount / characters.length);
  const charactersPerSlot = getScaleFactor(characters.length / slotCount);
  const events: RowEvent[] = [];
  let unknownCount = 0;
  let droppedCount = 0;

  characters.forEach((character, index) => {
    if (character === REST) return;
    const meaning = symbols[character];
    const slot = (index * slotsPerCharacter) / charactersPerSlot;
    if (!meaning) unknownCount += 1;
    else if (Number.isInteger(slot) && slot < slotCount) events.push({ slot, meaning });
    else droppedCount += 1;
  });
  warnings.addCount('unknown symbol', 'left out', unknownCount);
  warnings.addCount('note', 'left out of a row that is longer than the groove', droppedCount);
  return events;
}

function getScaleFactor(ratio: number): number {
  return ratio >= 2 ? Math.ceil(ratio) : 1;
}

/** Returns what Groove Scribe plays for a row that the link omits. */
function buildDefaultRow(
  rowName: string,
  slotsPerMeasure: number,
  { meter, division, measureCount }: GrooveSettings,
): string {
  const symbols = range(slotsPerMeasure).map((slot) => {
    const beatPosition = (slot * meter.beatUnit) / division;
    if (rowName === 'h' && division !== MIXED_DIVISION) return 'x';
    if (rowName === 'k' && beatPosition % 2 === 0) return 'o';
    if (rowName === 's' && beatPosition % 2 === 1) return 'O';
    return REST;
  });
  return symbols.join('').repeat(measureCount);
}
